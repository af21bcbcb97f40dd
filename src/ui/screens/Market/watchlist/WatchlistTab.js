import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { getQualifier } from 'domain/auctions';
import { toAuctionItem } from 'domain/watchlist';
import { getRowPosition } from 'ui/components/CardRow';
import { EmptyState } from 'ui/components/EmptyState';
import { refreshControlColors, screenContentStyle } from 'ui/components/ScreenScrollView';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { ItemSheet } from 'ui/screens/Market/items/ItemSheet';
import { PriceHistory } from 'ui/screens/Market/items/PriceHistory';
import { unwatchItem } from 'ui/screens/Market/items/watchlistActions';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { MarketHeader } from './MarketHeader';
import { useWatchlist } from './useWatchlist';
import { WatchRow } from './WatchRow';

/**
 * The watched items of the current region, grouped by market.
 *
 * @param {{isActive: boolean, onSelectTab: (name: string) => void, onSubtitleChange: (text: string | null) => void}} props
 */
export function WatchlistTab({ isActive, onSelectTab, onSubtitleChange }) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    const isFocused = useIsFocused();
    const { entries, groups, otherRegionCount, checkedAt, error, refresh } = useWatchlist(isActive && isFocused);
    const [isRefreshing, setIsRefreshing] = useState(false);
    const [openEntryId, setOpenEntryId] = useState(null);
    const openEntry = entries.find(({ id }) => id === openEntryId);

    const subtitle = checkedAt && t('auctions.watchlist.checked', { time: formatRecentTime(checkedAt) });
    useEffect(() => onSubtitleChange(subtitle), [onSubtitleChange, subtitle]);

    async function refreshByPull() {
        setIsRefreshing(true);
        await refresh();
        setIsRefreshing(false);
    }

    const footnotes = [
        entries.length > 0 && t('auctions.watchlist.hint'),
        otherRegionCount > 0 && t('auctions.watchlist.otherRegions', { count: otherRegionCount })
    ];

    return (
        <>
            <SectionList
                sections={groups.map((group) => ({
                    ...group,
                    data: group.entries,
                    items: group.entries.map(toAuctionItem)
                }))}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={screenContentStyle}
                refreshControl={
                    <RefreshControl refreshing={isRefreshing} onRefresh={refreshByPull} {...refreshControlColors} />
                }
                renderSectionHeader={({ section }) => (
                    <MarketHeader group={section} isFirst={section.key === groups[0].key} />
                )}
                renderItem={({ item: entry, index, section }) => (
                    <WatchRow
                        {...getRowPosition(index, section.items.length)}
                        entry={entry}
                        qualifier={entry.itemName ? getQualifier(section.items[index], section.items) : null}
                        isPriceKnown={isPriceKnown(entry, section.status)}
                        onOpen={setOpenEntryId}
                    />
                )}
                ListHeaderComponent={
                    checkedAt && (
                        <QueryBanner
                            query={{ data: entries, dataUpdatedAt: checkedAt, error, refetch: refresh }}
                            style={styles.banner}
                        />
                    )
                }
                ListEmptyComponent={
                    <EmptyState
                        glyph='round-star'
                        title={t('auctions.watchlist.emptyTitle')}
                        message={t('auctions.watchlist.emptyMessage')}
                        actionLabel={t('auctions.watchlist.emptyAction')}
                        onAction={() => onSelectTab('auctions')}
                    />
                }
                ListFooterComponent={
                    <Text variant='caption' align='center' color={colors.textSecondary} style={styles.footnotes}>
                        {footnotes.filter(Boolean).join('\n')}
                    </Text>
                }
            />
            {openEntry && (
                <ItemSheet
                    isWatched
                    item={toAuctionItem(openEntry)}
                    line={openEntry.line}
                    isPriceKnown={isPriceKnown(
                        openEntry,
                        groups.find((group) => group.entries.includes(openEntry)).status
                    )}
                    onToggleWatch={() => unwatchItem(openEntry)}
                    onClose={() => setOpenEntryId(null)}
                >
                    <PriceHistory history={openEntry.details.history} />
                </ItemSheet>
            )}
        </>
    );
}

/** Without a response, such as offline, the entry's last check holds. */
function isPriceKnown(entry, status) {
    return entry.checkedAt !== null && (status ? status.prices === 'ready' : entry.isPriceKnown);
}

const styles = StyleSheet.create({
    banner: { marginTop: spacing.xs, marginBottom: spacing.sm },
    footnotes: { marginTop: spacing.md }
});
