import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

/**
 * A small pill that can be pressed.
 *
 * @param {object} props Also accepts the props of Touchable.
 * @param {string} props.label
 * @param {import('react').ReactNode} [props.leading]
 * @param {boolean} [props.dropdown] Shows an arrow, for a chip that opens a picker.
 * @param {string} [props.accessibilityLabel] Replaces `label` for screen readers.
 */
export function Chip({ label, leading, dropdown = false, accessibilityLabel, style, ...touchableProps }) {
    return (
        <Touchable label={accessibilityLabel ?? label} style={[styles.target, style]} {...touchableProps}>
            <View style={[styles.chip, dropdown && styles.dropdownChip]}>
                {leading}
                <Text variant='caption' weight='medium' numberOfLines={1} style={styles.label}>
                    {label}
                </Text>
                {dropdown && <Icon icon={AltArrowDownIcon} size={16} color={colors.textSecondary} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 },
    chip: {
        minHeight: 32,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.fill
    },
    dropdownChip: { gap: spacing.xs, paddingRight: spacing.sm },
    label: { flexShrink: 1 }
});
