import { Linking } from 'react-native';
import { device } from 'services/device';

jest.mock('react-native-device-info', () => ({ getVersion: () => '2.3.4' }));

test('reads the locale that Intl resolves', () => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale: 'zh-Hant-TW' });

    expect(device.getLocale()).toBe('zh-Hant-TW');
});

test('reads the version of the installed app', () => {
    expect(device.getAppVersion()).toBe('2.3.4');
});

test("opens the app's page in system settings", async () => {
    await device.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
