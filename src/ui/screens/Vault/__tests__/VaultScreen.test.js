import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { buildVaultCharacter, buildVaultRoster } from 'dev/testing/vaultFixtures';
import { MINUTE_MS } from 'domain/time';
import { VaultScreen } from 'ui/screens/Vault/VaultScreen';

function renderVault(characters, routes) {
    return renderScreen(<VaultScreen />, {
        session: true,
        routes: { 'GET /characters': buildVaultRoster(characters), ...routes }
    });
}

const buildLargeRoster = (options) =>
    Array.from({ length: 120 }, (_, index) => buildVaultCharacter(`Alt${index}`, options));

const listBoardNames = () =>
    screen
        .getAllByRole('button', { name: /World \d of 3$/ })
        .map((line) => line.props.accessibilityLabel.split(',')[0]);

const listRewardLabels = () => screen.getAllByLabelText(/ last week$/).map((chip) => chip.props['aria-label']);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('asks a guest to sign in', async () => {
    await renderScreen(<VaultScreen />, { settings: { isGuest: true } });

    expect(await screen.findByText('See every vault at once')).toBeOnTheScreen();
});

test('totals the slots of visible characters only', async () => {
    await renderVault([
        buildVaultCharacter('Emberlyn', { raid: 5, dungeons: 8 }),
        buildVaultCharacter('Thornhide', { world: 2 }),
        { ...buildVaultCharacter('Nightjar', { raid: 6 }), hidden: true }
    ]);

    expect(await screen.findByText(/^6 of 18 slots/)).toBeOnTheScreen();
});

test('lists the reward that needs the fewest activities first', async () => {
    await renderVault([buildVaultCharacter('Emberlyn', { raid: 5, dungeons: 4 })]);

    const [firstReward] = await screen.findAllByRole('button', { name: /unlock/ });

    expect(firstReward).toHaveAccessibleName('1 boss unlocks a raid slot, Emberlyn');
});

test('says so when every slot is unlocked', async () => {
    await renderVault([buildVaultCharacter('Emberlyn', { raid: 6, dungeons: 8, world: 8 })]);

    expect(await screen.findByText('Every slot is unlocked')).toBeOnTheScreen();
});

test('sorts the board by the chosen order', async () => {
    await renderVault([buildVaultCharacter('Emberlyn'), buildVaultCharacter('Thornhide', { raid: 6 })]);

    fireEvent.press(await screen.findByRole('button', { name: 'Sort characters' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Vault slots' }));

    expect(listBoardNames()).toEqual(['Thornhide', 'Emberlyn']);
});

test('renders only the first rows of a board of 120 characters', async () => {
    await renderVault(buildLargeRoster());

    await screen.findByText(/^0 of 1080 slots/);

    expect(listBoardNames()).toHaveLength(10);
});

test("names all of last week's 120 rewards only on request", async () => {
    jest.setSystemTime(Date.parse('2027-01-13T12:00:00Z'));
    await renderVault(buildLargeRoster({ raid: 2, weekStart: Date.parse('2027-01-06T04:00:00Z') }));
    const showAllButton = await screen.findByText('Show all 120');
    expect(listRewardLabels()).toHaveLength(12);

    fireEvent.press(showAllButton);

    expect(listRewardLabels()).toHaveLength(120);
});

test('explains an account without a character at the level cap', async () => {
    await renderVault([{ ...buildVaultCharacter('Sprout'), level: 34, vault: null }]);

    expect(await screen.findByText(/appears here at level 90/)).toBeOnTheScreen();
});

test('keeps the board and offers a retry while the publisher is down', async () => {
    const roster = buildVaultRoster([buildVaultCharacter('Emberlyn')]);
    await renderVault([], { 'GET /characters': { ...roster, failure: 'publisher_unavailable' } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(listBoardNames()).toEqual(['Emberlyn']);
});

test('shows the refreshed vault after a pull', async () => {
    await renderVault([buildVaultCharacter('Emberlyn')], {
        'POST /characters/refresh': buildVaultRoster([buildVaultCharacter('Emberlyn', { raid: 2 })])
    });
    await screen.findByText(/^0 of 9 slots/);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(/^1 of 9 slots/)).toBeOnTheScreen();
});

test('rolls over at the reset while open and offline', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T03:59:00Z'));
    const { services } = await renderVault([buildVaultCharacter('Emberlyn', { raid: 5, dungeons: 8 })]);
    await screen.findByText(/^5 of 9 slots/);
    act(() => services.network.setOnline(false));

    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

    expect(screen.getByText(/^0 of 9 slots/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Emberlyn, 5 slots last week')).toBeOnTheScreen();
});
