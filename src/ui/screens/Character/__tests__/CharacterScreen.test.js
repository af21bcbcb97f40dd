import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
    createGearItem,
    createRetailDetail,
    createRun,
    createSection,
    renderCharacter,
    RETAIL_DETAIL_ROUTE,
    selectTab
} from 'dev/testing/characterDetailFixtures';
import { createProblem } from 'dev/testing/renderApp';
import { createCharacter, createRoster, createVaultStatus } from 'dev/testing/rosterFixtures';
import { DAY_MS } from 'domain/time';

const neverAnswer = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('header', () => {
    it('shows the roster row before the detail arrives', async () => {
        await renderCharacter({ detail: neverAnswer });

        expect(screen.getByText('Fire Mage · Draenor · 300 ilvl')).toBeOnTheScreen();
    });

    it('shows the level in place of a missing spec', async () => {
        await renderCharacter({ detail: neverAnswer, character: { specId: null, specName: '', itemLevel: null } });

        expect(screen.getByText('Level 90 Mage · Draenor')).toBeOnTheScreen();
    });

    it('offers no talents to load without a spec', async () => {
        await renderCharacter({ detail: neverAnswer, character: { specId: null, specName: '' } });

        expect(screen.queryByRole('button', { name: 'Load talents' })).toBeNull();
    });
});

describe('overview', () => {
    const mythicPlus = createSection({
        rating: 2874,
        bestRuns: [createRun(1, 'Spire'), createRun(2, 'Pit', { keyLevel: 14, timed: false })],
        weekRuns: [],
        unplayedDungeons: []
    });

    it('counts only a timed run as the best key', async () => {
        await renderCharacter({ detail: createRetailDetail({ mythicPlus }) });

        expect(await screen.findByText('Best key +12')).toBeOnTheScreen();
    });

    it('opens a tab from its summary card', async () => {
        await renderCharacter({ detail: createRetailDetail({ mythicPlus }) });

        fireEvent.press(await screen.findByText('Best key +12'));

        expect(screen.getByRole('tab', { name: 'Mythic+' })).toBeSelected();
    });

    it('summarizes the vault from the roster row', async () => {
        const vault = createVaultStatus({ raid: 5, dungeons: 8 });
        await renderCharacter({ detail: neverAnswer, character: { vault } });

        expect(screen.getByText('5 of 9 slots')).toBeOnTheScreen();
    });
});

