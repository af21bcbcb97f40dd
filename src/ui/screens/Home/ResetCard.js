import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWeek } from 'api/gamedata';
import { colors, radii, spacing } from 'assets/theme';
import { getVaultTotals, VAULT_ROW_NAMES } from 'domain/vault';
import { Card } from 'ui/components/Card';
import { Countdown } from 'ui/components/Countdown';
import { useFormat } from 'ui/hooks/useFormat';
import { Glyph } from 'ui/primitives/Glyph';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { ProgressRings } from './ProgressRings';

/**
 * The countdown to the weekly reset, beside the account's unlocked slots as one ring per vault row.
 *
 * @param {{characters?: import('api/characters').Character[], onPress: () => void}} props
 */
export function ResetCard({ characters = [], onPress }) {
    const { t } = useTranslation();
    const { formatWeekdayTime } = useFormat();
    const { nextReset } = useWeek();
    const { unlocked, total, rows } = getVaultTotals(characters);
    const rings = VAULT_ROW_NAMES.map((rowName) => ({
        color: colors[rowName],
        progress: total > 0 ? rows[rowName].unlocked / rows[rowName].total : 0
    }));
    const resetTime = formatWeekdayTime(nextReset);
    const label = [
        t('home.reset.label', { time: resetTime }),
        total > 0 && t('vault.slotsUnlockedLabel', { unlocked, total })
    ];

    return (
        <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress}>
            <Card style={styles.card}>
                <ProgressRings rings={rings}>
                    {total > 0 ? (
                        <>
                            <Text variant='title' maxFontSizeMultiplier={1} style={styles.slotCount}>
                                {unlocked}
                            </Text>
                            <Text variant='micro' color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
                                {t('home.reset.slotTotal', { total })}
                            </Text>
                        </>
                    ) : (
                        <Glyph name='locked-chest' size={32} color={colors.textSecondary} />
                    )}
                </ProgressRings>
                <View style={styles.details}>
                    <View style={styles.titleRow}>
                        <Text variant='caption' color={colors.textSecondary}>
                            {t('home.reset.title')}
                        </Text>
                        <Icon icon={AltArrowRightIcon} size={18} color={colors.textSecondary} />
                    </View>
                    <Countdown
                        until={nextReset}
                        variant='display'
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.countdown}
                    />
                    <Text variant='caption' color={colors.textSecondary}>
                        {resetTime}
                    </Text>
                    <View style={styles.legend}>
                        {VAULT_ROW_NAMES.map((rowName) => (
                            <View key={rowName} style={styles.legendItem}>
                                <View style={[styles.legendDot, { backgroundColor: colors[rowName] }]} />
                                <Text variant='micro' color={colors.textSecondary}>
                                    {t(`vault.rows.${rowName}`)}
                                </Text>
                            </View>
                        ))}
                    </View>
                </View>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
    slotCount: { marginBottom: -4 },
    details: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    countdown: { fontSize: 32, lineHeight: 40 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    legendDot: { width: 6, height: 6, borderRadius: radii.pill }
});
