import { DEFAULT_RESETS, getWeek } from 'domain/week';

const THRESHOLDS = { raid: [2, 4, 6], dungeons: [1, 4, 8], world: [2, 4, 8] };

export const MAX_LEVEL = 90;

function createVaultRow(rowName, count) {
    const nextThreshold = THRESHOLDS[rowName].find((threshold) => threshold > count) ?? count;
    return {
        count,
        observedCount: count,
        remainingCount: nextThreshold - count,
        accuracy: 'exact',
        slots: THRESHOLDS[rowName].map((threshold) => ({ threshold, isUnlocked: count >= threshold })),
        activities: []
    };
}

/** Returns an EU vault of the current week with these activity counts. */
export function createVaultStatus({ raid = 0, dungeons = 0, world = 0 } = {}) {
    const { weekStart, nextReset } = getWeek(DEFAULT_RESETS.eu, Date.now());
    const rows = {
        raid: createVaultRow('raid', raid),
        dungeons: createVaultRow('dungeons', dungeons),
        world: createVaultRow('world', world)
    };
    return {
        characterId: 'eu-draenor-emberlyn',
        weekStart,
        weekEnd: nextReset,
        raidKills: raid,
        dungeonRuns: Array(dungeons).fill(10),
        worldActivities: world,
        slotsUnlocked: Object.values(rows).flatMap((row) => row.slots.filter((slot) => slot.isUnlocked)).length,
        lastLogoutAt: weekStart,
        rows,
        history: []
    };
}

/** Returns a roster row: by default an available mage at the level cap, without a vault. */
export function createCharacter(name, changes) {
    return {
        id: `eu-draenor-${name.toLowerCase()}`,
        region: 'eu',
        line: 'retail',
        name,
        realmSlug: 'draenor',
        realmName: 'Draenor',
        rulesetName: '',
        level: MAX_LEVEL,
        classId: 8,
        className: 'Mage',
        raceName: 'Human',
        guildName: '',
        faction: 'alliance',
        portraitId: null,
        specId: 63,
        specName: 'Fire',
        itemLevel: 300,
        mplusScore: null,
        status: 'available',
        pending: false,
        failed: false,
        pinned: false,
        hidden: false,
        lastLogoutAt: null,
        fetchedAt: Date.now(),
        vault: null,
        ...changes
    };
}

/** Returns a response of GET /characters. */
export function createRoster(characters, changes) {
    return {
        characters,
        pendingCount: characters.filter((character) => character.pending).length,
        maxLevel: MAX_LEVEL,
        updatedAt: Date.now(),
        failure: null,
        otherRegions: [],
        ...changes
    };
}

/** Returns `count` characters named "Alt1", "Alt2" and so on. */
export function createAlts(count, changes) {
    return Array.from({ length: count }, (_, index) => createCharacter(`Alt${index + 1}`, changes));
}
