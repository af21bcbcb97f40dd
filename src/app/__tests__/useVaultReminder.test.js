import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandInServices } from 'dev/services';
import { renderApp } from 'dev/testing/renderApp';
import { buildVaultCharacter, buildVaultRoster } from 'dev/testing/vaultFixtures';
import { removeSession } from 'stores/session';

const buildRoster = (counts) => buildVaultRoster([buildVaultCharacter('Emberlyn', counts)]);

const getNextReminder = (notifications) =>
    [...notifications.getScheduled()].sort((a, b) => a.timestamp - b.timestamp)[0];

function createDeferred() {
    const deferred = {};
    deferred.promise = new Promise((resolve) => {
        deferred.resolve = resolve;
    });
    return deferred;
}

async function enableReminder(services = createStandInServices({ locale: 'en-GB' })) {
    const { server } = await renderApp({
        services,
        session: true,
        routes: { 'GET /characters': buildRoster({ raid: 5, dungeons: 8 }) }
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Vault reminder, off' }));
    fireEvent(await screen.findByLabelText('Remind me before the reset'), 'valueChange', true);
    await waitFor(() => expect(services.notifications.getScheduled()).toHaveLength(3));
    return { server, services, notifications: services.notifications };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('schedules a reminder that names the characters with empty slots', async () => {
    const { notifications } = await enableReminder();

    expect(getNextReminder(notifications)).toMatchObject({
        title: 'The vault resets in 12 hours',
        body: 'Empty slots: Emberlyn (4)',
        timestamp: Date.parse('2027-01-12T16:00:00Z')
    });
});

test("turns the reminder off from a press on the switch's text", async () => {
    const { notifications } = await enableReminder();

    fireEvent.press(screen.getByText('Remind me before the reset'));

    await waitFor(() => expect(notifications.getScheduled()).toHaveLength(0));
});

test("schedules next week's reminder too, so that it arrives without the app being opened", async () => {
    const { notifications } = await enableReminder();

    expect(notifications.getScheduled()).toContainEqual(
        expect.objectContaining({
            body: 'Check for empty slots: Emberlyn',
            timestamp: Date.parse('2027-01-19T16:00:00Z')
        })
    );
});

test('schedules the reminders once the permission is granted on a platform that refuses them before', async () => {
    const services = createStandInServices({ locale: 'en-GB' });
    const { schedule, requestPermission, getPermission } = services.notifications;
    const refusal = createDeferred();
    services.notifications.schedule = async (reminder) =>
        (await getPermission()) === 'granted' ? schedule(reminder) : refusal.resolve();
    services.notifications.requestPermission = () => refusal.promise.then(requestPermission);

    const { notifications } = await enableReminder(services);

    expect(getNextReminder(notifications).body).toBe('Empty slots: Emberlyn (4)');
});

test('asks for the notification permission when turned on', async () => {
    const { notifications } = await enableReminder();

    await waitFor(async () => expect(await notifications.getPermission()).toBe('granted'));
});

test('says so when the permission is denied', async () => {
    const services = createStandInServices({ locale: 'en-GB' });
    services.notifications.setPromptAnswer('denied');

    await enableReminder(services);

    expect(await screen.findByText("Notifications are off, so the reminder can't arrive.")).toBeOnTheScreen();
});

test('moves the reminder to the chosen hour', async () => {
    const { notifications } = await enableReminder();

    fireEvent.press(screen.getByRole('radio', { name: '3h' }));

    await waitFor(() => expect(getNextReminder(notifications).timestamp).toBe(Date.parse('2027-01-13T01:00:00Z')));
});

test('reschedules with the current text after a refresh', async () => {
    const { server, notifications } = await enableReminder();

    server.routes['GET /characters'] = buildRoster({ raid: 6, dungeons: 8 });
    act(() => server.sendEvent('roster', { region: 'eu' }));

    await waitFor(() => expect(getNextReminder(notifications).body).toBe('Empty slots: Emberlyn (3)'));
});

test('cancels the reminder when turned off', async () => {
    const { notifications } = await enableReminder();

    fireEvent(screen.getByLabelText('Remind me before the reset'), 'valueChange', false);

    await waitFor(() => expect(notifications.getScheduled()).toEqual([]));
});

test('cancels the reminder at sign-out', async () => {
    const { services, notifications } = await enableReminder();

    await act(() => removeSession(services.secureStorage));

    await waitFor(() => expect(notifications.getScheduled()).toEqual([]));
});

test('cancels a reminder that is still being scheduled at sign-out', async () => {
    const { services, notifications } = await enableReminder();
    const { schedule } = notifications;
    const platformDelay = createDeferred();
    notifications.schedule = jest.fn((reminder) => platformDelay.promise.then(() => schedule(reminder)));
    fireEvent.press(screen.getByRole('radio', { name: '3h' }));
    await waitFor(() => expect(notifications.schedule).toHaveBeenCalled());

    await act(() => removeSession(services.secureStorage));
    await act(async () => platformDelay.resolve());

    await waitFor(() => expect(notifications.getScheduled()).toEqual([]));
});

test('opens the Vault tab when the reminder is pressed', async () => {
    const { notifications } = await enableReminder();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    act(() => notifications.press(notifications.getScheduled()[0].data));

    expect(await screen.findByText('Closest to a reward')).toBeOnTheScreen();
});
