import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from 'assets/theme';
import { getWeeklyTotals } from 'domain/vault';
import { Card } from 'ui/components/Card';
import { SectionTitle } from 'ui/components/SectionTitle';
import { useFormat } from 'ui/hooks/useFormat';
import { Gradient } from 'ui/primitives/Gradient';
import { Text } from 'ui/primitives/Text';
import { sectionStyles } from './styles';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/**
 * The account's unlocked slots in each of the past four weeks and in this one.
 *
 * @param {{characters: import('api/characters').Character[]}} props
 */
export function PastWeeks({ characters }) {
    const { t } = useTranslation();
    const weeks = getWeeklyTotals(characters);
    const highestCount = Math.max(1, ...weeks.map((week) => week.slotsUnlocked ?? 0));
    const hasHistory = weeks.slice(0, -1).some((week) => week.slotsUnlocked !== null);

    return (
        <View style={sectionStyles.section}>
            <SectionTitle title={t('vault.history.title')} />
            <Card style={styles.card}>
                <View style={styles.chart}>
                    {weeks.map((week, index) => (
                        <WeekBar
                            key={week.weekStart}
                            week={week}
                            highestCount={highestCount}
                            isCurrent={index === weeks.length - 1}
                        />
                    ))}
                </View>
                {!hasHistory && (
                    <Text variant='caption' color={colors.textSecondary} align='center'>
                        {t('vault.history.empty')}
                    </Text>
                )}
            </Card>
        </View>
    );
}

function WeekBar({ week: { weekStart, slotsUnlocked }, highestCount, isCurrent }) {
    const { t } = useTranslation();
    const { formatShortDate } = useFormat();
    const isTracked = slotsUnlocked !== null;
    const name = isCurrent ? t('vault.history.now') : formatShortDate(weekStart);
    const label = t(isTracked ? 'vault.history.weekLabel' : 'vault.history.untrackedLabel', {
        week: name,
        count: slotsUnlocked ?? 0
    });
    const height = Math.max(MIN_BAR_HEIGHT, ((slotsUnlocked ?? 0) / highestCount) * MAX_BAR_HEIGHT);
    const textColor = isCurrent ? colors.text : colors.textSecondary;

    return (
        <View accessible role='img' aria-label={label} style={styles.column}>
            <Text variant='caption' weight='semibold' color={textColor}>
                {slotsUnlocked ?? '–'}
            </Text>
            <View style={[styles.bar, { height }, !isTracked && styles.untrackedBar]}>
                {isCurrent && <Gradient colors={[...gradients.accent].reverse()} direction='vertical' />}
            </View>
            <Text variant='micro' color={textColor} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    chart: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: { width: '70%', borderRadius: radii.sm - 2, backgroundColor: colors.selected, overflow: 'hidden' },
    untrackedBar: { backgroundColor: colors.fill }
});
