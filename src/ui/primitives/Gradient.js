import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
    horizontal: { x2: 1, y2: 0 },
    vertical: { x2: 0, y2: 1 },
    diagonal: { x2: 1, y2: 1 }
};

/** On a phone, react-native-svg discards the alpha of stopColor and reads only stopOpacity. */
function getStopProps(color) {
    const match = /^rgba\((.+), ([\d.]+)\)$/.exec(color);
    return match ? { stopColor: `rgb(${match[1]})`, stopOpacity: Number(match[2]) } : { stopColor: color };
}

/**
 * A background layer that fills its parent. Render it before the parent's content.
 *
 * @param {object} props
 * @param {string[]} props.colors Evenly spaced theme colours or results of withAlpha.
 * @param {keyof typeof END_POINTS} [props.direction]
 * @param {number} [props.radius]
 */
export function Gradient({ colors, direction = 'horizontal', radius = 0, style }) {
    const gradientId = useId();
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer, { borderRadius: radius }, style]}>
            <Svg style={styles.canvas} viewBox='0 0 100 100' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} {...END_POINTS[direction]}>
                        {colors.map((color, index) => (
                            <Stop key={index} offset={index / (colors.length - 1)} {...getStopProps(color)} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width={100} height={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { overflow: 'hidden', pointerEvents: 'none' },
    canvas: { width: '100%', height: '100%' }
});
