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

const getMarkerKey = (key) => `keychain/${key}`;

/**
 * Creates the store of secrets, in the iOS Keychain or under an Android Keystore key.
 *
 * The iOS Keychain outlives the app, so a reinstalled app would find the earlier session. A secret therefore counts
 * only while it has a marker in `storage`, which is deleted with the app.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 */
export function createSecureStorage(storage) {
    return {
        /** @returns {Promise<string | null>} */
        async getItem(key) {
            if (!(await storage.getItem(getMarkerKey(key)))) {
                return null;
            }
            const credentials = await getGenericPassword({ service: key });
            return credentials ? credentials.password : null;
        },
        async setItem(key, value) {
            const isSaved = await setGenericPassword(key, value, { service: key, ...WRITE_OPTIONS });
            if (!isSaved) {
                throw new Error(`The keychain did not save "${key}"`);
            }
            await storage.setItem(getMarkerKey(key), 'true');
        },
        async removeItem(key) {
            await Promise.all([resetGenericPassword({ service: key }), storage.removeItem(getMarkerKey(key))]);
        }
    };
}
