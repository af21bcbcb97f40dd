import net from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './listenOnLoopback';

/**
 * Starts a TCP proxy that plays the phone's connection to the API. Going offline drops open sockets, WebSockets
 * included, and refuses new ones, while the page itself can still be reloaded.
 * @param {string} apiUrl
 */
export async function startConnection(apiUrl) {
    const { hostname, port } = new URL(apiUrl);
    const sockets = new Set();
    let isOnline = true;

    const server = net.createServer({ noDelay: true }, (socket) => {
        if (!isOnline) {
            socket.destroy();
            return;
        }
        sockets.add(socket);
        pipeline(socket, net.connect({ host: hostname, port, noDelay: true }), socket, () => sockets.delete(socket));
    });

    function setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        if (!isOnline) {
            sockets.forEach((socket) => socket.destroy());
        }
    }

    return {
        url: await listenOnLoopback(server),
        isOnline: () => isOnline,
        setOnline,
        stop() {
            setOnline(false);
            server.close();
        }
    };
}
