import { createBackgroundFetch } from './backgroundFetch';
import { createClipboard } from './clipboard';
import { createDevice } from './device';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { ScriptedSignInView } from './ScriptedSignInView';
import { createStorage } from './storage';

/**
 * Creates the services that Jest and the preview pass to `<App>`. Each has its native adapter's methods, and
 * controls that only tests call.
 * @param {object} [options] Any other option replaces the service of the same name.
 * @param {string} [options.locale] The device locale.
 * @param {boolean} [options.isOnline]
 * @param {import('./notifications').Permission} [options.permission] The notification permission.
 */
export function createStandInServices({ locale, isOnline, permission, ...replacements } = {}) {
    return {
        apiUrl: 'http://api.test',
        backgroundFetch: createBackgroundFetch(),
        clipboard: createClipboard(),
        device: createDevice(locale),
        network: createNetwork(isOnline),
        notifications: createNotifications({ permission }),
        secureStorage: createStorage(),
        SignInView: ScriptedSignInView,
        storage: createStorage(),
        ...replacements
    };
}
