import { WATCHLIST_LIMIT } from 'domain/watchlist';
import { i18n } from 'stores/i18n';
import { showToast } from 'stores/toast';
import { addWatchItem, useWatchlistStore } from 'stores/watchlist';

/**
 * Adds an entry, or tells the player why it is refused.
 *
 * @param {import('domain/watchlist').WatchItem} entry
 */
export function watchItem(entry) {
    const refusalReason = addWatchItem(entry);
    if (refusalReason) {
        showToast(i18n.t(`auctions.watchlist.refused.${refusalReason}`, { limit: WATCHLIST_LIMIT }));
    }
}

/**
 * Removes an entry and offers to put it back, with its prices.
 *
 * @param {import('domain/watchlist').WatchItem} entry
 */
export function unwatchItem(entry) {
    showToast(i18n.t('auctions.watchlist.removed'), {
        actionLabel: i18n.t('common.undo'),
        onAction: () => watchItem(entry)
    });
    useWatchlistStore.remove(entry.id);
}
