import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { CardRow } from 'ui/components/CardRow';
import { ProgressBar } from 'ui/components/ProgressBar';
import { Text } from 'ui/primitives/Text';
import { RowGroup } from 'ui/screens/Character/RowGroup';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { SectionView } from 'ui/screens/Character/SectionView';
import { GameIcon } from 'ui/widgets/GameIcon';

/** Keyed by the publisher's profession id. */
const PROFESSION_GLYPHS = {
    129: 'bandage-roll',
    164: 'anvil-impact',
    165: 'leather-vest',
    171: 'round-bottom-flask',
    182: 'herbs-bundle',
    185: 'cooking-pot',
    186: 'mining',
    197: 'sewing-needle',
    202: 'gears',
    333: 'magic-swirl',
    356: 'fishing-pole',
    393: 'animal-hide'
};

/**
 * A Forever character's primary and secondary professions.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function ProfessionsTab({ query }) {
    const { t } = useTranslation();
    const rowProps = {
        getKey: (profession) => profession.id,
        renderRow: (profession, position) => <ProfessionRow profession={profession} {...position} />
    };

    return (
        <SectionView query={query} name='professions' glyph='anvil-impact'>
            {(professions) => (
                <>
                    <RowGroup
                        title={t('character.professions.primary')}
                        items={professions.filter((profession) => profession.isPrimary)}
                        {...rowProps}
                    />
                    <RowGroup
                        title={t('character.professions.secondary')}
                        items={professions.filter((profession) => !profession.isPrimary)}
                        {...rowProps}
                    />
                </>
            )}
        </SectionView>
    );
}

function ProfessionRow({ profession, ...position }) {
    const { t } = useTranslation();
    const { id, name, isPrimary, skill, max, recipeCount } = profession;
    const color = isPrimary ? colors.gold : colors.accent;
    const recipes = recipeCount > 0 && t('character.professions.recipes', { count: recipeCount });
    const skillLabel = max > 0 ? t('character.valueOfMax', { value: skill, max }) : String(skill);

    return (
        <CardRow label={[name, skillLabel, recipes].filter(Boolean).join(', ')} {...position}>
            <GameIcon glyph={PROFESSION_GLYPHS[id] ?? 'spell-book'} color={color} />
            <View style={rowStyles.textsWithBar}>
                <View style={rowStyles.line}>
                    <View style={[rowStyles.wrappingLine, rowStyles.fill]}>
                        <Text weight='semibold'>{name}</Text>
                        {recipes && (
                            <Text variant='caption' color={colors.textSecondary}>
                                {recipes}
                            </Text>
                        )}
                    </View>
                    <Text variant='caption' color={colors.textSecondary}>
                        <Text variant='body' weight='semibold' color={colors.text}>
                            {skill}
                        </Text>
                        {max > 0 && ` / ${max}`}
                    </Text>
                </View>
                {max > 0 && <ProgressBar progress={skill / max} color={color} />}
            </View>
        </CardRow>
    );
}
