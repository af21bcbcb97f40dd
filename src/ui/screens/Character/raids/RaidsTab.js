import { useTranslation } from 'react-i18next';
import { useWeek } from 'api/gamedata';
import { groupEarlierRaids } from 'domain/raids';
import { RaidCard } from 'ui/screens/Character/raids/RaidCard';
import { SectionListView } from 'ui/screens/Character/SectionListView';

/** This season's raids, then the earlier raids with a kill, by expansion. It passes its props to SectionListView. */
export function RaidsTab(listProps) {
    const { t } = useTranslation();
    const { weekStart } = useWeek();

    return (
        <SectionListView
            name='raids'
            glyph='dragon-head'
            listGroups={(raids) => listRaidGroups(raids, t)}
            getKey={(raid) => raid.raidId}
            renderRow={(raid, position) => <RaidCard raid={raid} weekStart={weekStart} {...position} />}
            {...listProps}
        />
    );
}

/** Each raid of this season has its own card. Earlier raids share their expansion's card. */
function listRaidGroups(raids, t) {
    const seasonGroups = raids
        .filter((raid) => raid.isCurrentSeason)
        .map((raid, index) => ({
            key: `raid-${raid.raidId}`,
            title: index === 0 ? t('character.raids.thisSeason') : undefined,
            data: [raid]
        }));
    const earlierGroups = groupEarlierRaids(raids).map((group) => ({
        key: `expansion-${group.expansionName}`,
        title: group.expansionName || t('character.raids.earlier'),
        data: group.raids
    }));
    return [...seasonGroups, ...earlierGroups];
}
