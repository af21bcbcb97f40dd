import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from 'assets/theme';
import { isRowEditable } from 'domain/vault';
import { Button } from 'ui/components/Button';
import { Card } from 'ui/components/Card';
import { Glyph } from 'ui/primitives/Glyph';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { formatRowCount } from 'ui/widgets/vaultText';
import { describeSlots, SlotTiles } from './SlotTiles';
import { useRowAccuracy } from './useRowAccuracy';

const ROW_GLYPHS = { raid: 'dragon-head', dungeons: 'dungeon-gate', world: 'compass' };

/**
 * One row of a vault: its three slots, how sure its count is, and the way to edit it.
 *
 * @param {object} props
 * @param {import('domain/vault').VaultStatus} props.vault
 * @param {import('domain/vault').VaultRowName} props.rowName
 * @param {() => void} props.onOpen
 * @param {() => void} props.onEdit
 */
export function RowCard({ vault, rowName, onOpen, onEdit }) {
    const { t } = useTranslation();
    const accuracy = useRowAccuracy(vault, rowName);
    const row = vault.rows[rowName];
    const title = t(`vault.rows.${rowName}`);
    const countText = formatRowCount(t, rowName, row);

    return (
        <Card padded={false}>
            <Touchable label={`${title}, ${countText}. ${describeSlots(t, row)}`} onPress={onOpen} style={styles.body}>
                <View style={styles.line}>
                    <Glyph name={ROW_GLYPHS[rowName]} size={20} color={colors[rowName]} />
                    <Text variant='heading' style={styles.fill}>
                        {title}
                    </Text>
                    <Text variant='caption' color={colors.textSecondary}>
                        {countText}
                    </Text>
                    <Icon icon={AltArrowRightIcon} size={16} color={colors.textSecondary} />
                </View>
                <SlotTiles row={row} color={colors[rowName]} />
            </Touchable>
            <View style={[styles.line, styles.footer]}>
                <Icon icon={accuracy.icon} size={16} color={accuracy.color} />
                <Text variant='caption' color={colors.textSecondary} style={[styles.fill, styles.accuracy]}>
                    {accuracy.label}
                </Text>
                {isRowEditable(row) && (
                    <Button
                        variant='text'
                        label={t('vault.edit.action')}
                        accessibilityLabel={t('vault.edit.title', { row: title })}
                        onPress={onEdit}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
    footer: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    accuracy: { paddingVertical: spacing.xs }
});
