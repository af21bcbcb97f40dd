/** @typedef {import('api/schema').components['schemas']} Schemas */

/**
 * Returns the progress on the highest difficulty with a kill, or undefined without one.
 *
 * @param {Schemas['Raid']} raid
 */
export function findBestProgress(raid) {
    return raid.progress.filter((progress) => progress.killed > 0).pop();
}

/**
 * Counts the bosses of `raids` that were killed on any difficulty at or after `weekStart`.
 *
 * @param {Schemas['Raid'][]} raids
 * @param {number} weekStart Epoch milliseconds.
 */
export function countWeekKills(raids, weekStart) {
    const bosses = raids.flatMap((raid) => raid.bosses);
    return bosses.filter((boss) => boss.kills.some((kill) => kill.lastKillAt >= weekStart)).length;
}

/**
 * Groups the raids of earlier seasons by expansion, keeping their order.
 *
 * @param {Schemas['Raid'][]} raids
 * @returns {{expansionName: string, raids: Schemas['Raid'][]}[]}
 */
export function groupEarlierRaids(raids) {
    const earlierRaids = raids.filter((raid) => !raid.isCurrentSeason);
    const expansionNames = new Set(earlierRaids.map((raid) => raid.expansionName));
    return [...expansionNames].map((expansionName) => ({
        expansionName,
        raids: earlierRaids.filter((raid) => raid.expansionName === expansionName)
    }));
}
