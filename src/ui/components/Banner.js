import { DangerCircleIcon } from '@solar-icons/react-native/linear/danger-circle';
import { DangerTriangleIcon } from '@solar-icons/react-native/linear/danger-triangle';
import { InfoCircleIcon } from '@solar-icons/react-native/linear/info-circle';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, withAlpha } from 'assets/theme';
import { Button } from 'ui/components/Button';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

const TONES = {
    warning: { color: colors.warning, icon: DangerTriangleIcon },
    error: { color: colors.negative, icon: DangerCircleIcon },
    info: { color: colors.accent, icon: InfoCircleIcon }
};

/**
 * A message that stays while its cause lasts, with an optional action.
 *
 * @param {{message: string, tone?: keyof typeof TONES, actionLabel?: string, onAction?: () => void}} props
 * @param {boolean} [props.loading] Shows that the action is running.
 */
export function Banner({ message, tone = 'warning', actionLabel, onAction, loading, style }) {
    const { color, icon } = TONES[tone];
    return (
        <View aria-live='polite' style={[styles.banner, { backgroundColor: withAlpha(color, 0.14) }, style]}>
            <Icon icon={icon} size={18} color={color} />
            <Text weight='semibold' color={color} style={styles.message}>
                {message}
            </Text>
            {onAction && <Button variant='text' label={actionLabel} onPress={onAction} loading={loading} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.md
    },
    message: { flex: 1, paddingVertical: spacing.sm, fontSize: 14, lineHeight: 19 }
});
