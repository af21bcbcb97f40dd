import { StarIcon as FilledStarIcon } from '@solar-icons/react-native/bold/star';
import { StarIcon } from '@solar-icons/react-native/linear/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { getItemKey, hasOutlierPrice, isRealmRequired } from 'domain/auctions';
import { CardRow } from 'ui/components/CardRow';
import { IconButton } from 'ui/components/IconButton';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { ItemIcon } from 'ui/screens/Market/items/ItemIcon';
import { ItemSummary } from 'ui/screens/Market/items/ItemSummary';
import { useAuctionText } from 'ui/screens/Market/items/useAuctionText';
import { MoneyAmount, useMoneyText } from 'ui/widgets/MoneyAmount';

function getSupplyKey(item, market, isPriceKnown) {
    if (item.priceCopper !== null) {
        return 'auctions.item.forSale';
    }
    if (isRealmRequired(item, market)) {
        return 'auctions.item.needsRealm';
    }
    return isPriceKnown ? 'auctions.item.none' : 'auctions.item.noPrice';
}

/**
 * A search result with its lowest unit price and its star.
 *
 * @param {object} props Also accepts `isFirst` and `isLast`.
 * @param {import('domain/auctions').AuctionItem} props.item
 * @param {import('domain/auctions').Market} props.market
 * @param {'itemLevel' | 'itemId' | null} props.qualifier
 * @param {boolean} props.isPriceKnown Whether a missing price means that none is for sale.
 * @param {boolean} props.isWatched
 * @param {(itemKey: string) => void} props.onOpen
 * @param {(item: object) => void} props.onToggleWatch
 */
function Row({ item, market, qualifier, isPriceKnown, isWatched, onOpen, onToggleWatch, ...position }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const { formatQualifier } = useAuctionText();
    const formatMoney = useMoneyText();

    const isListed = item.priceCopper !== null;
    const qualifierText = formatQualifier(item, qualifier);
    const fullName = [item.itemName, qualifierText].filter(Boolean).join(', ');
    const supply = t(getSupplyKey(item, market, isPriceKnown), { quantity: formatNumber(item.quantity) });
    const warning =
        hasOutlierPrice(item) && t('auctions.item.atThisPrice', { quantity: formatNumber(item.quantityAtPrice) });

    return (
        <CardRow
            {...position}
            label={[fullName, isListed && formatMoney(item.priceCopper), warning, supply].filter(Boolean).join(', ')}
            onPress={() => onOpen(getItemKey(item))}
            style={styles.row}
            trailing={
                <IconButton
                    plain
                    icon={isWatched ? FilledStarIcon : StarIcon}
                    color={isWatched ? colors.gold : colors.textSecondary}
                    label={t(isWatched ? 'auctions.item.unwatch' : 'auctions.item.watch', { name: fullName })}
                    onPress={() => onToggleWatch(item)}
                    style={styles.star}
                />
            }
        >
            <ItemIcon item={item} line={market.line} />
            <ItemSummary item={item} name={item.itemName} captions={[supply, qualifierText]}>
                {isListed && (
                    <View style={styles.price}>
                        <MoneyAmount copper={item.priceCopper} />
                        {warning && (
                            <Text variant='micro' color={colors.warning}>
                                {warning}
                            </Text>
                        )}
                    </View>
                )}
            </ItemSummary>
        </CardRow>
    );
}

export const ResultRow = memo(Row);

const styles = StyleSheet.create({
    row: { gap: 10, paddingRight: 0 },
    price: { alignItems: 'flex-end' },
    star: { marginRight: -spacing.xs }
});
