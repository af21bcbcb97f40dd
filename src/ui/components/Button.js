import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradients, radii, sizes, spacing, withAlpha } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

const LABEL_COLORS = {
    primary: colors.textOnAccent,
    secondary: colors.text,
    danger: colors.negative,
    text: colors.accent
};

/**
 * A labelled button. A screen has at most one primary button.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {import('react').ElementType} [props.icon] A Solar icon.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {string} [props.accessibilityLabel] Replaces `label` for screen readers.
 */
export function Button({ label, onPress, variant = 'primary', icon, disabled, loading, accessibilityLabel, style }) {
    const isDisabledPrimary = variant === 'primary' && disabled;
    const color = isDisabledPrimary ? colors.text : LABEL_COLORS[variant];
    const isText = variant === 'text';
    return (
        <Touchable
            label={accessibilityLabel ?? label}
            onPress={onPress}
            disabled={disabled || loading}
            aria-busy={loading}
            style={[styles.button, styles[variant], isDisabledPrimary && styles.disabledPrimary, style]}
        >
            {variant === 'primary' && !disabled && <Gradient colors={gradients.accent} radius={radii.md} />}
            {loading && <ActivityIndicator color={color} />}
            {icon && !loading && <Icon icon={icon} size={isText ? 18 : 20} color={color} />}
            <Text
                weight='semibold'
                color={color}
                align='center'
                style={[styles.label, isText ? styles.textLabel : styles.buttonLabel]}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.md
    },
    disabledPrimary: { backgroundColor: colors.selected },
    secondary: { borderWidth: 1, borderColor: colors.outline },
    danger: {
        borderWidth: 1,
        borderColor: withAlpha(colors.negative, 0.6),
        backgroundColor: withAlpha(colors.negative, 0.1)
    },
    text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0, gap: 6 },
    label: { flexShrink: 1 },
    buttonLabel: { fontSize: 16 },
    textLabel: { fontSize: 14 }
});
