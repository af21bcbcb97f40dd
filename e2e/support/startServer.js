import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_BINARY_PATH, SERVER_DIRECTORY } from './paths';

const FLAGS = ['-listen=127.0.0.1:0', '-publisher-listen=127.0.0.1:0', '-temporary-database'];

/**
 * Starts the real server and the stand-in publisher on a fresh database.
 * @returns {Promise<{apiUrl: string, publisherUrl: string, getLog: () => string, stop: () => Promise<void>}>}
 */
export async function startServer() {
    const child = spawn(SERVER_BINARY_PATH, FLAGS, { cwd: SERVER_DIRECTORY });
    let log = '';
    child.stderr.setEncoding('utf8').on('data', (text) => (log += text));
    const closed = once(child, 'close');

    const [readyLine] = await Promise.race([once(createInterface(child.stdout), 'line'), closed.then(() => [])]);
    if (!readyLine) {
        throw new Error(`The server exited before it was ready:\n${log}`);
    }

    return {
        ...JSON.parse(readyLine),
        getLog: () => log,
        async stop() {
            child.kill('SIGINT');
            await closed;
        }
    };
}
