import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/linear/lock-keyhole-minimalistic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import {
    formatSlotName,
    getItemMediaKind,
    getQualityColor,
    getSlotGlyph
} from 'ui/screens/Character/gear/itemAppearance';
import { rowStyles } from 'ui/screens/Character/rowStyles';
import { GameIcon } from 'ui/widgets/GameIcon';

/**
 * The stat sheet of one item. It is closed while `item` is undefined.
 *
 * @param {{item?: import('domain/gear').GearItem, line: string, onClose: () => void}} props
 */
export function ItemSheet({ item, line, onClose }) {
    return (
        <BottomSheet visible={Boolean(item)} label={item?.name} onClose={onClose}>
            {item && <ItemDetails item={item} mediaKind={getItemMediaKind(line)} />}
        </BottomSheet>
    );
}

function ItemDetails({ item, mediaKind }) {
    const { t } = useTranslation();
    const { properties, stats, effects, enchant, isEnchantMissing, sockets, set } = item;

    return (
        <>
            <ItemHeading item={item} mediaKind={mediaKind} />
            <Panel title={t('character.gear.sheet.stats')}>
                {properties.length > 0 && <Text color={colors.textSecondary}>{properties.join(' · ')}</Text>}
                {stats.map((stat, index) => (
                    <StatLine key={index} stat={stat} />
                ))}
                {effects.map((effect, index) => (
                    <Text key={index} color={colors.positive}>
                        {effect}
                    </Text>
                ))}
                {properties.length + stats.length + effects.length === 0 && (
                    <Text color={colors.textSecondary}>{t('character.gear.sheet.noStats')}</Text>
                )}
            </Panel>
            {(enchant !== null || isEnchantMissing) && (
                <Panel title={t('character.gear.sheet.enchant')}>
                    <Text weight='medium' color={isEnchantMissing ? colors.warning : colors.positive}>
                        {isEnchantMissing ? t('character.gear.noEnchant') : enchant || t('character.gear.enchanted')}
                    </Text>
                </Panel>
            )}
            {sockets.length > 0 && (
                <Panel title={t('character.gear.sheet.gems')}>
                    {sockets.map((socket, index) => (
                        <SocketLine key={index} socket={socket} mediaKind={mediaKind} />
                    ))}
                </Panel>
            )}
            {set && (
                <Panel title={t('character.gear.sheet.set')}>
                    <Text weight='semibold' color={colors.gold}>
                        {`${set.name} (${set.equippedCount}/${set.itemCount})`}
                    </Text>
                    {set.bonuses.map((bonus, index) => (
                        <SetBonusLine key={index} bonus={bonus} />
                    ))}
                </Panel>
            )}
        </>
    );
}

function ItemHeading({ item, mediaKind }) {
    const { t } = useTranslation();
    const color = getQualityColor(item.quality);
    const qualityName = t(`character.gear.qualities.${item.quality}`, { defaultValue: '' });

    return (
        <View style={styles.heading}>
            <GameIcon kind={mediaKind} id={item.itemId} glyph={getSlotGlyph(item.slot)} color={color} size={56} />
            <View style={rowStyles.texts}>
                <Text variant='heading' role='heading' color={color}>
                    {item.name}
                </Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {[qualityName, formatSlotName(item, t), item.typeName, item.subtitle].filter(Boolean).join(' · ')}
                </Text>
            </View>
            {item.itemLevel !== null && (
                <View accessible style={rowStyles.trailing}>
                    <Text variant='title'>{item.itemLevel}</Text>
                    <Text variant='micro' color={colors.textSecondary}>
                        {t('character.itemLevel')}
                    </Text>
                </View>
            )}
        </View>
    );
}

function Panel({ title, children }) {
    return (
        <View style={styles.panel}>
            <Text variant='section' role='heading' color={colors.textSecondary} style={styles.panelTitle}>
                {title}
            </Text>
            {children}
        </View>
    );
}

function StatLine({ stat }) {
    const { t } = useTranslation();

    if (stat.isActive) {
        return <Text weight='medium'>{stat.text}</Text>;
    }
    return (
        <View accessible style={rowStyles.line}>
            <Text color={colors.textSecondary} style={rowStyles.fill}>
                {stat.text}
            </Text>
            <Text variant='micro' color={colors.textSecondary}>
                {t('character.gear.sheet.inactive')}
            </Text>
        </View>
    );
}

function SocketLine({ socket: { name, gem }, mediaKind }) {
    const { t } = useTranslation();

    return (
        <View accessible style={rowStyles.line}>
            <GameIcon
                kind={mediaKind}
                id={gem?.itemId}
                glyph='cut-diamond'
                color={gem ? colors.accent : colors.warning}
                size={34}
            />
            <View style={rowStyles.texts}>
                <Text weight='medium' color={gem ? colors.text : colors.warning}>
                    {gem ? gem.name : t('character.gear.emptySocket')}
                </Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {gem?.effect || name}
                </Text>
            </View>
        </View>
    );
}

function SetBonusLine({ bonus: { requiredCount, text, isActive } }) {
    const { t } = useTranslation();
    const pieces = t('character.gear.sheet.pieces', { count: requiredCount });
    const state = t(isActive ? 'character.gear.sheet.active' : 'character.gear.sheet.inactive');
    const color = isActive ? colors.positive : colors.textSecondary;

    return (
        <View accessible aria-label={`${pieces}, ${state}, ${text}`} style={styles.bonus}>
            <Icon icon={isActive ? CheckCircleIcon : LockKeyholeMinimalisticIcon} size={17} color={color} />
            <Text variant='caption' color={isActive ? colors.text : colors.textSecondary} style={rowStyles.fill}>
                <Text weight='semibold' color={color}>{`${pieces}: `}</Text>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
    panel: { gap: 6, padding: spacing.card, borderRadius: radii.lg, backgroundColor: colors.fill },
    panelTitle: { fontSize: 12 },
    bonus: { flexDirection: 'row', gap: spacing.sm }
});
