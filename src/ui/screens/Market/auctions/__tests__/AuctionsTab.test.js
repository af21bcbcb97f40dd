import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    createAuctionItem,
    createFullWatchlist,
    MARKET_LIST_ROUTES,
    READY_STATUS,
    UNLISTED
} from 'dev/testing/auctionFixtures';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderScreen } from 'dev/testing/renderApp';
import { addWatchItem, useWatchlistStore } from 'stores/watchlist';
import { AuctionsTab } from 'ui/screens/Market/auctions/AuctionsTab';

// A list renders more rows from a timer. With fake timers, that happens only inside act.
jest.useFakeTimers();

function createPage(items, changes) {
    return {
        items: items.map(createAuctionItem),
        hasMore: false,
        totalCount: items.length,
        status: READY_STATUS,
        ...changes
    };
}

function renderTab(searchRoute) {
    const routes = {
        ...MARKET_LIST_ROUTES,
        'GET /auctions': searchRoute,
        'GET /auctions/prices': { items: [], status: READY_STATUS }
    };
    return renderScreen(<AuctionsTab isActive onSubtitleChange={jest.fn()} />, { routes, settings: { isGuest: true } });
}

function typeText(text) {
    fireEvent.changeText(screen.getByLabelText('Search items'), text);
}

function submitSearch(text) {
    typeText(text);
    fireEvent(screen.getByLabelText('Search items'), 'submitEditing');
}

it('sends one request for quickly typed text', async () => {
    const { server } = await renderTab(createPage([{}]));

    ['iro', 'iron', ' iron o '].forEach(typeText);

    await screen.findByText('Iron Ore');
    expect(server.getRequests('GET /auctions').map(({ params }) => params.q)).toEqual(['iron o']);
});

it('asks for more characters below the minimum', async () => {
    await renderTab(createPage([{}]));

    submitSearch('or');

    expect(await screen.findByText('Keep typing')).toBeOnTheScreen();
});

it('keeps newer results when an earlier query answers late', async () => {
    let answerFirstQuery;
    await renderTab(({ params }) =>
        params.q === 'tin' ? new Promise((resolve) => (answerFirstQuery = resolve)) : createPage([{}])
    );
    submitSearch('tin');
    await waitFor(() => expect(answerFirstQuery).toBeDefined());
    submitSearch('iron');
    await screen.findByText('Iron Ore');

    await act(async () => answerFirstQuery(createPage([{ itemName: 'Tin Ore' }])));

    expect(screen.getByText('Iron Ore')).toBeOnTheScreen();
    expect(screen.queryByText('Tin Ore')).toBeNull();
});

it("does not show one market's results while another's load", async () => {
    await renderTab(({ params }) => (params.line === 'retail' ? createPage([{}]) : new Promise(() => {})));
    submitSearch('ore');
    await screen.findByText('Iron Ore');

    fireEvent.press(screen.getByRole('radio', { name: 'Forever' }));

    await screen.findByLabelText('Loading');
    expect(screen.queryByText('Iron Ore')).toBeNull();
});

it('tells two items with one name apart', async () => {
    await renderTab(createPage([{ itemId: 210930 }, { itemId: 210931, priceCopper: 400_000, costOf100Copper: null }]));

    submitSearch('ore');

    expect(await screen.findByLabelText('Iron Ore, Item 210930, 5 gold, 4,120 for sale')).toBeOnTheScreen();
    expect(screen.getByLabelText('Iron Ore, Item 210931, 40 gold, 4,120 for sale')).toBeOnTheScreen();
});

it('shows the quantity at a bait price and the real cost of 100', async () => {
    await renderTab(createPage([{ priceCopper: 400, quantityAtPrice: 1, quantity: 5001, costOf100Copper: 3_960_400 }]));
    submitSearch('ore');

    await pressButton('Iron Ore, 4 silver, 1 at this price, 5,001 for sale');

    expect(await screen.findByLabelText('396 gold 4 silver')).toBeOnTheScreen();
});

