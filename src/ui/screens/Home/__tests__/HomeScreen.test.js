import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderApp } from 'dev/testing/renderApp';
import { createAlts, createCharacter, createRoster, createVaultStatus } from 'dev/testing/rosterFixtures';

const EMBERLYN_PREFERENCES = 'PATCH /characters/eu-draenor-emberlyn/preferences';

const emberlyn = createCharacter('Emberlyn', { itemLevel: 311, mplusScore: 2873.6 });
const thornhide = createCharacter('Thornhide', { itemLevel: 320 });
const pendingEmberlyn = { ...emberlyn, status: 'listed', pending: true };

async function renderHome(roster, routes) {
    const environment = await renderApp({ session: true, routes: { 'GET /characters': roster, ...routes } });
    await waitFor(() => expect(environment.server.getRequests('GET /characters')).not.toHaveLength(0));
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    return environment;
}

const listRowNames = () => screen.queryAllByText(/^(Emberlyn|Thornhide|Alt\d+)$/).map((text) => text.props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rows', () => {
    test("describes a character's realm, spec, item level, score and vault", async () => {
        await renderHome(createRoster([{ ...emberlyn, vault: createVaultStatus({ raid: 5, dungeons: 8 }) }]));

        const name = /^Emberlyn, Fire Mage · Draenor, item level 311, Mythic\+ score 2,874, 5 of 9/;
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });

    test('shows the ruleset in place of the realm for Forever', async () => {
        const changes = { line: 'forever', level: 60, specName: '', realmName: '', rulesetName: 'Normal' };
        await renderHome(createRoster([createCharacter('Brann Oakmantle', changes)]));

        expect(screen.getByRole('button', { name: /^Brann Oakmantle, Mage · Normal, Level 60/ })).toBeOnTheScreen();
    });

    test('lists a character without a profile with no warning', async () => {
        await renderHome(createRoster([createCharacter('Banker', { level: 3, specName: '', status: 'no_profile' })]));

        expect(screen.getByRole('button', { name: /^Banker, Mage · Draenor, Level 3/ })).toBeOnTheScreen();
        expect(screen.queryByText(/Unavailable/)).toBeNull();
    });

    test('leaves hidden characters out of the totals', async () => {
        const vault = createVaultStatus({ raid: 2 });
        await renderHome(
            createRoster([
                { ...emberlyn, vault },
                { ...thornhide, vault, hidden: true }
            ])
        );

        expect(screen.getByRole('button', { name: /^Weekly reset.*1 of 9/ })).toBeOnTheScreen();
    });

    test('keeps the rows and says so during a publisher outage', async () => {
        await renderHome(createRoster([emberlyn], { failure: 'publisher_unavailable' }));

        expect(screen.getByText("Blizzard isn't answering")).toBeOnTheScreen();
        expect(listRowNames()).toEqual(['Emberlyn']);
    });
});

describe('loading', () => {
    test('counts the loaded rows', async () => {
        await renderHome(createRoster([thornhide, pendingEmberlyn]));

        expect(screen.getByRole('progressbar', { name: 'Loading 1 of 2 characters' })).toBeOnTheScreen();
        expect(listRowNames()).toEqual(['Thornhide']);
    });

    test('fills a row from a live event', async () => {
        const { server } = await renderHome(createRoster([pendingEmberlyn]));

        act(() =>
            server.sendEvent('character', { region: 'eu', locale: 'en_GB', pendingCount: 0, character: emberlyn })
        );

        expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
    });

    test('polls when no event arrives', async () => {
        const { server } = await renderHome(createRoster([pendingEmberlyn]));

        server.routes['GET /characters'] = createRoster([emberlyn]);

        expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
    });

    test('loads on a pull after the first request failed', async () => {
        await renderHome(createProblem(500), { 'POST /characters/refresh': createRoster([thornhide]) });

        fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

        expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
    });

    test('refreshes on a pull', async () => {
        await renderHome(createRoster([emberlyn]), { 'POST /characters/refresh': createRoster([thornhide]) });

        fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

        expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
    });
});

