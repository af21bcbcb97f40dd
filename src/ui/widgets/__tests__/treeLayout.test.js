import { createNode, createTree } from 'dev/testing/talentFixtures';
import { calculateTreeLayout } from 'ui/widgets/talents/treeLayout';

const nodes = [0, 3, 4, 5, 8].map((column) => createNode(column, 'Blink', { column }));
const nineColumnTree = createTree(1, 'Druid', nodes);

const getHitSlop = (nodeId, width) => calculateTreeLayout(nineColumnTree, width).hitSlops.get(nodeId);

it('extends a 40 dp cell to 44 dp towards an empty cell', () => {
    expect(getHitSlop(3, 360)).toEqual({ left: 4, right: 0 });
});

it('does not extend a cell over another node', () => {
    expect(getHitSlop(4, 360)).toEqual({ left: 0, right: 0 });
});

it('does not extend a cell past the edge of the tree', () => {
    expect(getHitSlop(8, 360)).toEqual({ left: 4, right: 0 });
});

it('does not extend a cell that is wide enough', () => {
    expect(getHitSlop(3, 430)).toEqual({ left: 0, right: 0 });
});
