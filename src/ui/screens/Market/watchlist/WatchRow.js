import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { getChangeRatio, toAuctionItem } from 'domain/watchlist';
import { CardRow } from 'ui/components/CardRow';
import { Sparkline } from 'ui/components/Sparkline';
import { Text } from 'ui/primitives/Text';
import { ItemIcon } from 'ui/screens/Market/items/ItemIcon';
import { ItemSummary } from 'ui/screens/Market/items/ItemSummary';
import { toChartPoints } from 'ui/screens/Market/items/PriceHistory';
import { useAuctionText } from 'ui/screens/Market/items/useAuctionText';
import { unwatchItem } from 'ui/screens/Market/items/watchlistActions';
import { MoneyAmount } from 'ui/widgets/MoneyAmount';
import { getPriceChangeColor, PriceChange } from 'ui/widgets/PriceChange';
import { SwipeToDelete } from './SwipeToDelete';

/**
 * A watched item with its lowest price, its change since the last check and its history.
 *
 * @param {object} props Also accepts `isFirst` and `isLast`.
 * @param {import('domain/watchlist').WatchItem} props.entry
 * @param {'itemLevel' | 'itemId' | null} props.qualifier
 * @param {boolean} props.isPriceKnown Whether a missing price means that none is for sale.
 * @param {(entryId: string) => void} props.onOpen
 */
function Row({ entry, qualifier, isPriceKnown, onOpen, ...position }) {
    const { t } = useTranslation();
    const { formatItemName, formatQualifier } = useAuctionText();
    const item = toAuctionItem(entry);
    const changeRatio = getChangeRatio(entry);

    return (
        <CardRow {...position} style={styles.card}>
            <SwipeToDelete onPress={() => onOpen(entry.id)} onDelete={() => unwatchItem(entry)} style={styles.content}>
                <ItemIcon item={item} line={entry.line} />
                <ItemSummary item={item} name={formatItemName(item)} captions={[formatQualifier(item, qualifier)]}>
                    <Sparkline
                        width={44}
                        points={toChartPoints(item.history)}
                        color={changeRatio === null ? colors.accent : getPriceChangeColor(changeRatio)}
                    />
                    <View style={styles.price}>
                        {item.priceCopper === null ? (
                            <Text variant='caption' color={colors.textSecondary}>
                                {t(isPriceKnown ? 'auctions.item.none' : 'auctions.item.noPrice')}
                            </Text>
                        ) : (
                            <MoneyAmount copper={item.priceCopper} />
                        )}
                        {changeRatio !== null && <PriceChange ratio={changeRatio} />}
                    </View>
                </ItemSummary>
            </SwipeToDelete>
        </CardRow>
    );
}

export const WatchRow = memo(Row);

const styles = StyleSheet.create({
    card: { paddingHorizontal: 0, paddingVertical: 0 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.md
    },
    price: { minWidth: 68, alignItems: 'flex-end' }
});
