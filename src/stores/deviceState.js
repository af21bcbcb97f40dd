import { getLocaleDefaults } from 'domain/locale';
import { i18n } from 'stores/i18n';
import { loadPersistedStores } from 'stores/persistence';
import { loadSession } from 'stores/session';
import { useSettingsStore } from 'stores/settings';

/** Loads the stores and the session, and selects the interface language. */
export async function loadDeviceState({ storage, secureStorage, device }) {
    const loadSettings = async () => {
        await loadPersistedStores(storage);
        useSettingsStore.setState((settings) => ({ ...getLocaleDefaults(device.getLocale()), ...settings }));
        await i18n.changeLanguage(useSettingsStore.getState().uiLanguage);
    };
    await Promise.all([loadSettings(), loadSession(secureStorage)]);
}

/** Like loadDeviceState, but keeps the state of an app that is already running. For the background task. */
export async function ensureDeviceState(services) {
    if (useSettingsStore.getState().region === undefined) {
        await loadDeviceState(services);
    }
}
