import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandInServices } from 'dev/services';
import { SIGN_IN_CODE } from 'dev/services/ScriptedSignInView';
import { createProblem, renderApp, TEST_SESSION } from 'dev/testing/renderApp';

const createSignInRoutes = () => ({
    'POST /auth/start': { authorizeUrl: 'https://publisher.test/authorize', verifier: 'verifier-1' },
    'POST /auth/exchange': TEST_SESSION
});

async function finishSignInWith(outcome) {
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    fireEvent.press(await screen.findByText(outcome));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('selects the region of the device locale', async () => {
    await renderApp({ services: createStandInServices({ locale: 'en-GB' }) });

    expect(screen.getByRole('tab', { name: 'EU' })).toBeSelected();
});

test('opens in Korean on a Korean device', async () => {
    await renderApp({ services: createStandInServices({ locale: 'ko-KR' }) });

    expect(screen.getByRole('button', { name: '로그인' })).toBeOnTheScreen();
});

test('exchanges the code with its verifier and the selected region, then opens Home', async () => {
    const { server } = await renderApp({ routes: createSignInRoutes() });
    fireEvent.press(screen.getByRole('tab', { name: 'KR' }));

    await finishSignInWith('Complete sign-in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    const expected = { code: SIGN_IN_CODE, region: 'kr', verifier: 'verifier-1' };
    expect(server.getRequests('POST /auth/exchange')[0].body).toEqual(expected);
});

test('stores the token in the keychain only', async () => {
    const { services } = await renderApp({ routes: createSignInRoutes() });

    await finishSignInWith('Complete sign-in');
    await screen.findByRole('tab', { name: 'Home' });

    expect(JSON.stringify(services.secureStorage.getEntries())).toContain(TEST_SESSION.accessToken);
    expect(JSON.stringify(services.storage.getEntries())).not.toContain(TEST_SESSION.accessToken);
});

test('stays on Welcome with a toast when the sign-in is cancelled', async () => {
    await renderApp({ routes: createSignInRoutes() });

    await finishSignInWith('Decline sign-in');

    expect(await screen.findByText('Sign-in cancelled.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

test('explains a failed exchange', async () => {
    const routes = { ...createSignInRoutes(), 'POST /auth/exchange': createProblem(503, 'publisher_unavailable') };
    await renderApp({ routes });

    await finishSignInWith('Complete sign-in');

    expect(await screen.findByText(/Battle.net isn't answering/)).toBeOnTheScreen();
});

test('disables sign-in while offline', async () => {
    const { services } = await renderApp();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('opens Talents for a guest', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('button', { name: 'Continue as guest' }));

    expect(await screen.findByRole('tab', { name: 'Talents' })).toBeSelected();
});
