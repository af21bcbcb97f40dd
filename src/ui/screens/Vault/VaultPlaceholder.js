import { useTranslation } from 'react-i18next';
import { EmptyState } from 'ui/components/EmptyState';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { VaultSkeleton } from './VaultSkeleton';

/**
 * The Vault tab while it has no vault to show: loading, failed or empty.
 *
 * @param {{model: ReturnType<typeof import('./useVaultScreen').useVaultScreen>}} props
 */
export function VaultPlaceholder({ model: { rosterQuery, loadingCount, refresh, isRefreshing } }) {
    const { t } = useTranslation();
    const roster = rosterQuery.data;

    if (!roster || loadingCount > 0) {
        return <QueryPlaceholder query={rosterQuery} skeleton={<VaultSkeleton />} />;
    }
    const isOutage = roster.failure && roster.failure !== 'publisher_forbidden';
    return (
        <EmptyState
            glyph='locked-chest'
            title={t('vault.empty.title')}
            message={t(isOutage ? `common.errors.${roster.failure}` : 'vault.empty.message', {
                level: roster.maxLevel
            })}
            actionLabel={t('common.refresh')}
            onAction={refresh}
            actionProps={{ loading: isRefreshing }}
        />
    );
}
