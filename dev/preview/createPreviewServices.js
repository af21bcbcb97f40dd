import { createStandInServices } from 'dev/services';
import { createNotifications } from 'dev/services/notifications';
import { createStorage } from 'dev/services/storage';
import { createLocalStorageEntries } from './createLocalStorageEntries';
import { FrameSignInView } from './FrameSignInView';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

/**
 * Creates stand-in services that follow the browser's locale and connectivity and outlive a reload.
 * @param {URLSearchParams} query The page's query: `apiUrl`, `permission` and `offline`, all optional.
 */
export function createPreviewServices(query) {
    const services = createStandInServices({
        apiUrl: query.get('apiUrl') ?? DEFAULT_API_URL,
        isOnline: !query.has('offline'),
        locale: Intl.DateTimeFormat().resolvedOptions().locale,
        notifications: createNotifications({
            permission: query.get('permission') ?? undefined,
            entries: createLocalStorageEntries('notifications')
        }),
        secureStorage: createStorage(createLocalStorageEntries('secureStorage')),
        SignInView: FrameSignInView,
        storage: createStorage(createLocalStorageEntries('storage'))
    });
    window.addEventListener('online', () => services.network.setOnline(true));
    window.addEventListener('offline', () => services.network.setOnline(false));
    return services;
}
