import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { splitCopper } from 'domain/money';
import { getDailyChange, HISTORY_RANGES, selectPoints } from 'domain/tokenHistory';
import { useTokenHistory } from 'stores/tokenHistory';
import { Card } from 'ui/components/Card';
import { SegmentedControl } from 'ui/components/SegmentedControl';
import { useFormat } from 'ui/hooks/useFormat';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';
import { PriceChange } from 'ui/widgets/PriceChange';
import { HistorySkeleton } from './PriceCardSkeleton';
import { PriceChart } from './PriceChart';

/**
 * The price above its history. While a finger is on the chart, the heading shows the price at that point.
 *
 * @param {object} props
 * @param {import('domain/tokenHistory').TokenSnapshot} props.snapshot
 * @param {import('domain/alerts').PriceAlert[]} [props.alerts]
 * @param {boolean} props.isLoadingHistory
 */
export function PriceCard({ snapshot, alerts, isLoadingHistory }) {
    const { t } = useTranslation();
    const { formatDateTime, formatNumber, formatRecentTime, formatTime } = useFormat();
    const entries = useTokenHistory(snapshot.region);
    const [rangeName, setRangeName] = useState('week');
    const [selectedPoint, setSelectedPoint] = useState(null);
    const points = useMemo(
        () => selectPoints(entries, snapshot, HISTORY_RANGES[rangeName]),
        [entries, rangeName, snapshot]
    );
    const change = useMemo(() => getDailyChange(entries, snapshot), [entries, snapshot]);
    const hasHistory = entries.some(([time]) => time < snapshot.updatedAt);
    const amount = formatNumber(splitCopper(selectedPoint?.value ?? snapshot.priceCopper).gold);

    return (
        <Card style={styles.card}>
            <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
                {selectedPoint
                    ? t('market.price.selected', { time: formatDateTime(selectedPoint.time) })
                    : t('market.price.updated', { time: formatRecentTime(snapshot.updatedAt) })}
            </Text>
            <View style={styles.priceRow}>
                <View accessible role='img' aria-label={t('common.money.gold', { amount })} style={styles.price}>
                    <Text variant='display' color={selectedPoint ? colors.accent : colors.text}>
                        {amount}
                    </Text>
                    <Glyph name='two-coins' size={24} color={colors.gold} />
                </View>
                {change && (
                    <View style={selectedPoint && styles.invisible}>
                        <PriceChange
                            tinted
                            ratio={change.ratio}
                            period={
                                change.isFullDay
                                    ? t('market.price.periodDay')
                                    : t('market.price.periodSince', { time: formatTime(change.since) })
                            }
                        />
                    </View>
                )}
            </View>
            {!hasHistory && isLoadingHistory ? (
                <HistorySkeleton style={styles.skeleton} />
            ) : (
                <>
                    <PriceChart points={points} alerts={alerts} onSelect={setSelectedPoint} />
                    {hasHistory ? (
                        <SegmentedControl
                            stretch
                            label={t('market.chart.rangeLabel')}
                            options={Object.keys(HISTORY_RANGES).map((name) => ({
                                value: name,
                                label: t(`market.chart.ranges.${name}`)
                            }))}
                            value={rangeName}
                            onChange={setRangeName}
                            style={styles.ranges}
                        />
                    ) : (
                        <Text variant='caption' color={colors.textSecondary} align='center' style={styles.note}>
                            {t('market.chart.firstPoint')}
                        </Text>
                    )}
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.sm },
    priceRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        marginTop: 2
    },
    price: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    // The badge keeps its space, so the chart does not move under the finger.
    invisible: { opacity: 0 },
    skeleton: { marginTop: spacing.md, marginBottom: 6 },
    note: { marginVertical: spacing.sm },
    ranges: { marginTop: spacing.xs }
});
