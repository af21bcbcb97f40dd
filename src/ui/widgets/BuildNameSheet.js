import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { spacing } from 'assets/theme';
import { buildNameSchema, MAX_BUILD_NAME_LENGTH } from 'domain/talents/build';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { TextField } from 'ui/components/TextField';

const resolver = zodResolver(z.object({ name: buildNameSchema }));

/**
 * Asks for the name of a talent build.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.initialName]
 * @param {(name: string) => unknown} props.onSave
 * @param {(name: string) => unknown} [props.onSaveAsNew] Adds a second button.
 * @param {() => void} props.onClose
 */
export function BuildNameSheet({ visible, title, onClose, ...formProps }) {
    return (
        <BottomSheet visible={visible} title={title} onClose={onClose}>
            <BuildNameForm {...formProps} />
        </BottomSheet>
    );
}

function BuildNameForm({ initialName = '', onSave, onSaveAsNew }) {
    const { t } = useTranslation();
    const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: initialName } });
    const submitTo = (callback) => handleSubmit(({ name }) => callback(name));

    return (
        <>
            <TextField
                control={control}
                name='name'
                label={t('talents.name.label')}
                hint={t('talents.name.hint')}
                errorValues={{ max: MAX_BUILD_NAME_LENGTH }}
                autoFocus
                selectTextOnFocus
                returnKeyType='done'
                onSubmitEditing={submitTo(onSave)}
            />
            <View style={styles.actions}>
                {onSaveAsNew && (
                    <Button
                        variant='secondary'
                        label={t('talents.save.asNew')}
                        disabled={formState.isSubmitting}
                        onPress={submitTo(onSaveAsNew)}
                        style={styles.action}
                    />
                )}
                <Button
                    label={t('common.save')}
                    disabled={formState.isSubmitting}
                    onPress={submitTo(onSave)}
                    style={styles.action}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.sm },
    action: { flex: 1 }
});
