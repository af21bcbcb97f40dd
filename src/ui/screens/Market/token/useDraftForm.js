import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/**
 * Creates a form that copies its values to `draftRef` and starts from them, so closing its sheet loses no input.
 *
 * @param {import('zod').ZodType} schema
 * @param {object} defaultValues
 * @param {{current: object | null}} [draftRef]
 */
export function useDraftForm(schema, defaultValues, draftRef) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: draftRef?.current ?? defaultValues });

    useEffect(() => {
        if (!draftRef) {
            return undefined;
        }
        return form.subscribe({
            formState: { values: true },
            callback({ name, values }) {
                // Only a change to a field has a name. Submitting must not restore a draft that was just cleared.
                if (name) {
                    draftRef.current = values;
                }
            }
        });
    }, [draftRef, form]);

    return form;
}
