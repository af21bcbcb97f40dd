import { expect, test } from './support';
import { AuctionsPage } from './support/AuctionsPage';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function openAuctionsAsGuest(app) {
    const auctions = new AuctionsPage({ app });
    await app.continueAsGuest();
    await auctions.openTab('auctions');
    return auctions;
}

async function watchCopperOre(app) {
    const auctions = await openAuctionsAsGuest(app);
    await auctions.searchItems('copper ore');
    await auctions.watchItem('Copper Ore');
    await auctions.openTab('watchlist');
    return auctions;
}

test('acceptance check 9: Load more shows 50, 100 and then 120 results', async ({ app, page }) => {
    const auctions = await openAuctionsAsGuest(app);
    await auctions.searchItems('ore');

    for (const shownCount of [50, 100]) {
        await auctions.scrollTo(page.getByText(`Showing ${shownCount} of 120`));
        await expect(auctions.getButton(/^Watch /)).toHaveCount(shownCount);
        await auctions.loadMoreButton.click();
    }

    await auctions.scrollTo(page.getByText('Showing 120 of 120'));
    await expect(auctions.loadMoreButton).toHaveCount(0);
});

test('acceptance check 10: a Forever item is watched under its ruleset and faction only', async ({ app, page }) => {
    const auctions = await openAuctionsAsGuest(app);
    await auctions.selectLine('forever');
    await auctions.pickOption('ruleset', 'PvP');
    await auctions.pickOption('faction', 'Horde');
    await auctions.searchItems('thorium ore');
    await auctions.watchItem('Thorium Ore');

    await auctions.pickOption('faction', 'Alliance');
    await expect(auctions.getButton('Watch Thorium Ore')).toBeVisible();
    await auctions.openTab('watchlist');

    await expect(page.getByRole('heading', { name: /^(Forever|Current game)/ })).toHaveText(['Forever · PvP · Horde']);
    await expect(auctions.getRow('Thorium Ore')).toBeVisible();
});

test('acceptance check 11: search is disabled after reopening the app offline', async ({ app, page }) => {
    const auctions = new AuctionsPage({ app });
    await app.signIn('Spec account');

    await app.setOnline(false);
    await app.restart();
    await auctions.openTab('auctions');

    await expect(auctions.searchField).not.toBeEditable();
    await expect(page.getByText('Search needs a connection')).toBeVisible();
});

test("prices gear on the realm of the player's highest character", async ({ app }) => {
    const auctions = new AuctionsPage({ app });
    await app.signIn('Spec account');
    await auctions.openTab('auctions');
    await expect(auctions.getButton('Realm: Argent Dawn')).toBeVisible();

    await auctions.searchItems('meadow claymore');

    await expect(auctions.getRow('Meadow Claymore')).toHaveAccessibleName(/gold.*for sale/);
});

test('a swipe deletes a watched item, and Undo restores it', async ({ app, page }) => {
    const auctions = await watchCopperOre(app);

    await auctions.swipeRow(auctions.getRow('Copper Ore'));
    await auctions.getButton('Delete').click();
    await expect(page.getByText('Nothing watched yet')).toBeVisible();
    await auctions.getButton('Undo').click();

    await expect(auctions.getRow('Copper Ore')).toBeVisible();
});

test('the watchlist shows the change after the next snapshot', async ({ app, control, page }) => {
    const auctions = await watchCopperOre(app);
    await control('clock', { advanceMs: TWO_HOURS_MS });
    await control('jobs', { name: 'auction-markets' });

    await app.restart();
    await auctions.openTab('watchlist');

    await expect(page.getByRole('img', { name: /^(Up|Down|Unchanged,) [\d.]+%$/ })).toBeVisible();
});

test('the watchlist shows its prices after a restart offline', async ({ app, page }) => {
    const auctions = await watchCopperOre(app);

    await app.setOnline(false);
    await app.restart();
    await auctions.openTab('watchlist');

    await expect(auctions.getRow('Copper Ore')).toHaveAccessibleName(/gold/);
    const onActiveScreen = page.locator(':not([aria-hidden=true] *):visible');
    await expect(page.getByText(/^Offline – updated/).and(onActiveScreen)).toBeVisible();
});

test('the watchlist outlasts sign-out', async ({ app, page }) => {
    const auctions = new AuctionsPage({ app });
    await app.signIn('Spec account');
    await auctions.openTab('auctions');
    await auctions.searchItems('copper ore');
    await auctions.watchItem('Copper Ore');

    await app.openTab('Settings');
    await auctions.getButton('Sign out').click();
    await auctions.getButton('Sign out').last().click();
    await page.getByRole('button', { name: 'Continue as guest' }).click();
    await auctions.openTab('watchlist');

    await expect(auctions.getRow('Copper Ore')).toBeVisible();
});

test.describe('with Korean game data', () => {
    test.use({ dataLanguage: 'ko' });

    test('finds ore by its two syllables', async ({ app }) => {
        const auctions = await openAuctionsAsGuest(app);

        await auctions.searchItems('광석');

        await expect(auctions.getRow('구리 광석')).toBeVisible();
    });
});
