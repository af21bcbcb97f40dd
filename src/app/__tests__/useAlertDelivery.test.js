import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandInServices } from 'dev/services';
import { renderApp } from 'dev/testing/renderApp';
import { createAlertEvent, createTokenRoutes } from 'dev/testing/tokenFixtures';
import { removeSession } from 'stores/session';
import { useSettingsStore } from 'stores/settings';

const EVENT = createAlertEvent();

/** Renders the app and waits until its socket carries the push token. */
async function renderRegisteredApp({ permission = 'granted', routes } = {}) {
    const services = createStandInServices({ locale: 'en-GB', permission });
    const { server } = await renderApp({ services, session: true, routes: createTokenRoutes(routes) });
    await waitFor(() => expect(server.getSubscriptions()).toMatchObject([{ pushToken: 'push-token-1' }]));
    return { services, server };
}

const pressNotification = (services, region) =>
    act(async () => services.notifications.press({ type: 'tokenAlert', region }));

describe('useAlertDelivery', () => {
    it('displays an event from the socket', async () => {
        const { services, server } = await renderRegisteredApp();

        await act(async () => server.sendEvent('alertFired', EVENT));

        await waitFor(() => expect(services.notifications.getDisplayed()).toHaveLength(1));
    });

    it('displays a pending event in the background task', async () => {
        const { services, server } = await renderRegisteredApp();
        server.routes['GET /push-events'] = { events: [EVENT] };

        await act(() => services.backgroundFetch.runTask());

        expect(services.notifications.getDisplayed()).toHaveLength(1);
    });

    it('shows a toast in place of a notification that is not permitted', async () => {
        const { server } = await renderRegisteredApp({ permission: 'denied' });

        await act(async () => server.sendEvent('alertFired', EVENT));

        expect(await screen.findByText('EU token fell below 200,000 gold')).toBeOnTheScreen();
    });

    it('opens the Token tab from a notification', async () => {
        const { services } = await renderRegisteredApp();

        await pressNotification(services, 'eu');

        expect(await screen.findByLabelText('214,380 gold')).toBeOnTheScreen();
    });

    it('offers the region of a notification that has another one', async () => {
        const { services } = await renderRegisteredApp();
        await pressNotification(services, 'us');

        fireEvent.press(await screen.findByRole('button', { name: 'Switch to US' }));

        await waitFor(() => expect(useSettingsStore.getState().region).toBe('us'));
    });

    it('revokes the push token at sign-out', async () => {
        const { services, server } = await renderRegisteredApp();

        await act(() => removeSession(services.secureStorage));

        await waitFor(() => expect(server.getRequests('DELETE /push-token')).toHaveLength(1));
    });

    it('changes the language of the mails with the interface language', async () => {
        const subscription = { status: 'confirmed', address: 'player@example.com', language: 'en' };
        const { server } = await renderRegisteredApp({ routes: { 'GET /alert-email': subscription } });

        await act(() => useSettingsStore.save({ uiLanguage: 'ko' }));

        await waitFor(() =>
            expect(server.getRequests('PUT /alert-email')).toMatchObject([{ body: { language: 'ko' } }])
        );
    });
});
