import { useTranslation } from 'react-i18next';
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

/** The tabs that read the detail query. VaultTab reads the roster row and scrolls by itself. */
const DETAIL_TABS = {
    overview: OverviewTab,
    mythicPlus: MythicPlusTab,
    raids: RaidsTab,
    gear: GearTab,
    stats: StatsTab,
    talents: TalentsTab,
    professions: ProfessionsTab,
    honor: HonorTab,
    reputation: ReputationTab
};

/**
 * The header and the selected tab of a character, or the reason why it has no profile.
 *
 * @param {{character: import('api/characters').Character, initialTab?: string}} props
 */
export function CharacterDetail({ character, initialTab }) {
    const { t } = useTranslation();
    const { query, status, hasProfile, tabs, tab, selectTab, isRefreshing, refresh, goBack, loadTalents } =
        useCharacterScreen(character, initialTab);
    const DetailTab = DETAIL_TABS[tab];

    return (
        <Screen edges={['bottom']}>
            <CharacterHeader character={character} onBack={goBack} onLoadTalents={loadTalents}>
                {hasProfile && (
                    <PillTabs
                        scrollable
                        options={tabs.map((value) => ({ value, label: t(`character.tabs.${value}`) }))}
                        value={tab}
                        onChange={selectTab}
                    />
                )}
            </CharacterHeader>
            {hasProfile && tab === 'vault' ? (
                <VaultTab character={character} />
            ) : (
                <ScreenScrollView key={tab} onRefresh={refresh} isRefreshing={isRefreshing}>
                    <QueryBanner query={query} />
                    {hasProfile ? (
                        <DetailTab character={character} query={query} onSelectTab={selectTab} />
                    ) : (
                        <EmptyState
                            glyph='hooded-figure'
                            title={t(`character.status.${status}.title`)}
                            message={t(`character.status.${status}.message`)}
                            actionLabel={t('character.status.checkAgain')}
                            onAction={refresh}
                            actionProps={{ loading: isRefreshing }}
                        />
                    )}
                </ScreenScrollView>
            )}
        </Screen>
    );
}
