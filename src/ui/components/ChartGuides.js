import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { groupAdjacentLines } from 'ui/components/chartGeometry';

const LABEL_HEIGHT = 16;
const EXTREME_LABEL_WIDTH = 84;
const EXTREME_LABEL_GAP = 4;

/**
 * What LineChart draws over its line: the low, the high, the reference lines and the selected or last point.
 * @param {object} props
 * @param {object} props.layout The chart's positions in pixels.
 * @param {{x: number, y: number}} [props.selectedPoint]
 * @param {string} props.highLabel
 * @param {string} props.lowLabel
 * @param {(values: number[]) => string} [props.formatReferences]
 * @param {string} props.color
 */
export function ChartGuides({ layout, selectedPoint, highLabel, lowLabel, formatReferences, color }) {
    const { width, height, points, high, low, referenceLines } = layout;
    const marker = selectedPoint ?? points[points.length - 1];
    const highLabelTop = high.y - EXTREME_LABEL_GAP - LABEL_HEIGHT;
    const lowLabelTop = low.y + EXTREME_LABEL_GAP;
    const isCrossingLabel = (y) =>
        [highLabelTop, lowLabelTop].some((top) => y >= top && y <= top + LABEL_HEIGHT + EXTREME_LABEL_GAP);

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
                <Line x1={0} x2={width} y1={high.y} y2={high.y} stroke={colors.border} />
                <Line x1={0} x2={width} y1={low.y} y2={low.y} stroke={colors.border} />
                {points.length === 1 && (
                    <Line
                        x1={1}
                        x2={width}
                        y1={marker.y}
                        y2={marker.y}
                        stroke={color}
                        strokeOpacity={0.6}
                        strokeWidth={2}
                        strokeDasharray='1 7'
                        strokeLinecap='round'
                    />
                )}
                {referenceLines.map(({ y, isOffScale }, index) => (
                    <Line
                        key={index}
                        x1={0}
                        x2={isCrossingLabel(y) ? width - EXTREME_LABEL_WIDTH : width}
                        y1={y}
                        y2={y}
                        stroke={colors.accentPink}
                        strokeOpacity={isOffScale ? 0.35 : 1}
                        strokeDasharray='4 4'
                    />
                ))}
                {selectedPoint && <Line x1={marker.x} x2={marker.x} y1={0} y2={height} stroke={colors.textSecondary} />}
                {(selectedPoint || points.length === 1) && (
                    <Circle cx={marker.x} cy={marker.y} r={10} fill={color} fillOpacity={0.2} />
                )}
                <Circle cx={marker.x} cy={marker.y} r={4.5} fill={color} />
            </Svg>
            {high.value > low.value && (
                <>
                    <ExtremeLabel text={highLabel} top={highLabelTop} />
                    <ExtremeLabel text={lowLabel} top={lowLabelTop} />
                </>
            )}
            {groupAdjacentLines(referenceLines, LABEL_HEIGHT).map((group, index) => (
                <View key={index} style={[styles.referenceLabel, { bottom: height - group[0].y + 2 }]}>
                    <Text variant='micro' color={colors.accentPink} numberOfLines={1}>
                        {formatReferences(group.map(({ value }) => value))}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function ExtremeLabel({ text, top }) {
    return (
        <Text variant='micro' color={colors.textSecondary} style={[styles.extremeLabel, { top }]}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create({
    extremeLabel: { position: 'absolute', right: 0 },
    referenceLabel: {
        position: 'absolute',
        left: 0,
        maxWidth: '72%',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: withAlpha(colors.sheet, 0.75)
    }
});
