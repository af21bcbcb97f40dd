import { buildVaultCharacter } from 'dev/testing/vaultFixtures';

const MAX_LEVEL = 90;

/** Returns an EU vault of the current week with `{raid, dungeons, world}` activities. */
export function createVaultStatus(counts) {
    return buildVaultCharacter('Emberlyn', counts).vault;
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
