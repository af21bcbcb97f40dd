import { HOUR_MS } from 'domain/time';
import { getCountedCharacters, rollOverCharacters, SLOTS_PER_VAULT } from 'domain/vault';
import { WEEK_MS } from 'domain/week';

/** The hours before the reset at which the reminder can arrive. */
export const REMINDER_LEAD_HOURS = [3, 6, 12, 24, 48];

/** How many weeks are scheduled at once, so that reminders continue while the app stays closed. */
export const REMINDER_WEEK_COUNT = 3;

/**
 * @typedef {object} ReminderPlan
 * @property {number} timestamp
 * @property {boolean} isCurrentWeek
 * @property {{name: string, emptySlotCount?: number}[]} characters Only the current week has slot counts.
 */

function listCharactersWithEmptySlots(characters) {
    return characters
        .map(({ name, vault }) => ({ name, emptySlotCount: SLOTS_PER_VAULT - vault.slotsUnlocked }))
        .filter(({ emptySlotCount }) => emptySlotCount > 0)
        .sort((a, b) => a.emptySlotCount - b.emptySlotCount);
}

/**
 * Returns the coming reminders, earliest first. This week's names the fullest vaults first, and is left out when its
 * time has passed or every slot is unlocked.
 *
 * @param {import('domain/vault').VaultCharacter[]} characters
 * @param {number} leadHours
 * @param {number} now Epoch milliseconds.
 * @returns {ReminderPlan[]}
 */
export function planReminders(characters, leadHours, now) {
    const counted = rollOverCharacters(getCountedCharacters(characters), now);
    if (counted.length === 0) {
        return [];
    }
    const planWeek = (_, weekIndex) => ({
        timestamp: counted[0].vault.weekEnd + weekIndex * WEEK_MS - leadHours * HOUR_MS,
        isCurrentWeek: weekIndex === 0,
        characters: weekIndex === 0 ? listCharactersWithEmptySlots(counted) : counted.map(({ name }) => ({ name }))
    });
    return Array.from({ length: REMINDER_WEEK_COUNT }, planWeek).filter(
        (plan) => plan.timestamp > now && plan.characters.length > 0
    );
}
