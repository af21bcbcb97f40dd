import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import { InfoCircleIcon } from '@solar-icons/react-native/linear/info-circle';
import { PenIcon } from '@solar-icons/react-native/linear/pen';
import { useTranslation } from 'react-i18next';
import { colors } from 'assets/theme';
import { hasPlayedThisWeek } from 'domain/vault';
import { useFormat } from 'ui/hooks/useFormat';

const APPEARANCES = {
    exact: { icon: CheckCircleIcon, color: colors.positive },
    estimated: { icon: InfoCircleIcon, color: colors.textSecondary },
    lowerBound: { icon: InfoCircleIcon, color: colors.textSecondary },
    edited: { icon: PenIcon, color: colors.warning }
};

/** Returns the keys under vault.accuracy and vault.explanations that fit why a row has its accuracy. */
function getTextKeys(vault, rowName) {
    const { accuracy, trackedSince, isIncomplete } = vault.rows[rowName];
    if (isIncomplete && accuracy !== 'edited') {
        return ['incomplete', 'incomplete'];
    }
    if (accuracy === 'lowerBound' && trackedSince) {
        return ['trackedSince', 'lowerBound'];
    }
    if (accuracy === 'lowerBound') {
        return [hasPlayedThisWeek(vault) ? 'lowerBound' : 'notChecked', 'incomplete'];
    }
    // The raid row uses no counters, so only an unknown season makes it an estimate.
    return accuracy === 'estimated' && rowName === 'raid' ? ['estimated', 'newSeason'] : [accuracy, accuracy];
}

/**
 * Returns how sure a row's count is, in a few words and in a sentence or two.
 *
 * @param {import('domain/vault').VaultStatus} vault
 * @param {import('domain/vault').VaultRowName} rowName
 * @returns {{icon: import('react').ElementType, color: string, label: string, explanation: string}}
 */
export function useRowAccuracy(vault, rowName) {
    const { t } = useTranslation();
    const { formatWeekday } = useFormat();
    const { accuracy, trackedSince, observedCount } = vault.rows[rowName];
    const [labelKey, explanationKey] = getTextKeys(vault, rowName);
    const weekday = trackedSince && formatWeekday(trackedSince);
    return {
        ...APPEARANCES[accuracy],
        label: t(`vault.accuracy.${labelKey}`, { weekday, count: observedCount }),
        explanation: t(`vault.explanations.${explanationKey}`)
    };
}
