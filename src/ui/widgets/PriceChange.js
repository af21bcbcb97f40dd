import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';

const TRENDS = {
    up: { color: colors.positive, path: 'M5 1 10 9H0Z' },
    down: { color: colors.negative, path: 'M5 9 10 1H0Z' },
    flat: { color: colors.textSecondary, path: 'M1 4H9V6H1Z' }
};

/** A smaller change would be displayed as 0.0%. */
const MIN_VISIBLE_RATIO = 0.0005;

function getTrendName(ratio) {
    if (Math.abs(ratio) < MIN_VISIBLE_RATIO) {
        return 'flat';
    }
    return ratio > 0 ? 'up' : 'down';
}

/**
 * Returns the colour in which PriceChange shows a ratio.
 *
 * @param {number} ratio
 */
export function getPriceChangeColor(ratio) {
    return TRENDS[getTrendName(ratio)].color;
}

/**
 * A price's relative change, as a triangle and a percentage.
 *
 * @param {object} props
 * @param {number} props.ratio -0.024 for a fall of 2.4%.
 * @param {string} [props.period] Follows the percentage.
 * @param {boolean} [props.tinted] Draws it as a badge.
 */
export function PriceChange({ ratio, period, tinted = false }) {
    const { t } = useTranslation();
    const { formatPercent } = useFormat();
    const trendName = getTrendName(ratio);
    const { color, path } = TRENDS[trendName];
    const text = [formatPercent(Math.abs(ratio)), period].filter(Boolean).join(' ');

    return (
        <View
            accessible
            role='img'
            aria-label={t(`market.trend.${trendName}`, { text })}
            style={[styles.row, tinted && [styles.badge, { backgroundColor: withAlpha(color, 0.15) }]]}
        >
            <Svg width={9} height={9} viewBox='0 0 10 10'>
                <Path d={path} fill={color} />
            </Svg>
            <Text variant='caption' weight={tinted ? 'semibold' : 'regular'} color={color} numberOfLines={1}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill }
});
