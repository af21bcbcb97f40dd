import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createStorage } from 'dev/services/storage';
import { createNotifications } from 'services/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
    id: 'alert-1',
    title: 'Token',
    body: 'Below 200,000 gold',
    channel: { id: 'alerts', name: 'Price alerts' },
    data: { screen: 'Market' }
};

function setPlatform(os, version) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setAuthorization(statusName) {
    const settings = { authorizationStatus: AuthorizationStatus[statusName] };
    notifee.getNotificationSettings.mockResolvedValue(settings);
    notifee.requestPermission.mockResolvedValue(settings);
}

function emitEvent(registerHandler, type) {
    const [handleEvent] = registerHandler.mock.lastCall;
    return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

let storage;
let notifications;

beforeEach(() => {
    jest.clearAllMocks();
    setPlatform('ios', '18.0');
    storage = createStorage();
    notifications = createNotifications(storage);
});

describe('permission', () => {
    test.each([
        { os: 'ios', version: '18.0', status: 'NOT_DETERMINED', expected: 'undetermined' },
        { os: 'ios', version: '18.0', status: 'DENIED', expected: 'denied' },
        { os: 'ios', version: '18.0', status: 'PROVISIONAL', expected: 'granted' },
        { os: 'android', version: 32, status: 'DENIED', expected: 'denied' },
        { os: 'android', version: 33, status: 'DENIED', expected: 'undetermined' },
        { os: 'android', version: 33, status: 'AUTHORIZED', expected: 'granted' }
    ])('reads $status on $os $version as $expected before any prompt', async ({ os, version, status, expected }) => {
        setPlatform(os, version);
        setAuthorization(status);

        expect(await notifications.getPermission()).toBe(expected);
    });

    test('remembers a denial on Android across a restart', async () => {
        setPlatform('android', 33);
        setAuthorization('DENIED');

        await notifications.requestPermission();

        expect(await createNotifications(storage).getPermission()).toBe('denied');
    });

    test("returns the player's answer when storage is full", async () => {
        setAuthorization('AUTHORIZED');
        storage.setFaults({ write: true });

        expect(await notifications.requestPermission()).toBe('granted');
    });
});

describe('delivery', () => {
    test('creates the channel under its translated name', async () => {
        await notifications.display(NOTIFICATION);

        expect(notifee.createChannel.mock.lastCall).toMatchObject([{ id: 'alerts', name: 'Price alerts' }]);
    });

    test('displays a notification that opens the app', async () => {
        await notifications.display(NOTIFICATION);

        expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
            id: 'alert-1',
            title: 'Token',
            body: 'Below 200,000 gold',
            data: { screen: 'Market' },
            android: { channelId: 'alerts', smallIcon: 'ic_notification', pressAction: { id: 'default' } }
        });
    });

    test('schedules with an inexact alarm', async () => {
        await notifications.schedule({ ...NOTIFICATION, timestamp: 4_000_000_000_000 });

        expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'alert-1' }), {
            type: TriggerType.TIMESTAMP,
            timestamp: 4_000_000_000_000,
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
        });
    });

    test('cancels a scheduled notification', async () => {
        await notifications.cancel('alert-1');

        expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('alert-1');
    });
});

describe('presses', () => {
    test.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', async (source) => {
        const listener = jest.fn();
        notifications.onPress(listener);

        await emitEvent(notifee[source], EventType.PRESS);

        expect(listener.mock.calls).toEqual([[{ screen: 'Market' }]]);
    });

    test('ignores a dismissal', async () => {
        const listener = jest.fn();
        notifications.onPress(listener);

        await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

        expect(listener).not.toHaveBeenCalled();
    });

    test('delivers nothing after unsubscribing', async () => {
        const listener = jest.fn();
        const unsubscribe = notifications.onPress(listener);
        unsubscribe();

        await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

        expect(listener).not.toHaveBeenCalled();
    });

    test('holds an early press for all listeners that mount together', async () => {
        const listeners = [jest.fn(), jest.fn()];
        await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

        listeners.forEach((listener) => notifications.onPress(listener));

        await waitFor(() => expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 1]));
    });

    test('delivers the press that started the app on Android', async () => {
        setPlatform('android', 33);
        notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
        const listener = jest.fn();

        notifications.onPress(listener);

        await waitFor(() => expect(listener).toHaveBeenCalledWith({ screen: 'Market' }));
    });
});
