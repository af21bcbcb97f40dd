import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ignoreCacheFailure, useQueryCache } from 'api/queryCache';
import { useStorageStatusStore } from 'stores/persistence';
import { useSessionStore } from 'stores/session';
import { showToast } from 'stores/toast';
import { clearExpiredWatchItemData } from 'stores/watchlist';

/** The cleanup parses every cached response, so it waits until the first screen has loaded. */
const CLEANUP_DELAY_MS = 3000;

/**
 * Deletes publisher data that is past retention or that an interrupted sign-out left behind, and tells the player
 * about entries that could not be read.
 */
export function useStorageMaintenance() {
    const { t } = useTranslation();
    const { removeExpiredQueries, removeAccountQueries } = useQueryCache();
    const hasReadFailure = useStorageStatusStore((state) => state.hasReadFailure);

    useEffect(() => {
        const timer = setTimeout(() => {
            removeExpiredQueries();
            clearExpiredWatchItemData();
            if (useSessionStore.getState().session === null) {
                removeAccountQueries().catch(ignoreCacheFailure);
            }
        }, CLEANUP_DELAY_MS);
        return () => clearTimeout(timer);
    }, [removeAccountQueries, removeExpiredQueries]);

    useEffect(() => {
        if (hasReadFailure) {
            showToast(t('common.storage.readFailed'));
            useStorageStatusStore.setState({ hasReadFailure: false });
        }
    }, [hasReadFailure, t]);
}
