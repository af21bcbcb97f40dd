import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRetailDetail, renderCharacter } from 'dev/testing/characterDetailFixtures';
import { createProblem, renderApp, TEST_SESSION } from 'dev/testing/renderApp';
import { createAlts, createCharacter, createRoster, createVaultStatus } from 'dev/testing/rosterFixtures';
import { DAY_MS, MINUTE_MS } from 'domain/time';
import { useSettingsStore } from 'stores/settings';

const START_TIME = new Date(2027, 0, 11, 9, 40).getTime();

const getStoredText = (services) => JSON.stringify(services.storage.getEntries());
const neverRespond = () => new Promise(() => {});

/** Shows Home with one character, closes the app and returns the device's services. */
async function cacheRoster() {
    const character = createCharacter('Emberlyn', { vault: createVaultStatus({ raid: 5, dungeons: 8 }) });
    const { services } = await renderApp({ session: true, routes: { 'GET /characters': createRoster([character]) } });
    await waitFor(() => expect(getStoredText(services)).toContain('Emberlyn'));
    screen.unmount();
    return services;
}

function reopenApp(services, elapsedMs, routes) {
    jest.setSystemTime(Date.now() + elapsedMs);
    return renderApp({ services, routes });
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('paints Home from the cache before any request returns', async () => {
    const services = await cacheRoster();

    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': neverRespond, 'GET /week': neverRespond });

    expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
});

test('shows cached characters and their age while offline', async () => {
    const services = await cacheRoster();
    services.network.setOnline(false);

    await reopenApp(services, 10 * MINUTE_MS);

    expect(await screen.findByText('Offline – updated 09:40')).toBeOnTheScreen();
    expect(screen.getByText('Emberlyn')).toBeOnTheScreen();
});

test('disables Hide on an unavailable row while offline', async () => {
    const roster = createRoster([createCharacter('Emberlyn', { status: 'unavailable' })]);
    const { services } = await renderApp({ session: true, routes: { 'GET /characters': roster } });
    await screen.findByText('Emberlyn');

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Hide Emberlyn' })).toBeDisabled();
});

test('refreshes when the connection returns', async () => {
    const services = await cacheRoster();
    services.network.setOnline(false);
    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': createRoster([createCharacter('Thornhide')]) });
    await screen.findByText('Emberlyn');

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
});

test('empties a cached vault when the reset passes while offline', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T03:59:00Z'));
    const services = await cacheRoster();
    services.network.setOnline(false);

    await reopenApp(services, 2 * MINUTE_MS);

    expect(await screen.findByRole('button', { name: /Emberlyn.*0 of 9.*5 slots last week/ })).toBeOnTheScreen();
});

test('keeps cached data and offers Retry after a server error', async () => {
    const services = await cacheRoster();
    const { server } = await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': createProblem(500) });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('Emberlyn')).toBeOnTheScreen();

    server.routes['GET /characters'] = createRoster([createCharacter('Thornhide')]);
    fireEvent.press(retryButton);

    expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
});

test('prompts for a sign-in after a 401 and keeps cached data', async () => {
    const services = await cacheRoster();
    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': createProblem(401) });

    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByText('Session expired – updated 09:40')).toBeOnTheScreen();
    expect(screen.getByText('Emberlyn')).toBeOnTheScreen();
});

test("removes the previous account's data when another account signs in", async () => {
    const services = await cacheRoster();
    await reopenApp(services, 10 * MINUTE_MS, {
        'GET /characters': ({ headers }) =>
            headers.Authorization === 'Bearer other'
                ? createRoster([createCharacter('Thornhide')])
                : createProblem(401),
        'POST /auth/start': { authorizeUrl: 'https://publisher.test', verifier: 'verifier' },
        'POST /auth/exchange': { ...TEST_SESSION, accountId: '2', accessToken: 'other' }
    });
    await screen.findByText('Your session has expired');

    fireEvent.press(screen.getAllByRole('button', { name: 'Sign in' }).at(-1));
    fireEvent.press(await screen.findByText('Complete sign-in'));

    expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
    expect(getStoredText(services)).not.toContain('Emberlyn');
});

test("ignores another data language's cache", async () => {
    const services = await cacheRoster();
    await useSettingsStore.save({ dataLanguage: 'de' });
    services.network.setOnline(false);

    await reopenApp(services, 0);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('deletes responses that are older than 30 days, also those that no screen reads', async () => {
    const services = await cacheRoster();
    await useSettingsStore.save({ region: 'us' });

    await reopenApp(services, 31 * DAY_MS);

    await waitFor(() => expect(getStoredText(services)).not.toContain('Emberlyn'));
});

test("deletes a character's cached details once it is unavailable", async () => {
    const { services } = await renderCharacter({ detail: createRetailDetail() });
    await waitFor(() => expect(getStoredText(services)).toContain('Ember Crown'));
    screen.unmount();
    const roster = createRoster([createCharacter('Emberlyn', { status: 'unavailable' })]);

    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': roster });

    await waitFor(() => expect(getStoredText(services)).not.toContain('Ember Crown'));
});

test('reads the stored roster once, however many characters are unavailable', async () => {
    const services = await cacheRoster();
    const getItem = jest.spyOn(services.storage, 'getItem');
    const roster = createRoster(createAlts(5, { status: 'unavailable' }));

    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': roster });
    await screen.findByText('Alt1');

    expect(getItem.mock.calls.filter(([key]) => key.includes('"/characters"'))).toHaveLength(1);
});

test('deletes the characters that an interrupted sign-out left on the device', async () => {
    const services = await cacheRoster();
    await services.secureStorage.removeItem('session');

    await reopenApp(services, 0);

    await waitFor(() => expect(getStoredText(services)).not.toContain('Emberlyn'));
});

test('loads the roster from the server when the device cannot read its copy', async () => {
    const services = await cacheRoster();
    const { getItem } = services.storage;
    services.storage.getItem = (key) =>
        key.includes('"/characters"') ? Promise.reject(new Error('The entry is too large')) : getItem(key);

    await reopenApp(services, 0, { 'GET /characters': createRoster([createCharacter('Thornhide')]) });

    expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
});

test('shows the roster when the device is full', async () => {
    const services = await cacheRoster();
    services.storage.setFaults({ write: true });

    await reopenApp(services, 10 * MINUTE_MS, { 'GET /characters': createRoster([createCharacter('Thornhide')]) });

    expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
});

test('tells the player about a damaged stored entry', async () => {
    const services = await cacheRoster();
    await services.storage.setItem('store/settings/region', '{');

    await reopenApp(services, 0);

    expect(await screen.findByText(/damaged and couldn't be loaded/)).toBeOnTheScreen();
});
