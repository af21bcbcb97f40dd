import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { colors, radii, spacing } from 'assets/theme';
import { Button } from 'ui/components/Button';
import { ModalLayer } from 'ui/components/ModalLayer';
import { Text } from 'ui/primitives/Text';

/**
 * Asks the player to confirm an action. The caller hides it in both callbacks.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.loading] Shows that the confirmed action is running.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export function ConfirmDialog(props) {
    const { visible, title, message, confirmLabel, cancelLabel, destructive, loading, onConfirm, onCancel } = props;
    const { t } = useTranslation();

    if (!visible) {
        return null;
    }
    return (
        <ModalLayer>
            <Dialog visible onDismiss={onCancel} style={styles.dialog}>
                <View role='alertdialog' aria-label={title} style={styles.content}>
                    <Text variant='heading' role='heading' style={styles.title}>
                        {title}
                    </Text>
                    {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
                    <View style={styles.actions}>
                        <Button
                            variant='secondary'
                            label={cancelLabel ?? t('common.cancel')}
                            onPress={onCancel}
                            style={styles.action}
                        />
                        <Button
                            variant={destructive ? 'danger' : 'primary'}
                            label={confirmLabel}
                            loading={loading}
                            onPress={onConfirm}
                            style={styles.action}
                        />
                    </View>
                </View>
            </Dialog>
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    dialog: { borderRadius: radii.sheet, backgroundColor: colors.sheet },
    content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
    title: { fontSize: 19, lineHeight: 24 },
    actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
    action: { flexGrow: 1, flexShrink: 1 }
});
