/**
 * Creates a stand-in for the device.
 * @param {string} locale A BCP 47 tag, such as "en-GB".
 */
export function createDevice(locale = 'en-US') {
    let openSettingsCount = 0;

    return {
        getLocale: () => locale,
        getAppVersion: () => '1.0.0',
        async openSettings() {
            openSettingsCount += 1;
        },

        // Controls
        getOpenSettingsCount: () => openSettingsCount
    };
}
