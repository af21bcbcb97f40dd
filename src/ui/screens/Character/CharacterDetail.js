import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'stores/network';
import { EmptyState } from 'ui/components/EmptyState';
import { PillTabs } from 'ui/components/PillTabs';
import { Screen } from 'ui/components/Screen';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { CharacterHeader } from 'ui/screens/Character/CharacterHeader';
import { HonorTab } from 'ui/screens/Character/forever/HonorTab';
import { ProfessionsTab } from 'ui/screens/Character/forever/ProfessionsTab';
import { ReputationTab } from 'ui/screens/Character/forever/ReputationTab';
import { StatsTab } from 'ui/screens/Character/forever/StatsTab';
import { TalentsTab } from 'ui/screens/Character/forever/TalentsTab';
import { GearTab } from 'ui/screens/Character/gear/GearTab';
import { MythicPlusTab } from 'ui/screens/Character/mythicPlus/MythicPlusTab';
import { OverviewTab } from 'ui/screens/Character/overview/OverviewTab';
import { RaidsTab } from 'ui/screens/Character/raids/RaidsTab';
import { useCharacterScreen } from 'ui/screens/Character/useCharacterScreen';
import { VaultTab } from 'ui/screens/Character/vault/VaultTab';
import { QueryBanner } from 'ui/widgets/QueryBanner';

/** The tabs that render inside the screen's scroll view. */
const CONTENT_TABS = {
    overview: OverviewTab,
    mythicPlus: MythicPlusTab,
    gear: GearTab,
    stats: StatsTab,
    talents: TalentsTab,
    professions: ProfessionsTab,
    honor: HonorTab
};

/** The tabs that are virtualized lists and scroll by themselves. */
const LIST_TABS = { raids: RaidsTab, reputation: ReputationTab };

/**
 * The header and the selected tab of a character, or the reason why it has no profile.
 *
 * @param {{character: import('api/characters').Character, initialTab?: string}} props
 */
export function CharacterDetail({ character, initialTab }) {
    const { t } = useTranslation();
    const model = useCharacterScreen(character, initialTab);

    return (
        <Screen edges={['bottom']}>
            <CharacterHeader character={character} onBack={model.goBack} onLoadTalents={model.loadTalents}>
                {model.hasProfile && (
                    <PillTabs
                        scrollable
                        options={model.tabs.map((value) => ({ value, label: t(`character.tabs.${value}`) }))}
                        value={model.tab}
                        onChange={model.selectTab}
                    />
                )}
            </CharacterHeader>
            {model.hasProfile ? <SelectedTab character={character} model={model} /> : <MissingProfile model={model} />}
        </Screen>
    );
}

function SelectedTab({ character, model: { query, tab, selectTab, refresh, isRefreshing } }) {
    if (tab === 'vault') {
        return <VaultTab character={character} />;
    }
    const ListTab = LIST_TABS[tab];
    if (ListTab) {
        return <ListTab query={query} onRefresh={refresh} isRefreshing={isRefreshing} />;
    }
    const ContentTab = CONTENT_TABS[tab];
    return (
        <ScreenScrollView key={tab} onRefresh={refresh} isRefreshing={isRefreshing}>
            <QueryBanner query={query} />
            <ContentTab character={character} query={query} onSelectTab={selectTab} />
        </ScreenScrollView>
    );
}

function MissingProfile({ model: { query, status, refresh, isRefreshing } }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return (
        <ScreenScrollView onRefresh={refresh} isRefreshing={isRefreshing}>
            <QueryBanner query={query} />
            <EmptyState
                glyph='hooded-figure'
                title={t(`character.status.${status}.title`)}
                message={t(`character.status.${status}.message`)}
                actionLabel={t('character.status.checkAgain')}
                onAction={refresh}
                actionProps={{ loading: isRefreshing, disabled: !isOnline }}
            />
        </ScreenScrollView>
    );
}
