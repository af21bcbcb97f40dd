import moment from 'moment';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COPPER_PER_GOLD, splitCopper } from 'domain/money';
import { DAY_MS, HOUR_MS } from 'domain/time';
import { getExtent } from 'ui/components/chartGeometry';
import { LineChart } from 'ui/components/LineChart';
import { useFormat } from 'ui/hooks/useFormat';

/** The units in which each language abbreviates a large number, largest first. */
const NUMBER_UNITS = {
    en: [
        { size: 1_000_000, suffix: 'M' },
        { size: 1000, suffix: 'k' }
    ],
    ko: [{ size: 10_000, suffix: '만' }]
};

/**
 * The history line, with a dashed line for each active alert.
 *
 * @param {object} props
 * @param {import('ui/components/chartGeometry').ChartPoint[]} props.points Prices in copper.
 * @param {import('domain/alerts').PriceAlert[]} [props.alerts]
 * @param {(point: object | null) => void} props.onSelect
 */
export const PriceChart = memo(function PriceChart({ points, alerts, onSelect }) {
    const { t, i18n } = useTranslation();
    const { formatNumber } = useFormat();
    const formatGold = (copper) => formatNumber(splitCopper(copper).gold);
    const [low, high] = getExtent(points.map(({ value }) => value));
    const tickPattern = t(`market.chart.tickPatterns.${getTickUnit(points)}`);

    const targetPrices = useMemo(
        () => alerts?.filter(({ state }) => state === 'active').map(({ targetGold }) => targetGold * COPPER_PER_GOLD),
        [alerts]
    );

    function formatTargets(prices) {
        const abbreviations = prices.map((copper) => abbreviateGold(copper / COPPER_PER_GOLD, i18n.language));
        const amounts = abbreviations.includes(null) ? prices.map(formatGold) : abbreviations;
        return t('market.chart.target', { amount: amounts.join(' · ') });
    }

    function formatTime(time, isLast) {
        const isCurrent = isLast && Date.now() - time < HOUR_MS;
        return isCurrent ? t('market.chart.now') : moment(time).locale(i18n.language).format(tickPattern);
    }

    return (
        <LineChart
            points={points}
            referenceValues={targetPrices}
            formatReferences={formatTargets}
            label={t('market.chart.label', { low: formatGold(low), high: formatGold(high) })}
            formatHigh={(copper) => t('market.chart.high', { amount: formatGold(copper) })}
            formatLow={(copper) => t('market.chart.low', { amount: formatGold(copper) })}
            formatTime={formatTime}
            onSelect={onSelect}
        />
    );
});

/** The axis has four labels, so weekdays and dates are distinct only over at least three days. */
function getTickUnit(points) {
    const durationMs = points[points.length - 1].time - points[0].time;
    if (durationMs > 7 * DAY_MS) {
        return 'date';
    }
    if (durationMs >= 3 * DAY_MS) {
        return 'weekday';
    }
    return durationMs > DAY_MS ? 'weekdayTime' : 'time';
}

/** Returns "200k" or "20만" for a round amount, and otherwise null. Hermes on iOS has no compact number notation. */
function abbreviateGold(gold, language) {
    const unit = NUMBER_UNITS[language].find(({ size }) => gold % size === 0);
    return unit ? `${gold / unit.size}${unit.suffix}` : null;
}
