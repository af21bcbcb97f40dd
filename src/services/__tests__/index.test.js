import Config from 'react-native-config';
import { createStandInServices } from 'dev/services';
import { createNativeServices } from 'services';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => ({}) }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {}, STORAGE_TYPE: {} }));
jest.mock('react-native-webview', () => ({}));

const listMethods = (services) =>
    Object.entries(services)
        .filter(([, service]) => typeof service === 'object')
        .flatMap(([name, service]) => Object.keys(service).map((method) => `${name}.${method}`));

beforeEach(() => {
    Config.API_URL = 'https://api.test/';
});

test("reads the server's address from the build, without a trailing slash", () => {
    expect(createNativeServices().apiUrl).toBe('https://api.test');
});

test('names the setting when the build has no server address', () => {
    Config.API_URL = '';

    expect(createNativeServices).toThrow('API_URL is not set');
});

test('has the same services as the stand-ins', () => {
    expect(Object.keys(createNativeServices())).toEqual(Object.keys(createStandInServices()));
});

test('has no method that the stand-ins lack', () => {
    expect(listMethods(createStandInServices())).toEqual(expect.arrayContaining(listMethods(createNativeServices())));
});
