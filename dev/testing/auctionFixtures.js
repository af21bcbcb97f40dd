import { createWatchItem } from 'domain/watchlist';

export const COMMODITIES = { region: 'eu', line: 'retail', ruleset: null, faction: null, connectedRealmId: null };
export const DRAENOR = { ...COMMODITIES, connectedRealmId: 1403, realmSlug: 'draenor' };
export const NORMAL_HORDE = { ...COMMODITIES, line: 'forever', ruleset: 'normal', faction: 'horde' };

export const SNAPSHOT_AT = Date.parse('2027-01-12T09:02:00Z');
export const READY_STATUS = { prices: 'ready', snapshotAt: SNAPSHOT_AT, catalog: 'ready', catalogItemCount: 1000 };

export const UNLISTED = { priceCopper: null, quantityAtPrice: 0, quantity: 0, costOf100Copper: null, snapshotAt: null };

export const MARKET_LIST_ROUTES = {
    'GET /auctions/realms': { realms: [{ connectedRealmId: 1403, slug: 'draenor', name: 'Draenor' }] },
    'GET /auctions/rulesets': { rulesets: [{ key: 'normal', name: 'Normal' }] }
};

/** Returns a response item: Iron Ore at 5 gold, with `changes`. */
export function createAuctionItem(changes) {
    return {
        itemId: 1,
        petSpeciesId: 0,
        itemName: 'Iron Ore',
        quality: 'COMMON',
        itemLevel: 10,
        itemClassId: 7,
        itemSubclassId: 7,
        isCommodity: true,
        priceCopper: 50_000,
        quantityAtPrice: 20,
        quantity: 4120,
        costOf100Copper: 5_200_000,
        snapshotAt: SNAPSHOT_AT,
        history: [],
        ...changes
    };
}

/** Returns a watchlist entry for createAuctionItem(changes). */
export function createEntry(changes, market = COMMODITIES, now = SNAPSHOT_AT) {
    return createWatchItem(createAuctionItem(changes), market, { checkedAt: now, arePricesReady: true });
}

/** Returns a full watchlist for `market`, with item ids from 101. */
export function createFullWatchlist(market = COMMODITIES) {
    return Array.from({ length: 50 }, (_, index) => createEntry({ itemId: 101 + index }, market));
}
