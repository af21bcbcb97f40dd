import { HOUR_MS } from 'domain/time';
import { getCountedCharacters, rollOverCharacters, SLOTS_PER_VAULT } from 'domain/vault';

/** The hours before the reset at which the reminder can arrive. */
export const REMINDER_LEAD_HOURS = [3, 6, 12, 24, 48];

/** @typedef {{timestamp: number, characters: {name: string, emptySlotCount: number}[]}} ReminderPlan */

function planWeek(characters, leadHours) {
    return {
        timestamp: characters[0].vault.weekEnd - leadHours * HOUR_MS,
        characters: characters
            .map(({ name, vault }) => ({ name, emptySlotCount: SLOTS_PER_VAULT - vault.slotsUnlocked }))
            .filter(({ emptySlotCount }) => emptySlotCount > 0)
            .sort((a, b) => a.emptySlotCount - b.emptySlotCount)
    };
}

/**
 * Returns the next reminder, naming the fullest vaults first. It is next week's when this week's time has passed or
 * every slot is unlocked, and null when no character has a vault.
 *
 * @param {import('domain/vault').VaultCharacter[]} characters
 * @param {number} leadHours
 * @param {number} now Epoch milliseconds.
 * @returns {ReminderPlan | null}
 */
export function planReminder(characters, leadHours, now) {
    const counted = rollOverCharacters(getCountedCharacters(characters), now);
    if (counted.length === 0) {
        return null;
    }
    const plan = planWeek(counted, leadHours);
    if (plan.timestamp > now && plan.characters.length > 0) {
        return plan;
    }
    return planWeek(rollOverCharacters(counted, counted[0].vault.weekEnd), leadHours);
}
