import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getCharacterPath } from 'api/characters';
import { useApiQuery, useApiQueryOptions } from 'api/queries';
import { useQueryCache } from 'api/queryCache';
import { HOUR_MS } from 'domain/time';
import { useDataLocale } from 'stores/settings';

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
 * Finds the trees of a specialization that this device stored for any region and locale, without a request. It
 * prefers the data language, and then the newest copy. The data is null when there is none.
 * @param {number} specId
 * @param {boolean} enabled
 * @returns {import('@tanstack/react-query').UseQueryResult<{
 *     talents: import('domain/talents/build').SpecTalents, updatedAt: number, isInDataLanguage: boolean
 * } | null>}
 */
export function useStoredSpecTalents(specId, enabled) {
    const { queryClient, restorePathQueries } = useQueryCache();
    const language = getLanguage(useDataLocale());
    const { path } = describeTalentsQuery(specId);

    async function findStoredCopy() {
        await restorePathQueries(path);
        const copies = queryClient
            .getQueryCache()
            .findAll({ queryKey: [{ path }], predicate: ({ state }) => state.data !== undefined })
            .map(({ queryKey: [{ params }], state }) => ({
                talents: state.data,
                updatedAt: state.dataUpdatedAt,
                isInDataLanguage: getLanguage(params.locale) === language
            }))
            .sort((a, b) => b.updatedAt - a.updatedAt);
        return copies.find((copy) => copy.isInDataLanguage) ?? copies[0] ?? null;
    }

    const queryKey = [{ storedPath: path, language }];
    return useQuery({ queryKey, queryFn: findStoredCopy, enabled, networkMode: 'always', gcTime: 0 });
}

function getLanguage(locale) {
    return locale.split('_')[0];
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
