import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import {
    createScale,
    downsamplePoints,
    findNearestPoint,
    getExtent,
    getValueDomain
} from 'ui/components/chartGeometry';
import { ChartGuides } from 'ui/components/ChartGuides';
import { ChartSeries } from 'ui/components/ChartSeries';

/** @typedef {import('./chartGeometry').ChartPoint} ChartPoint */

const MAX_DRAWN_POINTS = 150;
const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
const NO_REFERENCE_VALUES = [];

/** The margins leave room for the labels above and below the line, and for the dot at its end. */
const MARGIN = { top: 24, bottom: 20, right: 5 };

/**
 * A line over time with its low and high. A finger on it selects the nearest point, which the parent displays.
 * One point is drawn as a dot on a horizontal guide.
 * @param {object} props
 * @param {ChartPoint[]} props.points At least one, ordered by time. Memoize the array.
 * @param {string} props.label Describes the chart to a screen reader.
 * @param {(value: number) => string} props.formatHigh
 * @param {(value: number) => string} props.formatLow
 * @param {(time: number, isLast: boolean) => string} props.formatTime Labels the time axis.
 * @param {number[]} [props.referenceValues] Drawn as dashed lines. Memoize the array.
 * @param {(values: number[]) => string} [props.formatReferences] Labels one line, or several adjacent ones.
 * @param {(point: ChartPoint | null) => void} [props.onSelect] Receives null when the finger lifts.
 * @param {string} [props.color]
 * @param {number} [props.height] The height without the time axis.
 */
export function LineChart({
    points,
    label,
    formatHigh,
    formatLow,
    formatTime,
    referenceValues = NO_REFERENCE_VALUES,
    formatReferences,
    onSelect,
    color = colors.accent,
    height = 140
}) {
    const [width, setWidth] = useState(0);
    const [selectedTime, setSelectedTime] = useState(null);
    const layout = useMemo(
        () => calculateLayout(points, referenceValues, width, height),
        [points, referenceValues, width, height]
    );

    function selectPoint(point) {
        setSelectedTime(point?.time ?? null);
        onSelect?.(point);
    }

    const selectTouchedPoint = (event) => selectPoint(findNearestPoint(layout.points, event.nativeEvent.locationX));
    const clearSelection = () => selectPoint(null);

    return (
        <View accessible role='img' aria-label={label} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <View
                style={[styles.plot, { height }]}
                testID='chart-plot'
                onStartShouldSetResponder={() => true}
                onResponderGrant={selectTouchedPoint}
                onResponderMove={selectTouchedPoint}
                onResponderRelease={clearSelection}
                onResponderTerminate={clearSelection}
            >
                {width > 0 && (
                    <>
                        {points.length > 1 && (
                            <ChartSeries points={layout.points} width={width} height={height} color={color} />
                        )}
                        <ChartGuides
                            layout={layout}
                            selectedPoint={layout.points.find(({ time }) => time === selectedTime)}
                            highLabel={formatHigh(layout.high.value)}
                            lowLabel={formatLow(layout.low.value)}
                            formatReferences={formatReferences}
                            color={color}
                        />
                    </>
                )}
            </View>
            <View style={[styles.axis, points.length === 1 && styles.centeredAxis]}>
                {layout.tickTimes.map((time, index) => (
                    <Text key={index} variant='micro' color={colors.textSecondary}>
                        {formatTime(time, index === layout.tickTimes.length - 1)}
                    </Text>
                ))}
            </View>
        </View>
    );
}

/** Converts times and values to pixels. A reference line outside the value range is drawn at the edge. */
function calculateLayout(points, referenceValues, width, height) {
    const startTime = points[0].time;
    const endTime = points[points.length - 1].time;
    const [low, high] = getExtent(points.map(({ value }) => value));
    const [minValue, maxValue] = getValueDomain([low, high], referenceValues);
    const hasLineAbove = referenceValues.some((value) => value > maxValue);
    const getX = createScale([startTime, endTime], [0, width - MARGIN.right]);
    const getY = createScale([minValue, maxValue], [height - MARGIN.bottom, MARGIN.top * (hasLineAbove ? 1.7 : 1)]);

    function getReferenceY(value) {
        if (value > maxValue) {
            return MARGIN.top - spacing.xs;
        }
        return value < minValue ? height - 1 : getY(value);
    }

    return {
        width,
        height,
        points: downsamplePoints(points, MAX_DRAWN_POINTS).map((point) => ({
            ...point,
            x: getX(point.time),
            y: getY(point.value)
        })),
        high: { value: high, y: getY(high) },
        low: { value: low, y: getY(low) },
        referenceLines: referenceValues.map((value) => ({
            value,
            y: getReferenceY(value),
            isOffScale: value < minValue || value > maxValue
        })),
        tickTimes:
            points.length === 1
                ? [endTime]
                : TICK_FRACTIONS.map((fraction) => startTime + fraction * (endTime - startTime))
    };
}

const styles = StyleSheet.create({
    // The plot is the only touch target, so locationX is always relative to it.
    plot: { pointerEvents: 'box-only' },
    axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
    centeredAxis: { justifyContent: 'center' }
});
