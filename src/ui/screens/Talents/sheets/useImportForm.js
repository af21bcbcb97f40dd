import { useForm } from 'react-hook-form';
import { useFetchSpecTalents } from 'api/talents';
import { decodeLoadout, LoadoutError, readLoadoutSpecId } from 'domain/talents/loadoutCodec';
import { useServices } from 'stores/services';

function getErrorKey(error) {
    if (error instanceof LoadoutError) {
        return `talents.transfer.errors.${error.reason}`;
    }
    if (error.code === 'spec_not_found' || error.code === 'invalid_request') {
        return 'talents.transfer.errors.foreign';
    }
    return error.kind === 'offline' ? 'talents.transfer.errors.offline' : `common.errors.${error.kind ?? 'rejected'}`;
}

/**
 * The form that decodes a loadout string against the trees of the spec that it names.
 * @param {(talents: import('domain/talents/build').SpecTalents,
 *     content: import('domain/talents/build').BuildContent) => void} onImport Called only for a valid string.
 */
export function useImportForm(onImport) {
    const { clipboard } = useServices();
    const fetchSpecTalents = useFetchSpecTalents();
    const { control, formState, handleSubmit, setError, setValue } = useForm({ defaultValues: { code: '' } });

    const submit = handleSubmit(async ({ code }) => {
        try {
            const talents = await fetchSpecTalents(readLoadoutSpecId(code));
            onImport(talents, decodeLoadout(talents, code));
        } catch (error) {
            setError('code', { message: getErrorKey(error) });
        }
    });

    async function pasteText() {
        setValue('code', (await clipboard.getText()).trim(), { shouldValidate: true });
    }

    return { control, isImporting: formState.isSubmitting, submit, pasteText };
}
