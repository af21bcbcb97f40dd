import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Banner } from 'ui/components/Banner';
import { Card } from 'ui/components/Card';
import { ProgressBar } from 'ui/components/ProgressBar';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { CardSkeleton } from 'ui/screens/Character/TabSkeleton';

const PRIMARY_STATS = ['strength', 'agility', 'intellect'];

const SECONDARY_STAT_COLORS = {
    crit: colors.negative,
    haste: colors.positive,
    mastery: colors.accentPink,
    versatility: colors.accent
};

/** The percentage of a full bar, unless a stat exceeds it. */
const DEFAULT_BAR_PERCENT = 35;

/**
 * The character's primary stats, crit, haste, mastery and versatility. Its failure leaves the slots in place.
 *
 * @param {{section: import('api/schema').components['schemas']['CharacterDetail']['totals'], onRetry: () => void}} props
 */
export function TotalsPanel({ section, onRetry }) {
    const { t } = useTranslation();

    switch (section.state) {
        case 'ready':
            return <Totals totals={section.data} />;
        case 'loading':
            return <CardSkeleton />;
        case 'missing':
            return <Banner tone='info' message={t('character.sections.totals.missing')} />;
        default:
            return (
                <Banner
                    message={t('character.sections.totals.failed')}
                    actionLabel={t('common.retry')}
                    onAction={onRetry}
                />
            );
    }
}

function Totals({ totals }) {
    const { t } = useTranslation();
    const { formatPercent } = useFormat();
    const secondaryStats = Object.keys(SECONDARY_STAT_COLORS);
    const barPercent = Math.max(DEFAULT_BAR_PERCENT, ...secondaryStats.map((stat) => totals[stat].percent));
    const otherPrimaryStats = PRIMARY_STATS.filter((stat) => stat !== totals.primaryStat);

    return (
        <Card style={styles.grid}>
            {[totals.primaryStat, 'stamina'].map((stat) => (
                <Text key={stat} variant='caption' color={colors.textSecondary} style={styles.cell}>
                    <StatAmount
                        stat={stat}
                        amount={totals[stat]}
                        amountText={<Text variant='heading' color={colors.text} />}
                    />
                </Text>
            ))}
            {otherPrimaryStats.map((stat) => (
                <Text key={stat} variant='caption' color={colors.textSecondary} style={[styles.cell, styles.minorCell]}>
                    <StatAmount stat={stat} amount={totals[stat]} amountText={<Text />} />
                </Text>
            ))}
            {secondaryStats.map((stat) => {
                const name = t(`character.stats.${stat}`);
                const percent = formatPercent(totals[stat].percent / 100);
                return (
                    <View key={stat} accessible aria-label={`${name} ${percent}`} style={styles.cell}>
                        <View style={rowStyles.line}>
                            <Text variant='caption' color={colors.textSecondary} style={rowStyles.fill}>
                                {name}
                            </Text>
                            <Text weight='semibold'>{percent}</Text>
                        </View>
                        <ProgressBar progress={totals[stat].percent / barPercent} color={SECONDARY_STAT_COLORS[stat]} />
                    </View>
                );
            })}
        </Card>
    );
}

/** A stat's name and amount, in the word order of the interface language. */
function StatAmount({ stat, amount, amountText }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const values = { amount: formatNumber(amount), name: t(`character.stats.${stat}`) };
    return <Trans i18nKey='character.gear.statAmount' values={values} components={{ amount: amountText }} />;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
    cell: { width: '47.5%', gap: 2 },
    minorCell: { marginTop: -spacing.sm }
});
