import { createFakeServer } from 'dev/testing/fakeServer';
import { openLiveSocket } from '../liveSocket';

const SUBSCRIPTION = { accessToken: 'token', region: 'eu' };

let server;
let events;
let closeSocket;

beforeEach(async () => {
    jest.useFakeTimers();
    server = createFakeServer({});
    global.WebSocket = server.WebSocket;
    events = [];
    closeSocket = openLiveSocket({
        apiUrl: 'http://api.test',
        subscription: SUBSCRIPTION,
        onEvent: (event) => events.push(event)
    });
    await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

test('delivers events after "ready"', () => {
    server.sendEvent('roster', { region: 'eu' });

    expect(events).toEqual([{ type: 'ready' }, { type: 'roster', data: { region: 'eu' } }]);
});

test('subscribes again after the connection drops', async () => {
    server.dropSockets();
    await jest.runAllTimersAsync();

    expect(server.getSubscriptions()).toEqual([SUBSCRIPTION]);
});

test('cancels a scheduled reconnection when closed', async () => {
    server.dropSockets();
    closeSocket();
    await jest.runAllTimersAsync();

    expect(server.getSubscriptions()).toEqual([]);
});
