import { keepPreviousData, useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { useApiQuery, useApiQueryOptions } from 'api/queries';
import { DAY_MS, SECOND_MS } from 'domain/time';

/** @typedef {import('domain/auctions').Market} Market */
/** @typedef {import('api/schema').components['schemas']['AuctionMarketStatus']} MarketStatus */

const MARKET_LIST_STALE_TIME_MS = DAY_MS;
const LOADING_POLL_INTERVAL_MS = 2 * SECOND_MS;
const FAILED_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Every search and every set of ids is a new key, so these responses are dropped once nothing shows them. */
const UNCACHED = { persist: false, gcTime: 0 };

/** Asks again until the server has the prices and the item names. */
function getPollInterval(status, error) {
    const loadStatuses = [status?.prices, status?.catalog];
    if (loadStatuses.includes('loading') && !error) {
        return LOADING_POLL_INTERVAL_MS;
    }
    return loadStatuses.includes('loading') || loadStatuses.includes('failed') ? FAILED_POLL_INTERVAL_MS : false;
}

function buildPricesQuery(market, items, enabled) {
    const joinIds = (ids) => ids.join(',') || undefined;
    return {
        path: '/auctions/prices',
        params: {
            ...market,
            itemIds: joinIds(items.filter((item) => !item.petSpeciesId).map((item) => item.itemId)),
            petSpeciesIds: joinIds(items.map((item) => item.petSpeciesId).filter(Boolean))
        },
        isPublic: true,
        enabled,
        refetchInterval: ({ state }) => getPollInterval(state.data?.status, state.error)
    };
}

/** Reads the current game's realms, by name. */
export function useAuctionRealms({ enabled }) {
    return useApiQuery({ path: '/auctions/realms', isPublic: true, staleTime: MARKET_LIST_STALE_TIME_MS, enabled });
}

/** Reads Forever's rulesets. */
export function useAuctionRulesets({ enabled }) {
    return useApiQuery({
        path: '/auctions/rulesets',
        isPublic: true,
        isLocalized: false,
        staleTime: MARKET_LIST_STALE_TIME_MS,
        enabled
    });
}

/**
 * Reads the status of a market, which makes the server load it while the player is still typing.
 *
 * @param {Market} market
 * @param {{enabled: boolean}} options
 */
export function useMarketStatus(market, { enabled }) {
    return useApiQuery(buildPricesQuery(market, [], enabled));
}

/**
 * Searches in pages. Each query has its own cache entry, so a late response cannot replace a newer one. The previous
 * results remain as placeholder data until the next arrive.
 *
 * @param {Market} market
 * @param {string} query
 * @param {{enabled: boolean}} options
 */
export function useAuctionSearch(market, query, { enabled }) {
    const buildOptions = useApiQueryOptions();
    return useInfiniteQuery(
        buildOptions({
            path: '/auctions',
            params: { ...market, q: query },
            isPublic: true,
            ...UNCACHED,
            enabled,
            placeholderData: keepPreviousData,
            pageParamName: 'page',
            initialPageParam: 1,
            getNextPageParam: (lastPage, _pages, lastPageNumber) => (lastPage.hasMore ? lastPageNumber + 1 : undefined),
            refetchInterval: ({ state }) => getPollInterval(state.data?.pages[0].status, state.error)
        })
    );
}

/**
 * Reads the price history of one item.
 *
 * @param {Market} market
 * @param {{itemId: number, petSpeciesId: number}} item
 */
export function usePriceHistory(market, item) {
    const buildOptions = useApiQueryOptions();
    return useQuery(
        buildOptions({
            ...buildPricesQuery(market, [item], true),
            ...UNCACHED,
            select: ({ items }) => items[0]?.history ?? []
        })
    );
}

/**
 * Reads the prices of watched items with one request a market. The watchlist stores the results itself.
 *
 * @param {{market: Market, entries: {itemId: number, petSpeciesId: number}[]}[]} groups
 * @param {{enabled: boolean}} options
 * @returns {import('@tanstack/react-query').UseQueryResult[]} In the order of `groups`.
 */
export function useWatchedPrices(groups, { enabled }) {
    const buildOptions = useApiQueryOptions();
    return useQueries({
        queries: groups.map(({ market, entries }) =>
            buildOptions({ ...buildPricesQuery(market, entries, enabled), ...UNCACHED })
        )
    });
}
