import { buildVaultCharacter } from 'dev/testing/vaultFixtures';
import { planReminders } from 'domain/vaultReminder';

const WEEK_START = Date.parse('2027-01-06T04:00:00Z');
const SUNDAY = Date.parse('2027-01-10T12:00:00Z');

const PARTIAL = buildVaultCharacter('Emberlyn', { weekStart: WEEK_START, raid: 5, dungeons: 8 });
const EMPTY = buildVaultCharacter('Nightjar', { weekStart: WEEK_START });
const FULL = buildVaultCharacter('Thornhide', { weekStart: WEEK_START, raid: 6, dungeons: 8, world: 8 });

const listTimes = (plans) => plans.map(({ timestamp }) => new Date(timestamp).toISOString());

test('names the characters with empty slots, fullest vault first', () => {
    expect(planReminders([EMPTY, FULL, PARTIAL], 12, SUNDAY)[0]).toEqual({
        timestamp: Date.parse('2027-01-12T16:00:00Z'),
        isCurrentWeek: true,
        characters: [
            { name: 'Emberlyn', emptySlotCount: 4 },
            { name: 'Nightjar', emptySlotCount: 9 }
        ]
    });
});

test("starts with next week's reminder, without slot counts, once this week's time has passed", () => {
    expect(planReminders([PARTIAL], 12, Date.parse('2027-01-12T16:00:00Z'))[0]).toEqual({
        timestamp: Date.parse('2027-01-19T16:00:00Z'),
        isCurrentWeek: false,
        characters: [{ name: 'Emberlyn' }]
    });
});

test('skips a week in which every slot is unlocked', () => {
    expect(listTimes(planReminders([FULL], 12, SUNDAY))).toEqual([
        '2027-01-19T16:00:00.000Z',
        '2027-01-26T16:00:00.000Z'
    ]);
});

test('plans nothing when every character is hidden', () => {
    expect(planReminders([{ ...PARTIAL, hidden: true }], 12, SUNDAY)).toEqual([]);
});
