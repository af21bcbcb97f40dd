import { AxiosError } from 'axios';
import { createProblem, setUpEnvironment, TEST_SESSION } from 'dev/testing/renderApp';
import { useSessionStore } from 'stores/session';
import { createApiClient } from '../client';

async function setUpClient(handler) {
    const { server, services } = await setUpEnvironment({ session: true, routes: { 'GET /week': handler } });
    return { server, api: createApiClient(services.apiUrl) };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('sends the session token', async () => {
    const { api, server } = await setUpClient({});

    await api.get('/week');

    expect(server.getRequests('GET /week')[0].headers.Authorization).toBe('Bearer test-access-token');
});

test('retries a 429 after 1, 2 and 4 seconds, then gives up', async () => {
    const requestTimes = [];
    const { api } = await setUpClient(() => {
        requestTimes.push(Date.now());
        return createProblem(429);
    });

    const errorPromise = api.get('/week').catch((error) => error);
    await jest.runAllTimersAsync();

    expect(requestTimes).toEqual([0, 1000, 3000, 7000]);
    expect((await errorPromise).kind).toBe('rateLimited');
});

test('returns the response of a successful retry', async () => {
    const responses = [createProblem(429), { weekStart: 1 }];
    const { api } = await setUpClient(() => responses.shift());

    const responsePromise = api.get('/week');
    await jest.runAllTimersAsync();

    expect((await responsePromise).data).toEqual({ weekStart: 1 });
});

test.each([
    [400, 'rejected'],
    [401, 'expired'],
    [404, 'notFound'],
    [503, 'server']
])('rejects status %d as "%s" without a retry', async (status, kind) => {
    const { api, server } = await setUpClient(createProblem(status, 'some_code'));

    await expect(api.get('/week')).rejects.toMatchObject({ kind, status, code: 'some_code' });
    expect(server.getRequests('GET /week')).toHaveLength(1);
});

test('treats a request that takes 15 seconds as a server error', async () => {
    const { api } = await setUpClient({});
    const adapter = (config) => Promise.reject(new AxiosError(`${config.timeout} ms`, 'ECONNABORTED', config));

    await expect(api.get('/week', { adapter })).rejects.toMatchObject({ kind: 'server', message: '15000 ms' });
});

test('rejects a 200 whose body is not JSON', async () => {
    const { api } = await setUpClient('<html>Join this network</html>');

    await expect(api.get('/week')).rejects.toMatchObject({ kind: 'offline' });
});

test('marks the session as expired on a 401', async () => {
    const { api } = await setUpClient(createProblem(401));

    await api.get('/week').catch(() => {});

    expect(useSessionStore.getState().session.isExpired).toBe(true);
});

test('keeps the session when the 401 is for another token', async () => {
    const { api } = await setUpClient(createProblem(401));

    await api.get('/week', { headers: { Authorization: 'Bearer older-token' } }).catch(() => {});

    expect(useSessionStore.getState().session.isExpired).toBe(false);
});

test('keeps the token out of its errors', async () => {
    const { api } = await setUpClient(createProblem(500));

    const error = await api.get('/week').catch((rejection) => rejection);

    expect(JSON.stringify(error)).not.toContain(TEST_SESSION.accessToken);
});
