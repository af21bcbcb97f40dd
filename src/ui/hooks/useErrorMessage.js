import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns the function that turns an API error into a sentence for the player. With `area`, the translation
 * `<area>.errors.<error.code>` takes precedence over the general sentence for the error's kind.
 *
 * @returns {(error: import('api/errors').ApiError, area?: string) => string}
 */
export function useErrorMessage() {
    const { t } = useTranslation();
    return useCallback(
        (error, area = 'common') =>
            t([
                `${area}.errors.${error.code}`,
                `common.errors.${error.code}`,
                `common.errors.${error.kind ?? 'rejected'}`
            ]),
        [t]
    );
}
