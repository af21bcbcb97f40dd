import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from 'api/client';
import { useApiCache, useApiQuery } from 'api/queries';
import { useSessionStore } from 'stores/session';
import { useSettingsStore } from 'stores/settings';

const EMAIL_PATH = '/alert-email';

/** The player can unsubscribe from a mail and then return to the app. */
const EMAIL_STALE_TIME_MS = 0;

/** The limit on confirmation mails lasts an hour, so a retry within seconds cannot succeed. */
const WITHOUT_RETRIES = { 'axios-retry': { retries: 0 } };

/** Reads the account's email subscription: `{status, address, language}`. */
export function useAlertEmail() {
    return useApiQuery({ path: EMAIL_PATH, isLocalized: false, staleTime: EMAIL_STALE_TIME_MS });
}

/** Mails a code to an address, in the interface language. */
export function useSaveAlertEmail() {
    const language = useSettingsStore((settings) => settings.uiLanguage);
    return useEmailMutation(
        async (api, address) => (await api.put(EMAIL_PATH, { address, language }, WITHOUT_RETRIES)).data
    );
}

/** Keeps the language of the mails equal to the interface language, from the moment that the player changes it. */
export function useAlertEmailLanguage() {
    const api = useApi();
    useEffect(() => {
        async function updateLanguage(language) {
            const { status, address } = (await api.get(EMAIL_PATH)).data;
            if (status === 'confirmed') {
                await api.put(EMAIL_PATH, { address, language });
            }
        }

        return useSettingsStore.subscribe(({ uiLanguage }, previous) => {
            if (uiLanguage !== previous.uiLanguage && useSessionStore.getState().session) {
                // After a failure the mails still arrive, in the previous language.
                updateLanguage(uiLanguage).catch(() => {});
            }
        });
    }, [api]);
}

/** Confirms the pending address with its code. */
export function useConfirmAlertEmail() {
    return useEmailMutation(async (api, code) => (await api.post(`${EMAIL_PATH}/confirm`, { code })).data);
}

/** Deletes the account's address, then calls `onDeleted`. */
export function useDeleteAlertEmail(onDeleted) {
    return useEmailMutation(async (api) => {
        await api.delete(EMAIL_PATH);
        onDeleted();
        return { status: 'none' };
    });
}

function useEmailMutation(sendRequest) {
    const api = useApi();
    const cache = useApiCache();
    return useMutation({
        mutationFn: (input) => sendRequest(api, input),
        onSuccess: (subscription) => cache.replace(EMAIL_PATH, subscription, {})
    });
}
