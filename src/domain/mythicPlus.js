/** @typedef {import('api/schema').components['schemas']['MythicPlus']} MythicPlus */

/**
 * Formats a run's duration as the game's timer does: 28:41, or 1:02:05 from one hour.
 *
 * @param {number} durationMs
 */
export function formatRunDuration(durationMs) {
    const totalSeconds = Math.floor(durationMs / 1000);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const [first, ...rest] = hours > 0 ? [hours, minutes, totalSeconds % 60] : [minutes, totalSeconds % 60];
    return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/**
 * Returns the runs since `weekStart`, so that a response cached before the reset yields none, and the highest
 * key level that was timed, or null.
 *
 * @param {MythicPlus} mythicPlus
 * @param {number} weekStart Epoch milliseconds.
 */
export function summarizeRuns({ bestRuns, weekRuns }, weekStart) {
    const timedLevels = [...bestRuns, ...weekRuns].filter((run) => run.timed).map((run) => run.keyLevel);
    return {
        weekRuns: weekRuns.filter((run) => run.completedAt >= weekStart),
        bestTimedLevel: timedLevels.length > 0 ? Math.max(...timedLevels) : null
    };
}
