import { expect, test } from '../support';
import { AuctionsPage } from '../support/AuctionsPage';

const FIVE_HOURS_MS = 5 * 60 * 60 * 1000;

// The names differ by variant, so rows are found by their position and their price.
function listStars(page, t) {
    return page.getByRole('button', { name: new RegExp(`^${t('auctions.item.watch', { name: '.+' })}$`) });
}

function listRows(page, t) {
    return page.getByRole('button', { name: new RegExp(t('common.money.silver', { amount: '[0-9]+' })) });
}

async function watchFirstResults(auctions, text, count) {
    await auctions.searchItems(text);
    const outdatedResults = auctions.page.locator('[aria-busy=true]').filter({ visible: true });
    await expect(outdatedResults).toHaveCount(0);
    for (let index = 0; index < count; index += 1) {
        await listStars(auctions.page, auctions.t).first().click();
    }
}

test('search', async ({ app, capture, control, page, t }) => {
    const auctions = new AuctionsPage({ app });
    await control('auctions/history', { region: 'us' });
    await app.continueAsGuest();
    await control('jobs', { name: 'auction-catalogs' });
    await control('jobs', { name: 'auction-markets' });
    await auctions.openTab('auctions');
    await expect(page.getByText(t('auctions.search.promptTitle'))).toBeVisible();
    await capture('prompt');
    await auctions.searchField.fill('or');
    await capture('too-short');

    await auctions.searchItems('frost');
    await expect(page.getByText(t('auctions.item.needsRealm')).first()).toBeVisible();
    await capture('without-realm');
    await auctions.openPicker('realm');
    await capture('realm-picker');
    await auctions.closeSheet();

    await watchFirstResults(auctions, 'bismuth', 1);
    await capture('same-name');
    await listRows(page, t).nth(1).click();
    await expect(page.getByTestId('chart-plot').filter({ visible: true })).toBeVisible();
    await capture('item-sheet');
    await auctions.closeSheet();

    await auctions.selectLine('forever');
    await auctions.openPicker('ruleset');
    await capture('ruleset-picker');
    await auctions.closeSheet();
    await auctions.openPicker('faction');
    await capture('faction-picker');
    await auctions.closeSheet();
    await watchFirstResults(auctions, 'ore', 1);
    await capture('forever');
    await auctions.scrollTo(page.getByText(t('auctions.search.showing', { shown: 50, total: 120 })));
    await capture('load-more');

    await app.setOnline(false);
    await app.restart();
    await auctions.openTab('auctions');
    await expect(page.getByText(t('auctions.search.offlineTitle'))).toBeVisible();
    await capture('offline');
});

test('search states', async ({ app, capture, control, page, t }) => {
    const auctions = new AuctionsPage({ app });
    await control('faults', { match: '/auctions/commodities', hang: true });
    await control('faults', { match: '/search/item', hang: true });
    await app.continueAsGuest();
    await auctions.openTab('auctions');
    await expect(page.getByText(t('auctions.status.prices.loading'))).toBeVisible();
    await capture('market-loading');
    await auctions.searchField.fill('ore');
    await expect(page.getByText(t('auctions.search.emptyWhileLoading'))).toBeVisible();
    await capture('catalog-loading');
    await control('faults/clear');

    await auctions.searchItems('murloc');
    await capture('no-matches');

    const baitRows = [
        { item: { id: 300001 }, quantity: 1, unit_price: 400 },
        { item: { id: 300001 }, quantity: 5000, unit_price: 40000 }
    ];
    await control('faults', { match: '/auctions/commodities', body: JSON.stringify({ auctions: baitRows }) });
    await control('clock', { advanceMs: 60 * 60 * 1000 });
    await control('jobs', { name: 'auction-markets' });
    await auctions.searchItems('copper');
    await expect(page.getByText(t('auctions.item.atThisPrice', { quantity: 1 }))).toBeVisible();
    await capture('outlier');
    await listRows(page, t).first().click();
    await expect(page.getByRole('dialog').locator('[aria-busy=true]')).toHaveCount(0);
    await capture('outlier-sheet');
    await auctions.closeSheet();

    await control('faults', { match: '/ruleset/', status: 404 });
    await auctions.selectLine('forever');
    await expect(page.getByText(t('auctions.status.prices.failed'))).toBeVisible();
    await capture('market-failed');

    await auctions.searchField.fill('');
    await expect(page.getByText(t('auctions.search.promptTitle'))).toBeVisible();
    const heldRoute = new Promise((resolve) => page.route(/\/auctions\?/, resolve));
    await auctions.searchField.fill('flask');
    const route = await heldRoute;
    await capture('searching');
    await route.abort();
    await expect(auctions.getButton(t('common.retry'))).toBeVisible();
    await capture('error');
});

test('watchlist', async ({ app, capture, control, page, t }) => {
    const auctions = new AuctionsPage({ app });
    const { now } = await control('clock');
    await control('clock', { now: now - FIVE_HOURS_MS });
    await control('auctions/history', { region: 'us' });
    await app.signIn('Rich account');
    await auctions.openTab('watchlist');
    await capture('watchlist-empty');

    await auctions.openTab('auctions');
    await watchFirstResults(auctions, 'flask of', 1);
    await watchFirstResults(auctions, 'dragon shard', 1);
    await watchFirstResults(auctions, 'bismuth ore', 2);
    await watchFirstResults(auctions, 'fox', 1);
    await auctions.selectLine('forever');
    await watchFirstResults(auctions, 'iron ore', 3);
    await control('clock', { now });
    await control('jobs', { name: 'auction-markets' });
    await auctions.openTab('watchlist');
    await expect(
        page
            .getByText(/^[\d.]+%$/)
            .filter({ visible: true })
            .first()
    ).toBeVisible();
    await capture('watchlist', { fullHeight: true });

    await listRows(page, t).first().click();
    await capture('watchlist-sheet');
    await auctions.closeSheet();
    await auctions.swipeRow(listRows(page, t).nth(1));
    await capture('watchlist-swipe');
    await auctions.getButton(t('common.delete')).click();
    await capture('watchlist-undo');
    await auctions.getButton(t('common.undo')).click();

    await app.setOnline(false);
    await capture('watchlist-offline');
});
