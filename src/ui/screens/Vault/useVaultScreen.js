import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCharacters } from 'api/characters';
import { useWeek } from 'api/gamedata';
import { sortCharacters } from 'domain/roster';
import { getCountedCharacters, getVaultTotals } from 'domain/vault';
import { useSession } from 'stores/session';
import { useVaultSettingsStore } from 'stores/vaultSettings';
import { useRosterRefresh } from 'ui/hooks/useRosterRefresh';

/** Counts the characters whose first vault is still on its way. */
function countLoadingCharacters({ characters, maxLevel }) {
    return characters.filter(
        ({ line, level, status, pending, hidden }) =>
            line === 'retail' && level >= maxLevel && status === 'listed' && pending && !hidden
    ).length;
}

/** The state and actions of the Vault tab. */
export function useVaultScreen() {
    const navigation = useNavigation();
    const rosterQuery = useCharacters();
    const { refresh, isRefreshing } = useRosterRefresh();
    const sortOrder = useVaultSettingsStore((settings) => settings.sortOrder);
    const roster = rosterQuery.data;
    const characters = sortCharacters(getCountedCharacters(roster?.characters ?? []), sortOrder);
    const openCharacter = useCallback(
        (character) => navigation.navigate('Character', { characterId: character.id, tab: 'vault' }),
        [navigation]
    );

    return {
        isGuest: useSession() === null,
        nextReset: useWeek().nextReset,
        rosterQuery,
        characters,
        totals: getVaultTotals(characters),
        loadingCount: roster ? countLoadingCharacters(roster) : 0,
        sortOrder,
        setSortOrder: (value) => useVaultSettingsStore.save({ sortOrder: value }),
        isRefreshing,
        refresh,
        openCharacter
    };
}
