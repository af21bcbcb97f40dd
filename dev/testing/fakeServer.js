import { AxiosError } from 'axios';

class Problem {
    constructor(status, code) {
        Object.assign(this, { status, code, detail: `Simulated ${code}` });
    }
}

/** Returns a route result that answers with an error status and a problem code. */
export function createProblem(status, code = 'simulated_failure') {
    return new Problem(status, code);
}

/**
 * Creates an in-memory server for Jest: an axios adapter and a WebSocket class.
 *
 * @param {Record<string, unknown>} routes Keyed like "GET /token". A value is the response body, a result of
 *     createProblem, or a function of `{params, body, headers}` that returns either. No body answers 204, and an
 *     unknown route 404. Tests can change `server.routes` at any time.
 * @param {() => boolean} isOnline
 */
export function createFakeServer(routes, isOnline = () => true) {
    const requests = [];
    const sockets = new Set();

    async function adapter(config) {
        if (!isOnline()) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const body = config.data ? JSON.parse(config.data) : undefined;
        const request = { route, params: config.params ?? {}, body, headers: config.headers.toJSON() };
        requests.push(request);

        const handler = route in routes ? routes[route] : createProblem(404, 'not_found');
        const data = typeof handler === 'function' ? await handler(request) : handler;
        const successStatus = data === undefined ? 204 : 200;
        const status = data instanceof Problem ? data.status : successStatus;
        const response = { status, data: JSON.stringify(data), headers: {}, config };
        if (!config.validateStatus(status)) {
            throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    }

    class FakeWebSocket {
        constructor() {
            sockets.add(this);
            Promise.resolve().then(() => this.onopen?.());
        }

        send(text) {
            this.subscription = JSON.parse(text);
            this.onmessage({ data: JSON.stringify({ type: 'ready' }) });
        }

        close() {
            sockets.delete(this);
            this.onclose?.();
        }
    }

    return {
        routes,
        adapter,
        WebSocket: FakeWebSocket,
        /** Returns the requests to `route`, oldest first. */
        getRequests: (route) => requests.filter((request) => request.route === route),
        /** Returns the first message of each open socket. */
        getSubscriptions: () => [...sockets].map((socket) => socket.subscription),
        /** Sends a live event. Call it inside act. */
        sendEvent: (type, data) =>
            sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify({ type, data }) })),
        dropSockets: () => sockets.forEach((socket) => socket.close())
    };
}
