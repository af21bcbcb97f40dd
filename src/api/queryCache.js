import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { MINUTE_MS, RETENTION_MS } from 'domain/time';

/** Change it when a response changes shape incompatibly. Entries with another version are discarded. */
const CACHE_VERSION = '1';

const KEY_PREFIX = 'query';

/** The filter that matches every query that needs a session. */
export const ACCOUNT_QUERIES = { queryKey: [{ scope: 'account' }] };

/**
 * Creates the query client, and its copy on the device with one storage key per query.
 *
 * @param {{getItem: Function, setItem: Function, removeItem: Function, getAllKeys: Function}} storage
 */
export function createQueryCache(storage) {
    async function listKeys() {
        return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    }

    async function listEntries() {
        const keys = await listKeys();
        // An unreadable entry is listed as empty, which makes the persister remove it.
        return Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => '')]));
    }

    const persister = createQueryPersister({
        storage: { ...storage, entries: listEntries },
        prefix: KEY_PREFIX,
        buster: CACHE_VERSION,
        maxAge: RETENTION_MS
    });

    const queryClient = new QueryClient({
        defaultOptions: {
            // The API client does the retrying. "offlineFirst" lets the persister restore a query while offline.
            queries: { retry: false, networkMode: 'offlineFirst', staleTime: MINUTE_MS, gcTime: Infinity },
            mutations: { networkMode: 'always', gcTime: 0 }
        }
    });

    // The persister writes only fetched data. This also writes the results of setQueryData.
    queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === 'success' && action.manual && query.options.persister) {
            persister.persistQuery(query).catch(ignoreCacheFailure);
        }
    });

    function removeQueries(filters) {
        queryClient.removeQueries(filters);
        return persister.removeQueries(filters);
    }

    /** A storage key contains its query's key as JSON, so this reads no value, unlike the persister's removal. */
    async function removePathQueries(paths) {
        paths.forEach((path) => queryClient.removeQueries({ queryKey: [{ path }] }));
        const containsPath = (key) => paths.some((path) => key.includes(JSON.stringify(path)));
        const keys = (await listKeys()).filter(containsPath);
        await Promise.all(keys.map((key) => storage.removeItem(key)));
    }

    return {
        queryClient,
        persistQuery: persister.persisterFn,
        restorePathQueries: (path) =>
            persister.restoreQueries(queryClient, { queryKey: [{ path }] }).catch(ignoreCacheFailure),
        removeExpiredQueries: () => persister.persisterGc().catch(ignoreCacheFailure),
        removePathQueries: (paths) => removePathQueries(paths).catch(ignoreCacheFailure),
        removeAccountQueries: () => removeQueries(ACCOUNT_QUERIES),
        removeAllQueries: () => removeQueries().catch(ignoreCacheFailure)
    };
}

/** The server has the same data, so a failure costs only a later request. */
export function ignoreCacheFailure() {}

export const QueryCacheContext = createContext(null);

/** @returns {ReturnType<typeof createQueryCache>} */
export function useQueryCache() {
    return useContext(QueryCacheContext);
}
