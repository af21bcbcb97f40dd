import { COMMODITIES, createEntry, MARKET_LIST_ROUTES, NORMAL_HORDE, READY_STATUS } from 'dev/testing/auctionFixtures';
import { createGearItem, createRetailDetail, createRun, createSection } from 'dev/testing/characterDetailFixtures';
import { createBuild, TALENT_ROUTES } from 'dev/testing/renderCalculator';
import { createAlts, createRoster, createVaultStatus } from 'dev/testing/rosterFixtures';
import { createNode, createTree } from 'dev/testing/talentFixtures';
import { createSnapshot, createTokenRoutes } from 'dev/testing/tokenFixtures';
import { listGearSlots } from 'domain/gear';
import { MINUTE_MS } from 'domain/time';

/** The spec's account. */
export const SMALL_ACCOUNT = { maxLevel: 2, lowLevel: 0, forever: 1, listLength: 5, snapshots: 200 };

/** Ten times the stand-in's rich account. `listLength` counts raids, reputations, builds and watched items. */
export const HUGE_ACCOUNT = { maxLevel: 120, lowLevel: 380, forever: 30, listLength: 100, snapshots: 2000 };

export const RETAIL_ID = 'retail-0';
export const FOREVER_ID = 'forever-0';

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index + 1));

function createCharacters(idPrefix, count, changes) {
    return createAlts(count, changes).map((character, index) => ({ ...character, id: `${idPrefix}-${index}` }));
}

function createGear(line) {
    return createSection(listGearSlots([], line).map(({ slot }) => createGearItem(slot, `Item ${slot}`)));
}

function createRaid(raidId) {
    const kills = [{ difficulty: 'HEROIC', killCount: 1, lastKillAt: 1000 }];
    return {
        raidId,
        name: `Raid ${raidId}`,
        expansionName: `Expansion ${Math.floor(raidId / 5)}`,
        isCurrentSeason: raidId <= 2,
        progress: ['NORMAL', 'HEROIC'].map((difficulty) => ({ difficulty, difficultyName: '', killed: 4, total: 8 })),
        bosses: createList(8, (id) => ({ id, name: `Boss ${id}`, kills }))
    };
}

function createRetailSections({ listLength }) {
    const runs = createList(8, (id) => createRun(id, `Dungeon ${id}`));
    return createRetailDetail({
        gear: createGear('retail'),
        mythicPlus: createSection({ rating: 2874, bestRuns: runs, weekRuns: runs, unplayedDungeons: [] }),
        raids: createSection(createList(listLength, createRaid))
    });
}

function createForeverSections({ listLength }) {
    const nodes = createList(18, (id) => createNode(id, `Talent ${id}`, { row: Math.floor(id / 4), column: id % 4 }));
    const reputation = { standing: 'Revered', tier: 6, value: 14250, max: 21000 };
    const profession = { isPrimary: true, skill: 152, max: 225, recipeCount: 8 };
    return {
        line: 'forever',
        status: 'available',
        gear: createGear('forever'),
        stats: createSection([{ id: 'melee', stats: [{ id: 'crit', format: 'percent', value: 11.4 }] }]),
        talents: createSection(
            createList(3, (id) => ({ tree: createTree(id, `Tree ${id}`, nodes), spentPoints: id, selections: [] }))
        ),
        professions: createSection(createList(5, (id) => ({ id, name: `Profession ${id}`, ...profession }))),
        honor: createSection({ honor: 59, rank: 3, battlegrounds: [] }),
        reputations: createSection(
            createList(listLength, (factionId) => ({ factionId, faction: `Faction ${factionId}`, ...reputation }))
        )
    };
}

/**
 * Returns the fake server's routes, the saved builds and the watchlist of an account of `size`.
 *
 * @param {typeof SMALL_ACCOUNT} size
 */
export function createScaledAccount(size) {
    const roster = createRoster([
        ...createCharacters('retail', size.maxLevel, { vault: createVaultStatus({ raid: 5, dungeons: 8 }) }),
        ...createCharacters('low-level', size.lowLevel, { level: 40 }),
        ...createCharacters('forever', size.forever, { line: 'forever', level: 60 })
    ]);
    const snapshots = createList(size.snapshots, (index) =>
        createSnapshot({ updatedAt: Date.now() - (size.snapshots - index) * 20 * MINUTE_MS })
    );
    const affix = { id: 9, name: 'Tyrannical', description: 'Bosses are stronger.', startingLevel: 7, maxLevel: null };

    return {
        routes: {
            ...TALENT_ROUTES,
            ...MARKET_LIST_ROUTES,
            ...createTokenRoutes({ 'GET /token/history': { snapshots } }),
            'GET /affixes': { weekStart: Date.now(), fetchedAt: Date.now(), affixes: [affix] },
            'GET /auctions/prices': { items: [], status: READY_STATUS },
            'GET /characters': roster,
            [`GET /characters/${RETAIL_ID}`]: createRetailSections(size),
            [`GET /characters/${FOREVER_ID}`]: createForeverSections(size)
        },
        builds: createList(size.listLength, (index) => createBuild({ id: `build-${index}` })),
        watchItems: createList(size.listLength, (itemId) =>
            createEntry({ itemId }, itemId % 2 === 0 ? NORMAL_HORDE : COMMODITIES, Date.now())
        )
    };
}
