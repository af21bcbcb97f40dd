import { getPushGateway } from 'api/pushGateway';
import { runBackgroundTask } from 'app/backgroundTask';
import { createStandInServices } from 'dev/services';
import { createProblem, setUpEnvironment, TEST_SESSION } from 'dev/testing/renderApp';
import { createAlertEvent, createTokenRoutes } from 'dev/testing/tokenFixtures';
import { expireSession, removeSession, saveSession } from 'stores/session';
import { useSettingsStore } from 'stores/settings';

const EVENT = createAlertEvent();
const ACKNOWLEDGEMENT = 'DELETE /push-events/event-1';

/** Registers a device for which the server holds EVENT. */
async function registerDevice(settings) {
    const services = createStandInServices({ locale: 'en-GB', permission: 'granted' });
    const routes = createTokenRoutes({ 'GET /push-events': { events: [EVENT] } });
    const { server } = await setUpEnvironment({ services, routes, settings, session: true });
    const gateway = getPushGateway(services);
    await gateway.register();
    return { services, server, gateway, getDisplayed: services.notifications.getDisplayed };
}

/** Returns services with the same device state and no gateway yet, and empties the settings in memory. */
function simulateProcessRestart(services) {
    useSettingsStore.setState({ region: undefined });
    return { ...services };
}

const listAuthorizations = (server, route) => server.getRequests(route).map(({ headers }) => headers.Authorization);

describe('delivery', () => {
    it('displays an event in the interface language', async () => {
        const { services, getDisplayed } = await registerDevice({ uiLanguage: 'ko' });

        await runBackgroundTask(simulateProcessRestart(services));

        expect(getDisplayed()).toMatchObject([{ id: 'event-1', title: '유럽 토큰이 200,000골드 이하로 내렸어요' }]);
    });

    it('acknowledges with the push token', async () => {
        const { server, gateway } = await registerDevice();

        await gateway.receiveEvent(EVENT);

        expect(listAuthorizations(server, ACKNOWLEDGEMENT)).toEqual(['Bearer push-token-1']);
    });

    it('displays an event once when the socket and a fetch deliver it together', async () => {
        const { gateway, getDisplayed } = await registerDevice();

        await Promise.all([gateway.receiveEvent(EVENT), gateway.fetchEvents(), gateway.receiveEvent(EVENT)]);

        expect(getDisplayed()).toHaveLength(1);
    });

    it('displays an event once when its acknowledgement fails before a restart', async () => {
        const { services, server, gateway, getDisplayed } = await registerDevice();
        server.routes[ACKNOWLEDGEMENT] = createProblem(503);
        await expect(gateway.fetchEvents()).rejects.toThrow();
        server.routes[ACKNOWLEDGEMENT] = undefined;

        await runBackgroundTask(simulateProcessRestart(services));

        expect(getDisplayed()).toHaveLength(1);
    });

    it('does not acknowledge an event that it could not display', async () => {
        const { services, server, gateway } = await registerDevice();
        jest.spyOn(services.notifications, 'display').mockRejectedValueOnce(new Error('display failed'));

        await expect(gateway.fetchEvents()).rejects.toThrow('display failed');

        expect(server.getRequests(ACKNOWLEDGEMENT)).toEqual([]);
    });

    it('continues after the session has expired', async () => {
        const { gateway, getDisplayed } = await registerDevice();
        expireSession(TEST_SESSION.accessToken);

        await gateway.register();
        await gateway.fetchEvents();

        expect(getDisplayed()).toHaveLength(1);
    });

    it('stops at sign-out, before the token is revoked', async () => {
        const { services, gateway, getDisplayed } = await registerDevice();
        await removeSession(services.secureStorage);

        await gateway.fetchEvents();

        expect(getDisplayed()).toEqual([]);
    });
});

describe('registration', () => {
    it('presents the stored token after a restart', async () => {
        const { services, server } = await registerDevice();

        await getPushGateway({ ...services }).register();

        expect(server.getRequests('PUT /push-token').map(({ body }) => body)).toEqual([
            {},
            { pushToken: 'push-token-1' }
        ]);
    });

    it('replaces a token that the server no longer accepts', async () => {
        const { server, gateway } = await registerDevice();
        server.routes['GET /push-events'] = createProblem(401, 'push_token_invalid');
        server.routes['PUT /push-token'] = { pushToken: 'push-token-2' };

        await gateway.fetchEvents();
        await gateway.receiveEvent(EVENT);

        expect(listAuthorizations(server, ACKNOWLEDGEMENT)).toEqual(['Bearer push-token-2']);
    });

    it('repeats a failed revocation until it succeeds', async () => {
        const { services, server, gateway } = await registerDevice();
        await removeSession(services.secureStorage);
        server.routes['DELETE /push-token'] = createProblem(503);
        await expect(gateway.register()).rejects.toThrow();
        server.routes['DELETE /push-token'] = undefined;

        await gateway.register();
        await gateway.register();

        expect(listAuthorizations(server, 'DELETE /push-token')).toEqual([
            'Bearer push-token-1',
            'Bearer push-token-1'
        ]);
    });

    it('revokes the token of the previous account', async () => {
        const { services, server, gateway } = await registerDevice();
        await saveSession(services.secureStorage, { ...TEST_SESSION, accountId: '2', accessToken: 'second' });

        await gateway.register();

        expect(listAuthorizations(server, 'DELETE /push-token')).toEqual(['Bearer push-token-1']);
    });
});
