/** @typedef {import('api/schema').components['schemas']['VaultActivity']} VaultActivity */
/** @typedef {import('api/schema').components['schemas']['VaultContent']} VaultContent */

/**
 * Returns the name of an activity's boss or dungeon, or undefined when `content` lacks it.
 *
 * @param {VaultActivity} activity
 * @param {VaultContent} [content]
 * @returns {string | undefined}
 */
export function findActivityName({ kind, sourceId }, content) {
    switch (kind) {
        case 'boss':
            return content?.raids.flatMap((raid) => raid.bosses).find((boss) => boss.id === sourceId)?.name;
        case 'keystone':
            return content?.dungeons.find((dungeon) => dungeon.id === sourceId)?.name;
        case 'dungeon':
            return content?.dungeons.find((dungeon) => dungeon.instanceId === sourceId)?.name;
        default:
            return undefined;
    }
}

/**
 * Returns a row's activities for display: neighbours that nothing tells apart are merged, and a last entry of kind
 * "edit" stands for what the player added.
 *
 * @param {import('domain/vault').VaultRow} row
 * @returns {(VaultActivity & {count: number})[]}
 */
export function groupActivities(row) {
    const groups = [];
    row.activities.forEach((activity) => {
        const previous = groups[groups.length - 1];
        const isRepeat = ['kind', 'sourceId', 'difficulty', 'level', 'completedAt'].every(
            (key) => previous?.[key] === activity[key]
        );
        if (isRepeat) {
            previous.count += 1;
        } else {
            groups.push({ ...activity, count: 1 });
        }
    });
    const addedCount = row.count - row.observedCount;
    return addedCount > 0 ? [...groups, { kind: 'edit', count: addedCount }] : groups;
}

/**
 * Returns the season's raids, each with only the bosses that `row` has not counted. A cleared raid is left out.
 *
 * @param {import('domain/vault').VaultRow} row The raid row.
 * @param {VaultContent} content
 * @returns {VaultContent['raids']}
 */
export function listAvailableRaids(row, content) {
    const killedBossIds = new Set(row.activities.map((activity) => activity.sourceId));
    return content.raids
        .map((raid) => ({ ...raid, bosses: raid.bosses.filter((boss) => !killedBossIds.has(boss.id)) }))
        .filter((raid) => raid.bosses.length > 0);
}
