import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from 'domain/format';

/** Returns the number, date and countdown formatters of the interface language. */
export function useFormat() {
    const { t, i18n } = useTranslation();
    return useMemo(() => createFormatter(i18n.language, t), [i18n.language, t]);
}
