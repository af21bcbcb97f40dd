import { z } from 'zod';
import { create } from 'zustand';
import { confirmWrite } from 'stores/persistence';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
    accessToken: z.string(),
    expiresAt: z.number(),
    accountId: z.string(),
    battletag: z.string()
});

/** @typedef {import('zod').infer<typeof sessionSchema> & {isExpired: boolean}} Session */

const INITIAL_STATE = { session: null, isSignInOpen: false };

export const useSessionStore = create(() => INITIAL_STATE);

/** @returns {Session | null} Null for a guest. An expired session stays, so that its cached data still shows. */
export function useSession() {
    return useSessionStore((state) => state.session);
}

/** Reads the session from the keychain. A missing or unreadable one leaves the player signed out. */
export async function loadSession(secureStorage) {
    try {
        const session = sessionSchema.parse(JSON.parse(await secureStorage.getItem(SESSION_KEY)));
        const isExpired = session.expiresAt <= Date.now();
        useSessionStore.setState({ ...INITIAL_STATE, session: { ...session, isExpired } });
    } catch {
        useSessionStore.setState(INITIAL_STATE);
    }
}

/** Starts the session that /auth/exchange returned, and writes it to the keychain. */
export async function saveSession(secureStorage, response) {
    const session = sessionSchema.parse(response);
    await confirmWrite(secureStorage.setItem(SESSION_KEY, JSON.stringify(session)));
    useSessionStore.setState({ session: { ...session, isExpired: false } });
}

/** Removes the session from memory and from the keychain. */
export async function removeSession(secureStorage) {
    useSessionStore.setState({ session: null });
    await confirmWrite(secureStorage.removeItem(SESSION_KEY));
}

/** Marks the session as expired, unless a newer sign-in has replaced `accessToken`. */
export function expireSession(accessToken) {
    const { session } = useSessionStore.getState();
    if (session?.accessToken === accessToken && !session.isExpired) {
        useSessionStore.setState({ session: { ...session, isExpired: true } });
    }
}

/** Opens the sign-in sheet over the current screen. */
export function openSignIn() {
    useSessionStore.setState({ isSignInOpen: true });
}

/** Closes the sign-in sheet. */
export function closeSignIn() {
    useSessionStore.setState({ isSignInOpen: false });
}
