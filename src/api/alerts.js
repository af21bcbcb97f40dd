import { useMutation } from '@tanstack/react-query';
import { useApi } from 'api/client';
import { usePushGateway } from 'api/pushGateway';
import { useApiCache, useApiQuery } from 'api/queries';

/** @typedef {import('api/schema').components['schemas']['PriceAlert']} PriceAlert */

export const ALERTS_PATH = '/alerts';

/** An alert can fire at any time, also while the app is closed, so a stored list is always reloaded. */
const ALERTS_STALE_TIME_MS = 0;

/** Reads `{alerts}` for the account and the region. */
export function useAlerts() {
    return useApiQuery({ path: ALERTS_PATH, isLocalized: false, staleTime: ALERTS_STALE_TIME_MS });
}

/** Creates an alert, or changes the one with `id` and `version`. The server refuses a stale version. */
export function useSaveAlert() {
    const api = useApi();
    const pushGateway = usePushGateway();
    return useAlertMutation(
        async ({ id, version, region, targetGold, direction, state }) => {
            // An alert is delivered to the devices that are registered when it fires.
            await pushGateway.register();
            return (await api.put(ALERTS_PATH, { id, version, region, targetGold, direction, state })).data;
        },
        (alerts, saved) =>
            alerts.some(({ id }) => id === saved.id)
                ? alerts.map((alert) => (alert.id === saved.id ? saved : alert))
                : [...alerts, saved]
    );
}

/** Deletes an alert. The server refuses a stale version. */
export function useDeleteAlert() {
    const api = useApi();
    return useAlertMutation(
        async (alert) => {
            await api.delete(`${ALERTS_PATH}/${alert.id}`, { params: { version: alert.version } });
            return alert;
        },
        (alerts, deleted) => alerts.filter(({ id }) => id !== deleted.id)
    );
}

/**
 * Applies a successful change to the cached list. It reloads the list in any case, because a refusal means that the
 * list was stale.
 *
 * @param {(input: object) => Promise<PriceAlert>} mutationFn
 * @param {(alerts: PriceAlert[], changed: PriceAlert) => PriceAlert[]} updateAlerts
 */
function useAlertMutation(mutationFn, updateAlerts) {
    const cache = useApiCache();
    return useMutation({
        mutationFn,
        onSuccess(changed) {
            const updateList = ({ alerts }) => ({ alerts: updateAlerts(alerts, changed) });
            cache.update(ALERTS_PATH, updateList, { region: changed.region });
        },
        onSettled() {
            cache.invalidate(ALERTS_PATH);
        }
    });
}
