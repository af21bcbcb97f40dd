import { fireEvent, screen } from '@testing-library/react-native';
import {
    createGearItem,
    createRetailDetail,
    createRun,
    createSection,
    renderCharacter
} from 'dev/testing/characterDetailFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Gear', () => {
    const renderGear = (items, sections) =>
        renderCharacter({ tab: 'gear', detail: createRetailDetail({ gear: createSection(items), ...sections }) });

    async function openItem(changes) {
        await renderGear([createGearItem('HEAD', 'Ember Crown', changes)]);
        fireEvent.press(await screen.findByRole('button', { name: /Ember Crown/ }));
    }

    it('shows an item with its slot, level and enchant', async () => {
        await renderGear([createGearItem('HEAD', 'Ember Crown', { enchant: 'Rune' })]);

        expect(
            await screen.findByRole('button', { name: 'Head, Ember Crown, Item level 315, Rune' })
        ).toBeOnTheScreen();
    });

    it('shows an empty slot', async () => {
        await renderGear([createGearItem('HEAD', 'Ember Crown')]);

        expect(await screen.findByLabelText('Off hand, Empty')).toBeOnTheScreen();
    });

    it('flags a missing enchant and an empty socket', async () => {
        await renderGear([createGearItem('FINGER_1', 'Band', { isEnchantMissing: true, sockets: [{ name: 'Red' }] })]);

        expect(await screen.findByRole('button', { name: /Band.*No enchant, Empty socket$/ })).toBeOnTheScreen();
    });

    it('names a slot that the app does not know as the publisher does', async () => {
        await renderGear([createGearItem('RELIC', 'Totem', { slotName: 'Relic', quality: 'FUTURE' })]);

        expect(await screen.findByRole('button', { name: /^Relic, Totem/ })).toBeOnTheScreen();
    });

    it('shows the totals', async () => {
        await renderGear([createGearItem('HEAD', 'Ember Crown')]);

        expect(await screen.findByText('2,418 Intellect')).toBeOnTheScreen();
        expect(screen.getByLabelText('Versatility 6.1%')).toBeOnTheScreen();
    });

    it('keeps the slots when the totals fail', async () => {
        await renderGear([createGearItem('HEAD', 'Ember Crown')], { totals: { state: 'failed' } });

        expect(await screen.findByText("Couldn't load stat totals")).toBeOnTheScreen();
        expect(screen.getByText('Ember Crown')).toBeOnTheScreen();
    });

    it('marks an inactive stat in the stat sheet', async () => {
        await openItem({ stats: [{ type: 'AGILITY', value: 9, text: '+9 Agility', isActive: false }] });

        expect(await screen.findByText('+9 Agility')).toBeOnTheScreen();
        expect(screen.getByText('Inactive')).toBeOnTheScreen();
    });

    it('shows a gem in the stat sheet', async () => {
        await openItem({ sockets: [{ name: 'Red', gem: { itemId: 2, name: 'Garnet', effect: '+16 Haste' } }] });

        expect(await screen.findByText('+16 Haste')).toBeOnTheScreen();
    });

    it('tells active set bonuses from inactive ones in the stat sheet', async () => {
        const bonuses = [
            { requiredCount: 2, text: 'More haste.', isActive: true },
            { requiredCount: 4, text: 'More damage.', isActive: false }
        ];
        await openItem({ set: { name: 'Regalia', equippedCount: 2, itemCount: 5, bonuses } });

        expect(await screen.findByLabelText('2 pieces, Active, More haste.')).toBeOnTheScreen();
        expect(screen.getByLabelText('4 pieces, Inactive, More damage.')).toBeOnTheScreen();
    });
});

describe('Mythic+', () => {
    function renderMythicPlus(changes) {
        const data = { rating: 2874.4, bestRuns: [], weekRuns: [], unplayedDungeons: [], ...changes };
        return renderCharacter({ tab: 'mythicPlus', detail: createRetailDetail({ mythicPlus: createSection(data) }) });
    }

    it('shows a run with its level, result, duration and score', async () => {
        await renderMythicPlus({ bestRuns: [createRun(1, 'Spire', { timed: false })] });

        expect(await screen.findByLabelText('Spire, level 12, Over time, 28:41, score 368')).toBeOnTheScreen();
    });

    it('lists every dungeon as unplayed before the first run of a season', async () => {
        await renderMythicPlus({ rating: null, unplayedDungeons: [{ id: 1, name: 'Spire' }] });

        expect(await screen.findByText(/No score this season/)).toBeOnTheScreen();
        expect(screen.getByText('Spire')).toBeOnTheScreen();
    });
});

describe('Raids', () => {
    const raid = {
        raidId: 1320,
        name: 'Abyss',
        expansionName: 'Midnight',
        isCurrentSeason: true,
        progress: [
            { difficulty: 'HEROIC', difficultyName: '', killed: 2, total: 3 },
            { difficulty: 'MYTHIC', difficultyName: '', killed: 0, total: 3 }
        ],
        bosses: [
            { id: 1, name: 'Warden', kills: [{ difficulty: 'HEROIC', killCount: 4, lastKillAt: Date.now() }] },
            { id: 2, name: 'Oracle', kills: [{ difficulty: 'HEROIC', killCount: 1, lastKillAt: 1000 }] }
        ]
    };
    const renderRaids = (changes) =>
        renderCharacter({
            tab: 'raids',
            detail: createRetailDetail({ raids: createSection([{ ...raid, ...changes }]) })
        });

    it('shows killed of total for a difficulty without a kill', async () => {
        await renderRaids();

        expect(await screen.findByLabelText('Mythic, 0 of 3')).toBeOnTheScreen();
    });

    it("expands to the bosses and marks this week's kills", async () => {
        await renderRaids();

        fireEvent.press(await screen.findByText('Abyss'));

        expect(screen.getByLabelText('Warden, Heroic: Killed this week, Mythic: Not killed')).toBeOnTheScreen();
        expect(screen.getByLabelText('Oracle, Heroic: Killed earlier, Mythic: Not killed')).toBeOnTheScreen();
    });

    it('renders only the first raids of a long list', async () => {
        const raids = Array.from({ length: 60 }, (_, id) => ({ ...raid, raidId: id, name: `Raid ${id}` }));

        await renderCharacter({ tab: 'raids', detail: createRetailDetail({ raids: createSection(raids) }) });

        expect(await screen.findByText('Raid 0')).toBeOnTheScreen();
        expect(screen.queryByText('Raid 59')).toBeNull();
    });

    it('counts the bosses of an earlier raid that it cannot name', async () => {
        await renderRaids({ isCurrentSeason: false });

        fireEvent.press(await screen.findByText('Abyss'));

        expect(screen.getByText('1 more boss not defeated')).toBeOnTheScreen();
    });
});
