import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCharacters } from 'api/characters';
import { planReminder } from 'domain/vaultReminder';
import { useServices } from 'stores/services';
import { useSession } from 'stores/session';
import { showToast } from 'stores/toast';
import { useVaultSettingsStore } from 'stores/vaultSettings';
import { formatReminder } from 'ui/widgets/vaultText';

const REMINDER_ID = 'vault-reminder';
const REMINDER_TYPE = 'vaultReminder';

/**
 * Keeps the scheduled vault reminder in step with the roster, the settings and the session, and opens the Vault tab
 * when the player presses it.
 */
export function useVaultReminder() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notifications } = useServices();
    const isSignedIn = useSession() !== null;
    const isEnabled = useVaultSettingsStore((settings) => settings.isReminderEnabled) && isSignedIn;
    const leadHours = useVaultSettingsStore((settings) => settings.reminderLeadHours);
    const { data: roster, dataUpdatedAt } = useCharacters();

    useEffect(() => {
        // Until the roster has loaded, the reminder that is already scheduled is the best one.
        if (isEnabled && !roster) {
            return;
        }
        const plan = isEnabled ? planReminder(roster.characters, leadHours, Date.now()) : null;
        const update = plan
            ? notifications.schedule({
                  ...formatReminder(t, plan, leadHours),
                  id: REMINDER_ID,
                  timestamp: plan.timestamp,
                  channel: { id: 'vault-reminders', name: t('vault.reminder.channel') },
                  data: { type: REMINDER_TYPE }
              })
            : notifications.cancel(REMINDER_ID);
        update.catch(() => showToast(t('vault.reminder.failed')));
    }, [dataUpdatedAt, isEnabled, leadHours, notifications, roster, t]);

    useEffect(
        () =>
            notifications.onPress((data) => {
                if (isSignedIn && data.type === REMINDER_TYPE) {
                    navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true });
                }
            }),
        [isSignedIn, navigation, notifications]
    );
}
