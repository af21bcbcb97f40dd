/** @typedef {import('api/schema').components['schemas']['AuctionItem']} AuctionItem */

/**
 * @typedef {object} Market The query parameters that select prices within a region.
 * @property {'retail' | 'forever'} line
 * @property {string | null} ruleset Forever only.
 * @property {string | null} faction Forever only.
 * @property {number | null} connectedRealmId The current game only. Without it, only commodities have a price.
 */

export const LINES = ['retail', 'forever'];
export const FACTIONS = ['alliance', 'horde', 'neutral'];
export const BULK_QUANTITY = 100;
export const MAX_SEARCH_LENGTH = 100;

const MIN_SEARCH_WEIGHT = 3;
const HANGUL_AND_HAN_PATTERN = /[\uac00-\ud7a3\u3400-\u9fff\uf900-\ufaff]/g;
/** The lowest price is an outlier when 100 units cost this many times as much each. */
const OUTLIER_RATIO = 2;

/**
 * Returns the query to send for typed text, or null while the text is below the minimum of three characters.
 * A Hangul syllable or Han character counts as two.
 *
 * @param {string} text
 */
export function parseSearchText(text) {
    const query = text.normalize('NFC').trim().replace(/\s+/g, ' ');
    const weight = [...query].length + (query.match(HANGUL_AND_HAN_PATTERN)?.length ?? 0);
    return weight >= MIN_SEARCH_WEIGHT ? query : null;
}

/**
 * Returns a key that is unique within a game line. All caged pets share one item id.
 *
 * @param {{itemId: number, petSpeciesId: number}} item
 */
export function getItemKey({ itemId, petSpeciesId }) {
    return `${itemId}:${petSpeciesId}`;
}

/** @param {Market} market */
export function getMarketKey({ line, ruleset, faction, connectedRealmId }) {
    return [line, ruleset, faction, connectedRealmId].join(':');
}

/**
 * Returns the items of all pages, each once. A new snapshot can move an item to another page.
 *
 * @param {{items: AuctionItem[]}[]} pages
 * @returns {AuctionItem[]}
 */
export function mergePages(pages) {
    const items = pages.flatMap((page) => page.items);
    return [...new Map(items.map((item) => [getItemKey(item), item])).values()];
}

/**
 * Returns what tells `item` from the others in `items` that have its name: its item level if none of them shares
 * that, and otherwise its id. The publisher does not report crafting ranks, so no rank is ever shown.
 *
 * @param {AuctionItem} item
 * @param {AuctionItem[]} items Includes `item`.
 * @returns {'itemLevel' | 'itemId' | null}
 */
export function getQualifier(item, items) {
    const namesakes = items.filter(({ itemName }) => itemName === item.itemName);
    if (namesakes.length === 1) {
        return null;
    }
    const isLevelUnique = namesakes.filter(({ itemLevel }) => itemLevel === item.itemLevel).length === 1;
    return item.itemLevel > 0 && isLevelUnique ? 'itemLevel' : 'itemId';
}

/**
 * Whether a few cheap units hide a much higher price.
 *
 * @param {AuctionItem} item
 */
export function hasOutlierPrice({ priceCopper, costOf100Copper }) {
    return costOf100Copper !== null && costOf100Copper >= priceCopper * BULK_QUANTITY * OUTLIER_RATIO;
}

/**
 * Returns the change from the first price of a history to the last, -0.05 for a fall of 5%.
 *
 * @param {{priceCopper: number}[]} history Not empty.
 */
export function getHistoryChangeRatio(history) {
    return history[history.length - 1].priceCopper / history[0].priceCopper - 1;
}

/**
 * Whether `item` is sold by realm while `market` has none.
 *
 * @param {AuctionItem} item
 * @param {Market} market
 */
export function isRealmRequired(item, market) {
    return market.line === 'retail' && !item.isCommodity && market.connectedRealmId === null;
}

/**
 * Returns the realm of the highest current-game character, by level and then item level.
 *
 * @param {import('api/characters').Character[]} characters
 * @returns {string | undefined}
 */
export function findDefaultRealmSlug(characters) {
    return characters
        .filter(({ line, hidden }) => line === 'retail' && !hidden)
        .sort((a, b) => b.level - a.level || (b.itemLevel ?? 0) - (a.itemLevel ?? 0))[0]?.realmSlug;
}
