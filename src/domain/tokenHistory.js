import { DAY_MS, HOUR_MS, RETENTION_MS } from 'domain/time';

/** @typedef {import('api/schema').components['schemas']['TokenSnapshot']} TokenSnapshot */
/** @typedef {[time: number, priceCopper: number]} PriceEntry A snapshot in the compact form that the device stores. */

/** The durations that the chart offers, by name. */
export const HISTORY_RANGES = { day: DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS };

/**
 * Adds snapshots to a history. The result is ordered by time, has one entry for each time, and covers 30 days.
 * @param {PriceEntry[]} entries
 * @param {TokenSnapshot[]} snapshots
 * @param {number} now
 * @returns {PriceEntry[]}
 */
export function mergeHistory(entries, snapshots, now) {
    const pricesByTime = new Map(entries);
    snapshots.forEach(({ updatedAt, priceCopper }) => pricesByTime.set(updatedAt, priceCopper));
    return [...pricesByTime].filter(([time]) => time >= now - RETENTION_MS).sort(([a], [b]) => a - b);
}

/**
 * Returns the points of the given duration that end with the latest snapshot, which is always included.
 * @param {PriceEntry[]} entries
 * @param {TokenSnapshot} latest
 * @param {number} durationMs
 * @returns {{time: number, value: number}[]}
 */
export function selectPoints(entries, latest, durationMs) {
    return entries
        .filter(([time]) => time >= latest.updatedAt - durationMs && time < latest.updatedAt)
        .concat([[latest.updatedAt, latest.priceCopper]])
        .map(([time, value]) => ({ time, value }));
}

/**
 * Compares the latest price with the oldest one of the 24 hours before it.
 * @param {PriceEntry[]} entries
 * @param {TokenSnapshot} latest
 * @returns {{ratio: number, since: number, isFullDay: boolean} | null} Null when there is no earlier price.
 */
export function getDailyChange(entries, latest) {
    const [oldest, next] = selectPoints(entries, latest, DAY_MS);
    if (!next) {
        return null;
    }
    return {
        ratio: (latest.priceCopper - oldest.value) / oldest.value,
        since: oldest.time,
        isFullDay: latest.updatedAt - oldest.time >= DAY_MS - HOUR_MS
    };
}
