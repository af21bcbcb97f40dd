import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

const SEGMENT_INSET = 6;

/**
 * A compact choice between a few values, below the level of PillTabs. Each segment has the radio role.
 *
 * @param {object} props
 * @param {{value: string | number, label: string}[]} props.options
 * @param {string | number} props.value
 * @param {(value: string | number) => void} props.onChange
 * @param {boolean} [props.stretch] Fills the width with equal segments.
 * @param {string} [props.label] Names the group for screen readers.
 */
export function SegmentedControl({ options, value, onChange, stretch = false, label, style }) {
    return (
        <View role='radiogroup' aria-label={label} style={[styles.row, !stretch && styles.compactRow, style]}>
            <View style={styles.track} />
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role='radio'
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.target, stretch && styles.stretchedTarget]}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <Text
                                variant='caption'
                                weight='medium'
                                color={isSelected ? colors.text : colors.textSecondary}
                                numberOfLines={1}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    compactRow: { alignSelf: 'flex-start' },
    track: {
        position: 'absolute',
        top: SEGMENT_INSET,
        bottom: SEGMENT_INSET,
        left: 0,
        right: 0,
        borderRadius: radii.pill,
        backgroundColor: colors.track
    },
    target: { minHeight: sizes.touchTarget, paddingVertical: SEGMENT_INSET },
    stretchedTarget: { flex: 1 },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill
    },
    selectedSegment: { backgroundColor: colors.selected }
});
