import fc from 'fast-check';
import { createNode, createTree } from 'dev/testing/talentFixtures';
import { addRank, checkAddRank, checkRemoveRank, removeRank } from '../rules';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const ROW_COUNT = 5;
const COLUMN_COUNT = 3;
const NODE_COUNT = ROW_COUNT * COLUMN_COUNT;

const cellArbitrary = fc.record({
    maxRank: fc.integer({ min: 1, max: 3 }),
    granted: fc.nat(9).map((value) => value === 9),
    parentColumns: fc.uniqueArray(fc.nat(COLUMN_COUNT - 1))
});

function toNode({ maxRank, granted, parentColumns }, index) {
    const row = Math.floor(index / COLUMN_COUNT);
    const parentIds = row === 0 ? [] : parentColumns.map((column) => (row - 1) * COLUMN_COUNT + column);
    return createNode(index, `Node ${index}`, { row, column: index % COLUMN_COUNT, maxRank, granted, parentIds });
}

const treeArbitrary = fc
    .tuple(
        fc.array(cellArbitrary, { minLength: NODE_COUNT, maxLength: NODE_COUNT }),
        fc.integer({ min: 6, max: 18 }),
        fc.nat(4),
        fc.nat(9)
    )
    .map(([cells, pointLimit, firstGatePoints, secondGatePoints]) =>
        createTree(1, 'Tree', cells.map(toNode), {
            pointLimit,
            gates: [
                { row: 2, requiredPoints: firstGatePoints },
                { row: 4, requiredPoints: secondGatePoints }
            ]
        })
    );

const editsArbitrary = fc.array(
    fc.record({ nodeIndex: fc.nat(NODE_COUNT - 1), isRemoval: fc.nat(2).map((value) => value === 2) }),
    { minLength: 40, maxLength: 120 }
);

/** States the game's rules over a whole build, without using the functions under test. */
function isValidBuild(tree, selections) {
    const getPoints = (node) => selections[node.id]?.rank ?? 0;
    const sumPoints = (nodes) => nodes.reduce((sum, node) => sum + getPoints(node), 0);
    const unlocksChildren = (node) => node.granted || getPoints(node) === node.maxRank;
    const isValidNode = (node) =>
        !node.granted &&
        getPoints(node) <= node.maxRank &&
        (node.parentIds.length === 0 || node.parentIds.some((id) => unlocksChildren(tree.nodes[id]))) &&
        tree.gates.every(
            ({ row, requiredPoints }) =>
                node.row < row || sumPoints(tree.nodes.filter((other) => other.row < row)) >= requiredPoints
        );
    return (
        sumPoints(tree.nodes) <= tree.pointLimit && tree.nodes.filter((node) => selections[node.id]).every(isValidNode)
    );
}

/** Applies the allowed edits, and returns for each edit whether it was allowed and whether its result is valid. */
function applyEdits(tree, edits) {
    let selections = {};
    return edits.flatMap(({ nodeIndex, isRemoval }) => {
        const node = tree.nodes[nodeIndex];
        if (isRemoval && !selections[node.id]) {
            return [];
        }
        const isAllowed = (isRemoval ? checkRemoveRank : checkAddRank)(tree, selections, node) === null;
        const edited = (isRemoval ? removeRank : addRank)(selections, node);
        selections = isAllowed ? edited : selections;
        return [{ isAllowed, isValid: isValidBuild(tree, edited) }];
    });
}

it('never reaches an invalid build through allowed edits', () => {
    fc.assert(
        fc.property(treeArbitrary, editsArbitrary, (tree, edits) =>
            applyEdits(tree, edits).every(({ isAllowed, isValid }) => !isAllowed || isValid)
        ),
        PROPERTY_OPTIONS
    );
});

it('never refuses an edit that gives a valid build', () => {
    fc.assert(
        fc.property(treeArbitrary, editsArbitrary, (tree, edits) =>
            applyEdits(tree, edits).every(({ isAllowed, isValid }) => isAllowed || !isValid)
        ),
        PROPERTY_OPTIONS
    );
});
