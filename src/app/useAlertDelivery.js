import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAlertEmailLanguage } from 'api/alertEmail';
import { ALERTS_PATH } from 'api/alerts';
import { useLiveEvent } from 'api/live';
import { TOKEN_ALERT_TYPE, usePushGateway } from 'api/pushGateway';
import { useApiCache } from 'api/queries';
import { runBackgroundTask } from 'app/backgroundTask';
import { i18n } from 'stores/i18n';
import { useIsOnline } from 'stores/network';
import { useServices } from 'stores/services';
import { useSession } from 'stores/session';
import { useSettingsStore } from 'stores/settings';
import { showToast } from 'stores/toast';
import { deleteExpiredPrices } from 'stores/tokenHistory';

/** Receives fired alerts for as long as the app runs, and opens the Token tab from their notifications. */
export function useAlertDelivery() {
    const services = useServices();
    useEventFetching();
    useAlertListUpdates();
    useNotificationPresses();
    useAlertEmailLanguage();

    useEffect(() => {
        services.backgroundFetch.register(() => runBackgroundTask(services));
        deleteExpiredPrices();
    }, [services]);
}

/** Fetches pending events whenever some can have been missed: at start, on reconnection and in the foreground. */
function useEventFetching() {
    const gateway = usePushGateway();
    const isOnline = useIsOnline();
    const accessToken = useSession()?.accessToken;

    const synchronizeDevice = useCallback(() => {
        gateway.register().catch(ignoreDeliveryFailure);
        gateway.fetchEvents().catch(ignoreDeliveryFailure);
    }, [gateway]);

    useEffect(() => {
        if (isOnline) {
            synchronizeDevice();
        }
    }, [accessToken, isOnline, synchronizeDevice]);

    useEffect(() => focusManager.subscribe((isFocused) => isFocused && synchronizeDevice()), [synchronizeDevice]);
    useLiveEvent('ready', synchronizeDevice);
    useLiveEvent('alertFired', (event) => gateway.receiveEvent(event).catch(ignoreDeliveryFailure));
}

/** The server keeps an event until it is acknowledged, so the next attempt delivers it. */
function ignoreDeliveryFailure() {}

/** Reloads the alerts when they change elsewhere. Without permission, a toast replaces the notification. */
function useAlertListUpdates() {
    const gateway = usePushGateway();
    const cache = useApiCache();

    useLiveEvent('alertsChanged', () => cache.invalidate(ALERTS_PATH));
    useLiveEvent('ready', () => cache.invalidate(ALERTS_PATH));

    useEffect(
        () =>
            gateway.onMessage(async (notification) => {
                cache.invalidate(ALERTS_PATH);
                if ((await gateway.getPermission()) !== 'granted') {
                    showToast(notification.title);
                }
            }),
        [cache, gateway]
    );
}

function useNotificationPresses() {
    const { notifications } = useServices();
    const navigation = useNavigation();
    const isSignedIn = useSession() !== null;

    useEffect(
        () =>
            notifications.onPress(({ type, region }) => {
                if (type === TOKEN_ALERT_TYPE && isSignedIn) {
                    navigation.navigate('Tabs', { screen: 'Market', params: { tab: 'token' } }, { pop: true });
                    offerRegionChange(region);
                }
            }),
        [isSignedIn, navigation, notifications]
    );
}

/** The region applies to every screen, so an alert from another one does not change it unasked. */
function offerRegionChange(region) {
    if (region !== useSettingsStore.getState().region) {
        const values = { region: i18n.t(`common.regions.${region}`) };
        showToast(i18n.t('market.notifications.otherRegion', values), {
            actionLabel: i18n.t('market.notifications.switchRegion', values),
            onAction: () => useSettingsStore.save({ region })
        });
    }
}
