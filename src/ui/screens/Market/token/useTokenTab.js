import { useState } from 'react';
import { useAlerts } from 'api/alerts';
import { useTokenHistorySync, useTokenPrice } from 'api/token';
import { useSession } from 'stores/session';

/** Loads the Token tab's data. `bannerQuery` stands for all of it in the tab's one banner. */
export function useTokenTab() {
    const isSignedIn = useSession() !== null;
    const priceQuery = useTokenPrice();
    const historyQuery = useTokenHistorySync();
    const alertsQuery = useAlerts();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshQueries() {
        setIsRefreshing(true);
        await Promise.all([priceQuery.refetch(), historyQuery.refetch(), isSignedIn && alertsQuery.refetch()]);
        setIsRefreshing(false);
    }

    const hasStaleAlerts = alertsQuery.data !== undefined && alertsQuery.error !== null;
    const shownQuery = hasStaleAlerts ? alertsQuery : priceQuery;
    const bannerQuery = {
        data: shownQuery.data,
        dataUpdatedAt: shownQuery.dataUpdatedAt,
        error: shownQuery.error ?? historyQuery.error,
        refetch: refreshQueries
    };

    return {
        priceQuery,
        alertsQuery,
        isLoadingHistory: historyQuery.isLoading,
        bannerQuery,
        isRefreshing,
        refreshQueries
    };
}
