import { once } from 'node:events';

/**
 * Starts a server on an ephemeral loopback port.
 * @param {import('node:net').Server} server
 * @returns {Promise<string>} Its URL.
 */
export async function listenOnLoopback(server) {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}
