import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createStorage } from 'dev/services/storage';
import { createSecureStorage } from 'services/secureStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn()
}));

let secureStorage;

beforeEach(() => {
    const passwords = new Map();
    setGenericPassword.mockImplementation(async (_username, password, { service }) => passwords.set(service, password));
    getGenericPassword.mockImplementation(
        async ({ service }) => passwords.has(service) && { password: passwords.get(service) }
    );
    secureStorage = createSecureStorage(createStorage());
});

test('saves a value that this device can read while it is locked', async () => {
    await secureStorage.setItem('session', 'secret');

    expect(setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
        service: 'session',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth'
    });
});

test('rejects when the keychain does not save', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.setItem('session', 'secret')).rejects.toThrow('The keychain did not save "session"');
});

test('reads the value of a key', async () => {
    await secureStorage.setItem('session', 'secret');
    await secureStorage.setItem('pushToken', 'other secret');

    expect(await secureStorage.getItem('session')).toBe('secret');
});

test('ignores a value from an earlier installation', async () => {
    await secureStorage.setItem('session', 'secret');

    expect(await createSecureStorage(createStorage()).getItem('session')).toBeNull();
});

test('reads null when a restored backup has the marker but not the value', async () => {
    await secureStorage.setItem('session', 'secret');
    getGenericPassword.mockResolvedValue(false);

    expect(await secureStorage.getItem('session')).toBeNull();
});

test('removes only the given key', async () => {
    await secureStorage.removeItem('session');

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
