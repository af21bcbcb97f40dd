import { useEffect, useMemo } from 'react';
import { useWatchedPrices } from 'api/auctions';
import { getItemKey } from 'domain/auctions';
import { applyPriceCheck, filterByLimitScope, groupByMarket } from 'domain/watchlist';
import { useRegion } from 'stores/settings';
import { updateWatchItems, useWatchItems } from 'stores/watchlist';

/**
 * Returns the current region's watchlist by market, and keeps its prices and names current while `isActive`.
 *
 * @param {boolean} isActive
 */
export function useWatchlist(isActive) {
    const region = useRegion();
    const allEntries = useWatchItems();
    const entries = useMemo(() => allEntries.filter((entry) => entry.region === region), [allEntries, region]);
    const groups = useMemo(() => groupByMarket(entries), [entries]);
    const queries = useWatchedPrices(groups, { enabled: isActive });

    // A response that is already stored changes nothing, so this can run after every render.
    useEffect(() => groups.forEach((group, index) => storeResponse(group, queries[index])));

    const checkTimes = entries.map(({ checkedAt }) => checkedAt).filter(Boolean);
    return {
        entries,
        groups: groups.map((group, index) => ({
            ...group,
            status: queries[index].data?.status,
            // The current game's markets share one limit, which only the first of them shows.
            limitCount:
                group.market.line === 'retail' && index > 0
                    ? null
                    : filterByLimitScope(entries, group.entries[0]).length
        })),
        otherRegionCount: allEntries.length - entries.length,
        /** The time of the oldest price on the screen. */
        checkedAt: checkTimes.length > 0 ? Math.min(...checkTimes) : null,
        error: queries.find((query) => query.error)?.error,
        refresh: () => Promise.all(queries.map((query) => query.refetch()))
    };
}

function storeResponse(group, { data, dataUpdatedAt }) {
    if (!data) {
        return;
    }
    const entryIds = new Set(group.entries.map(({ id }) => id));
    const itemsByKey = new Map(data.items.map((item) => [getItemKey(item), item]));
    const check = { checkedAt: dataUpdatedAt, arePricesReady: data.status.prices === 'ready' };
    updateWatchItems((entry) => {
        const item = entryIds.has(entry.id) && itemsByKey.get(getItemKey(entry));
        return item ? applyPriceCheck(entry, item, check) : entry;
    });
}
