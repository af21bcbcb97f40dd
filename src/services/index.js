import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { backgroundFetch } from './backgroundFetch';
import { clipboard } from './clipboard';
import { device } from './device';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSecureStorage } from './secureStorage';
import { SignInWebView } from './SignInWebView';

/** @typedef {ReturnType<typeof createNativeServices>} Services */

/** Creates the adapters of the phone's native modules, which `<App>` takes as its `services`. */
export function createNativeServices() {
    if (!Config.API_URL) {
        throw new Error('API_URL is not set. Set it in config/debug.env or config/release.env, then rebuild the app.');
    }
    const storage = createAsyncStorage('ninefold');

    return {
        apiUrl: Config.API_URL.replace(/\/$/, ''),
        backgroundFetch,
        clipboard,
        device,
        network: createNetwork(),
        notifications: createNotifications(storage),
        secureStorage: createSecureStorage(storage),
        SignInView: SignInWebView,
        storage
    };
}
