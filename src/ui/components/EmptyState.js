import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Button } from 'ui/components/Button';
import { Glow } from 'ui/primitives/Glow';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';

/**
 * A glyph, a sentence and an action, centred in the remaining space. Its children follow the action.
 *
 * @param {object} props
 * @param {string} props.glyph
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {object} [props.actionProps] Further props for the Button.
 * @param {boolean} [props.compact] A smaller form, for use below other content.
 */
export function EmptyState({ glyph, title, message, actionLabel, onAction, actionProps, compact, style, children }) {
    const glyphSize = compact ? 56 : 88;
    return (
        <View style={[styles.container, style]}>
            <View style={[styles.illustration, { height: glyphSize * 1.5 }]}>
                <Glow color={colors.violet} opacity={0.35} size={glyphSize * 1.9} />
                <Glyph name={glyph} size={glyphSize} color={colors.accentPink} />
            </View>
            <Text variant={compact ? 'heading' : 'title'} role='heading' align='center'>
                {title}
            </Text>
            {Boolean(message) && (
                <Text color={colors.textSecondary} align='center'>
                    {message}
                </Text>
            )}
            {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} {...actionProps} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.lg
    },
    illustration: { alignItems: 'center', justifyContent: 'center' },
    action: { marginTop: spacing.lg }
});
