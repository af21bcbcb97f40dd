import { DEFAULT_RESETS, getWeek, WEEK_MS } from 'domain/week';

const THRESHOLDS = { raid: [2, 4, 6], dungeons: [1, 4, 8], world: [2, 4, 8] };
const DEFAULT_ACTIVITIES = {
    raid: { kind: 'boss', difficulty: 'HEROIC', itemLevel: 318 },
    dungeons: { kind: 'keystone', difficulty: 'MYTHIC', level: 10, itemLevel: 318 },
    world: { kind: 'delve', level: 8, itemLevel: 305 }
};

/**
 * Builds a VaultRow of `count` equal activities, whose sourceId counts from 1.
 *
 * @param {import('domain/vault').VaultRowName} rowName
 * @param {number} count
 */
export function buildVaultRow(rowName, count) {
    const { kind, ...grade } = DEFAULT_ACTIVITIES[rowName];
    const thresholds = THRESHOLDS[rowName];
    return {
        count,
        observedCount: count,
        remainingCount: (thresholds.find((threshold) => threshold > count) ?? count) - count,
        accuracy: rowName === 'raid' ? 'exact' : 'estimated',
        slots: thresholds.map((threshold) => ({
            threshold,
            isUnlocked: count >= threshold,
            ...(count >= threshold && grade)
        })),
        activities: Array.from({ length: count }, (_, index) => ({ kind, ...grade, sourceId: index + 1 }))
    };
}

/**
 * Builds a maximum-level EU character with the given activity counts, by default in the current week.
 *
 * @param {string} name
 * @param {{raid?: number, dungeons?: number, world?: number, weekStart?: number, history?: object[]}} [options]
 * @returns {import('api/characters').Character}
 */
export function buildVaultCharacter(name, { raid = 0, dungeons = 0, world = 0, weekStart, history = [] } = {}) {
    const id = `eu-draenor-${name.toLowerCase()}`;
    const start = weekStart ?? getWeek(DEFAULT_RESETS.eu, Date.now()).weekStart;
    const rows = {
        raid: buildVaultRow('raid', raid),
        dungeons: buildVaultRow('dungeons', dungeons),
        world: buildVaultRow('world', world)
    };
    const slots = Object.values(rows).flatMap((row) => row.slots);
    return {
        id,
        region: 'eu',
        line: 'retail',
        name,
        realmSlug: 'draenor',
        realmName: 'Draenor',
        level: 90,
        classId: 8,
        className: 'Mage',
        specName: 'Fire',
        itemLevel: 311,
        mplusScore: null,
        status: 'available',
        pending: false,
        pinned: false,
        hidden: false,
        lastLogoutAt: start,
        fetchedAt: start,
        vault: {
            characterId: id,
            weekStart: start,
            weekEnd: start + WEEK_MS,
            raidKills: raid,
            dungeonRuns: rows.dungeons.activities.map((activity) => activity.level),
            worldActivities: world,
            slotsUnlocked: slots.filter((slot) => slot.isUnlocked).length,
            lastLogoutAt: start,
            rows,
            history
        }
    };
}

/** Builds the response of GET /characters. */
export function buildVaultRoster(characters) {
    return { characters, pendingCount: 0, maxLevel: 90, updatedAt: Date.now(), failure: null, otherRegions: [] };
}
