import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { Badge } from 'ui/components/Badge';
import { CardRow } from 'ui/components/CardRow';
import { ProgressBar } from 'ui/components/ProgressBar';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { SectionListView } from 'ui/screens/Character/SectionListView';

/** Indexed by tier, from Hated to Exalted. */
const TIER_COLORS = [
    colors.negative,
    colors.negative,
    colors.raid,
    colors.warning,
    colors.positive,
    colors.positive,
    colors.positive,
    colors.accent
];

/** A Forever character's standing with each faction, highest first. It passes its props to SectionListView. */
export function ReputationTab(listProps) {
    return (
        <SectionListView
            name='reputations'
            glyph='shaking-hands'
            listGroups={(reputations) => [{ key: 'reputations', data: reputations }]}
            getKey={(reputation) => reputation.factionId}
            renderRow={(reputation, position) => <ReputationRow reputation={reputation} {...position} />}
            {...listProps}
        />
    );
}

function ReputationRow({ reputation: { faction, standing, tier, value, max }, ...position }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const color = TIER_COLORS[tier] ?? colors.violet;
    // A standing with nothing left to earn has a max of 0.
    const isComplete = max === 0;
    const figures = { value: formatNumber(value), max: formatNumber(max) };
    const progressLabel = isComplete ? t('character.reputation.complete') : t('character.valueOfMax', figures);

    return (
        <CardRow label={`${faction}, ${standing}, ${progressLabel}`} {...position}>
            <View style={rowStyles.textsWithBar}>
                <View style={rowStyles.line}>
                    <View style={[rowStyles.wrappingLine, rowStyles.fill]}>
                        <Text weight='semibold' style={rowStyles.shrink}>
                            {faction}
                        </Text>
                        {Boolean(standing) && <Badge label={standing} color={color} />}
                    </View>
                    <Text variant='caption' color={colors.textSecondary}>
                        {isComplete ? progressLabel : `${figures.value} / ${figures.max}`}
                    </Text>
                </View>
                <ProgressBar progress={isComplete ? 1 : value / max} color={color} />
            </View>
        </CardRow>
    );
}
