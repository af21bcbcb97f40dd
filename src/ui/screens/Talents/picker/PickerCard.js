import { StyleSheet } from 'react-native';
import { colors, radii, withAlpha } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';
import { Touchable } from 'ui/primitives/Touchable';

/**
 * One choice of a picker, tinted with a class colour.
 * @param {{label: string, color: string, isSelected: boolean, onPress: () => void, style?: object}} props
 */
export function PickerCard({ label, color, isSelected, onPress, style, children }) {
    return (
        <Touchable
            role='radio'
            label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.card, isSelected && { borderColor: color }, style]}
        >
            <Gradient colors={[withAlpha(color, 0.18), withAlpha(colors.violet, 0.07)]} direction='diagonal' />
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' }
});
