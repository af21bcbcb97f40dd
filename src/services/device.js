import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';

/** Reads facts about the device and opens its settings. */
export const device = {
    /** @returns {string} A BCP 47 tag, which may have a script or lack a region: "en-GB", "zh-Hant-TW", "ko". */
    getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
    getAppVersion: () => getVersion(),
    openSettings: () => Linking.openSettings()
};
