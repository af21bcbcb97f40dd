import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/linear/lock-keyhole-minimalistic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { ProgressBar } from 'ui/components/ProgressBar';
import { Glyph } from 'ui/primitives/Glyph';
import { Gradient } from 'ui/primitives/Gradient';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { UnlockGlow } from 'ui/widgets/UnlockGlow';
import { formatGrade, formatItemLevel } from 'ui/widgets/vaultText';

/**
 * Returns what SlotTiles shows, for screen readers.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('domain/vault').VaultRow} row
 */
export function describeSlots(t, row) {
    const describeSlot = (slot, index) => {
        const values = { ...slot, number: index + 1, progress: row.count, grade: formatGrade(t, slot) };
        if (!slot.isUnlocked) {
            return t('vault.slot.lockedLabel', values);
        }
        return t(slot.itemLevel ? 'vault.slot.rewardLabel' : 'vault.slot.unlockedLabel', values);
    };
    return row.slots.map(describeSlot).join('. ');
}

/**
 * A row's three slots, each with its reward or its progress.
 *
 * @param {{row: Pick<import('domain/vault').VaultRow, 'count' | 'slots'>, color: string}} props
 */
export function SlotTiles({ row, color }) {
    return (
        <View aria-hidden style={styles.tiles}>
            {row.slots.map((slot) => (
                <View
                    key={slot.threshold}
                    style={[styles.tile, slot.isUnlocked ? { borderColor: withAlpha(color, 0.75) } : styles.lockedTile]}
                >
                    <UnlockGlow isUnlocked={slot.isUnlocked} color={color} radius={radii.md} />
                    {slot.isUnlocked ? (
                        <SlotReward slot={slot} color={color} />
                    ) : (
                        <SlotProgress count={row.count} threshold={slot.threshold} color={color} />
                    )}
                </View>
            ))}
        </View>
    );
}

function SlotReward({ slot, color }) {
    const { t } = useTranslation();
    return (
        <>
            <Gradient colors={[withAlpha(color, 0.34), withAlpha(color, 0.08)]} direction='diagonal' radius={11} />
            <Glyph name='open-treasure-chest' size={22} color={color} />
            {slot.itemLevel ? (
                <Text variant='heading' weight='bold'>
                    {formatItemLevel(t, slot)}
                </Text>
            ) : (
                <Text weight='semibold'>{t('vault.slot.unlocked')}</Text>
            )}
            <Text variant='micro' align='center'>
                {formatGrade(t, slot)}
            </Text>
        </>
    );
}

function SlotProgress({ count, threshold, color }) {
    return (
        <>
            <Icon icon={LockKeyholeMinimalisticIcon} size={18} color={colors.textSecondary} />
            <Text variant='caption' color={colors.textSecondary} style={styles.progressText}>
                {count} / {threshold}
            </Text>
            <ProgressBar progress={count / threshold} color={color} style={styles.progressBar} />
        </>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        minHeight: 78,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 6,
        paddingHorizontal: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.md
    },
    lockedTile: { borderColor: colors.border, backgroundColor: withAlpha(colors.background, 0.45) },
    progressText: { marginVertical: spacing.xs },
    progressBar: { alignSelf: 'stretch', marginHorizontal: spacing.xs }
});
