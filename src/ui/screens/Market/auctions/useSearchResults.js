import { useCallback, useMemo } from 'react';
import { useAuctionSearch } from 'api/auctions';
import { isRealmRequired, mergePages } from 'domain/auctions';
import { createWatchItem, findWatchItem } from 'domain/watchlist';
import { useIsOnline } from 'stores/network';
import { useRegion } from 'stores/settings';
import { useWatchItems, useWatchlistStore } from 'stores/watchlist';
import { unwatchItem, watchItem } from 'ui/screens/Market/items/watchlistActions';

/** Runs the search of SearchResults, which documents the parameters, and connects its items to the watchlist. */
export function useSearchResults({ market, query, realmSlug, isEnabled, onChooseRealm }) {
    const region = useRegion();
    const isOnline = useIsOnline();
    const watchItems = useWatchItems();
    const search = useAuctionSearch(market, query, { enabled: isEnabled && isOnline });
    const pages = search.data?.pages;
    const items = useMemo(() => mergePages(pages ?? []), [pages]);
    const status = pages?.[0].status;
    const arePricesReady = status?.prices === 'ready';
    const regionalMarket = useMemo(() => ({ ...market, region, realmSlug }), [market, realmSlug, region]);

    // It reads the store when called, so that a change to one star does not render every row again.
    const toggleWatch = useCallback(
        (item) => {
            const entry = findWatchItem(Object.values(useWatchlistStore.getState()), item, regionalMarket);
            if (entry) {
                unwatchItem(entry);
            } else if (isRealmRequired(item, regionalMarket)) {
                onChooseRealm();
            } else {
                watchItem(createWatchItem(item, regionalMarket, { checkedAt: Date.now(), arePricesReady }));
            }
        },
        [arePricesReady, onChooseRealm, regionalMarket]
    );

    async function loadMore() {
        const { data } = await search.fetchNextPage();
        // The order depends on what is for sale, so pages from two snapshots could leave an item out.
        if (new Set(data?.pages.map((page) => page.status.snapshotAt)).size > 1) {
            await search.refetch();
        }
    }

    return {
        search,
        items,
        status,
        arePricesReady,
        totalCount: pages?.[0].totalCount ?? 0,
        isWatched: (item) => Boolean(findWatchItem(watchItems, item, regionalMarket)),
        toggleWatch,
        loadMore
    };
}
