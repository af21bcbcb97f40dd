import { AddIcon } from '@solar-icons/react-native/linear/add';
import { MinusIcon } from '@solar-icons/react-native/linear/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditVaultCount } from 'api/vault';
import { colors, spacing } from 'assets/theme';
import { getMaxCount } from 'domain/vault';
import { useIsOnline } from 'stores/network';
import { Banner } from 'ui/components/Banner';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { IconButton } from 'ui/components/IconButton';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { Text } from 'ui/primitives/Text';
import { SlotTiles } from './SlotTiles';

/**
 * Raises a row's count for this week, or undoes that, with a preview of the slots.
 *
 * @param {object} props
 * @param {import('domain/vault').VaultStatus} props.vault
 * @param {import('domain/vault').VaultRowName} props.rowName
 * @param {() => void} props.onClose
 */
export function EditCountSheet({ vault, rowName, onClose }) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const isOnline = useIsOnline();
    const row = vault.rows[rowName];
    // The edit belongs to the week in which the sheet opened, so the server refuses it after a reset.
    const [vaultAtOpen] = useState(vault);
    const edit = useEditVaultCount(vaultAtOpen, rowName);
    const [draftCount, setDraftCount] = useState(row.count);

    const count = Math.max(draftCount, row.observedCount);
    const previewSlots = row.slots.map((slot) => ({ ...slot, isUnlocked: count >= slot.threshold }));
    const saveCount = (newCount) => edit.mutate(newCount > row.observedCount ? newCount : null, { onSuccess: onClose });

    return (
        <BottomSheet visible title={t('vault.edit.title', { row: t(`vault.rows.${rowName}`) })} onClose={onClose}>
            <Text color={colors.textSecondary}>{t('vault.edit.hint', { count: row.observedCount })}</Text>
            <View style={styles.stepper}>
                <IconButton
                    icon={MinusIcon}
                    label={t('vault.edit.decrease')}
                    disabled={count <= row.observedCount}
                    onPress={() => setDraftCount(count - 1)}
                />
                <Text variant='title' align='center' accessibilityLiveRegion='polite' style={styles.count}>
                    {t(`vault.counts.${rowName}`, { count })}
                </Text>
                <IconButton
                    icon={AddIcon}
                    label={t('vault.edit.increase')}
                    disabled={count >= getMaxCount(row)}
                    onPress={() => setDraftCount(count + 1)}
                />
            </View>
            <SlotTiles row={{ count, slots: previewSlots }} color={colors[rowName]} />
            {!isOnline && <Banner message={t('vault.edit.offline')} />}
            {isOnline && edit.error && <Banner tone='error' message={getErrorMessage(edit.error, 'vault')} />}
            <Button
                label={t('common.save')}
                disabled={!isOnline || count === row.count}
                loading={edit.isPending}
                onPress={() => saveCount(count)}
                style={styles.save}
            />
            {row.accuracy === 'edited' && (
                <Button
                    variant='secondary'
                    label={t('vault.edit.undo')}
                    disabled={!isOnline || edit.isPending}
                    onPress={() => saveCount(row.observedCount)}
                />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
    count: { flex: 1 },
    save: { marginTop: spacing.sm }
});
