import { useTranslation } from 'react-i18next';
import { useWeek } from 'api/gamedata';
import { colors, qualityColors } from 'assets/theme';
import { summarizeRuns } from 'domain/mythicPlus';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { FigureCard } from 'ui/screens/Character/FigureCard';
import { RunRow, UnplayedDungeonRow } from 'ui/screens/Character/mythicPlus/RunRow';
import { RowGroup } from 'ui/screens/Character/RowGroup';
import { SectionView } from 'ui/screens/Character/SectionView';
import { TabSkeleton } from 'ui/screens/Character/TabSkeleton';

const DUNGEON_GLYPHS = [
    'castle',
    'temple-gate',
    'eagle-emblem',
    'crystal-ball',
    'skull-crossed-bones',
    'cave-entrance',
    'tower-flag',
    'vortex'
];

/** The publisher has no icon for a dungeon, so each of the season's dungeons takes a glyph in order of id. */
function assignDungeonGlyphs({ bestRuns, weekRuns, unplayedDungeons }) {
    const playedIds = [...bestRuns, ...weekRuns].map((run) => run.dungeonId);
    const ids = [...new Set([...playedIds, ...unplayedDungeons.map((dungeon) => dungeon.id)])].sort((a, b) => a - b);
    return new Map(ids.map((id, index) => [id, DUNGEON_GLYPHS[index % DUNGEON_GLYPHS.length]]));
}

/**
 * The season's rating, best runs and unplayed dungeons, and this week's runs.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function MythicPlusTab({ query }) {
    return (
        <SectionView
            query={query}
            name='mythicPlus'
            glyph='dungeon-gate'
            skeleton={<TabSkeleton />}
            isEmpty={({ bestRuns, weekRuns, unplayedDungeons }) =>
                bestRuns.length + weekRuns.length + unplayedDungeons.length === 0
            }
        >
            {(mythicPlus) => <SeasonRuns mythicPlus={mythicPlus} />}
        </SectionView>
    );
}

function SeasonRuns({ mythicPlus }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const { weekStart } = useWeek();
    const { rating, bestRuns, unplayedDungeons } = mythicPlus;
    const { weekRuns, bestTimedLevel } = summarizeRuns(mythicPlus, weekStart);
    const glyphs = assignDungeonGlyphs(mythicPlus);

    return (
        <>
            <FigureCard
                label={t('character.mythicPlus.rating')}
                value={rating === null ? null : formatNumber(Math.round(rating))}
                color={qualityColors.EPIC}
                tiles={[
                    { label: t('character.mythicPlus.bestKey'), value: bestTimedLevel && `+${bestTimedLevel}` },
                    { label: t('character.thisWeek'), value: formatNumber(weekRuns.length) }
                ]}
            >
                {rating === null && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {t('character.mythicPlus.noRating')}
                    </Text>
                )}
            </FigureCard>
            <RowGroup
                title={t('character.mythicPlus.bestRuns')}
                items={bestRuns}
                getKey={(run) => run.dungeonId}
                renderRow={(run, position) => <RunRow run={run} glyph={glyphs.get(run.dungeonId)} {...position} />}
            />
            <RowGroup
                title={t('character.mythicPlus.unplayed')}
                items={unplayedDungeons}
                getKey={(dungeon) => dungeon.id}
                renderRow={(dungeon, position) => (
                    <UnplayedDungeonRow dungeon={dungeon} glyph={glyphs.get(dungeon.id)} {...position} />
                )}
            />
            <RowGroup
                title={t('character.mythicPlus.weekRuns')}
                items={weekRuns}
                getKey={(run) => run.completedAt}
                renderRow={(run, position) => (
                    <RunRow run={run} glyph={glyphs.get(run.dungeonId)} showTime {...position} />
                )}
            />
            {weekRuns.length > 0 && (
                <Text variant='caption' color={colors.textSecondary}>
                    {t('character.mythicPlus.repeatNote')}
                </Text>
            )}
        </>
    );
}
