import Svg, { Polyline } from 'react-native-svg';
import { colors } from 'assets/theme';
import { createScale, downsamplePoints, getExtent } from 'ui/components/chartGeometry';

const STROKE_WIDTH = 2;

/**
 * A small line without axes, for a list row. It is decorative: the row states the change in words.
 * With fewer than two points it is a dotted horizontal line.
 * @param {object} props
 * @param {import('./chartGeometry').ChartPoint[]} props.points Ordered by time.
 * @param {string} [props.color]
 * @param {number} [props.width]
 * @param {number} [props.height]
 */
export function Sparkline({ points, color = colors.accent, width = 48, height = 22 }) {
    const hasLine = points.length > 1;
    const coordinates = hasLine
        ? getCoordinates(downsamplePoints(points, width / 2), width, height)
        : `${STROKE_WIDTH},${height / 2} ${width - STROKE_WIDTH},${height / 2}`;

    return (
        <Svg width={width} height={height} aria-hidden>
            <Polyline
                points={coordinates}
                fill='none'
                stroke={hasLine ? color : colors.outline}
                strokeWidth={STROKE_WIDTH}
                strokeDasharray={hasLine ? undefined : '1 5'}
                strokeLinecap='round'
                strokeLinejoin='round'
            />
        </Svg>
    );
}

function getCoordinates(points, width, height) {
    const getX = createScale(getExtent(points.map(({ time }) => time)), [STROKE_WIDTH, width - STROKE_WIDTH]);
    const getY = createScale(getExtent(points.map(({ value }) => value)), [height - STROKE_WIDTH, STROKE_WIDTH]);
    return points.map(({ time, value }) => `${getX(time)},${getY(value)}`).join(' ');
}
