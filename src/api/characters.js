import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useApi } from 'api/client';
import { useWeek } from 'api/gamedata';
import { useLiveEvent } from 'api/live';
import { useApiCache, useApiQuery } from 'api/queries';
import { useQueryCache } from 'api/queryCache';
import { applyRefreshedCharacter, updateCharacter } from 'domain/roster';
import { MINUTE_MS } from 'domain/time';
import { rollOverCharacters } from 'domain/vault';
import { useDataLocale, useRegion } from 'stores/settings';

/** @typedef {import('api/schema').components['schemas']['Character']} Character */
/** @typedef {import('api/schema').components['schemas']['CharacterList']} Roster */

export const CHARACTERS_PATH = '/characters';

const ROSTER_QUERY = { path: CHARACTERS_PATH, staleTime: MINUTE_MS };

/** Every update restarts the interval, so nothing is polled while the socket delivers rows. */
const POLL_INTERVAL_MS = 1500;

/** Returns the path of one character. Ids are opaque and not limited to ASCII. */
export function getCharacterPath(characterId) {
    return `${CHARACTERS_PATH}/${encodeURIComponent(characterId)}`;
}

/**
 * Reads the account's roster in the current region, with each vault rolled over at the weekly reset. While rows are
 * pending it polls, which covers a socket that is down or has missed an event.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Roster>}
 */
export function useCharacters() {
    const { weekStart } = useWeek();
    const rollOverRoster = useCallback(
        (roster) => ({ ...roster, characters: rollOverCharacters(roster.characters, weekStart) }),
        [weekStart]
    );
    return useApiQuery({
        ...ROSTER_QUERY,
        select: rollOverRoster,
        refetchInterval: ({ state }) => (state.data?.pendingCount > 0 && !state.error ? POLL_INTERVAL_MS : false)
    });
}

/** Applies the server's roster events to the cache, and refetches the week's data at the reset. */
export function useRosterUpdates() {
    const cache = useApiCache();
    const { weekStart } = useWeek();
    const previousWeekStartRef = useRef(weekStart);

    useLiveEvent('character', ({ region, locale, character }) =>
        cache.update(CHARACTERS_PATH, (roster) => applyRefreshedCharacter(roster, character), { region, locale })
    );
    useLiveEvent('roster', () => cache.invalidate(CHARACTERS_PATH));

    useEffect(() => {
        if (weekStart > previousWeekStartRef.current) {
            [CHARACTERS_PATH, '/affixes'].forEach(cache.invalidate);
        }
        previousWeekStartRef.current = weekStart;
    }, [cache, weekStart]);
}

/** Deletes the cached details of each unavailable character, as the publisher's terms require. */
export function useUnavailableCharacterCleanup() {
    const { removePathQueries } = useQueryCache();
    const { data: unavailableIds } = useApiQuery({ ...ROSTER_QUERY, select: listUnavailableIds });

    useEffect(() => {
        if (unavailableIds?.length > 0) {
            removePathQueries(unavailableIds.map(getCharacterPath).flatMap((path) => [path, `${path}/loadout`]));
        }
    }, [removePathQueries, unavailableIds]);
}

function listUnavailableIds(roster) {
    return roster.characters.filter(({ status }) => status === 'unavailable').map(({ id }) => id);
}

function useRosterRequest(path, getRoster) {
    const api = useApi();
    const cache = useApiCache();
    const params = { region: useRegion(), locale: useDataLocale() };
    return useMutation({
        async mutationFn() {
            const { data } = await api.post(path, undefined, { params });
            cache.replace(CHARACTERS_PATH, getRoster(data), params);
            return data;
        },
        // During an outage this read fails too, which shows the banner with Retry.
        onError() {
            cache.invalidate(CHARACTERS_PATH);
        }
    });
}

/** Returns the mutation that asks the server to refresh every row. */
export function useRefreshCharacters() {
    return useRosterRequest('/characters/refresh', (roster) => roster);
}

/** Returns the mutation that looks for new characters. It resolves to `{addedCount, roster}`. */
export function useDiscoverCharacters() {
    return useRosterRequest('/characters/discover', (result) => result.roster);
}

/**
 * Returns the mutation that pins or hides a character. The roster changes at once, and changes back on failure.
 *
 * @param {{onError: (error: import('api/errors').ApiError) => void}} options
 */
export function useSetCharacterPreference({ onError }) {
    const api = useApi();
    const cache = useApiCache();
    const setCachedValue = ({ characterId, name, value }) =>
        cache.update(CHARACTERS_PATH, (roster) => updateCharacter(roster, characterId, { [name]: value }));

    return useMutation({
        /** @param {{characterId: string, name: 'pinned' | 'hidden', value: boolean}} preference */
        mutationFn: ({ characterId, name, value }) =>
            api.patch(`${getCharacterPath(characterId)}/preferences`, { [name]: value }),
        onMutate: setCachedValue,
        // A poll that was in flight can have restored the old value.
        onSuccess: (_response, preference) => setCachedValue(preference),
        onError(error, preference) {
            setCachedValue({ ...preference, value: !preference.value });
            // Changing the cached roster marked it as current and cleared its error.
            cache.invalidate(CHARACTERS_PATH);
            onError(error);
        }
    });
}
