import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, qualityColors, spacing } from 'assets/theme';
import { Card } from 'ui/components/Card';
import { useFormat } from 'ui/hooks/useFormat';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { SectionView } from 'ui/screens/Character/SectionView';
import { TabSkeleton } from 'ui/screens/Character/TabSkeleton';
import { GameIcon } from 'ui/widgets/GameIcon';

const GROUP_APPEARANCES = {
    general: { glyph: 'hearts', color: colors.positive },
    attributes: { glyph: 'muscle-up', color: colors.accentPink },
    melee: { glyph: 'crossed-swords', color: colors.raid },
    ranged: { glyph: 'bow-arrow', color: colors.gold },
    spell: { glyph: 'magic-swirl', color: colors.accent },
    defense: { glyph: 'round-shield', color: colors.violet },
    resistances: { glyph: 'magic-palm', color: qualityColors.RARE }
};

const RESISTANCE_APPEARANCES = {
    arcane: { glyph: 'magic-swirl', color: colors.accentPink },
    fire: { glyph: 'flame', color: colors.raid },
    frost: { glyph: 'snowflake-2', color: colors.accent },
    nature: { glyph: 'oak-leaf', color: colors.positive },
    shadow: { glyph: 'moon', color: colors.violet }
};

/**
 * A Forever character's stats, one card a group.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function StatsTab({ query }) {
    return (
        <SectionView query={query} name='stats' glyph='muscle-up' skeleton={<TabSkeleton />}>
            {(groups) => groups.map((group) => <StatGroupCard key={group.id} group={group} />)}
        </SectionView>
    );
}

function StatGroupCard({ group }) {
    const { t } = useTranslation();
    const { glyph, color } = GROUP_APPEARANCES[group.id];
    const isResistances = group.id === 'resistances';
    const Cell = isResistances ? ResistanceCell : StatCell;

    return (
        <Card style={styles.card}>
            <View style={rowStyles.line}>
                <Glyph name={glyph} size={20} color={color} />
                <Text variant='heading' role='heading'>
                    {t(`character.statGroups.${group.id}`)}
                </Text>
            </View>
            <View style={styles.grid}>
                {group.stats.map((stat) => (
                    <Cell key={stat.id} stat={stat} name={stat.name || t(`character.stats.${stat.id}`)} />
                ))}
            </View>
        </Card>
    );
}

function formatStatValue({ format, value, maxValue }, { formatNumber, formatPercent }) {
    switch (format) {
        case 'percent':
            return formatPercent(value / 100);
        case 'range':
            return `${formatNumber(Math.floor(value))}–${formatNumber(Math.ceil(maxValue))}`;
        case 'decimal':
            return formatNumber(value, 2);
        default:
            return formatNumber(Math.round(value));
    }
}

function StatCell({ stat, name }) {
    const formatter = useFormat();
    const value = formatStatValue(stat, formatter);

    return (
        <View accessible aria-label={`${name} ${value}`} style={styles.statCell}>
            <Text variant='heading'>
                {value}
                {stat.bonus > 0 && (
                    <Text variant='micro' color={colors.positive}>{` (+${formatter.formatNumber(stat.bonus)})`}</Text>
                )}
            </Text>
            <Text variant='caption' color={colors.textSecondary}>
                {name}
            </Text>
        </View>
    );
}

function ResistanceCell({ stat, name }) {
    const value = formatStatValue(stat, useFormat());

    return (
        <View accessible aria-label={`${name} ${value}`} style={styles.resistanceCell}>
            <GameIcon size={36} {...RESISTANCE_APPEARANCES[stat.id]} />
            <Text variant='heading' color={stat.value === 0 ? colors.textSecondary : colors.text}>
                {value}
            </Text>
            <Text variant='micro' color={colors.textSecondary}>
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
    statCell: { width: '33.3%', paddingRight: spacing.xs },
    resistanceCell: { flex: 1, alignItems: 'center', gap: 2 }
});
