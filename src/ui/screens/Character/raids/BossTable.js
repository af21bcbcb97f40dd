import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { UnreadIcon } from '@solar-icons/react-native/linear/unread';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { describeDifficulty } from 'ui/screens/Character/raids/difficulties';
import { rowStyles } from 'ui/screens/Character/rowStyles';

/**
 * The bosses of a raid, with one column for each difficulty.
 *
 * @param {{raid: import('api/schema').components['schemas']['Raid'], weekStart: number}} props
 */
export function BossTable({ raid, weekStart }) {
    const { t } = useTranslation();
    const columns = raid.progress.map((progress) => ({ ...progress, ...describeDifficulty(progress, t) }));
    const unlistedCount = Math.max(0, ...raid.progress.map((progress) => progress.total)) - raid.bosses.length;

    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.row}>
                <Text variant='micro' color={colors.textSecondary} style={rowStyles.fill}>
                    {t('character.raids.boss')}
                </Text>
                {columns.map(({ difficulty, color, shortName }) => (
                    <View key={difficulty} style={styles.cell}>
                        <Text variant='micro' weight='semibold' color={color} numberOfLines={1}>
                            {shortName}
                        </Text>
                    </View>
                ))}
            </View>
            {raid.bosses.map((boss) => (
                <BossRow key={boss.id} boss={boss} columns={columns} weekStart={weekStart} />
            ))}
            {unlistedCount > 0 && (
                <Text variant='caption' color={colors.textSecondary}>
                    {t('character.raids.unlistedBosses', { count: unlistedCount })}
                </Text>
            )}
            <View aria-hidden style={[rowStyles.wrappingLine, styles.legend]}>
                <KillMark state='thisWeek' color={colors.textSecondary} />
                <Text variant='micro' color={colors.textSecondary}>
                    {t('character.raids.killStates.thisWeek')}
                </Text>
                <KillMark state='earlier' color={colors.textSecondary} />
                <Text variant='micro' color={colors.textSecondary}>
                    {t('character.raids.killStates.earlier')}
                </Text>
            </View>
        </View>
    );
}

function getKillState(boss, difficulty, weekStart) {
    const kill = boss.kills.find((candidate) => candidate.difficulty === difficulty);
    if (!kill) {
        return 'never';
    }
    return kill.lastKillAt >= weekStart ? 'thisWeek' : 'earlier';
}

function BossRow({ boss, columns, weekStart }) {
    const { t } = useTranslation();
    const cells = columns.map((column) => ({ ...column, state: getKillState(boss, column.difficulty, weekStart) }));
    const cellLabels = cells.map(({ name, state }) => `${name}: ${t(`character.raids.killStates.${state}`)}`);

    return (
        <View accessible aria-label={[boss.name, ...cellLabels].join(', ')} style={styles.row}>
            <Text
                variant='caption'
                weight='medium'
                color={boss.kills.length > 0 ? colors.text : colors.textSecondary}
                style={rowStyles.fill}
            >
                {boss.name}
            </Text>
            {cells.map(({ difficulty, state, color }) => (
                <View key={difficulty} style={styles.cell}>
                    <KillMark state={state} color={color} />
                </View>
            ))}
        </View>
    );
}

function KillMark({ state, color }) {
    if (state === 'never') {
        return <View style={styles.dot} />;
    }
    return <Icon icon={state === 'thisWeek' ? CheckCircleIcon : UnreadIcon} size={20} color={color} />;
}

const styles = StyleSheet.create({
    table: {
        gap: spacing.xs,
        marginHorizontal: spacing.card,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
        borderTopWidth: 1,
        borderColor: colors.border
    },
    row: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
    cell: { width: 34, alignItems: 'center' },
    dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
    legend: { marginTop: spacing.xs, columnGap: 6 }
});
