import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePriceHistory } from 'api/auctions';
import { colors, radii, spacing } from 'assets/theme';
import { getItemKey, getQualifier, isRealmRequired } from 'domain/auctions';
import { useIsOnline } from 'stores/network';
import { Button } from 'ui/components/Button';
import { getRowPosition } from 'ui/components/CardRow';
import { EmptyState } from 'ui/components/EmptyState';
import { screenContentStyle } from 'ui/components/ScreenScrollView';
import { Skeleton } from 'ui/components/Skeleton';
import { SkeletonRows } from 'ui/components/SkeletonRows';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { ItemSheet } from 'ui/screens/Market/items/ItemSheet';
import { MarketStatusNotice } from 'ui/screens/Market/items/MarketStatusNotice';
import { PriceHistory } from 'ui/screens/Market/items/PriceHistory';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { QueryPlaceholder, QueryView } from 'ui/widgets/QueryView';
import { ResultRow } from './ResultRow';
import { useSearchResults } from './useSearchResults';
import { useSnapshotSubtitle } from './useSnapshotSubtitle';

/** The number of items in a page of GET /auctions. */
const PAGE_SIZE = 50;

/**
 * The results of one query in one market, and the sheet of the tapped item.
 *
 * @param {object} props
 * @param {import('domain/auctions').Market} props.market
 * @param {string} props.query
 * @param {string} [props.realmSlug]
 * @param {boolean} props.isEnabled
 * @param {() => void} props.onChooseRealm Called for an item that has no price without a realm.
 * @param {(text: string | null) => void} props.onSubtitleChange
 */
export function SearchResults(props) {
    const { market, query, onChooseRealm, onSubtitleChange } = props;
    const { search, items, status, arePricesReady, totalCount, isWatched, toggleWatch, loadMore } =
        useSearchResults(props);
    const isOnline = useIsOnline();
    const listRef = useRef(null);
    const [openItemKey, setOpenItemKey] = useState(null);
    const openItem = items.find((item) => getItemKey(item) === openItemKey);
    useSnapshotSubtitle(status, onSubtitleChange);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    return (
        <>
            <FlatList
                ref={listRef}
                data={items}
                keyExtractor={getItemKey}
                // A new page renders at once. In batches, it would move Load more away during the next press.
                initialNumToRender={PAGE_SIZE}
                maxToRenderPerBatch={PAGE_SIZE}
                keyboardShouldPersistTaps='handled'
                keyboardDismissMode='on-drag'
                aria-busy={search.isPlaceholderData}
                style={search.isPlaceholderData && styles.outdated}
                contentContainerStyle={screenContentStyle}
                renderItem={({ item, index }) => (
                    <ResultRow
                        {...getRowPosition(index, items.length)}
                        item={item}
                        market={market}
                        qualifier={getQualifier(item, items)}
                        isPriceKnown={arePricesReady}
                        isWatched={isWatched(item)}
                        onOpen={isRealmRequired(item, market) ? onChooseRealm : setOpenItemKey}
                        onToggleWatch={toggleWatch}
                    />
                )}
                ListHeaderComponent={
                    <>
                        {!search.isFetchNextPageError && <QueryBanner query={search} style={styles.notice} />}
                        {isOnline && <MarketStatusNotice status={status} style={styles.notice} />}
                    </>
                }
                ListEmptyComponent={<EmptyResults search={search} query={query} status={status} />}
                ListFooterComponent={
                    (search.hasNextPage || search.data?.pages.length > 1) && (
                        <ResultsFooter
                            search={search}
                            shownCount={items.length}
                            totalCount={totalCount}
                            onLoadMore={loadMore}
                        />
                    )
                }
            />
            {openItem && (
                <ItemSheet
                    item={openItem}
                    line={market.line}
                    isPriceKnown={arePricesReady}
                    isWatched={isWatched(openItem)}
                    onToggleWatch={() => toggleWatch(openItem)}
                    onClose={() => setOpenItemKey(null)}
                >
                    <FetchedPriceHistory market={market} item={openItem} />
                </ItemSheet>
            )}
        </>
    );
}

function EmptyResults({ search, query, status }) {
    const { t } = useTranslation();
    if (!search.data || search.isPlaceholderData) {
        return <QueryPlaceholder compact query={search} skeleton={<SkeletonRows count={6} />} errorArea='auctions' />;
    }
    const isCatalogReady = status.catalog === 'ready';
    return (
        <EmptyState
            compact
            glyph='spyglass'
            title={t(isCatalogReady ? 'auctions.search.emptyTitle' : 'auctions.search.emptyYetTitle', { query })}
            message={t(isCatalogReady ? 'auctions.search.emptyMessage' : 'auctions.search.emptyWhileLoading')}
            style={styles.empty}
        />
    );
}

function ResultsFooter({ search, shownCount, totalCount, onLoadMore }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const isOnline = useIsOnline();
    const counts = { shown: formatNumber(shownCount), total: formatNumber(totalCount) };
    return (
        <View style={styles.footer}>
            {search.hasNextPage && (
                <Button
                    variant='secondary'
                    label={t('auctions.search.loadMore')}
                    loading={search.isFetchingNextPage}
                    disabled={!isOnline}
                    onPress={onLoadMore}
                />
            )}
            <Text
                variant='caption'
                align='center'
                accessibilityLiveRegion='polite'
                color={search.isFetchNextPageError ? colors.negative : colors.textSecondary}
            >
                {search.isFetchNextPageError
                    ? t('auctions.search.loadMoreFailed')
                    : t('auctions.search.showing', counts)}
            </Text>
        </View>
    );
}

function FetchedPriceHistory({ market, item }) {
    const query = usePriceHistory(market, item);
    return (
        <QueryView compact query={query} skeleton={<Skeleton height={196} radius={radii.lg} />}>
            {(history) => <PriceHistory history={history} />}
        </QueryView>
    );
}

const styles = StyleSheet.create({
    outdated: { opacity: 0.6 },
    notice: { marginBottom: spacing.md },
    empty: { flexGrow: 0 },
    footer: { gap: spacing.md, marginTop: spacing.md }
});
