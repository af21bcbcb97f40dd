import { fireEvent, screen } from '@testing-library/react-native';
import { createGearItem, createSection, renderForeverCharacter } from 'dev/testing/characterDetailFixtures';
import { createNode, createTree } from 'dev/testing/talentFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens on Gear, with the ranged and ammo slots', async () => {
    const gear = createSection([createGearItem('RANGED', 'Longbow', { itemLevel: null })]);

    await renderForeverCharacter(undefined, { gear });

    expect(await screen.findByRole('button', { name: 'Ranged, Longbow' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Ammo, Empty')).toBeOnTheScreen();
});

it('writes each stat in its format', async () => {
    const stats = [
        { id: 'damage', format: 'range', value: 75.7, maxValue: 97.7 },
        { id: 'crit', format: 'percent', value: 11.42 },
        { id: 'attackSpeed', format: 'decimal', value: 2.1 }
    ];

    await renderForeverCharacter('stats', { stats: createSection([{ id: 'melee', stats }]) });

    expect(await screen.findByLabelText('Damage 75–98')).toBeOnTheScreen();
    expect(screen.getByLabelText('Crit 11.4%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed 2.10')).toBeOnTheScreen();
});

describe('Talents', () => {
    const createEntry = (id, name, talentName, spentPoints) => ({
        tree: createTree(id, name, [createNode(id, talentName, { maxRank: 5 })]),
        spentPoints,
        selections: spentPoints > 0 ? [{ nodeId: id, rank: 2 }] : []
    });
    const talents = createSection([
        createEntry(1, 'Beasts', 'Ferocity', 20),
        createEntry(2, 'Marks', 'Steady Aim', 31),
        createEntry(3, 'Survival', 'Traps', 0)
    ]);

    it('shows the points of the three trees', async () => {
        await renderForeverCharacter('talents', { talents });

        expect(await screen.findByText('20/31/0')).toBeOnTheScreen();
    });

    it('opens on the main tree, where a tap shows the text of the taken rank', async () => {
        await renderForeverCharacter('talents', { talents });

        fireEvent.press(await screen.findByRole('button', { name: /Steady Aim/ }));

        expect(await screen.findByText('Steady Aim adds 10% power.')).toBeOnTheScreen();
    });

    it('switches to another tree', async () => {
        await renderForeverCharacter('talents', { talents });

        fireEvent.press(await screen.findByRole('radio', { name: 'Survival, 0 points' }));

        expect(screen.getByRole('button', { name: /Traps/ })).toBeOnTheScreen();
    });
});

describe('Professions', () => {
    const mining = { id: 186, name: 'Mining', isPrimary: true, skill: 152, max: 225, recipeCount: 8 };

    it('shows skill of max', async () => {
        await renderForeverCharacter('professions', { professions: createSection([mining]) });

        expect(await screen.findByLabelText('Mining, 152 of 225, 8 recipes')).toBeOnTheScreen();
    });

    it('shows only the skill when max is 0', async () => {
        await renderForeverCharacter('professions', { professions: createSection([{ ...mining, max: 0 }]) });

        expect(await screen.findByLabelText('Mining, 152, 8 recipes')).toBeOnTheScreen();
    });
});

describe('Honor', () => {
    it('shows a battleground that was never played as 0% won', async () => {
        const battlegrounds = [{ id: 489, name: 'Gulch', played: 0, won: 0, lost: 0 }];

        await renderForeverCharacter('honor', { honor: createSection({ honor: 59, rank: 0, battlegrounds }) });

        expect(await screen.findByLabelText('Gulch, 0 won · 0 lost, 0% won')).toBeOnTheScreen();
    });

    it('is empty without kills, rank or matches', async () => {
        await renderForeverCharacter('honor', { honor: createSection({ honor: 0, rank: 0, battlegrounds: [] }) });

        expect(await screen.findByText('No honorable kills yet')).toBeOnTheScreen();
    });
});

describe('Reputation', () => {
    const dawn = { factionId: 529, faction: 'Argent Dawn', standing: 'Revered', tier: 6, value: 14250, max: 21000 };

    it('shows the standing and value of max', async () => {
        await renderForeverCharacter('reputation', { reputations: createSection([dawn]) });

        expect(await screen.findByLabelText('Argent Dawn, Revered, 14,250 of 21,000')).toBeOnTheScreen();
    });

    it('renders only the first rows of a long list', async () => {
        const factions = Array.from({ length: 60 }, (_, id) => ({ ...dawn, factionId: id, faction: `Faction ${id}` }));

        await renderForeverCharacter('reputation', { reputations: createSection(factions) });

        expect(await screen.findByText('Faction 0')).toBeOnTheScreen();
        expect(screen.queryByText('Faction 59')).toBeNull();
    });

    it('is empty without a faction', async () => {
        await renderForeverCharacter('reputation', { reputations: createSection([]) });

        expect(await screen.findByText('No reputations yet')).toBeOnTheScreen();
    });

    it('shows a max of 0 as complete', async () => {
        const exalted = { ...dawn, standing: 'Exalted', tier: 7, value: 0, max: 0 };

        await renderForeverCharacter('reputation', { reputations: createSection([exalted]) });

        expect(await screen.findByLabelText('Argent Dawn, Exalted, Maxed')).toBeOnTheScreen();
    });
});