describe('states', () => {
    it('keeps a failed section to its own tab', async () => {
        await renderCharacter({ tab: 'raids', detail: createRetailDetail({ raids: { state: 'failed' } }) });
        await screen.findByText("Couldn't load raid progress");

        selectTab('Gear');

        expect(screen.getByText('Ember Crown')).toBeOnTheScreen();
    });

    it('loads a failed section on Retry', async () => {
        const { server } = await renderCharacter({
            tab: 'gear',
            detail: createRetailDetail({ gear: { state: 'failed' } })
        });
        await screen.findByText("Couldn't load gear");
        server.routes[RETAIL_DETAIL_ROUTE] = createRetailDetail();

        fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

        expect(await screen.findByText('Ember Crown')).toBeOnTheScreen();
    });

    it('asks again while a section is loading', async () => {
        const responses = [createRetailDetail({ gear: { state: 'loading' } }), createRetailDetail()];

        await renderCharacter({ tab: 'gear', detail: () => responses.shift() });

        expect(await screen.findByText('Ember Crown', {}, { timeout: 10_000 })).toBeOnTheScreen();
    });

    it('mentions data sharing for a section that the publisher lacks', async () => {
        await renderCharacter({ tab: 'gear', detail: createRetailDetail({ gear: { state: 'missing' } }) });

        expect(await screen.findByText(/Share my game data/)).toBeOnTheScreen();
    });

    it('keeps stale data under a banner', async () => {
        const gear = createSection([createGearItem('HEAD', 'Ember Crown')], { isStale: true });

        await renderCharacter({ tab: 'gear', detail: createRetailDetail({ gear }) });

        expect(await screen.findByText(/Couldn't refresh/)).toBeOnTheScreen();
        expect(screen.getByText('Ember Crown')).toBeOnTheScreen();
    });

    it('offers Retry when the request fails', async () => {
        await renderCharacter({ tab: 'raids', detail: createProblem(503) });

        expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });

    it('replaces the tabs when opening reveals that the character is unavailable', async () => {
        await renderCharacter({ detail: { line: 'retail', status: 'unavailable' } });

        expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
        expect(screen.queryByRole('tab')).toBeNull();
    });

    it('explains a character below level 10 without a warning', async () => {
        await renderCharacter({ detail: neverAnswer, character: { status: 'no_profile', level: 3 } });

        expect(screen.getByText('No profile yet')).toBeOnTheScreen();
    });
});

describe('refresh', () => {
    it('asks the server to look for a new logout on pull to refresh', async () => {
        const { server } = await renderCharacter({ detail: createRetailDetail() });

        await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        await waitFor(() => expect(server.getRequests('POST /characters/refresh')).toHaveLength(1));
    });

    it('keeps the data of a section that fails on a later request', async () => {
        const { server } = await renderCharacter({ tab: 'gear', detail: createRetailDetail() });
        await screen.findByText('Ember Crown');
        server.routes[RETAIL_DETAIL_ROUTE] = createRetailDetail({ gear: { state: 'failed' } });

        await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        expect(await screen.findByText(/Couldn't refresh/)).toBeOnTheScreen();
        expect(screen.getByText('Ember Crown')).toBeOnTheScreen();
    });

    it('drops the data of a failing section after 30 days', async () => {
        const { server } = await renderCharacter({ tab: 'gear', detail: createRetailDetail() });
        await screen.findByText('Ember Crown');
        server.routes[RETAIL_DETAIL_ROUTE] = createRetailDetail({ gear: { state: 'failed' } });
        jest.setSystemTime(Date.now() + 31 * DAY_MS);

        await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        expect(await screen.findByText("Couldn't load gear")).toBeOnTheScreen();
    });

    it('disables Check again while offline', async () => {
        const { services } = await renderCharacter({ detail: neverAnswer, character: { status: 'unavailable' } });

        act(() => services.network.setOnline(false));

        expect(screen.getByRole('button', { name: 'Check again' })).toBeDisabled();
    });

    it('loads the tabs again when the roster row reports a new logout', async () => {
        const { server } = await renderCharacter({ tab: 'gear', detail: createRetailDetail() });
        await screen.findByText('Ember Crown');
        server.routes['POST /characters/refresh'] = createRoster([createCharacter('Emberlyn', { lastLogoutAt: 1 })]);
        const responses = [createRetailDetail(), createRetailDetail({ gear: createSection([]) })];
        server.routes[RETAIL_DETAIL_ROUTE] = () => responses.shift();

        await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        expect(await screen.findByText('Nothing equipped')).toBeOnTheScreen();
    });
});

describe('offline', () => {
    it('reopens a character from the device after a restart', async () => {
        const { services } = await renderCharacter({ tab: 'gear', detail: createRetailDetail() });
        await waitFor(() => expect(JSON.stringify(services.storage.getEntries())).toContain('Ember Crown'));
        screen.unmount();
        services.network.setOnline(false);

        await renderCharacter({ tab: 'gear', detail: neverAnswer, services });

        expect(await screen.findByText('Ember Crown')).toBeOnTheScreen();
        expect(screen.getByText(/^Offline – updated/)).toBeOnTheScreen();
    });

    it('says so on a tab that was never loaded', async () => {
        const { services } = await renderCharacter({ tab: 'gear', detail: createProblem(503) });
        await screen.findByRole('button', { name: 'Retry' });

        act(() => services.network.setOnline(false));

        expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });
});
