import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { formatRunDuration } from 'domain/mythicPlus';
import { CardRow } from 'ui/components/CardRow';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { GameIcon } from 'ui/widgets/GameIcon';

const ICON_SIZE = 40;

/**
 * One Mythic+ run. It also accepts the position props of CardRow.
 *
 * @param {{run: import('api/schema').components['schemas']['MplusRun'], glyph: string, showTime?: boolean}} props
 */
export function RunRow({ run, glyph, showTime = false, ...position }) {
    const { t } = useTranslation();
    const { formatNumber, formatRecentTime } = useFormat();
    const name = run.dungeonName || t('character.mythicPlus.unknownDungeon');
    const result = t(run.timed ? 'character.mythicPlus.timed' : 'character.mythicPlus.overTime');
    const duration = formatRunDuration(run.durationMs);
    const score = formatNumber(Math.round(run.score));
    const label = t('character.mythicPlus.runLabel', { name, level: run.keyLevel, result, duration, score });

    return (
        <CardRow label={label} style={rowStyles.compact} {...position}>
            <GameIcon glyph={glyph} size={ICON_SIZE} />
            <View style={rowStyles.texts}>
                <Text weight='medium' numberOfLines={2}>
                    {name}
                </Text>
                <Text variant='caption' color={colors.textSecondary}>
                    <Text color={run.timed ? colors.positive : colors.negative}>{result}</Text>
                    {` · ${duration}`}
                    {showTime && ` · ${formatRecentTime(run.completedAt)}`}
                </Text>
            </View>
            <View style={rowStyles.trailing}>
                <Text variant='heading' color={run.timed ? colors.dungeons : colors.textSecondary}>
                    {`+${run.keyLevel}`}
                </Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {score}
                </Text>
            </View>
        </CardRow>
    );
}

/**
 * A dungeon without a run this season. It also accepts the position props of CardRow.
 *
 * @param {{dungeon: {id: number, name: string}, glyph: string}} props
 */
export function UnplayedDungeonRow({ dungeon, glyph, ...position }) {
    return (
        <CardRow style={rowStyles.compact} {...position}>
            <GameIcon glyph={glyph} color={colors.textSecondary} size={ICON_SIZE} />
            <Text weight='medium' color={colors.textSecondary} style={rowStyles.fill}>
                {dungeon.name}
            </Text>
        </CardRow>
    );
}
