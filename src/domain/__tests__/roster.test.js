import fc from 'fast-check';
import { createAlts, createCharacter, createRoster } from 'dev/testing/rosterFixtures';
import { applyRefreshedCharacter, groupRoster, SORT_ORDERS, sortCharacters } from '../roster';

const listNames = (characters) => characters.map((character) => character.name);

function groupCharacters(characters, filterText = '') {
    return groupRoster(createRoster(characters), { sortOrder: 'itemLevel', filterText });
}

describe('sortCharacters', () => {
    const characters = [
        createCharacter('Cinder', { itemLevel: 310, mplusScore: null, lastLogoutAt: 1, vault: { slotsUnlocked: 4 } }),
        createCharacter('Aster', { itemLevel: 300, mplusScore: 100, lastLogoutAt: 3, vault: null }),
        createCharacter('Birch', { itemLevel: null, mplusScore: 2000, lastLogoutAt: null, vault: { slotsUnlocked: 0 } })
    ];

    test.each([
        ['itemLevel', ['Cinder', 'Aster', 'Birch']],
        ['score', ['Birch', 'Aster', 'Cinder']],
        ['vault', ['Cinder', 'Birch', 'Aster']],
        ['lastPlayed', ['Aster', 'Cinder', 'Birch']],
        ['name', ['Aster', 'Birch', 'Cinder']]
    ])('sorts by %s with unknown values last', (sortOrder, expected) => {
        expect(listNames(sortCharacters(characters, sortOrder))).toEqual(expected);
    });

    test.each(SORT_ORDERS)('puts a pinned character first when sorted by %s', (sortOrder) => {
        const pinnedCharacter = createCharacter('Zinnia', { level: 1, pinned: true });

        expect(sortCharacters([...characters, pinnedCharacter], sortOrder)[0].name).toBe('Zinnia');
    });

    test('puts an unavailable character last', () => {
        const unavailableCharacter = createCharacter('Aaron', { status: 'unavailable' });

        expect(sortCharacters([unavailableCharacter, ...characters], 'name').at(-1).name).toBe('Aaron');
    });
});

describe('groupRoster', () => {
    const main = createCharacter('Solvéra');

    test('keeps low levels in place on a short roster', () => {
        expect(groupCharacters([main, ...createAlts(8, { level: 20 })]).lowLevel).toEqual([]);
    });

    test('collapses low levels on a long roster', () => {
        expect(listNames(groupCharacters([main, ...createAlts(9, { level: 20 })]).current)).toEqual(['Solvéra']);
    });

    test('keeps low levels in place when no character is at the cap', () => {
        expect(groupCharacters(createAlts(12, { level: 20 })).lowLevel).toEqual([]);
    });

    test('does not collapse a pinned low level', () => {
        const banker = createCharacter('Banker', { level: 5, pinned: true });

        expect(listNames(groupCharacters([main, banker, ...createAlts(9, { level: 20 })]).current)).toContain('Banker');
    });

    test('filters by name regardless of case, accents and spaces', () => {
        expect(listNames(groupCharacters([main, ...createAlts(3)], ' SOLVE ').current)).toEqual(['Solvéra']);
    });

    test('finds a low level that would be collapsed', () => {
        expect(listNames(groupCharacters([main, ...createAlts(9, { level: 20 })], 'alt7').current)).toEqual(['Alt7']);
    });

    test('puts each visible character in exactly one group', () => {
        const changesArbitrary = fc.record({
            level: fc.constantFrom(5, 60, 90),
            line: fc.constantFrom('retail', 'forever'),
            pinned: fc.boolean(),
            hidden: fc.boolean()
        });
        const property = fc.property(fc.array(changesArbitrary, { maxLength: 40, size: 'max' }), (changesList) => {
            const characters = changesList.map((changes, index) => createCharacter(`Alt${index}`, changes));
            const actual = listNames(Object.values(groupCharacters(characters)).flat());
            expect(actual.sort()).toEqual(listNames(characters.filter(({ hidden }) => !hidden)).sort());
        });
        fc.assert(property, { seed: 1 });
    });
});

describe('applyRefreshedCharacter', () => {
    test('leaves a row whose event was missed pending', () => {
        const roster = createRoster(createAlts(2, { pending: true }));

        expect(applyRefreshedCharacter(roster, createCharacter('Alt2')).pendingCount).toBe(1);
    });

    test('keeps a pin that is newer than the event', () => {
        const roster = createRoster([createCharacter('Aster', { pinned: true })]);

        const [actual] = applyRefreshedCharacter(roster, createCharacter('Aster', { itemLevel: 320 })).characters;

        expect(actual).toMatchObject({ pinned: true, itemLevel: 320 });
    });
});
