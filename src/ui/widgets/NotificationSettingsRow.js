import { BellIcon } from '@solar-icons/react-native/linear/bell';
import { BellOffIcon } from '@solar-icons/react-native/linear/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from 'stores/services';
import { SettingRow } from 'ui/components/SettingRow';
import { useNotificationPermission } from 'ui/hooks/useNotificationPermission';

/**
 * Shows the notification permission. A press asks for it the first time, and opens the system settings after that.
 *
 * @param {{isFirst?: boolean, isLast?: boolean}} props
 */
export function NotificationSettingsRow(props) {
    const { t } = useTranslation();
    const { device } = useServices();
    const { permission, requestPermission } = useNotificationPermission();
    return (
        <SettingRow
            icon={permission === 'denied' ? BellOffIcon : BellIcon}
            title={t('market.notifications.title')}
            value={permission && t(`market.notifications.status.${permission}`)}
            description={t(`market.notifications.hint.${permission ?? 'granted'}`)}
            onPress={() => (permission === 'undetermined' ? requestPermission() : device.openSettings())}
            {...props}
        />
    );
}
