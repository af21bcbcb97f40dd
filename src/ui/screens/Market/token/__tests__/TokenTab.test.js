import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem, renderScreen } from 'dev/testing/renderApp';
import { createAlert, createSnapshot, createTokenRoutes } from 'dev/testing/tokenFixtures';
import { DAY_MS, HOUR_MS } from 'domain/time';
import { TokenTab } from '../TokenTab';

const NOW = Date.now();
const LATEST = createSnapshot({ updatedAt: NOW });
const HISTORY = [
    createSnapshot({ updatedAt: NOW - 20 * DAY_MS, priceCopper: 1_800_000_000 }),
    createSnapshot({ updatedAt: NOW - 5 * DAY_MS, priceCopper: 2_300_000_000 }),
    createSnapshot({ updatedAt: NOW - DAY_MS, priceCopper: 2_000_000_000 }),
    LATEST
];

function renderTab(routes, options) {
    const allRoutes = { 'GET /token': LATEST, 'GET /token/history': { snapshots: HISTORY }, ...routes };
    return renderScreen(<TokenTab />, { routes: createTokenRoutes(allRoutes), ...options });
}

/** Waits for the 7-day history and gives the chart a width, which Jest does not measure. */
async function layOutChart() {
    const chart = await screen.findByLabelText('Token price history. Low 200,000 gold, high 230,000 gold.');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
}

describe('TokenTab', () => {
    it('shows a price above 2^31 copper exactly', async () => {
        await renderTab({ 'GET /token': createSnapshot({ priceCopper: 2_250_000_000 }) });

        expect(await screen.findByLabelText('225,000 gold')).toBeOnTheScreen();
    });

    it('shows the change over 24 hours', async () => {
        await renderTab();

        expect(await screen.findByLabelText('Up 7.2% in 24h')).toBeOnTheScreen();
    });

    it('shows a live price', async () => {
        const { server } = await renderTab();
        await layOutChart();

        act(() => server.sendEvent('tokenPrice', createSnapshot({ updatedAt: NOW + 1, priceCopper: 1_990_000_000 })));

        expect(await screen.findByLabelText('199,000 gold')).toBeOnTheScreen();
    });

    it('shows the low of the selected range', async () => {
        await renderTab();
        await layOutChart();

        fireEvent.press(screen.getByRole('radio', { name: '30d' }));

        expect(screen.getByText('Low 180,000')).toBeOnTheScreen();
    });

    it('shows the touched price in place of the latest one', async () => {
        await renderTab();
        await layOutChart();

        fireEvent(screen.getByTestId('chart-plot'), 'responderGrant', { nativeEvent: { locationX: 10 } });

        expect(screen.getByLabelText('230,000 gold')).toBeOnTheScreen();
    });

    it('marks only the active alerts on the chart', async () => {
        const alerts = [createAlert(), createAlert({ id: 'alert-2', targetGold: 220_000, state: 'disabled' })];
        await renderTab({ 'GET /alerts': { alerts } }, { session: true });
        await layOutChart();

        expect(await screen.findByText(/^Alert \d/)).toHaveTextContent('Alert 200k');
    });

    it('does not round a target on the chart', async () => {
        await renderTab({ 'GET /alerts': { alerts: [createAlert({ targetGold: 201_550 })] } }, { session: true });
        await layOutChart();

        expect(await screen.findByText(/^Alert \d/)).toHaveTextContent('Alert 201,550');
    });

    it('writes adjacent targets in one format', async () => {
        const alerts = [createAlert(), createAlert({ id: 'alert-2', targetGold: 200_010 })];
        await renderTab({ 'GET /alerts': { alerts } }, { session: true });
        await layOutChart();

        expect(await screen.findByText(/^Alert \d/)).toHaveTextContent(/200,000/);
    });

    it('explains a history of one price', async () => {
        await renderTab({ 'GET /token/history': { snapshots: [LATEST] } });

        expect(await screen.findByText(/The line starts with the next price/)).toBeOnTheScreen();
    });

    it('does not call the history empty while it loads', async () => {
        await renderTab({ 'GET /token/history': () => new Promise(() => {}) });

        await screen.findByLabelText('214,380 gold');

        expect(screen.queryByText(/The line starts with the next price/)).toBeNull();
    });

    it('explains a region without a price', async () => {
        await renderTab({ 'GET /token': createProblem(404, 'token_price_unknown') });

        expect(await screen.findByText('No token price yet')).toBeOnTheScreen();
    });

    it('draws the recorded history after a restart while offline', async () => {
        const { services } = await renderTab();
        await layOutChart();
        screen.unmount();
        services.network.setOnline(false);

        await renderTab({}, { services });

        expect(await screen.findByLabelText(/Low 200,000 gold, high 230,000 gold/)).toBeOnTheScreen();
    });

    it('requests the prices that a live price skipped', async () => {
        const { server } = await renderTab();
        await layOutChart();
        act(() => server.sendEvent('tokenPrice', createSnapshot({ updatedAt: NOW + HOUR_MS, priceCopper: 10_000 })));
        await screen.findByLabelText('1 gold');

        act(() => server.sendEvent('ready'));

        await waitFor(() => expect(server.getRequests('GET /token/history').at(-1).params.after).toBe(NOW));
    });

    it('asks a guest to sign in for alerts', async () => {
        await renderTab();
        await layOutChart();

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Set alert' })).toBeNull();
    });
});
