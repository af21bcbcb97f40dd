/** @typedef {import('api/schema').components['schemas']['VaultStatus']} VaultStatus */
/** @typedef {import('api/schema').components['schemas']['VaultRow']} VaultRow */
/** @typedef {'raid' | 'dungeons' | 'world'} VaultRowName */
/** @typedef {{id: string, name: string, hidden: boolean, vault: VaultStatus | null}} VaultCharacter */

/** The vault's rows, top to bottom. */
export const VAULT_ROW_NAMES = ['raid', 'dungeons', 'world'];
export const SLOTS_PER_ROW = 3;
export const SLOTS_PER_VAULT = VAULT_ROW_NAMES.length * SLOTS_PER_ROW;

const HISTORY_WEEK_COUNT = 4;

function sumBy(items, getValue) {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

function getWeekDuration(vault) {
    return vault.weekEnd - vault.weekStart;
}

function clearRow(row) {
    return {
        count: 0,
        observedCount: 0,
        remainingCount: row.slots[0].threshold,
        // Nothing of the new week has been observed yet.
        accuracy: 'lowerBound',
        slots: row.slots.map(({ threshold }) => ({ threshold, isUnlocked: false })),
        activities: []
    };
}

/**
 * Returns the vault as it stands at `now`: the same object during its week, and afterwards an empty vault with
 * the ended week in its history.
 * @param {VaultStatus} vault
 * @param {number} now Epoch milliseconds.
 * @returns {VaultStatus}
 */
export function rollOverVault(vault, now) {
    if (now < vault.weekEnd) {
        return vault;
    }
    const weekDuration = getWeekDuration(vault);
    const weekStart = now - ((now - vault.weekStart) % weekDuration);
    const history = [...vault.history, { weekStart: vault.weekStart, slotsUnlocked: vault.slotsUnlocked }];
    return {
        ...vault,
        weekStart,
        weekEnd: weekStart + weekDuration,
        raidKills: 0,
        dungeonRuns: [],
        worldActivities: 0,
        slotsUnlocked: 0,
        rows: Object.fromEntries(VAULT_ROW_NAMES.map((rowName) => [rowName, clearRow(vault.rows[rowName])])),
        history: history.filter((week) => week.weekStart >= weekStart - HISTORY_WEEK_COUNT * weekDuration)
    };
}

/**
 * Applies rollOverVault to every character that has a vault.
 * @template {VaultCharacter} T
 * @param {T[]} characters
 * @param {number} now Epoch milliseconds.
 * @returns {T[]}
 */
export function rollOverCharacters(characters, now) {
    return characters.map((character) => {
        const vault = character.vault && rollOverVault(character.vault, now);
        return vault === character.vault ? character : { ...character, vault };
    });
}

/**
 * Returns the characters that count in totals. The server sends no vault for a Forever, unavailable or
 * below-maximum-level character.
 * @template {VaultCharacter} T
 * @param {T[]} characters
 * @returns {T[]}
 */
export function getCountedCharacters(characters) {
    return characters.filter((character) => character.vault && !character.hidden);
}

/**
 * @param {VaultRow} row
 * @returns {number} The row's unlocked slots, 0 to 3.
 */
export function countUnlockedSlots(row) {
    return row.slots.filter((slot) => slot.isUnlocked).length;
}

/**
 * @param {VaultRow} row
 * @returns {number} The count that unlocks the row's last slot, which is also the highest edit.
 */
export function getMaxCount(row) {
    return row.slots[SLOTS_PER_ROW - 1].threshold;
}

/**
 * Returns the account's unlocked and possible slots, overall and per row.
 * @param {VaultCharacter[]} characters
 * @returns {{unlocked: number, total: number, rows: Record<VaultRowName, {unlocked: number, total: number}>}}
 */
export function getVaultTotals(characters) {
    const vaults = getCountedCharacters(characters).map((character) => character.vault);
    const getRowTotals = (rowName) => ({
        unlocked: sumBy(vaults, (vault) => countUnlockedSlots(vault.rows[rowName])),
        total: vaults.length * SLOTS_PER_ROW
    });
    return {
        unlocked: sumBy(vaults, (vault) => vault.slotsUnlocked),
        total: vaults.length * SLOTS_PER_VAULT,
        rows: Object.fromEntries(VAULT_ROW_NAMES.map((rowName) => [rowName, getRowTotals(rowName)]))
    };
}

/**
 * Returns the slots unlocked `weeksAgo` weeks before the vault's week, or null when that week was not tracked.
 * @param {VaultStatus} vault
 * @param {number} [weeksAgo]
 * @returns {number | null}
 */
function getPastSlotCount(vault, weeksAgo = 1) {
    const weekStart = vault.weekStart - weeksAgo * getWeekDuration(vault);
    return vault.history.find((week) => week.weekStart === weekStart)?.slotsUnlocked ?? null;
}

/**
 * @param {VaultStatus} vault
 * @returns {boolean} Whether a logout has been seen since the reset.
 */
export function hasPlayedThisWeek(vault) {
    return vault.lastLogoutAt >= vault.weekStart;
}

/**
 * Returns last week's slot count while its reward is presumably uncollected, that is until the first logout of
 * this week. Otherwise returns 0.
 * @param {VaultStatus} vault
 * @returns {number}
 */
export function getWaitingSlotCount(vault) {
    return hasPlayedThisWeek(vault) ? 0 : (getPastSlotCount(vault) ?? 0);
}

/**
 * Returns the account's slots in the past four weeks and this one, oldest first. An untracked week has null.
 * @param {VaultCharacter[]} characters
 * @returns {{weekStart: number, slotsUnlocked: number | null}[]}
 */
export function getWeeklyTotals(characters) {
    const vaults = getCountedCharacters(characters).map((character) => character.vault);
    if (vaults.length === 0) {
        return [];
    }
    const { weekStart } = vaults[0];
    const pastWeeks = Array.from({ length: HISTORY_WEEK_COUNT }, (_, index) => {
        const weeksAgo = HISTORY_WEEK_COUNT - index;
        const counts = vaults.map((vault) => getPastSlotCount(vault, weeksAgo)).filter((count) => count !== null);
        return {
            weekStart: weekStart - weeksAgo * getWeekDuration(vaults[0]),
            slotsUnlocked: counts.length > 0 ? sumBy(counts, (count) => count) : null
        };
    });
    return [...pastWeeks, { weekStart, slotsUnlocked: sumBy(vaults, (vault) => vault.slotsUnlocked) }];
}

/**
 * Returns every unfinished row, ordered by the fewest activities that its next slot needs. Ties go to the row
 * with more progress.
 * @template {VaultCharacter} T
 * @param {T[]} characters
 * @returns {{character: T, rowName: VaultRowName, count: number, remainingCount: number}[]}
 */
export function getClosestRewards(characters) {
    return getCountedCharacters(characters)
        .flatMap((character) =>
            VAULT_ROW_NAMES.map((rowName) => {
                const { count, remainingCount } = character.vault.rows[rowName];
                return { character, rowName, count, remainingCount };
            })
        )
        .filter((reward) => reward.remainingCount > 0)
        .sort((a, b) => a.remainingCount - b.remainingCount || b.count - a.count);
}

/**
 * Whether the player can raise the row's count, which is until its last slot is observed as unlocked.
 *
 * @param {VaultRow} row
 */
export function isRowEditable(row) {
    return row.observedCount < getMaxCount(row);
}
