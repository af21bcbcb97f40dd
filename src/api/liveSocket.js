const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Opens the server's event socket, and reopens it with exponential backoff until the returned function is called.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {{accessToken?: string, pushToken?: string, region: string}} options.subscription The first message.
 * @param {(event: {type: string, data?: unknown}) => void} options.onEvent
 * @returns {() => void}
 */
export function openLiveSocket({ apiUrl, subscription, onEvent }) {
    let socket;
    let reconnectTimer;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

    function connect() {
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
        socket.onopen = () => socket.send(JSON.stringify(subscription));
        socket.onmessage = (message) => {
            reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
            onEvent(JSON.parse(message.data));
        };
        socket.onclose = () => {
            // The jitter keeps all clients from reconnecting at once after a server restart.
            reconnectTimer = setTimeout(connect, reconnectDelayMs * (1 + Math.random() / 2));
            reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
        };
    }

    connect();
    return () => {
        clearTimeout(reconnectTimer);
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
    };
}
