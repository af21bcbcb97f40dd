import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { CardRow } from 'ui/components/CardRow';
import { ProgressBar } from 'ui/components/ProgressBar';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { FigureCard } from 'ui/screens/Character/FigureCard';
import { RowGroup } from 'ui/screens/Character/RowGroup';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { SectionView } from 'ui/screens/Character/SectionView';
import { TabSkeleton } from 'ui/screens/Character/TabSkeleton';
import { GameIcon } from 'ui/widgets/GameIcon';

/**
 * A Forever character's honorable kills, rank and battleground results.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function HonorTab({ query }) {
    return (
        <SectionView
            query={query}
            name='honor'
            glyph='crossed-swords'
            skeleton={<TabSkeleton />}
            isEmpty={({ honor, rank, battlegrounds }) => honor + rank + battlegrounds.length === 0}
        >
            {(record) => <HonorRecord record={record} />}
        </SectionView>
    );
}

function HonorRecord({ record: { honor, rank, battlegrounds } }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const winCount = battlegrounds.reduce((sum, battleground) => sum + battleground.won, 0);

    return (
        <>
            <FigureCard
                label={t('character.honor.kills')}
                value={formatNumber(honor)}
                color={colors.negative}
                tiles={[
                    rank > 0
                        ? { label: t('character.honor.rank'), value: formatNumber(rank) }
                        : { label: t('character.honor.unranked'), value: null },
                    { label: t('character.honor.wins'), value: formatNumber(winCount) }
                ]}
            />
            <RowGroup
                title={t('character.honor.battlegrounds')}
                items={battlegrounds}
                getKey={(battleground) => battleground.id}
                renderRow={(battleground, position) => <BattlegroundRow battleground={battleground} {...position} />}
            />
            <Text variant='caption' color={colors.textSecondary}>
                {t('character.honor.note')}
            </Text>
        </>
    );
}

function BattlegroundRow({ battleground: { name, played, won, lost }, ...position }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const winRatio = played > 0 ? won / played : 0;
    const results = t('character.honor.results', { won: formatNumber(won), lost: formatNumber(lost) });
    const winRate = t('character.honor.winRate', { percent: Math.round(winRatio * 100) });

    return (
        <CardRow label={`${name}, ${results}, ${winRate}`} {...position}>
            <GameIcon glyph='flag-objective' color={colors.negative} />
            <View style={rowStyles.textsWithBar}>
                <View>
                    <Text weight='semibold'>{name}</Text>
                    <View style={rowStyles.line}>
                        <Text variant='caption' color={colors.textSecondary} style={rowStyles.fill}>
                            {results}
                        </Text>
                        <Text variant='caption' weight='semibold'>
                            {winRate}
                        </Text>
                    </View>
                </View>
                <ProgressBar progress={winRatio} color={colors.positive} />
            </View>
        </CardRow>
    );
}
