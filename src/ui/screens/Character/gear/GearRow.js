import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { countEmptySockets } from 'domain/gear';
import { CardRow } from 'ui/components/CardRow';
import { Text } from 'ui/primitives/Text';
import {
    formatSlotName,
    getItemMediaKind,
    getQualityColor,
    getSlotGlyph
} from 'ui/screens/Character/gear/itemAppearance';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { GameIcon } from 'ui/widgets/GameIcon';

const ICON_SIZE = 40;

/**
 * An equipped item with its enchant and warnings. It also accepts the position props of CardRow.
 *
 * @param {{item: import('domain/gear').GearItem, line: string, onPress: () => void}} props
 */
export function GearRow({ item, line, onPress, ...position }) {
    const { t } = useTranslation();
    const color = getQualityColor(item.quality);
    const slotName = formatSlotName(item, t);
    const notes = [
        item.isEnchantMissing && { text: t('character.gear.noEnchant'), color: colors.warning },
        countEmptySockets(item) > 0 && { text: t('character.gear.emptySocket'), color: colors.warning },
        item.enchant !== null && { text: item.enchant || t('character.gear.enchanted'), color: colors.positive }
    ].filter(Boolean);
    const itemLevelLabel = item.itemLevel && t('character.gear.itemLevel', { itemLevel: item.itemLevel });
    const label = [slotName, item.name, itemLevelLabel, ...notes.map((note) => note.text)].filter(Boolean).join(', ');

    return (
        <CardRow label={label} onPress={onPress} style={rowStyles.compact} {...position}>
            <GameIcon
                kind={getItemMediaKind(line)}
                id={item.itemId}
                glyph={getSlotGlyph(item.slot)}
                color={color}
                size={ICON_SIZE}
            />
            <View style={rowStyles.texts}>
                <Text weight='medium' color={color} numberOfLines={2}>
                    {item.name}
                </Text>
                <Text variant='caption' color={colors.textSecondary} numberOfLines={2}>
                    {slotName}
                    {notes.map((note) => (
                        <Text key={note.text}>
                            {' · '}
                            <Text color={note.color}>{note.text}</Text>
                        </Text>
                    ))}
                </Text>
            </View>
            {item.itemLevel !== null && <Text variant='heading'>{item.itemLevel}</Text>}
        </CardRow>
    );
}

/**
 * A slot without an item. It also accepts the position props of CardRow.
 *
 * @param {{slot: string}} props
 */
export function EmptySlotRow({ slot, ...position }) {
    const { t } = useTranslation();
    const slotName = formatSlotName({ slot }, t);

    return (
        <CardRow label={`${slotName}, ${t('character.gear.emptySlot')}`} style={rowStyles.compact} {...position}>
            <GameIcon glyph={getSlotGlyph(slot)} color={colors.textSecondary} size={ICON_SIZE} style={styles.dimmed} />
            <View style={rowStyles.texts}>
                <Text color={colors.textSecondary}>{t('character.gear.emptySlot')}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {slotName}
                </Text>
            </View>
        </CardRow>
    );
}

const styles = StyleSheet.create({
    dimmed: { opacity: 0.4 }
});
