import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { AltArrowUpIcon } from '@solar-icons/react-native/linear/alt-arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { countWeekKills, findBestProgress } from 'domain/raids';
import { CardRow } from 'ui/components/CardRow';
import { ProgressBar } from 'ui/components/ProgressBar';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { BossTable } from 'ui/screens/Character/raids/BossTable';
import { describeDifficulty } from 'ui/screens/Character/raids/difficulties';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { GameIcon } from 'ui/widgets/GameIcon';

const RAID_GLYPHS = ['dragon-head', 'crowned-skull', 'octopus', 'castle', 'death-skull'];

/**
 * A raid that expands to its bosses. One of this season shows every difficulty even while collapsed.
 * It also accepts the position props of CardRow.
 *
 * @param {{raid: import('api/schema').components['schemas']['Raid'], weekStart: number}} props
 */
export function RaidCard({ raid, weekStart, ...position }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const bestProgress = findBestProgress(raid);
    const weekKillCount = countWeekKills([raid], weekStart);

    return (
        <CardRow style={styles.card} {...position}>
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
                <View style={styles.heading}>
                    <GameIcon
                        glyph={RAID_GLYPHS[raid.raidId % RAID_GLYPHS.length]}
                        color={raid.isCurrentSeason ? colors.raid : colors.violet}
                        size={40}
                    />
                    <View style={rowStyles.texts}>
                        <Text weight='semibold'>{raid.name}</Text>
                        <Text variant='caption' color={colors.textSecondary}>
                            {bestProgress
                                ? `${bestProgress.killed}/${bestProgress.total} ${describeDifficulty(bestProgress, t).name}`
                                : t('character.raids.noKills')}
                            {weekKillCount > 0 && (
                                <>
                                    {' · '}
                                    <Text color={colors.positive}>
                                        {t('character.raids.weekKills', { count: weekKillCount })}
                                    </Text>
                                </>
                            )}
                        </Text>
                    </View>
                    <Icon
                        icon={isExpanded ? AltArrowUpIcon : AltArrowDownIcon}
                        size={18}
                        color={colors.textSecondary}
                    />
                </View>
                {(raid.isCurrentSeason || isExpanded) && (
                    <View style={styles.difficulties}>
                        {raid.progress.map((progress) => (
                            <DifficultyProgress key={progress.difficulty} progress={progress} />
                        ))}
                    </View>
                )}
            </Touchable>
            {isExpanded && <BossTable raid={raid} weekStart={weekStart} />}
        </CardRow>
    );
}

function DifficultyProgress({ progress }) {
    const { t } = useTranslation();
    const { killed, total } = progress;
    const { color, name } = describeDifficulty(progress, t);

    return (
        <View style={styles.difficulty}>
            <View style={rowStyles.line}>
                <Text variant='caption' color={colors.textSecondary} numberOfLines={1} style={rowStyles.fill}>
                    {name}
                </Text>
                <Text weight='semibold' color={killed > 0 ? colors.text : colors.textSecondary}>
                    {`${killed}/${total}`}
                </Text>
            </View>
            <ProgressBar
                progress={killed / total}
                color={color}
                label={t('character.raids.progressLabel', { name, killed, total })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
    summary: { gap: spacing.md, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    difficulties: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        rowGap: spacing.sm,
        paddingBottom: spacing.xs
    },
    difficulty: { width: '47.5%', gap: 2 }
});
