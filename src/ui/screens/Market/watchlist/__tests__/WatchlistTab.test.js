import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
    COMMODITIES,
    createAuctionItem,
    createEntry,
    DRAENOR,
    MARKET_LIST_ROUTES,
    NORMAL_HORDE,
    READY_STATUS,
    SNAPSHOT_AT,
    UNLISTED
} from 'dev/testing/auctionFixtures';
import { createProblem, renderScreen, setUpEnvironment } from 'dev/testing/renderApp';
import { createWatchItem } from 'domain/watchlist';
import { useSettingsStore } from 'stores/settings';
import { addWatchItem, useWatchlistStore } from 'stores/watchlist';
import { WatchlistTab } from 'ui/screens/Market/watchlist/WatchlistTab';

// A list renders more rows from a timer. With fake timers, that happens only inside act.
jest.useFakeTimers();

const PRICES_ROUTE = 'GET /auctions/prices';

function createPriceList(changes) {
    return { items: [createAuctionItem(changes)], status: READY_STATUS };
}

/** Renders the tab as after a restart with `entries` on the device. */
async function renderTab(entries, pricesRoute = createPriceList()) {
    const { services } = await setUpEnvironment();
    await useWatchlistStore.save(Object.fromEntries(entries.map((entry) => [entry.id, entry])));
    const routes = { ...MARKET_LIST_ROUTES, [PRICES_ROUTE]: pricesRoute };
    return renderScreen(<WatchlistTab isActive onSubtitleChange={jest.fn()} />, { routes, services });
}

async function deleteByAccessibilityAction() {
    fireEvent(await screen.findByText('Iron Ore'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('Nothing watched yet');
}

it('makes one request for each market', async () => {
    const { server } = await renderTab([
        createEntry({ itemId: 1 }),
        createEntry({ itemId: 2, itemName: 'Tin Ore' }),
        createEntry({ itemId: 82800, petSpeciesId: 7, isCommodity: false }, DRAENOR),
        createEntry({ itemId: 3 }, NORMAL_HORDE)
    ]);

    await screen.findByText('Current game · Draenor');

    expect(server.getRequests(PRICES_ROUTE).map(({ params }) => params)).toMatchObject([
        { line: 'retail', connectedRealmId: null, itemIds: '1,2' },
        { line: 'retail', connectedRealmId: 1403, petSpeciesIds: '7' },
        { line: 'forever', ruleset: 'normal', faction: 'horde', itemIds: '3' }
    ]);
});

it('shows the latest price and the change since the last check', async () => {
    await renderTab([createEntry()], createPriceList({ priceCopper: 55_000, snapshotAt: SNAPSHOT_AT + 1 }));

    expect(await screen.findByLabelText('5 gold 50 silver')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 10.0%')).toBeOnTheScreen();
});

it('checks again on pull to refresh', async () => {
    const { server } = await renderTab([createEntry()], createPriceList({ priceCopper: 60_000 }));
    await screen.findByLabelText('6 gold');
    server.routes[PRICES_ROUTE] = createPriceList({ priceCopper: 70_000, snapshotAt: SNAPSHOT_AT + 1 });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByLabelText('7 gold')).toBeOnTheScreen();
});

it('keeps the stored price and offers Retry when the check fails', async () => {
    await renderTab([createEntry()], createProblem(503));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('5 gold')).toBeOnTheScreen();
});

it('follows the data language', async () => {
    await renderTab([createEntry()], ({ params }) =>
        createPriceList({ itemName: params.locale === 'de_DE' ? 'Eisenerz' : 'Iron Ore' })
    );

    await act(() => useSettingsStore.save({ dataLanguage: 'de' }));

    expect(await screen.findByText('Eisenerz')).toBeOnTheScreen();
});

it("counts another region's items instead of listing them", async () => {
    await renderTab([createEntry({}, { ...COMMODITIES, region: 'us' })]);

    expect(await screen.findByText('1 more item is watched in another region.')).toBeOnTheScreen();
    expect(screen.queryByText('Iron Ore')).toBeNull();
});

it('restores an item that a screen reader deleted, with Undo', async () => {
    await renderTab([createEntry()]);
    await deleteByAccessibilityAction();

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Iron Ore')).toBeOnTheScreen();
});

it('refuses an Undo that would duplicate an item', async () => {
    await renderTab([createEntry()]);
    await deleteByAccessibilityAction();
    await act(async () => addWatchItem(createEntry()));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('That item is already on your watchlist.')).toBeOnTheScreen();
});

it('removes an item from its sheet', async () => {
    await renderTab([createEntry()]);
    fireEvent.press(await screen.findByText('Iron Ore'));

    fireEvent.press(await screen.findByRole('button', { name: 'Remove from watchlist' }));

    expect(await screen.findByText('Nothing watched yet')).toBeOnTheScreen();
});

it('does not say that none is for sale when the item was starred before the prices loaded', async () => {
    const entry = createWatchItem(createAuctionItem(UNLISTED), COMMODITIES, {
        checkedAt: SNAPSHOT_AT,
        arePricesReady: false
    });

    await renderTab([entry], createProblem(503));

    expect(await screen.findByText('No price yet')).toBeOnTheScreen();
});

it('opens a stored entry that has no isPriceKnown field', async () => {
    await renderTab([{ ...createEntry(UNLISTED), isPriceKnown: undefined }], createProblem(503));

    expect(await screen.findByText('None for sale')).toBeOnTheScreen();
});
