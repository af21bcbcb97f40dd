import { useMemo } from 'react';
import { clearExpiredData, getRefusalReason, watchItemSchema } from 'domain/watchlist';
import { createPersistedCollection } from 'stores/persistence';

/** @typedef {import('domain/watchlist').WatchItem} WatchItem */

/** The watchlist belongs to the device, so it outlasts sign-out. */
export const useWatchlistStore = createPersistedCollection({ name: 'watchlist', version: 1, schema: watchItemSchema });

/**
 * Returns the entries of every region.
 *
 * @returns {WatchItem[]}
 */
export function useWatchItems() {
    const entriesById = useWatchlistStore();
    return useMemo(() => Object.values(entriesById), [entriesById]);
}

/**
 * Adds `entry`, or returns the reason for refusing it.
 *
 * @param {WatchItem} entry
 * @returns {'duplicate' | 'full' | null}
 */
export function addWatchItem(entry) {
    const refusalReason = getRefusalReason(Object.values(useWatchlistStore.getState()), entry);
    if (!refusalReason) {
        useWatchlistStore.save({ [entry.id]: entry });
    }
    return refusalReason;
}

/**
 * Saves the entries for which `updateEntry` returns another object.
 *
 * @param {(entry: WatchItem) => WatchItem} updateEntry
 */
export function updateWatchItems(updateEntry) {
    const entriesById = useWatchlistStore.getState();
    const changedEntries = Object.values(entriesById)
        .map(updateEntry)
        .filter((entry) => entry !== entriesById[entry.id]);
    if (changedEntries.length > 0) {
        useWatchlistStore.save(Object.fromEntries(changedEntries.map((entry) => [entry.id, entry])));
    }
}

/** Clears the names and prices that are past retention. The entries stay. */
export function clearExpiredWatchItemData() {
    updateWatchItems((entry) => clearExpiredData(entry, Date.now()));
}
