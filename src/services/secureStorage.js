import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE
} from 'react-native-keychain';

// Background fetch reads the session while the phone is locked, so reading must not need the player.
const WRITE_OPTIONS = {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH
};

/** Stores secrets in the iOS Keychain or under an Android Keystore key, as one keychain service for each key. */
export const secureStorage = {
    /** @returns {Promise<string | null>} */
    async getItem(key) {
        const credentials = await getGenericPassword({ service: key });
        return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
        const isSaved = await setGenericPassword(key, value, { service: key, ...WRITE_OPTIONS });
        if (!isSaved) {
            throw new Error(`The keychain did not save "${key}"`);
        }
    },
    async removeItem(key) {
        await resetGenericPassword({ service: key });
    }
};
