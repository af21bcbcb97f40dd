import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApi } from 'api/client';
import { useQueryCache } from 'api/queryCache';
import { useSessionStore } from 'stores/session';
import { useDataLocale, useRegion } from 'stores/settings';

/**
 * @typedef {object} ApiQuery Any other property is passed on to useQuery.
 * @property {string} path
 * @property {object} [params] Added to `region` and `locale`, and can override them.
 * @property {boolean} [isPublic] Open to guests and kept at sign-out. Other queries are disabled for guests.
 * @property {boolean} [isLocalized] Set to false when the response has no game names.
 * @property {boolean} [persist] Set to false to keep the response in memory only.
 * @property {string} [pageParamName] For useInfiniteQuery: the query parameter that receives the page.
 */

/**
 * Returns a function that builds TanStack Query options for a GET request, keyed by account, region and data locale.
 * An enabled query shows its stored response first, also while offline.
 *
 * @returns {(query: ApiQuery) => import('@tanstack/react-query').UseQueryOptions}
 */
export function useApiQueryOptions() {
    const api = useApi();
    const { persistQuery } = useQueryCache();
    const accountId = useAccountId();
    const region = useRegion();
    const locale = useDataLocale();

    return useCallback(
        ({ path, params, isPublic, isLocalized = true, persist = true, pageParamName, enabled = true, ...options }) => {
            const allParams = { region, ...(isLocalized && { locale }), ...params };
            const owner = isPublic ? { scope: 'public' } : { scope: 'account', accountId };
            return {
                queryKey: [{ ...owner, path, params: allParams }],
                queryFn: async ({ pageParam }) => {
                    const pageParams = pageParamName && { [pageParamName]: pageParam };
                    return (await api.get(path, { params: { ...allParams, ...pageParams } })).data;
                },
                enabled: (isPublic || accountId !== undefined) && enabled,
                persister: persist ? persistQuery : undefined,
                ...options
            };
        },
        [accountId, api, locale, persistQuery, region]
    );
}

/**
 * Reads one GET route through the cache.
 *
 * @param {ApiQuery} query
 */
export function useApiQuery(query) {
    return useQuery(useApiQueryOptions()(query));
}

/**
 * Returns functions that change the cached responses of a path. They stay bound to the account of the render that
 * returned them, so a response that arrives after a change of account cannot reach the next account's cache.
 */
export function useApiCache() {
    const queryClient = useQueryClient();
    const accountId = useAccountId();
    const region = useRegion();

    return useMemo(() => {
        const isOwnQuery = ({ queryKey: [key] }) => key.scope === 'public' || key.accountId === accountId;
        const setData = (path, params, updater) =>
            queryClient.setQueriesData({ queryKey: [{ path, params }], predicate: isOwnQuery }, updater);

        return {
            /** Refetches `path`, in every region and locale. */
            invalidate: (path) => queryClient.invalidateQueries({ queryKey: [{ path }] }),

            /** Sets the response of the queries of `path` that match `params`, also of those that failed to load. */
            replace: (path, data, params) => setData(path, params, data),

            /** Applies `updateData` to the loaded responses of `path` that match `params`, by default this region. */
            update: (path, updateData, params = { region }) =>
                setData(path, params, (data) => (data === undefined ? data : updateData(data)))
        };
    }, [accountId, queryClient, region]);
}

function useAccountId() {
    return useSessionStore((state) => state.session?.accountId);
}
