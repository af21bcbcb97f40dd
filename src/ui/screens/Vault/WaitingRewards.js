import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { getWaitingSlotCount } from 'domain/vault';
import { Button } from 'ui/components/Button';
import { Card } from 'ui/components/Card';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';
import { getClassColor } from 'ui/widgets/classAppearance';
import { sectionStyles } from './styles';

const COLLAPSED_CHIP_COUNT = 12;

/**
 * The characters that earned a reward last week and have not been played since.
 *
 * @param {{characters: import('api/characters').Character[]}} props
 */
export function WaitingRewards({ characters }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const rewarded = characters.filter(({ vault }) => getWaitingSlotCount(vault) > 0);
    if (rewarded.length === 0) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <Glyph name='open-treasure-chest' size={34} color={colors.gold} />
                <View style={sectionStyles.fill}>
                    <Text variant='heading' role='heading'>
                        {t('vault.waiting.title')}
                    </Text>
                    <Text variant='caption' color={colors.textSecondary}>
                        {t('vault.waiting.hint')}
                    </Text>
                </View>
            </View>
            <View style={styles.chips}>
                {(isExpanded ? rewarded : rewarded.slice(0, COLLAPSED_CHIP_COUNT)).map((character) => (
                    <RewardChip key={character.id} character={character} />
                ))}
            </View>
            {rewarded.length > COLLAPSED_CHIP_COUNT && (
                <Button
                    variant='text'
                    label={t(isExpanded ? 'vault.showLess' : 'vault.waiting.showAll', { count: rewarded.length })}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
        </Card>
    );
}

function RewardChip({ character: { name, classId, vault } }) {
    const { t } = useTranslation();
    const count = getWaitingSlotCount(vault);
    return (
        <View accessible aria-label={`${name}, ${t('vault.slotsLastWeek', { count })}`} style={styles.chip}>
            <Text variant='caption' weight='semibold' color={getClassColor(classId)}>
                {name}
            </Text>
            <Text variant='caption' weight='medium' color={colors.gold}>
                {t('vault.waiting.slots', { count })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, borderColor: withAlpha(colors.gold, 0.45) },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    chip: {
        flexDirection: 'row',
        gap: 6,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.pill,
        backgroundColor: colors.track
    }
});
