import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useCharacters } from 'api/characters';
import { groupRoster, LONG_ROSTER_LENGTH } from 'domain/roster';
import { useIsOnline } from 'stores/network';
import { useSettingsStore } from 'stores/settings';
import { listHomeItems } from './listHomeItems';
import { useRosterActions } from './useRosterActions';

/** Returns Home's data, list items and view state. */
export function useHomeScreen() {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const query = useCharacters();
    const roster = query.data;
    const sortOrder = useSettingsStore((settings) => settings.rosterSortOrder);
    const [showsLowLevels, setShowsLowLevels] = useState(false);
    const filter = useNameFilter(roster);

    const items = useMemo(
        () =>
            roster ? listHomeItems(groupRoster(roster, { sortOrder, filterText: filter.text }), showsLowLevels) : [],
        [filter.text, roster, showsLowLevels, sortOrder]
    );

    return {
        query,
        roster,
        items,
        filter,
        sheet: useSheet(),
        actions: useRosterActions(),
        isLoadingRows: roster?.pendingCount > 0 && isOnline && !query.error,
        sortOrder,
        setSortOrder: (rosterSortOrder) => useSettingsStore.save({ rosterSortOrder }),
        showsLowLevels,
        toggleLowLevels: () => setShowsLowLevels(!showsLowLevels),
        openCharacter: useCallback(({ id }) => navigation.navigate('Character', { characterId: id }), [navigation]),
        openWeeklyReset: () => navigation.navigate('WeeklyReset')
    };
}

function useNameFilter(roster) {
    const [typedText, setTypedText] = useState(null);
    const isAvailable = roster?.characters.length >= LONG_ROSTER_LENGTH;
    const isOpen = isAvailable && typedText !== null;
    return {
        isAvailable,
        isOpen,
        text: isOpen ? typedText : '',
        setText: setTypedText,
        open: () => setTypedText(''),
        close: useCallback(() => setTypedText(null), [])
    };
}

function useSheet() {
    const [sheet, setSheet] = useState({});
    return {
        ...sheet,
        open: (name) => setSheet({ name }),
        openCharacterActions: useCallback((character) => setSheet({ character }), []),
        close: () => setSheet({})
    };
}
