import { usePendingRevocation, useRefetchOnSessionChange } from 'api/auth';
import { useRosterUpdates, useUnavailableCharacterCleanup } from 'api/characters';
import { useLiveConnection } from 'api/live';
import { AppProviders } from 'app/AppProviders';
import { ExpiredSessionDialog } from 'app/ExpiredSessionDialog';
import { RootNavigator } from 'app/RootNavigator';
import { SignInSheet } from 'app/SignInSheet';
import { useAlertDelivery } from 'app/useAlertDelivery';
import { useStorageMaintenance } from 'app/useStorageMaintenance';
import { useVaultReminder } from 'app/useVaultReminder';

/**
 * The whole app.
 *
 * @param {{services: object}} props The native adapters on a phone, and stand-ins in the preview and in tests.
 */
export function App({ services }) {
    return (
        <AppProviders services={services}>
            <RootNavigator />
            <SignInSheet />
            <ExpiredSessionDialog />
            <AppEffects />
        </AppProviders>
    );
}

/** Work that belongs to no screen. It has its own component so that its state changes re-render nothing else. */
function AppEffects() {
    useLiveConnection();
    useRosterUpdates();
    useUnavailableCharacterCleanup();
    usePendingRevocation();
    useRefetchOnSessionChange();
    useStorageMaintenance();
    useVaultReminder();
    useAlertDelivery();
    return null;
}
