/** Small talent trees for tests. Node ids are 1xx in the class tree, 2xx in the spec tree, 3xx and 4xx in hero trees. */

/** Returns a node with one talent per name. Talent ids are ten times the node id, plus the option's index. */
export function createNode(id, names, { row = 0, column = 0, maxRank = 1, ...overrides } = {}) {
    const talents = [names].flat().map((name, index) => ({
        id: id * 10 + index,
        spellId: id * 10 + index,
        name,
        descriptions: Array.from({ length: maxRank }, (_, rankIndex) => `${name} adds ${(rankIndex + 1) * 5}% power.`)
    }));
    const kind = talents.length > 1 ? 'choice' : 'passive';
    return { id, kind, row, column, maxRank, granted: false, parentIds: [], talents, ...overrides };
}

/** Returns a tree whose size fits nodes. */
export function createTree(id, name, nodes, { pointLimit = 34, gates = [] } = {}) {
    const rowCount = Math.max(...nodes.map((node) => node.row)) + 1;
    const columnCount = Math.max(...nodes.map((node) => node.column)) + 1;
    return { id, name, pointLimit, rowCount, columnCount, gates, nodes };
}

const classTree = createTree(
    8,
    'Mage',
    [
        createNode(101, 'Barrier', { granted: true }),
        createNode(102, 'Blink', { column: 1, kind: 'active' }),
        createNode(103, 'Warding', { row: 1, maxRank: 2, parentIds: [101] }),
        createNode(104, ['Shimmer', 'Floes'], { row: 1, column: 1, parentIds: [102] }),
        createNode(105, 'Mirror', { row: 2, parentIds: [103, 104] }),
        createNode(106, 'Nova', { row: 3 })
    ],
    { pointLimit: 5, gates: [{ row: 3, requiredPoints: 3 }] }
);

const specTree = createTree(63, 'Fire', [
    createNode(201, 'Pyre', { kind: 'active' }),
    createNode(202, 'Kindling', { row: 1, parentIds: [201] }),
    createNode(203, 'Phoenix', { row: 2, maxRank: 4, kind: 'apex' })
]);

const createHeroTree = (id, name, rootId) =>
    createTree(
        id,
        name,
        [
            createNode(rootId, `${name} Root`, { granted: true }),
            createNode(rootId + 1, `${name} Spark`, { row: 1, parentIds: [rootId] })
        ],
        { pointLimit: 13 }
    );

/** The response of GET /talents/63. Node 150 belongs to another spec of the class. */
export const fireTalents = {
    specId: 63,
    specName: 'Fire',
    classId: 8,
    className: 'Mage',
    classTree,
    specTree,
    heroTrees: [createHeroTree(41, 'Frostfire', 301), createHeroTree(39, 'Sunfury', 401)],
    heroSelectionNodeId: 500,
    nodeOrder: [101, 102, 103, 104, 105, 106, 150, 201, 202, 203, 301, 302, 401, 402, 500]
};

/** The response of GET /talents/64. */
export const frostTalents = {
    ...fireTalents,
    specId: 64,
    specName: 'Frost',
    specTree: createTree(64, 'Frost', [createNode(150, 'Icicle')])
};

/** The response of GET /classes. */
export const mageClasses = {
    classes: [
        {
            id: 8,
            name: 'Mage',
            specs: [
                { id: 63, name: 'Fire' },
                { id: 64, name: 'Frost' }
            ]
        }
    ]
};
