import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCharacters } from 'api/characters';
import { colors, spacing } from 'assets/theme';
import { MINUTE_MS } from 'domain/time';
import { planReminders, REMINDER_LEAD_HOURS } from 'domain/vaultReminder';
import { useServices } from 'stores/services';
import { useVaultSettingsStore } from 'stores/vaultSettings';
import { Banner } from 'ui/components/Banner';
import { Card } from 'ui/components/Card';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SegmentedControl } from 'ui/components/SegmentedControl';
import { SwitchRow } from 'ui/components/SwitchRow';
import { useFormat } from 'ui/hooks/useFormat';
import { useNotificationPermission } from 'ui/hooks/useNotificationPermission';
import { useNow } from 'ui/hooks/useNow';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';
import { formatReminder } from 'ui/widgets/vaultText';

/** The switch and lead time of the vault reminder, with a preview of the next one. */
export function ReminderSettings() {
    const { t } = useTranslation();
    const { device } = useServices();
    const { permission, requestPermission } = useNotificationPermission();
    const { isReminderEnabled, reminderLeadHours } = useVaultSettingsStore();

    const setEnabled = (isEnabled) => {
        useVaultSettingsStore.save({ isReminderEnabled: isEnabled });
        if (isEnabled) {
            requestPermission();
        }
    };

    return (
        <>
            <SwitchRow
                title={t('vault.reminder.switch')}
                description={t('vault.reminder.description')}
                value={isReminderEnabled}
                onValueChange={setEnabled}
            />
            {isReminderEnabled && (
                <>
                    {permission === 'denied' && (
                        <Banner
                            message={t('vault.reminder.denied')}
                            actionLabel={t('vault.reminder.openSettings')}
                            onAction={() => device.openSettings()}
                        />
                    )}
                    <View>
                        <SectionTitle title={t('vault.reminder.leadTime')} />
                        <SegmentedControl
                            stretch
                            label={t('vault.reminder.leadTime')}
                            options={REMINDER_LEAD_HOURS.map((hours) => ({
                                value: hours,
                                label: t('vault.reminder.hours', { count: hours })
                            }))}
                            value={reminderLeadHours}
                            onChange={(hours) => useVaultSettingsStore.save({ reminderLeadHours: hours })}
                        />
                    </View>
                    <ReminderPreview leadHours={reminderLeadHours} />
                </>
            )}
        </>
    );
}

function ReminderPreview({ leadHours }) {
    const { t } = useTranslation();
    const { formatWeekday, formatDateTime } = useFormat();
    const now = useNow(MINUTE_MS);
    const [plan] = planReminders(useCharacters().data?.characters ?? [], leadHours, now);
    if (!plan) {
        return <Text color={colors.textSecondary}>{t('vault.reminder.nothingToRemind')}</Text>;
    }
    const { title, body } = formatReminder(t, plan, leadHours);
    return (
        <Card accessible style={styles.preview}>
            <Glyph name='ringing-bell' size={30} color={colors.accentPink} />
            <View style={styles.previewText}>
                <Text variant='caption' weight='medium' color={colors.accent}>
                    {t('vault.reminder.next', {
                        weekday: formatWeekday(plan.timestamp),
                        time: formatDateTime(plan.timestamp)
                    })}
                </Text>
                <Text weight='semibold'>{title}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {body}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    previewText: { flex: 1, gap: 2 }
});
