import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { durations, withAlpha } from 'assets/theme';

/**
 * A layer that glows once when its slot unlocks while mounted. Render it inside the slot.
 *
 * @param {{isUnlocked: boolean, color: string, radius: number}} props
 */
export function UnlockGlow({ isUnlocked, color, radius }) {
    const [wasUnlockedAtMount] = useState(isUnlocked);
    return isUnlocked && !wasUnlockedAtMount ? <FadingGlow color={color} radius={radius} /> : null;
}

function FadingGlow({ color, radius }) {
    const opacity = useSharedValue(1);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

    useEffect(() => {
        opacity.value = withDelay(durations.slow, withTiming(0, { duration: durations.slow }));
    }, [opacity]);

    const glowStyle = { borderRadius: radius, backgroundColor: withAlpha(color, 0.4), boxShadow: `0 0 12px ${color}` };
    return <Animated.View style={[StyleSheet.absoluteFill, styles.layer, glowStyle, fadeStyle]} />;
}

const styles = StyleSheet.create({
    layer: { pointerEvents: 'none' }
});
