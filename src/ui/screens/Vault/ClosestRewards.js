import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { getClosestRewards } from 'domain/vault';
import { Badge } from 'ui/components/Badge';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';
import { CharacterIcon } from 'ui/widgets/CharacterIcon';
import { sectionStyles } from './styles';

const COLLAPSED_ROW_COUNT = 3;
const EXPANDED_ROW_COUNT = 12;

/** It sets the height of a row, which the skeleton matches. */
export const REWARD_ICON_SIZE = 38;

/**
 * The slots that need the fewest activities, across all characters.
 *
 * @param {object} props
 * @param {import('api/characters').Character[]} props.characters
 * @param {(character: import('api/characters').Character) => void} props.onOpenCharacter
 */
export function ClosestRewards({ characters, onOpenCharacter }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const rewards = getClosestRewards(characters);
    const visibleRewards = rewards.slice(0, isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT);

    return (
        <View style={sectionStyles.section}>
            <SectionTitle
                title={t('vault.closest.title')}
                actionLabel={t(isExpanded ? 'vault.showLess' : 'vault.closest.showMore')}
                onAction={rewards.length > COLLAPSED_ROW_COUNT ? () => setIsExpanded(!isExpanded) : undefined}
            />
            <View>
                {visibleRewards.map((reward, index) => (
                    <RewardRow
                        key={`${reward.character.id}/${reward.rowName}`}
                        reward={reward}
                        onPress={() => onOpenCharacter(reward.character)}
                        {...getRowPosition(index, visibleRewards.length)}
                    />
                ))}
                {rewards.length === 0 && (
                    <CardRow isFirst isLast>
                        <Glyph name='open-treasure-chest' size={REWARD_ICON_SIZE} color={colors.gold} />
                        <RowTitles title={t('vault.closest.complete')} caption={t('vault.closest.completeMessage')} />
                    </CardRow>
                )}
            </View>
        </View>
    );
}

function RewardRow({ reward: { character, rowName, count, remainingCount }, ...rowProps }) {
    const { t } = useTranslation();
    const title = t(`vault.closest.${rowName}`, { count: remainingCount });
    return (
        <CardRow label={`${title}, ${character.name}`} {...rowProps}>
            <CharacterIcon character={character} size={REWARD_ICON_SIZE} />
            <RowTitles title={title} caption={`${character.name} · ${character.realmName}`} />
            <Badge label={`${count} / ${count + remainingCount}`} color={colors[rowName]} />
        </CardRow>
    );
}

function RowTitles({ title, caption }) {
    return (
        <View style={sectionStyles.fill}>
            <Text weight='semibold'>{title}</Text>
            <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
                {caption}
            </Text>
        </View>
    );
}
