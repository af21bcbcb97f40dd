import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, durations, gradients, radii } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';

/**
 * A bar that fills to its value.
 *
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} [props.color] The default is the accent gradient.
 * @param {string} [props.label] Read by screen readers.
 */
export function ProgressBar({ progress, color, label, style }) {
    const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
    const animatedPercent = useSharedValue(0);
    const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.value}%` }));

    useEffect(() => {
        animatedPercent.value = withTiming(percent, { duration: durations.slow });
    }, [animatedPercent, percent]);

    return (
        <View
            accessible
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]}>
                {!color && <Gradient colors={gradients.accent} radius={radii.pill} />}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill }
});
