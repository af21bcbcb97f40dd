import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Touchable } from 'ui/primitives/Touchable';

/**
 * A square button with a Solar icon.
 *
 * @param {object} props Also accepts the props of Touchable.
 * @param {import('react').ElementType} props.icon
 * @param {string} props.label Read by screen readers.
 * @param {string} [props.color]
 * @param {boolean} [props.plain] Omits the background, for use inside a row.
 */
export function IconButton({ icon, label, color, plain = false, style, ...touchableProps }) {
    return (
        <Touchable label={label} style={[styles.button, !plain && styles.filled, style]} {...touchableProps}>
            <Icon icon={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    filled: { borderRadius: radii.md, backgroundColor: colors.fill }
});
