import { buildVaultCharacter } from 'dev/testing/vaultFixtures';
import { planReminder } from 'domain/vaultReminder';

const WEEK_START = Date.parse('2027-01-06T04:00:00Z');
const SUNDAY = Date.parse('2027-01-10T12:00:00Z');

const PARTIAL = buildVaultCharacter('Emberlyn', { weekStart: WEEK_START, raid: 5, dungeons: 8 });
const EMPTY = buildVaultCharacter('Nightjar', { weekStart: WEEK_START });
const FULL = buildVaultCharacter('Thornhide', { weekStart: WEEK_START, raid: 6, dungeons: 8, world: 8 });

test('names the characters with empty slots, fullest vault first', () => {
    expect(planReminder([EMPTY, FULL, PARTIAL], 12, SUNDAY)).toEqual({
        timestamp: Date.parse('2027-01-12T16:00:00Z'),
        characters: [
            { name: 'Emberlyn', emptySlotCount: 4 },
            { name: 'Nightjar', emptySlotCount: 9 }
        ]
    });
});

test("plans next week's reminder once this week's time has passed", () => {
    expect(planReminder([PARTIAL], 12, Date.parse('2027-01-12T16:00:00Z'))).toEqual({
        timestamp: Date.parse('2027-01-19T16:00:00Z'),
        characters: [{ name: 'Emberlyn', emptySlotCount: 9 }]
    });
});

test('skips a week in which every slot is unlocked', () => {
    expect(planReminder([FULL], 12, SUNDAY).timestamp).toBe(Date.parse('2027-01-19T16:00:00Z'));
});

test('plans nothing when every character is hidden', () => {
    expect(planReminder([{ ...PARTIAL, hidden: true }], 12, SUNDAY)).toBeNull();
});
