import { z } from 'zod';
import { useSessionStore } from 'stores/session';

const REGISTRATION_KEY = 'pushRegistration';
const PUSH_TOKEN_PATH = '/push-token';

const registrationSchema = z.object({ pushToken: z.string(), accountId: z.string() });

/** Returns the request options that authorize with a push token instead of the session. */
export function authorizeWithPushToken(pushToken) {
    return { headers: { Authorization: `Bearer ${pushToken}` } };
}

/**
 * Keeps the device's push token in the keychain, together with the account that it was issued for. The token is
 * valid while that account is the device's account, whether or not its session has expired.
 *
 * @param {import('axios').AxiosInstance} api
 * @param {{getItem: Function, setItem: Function, removeItem: Function}} secureStorage
 */
export function createPushRegistration(api, secureStorage) {
    const getSession = () => useSessionStore.getState().session;
    /** The session for which the server has confirmed the stored token since the app started. */
    let confirmedAccessToken = null;

    async function readRegistration() {
        const text = await secureStorage.getItem(REGISTRATION_KEY);
        try {
            return registrationSchema.parse(JSON.parse(text));
        } catch {
            return null;
        }
    }

    /** The token stays stored until the server has revoked it, so a sign-out while offline is completed later. */
    async function revokeToken(pushToken) {
        try {
            await api.delete(PUSH_TOKEN_PATH, authorizeWithPushToken(pushToken));
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
        }
        await secureStorage.removeItem(REGISTRATION_KEY);
    }

    return {
        /** Revokes the token of an account that has signed out, and obtains one for the current session. */
        async update() {
            const stored = await readRegistration();
            const session = getSession();
            const isOwnToken = stored !== null && stored.accountId === session?.accountId;
            if (stored && !isOwnToken) {
                await revokeToken(stored.pushToken);
            }
            if (!session || session.isExpired || (isOwnToken && session.accessToken === confirmedAccessToken)) {
                return;
            }
            const { data } = await api.put(PUSH_TOKEN_PATH, isOwnToken ? { pushToken: stored.pushToken } : {});
            const registration = { pushToken: data.pushToken, accountId: session.accountId };
            await secureStorage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
            confirmedAccessToken = session.accessToken;
        },

        /** Returns the current account's token, or null. */
        async getPushToken() {
            const stored = await readRegistration();
            return stored && stored.accountId === getSession()?.accountId ? stored.pushToken : null;
        },

        /** Deletes a token that the server no longer accepts, so that the next update obtains another. */
        discardToken: () => secureStorage.removeItem(REGISTRATION_KEY)
    };
}
