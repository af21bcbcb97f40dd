import { DAY_MS } from 'domain/time';

/** Resets are fixed in UTC, so daylight saving does not change their interval. */
export const WEEK_MS = 7 * DAY_MS;

/** One past reset per region. It applies until the server has reported the current week. */
export const DEFAULT_RESETS = {
    us: Date.parse('2024-01-02T15:00:00Z'), // Tuesday
    eu: Date.parse('2024-01-03T04:00:00Z'), // Wednesday
    kr: Date.parse('2024-01-04T23:00:00Z'), // Thursday
    tw: Date.parse('2024-01-02T15:00:00Z') // Tuesday
};

/**
 * Returns the week that contains `now`.
 *
 * @param {number} knownReset The time of any one reset, past or future.
 * @param {number} now
 * @returns {{weekStart: number, nextReset: number}}
 */
export function getWeek(knownReset, now) {
    const weekStart = knownReset + Math.floor((now - knownReset) / WEEK_MS) * WEEK_MS;
    return { weekStart, nextReset: weekStart + WEEK_MS };
}

/** Returns the times of `count` consecutive resets, starting with `nextReset`. */
export function listResets(nextReset, count) {
    return Array.from({ length: count }, (_, index) => nextReset + index * WEEK_MS);
}
