import { useMutation } from '@tanstack/react-query';
import { CHARACTERS_PATH, getCharacterPath } from 'api/characters';
import { useApi } from 'api/client';
import { useApiCache, useApiQuery } from 'api/queries';
import { updateCharacter } from 'domain/roster';
import { DAY_MS } from 'domain/time';

/** @typedef {import('api/schema').components['schemas']['VaultContent']} VaultContent */

const CONTENT_STALE_TIME_MS = DAY_MS;

/**
 * Reads the names of the season's raids, bosses and dungeons.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<VaultContent>}
 */
export function useVaultContent() {
    return useApiQuery({ path: '/vault/content', staleTime: CONTENT_STALE_TIME_MS });
}

/**
 * Returns the mutation that raises one row of `vault` to a count for this week. A count of null undoes the edit.
 *
 * @param {import('domain/vault').VaultStatus} vault
 * @param {import('domain/vault').VaultRowName} rowName
 */
export function useEditVaultCount({ characterId, weekStart }, rowName) {
    const api = useApi();
    const cache = useApiCache();
    const path = `${getCharacterPath(characterId)}/vault/edits/${rowName}`;

    return useMutation({
        mutationFn: (count) => (count === null ? api.delete(path) : api.put(path, { count, weekStart })),
        onSuccess({ data: vault }) {
            cache.update(CHARACTERS_PATH, (roster) => updateCharacter(roster, characterId, { vault }));
        },
        // A refusal means that the server knows a newer vault. After a success this replaces a read in flight.
        onSettled() {
            cache.invalidate(CHARACTERS_PATH);
        }
    });
}
