import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAuctionRealms } from 'api/auctions';
import { spacing } from 'assets/theme';
import { WATCHLIST_LIMIT } from 'domain/watchlist';
import { SectionTitle } from 'ui/components/SectionTitle';
import { MarketStatusNotice } from 'ui/screens/Market/items/MarketStatusNotice';
import { useAuctionText } from 'ui/screens/Market/items/useAuctionText';

/**
 * The title of one market's entries, with the use of its limit and the progress of its load.
 *
 * @param {{group: ReturnType<import('./useWatchlist').useWatchlist>['groups'][number], isFirst: boolean}} props
 */
export function MarketHeader({ group: { market, entries, limitCount, status }, isFirst }) {
    const { t } = useTranslation();
    const { formatRuleset } = useAuctionText();
    const { realmSlug } = entries[0];
    const realms = useAuctionRealms({ enabled: realmSlug !== null }).data?.realms;

    const titleParts =
        market.line === 'forever'
            ? [
                  t('auctions.lines.forever'),
                  formatRuleset({ key: market.ruleset }),
                  t(`auctions.factions.${market.faction}`)
              ]
            : [t('auctions.watchlist.currentGame'), realms?.find(({ slug }) => slug === realmSlug)?.name ?? realmSlug];

    return (
        <View style={[styles.header, !isFirst && styles.laterHeader]}>
            <SectionTitle
                title={titleParts.filter(Boolean).join(' · ')}
                detail={limitCount && t('auctions.watchlist.count', { used: limitCount, limit: WATCHLIST_LIMIT })}
            />
            <MarketStatusNotice status={status} style={styles.notice} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.xs, marginBottom: spacing.xs },
    laterHeader: { marginTop: spacing.lg },
    notice: { marginBottom: spacing.xs }
});
