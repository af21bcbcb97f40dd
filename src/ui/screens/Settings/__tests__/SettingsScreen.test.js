import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem, renderApp, TEST_SESSION } from 'dev/testing/renderApp';
import { createCharacter, createRoster } from 'dev/testing/rosterFixtures';

const getStoredText = ({ storage, secureStorage }) =>
    JSON.stringify([storage.getEntries(), secureStorage.getEntries()]);

async function renderSettings(routes) {
    const roster = createRoster([createCharacter('Emberlyn')]);
    const environment = await renderApp({
        session: true,
        routes: { 'GET /characters': roster, 'POST /auth/sign-out': undefined, ...routes }
    });
    await waitFor(() => expect(getStoredText(environment.services)).toContain('Emberlyn'));
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    return environment;
}

async function selectOption(rowName, optionName) {
    fireEvent.press(await screen.findByRole('button', { name: rowName }));
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function signOut() {
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByRole('button', { name: 'Continue as guest' });
}

async function deleteAccount() {
    fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the interface language after a restart', async () => {
    const { services } = await renderSettings();
    await selectOption(/^Interface language/, '한국어');
    await screen.findByRole('tab', { name: '설정' });
    screen.unmount();

    await renderApp({ services });

    expect(await screen.findByRole('tab', { name: '설정' })).toBeOnTheScreen();
});

test('refetches in a new data language and leaves the menus alone', async () => {
    const { server } = await renderSettings();

    await selectOption(/^Game data language/, 'German');

    await waitFor(() => expect(server.getRequests('GET /characters').at(-1).params.locale).toBe('de_DE'));
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('moves the roster and the live socket to a new region', async () => {
    const { server } = await renderSettings();

    await selectOption(/^Region/, 'KR');

    await waitFor(() => expect(server.getRequests('GET /characters').at(-1).params.region).toBe('kr'));
    expect(server.getSubscriptions()).toEqual([expect.objectContaining({ region: 'kr' })]);
});

test('leaves no character data or session on the device after sign-out', async () => {
    const { services } = await renderSettings();

    await signOut();

    await waitFor(() => expect(getStoredText(services)).not.toMatch(/emberlyn|Tester#|test-access-token/i));
});

test("keeps the player's own entries at sign-out", async () => {
    const { services } = await renderSettings();
    await services.storage.setItem('store/builds/1', 'a saved build');

    await signOut();

    expect(await services.storage.getItem('store/builds/1')).toBe('a saved build');
});

test('does not store a roster that arrives after sign-out', async () => {
    const { server, services } = await renderSettings({ 'GET /classes': { classes: [] } });
    const response = {};
    server.routes['GET /characters'] = () => new Promise((resolve) => (response.send = resolve));
    act(() => server.sendEvent('roster', { region: 'eu' }));
    await signOut();

    response.send(createRoster([createCharacter('Emberlyn')]));
    fireEvent.press(screen.getByRole('button', { name: 'Continue as guest' }));
    await waitFor(() => expect(getStoredText(services)).toContain('/classes'));

    expect(getStoredText(services)).not.toContain('Emberlyn');
});

test('signs out offline, and revokes the token when the connection returns', async () => {
    const { server, services } = await renderSettings();
    act(() => services.network.setOnline(false));
    await signOut();
    await waitFor(() => expect(getStoredText(services)).not.toContain('Emberlyn'));

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1));
    expect(server.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe(
        `Bearer ${TEST_SESSION.accessToken}`
    );
});

test('returns to Welcome after deleting the account', async () => {
    const { services } = await renderSettings({ 'DELETE /account': undefined });

    await deleteAccount();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(getStoredText(services)).not.toContain('Emberlyn');
});

test('stays signed in when the deletion fails', async () => {
    await renderSettings({ 'DELETE /account': createProblem(500) });

    await deleteAccount();

    expect(await screen.findByText(/The server isn't answering/)).toBeOnTheScreen();
    expect(screen.getByText(TEST_SESSION.battletag)).toBeOnTheScreen();
});
