import { useTranslation } from 'react-i18next';
import { groupEarlierRaids } from 'domain/raids';
import { SectionTitle } from 'ui/components/SectionTitle';
import { RaidCard } from 'ui/screens/Character/raids/RaidCard';
import { RowGroup } from 'ui/screens/Character/RowGroup';
import { SectionView } from 'ui/screens/Character/SectionView';

/**
 * This season's raids, then the earlier raids with a kill, by expansion.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function RaidsTab({ query }) {
    return (
        <SectionView query={query} name='raids' glyph='dragon-head'>
            {(raids) => <RaidList raids={raids} />}
        </SectionView>
    );
}

function RaidList({ raids }) {
    const { t } = useTranslation();
    const seasonRaids = raids.filter((raid) => raid.isCurrentSeason);

    return (
        <>
            {seasonRaids.length > 0 && <SectionTitle title={t('character.raids.thisSeason')} />}
            {seasonRaids.map((raid) => (
                <RaidCard key={raid.raidId} raid={raid} isFirst isLast />
            ))}
            {groupEarlierRaids(raids).map((group) => (
                <RowGroup
                    key={group.expansionName}
                    title={group.expansionName || t('character.raids.earlier')}
                    items={group.raids}
                    getKey={(raid) => raid.raidId}
                    renderRow={(raid, position) => <RaidCard raid={raid} {...position} />}
                />
            ))}
        </>
    );
}
