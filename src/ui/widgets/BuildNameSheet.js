import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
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
 * @param {string} [props.hint] Replaces the example names.
 * @param {(name: string) => unknown} props.onSave
 * @param {() => void} props.onClose
 */
export function BuildNameSheet({ visible, title, onClose, ...formProps }) {
    return (
        <BottomSheet visible={visible} title={title} onClose={onClose}>
            <BuildNameForm {...formProps} />
        </BottomSheet>
    );
}

function BuildNameForm({ initialName = '', hint, onSave }) {
    const { t } = useTranslation();
    const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: initialName } });
    const submitForm = handleSubmit(({ name }) => onSave(name));

    return (
        <>
            <TextField
                control={control}
                name='name'
                label={t('talents.name.label')}
                hint={hint ?? t('talents.name.hint')}
                errorValues={{ max: MAX_BUILD_NAME_LENGTH }}
                autoFocus
                selectTextOnFocus
                returnKeyType='done'
                onSubmitEditing={submitForm}
            />
            <Button label={t('common.save')} disabled={formState.isSubmitting} onPress={submitForm} />
        </>
    );
}
