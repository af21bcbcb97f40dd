import { useQueryClient } from '@tanstack/react-query';
import { getCharacterPath } from 'api/characters';
import { useApiQuery, useApiQueryOptions } from 'api/queries';
import { HOUR_MS } from 'domain/time';

const TALENTS_STALE_TIME_MS = HOUR_MS;

function describeTalentsQuery(specId) {
    return { path: `/talents/${specId}`, isPublic: true, staleTime: TALENTS_STALE_TIME_MS };
}

/**
 * Reads the trees of a specialization. They stay on the device, so a spec that was opened once opens offline.
 * @param {number} specId
 */
export function useSpecTalents(specId) {
    return useApiQuery(describeTalentsQuery(specId));
}

/**
 * Returns a function that resolves to the current trees of a specialization, or else to the cached ones. Cached
 * trees can predate a patch, and a new loadout string would then look outdated.
 * @returns {(specId: number) => Promise<import('domain/talents/build').SpecTalents>}
 */
export function useFetchSpecTalents() {
    const queryClient = useQueryClient();
    const createQueryOptions = useApiQueryOptions();
    return async (specId) => {
        const options = createQueryOptions(describeTalentsQuery(specId));
        const cachedTalents = await queryClient.ensureQueryData(options);
        return queryClient.fetchQuery({ ...options, staleTime: 0 }).catch(() => cachedTalents);
    };
}

/**
 * Reads a character's active loadout. It is not cached, because the calculator opens the first result.
 * @param {string} characterId
 */
export function useCharacterLoadout(characterId) {
    return useApiQuery({
        path: `${getCharacterPath(characterId)}/loadout`,
        isLocalized: false,
        persist: false,
        gcTime: 0
    });
}
