import { matchesSearch } from 'domain/search';

/** @typedef {import('api/schema').components['schemas']['Character']} Character */

/** From this many characters, Home offers the name filter and collapses the low levels. */
export const LONG_ROSTER_LENGTH = 10;

/** localeCompare would construct a collator for every comparison on Android. */
const nameCollator = new Intl.Collator();

const compareDescending = (getValue) => (a, b) => (getValue(b) ?? -1) - (getValue(a) ?? -1);
const compareNames = (a, b) => nameCollator.compare(a.name, b.name);
const compareLevels = compareDescending((character) => character.level);
const compareItemLevels = compareDescending((character) => character.itemLevel);

const COMPARATORS = {
    itemLevel: (a, b) => compareLevels(a, b) || compareItemLevels(a, b),
    score: compareDescending((character) => character.mplusScore),
    vault: compareDescending((character) => character.vault?.slotsUnlocked),
    lastPlayed: compareDescending((character) => character.lastLogoutAt),
    name: compareNames
};

export const SORT_ORDERS = Object.keys(COMPARATORS);

/**
 * Returns the characters with the pinned ones first and the unavailable ones last.
 *
 * @param {Character[]} characters
 * @param {keyof typeof COMPARATORS} sortOrder
 */
export function sortCharacters(characters, sortOrder) {
    const isUnavailable = (character) => character.status === 'unavailable';
    return [...characters].sort(
        (a, b) =>
            b.pinned - a.pinned ||
            isUnavailable(a) - isUnavailable(b) ||
            COMPARATORS[sortOrder](a, b) ||
            compareLevels(a, b) ||
            compareNames(a, b)
    );
}

/**
 * Splits a roster's visible characters into Home's groups.
 * `lowLevel` is filled only on a long, unfiltered roster that also has
 * characters at `maxLevel`; otherwise those characters stay in `current`.
 *
 * @param {{characters: Character[], maxLevel: number}} roster
 * @param {{sortOrder: keyof typeof COMPARATORS, filterText: string}} options
 * @returns {Record<'current' | 'lowLevel' | 'forever', Character[]>}
 */
export function groupRoster({ characters, maxLevel }, { sortOrder, filterText }) {
    const visibleCharacters = characters.filter((character) => !character.hidden);
    const collapsesLowLevels =
        filterText.trim() === '' &&
        visibleCharacters.length >= LONG_ROSTER_LENGTH &&
        visibleCharacters.some((character) => character.line === 'retail' && character.level >= maxLevel);

    const getGroupName = (character) => {
        if (character.line === 'forever') {
            return 'forever';
        }
        return collapsesLowLevels && character.level < maxLevel && !character.pinned ? 'lowLevel' : 'current';
    };

    const groups = { current: [], lowLevel: [], forever: [] };
    const matches = visibleCharacters.filter((character) => matchesSearch(character.name, filterText));
    sortCharacters(matches, sortOrder).forEach((character) => groups[getGroupName(character)].push(character));
    return groups;
}

/** Returns `roster` with `changes` applied to the character `characterId`. */
export function updateCharacter(roster, characterId, changes) {
    const characters = roster.characters.map((character) =>
        character.id === characterId ? { ...character, ...changes } : character
    );
    return { ...roster, characters };
}

/**
 * Returns `roster` with a row that the server has refreshed. The row keeps its pinned and hidden flags, which the
 * player can have changed since. `pendingCount` is counted here, so a row whose event was missed stays pending.
 */
export function applyRefreshedCharacter(roster, { pinned, hidden, ...refreshedFields }) {
    const { characters } = updateCharacter(roster, refreshedFields.id, refreshedFields);
    return { ...roster, characters, pendingCount: characters.filter((character) => character.pending).length };
}
