import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCharacterDetail } from 'api/characterDetail';
import { useRosterRefresh } from 'ui/hooks/useRosterRefresh';

const TABS_BY_LINE = {
    retail: ['overview', 'mythicPlus', 'raids', 'vault', 'gear'],
    forever: ['gear', 'stats', 'talents', 'professions', 'honor', 'reputation']
};

/**
 * The state and actions of the Character screen. `loadTalents` is undefined when there are no talents to load.
 *
 * @param {import('api/characters').Character} character
 * @param {string} [initialTab]
 */
export function useCharacterScreen(character, initialTab) {
    const navigation = useNavigation();
    const query = useCharacterDetail(character);
    const rosterRefresh = useRosterRefresh();
    const tabs = TABS_BY_LINE[character.line];
    const [tab, selectTab] = useState(tabs.includes(initialTab) ? initialTab : tabs[0]);
    const [isRefreshing, setIsRefreshing] = useState(false);

    // Opening a character can reveal that it has no profile before its row says so.
    const status = ['listed', 'available'].includes(character.status)
        ? (query.data?.status ?? character.status)
        : character.status;
    const hasProfile = ['listed', 'available'].includes(status);
    const canLoadTalents = hasProfile && character.line === 'retail' && character.specId !== null;

    async function refresh() {
        setIsRefreshing(true);
        // The roster refresh finds a new logout, after which useCharacterDetail queries again.
        rosterRefresh.refresh();
        await query.refetch();
        setIsRefreshing(false);
    }

    function loadTalents() {
        navigation.popTo('Tabs', { screen: 'Talents', params: { characterId: character.id } });
    }

    return {
        query,
        status,
        hasProfile,
        tabs,
        tab,
        selectTab,
        isRefreshing,
        refresh,
        goBack: navigation.goBack,
        loadTalents: canLoadTalents ? loadTalents : undefined
    };
}
