import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { colors } from 'assets/theme';
import { getPermission, requestPermission } from './notificationPermission';
import { listenForPresses } from './notificationPresses';

/**
 * @typedef {object} Notification
 * @property {string} id A later notification with the same id replaces this one.
 * @property {string} title
 * @property {string} body
 * @property {{id: string, name: string}} channel The Android channel. System settings show its name.
 * @property {Record<string, string>} [data] Passed to `onPress` listeners.
 */

/** @param {Notification} notification */
async function prepareNotification({ id, title, body, channel, data = {} }) {
    // Creating an existing channel only updates its name, which follows the interface language.
    await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
    return {
        id,
        title,
        body,
        data,
        android: {
            channelId: channel.id,
            smallIcon: 'ic_notification',
            color: colors.violet,
            // Without a press action, pressing the notification does not open the app.
            pressAction: { id: 'default' }
        },
        ios: { sound: 'default' }
    };
}

/**
 * Creates the adapter for local notifications.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 */
export function createNotifications(storage) {
    return {
        getPermission: () => getPermission(storage),
        requestPermission: () => requestPermission(storage),
        /** @param {Notification} notification */
        async display(notification) {
            await notifee.displayNotification(await prepareNotification(notification));
        },
        /** @param {Notification & {timestamp: number}} notification `timestamp` is a future time, in epoch milliseconds. */
        async schedule(notification) {
            await notifee.createTriggerNotification(await prepareNotification(notification), {
                type: TriggerType.TIMESTAMP,
                timestamp: notification.timestamp,
                // An inexact alarm fires during Doze and needs no exact-alarm permission.
                alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
            });
        },
        /** Cancels a scheduled notification. One that is already displayed stays. */
        cancel: (id) => notifee.cancelTriggerNotification(id),
        onPress: listenForPresses()
    };
}
