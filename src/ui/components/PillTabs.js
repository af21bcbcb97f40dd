import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, gradients, radii, sizes, spacing } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

const PILL_INSET = 3;

/**
 * A row of pills with a gradient that slides to the selected one.
 *
 * @param {object} props
 * @param {{value: string, label: string}[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {boolean} [props.scrollable] Spans the window, centres the selected pill and adds the screen margins itself.
 */
export function PillTabs({ options, value, onChange, scrollable = false, style }) {
    const [layouts, setLayouts] = useState({});
    const scrollViewRef = useRef(null);
    const windowWidth = useWindowDimensions().width;
    const selectedLayout = layouts[value];

    useEffect(() => {
        if (selectedLayout) {
            const pillCenter = spacing.screen + selectedLayout.x + selectedLayout.width / 2;
            scrollViewRef.current?.scrollTo({ x: Math.max(0, pillCenter - windowWidth / 2) });
        }
    }, [selectedLayout, windowWidth]);

    const pills = (
        <View role='tablist' style={[styles.row, scrollable ? styles.scrollableRow : style]}>
            {selectedLayout && <Indicator x={selectedLayout.x} width={selectedLayout.width} />}
            {options.map((option) => (
                <Pill
                    key={option.value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    onLayout={({ nativeEvent: { layout } }) =>
                        setLayouts((previous) => ({ ...previous, [option.value]: layout }))
                    }
                />
            ))}
        </View>
    );

    if (!scrollable) {
        return pills;
    }
    return (
        <View style={style}>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.scrollContent}
            >
                {pills}
            </ScrollView>
        </View>
    );
}

function Pill({ label, isSelected, onPress, onLayout }) {
    return (
        <Touchable
            role='tab'
            label={label}
            aria-selected={isSelected}
            onPress={onPress}
            onLayout={onLayout}
            style={styles.target}
        >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text
                    weight={isSelected ? 'semibold' : 'medium'}
                    color={isSelected ? colors.textOnAccent : colors.text}
                    numberOfLines={1}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

function Indicator({ x, width }) {
    const animatedStyle = useAnimatedStyle(() => ({
        left: withTiming(x, { duration: durations.normal }),
        width: withTiming(width, { duration: durations.normal })
    }));
    return (
        <Animated.View style={[styles.indicator, animatedStyle]}>
            <Gradient colors={gradients.accent} radius={radii.pill} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    scrollableRow: { flexGrow: 1 },
    scrollContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
    target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: PILL_INSET },
    pill: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.borderStrong
    },
    selectedPill: { borderColor: colors.transparent },
    label: { fontSize: 14 },
    indicator: { position: 'absolute', top: PILL_INSET, bottom: PILL_INSET }
});
