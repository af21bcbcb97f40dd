import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { UndoLeftIcon } from '@solar-icons/react-native/linear/undo-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from 'assets/theme';
import { undoDraftEdit } from 'stores/talentDraft';
import { Button } from 'ui/components/Button';
import { IconButton } from 'ui/components/IconButton';

/**
 * Undo, search, Reset and Save.
 * @param {{canUndo: boolean, canReset: boolean, onSearch: Function, onReset: Function, onSave: Function}} props
 */
export function CalculatorToolbar({ canUndo, canReset, onSearch, onReset, onSave }) {
    const { t } = useTranslation();
    return (
        <View style={styles.toolbar}>
            <IconButton icon={UndoLeftIcon} label={t('common.undo')} disabled={!canUndo} onPress={undoDraftEdit} />
            <IconButton icon={MagnifierIcon} label={t('talents.search.title')} onPress={onSearch} />
            <Button
                variant='secondary'
                label={t('talents.reset.action')}
                disabled={!canReset}
                onPress={onReset}
                style={styles.button}
            />
            <Button label={t('common.save')} onPress={onSave} style={styles.button} />
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.sm,
        // This clears the raised button of the tab bar.
        paddingBottom: 28,
        borderTopWidth: 1,
        borderTopColor: colors.border
    },
    button: { flex: 1, minHeight: sizes.touchTarget }
});