it('stars an item that is not for sale', async () => {
    await renderTab(createPage([UNLISTED]));
    submitSearch('ore');
    await screen.findByText('None for sale');

    await pressButton('Watch Iron Ore');

    expect(await screen.findByRole('button', { name: 'Stop watching Iron Ore' })).toBeOnTheScreen();
});

it('does not claim that none is for sale while prices load', async () => {
    await renderTab(createPage([UNLISTED], { status: { ...READY_STATUS, prices: 'loading' } }));

    submitSearch('ore');

    expect(await screen.findByText('No price yet')).toBeOnTheScreen();
});

it('shows the progress of the catalog above the results so far', async () => {
    await renderTab(createPage([{}], { status: { ...READY_STATUS, catalog: 'loading', catalogItemCount: 43_000 } }));

    submitSearch('ore');

    await screen.findByText('Iron Ore');
    expect(screen.getByText('43,000 so far. Some items may be missing.')).toBeOnTheScreen();
});

it('does not claim that nothing matches while the catalog loads', async () => {
    await renderTab(createPage([], { status: { ...READY_STATUS, catalog: 'loading' } }));

    submitSearch('ore');

    expect(await screen.findByText('No match for “ore” yet')).toBeOnTheScreen();
});

it('explains a search in a region that has no Forever ruleset', async () => {
    const { server } = await renderTab(createProblem(400, 'unknown_market'));
    server.routes['GET /auctions/rulesets'] = { rulesets: [] };
    fireEvent.press(screen.getByRole('radio', { name: 'Forever' }));

    submitSearch('ore');

    expect(await screen.findByText(/That market isn't available/)).toBeOnTheScreen();
});

it('asks a guest for a realm before pricing gear', async () => {
    await renderTab(({ params }) =>
        createPage([{ itemName: 'Claymore', isCommodity: false, ...(params.connectedRealmId !== 1403 && UNLISTED) }])
    );
    submitSearch('ore');

    await pressButton('Claymore, Choose a realm for its price');
    fireEvent.press(await screen.findByRole('radio', { name: 'Draenor' }));

    expect(await screen.findByLabelText('5 gold')).toBeOnTheScreen();
});

it('refuses a 51st item with a message', async () => {
    await renderTab(createPage([{}]));
    await act(async () => createFullWatchlist().forEach(addWatchItem));
    submitSearch('ore');

    await pressButton('Watch Iron Ore');

    expect(
        await screen.findByText('You can watch 50 items in this market. Remove one to add another.')
    ).toBeOnTheScreen();
    expect(Object.keys(useWatchlistStore.getState())).toHaveLength(50);
});

it('keeps the first page when loading more fails', async () => {
    await renderTab(({ params }) => (params.page === 1 ? createPage([{}], { hasMore: true }) : createProblem(503)));
    submitSearch('ore');

    await pressButton('Load more');

    expect(await screen.findByText("Couldn't load more. Try again.")).toBeOnTheScreen();
    expect(screen.getByText('Iron Ore')).toBeOnTheScreen();
});

it('reloads the first page when the second comes from a newer snapshot', async () => {
    const { server } = await renderTab(createPage([{}], { hasMore: true }));
    submitSearch('ore');
    await screen.findByText('Iron Ore');
    const status = { ...READY_STATUS, snapshotAt: READY_STATUS.snapshotAt + 1 };
    server.routes['GET /auctions'] = ({ params }) =>
        params.page === 1
            ? createPage([{ itemId: 2, itemName: 'Tin Ore' }], { hasMore: true, status })
            : createPage([{}], { status });

    await pressButton('Load more');

    expect(await screen.findByText('Tin Ore')).toBeOnTheScreen();
});

it('disables the search field offline', async () => {
    const { services } = await renderTab(createPage([]));

    await act(async () => services.network.setOnline(false));

    expect(screen.getByLabelText('Search items')).toBeDisabled();
});
