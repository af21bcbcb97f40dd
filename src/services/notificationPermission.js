import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

const PROMPTED_KEY = 'notificationPermissionPrompted';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

/** @returns {Permission} */
function toPermission({ authorizationStatus }) {
    switch (authorizationStatus) {
        case AuthorizationStatus.NOT_DETERMINED:
            return 'undetermined';
        case AuthorizationStatus.DENIED:
            return 'denied';
        default:
            return 'granted';
    }
}

/**
 * Reads the notification permission. Android reports "denied" before the first prompt too, so the prompt is
 * recorded in storage.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @returns {Promise<Permission>}
 */
export async function getPermission(storage) {
    const permission = toPermission(await notifee.getNotificationSettings());
    const isAmbiguous =
        permission === 'denied' && Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT;
    return isAmbiguous && !(await storage.getItem(PROMPTED_KEY)) ? 'undetermined' : permission;
}

/**
 * Shows the system's permission prompt, if the system still allows one.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @returns {Promise<Permission>}
 */
export async function requestPermission(storage) {
    const permission = toPermission(await notifee.requestPermission());
    // A full disk must not lose the answer. Without the record, the app only offers the prompt again.
    await storage.setItem(PROMPTED_KEY, 'true').catch(() => {});
    return permission;
}
