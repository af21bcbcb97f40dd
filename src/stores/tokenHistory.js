import { z } from 'zod';
import { mergeHistory } from 'domain/tokenHistory';
import { createPersistedCollection } from 'stores/persistence';

const EMPTY_HISTORY = { entries: [], syncedUntil: 0 };

/**
 * The prices that this device has recorded, by region. `syncedUntil` is the newest time that the server's history
 * has supplied: a live price can be newer, with a gap before it.
 */
const useTokenHistoryStore = createPersistedCollection({
    name: 'tokenHistory',
    version: 1,
    schema: z.object({ entries: z.array(z.tuple([z.number(), z.number().positive()])), syncedUntil: z.number() })
});

/** @returns {import('domain/tokenHistory').PriceEntry[]} */
export function useTokenHistory(region) {
    return useTokenHistoryStore((histories) => (histories[region] ?? EMPTY_HISTORY).entries);
}

/** Returns the time after which the server's history of `region` has to be requested. */
export function getSyncedUntil(region) {
    return getHistory(region).syncedUntil;
}

/** Records a single price. */
export function recordPrice(snapshot) {
    return saveSnapshots(snapshot.region, [snapshot], getSyncedUntil(snapshot.region));
}

/** Records the server's history after getSyncedUntil(region), which is ordered by time. */
export function recordServerHistory(region, snapshots) {
    const newestTime = snapshots[snapshots.length - 1]?.updatedAt ?? 0;
    return saveSnapshots(region, snapshots, Math.max(getSyncedUntil(region), newestTime));
}

/** Deletes the prices that are older than 30 days, also in regions that the player no longer opens. */
export function deleteExpiredPrices() {
    const regions = Object.keys(useTokenHistoryStore.getState());
    return Promise.all(regions.map((region) => saveSnapshots(region, [], getSyncedUntil(region))));
}

function getHistory(region) {
    return useTokenHistoryStore.getState()[region] ?? EMPTY_HISTORY;
}

async function saveSnapshots(region, snapshots, syncedUntil) {
    const stored = getHistory(region);
    const history = { entries: mergeHistory(stored.entries, snapshots, Date.now()), syncedUntil };
    if (JSON.stringify(history) !== JSON.stringify(stored)) {
        await useTokenHistoryStore.save({ [region]: history });
    }
}
