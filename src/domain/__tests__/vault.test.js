import fc from 'fast-check';
import { buildVaultCharacter } from 'dev/testing/vaultFixtures';
import { getClosestRewards, getVaultTotals, getWaitingSlotCount, getWeeklyTotals, rollOverVault } from 'domain/vault';
import { WEEK_MS } from 'domain/week';

const WEEK_START = Date.parse('2027-01-06T04:00:00Z');
const WEEK_END = Date.parse('2027-01-13T04:00:00Z');

const buildCharacter = (name, options) => buildVaultCharacter(name, { weekStart: WEEK_START, ...options });
const FIVE_SLOT_VAULT = buildCharacter('Emberlyn', { raid: 5, dungeons: 8 }).vault;

describe('rollOverVault', () => {
    test('keeps the vault one second before the reset', () => {
        expect(rollOverVault(FIVE_SLOT_VAULT, WEEK_END - 1000)).toBe(FIVE_SLOT_VAULT);
    });

    test('empties the vault at the reset', () => {
        expect(rollOverVault(FIVE_SLOT_VAULT, WEEK_END)).toMatchObject({
            weekStart: WEEK_END,
            slotsUnlocked: 0,
            raidKills: 0,
            dungeonRuns: [],
            rows: { raid: { count: 0, remainingCount: 2, accuracy: 'lowerBound', activities: [] } }
        });
    });

    test('keeps its UTC hour across the start of daylight saving', () => {
        const actual = rollOverVault(FIVE_SLOT_VAULT, Date.parse('2027-03-29T12:00:00Z'));

        expect(new Date(actual.weekEnd).toISOString()).toBe('2027-03-31T04:00:00.000Z');
    });

    test('returns the week that contains any later time, with at most four weeks of history', () => {
        const history = [4, 3, 2, 1].map((weeks) => ({ weekStart: WEEK_START - weeks * WEEK_MS, slotsUnlocked: 1 }));
        const laterTimes = fc.integer({ min: WEEK_END, max: WEEK_END + 10 * WEEK_MS });

        fc.assert(
            fc.property(laterTimes, (now) => {
                const actual = rollOverVault({ ...FIVE_SLOT_VAULT, history }, now);

                expect(now).toBeGreaterThanOrEqual(actual.weekStart);
                expect(now).toBeLessThan(actual.weekEnd);
                expect((actual.weekStart - WEEK_START) % WEEK_MS).toBe(0);
                expect(actual.history.length).toBeLessThanOrEqual(4);
            }),
            { seed: 1 }
        );
    });
});

describe('getWaitingSlotCount', () => {
    test("is last week's slot count after the reset", () => {
        expect(getWaitingSlotCount(rollOverVault(FIVE_SLOT_VAULT, WEEK_END))).toBe(5);
    });

    test('is zero once the character has been played in the new week', () => {
        const vault = { ...rollOverVault(FIVE_SLOT_VAULT, WEEK_END), lastLogoutAt: WEEK_END + 1 };

        expect(getWaitingSlotCount(vault)).toBe(0);
    });

    test('is zero two resets later', () => {
        expect(getWaitingSlotCount(rollOverVault(FIVE_SLOT_VAULT, WEEK_END + WEEK_MS))).toBe(0);
    });
});

test('getVaultTotals leaves out hidden characters and those without a vault', () => {
    const characters = [
        buildCharacter('Emberlyn', { raid: 5, dungeons: 8 }),
        { ...buildCharacter('Hidden', { raid: 6 }), hidden: true },
        { ...buildCharacter('Levelling'), vault: null }
    ];

    expect(getVaultTotals(characters)).toEqual({
        unlocked: 5,
        total: 9,
        rows: {
            raid: { unlocked: 2, total: 3 },
            dungeons: { unlocked: 3, total: 3 },
            world: { unlocked: 0, total: 3 }
        }
    });
});

test('getClosestRewards orders unfinished rows by the activities needed, then by progress', () => {
    const characters = [
        buildCharacter('Thornhide', { raid: 6, dungeons: 5, world: 1 }),
        buildCharacter('Emberlyn', { raid: 5, dungeons: 8 })
    ];

    const actual = getClosestRewards(characters).map(({ character, rowName }) => `${character.name} ${rowName}`);

    expect(actual).toEqual(['Emberlyn raid', 'Thornhide world', 'Emberlyn world', 'Thornhide dungeons']);
});

test('getWeeklyTotals sums each week and has null for an untracked one', () => {
    const buildWeek = (weeksAgo, slotsUnlocked) => ({ weekStart: WEEK_START - weeksAgo * WEEK_MS, slotsUnlocked });
    const characters = [
        buildCharacter('Emberlyn', { raid: 2, history: [buildWeek(3, 0), buildWeek(1, 4)] }),
        buildCharacter('Thornhide', { history: [buildWeek(1, 3)] })
    ];

    expect(getWeeklyTotals(characters).map((week) => week.slotsUnlocked)).toEqual([null, 0, null, 7, 1]);
});
