// Starts the server with the stand-in publisher, Metro for phones, and the browser preview.
const { concurrently } = require('concurrently');

// An iPhone reaches the server only at the computer's address on the local network.
const serverHost = process.env.DEV_SERVER_HOST ?? '127.0.0.1';
const apiAddress = `${serverHost}:8080`;
const publisherAddress = `${serverHost}:8090`;
const previewQuery = process.env.DEV_SERVER_HOST ? `?apiUrl=http://${apiAddress}` : '';

console.log(`
  Browser preview      http://127.0.0.1:8082/${previewQuery}
  Server               http://${apiAddress}
  Stand-in publisher   http://${publisherAddress}
  Metro, for phones    http://localhost:8081

  The first start compiles for a minute or two. Press Ctrl-C to stop everything.
`);

const { result } = concurrently(
    [
        {
            name: 'server',
            command: `go -C server run ./dev -listen ${apiAddress} -publisher-listen ${publisherAddress}`
        },
        { name: 'metro', command: 'react-native start --port 8081 --no-interactive' },
        { name: 'preview', command: 'metro serve --config dev/metro.config.js --host 127.0.0.1 --port 8082' }
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true }
);

result.catch(() => {
    process.exitCode = 1;
});
