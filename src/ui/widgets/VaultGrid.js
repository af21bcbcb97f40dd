import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { SLOTS_PER_ROW, SLOTS_PER_VAULT, VAULT_ROW_NAMES } from 'domain/vault';
import { UnlockGlow } from 'ui/widgets/UnlockGlow';

const SLOT_INDEXES = Array.from({ length: SLOTS_PER_ROW }, (_, index) => index);

/**
 * A vault as a 3 by 3 grid: raid, dungeons and world from top to bottom.
 *
 * @param {object} props
 * @param {import('domain/vault').VaultStatus | null} [props.vault] Without it the grid is an empty placeholder.
 * @param {number} [props.cellSize]
 */
export function VaultGrid({ vault, cellSize = 11 }) {
    const { t } = useTranslation();
    const gap = Math.round(cellSize / 4);
    const radius = cellSize * 0.3;
    const accessibilityProps = vault && {
        accessible: true,
        role: 'img',
        'aria-label': t('vault.slotsUnlockedLabel', { unlocked: vault.slotsUnlocked, total: SLOTS_PER_VAULT })
    };
    return (
        <View style={{ gap }} {...accessibilityProps}>
            {VAULT_ROW_NAMES.map((rowName) => (
                <View key={rowName} style={[styles.row, { gap }]}>
                    {SLOT_INDEXES.map((slotIndex) => {
                        const isUnlocked = vault?.rows[rowName].slots[slotIndex].isUnlocked ?? false;
                        const backgroundColor = isUnlocked ? colors[rowName] : colors.fillStrong;
                        return (
                            <View
                                key={slotIndex}
                                style={{ width: cellSize, height: cellSize, borderRadius: radius, backgroundColor }}
                            >
                                <UnlockGlow isUnlocked={isUnlocked} color={colors[rowName]} radius={radius} />
                            </View>
                        );
                    })}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' }
});
