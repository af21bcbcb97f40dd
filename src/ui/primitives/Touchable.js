import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control: it has a role and a label, and dims while pressed or disabled.
 *
 * @param {object} props Also accepts the props of Pressable.
 * @param {string} [props.label] Read by screen readers. Omit it only when the children are the text to read.
 */
export function Touchable({ label, role = 'button', disabled = false, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 }
});
