import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { createTokenRoutes } from 'dev/testing/tokenFixtures';
import { MarketScreen } from '../MarketScreen';

const PRICE_LABEL = '214,380 gold';

const renderMarket = (params) => renderScreen(<MarketScreen />, { params, routes: createTokenRoutes() });
const selectTab = (name) => fireEventAsync.press(screen.getByRole('tab', { name }));

describe('MarketScreen', () => {
    it('opens the tab that the route names', async () => {
        await renderMarket({ tab: 'watchlist' });

        expect(await screen.findByRole('tab', { name: 'Watchlist', selected: true })).toBeOnTheScreen();
    });

    it('hides the previous tab and keeps it mounted', async () => {
        await renderMarket();
        await screen.findByLabelText(PRICE_LABEL);

        await selectTab('Watchlist');

        expect(screen.getByLabelText(PRICE_LABEL, { includeHiddenElements: true })).not.toBeVisible();
    });
});
