import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from 'services/secureStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn()
}));

test('saves a value that this device can read while it is locked', async () => {
    setGenericPassword.mockResolvedValue({ service: 'session' });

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
    getGenericPassword.mockImplementation(async ({ service }) => ({ password: `secret of ${service}` }));

    expect(await secureStorage.getItem('session')).toBe('secret of session');
});

test('reads a missing key as null', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await secureStorage.getItem('session')).toBeNull();
});

test('removes only the given key', async () => {
    await secureStorage.removeItem('session');

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
