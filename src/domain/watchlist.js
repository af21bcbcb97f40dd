import { z } from 'zod';
import { FACTIONS, getItemKey, getMarketKey, LINES } from 'domain/auctions';
import { createId } from 'domain/id';
import { REGIONS } from 'domain/locale';
import { RETENTION_MS } from 'domain/time';

/** @typedef {import('domain/auctions').AuctionItem} AuctionItem */
/** @typedef {import('domain/auctions').Market} Market */
/** @typedef {z.infer<typeof watchItemSchema>} WatchItem */
/** @typedef {{checkedAt: number, arePricesReady: boolean}} PriceCheck The time and the status of a response. */

/** The most entries for one combination of line, ruleset, faction and region. */
export const WATCHLIST_LIMIT = 50;

/** The rest of the last response about an item, from which its row and its sheet are drawn offline. */
const detailsSchema = z.object({
    quality: z.string().default('COMMON'),
    itemLevel: z.number().default(0),
    itemClassId: z.number().nullable().default(null),
    itemSubclassId: z.number().nullable().default(null),
    quantity: z.number().default(0),
    quantityAtPrice: z.number().default(0),
    costOf100Copper: z.number().nullable().default(null),
    snapshotAt: z.number().nullable().default(null),
    history: z.array(z.object({ time: z.number(), priceCopper: z.number() })).default([])
});

export const watchItemSchema = z.object({
    id: z.string(),
    region: z.enum(REGIONS),
    line: z.enum(LINES),
    ruleset: z.string().nullable(),
    faction: z.enum(FACTIONS).nullable(),
    // Both are null for Forever and for a commodity, which has one price across the region.
    connectedRealmId: z.number().nullable(),
    realmSlug: z.string().nullable(),
    itemId: z.number(),
    petSpeciesId: z.number(),
    addedAt: z.number(),
    itemName: z.string(),
    lastPriceCopper: z.number().nullable(),
    prevPriceCopper: z.number().nullable(),
    // False while the entry has only been seen in a market whose prices had not loaded.
    isPriceKnown: z.boolean().default(true),
    checkedAt: z.number().nullable(),
    details: detailsSchema
});

/**
 * @param {AuctionItem} item
 * @param {Market & {region: string, realmSlug?: string}} market
 * @param {PriceCheck} check
 * @returns {WatchItem}
 */
export function createWatchItem(item, { region, line, ruleset, faction, connectedRealmId, realmSlug }, check) {
    return {
        id: createId(),
        region,
        line,
        ruleset,
        faction,
        connectedRealmId: item.isCommodity ? null : connectedRealmId,
        realmSlug: item.isCommodity ? null : (realmSlug ?? null),
        itemId: item.itemId,
        petSpeciesId: item.petSpeciesId,
        addedAt: check.checkedAt,
        itemName: item.itemName,
        lastPriceCopper: item.priceCopper,
        prevPriceCopper: null,
        isPriceKnown: item.priceCopper !== null || check.arePricesReady,
        checkedAt: check.checkedAt,
        details: detailsSchema.parse(item)
    };
}

/**
 * Returns the entries that count towards the same limit as those of `market`.
 *
 * @param {WatchItem[]} entries
 * @param {Market & {region: string}} market
 */
export function filterByLimitScope(entries, market) {
    return entries.filter((entry) =>
        ['region', 'line', 'ruleset', 'faction'].every((field) => entry[field] === market[field])
    );
}

/**
 * Returns the entry that watches `item` in `market`. A commodity's entry matches on every realm.
 *
 * @param {WatchItem[]} entries
 * @param {{itemId: number, petSpeciesId: number}} item
 * @param {Market & {region: string}} market
 */
export function findWatchItem(entries, item, market) {
    const sameItemEntries = entries.filter((entry) => getItemKey(entry) === getItemKey(item));
    return filterByLimitScope(sameItemEntries, market).find(
        ({ connectedRealmId }) => connectedRealmId === null || connectedRealmId === market.connectedRealmId
    );
}

/**
 * Returns why `entry` cannot join `entries`, or null.
 *
 * @param {WatchItem[]} entries
 * @param {WatchItem} entry
 * @returns {'duplicate' | 'full' | null}
 */
export function getRefusalReason(entries, entry) {
    if (findWatchItem(entries, entry, entry)) {
        return 'duplicate';
    }
    return filterByLimitScope(entries, entry).length >= WATCHLIST_LIMIT ? 'full' : null;
}

/**
 * Groups entries by market: the current game's commodities, its realms, then Forever. Each group is oldest first.
 *
 * @param {WatchItem[]} entries All of one region.
 * @returns {{key: string, market: Market, entries: WatchItem[]}[]}
 */
export function groupByMarket(entries) {
    const groups = new Map();
    for (const entry of [...entries].sort((a, b) => a.addedAt - b.addedAt)) {
        const { line, ruleset, faction, connectedRealmId } = entry;
        const key = getMarketKey(entry);
        if (!groups.has(key)) {
            groups.set(key, { key, market: { line, ruleset, faction, connectedRealmId }, entries: [] });
        }
        groups.get(key).entries.push(entry);
    }
    return [...groups.values()].sort(
        (a, b) => LINES.indexOf(a.market.line) - LINES.indexOf(b.market.line) || (a.key < b.key ? -1 : 1)
    );
}

/**
 * Returns `entry` updated from a response, or the same object when the response adds nothing. The previous price
 * moves only with a new snapshot, so that checking twice within an hour does not erase the change.
 *
 * @param {WatchItem} entry
 * @param {AuctionItem} item
 * @param {PriceCheck} check
 * @returns {WatchItem}
 */
export function applyPriceCheck(entry, item, { checkedAt, arePricesReady }) {
    const isPriceUnknown = item.priceCopper === null && !arePricesReady;
    if (isPriceUnknown || entry.checkedAt === checkedAt) {
        return entry.itemName === item.itemName ? entry : { ...entry, itemName: item.itemName };
    }
    const isNewSnapshot = item.snapshotAt !== entry.details.snapshotAt;
    return {
        ...entry,
        itemName: item.itemName,
        lastPriceCopper: item.priceCopper,
        prevPriceCopper: isNewSnapshot ? (entry.lastPriceCopper ?? entry.prevPriceCopper) : entry.prevPriceCopper,
        isPriceKnown: true,
        checkedAt,
        details: detailsSchema.parse(item)
    };
}

/**
 * Returns the change since the previous check, -0.05 for a fall of 5%, or null without two prices.
 *
 * @param {WatchItem} entry
 */
export function getChangeRatio({ lastPriceCopper, prevPriceCopper }) {
    return lastPriceCopper && prevPriceCopper ? (lastPriceCopper - prevPriceCopper) / prevPriceCopper : null;
}

/**
 * Returns `entry` without its publisher data once that is past retention, and otherwise the same object.
 *
 * @param {WatchItem} entry
 * @param {number} now
 * @returns {WatchItem}
 */
export function clearExpiredData(entry, now) {
    if (entry.checkedAt === null || now - entry.checkedAt < RETENTION_MS) {
        return entry;
    }
    const details = detailsSchema.parse({});
    return { ...entry, itemName: '', lastPriceCopper: null, prevPriceCopper: null, checkedAt: null, details };
}

/**
 * Returns an entry in the shape of a response item.
 *
 * @param {WatchItem} entry
 * @returns {AuctionItem}
 */
export function toAuctionItem({ itemId, petSpeciesId, itemName, lastPriceCopper, details }) {
    return { ...details, itemId, petSpeciesId, itemName, priceCopper: lastPriceCopper };
}
