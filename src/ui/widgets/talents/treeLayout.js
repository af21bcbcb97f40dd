import { sizes } from 'assets/theme';

const MAX_CELL_WIDTH = 76;
const MAX_NODE_SIZE = 50;
const NODE_TO_CELL_RATIO = 0.78;
const MIN_ROW_HEIGHT = 48;
const ROW_GAP_RATIO = 0.38;
const GATE_HEIGHT = 22;
const VERTICAL_PADDING = 4;

/**
 * @typedef {object} TreeLayout
 * @property {number} width
 * @property {number} height
 * @property {number} cellWidth
 * @property {number} rowHeight
 * @property {number} nodeSize
 * @property {Map<number, {x: number, y: number}>} centers The centre of each node, by id.
 * @property {Map<number, {left: number, right: number}>} hitSlops The touch area beyond each node's cell, by id.
 * @property {number[]} gateOffsets The y of each gate's line.
 */

/**
 * Returns how far the touch area of node extends beyond its cell. A cell that is narrower than a touch target takes
 * the missing width from the empty cells beside it.
 * @param {import('domain/talents/rules').TalentTree} tree
 * @param {import('domain/talents/rules').TalentNode} node
 * @param {number} cellWidth
 */
function calculateHitSlop(tree, node, cellWidth) {
    const missingWidth = Math.max(0, sizes.touchTarget - cellWidth);
    const isEmpty = (column) =>
        column >= 0 &&
        column < tree.columnCount &&
        !tree.nodes.some((other) => other.row === node.row && Math.abs(other.column - column) < 0.5);
    return { left: isEmpty(node.column - 1) ? missingWidth : 0, right: isEmpty(node.column + 1) ? missingWidth : 0 };
}

/**
 * Returns the geometry of tree when it is centred in width.
 * @param {import('domain/talents/rules').TalentTree} tree
 * @param {number} width
 * @returns {TreeLayout}
 */
export function calculateTreeLayout(tree, width) {
    const cellWidth = Math.min(width / tree.columnCount, MAX_CELL_WIDTH);
    const nodeSize = Math.round(Math.min(cellWidth * NODE_TO_CELL_RATIO, MAX_NODE_SIZE));
    const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.round(nodeSize * (1 + ROW_GAP_RATIO)));
    const left = (width - cellWidth * tree.columnCount) / 2;

    const getRowTop = (row) =>
        VERTICAL_PADDING + row * rowHeight + tree.gates.filter((gate) => gate.row <= row).length * GATE_HEIGHT;
    const getCenter = (node) => ({ x: left + (node.column + 0.5) * cellWidth, y: getRowTop(node.row) + rowHeight / 2 });

    return {
        width,
        height: getRowTop(tree.rowCount) + VERTICAL_PADDING,
        cellWidth,
        rowHeight,
        nodeSize,
        centers: new Map(tree.nodes.map((node) => [node.id, getCenter(node)])),
        hitSlops: new Map(tree.nodes.map((node) => [node.id, calculateHitSlop(tree, node, cellWidth)])),
        gateOffsets: tree.gates.map((gate) => getRowTop(gate.row) - GATE_HEIGHT / 2)
    };
}
