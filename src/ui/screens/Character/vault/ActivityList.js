import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { findActivityName, groupActivities } from 'domain/vaultActivities';
import { Badge } from 'ui/components/Badge';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { SectionTitle } from 'ui/components/SectionTitle';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { formatGrade, formatItemLevel } from 'ui/widgets/vaultText';

/**
 * The activities that a row counted, best first.
 *
 * @param {{row: import('domain/vault').VaultRow, color: string, content?: import('api/vault').VaultContent}} props
 */
export function ActivityList({ row, color, content }) {
    const { t } = useTranslation();
    const groups = groupActivities(row);
    const hasHiddenKeyLevels = groups.some((group) => group.isMinimum);
    const hasItemLevels = groups.some((group) => group.itemLevel);
    return (
        <>
            <SectionTitle title={t('vault.sheet.counted')} detail={hasItemLevels && t('vault.sheet.itemLevel')} />
            <View>
                {groups.map((group, index) => (
                    <ActivityRow
                        key={index}
                        group={group}
                        name={findActivityName(group, content) ?? t(`vault.kinds.${group.kind}`)}
                        color={color}
                        {...getRowPosition(index, groups.length)}
                    />
                ))}
            </View>
            {hasHiddenKeyLevels && (
                <Text variant='caption' color={colors.textSecondary}>
                    {t('vault.sheet.unknownLevels')}
                </Text>
            )}
        </>
    );
}

function ActivityRow({ group, name, color, ...position }) {
    const { t } = useTranslation();
    const { formatWeekdayTime } = useFormat();
    const title = group.count > 1 ? t('vault.repeated', { name, count: group.count }) : name;
    const grade = formatGrade(t, group);
    const itemLevel = group.itemLevel && formatItemLevel(t, group);
    const itemLevelLabel = itemLevel && `${t('vault.sheet.itemLevel')} ${itemLevel}`;
    const detail = [
        group.completedAt && formatWeekdayTime(group.completedAt),
        group.isOverTime && t('vault.sheet.overTime')
    ]
        .filter(Boolean)
        .join(' · ');

    return (
        <CardRow
            label={[title, grade, detail, itemLevelLabel].filter(Boolean).join(', ')}
            style={styles.row}
            {...position}
        >
            <View style={styles.titles}>
                <Text weight='medium'>{title}</Text>
                {Boolean(detail) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {detail}
                    </Text>
                )}
            </View>
            <Badge label={grade} color={group.difficulty || group.level ? color : colors.textSecondary} />
            {Boolean(itemLevel) && (
                <Text weight='semibold' align='right' style={styles.itemLevel}>
                    {itemLevel}
                </Text>
            )}
        </CardRow>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 46, paddingVertical: spacing.sm },
    titles: { flex: 1 },
    itemLevel: { minWidth: 34 }
});
