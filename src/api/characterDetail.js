import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getCharacterPath } from 'api/characters';
import { useApiQuery } from 'api/queries';
import { RETENTION_MS, SECOND_MS } from 'domain/time';

/** @typedef {import('api/schema').components['schemas']} Schemas */

const LOADING_POLL_INTERVAL_MS = SECOND_MS;
const FAILURE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the delay before `detail` is requested again, or false when every section is settled. */
function getPollInterval(detail) {
    const sections = Object.values(detail ?? {}).filter((value) => value.state);
    if (sections.some((section) => section.state === 'loading' || section.isUpdating)) {
        return LOADING_POLL_INTERVAL_MS;
    }
    return sections.some((section) => section.state === 'failed' || section.isStale) && FAILURE_POLL_INTERVAL_MS;
}

/**
 * Returns `detail`, except that a section that is loading or has failed keeps its data from `previousDetail`, until
 * that data is past retention.
 */
function keepLoadedSections(previousDetail, detail) {
    const entries = Object.entries(detail).map(([name, value]) => {
        const previous = previousDetail?.[name];
        const isPastRetention = Date.now() - previous?.fetchedAt > RETENTION_MS;
        if (previous?.state !== 'ready' || isPastRetention || !['loading', 'failed'].includes(value.state)) {
            return [name, value];
        }
        const isUpdating = value.state === 'loading';
        return [name, { ...previous, isUpdating, isStale: previous.isStale || !isUpdating }];
    });
    return replaceEqualDeep(previousDetail, Object.fromEntries(entries));
}

/**
 * Queries the tabs of a character, and again whenever its roster row reports another logout or status.
 *
 * @param {Schemas['Character']} character
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CharacterDetail']>}
 */
export function useCharacterDetail({ id, status, lastLogoutAt }) {
    const query = useApiQuery({
        path: getCharacterPath(id),
        // The character can have logged out since it was last open, and the server answers from its database.
        staleTime: 0,
        structuralSharing: keepLoadedSections,
        refetchInterval: ({ state }) => !state.error && getPollInterval(state.data)
    });

    const { refetch } = query;
    const rowVersion = `${status}/${lastLogoutAt}`;
    const queriedRowVersionRef = useRef(rowVersion);
    useEffect(() => {
        if (queriedRowVersionRef.current !== rowVersion) {
            queriedRowVersionRef.current = rowVersion;
            refetch();
        }
    }, [refetch, rowVersion]);

    return query;
}
