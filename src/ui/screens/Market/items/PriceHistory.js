import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { getHistoryChangeRatio } from 'domain/auctions';
import { listCoins } from 'domain/money';
import { DAY_MS } from 'domain/time';
import { Card } from 'ui/components/Card';
import { LineChart } from 'ui/components/LineChart';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { MoneyAmount, useMoneyText } from 'ui/widgets/MoneyAmount';
import { PriceChange } from 'ui/widgets/PriceChange';

/** A shorter history labels its axis with times of day, and a longer one with dates. */
const TIME_AXIS_MAX_SPAN_MS = 2 * DAY_MS;

/**
 * Converts a price history for LineChart and Sparkline.
 *
 * @param {{time: number, priceCopper: number}[]} history
 */
export function toChartPoints(history) {
    return history.map(({ time, priceCopper }) => ({ time, value: priceCopper }));
}

/**
 * The history line under a readout, which shows the touched price and otherwise the change over the whole line.
 *
 * @param {{history: {time: number, priceCopper: number}[]}} props
 */
export function PriceHistory({ history }) {
    const { t } = useTranslation();
    const { formatDateTime, formatNumber, formatShortDate, formatTime } = useFormat();
    const formatMoney = useMoneyText();
    const [selectedPoint, setSelectedPoint] = useState(null);
    const points = useMemo(() => toChartPoints(history), [history]);

    if (points.length < 2) {
        return (
            <Card>
                <Text weight='semibold'>{t('auctions.history.emptyTitle')}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {t('auctions.history.emptyMessage')}
                </Text>
            </Card>
        );
    }

    const first = points[0];
    const last = points[points.length - 1];
    const formatCoins = (copper) =>
        listCoins(copper)
            .map(({ unit, amount }) => t(`auctions.coins.${unit}`, { amount: formatNumber(amount) }))
            .join(' ');
    return (
        <Card>
            <View style={styles.readout}>
                <Text variant='caption' color={colors.textSecondary} style={styles.readoutLabel}>
                    {selectedPoint
                        ? formatDateTime(selectedPoint.time)
                        : t('auctions.history.since', { date: formatShortDate(first.time) })}
                </Text>
                {selectedPoint ? (
                    <MoneyAmount copper={selectedPoint.value} />
                ) : (
                    <PriceChange tinted ratio={getHistoryChangeRatio(history)} />
                )}
            </View>
            <LineChart
                points={points}
                height={124}
                label={t('auctions.history.label', { first: formatMoney(first.value), last: formatMoney(last.value) })}
                formatHigh={(copper) => t('auctions.history.high', { price: formatCoins(copper) })}
                formatLow={(copper) => t('auctions.history.low', { price: formatCoins(copper) })}
                formatTime={(time) =>
                    last.time - first.time < TIME_AXIS_MAX_SPAN_MS ? formatTime(time) : formatShortDate(time)
                }
                onSelect={setSelectedPoint}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    readout: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    readoutLabel: { flex: 1 }
});
