import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCharacters } from 'api/characters';
import { useVaultContent } from 'api/vault';
import { colors, spacing } from 'assets/theme';
import { getWaitingSlotCount, SLOTS_PER_VAULT, VAULT_ROW_NAMES } from 'domain/vault';
import { Banner } from 'ui/components/Banner';
import { EmptyState } from 'ui/components/EmptyState';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { useFormat } from 'ui/hooks/useFormat';
import { useRosterRefresh } from 'ui/hooks/useRosterRefresh';
import { Text } from 'ui/primitives/Text';
import { RosterBanner } from 'ui/widgets/RosterBanner';
import { EditCountSheet } from './EditCountSheet';
import { RowCard } from './RowCard';
import { RowSheet } from './RowSheet';

/**
 * A character's nine slots, with the sheets that explain and edit each row.
 *
 * @param {{character: import('api/characters').Character}} props
 */
export function VaultTab({ character }) {
    const { t } = useTranslation();
    const rosterQuery = useCharacters();
    const { refresh, isRefreshing } = useRosterRefresh();

    return (
        <ScreenScrollView onRefresh={refresh} isRefreshing={isRefreshing}>
            <RosterBanner query={rosterQuery} onRetry={refresh} />
            {character.vault ? (
                <CharacterVault vault={character.vault} />
            ) : (
                <EmptyState
                    compact
                    glyph='locked-chest'
                    title={t('vault.belowCap.title', { level: rosterQuery.data?.maxLevel })}
                    message={t('vault.belowCap.message', { name: character.name, level: character.level })}
                />
            )}
        </ScreenScrollView>
    );
}

function CharacterVault({ vault }) {
    const { t } = useTranslation();
    const contentQuery = useVaultContent();
    const [openRowName, setOpenRowName] = useState(null);
    const [editedRowName, setEditedRowName] = useState(null);
    const waitingSlotCount = getWaitingSlotCount(vault);

    return (
        <>
            <VaultSummary vault={vault} />
            {waitingSlotCount > 0 && (
                <Banner tone='info' message={t('vault.waiting.message', { count: waitingSlotCount })} />
            )}
            {VAULT_ROW_NAMES.map((rowName) => (
                <RowCard
                    key={rowName}
                    vault={vault}
                    rowName={rowName}
                    onOpen={() => setOpenRowName(rowName)}
                    onEdit={() => setEditedRowName(rowName)}
                />
            ))}
            {openRowName && (
                <RowSheet
                    vault={vault}
                    rowName={openRowName}
                    contentQuery={contentQuery}
                    onClose={() => setOpenRowName(null)}
                />
            )}
            {editedRowName && (
                <EditCountSheet vault={vault} rowName={editedRowName} onClose={() => setEditedRowName(null)} />
            )}
        </>
    );
}

function VaultSummary({ vault }) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    return (
        <View style={styles.summary}>
            <Text variant='title'>
                {t('vault.slotCount', { unlocked: vault.slotsUnlocked, total: SLOTS_PER_VAULT })}{' '}
                <Text variant='caption' weight='semibold' color={colors.textSecondary} style={styles.summaryUnit}>
                    {t('vault.slotsUnlocked')}
                </Text>
            </Text>
            {Boolean(vault.lastLogoutAt) && (
                <Text variant='caption' color={colors.textSecondary}>
                    {t('vault.asOfLogout', { time: formatRecentTime(vault.lastLogoutAt) })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: spacing.md
    },
    // On a phone, a nested line height replaces that of the whole line.
    summaryUnit: { lineHeight: 30 }
});
