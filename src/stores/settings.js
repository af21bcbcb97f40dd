import { z } from 'zod';
import { DATA_LANGUAGES, getDataLocale, REGIONS, UI_LANGUAGES } from 'domain/locale';
import { SORT_ORDERS } from 'domain/roster';
import { i18n } from 'stores/i18n';
import { createPersistedStore } from 'stores/persistence';

/** loadDeviceState fills in the region and the two languages from the device locale until the player picks them. */
export const useSettingsStore = createPersistedStore({
    name: 'settings',
    version: 1,
    schemas: {
        region: z.enum(REGIONS),
        uiLanguage: z.enum(UI_LANGUAGES),
        dataLanguage: z.enum(DATA_LANGUAGES),
        isGuest: z.boolean(),
        rosterSortOrder: z.enum(SORT_ORDERS)
    },
    defaults: { isGuest: false, rosterSortOrder: 'itemLevel' }
});

/** Switches the interface language and keeps the choice. */
export function setUiLanguage(uiLanguage) {
    useSettingsStore.save({ uiLanguage });
    i18n.changeLanguage(uiLanguage);
}

/** @returns {import('domain/locale').Region} */
export function useRegion() {
    return useSettingsStore((settings) => settings.region);
}

/** Returns the publisher's locale for game names, such as "de_DE". */
export function useDataLocale() {
    return useSettingsStore((settings) => getDataLocale(settings.dataLanguage, settings.region));
}
