import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
// The package root also loads BarChart, which requires a native gradient package that the app does not ship.
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts/dist/LineChart';

/**
 * The line and the area below it. It is memoized, so moving a finger over the chart does not redraw it.
 * @param {object} props
 * @param {{x: number, y: number}[]} props.points In pixels from the top left, starting at x = 0.
 * @param {number} props.width
 * @param {number} props.height
 * @param {string} props.color
 */
export const ChartSeries = memo(function ChartSeries({ points, width, height, color }) {
    // With maxValue equal to the height, one unit of value is one pixel. The library draws value 0 at height - 1.
    const data = points.map((point, index) => ({
        value: height - 1 - point.y,
        spacing: (points[index + 1]?.x ?? width) - point.x
    }));

    return (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
            <GiftedLineChart
                data={data}
                width={width}
                height={height}
                maxValue={height}
                color={color}
                thickness={2}
                strokeLinecap='round'
                areaChart
                startFillColor={color}
                endFillColor={color}
                startOpacity={0.32}
                endOpacity={0}
                initialSpacing={0}
                endSpacing={0}
                overflowBottom={0}
                xAxisThickness={0}
                yAxisThickness={0}
                yAxisLabelWidth={0}
                yAxisExtraHeight={0}
                hideAxesAndRules
                hideDataPoints
                disableScroll
                // The library runs its animation timers even when isAnimated is false, by default for seconds.
                animateTogether
                animationDuration={0}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    container: { overflow: 'hidden' }
});
