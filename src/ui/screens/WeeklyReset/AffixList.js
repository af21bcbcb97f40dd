import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Badge } from 'ui/components/Badge';
import { Banner } from 'ui/components/Banner';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { EmptyState } from 'ui/components/EmptyState';
import { Text } from 'ui/primitives/Text';
import { AffixIcon } from 'ui/widgets/AffixIcon';

/**
 * Each affix with its text and the key levels at which it applies.
 *
 * @param {{affixes: import('api/gamedata').Affix[], isOutdated: boolean}} props
 */
export function AffixList({ affixes, isOutdated }) {
    const { t } = useTranslation();

    if (affixes.length === 0) {
        return (
            <EmptyState
                compact
                glyph='hourglass'
                title={t('reset.affixes.emptyTitle')}
                message={t('reset.affixes.emptyMessage')}
            />
        );
    }
    return (
        <>
            {isOutdated && <Banner tone='info' message={t('reset.affixes.outdated')} />}
            <View>
                {affixes.map((affix, index) => (
                    <CardRow key={affix.id} style={styles.row} {...getRowPosition(index, affixes.length)}>
                        <AffixIcon affixId={affix.id} />
                        <View style={styles.details}>
                            <View style={styles.titleLine}>
                                <Text weight='semibold' style={styles.name}>
                                    {affix.name}
                                </Text>
                                <Badge
                                    label={t(affix.maxLevel ? 'reset.affixes.levelRange' : 'reset.affixes.fromLevel', {
                                        from: affix.startingLevel,
                                        to: affix.maxLevel
                                    })}
                                />
                            </View>
                            <Text variant='caption' color={colors.textSecondary}>
                                {affix.description}
                            </Text>
                        </View>
                    </CardRow>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    details: { flex: 1, gap: spacing.xs },
    titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    name: { flex: 1 }
});
