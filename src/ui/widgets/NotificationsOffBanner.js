import { useTranslation } from 'react-i18next';
import { useServices } from 'stores/services';
import { Banner } from 'ui/components/Banner';
import { useNotificationPermission } from 'ui/hooks/useNotificationPermission';

/** Links to the system settings while the notification permission is denied, and renders nothing otherwise. */
export function NotificationsOffBanner() {
    const { t } = useTranslation();
    const { device } = useServices();
    const { permission } = useNotificationPermission();
    return (
        permission === 'denied' && (
            <Banner
                message={t('market.notifications.off')}
                actionLabel={t('market.notifications.openSettings')}
                onAction={() => device.openSettings()}
            />
        )
    );
}
