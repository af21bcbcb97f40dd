import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Button } from 'ui/components/Button';
import { Text } from 'ui/primitives/Text';

/**
 * An upper-case heading, with a count or an action on the right.
 *
 * @param {{title: string, detail?: string, actionLabel?: string, onAction?: () => void, style?: object}} props
 */
export function SectionTitle({ title, detail, actionLabel, onAction, style }) {
    return (
        <View style={[styles.row, style]}>
            <Text variant='section' role='heading' color={colors.textSecondary} style={styles.title}>
                {title}
            </Text>
            {Boolean(detail) && (
                <Text variant='caption' weight='semibold' color={colors.accent}>
                    {detail}
                </Text>
            )}
            {onAction && <Button variant='text' label={actionLabel} onPress={onAction} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    action: { marginVertical: -spacing.sm, justifyContent: 'flex-end' }
});
