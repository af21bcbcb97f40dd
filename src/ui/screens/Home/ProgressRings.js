import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durations } from 'assets/theme';

const SIZE = 116;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 7;
const RING_SPACING = 10;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * Concentric rings that fill clockwise from the top, with the children in the middle.
 *
 * @param {{rings: {color: string, progress: number}[]}} props Outermost first, with progress from 0 to 1.
 */
export function ProgressRings({ rings, children }) {
    return (
        <View style={styles.container}>
            <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
                <Svg width={SIZE} height={SIZE}>
                    {rings.map((ring, index) => (
                        <Ring key={ring.color} radius={CENTER - STROKE_WIDTH / 2 - index * RING_SPACING} {...ring} />
                    ))}
                </Svg>
            </View>
            {children}
        </View>
    );
}

function Ring({ radius, color, progress }) {
    const circumference = 2 * Math.PI * radius;
    const animatedProgress = useSharedValue(0);
    const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - animatedProgress.value) }));

    useEffect(() => {
        animatedProgress.value = withTiming(progress, { duration: durations.slow });
    }, [animatedProgress, progress]);

    const circleProps = { cx: CENTER, cy: CENTER, r: radius, stroke: color, strokeWidth: STROKE_WIDTH, fill: 'none' };
    return (
        <>
            <Circle {...circleProps} strokeOpacity={0.16} />
            <AnimatedCircle
                {...circleProps}
                strokeOpacity={progress > 0 ? 1 : 0}
                strokeLinecap='round'
                strokeDasharray={[circumference, circumference]}
                animatedProps={animatedProps}
            />
        </>
    );
}

const styles = StyleSheet.create({
    container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    startAtTop: { transform: [{ rotate: '-90deg' }] }
});
