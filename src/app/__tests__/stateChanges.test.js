import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderApp, TEST_SESSION } from 'dev/testing/renderApp';
import { createCharacter, createRoster, createVaultStatus } from 'dev/testing/rosterFixtures';
import { DAY_MS } from 'domain/time';
import { openSignIn } from 'stores/session';
import { useSettingsStore } from 'stores/settings';

const START_TIME = new Date(2027, 0, 11, 9, 40).getTime();
const ROSTER_ROUTE = 'GET /characters';

const createRosterOf = (name, changes) => createRoster([createCharacter(name, changes)]);

/** Returns a route that answers when `send` is called. */
function createDeferredRoute() {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    const send = (body) =>
        act(async () => {
            resolveResponse(body);
            await jest.advanceTimersByTimeAsync(0);
        });
    return { route: () => response, send };
}

async function renderHome(routes) {
    const environment = await renderApp({
        session: true,
        routes: { [ROSTER_ROUTE]: createRosterOf('Emberlyn'), ...routes }
    });
    await screen.findByText('Emberlyn');
    return environment;
}

async function signInAgain(server, sessionChanges) {
    server.routes['POST /auth/start'] = { authorizeUrl: 'https://publisher.test', verifier: 'verifier' };
    server.routes['POST /auth/exchange'] = { ...TEST_SESSION, accessToken: 'new-token', ...sessionChanges };
    act(openSignIn);
    await pressButton('Complete sign-in');
}

function pullToRefresh() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

function returnFromBackground(elapsedMs) {
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(Date.now() + elapsedMs);
    act(() => focusManager.setFocused(true));
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('a new sign-in', () => {
    test("ignores the previous account's refresh when it arrives late", async () => {
        const refresh = createDeferredRoute();
        const { server } = await renderHome({ 'POST /characters/refresh': refresh.route });
        pullToRefresh();
        server.routes[ROSTER_ROUTE] = createRosterOf('Thornhide');
        await signInAgain(server, { accountId: '2' });
        await screen.findByText('Thornhide');

        await refresh.send(createRosterOf('Emberlyn'));

        expect(screen.queryByText('Emberlyn')).toBeNull();
    });

    test('revokes the token that it replaces', async () => {
        const { server } = await renderHome({ 'POST /auth/sign-out': undefined });

        await signInAgain(server);

        await waitFor(() => expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1));
        expect(server.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer test-access-token');
    });
});

test.each([
    ['region', { region: 'us' }],
    ['data language', { dataLanguage: 'de' }]
])('ignores a roster that arrives after the %s has changed', async (_name, settings) => {
    const firstLoad = createDeferredRoute();
    const { server } = await renderApp({ session: true, routes: { [ROSTER_ROUTE]: firstLoad.route } });
    await waitFor(() => expect(server.getRequests(ROSTER_ROUTE)).toHaveLength(1));
    server.routes[ROSTER_ROUTE] = createRosterOf('Thornhide');
    await act(() => useSettingsStore.save(settings));
    await screen.findByText('Thornhide');

    await firstLoad.send(createRosterOf('Emberlyn'));

    expect(screen.queryByText('Emberlyn')).toBeNull();
});

describe('a server outage', () => {
    test('offers Retry after a failed pull to refresh', async () => {
        const { server } = await renderHome({ 'POST /characters/refresh': createProblem(500) });
        server.routes[ROSTER_ROUTE] = createProblem(500);

        pullToRefresh();

        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });

    test('still offers Retry after a failed pin', async () => {
        const { server } = await renderHome({
            'PATCH /characters/eu-draenor-emberlyn/preferences': createProblem(500)
        });
        server.routes[ROSTER_ROUTE] = createProblem(500);
        returnFromBackground(DAY_MS);
        await screen.findByRole('button', { name: 'Retry' });

        fireEvent(screen.getByText('Emberlyn'), 'longPress');
        await pressButton('Pin to top');
        await screen.findByText(/The server isn't answering/);

        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });
});

describe('a return from the background after days', () => {
    test('loads the roster again', async () => {
        const { server } = await renderHome();
        server.routes[ROSTER_ROUTE] = createRosterOf('Thornhide');

        returnFromBackground(5 * DAY_MS);

        expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
    });

    test("empties last week's vault while offline", async () => {
        const vault = createVaultStatus({ raid: 5, dungeons: 8 });
        const { services } = await renderHome({ [ROSTER_ROUTE]: createRosterOf('Emberlyn', { vault }) });
        act(() => services.network.setOnline(false));

        returnFromBackground(5 * DAY_MS);

        expect(await screen.findByRole('button', { name: /Emberlyn.*0 of 9/ })).toBeOnTheScreen();
    });

    test('adds the weekday to the age of the data', async () => {
        const { services } = await renderHome();
        act(() => services.network.setOnline(false));

        returnFromBackground(DAY_MS);

        expect(await screen.findByText('Offline – updated Monday 09:40')).toBeOnTheScreen();
    });
});
