import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCharacters } from 'api/characters';
import { planReminders, REMINDER_WEEK_COUNT } from 'domain/vaultReminder';
import { useServices } from 'stores/services';
import { useSession } from 'stores/session';
import { showToast } from 'stores/toast';
import { useVaultSettingsStore } from 'stores/vaultSettings';
import { useNotificationPermission } from 'ui/hooks/useNotificationPermission';
import { formatReminder } from 'ui/widgets/vaultText';

const REMINDER_IDS = Array.from({ length: REMINDER_WEEK_COUNT }, (_, index) => `vault-reminder-${index}`);
const REMINDER_TYPE = 'vaultReminder';

/** Schedules each of `reminders` under its own id, and cancels the remaining ids. */
async function replaceReminders(notifications, reminders) {
    for (const [index, id] of REMINDER_IDS.entries()) {
        await (reminders[index] ? notifications.schedule({ ...reminders[index], id }) : notifications.cancel(id));
    }
}

/**
 * Keeps the scheduled vault reminders in step with the roster, the settings and the session, and opens the Vault tab
 * when the player presses one.
 */
export function useVaultReminder() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notifications } = useServices();
    const isSignedIn = useSession() !== null;
    const isEnabled = useVaultSettingsStore((settings) => settings.isReminderEnabled) && isSignedIn;
    const leadHours = useVaultSettingsStore((settings) => settings.reminderLeadHours);
    const { data: roster, dataUpdatedAt } = useCharacters();
    // A platform may refuse a notification that is scheduled before the permission is granted.
    const { permission } = useNotificationPermission();
    const lastUpdateRef = useRef(Promise.resolve());

    useEffect(() => {
        // Until the roster has loaded, the reminders that are already scheduled are the best ones.
        if (isEnabled && !roster) {
            return undefined;
        }
        const listReminders = () =>
            planReminders(isEnabled ? roster.characters : [], leadHours, Date.now()).map((plan) => ({
                ...formatReminder(t, plan, leadHours),
                timestamp: plan.timestamp,
                channel: { id: 'vault-reminders', name: t('vault.reminder.channel') },
                data: { type: REMINDER_TYPE }
            }));
        // Updates run in order, because a slow schedule call would otherwise undo a later cancellation.
        let isSuperseded = false;
        lastUpdateRef.current = lastUpdateRef.current
            .then(() => isSuperseded || replaceReminders(notifications, listReminders()))
            .catch(() => showToast(t('vault.reminder.failed')));
        return () => {
            isSuperseded = true;
        };
    }, [dataUpdatedAt, isEnabled, leadHours, notifications, permission, roster, t]);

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