describe('roster control', () => {
    test('sorts by the chosen order', async () => {
        await renderHome(createRoster([thornhide, emberlyn]));

        await pressButton('Sort');
        fireEvent.press(await screen.findByRole('radio', { name: 'Name' }));

        expect(listRowNames()).toEqual(['Emberlyn', 'Thornhide']);
    });

    test('pins a character from a long press', async () => {
        const { server } = await renderHome(createRoster([thornhide, emberlyn]), { [EMBERLYN_PREFERENCES]: undefined });

        fireEvent(screen.getByRole('button', { name: /^Emberlyn/ }), 'longPress');
        await pressButton('Pin to top');

        await waitFor(() => expect(listRowNames()).toEqual(['Emberlyn', 'Thornhide']));
        expect(server.getRequests(EMBERLYN_PREFERENCES)[0].body).toEqual({ pinned: true });
    });

    test('hides an unavailable row, and restores it on Undo', async () => {
        const roster = createRoster([{ ...emberlyn, status: 'unavailable' }]);
        await renderHome(roster, { [EMBERLYN_PREFERENCES]: undefined });

        await pressButton('Hide Emberlyn');
        await screen.findByText('Every character is hidden');
        await pressButton('Undo');

        expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
    });

    test('restores a row when hiding it fails', async () => {
        const roster = createRoster([{ ...emberlyn, status: 'unavailable' }]);
        await renderHome(roster, { [EMBERLYN_PREFERENCES]: createProblem(500) });

        await pressButton('Hide Emberlyn');

        await screen.findByText(/The server isn't answering/);
        expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
    });

    test('unhides a character', async () => {
        await renderHome(createRoster([{ ...emberlyn, hidden: true }]), { [EMBERLYN_PREFERENCES]: undefined });

        await pressButton('Pin and hide, 1 hidden');
        await pressButton('Show Emberlyn');
        await pressButton('Close');

        expect(await screen.findByRole('button', { name: /^Emberlyn, Fire Mage/ })).toBeOnTheScreen();
    });

    test('expands the collapsed low levels', async () => {
        await renderHome(createRoster([emberlyn, ...createAlts(9, { level: 20 })]));
        expect(listRowNames()).toEqual(['Emberlyn']);

        await pressButton('9 characters below level 90');

        expect(await screen.findByText('Alt1')).toBeOnTheScreen();
    });

    test('filters a long roster by name', async () => {
        await renderHome(createRoster([emberlyn, ...createAlts(9)]));

        await pressButton('Find a character');
        fireEvent.changeText(screen.getByLabelText('Find a character'), 'ember');

        expect(listRowNames()).toEqual(['Emberlyn']);
    });

    test('adds the characters that it finds', async () => {
        const result = { addedCount: 1, roster: createRoster([thornhide, emberlyn]) };
        await renderHome(createRoster([emberlyn]), { 'POST /characters/discover': result });

        await pressButton('Look for new characters');

        expect(await screen.findByText('Found 1 new character.')).toBeOnTheScreen();
        expect(await screen.findByText('Thornhide')).toBeOnTheScreen();
    });

    test("offers a sign-in when the publisher's token has expired", async () => {
        const problem = createProblem(409, 'publisher_sign_in_required');
        await renderHome(createRoster([emberlyn]), { 'POST /characters/discover': problem });

        await pressButton('Look for new characters');

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
});

describe('without characters', () => {
    test('offers Refresh', async () => {
        await renderHome(createRoster([]));

        expect(screen.getByText('No characters found on this account')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
    });

    test('does not call the account empty when the publisher failed', async () => {
        await renderHome(createRoster([], { failure: 'publisher_unavailable' }));

        expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    });

    test('switches to the region that has characters', async () => {
        const emptyRoster = createRoster([], { otherRegions: [{ region: 'us', count: 1 }] });
        await renderHome(({ params }) => (params.region === 'us' ? createRoster([emberlyn]) : emptyRoster));

        await pressButton('Switch to US');

        expect(await screen.findByText('Emberlyn')).toBeOnTheScreen();
    });

    test('asks a guest to sign in and requests no roster', async () => {
        const { server } = await renderApp({ settings: { isGuest: true } });

        fireEvent.press(await screen.findByRole('tab', { name: 'Home' }));

        expect(await screen.findByText("See every character's week")).toBeOnTheScreen();
        expect(server.getRequests('GET /characters')).toEqual([]);
    });
});
