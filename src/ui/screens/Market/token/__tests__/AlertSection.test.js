import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createStandInServices } from 'dev/services';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderScreen, TEST_SESSION } from 'dev/testing/renderApp';
import { createAlert, createTokenRoutes } from 'dev/testing/tokenFixtures';
import { expireSession, useSessionStore } from 'stores/session';
import { TokenTab } from '../TokenTab';

const TRIGGERED_ALERT = createAlert({ state: 'triggered', lastFiredAt: Date.now(), version: 2 });

const findTargetField = () => screen.findByLabelText('Target price in gold');
const listSavedBodies = (server) => server.getRequests('PUT /alerts').map(({ body }) => body);

async function renderAlerts({ alerts = [], routes, permission = 'granted', promptAnswer = 'granted' } = {}) {
    const services = createStandInServices({ locale: 'en-GB', permission });
    services.notifications.setPromptAnswer(promptAnswer);
    const allRoutes = createTokenRoutes({ 'GET /alerts': { alerts }, ...routes });
    const environment = await renderScreen(<TokenTab />, { session: true, services, routes: allRoutes });
    await screen.findByText(`${alerts.length} of 5`);
    return environment;
}

async function typeNewTarget(text) {
    await pressButton('Set alert');
    await fireEventAsync.changeText(await findTargetField(), text);
}

async function saveNewTarget(text) {
    await typeNewTarget(text);
    await pressButton('Save alert');
}

describe('the alert form', () => {
    it('saves a target typed with a separator', async () => {
        const { server } = await renderAlerts();

        await saveNewTarget('200.000');

        await screen.findByText('Alert set');
        expect(listSavedBodies(server)).toEqual([
            { region: 'eu', direction: 'below', targetGold: 200000, state: 'active' }
        ]);
    });

    it('refuses a fraction at the field', async () => {
        const { server } = await renderAlerts();

        await saveNewTarget('199.5');

        expect(await screen.findByText('Enter whole gold, such as 200,000.')).toBeOnTheScreen();
        expect(listSavedBodies(server)).toEqual([]);
    });

    it('says that the price is already past the target', async () => {
        await renderAlerts();

        await typeNewTarget('300000');

        expect(await screen.findByText(/already at or below this target/)).toBeOnTheScreen();
    });

    it('fills in a suggested target', async () => {
        await renderAlerts();
        await pressButton('Set alert');

        await pressButton('5% below the price');

        expect(await screen.findByDisplayValue('204,000')).toBeOnTheScreen();
    });

    it('keeps the target when the server refuses it', async () => {
        await renderAlerts({ routes: { 'PUT /alerts': createProblem(409, 'alert_limit_reached') } });

        await saveNewTarget('200000');

        expect(await screen.findByText(/You can have 5 alerts per region/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('200000')).toBeOnTheScreen();
    });

    it('keeps the target when the sheet is closed and reopened', async () => {
        await renderAlerts();
        await typeNewTarget('180000');
        await pressButton('Close');

        await pressButton('Set alert');

        expect(await findTargetField()).toHaveDisplayValue('180000');
    });

    it('is empty again after a save', async () => {
        await renderAlerts();
        await saveNewTarget('180000');
        await screen.findByText('Alert set');

        await pressButton('Set alert');

        expect(await findTargetField()).toHaveDisplayValue('');
    });
});

describe('the alert list', () => {
    it('re-arms the version that it shows', async () => {
        const { server } = await renderAlerts({ alerts: [TRIGGERED_ALERT] });

        await pressButton(/^Re-arm/);

        await screen.findByText('Alert set');
        expect(listSavedBodies(server)).toMatchObject([{ id: 'alert-1', version: 2, state: 'active' }]);
    });

    it('says that a re-armed alert waits when the price is past its target', async () => {
        await renderAlerts({ alerts: [{ ...TRIGGERED_ALERT, targetGold: 300_000 }] });

        await pressButton(/^Re-arm/);

        expect(await screen.findByText(/already at or below this target/)).toBeOnTheScreen();
    });

    it('reloads after the server refuses a stale change', async () => {
        const routes = { 'PUT /alerts': createProblem(404, 'alert_not_found') };
        const { server } = await renderAlerts({ alerts: [TRIGGERED_ALERT], routes });
        server.routes['GET /alerts'] = { alerts: [] };

        await pressButton(/^Re-arm/);

        expect(await screen.findByText('This alert was deleted on another phone.')).toBeOnTheScreen();
        expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
    });

    it('turns an alert off', async () => {
        const { server } = await renderAlerts({ alerts: [createAlert()] });
        await pressButton(/^Below 200,000 gold/);

        await pressButton('Turn off');

        await waitFor(() => expect(listSavedBodies(server)).toMatchObject([{ id: 'alert-1', state: 'disabled' }]));
    });

    it('restores a deleted alert with Undo', async () => {
        const routes = { 'DELETE /alerts/alert-1': undefined };
        const { server } = await renderAlerts({ alerts: [createAlert()], routes });
        await pressButton(/^Below 200,000 gold/);
        await pressButton('Delete');

        await pressButton('Undo');

        await waitFor(() => expect(listSavedBodies(server)).toMatchObject([{ targetGold: 200000, state: 'active' }]));
    });

    it('stays visible offline, with its setup disabled', async () => {
        const { services } = await renderAlerts({ alerts: [TRIGGERED_ALERT] });

        act(() => services.network.setOnline(false));

        expect(screen.getByLabelText(/^Below 200,000 gold, Triggered/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Set alert' })).toBeDisabled();
        expect(screen.getByRole('button', { name: /^Re-arm/ })).toBeDisabled();
    });

    it('asks to sign in instead of re-arming with an expired session', async () => {
        const { server } = await renderAlerts({ alerts: [TRIGGERED_ALERT] });
        act(() => expireSession(TEST_SESSION.accessToken));

        await pressButton(/^Re-arm/);

        expect(useSessionStore.getState().isSignInOpen).toBe(true);
        expect(listSavedBodies(server)).toEqual([]);
    });

    it('stays visible after the session has expired', async () => {
        const { services } = await renderAlerts({ alerts: [createAlert()] });
        screen.unmount();

        await renderScreen(<TokenTab />, {
            services,
            routes: createTokenRoutes({ 'GET /alerts': createProblem(401) })
        });

        expect(await screen.findByText(/^Session expired/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Below 200,000 gold, Active/)).toBeOnTheScreen();
    });
});

describe('the notification permission', () => {
    it('is requested only when an alert is saved', async () => {
        const { services } = await renderAlerts({ permission: 'undetermined' });
        await typeNewTarget('200000');
        expect(await services.notifications.getPermission()).toBe('undetermined');

        await pressButton('Save alert');

        await waitFor(async () => expect(await services.notifications.getPermission()).toBe('granted'));
    });

    it('does not prevent saving when it is denied', async () => {
        const { server } = await renderAlerts({ permission: 'undetermined', promptAnswer: 'denied' });

        await saveNewTarget('200000');

        expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
        expect(listSavedBodies(server)).toHaveLength(1);
    });

    it('links to the system settings when it is denied', async () => {
        const { services } = await renderAlerts({ permission: 'denied' });

        await pressButton('Open settings');

        expect(services.device.getOpenSettingsCount()).toBe(1);
    });

    it('is read again when the player returns from the system settings', async () => {
        const { services } = await renderAlerts({ permission: 'denied' });
        await screen.findByText('Notifications are off');
        focusManager.setFocused(false);
        services.notifications.setPermission('granted');

        focusManager.setFocused(true);

        await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
    });
});
