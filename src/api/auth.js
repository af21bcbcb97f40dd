import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from 'api/client';
import { ACCOUNT_QUERIES, useQueryCache } from 'api/queryCache';
import { useIsOnline } from 'stores/network';
import { confirmWrite } from 'stores/persistence';
import { useServices } from 'stores/services';
import { removeSession, saveSession, useSessionStore } from 'stores/session';
import { useRegion, useSettingsStore } from 'stores/settings';

/** Holds the token of a session that has ended on the device until the server confirms its revocation. */
const PENDING_REVOCATION_KEY = 'pendingRevocation';

/** Returns the mutation that resolves to `{authorizeUrl, verifier}`. */
export function useStartSignIn() {
    const api = useApi();
    const region = useRegion();
    return useMutation({ mutationFn: async () => (await api.post('/auth/start', { region })).data });
}

/** Returns the mutation that redeems `{code, verifier}` and starts the session. */
export function useCompleteSignIn() {
    const api = useApi();
    const region = useRegion();
    const { secureStorage } = useServices();
    const endLocalSession = useEndLocalSession();

    return useMutation({
        async mutationFn({ code, verifier }) {
            const { data: session } = await api.post('/auth/exchange', { code, region, verifier });
            const previousSession = useSessionStore.getState().session;
            if (previousSession) {
                await queueRevocation(secureStorage, previousSession);
                if (previousSession.accountId !== session.accountId) {
                    await endLocalSession();
                }
            }
            await saveSession(secureStorage, session);
            useSettingsStore.save({ region, isGuest: false });
        }
    });
}

/** Returns the mutation that signs out. It succeeds offline too: usePendingRevocation revokes the token later. */
export function useSignOut() {
    const { secureStorage } = useServices();
    const endLocalSession = useEndLocalSession();
    return useMutation({
        async mutationFn() {
            await queueRevocation(secureStorage, useSessionStore.getState().session);
            await endLocalSession();
        }
    });
}

/** Returns the mutation that deletes the account on the server and then signs out. */
export function useDeleteAccount() {
    const api = useApi();
    const endLocalSession = useEndLocalSession();
    return useMutation({
        async mutationFn() {
            await api.delete('/account');
            await endLocalSession();
        }
    });
}

/** Revokes the token of an ended session whenever the session or the connection changes. The app calls it once. */
export function usePendingRevocation() {
    const api = useApi();
    const { secureStorage } = useServices();
    const isOnline = useIsOnline();
    const currentToken = useSessionStore((state) => state.session?.accessToken);

    const { mutate: revokePendingToken } = useMutation({
        async mutationFn() {
            const accessToken = await secureStorage.getItem(PENDING_REVOCATION_KEY);
            if (!accessToken) {
                return;
            }
            await api.post('/auth/sign-out', undefined, {
                headers: { Authorization: `Bearer ${accessToken}` },
                // 401 means that the token is already invalid.
                validateStatus: (status) => status === 204 || status === 401
            });
            await secureStorage.removeItem(PENDING_REVOCATION_KEY);
        }
    });

    useEffect(() => {
        if (isOnline) {
            revokePendingToken();
        }
    }, [currentToken, isOnline, revokePendingToken]);
}

/** Refetches the account's queries when the session expires or is renewed, so every screen shows the new state. */
export function useRefetchOnSessionChange() {
    const { queryClient } = useQueryCache();
    useEffect(
        () =>
            useSessionStore.subscribe(({ session }, { session: previousSession }) => {
                if (session && previousSession && session !== previousSession) {
                    queryClient.invalidateQueries(ACCOUNT_QUERIES);
                }
            }),
        [queryClient]
    );
}

function queueRevocation(secureStorage, { accessToken }) {
    return confirmWrite(secureStorage.setItem(PENDING_REVOCATION_KEY, accessToken));
}

function useEndLocalSession() {
    const { secureStorage } = useServices();
    const { removeAccountQueries } = useQueryCache();
    return async () => {
        await removeSession(secureStorage);
        await confirmWrite(removeAccountQueries());
    };
}
