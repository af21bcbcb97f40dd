import { useEffect, useRef } from 'react';
import { useApiQuery } from 'api/queries';
import { SECOND_MS } from 'domain/time';

/** @typedef {import('api/schema').components['schemas']} Schemas */

const LOADING_POLL_INTERVAL_MS = SECOND_MS;
const FAILURE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Returns the delay before `detail` is requested again, or false when every section is settled.
 *
 * @param {Schemas['CharacterDetail']} [detail]
 */
export function getDetailPollInterval(detail) {
    const sections = Object.values(detail ?? {}).filter((value) => value?.state);
    if (sections.some((section) => section.state === 'loading')) {
        return LOADING_POLL_INTERVAL_MS;
    }
    return sections.some((section) => section.state === 'failed' || section.isStale) && FAILURE_POLL_INTERVAL_MS;
}

/**
 * Queries the tabs of a character, and again whenever its roster row reports another logout or status.
 *
 * @param {Schemas['Character']} character
 */
export function useCharacterDetail({ id, status, lastLogoutAt }) {
    const query = useApiQuery({
        path: `/characters/${encodeURIComponent(id)}`,
        // The character can have logged out since it was last open, and the server answers from its database.
        staleTime: 0,
        refetchInterval: ({ state }) => (state.error ? false : getDetailPollInterval(state.data))
    });

    const { refetch } = query;
    const rowVersion = `${status}/${lastLogoutAt}`;
    const queriedRowVersion = useRef(rowVersion);
    useEffect(() => {
        if (queriedRowVersion.current !== rowVersion) {
            queriedRowVersion.current = rowVersion;
            refetch();
        }
    }, [refetch, rowVersion]);

    return query;
}
