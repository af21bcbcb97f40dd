import { SortVerticalIcon } from '@solar-icons/react-native/linear/sort-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';
import { BOARD_SORT_ORDERS } from 'stores/vaultSettings';
import { Countdown } from 'ui/components/Countdown';
import { EmptyState } from 'ui/components/EmptyState';
import { IconButton } from 'ui/components/IconButton';
import { OptionSheet } from 'ui/components/OptionSheet';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { QueryView } from 'ui/widgets/QueryView';
import { RosterBanner } from 'ui/widgets/RosterBanner';
import { ClosestRewards } from './ClosestRewards';
import { PastWeeks } from './PastWeeks';
import { useVaultScreen } from './useVaultScreen';
import { VaultBoard } from './VaultBoard';
import { VaultSkeleton } from './VaultSkeleton';
import { WaitingRewards } from './WaitingRewards';

/** The Vault tab: every character's slots this week. */
export function VaultScreen() {
    const { t } = useTranslation();
    const model = useVaultScreen();
    const [isSortOpen, setIsSortOpen] = useState(false);
    const { characters, totals } = model;

    const formatSubtitle = (countdown) =>
        t(characters.length > 0 ? 'vault.subtitle' : 'vault.resetsIn', { ...totals, countdown });

    return (
        <Screen>
            <ScreenHeader
                title={t('vault.title')}
                subtitle={<Countdown until={model.nextReset} formatText={formatSubtitle} />}
            >
                {characters.length > 1 && (
                    <IconButton
                        icon={SortVerticalIcon}
                        label={t('vault.sort.title')}
                        onPress={() => setIsSortOpen(true)}
                    />
                )}
            </ScreenHeader>
            {model.isGuest ? (
                <ScreenScrollView>
                    <GuestPrompt title={t('vault.guest.title')} message={t('vault.guest.message')} />
                </ScreenScrollView>
            ) : (
                <ScreenScrollView
                    onRefresh={model.refresh}
                    isRefreshing={model.isRefreshing}
                    contentContainerStyle={styles.content}
                >
                    <RosterBanner query={model.rosterQuery} onRetry={model.refresh} />
                    <QueryView query={model.rosterQuery} showBanner={false} skeleton={<VaultSkeleton />}>
                        {(roster) => <AccountVault model={model} roster={roster} />}
                    </QueryView>
                </ScreenScrollView>
            )}
            <OptionSheet
                visible={isSortOpen}
                onClose={() => setIsSortOpen(false)}
                title={t('vault.sort.title')}
                options={BOARD_SORT_ORDERS.map((value) => ({ value, label: t(`vault.sort.${value}`) }))}
                value={model.sortOrder}
                onChange={model.setSortOrder}
            />
        </Screen>
    );
}

function AccountVault({ model, roster }) {
    const { t } = useTranslation();
    const { characters, loadingCount, openCharacter } = model;

    if (characters.length === 0 && loadingCount > 0) {
        return <VaultSkeleton />;
    }
    if (characters.length === 0) {
        const isOutage = roster.failure && roster.failure !== 'publisher_forbidden';
        return (
            <EmptyState
                glyph='locked-chest'
                title={t('vault.empty.title')}
                message={t(isOutage ? `common.errors.${roster.failure}` : 'vault.empty.message', {
                    level: roster.maxLevel
                })}
                actionLabel={t('common.refresh')}
                onAction={model.refresh}
                actionProps={{ loading: model.isRefreshing }}
            />
        );
    }
    return (
        <>
            <WaitingRewards characters={characters} />
            <ClosestRewards characters={characters} onOpenCharacter={openCharacter} />
            <VaultBoard characters={characters} loadingCount={loadingCount} onOpenCharacter={openCharacter} />
            <PastWeeks characters={characters} />
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg }
});
