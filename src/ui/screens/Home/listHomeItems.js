const toCharacterItem = (character) => ({ type: 'character', key: character.id, character });

function listSection(groupName, rows) {
    if (rows.length === 0) {
        return [];
    }
    return [
        { type: 'title', key: groupName, groupName },
        ...rows.map((row, rowIndex) => ({ ...row, rowIndex, rowCount: rows.length }))
    ];
}

/**
 * Flattens the roster's groups into the items of Home's list. Each row carries its position in its card.
 *
 * @param {ReturnType<import('domain/roster').groupRoster>} groups
 * @param {boolean} showsLowLevels
 */
export function listHomeItems({ current, lowLevel, forever }, showsLowLevels) {
    const currentRows = current.map(toCharacterItem);
    if (lowLevel.length > 0) {
        currentRows.push({ type: 'lowLevelToggle', key: 'lowLevelToggle', count: lowLevel.length });
    }
    if (showsLowLevels) {
        currentRows.push(...lowLevel.map(toCharacterItem));
    }
    return [...listSection('current', currentRows), ...listSection('forever', forever.map(toCharacterItem))];
}
