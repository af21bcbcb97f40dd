import { useTranslation } from 'react-i18next';
import { Card } from 'ui/components/Card';
import { EmptyState } from 'ui/components/EmptyState';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { AlertSection } from './AlertSection';
import { PriceCard } from './PriceCard';
import { PriceCardSkeleton } from './PriceCardSkeleton';
import { useTokenTab } from './useTokenTab';

/** The token's price and history, and the player's alerts. */
export function TokenTab() {
    const { priceQuery, alertsQuery, isLoadingHistory, bannerQuery, isRefreshing, refreshQueries } = useTokenTab();

    return (
        <ScreenScrollView onRefresh={refreshQueries} isRefreshing={isRefreshing}>
            <QueryBanner query={bannerQuery} />
            {priceQuery.data ? (
                <PriceCard
                    snapshot={priceQuery.data}
                    alerts={alertsQuery.data?.alerts}
                    isLoadingHistory={isLoadingHistory}
                />
            ) : (
                <PricePlaceholder query={priceQuery} />
            )}
            <AlertSection query={alertsQuery} priceCopper={priceQuery.data?.priceCopper} />
        </ScreenScrollView>
    );
}

function PricePlaceholder({ query }) {
    const { t } = useTranslation();
    return (
        <Card>
            {query.error?.code === 'token_price_unknown' ? (
                <EmptyState
                    compact
                    glyph='two-coins'
                    title={t('market.price.unknownTitle')}
                    message={t('market.price.unknownMessage')}
                    actionLabel={t('common.refresh')}
                    onAction={() => query.refetch()}
                    actionProps={{ variant: 'secondary' }}
                />
            ) : (
                <QueryPlaceholder compact query={query} skeleton={<PriceCardSkeleton />} />
            )}
        </Card>
    );
}
