import { joinSpecAndClass } from 'domain/locale';
import { useSettingsStore } from 'stores/settings';

/**
 * Returns the function that names a spec with its class, such as "Fire Mage", in the game data language.
 *
 * @returns {(names: {specName: string, className: string}) => string}
 */
export function useSpecTitle() {
    const dataLanguage = useSettingsStore((settings) => settings.dataLanguage);
    return (names) => joinSpecAndClass(names, dataLanguage);
}
