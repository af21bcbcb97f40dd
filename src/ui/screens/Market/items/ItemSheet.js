import { StarIcon } from '@solar-icons/react-native/linear/star';
import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { BULK_QUANTITY, hasOutlierPrice } from 'domain/auctions';
import { Banner } from 'ui/components/Banner';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { CardRow } from 'ui/components/CardRow';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { MoneyAmount } from 'ui/widgets/MoneyAmount';
import { ItemIcon } from './ItemIcon';
import { useAuctionText } from './useAuctionText';

/**
 * An item's prices and its watchlist button. Render it only while it is open.
 *
 * @param {object} props
 * @param {import('domain/auctions').AuctionItem} props.item
 * @param {string} props.line
 * @param {boolean} props.isPriceKnown Whether a missing price means that none is for sale.
 * @param {boolean} props.isWatched
 * @param {() => void} props.onToggleWatch
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} props.children The price history.
 */
export function ItemSheet({ item, line, isPriceKnown, isWatched, onToggleWatch, onClose, children }) {
    const { t } = useTranslation();
    const { formatItemLevel, formatItemName } = useAuctionText();
    const isListed = item.priceCopper !== null;

    return (
        <BottomSheet visible onClose={onClose} title={formatItemName(item)}>
            <View style={styles.summary}>
                <ItemIcon item={item} line={line} size={56} />
                <View style={styles.column}>
                    {isListed ? (
                        <MoneyAmount copper={item.priceCopper} variant='title' />
                    ) : (
                        <Text variant='heading'>
                            {t(isPriceKnown ? 'auctions.item.none' : 'auctions.item.noPrice')}
                        </Text>
                    )}
                    {item.itemLevel > 0 && (
                        <Text variant='caption' color={colors.textSecondary}>
                            {formatItemLevel(item)}
                        </Text>
                    )}
                </View>
            </View>
            {hasOutlierPrice(item) && <Banner message={t('auctions.sheet.outlier')} />}
            {children}
            {isListed && <Supply item={item} />}
            <Button
                variant={isWatched ? 'secondary' : 'primary'}
                icon={isWatched ? TrashBinTrashIcon : StarIcon}
                label={t(isWatched ? 'auctions.sheet.unwatch' : 'auctions.sheet.watch')}
                onPress={() => {
                    onClose();
                    onToggleWatch();
                }}
            />
        </BottomSheet>
    );
}

function Supply({ item }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const hasBulkCost = item.costOf100Copper !== null;
    return (
        <View>
            <SupplyRow
                isFirst
                title={t('auctions.sheet.forSale')}
                caption={t('auctions.item.atThisPrice', { quantity: formatNumber(item.quantityAtPrice) })}
            >
                <Text weight='semibold'>{formatNumber(item.quantity)}</Text>
            </SupplyRow>
            <SupplyRow
                isLast
                title={t('auctions.sheet.bulkCost', { quantity: BULK_QUANTITY })}
                caption={t(hasBulkCost ? 'auctions.sheet.bulkCaption' : 'auctions.sheet.bulkMissing')}
            >
                {hasBulkCost && <MoneyAmount copper={item.costOf100Copper} />}
            </SupplyRow>
        </View>
    );
}

function SupplyRow({ title, caption, children, ...rowProps }) {
    return (
        <CardRow {...rowProps} style={styles.supplyRow}>
            <View style={styles.column}>
                <Text weight='medium'>{title}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {caption}
                </Text>
            </View>
            {children}
        </CardRow>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    column: { flex: 1 },
    supplyRow: { paddingVertical: spacing.sm }
});
