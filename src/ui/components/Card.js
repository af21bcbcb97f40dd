import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';

/**
 * A translucent violet surface.
 *
 * @param {{padded?: boolean}} props Also accepts the props of View.
 */
export function Card({ padded = true, style, children, ...viewProps }) {
    return (
        <View style={[styles.card, padded && styles.padded, style]} {...viewProps}>
            <Gradient colors={gradients.card} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
    padded: { padding: spacing.card }
});
