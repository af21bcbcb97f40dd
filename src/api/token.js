import { useEffect } from 'react';
import { useApi } from 'api/client';
import { useLiveEvent } from 'api/live';
import { useApiCache, useApiQuery } from 'api/queries';
import { useRegion } from 'stores/settings';
import { getSyncedUntil, recordPrice, recordServerHistory } from 'stores/tokenHistory';

const PRICE_PATH = '/token';
const HISTORY_PATH = '/token/history';

/** Live events arrive only while the tab is mounted, so it reloads when it mounts or the app returns. */
const PRICE_STALE_TIME_MS = 0;

/** Reads the region's latest token price, keeps it current through live events, and records it on the device. */
export function useTokenPrice() {
    const cache = useApiCache();
    const query = useApiQuery({ path: PRICE_PATH, isPublic: true, isLocalized: false, staleTime: PRICE_STALE_TIME_MS });
    const snapshot = query.data;

    useLiveEvent('tokenPrice', (latest) => cache.replace(PRICE_PATH, latest, { region: latest.region }));

    useLiveEvent('ready', () => {
        cache.invalidate(PRICE_PATH);
        cache.invalidate(HISTORY_PATH);
    });

    useEffect(() => {
        if (snapshot) {
            recordPrice(snapshot);
        }
    }, [snapshot]);

    return query;
}

/** Fills the device's history with the prices that the server recorded since the last time. */
export function useTokenHistorySync() {
    const api = useApi();
    const region = useRegion();
    return useApiQuery({
        path: HISTORY_PATH,
        isPublic: true,
        isLocalized: false,
        persist: false,
        staleTime: PRICE_STALE_TIME_MS,
        async queryFn() {
            const { data } = await api.get(HISTORY_PATH, { params: { region, after: getSyncedUntil(region) } });
            await recordServerHistory(region, data.snapshots);
            return data.snapshots.length;
        }
    });
}
