import { useRefreshCharacters } from 'api/characters';
import { showToast } from 'stores/toast';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';

/**
 * Returns the pull-to-refresh action of a view of the roster. A failure shows as a toast.
 *
 * @returns {{refresh: () => void, isRefreshing: boolean}}
 */
export function useRosterRefresh() {
    const getErrorMessage = useErrorMessage();
    const { mutate, isPending } = useRefreshCharacters();

    function showError(error) {
        // An expired session has its own dialog and banner.
        if (error.kind !== 'expired') {
            showToast(getErrorMessage(error));
        }
    }

    return { refresh: () => mutate(undefined, { onError: showError }), isRefreshing: isPending };
}
