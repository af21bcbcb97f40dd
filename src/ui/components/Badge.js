import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

/**
 * A short status on a tint of its colour.
 *
 * @param {{label: string, color?: string, icon?: import('react').ElementType, style?: object}} props
 */
export function Badge({ label, color = colors.accent, icon, style }) {
    return (
        <View style={[styles.badge, { backgroundColor: withAlpha(color, 0.15) }, style]}>
            {icon && <Icon icon={icon} size={12} color={color} />}
            <Text variant='caption' weight='semibold' color={color} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.pill
    },
    label: { fontSize: 12 }
});
