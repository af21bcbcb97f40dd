import { fireTalents } from 'dev/testing/talentFixtures';
import { checkAddRank, checkRemoveRank, countSpentPoints, getNodeName, removeRank } from '../rules';

const tree = fireTalents.classTree;
const [barrier, blink, warding, choice, mirror, nova] = tree.nodes;

const select = (ranks) => Object.fromEntries(Object.entries(ranks).map(([nodeId, rank]) => [nodeId, { rank }]));

describe('checkAddRank', () => {
    it('allows a node without parents', () => {
        expect(checkAddRank(tree, {}, blink)).toBeNull();
    });

    it('counts a granted parent as taken', () => {
        expect(checkAddRank(tree, {}, warding)).toBeNull();
    });

    it('names the parents of a node that has none taken', () => {
        expect(checkAddRank(tree, {}, mirror)).toEqual({ reason: 'parent', parents: [warding, choice] });
    });

    it('does not count a parent below its maximum rank', () => {
        expect(checkAddRank(tree, select({ 103: 1 }), mirror).reason).toBe('parent');
    });

    it('needs only one of several parents', () => {
        expect(checkAddRank(tree, select({ 103: 2 }), mirror)).toBeNull();
    });

    it('reports the points that a gate still needs', () => {
        expect(checkAddRank(tree, select({ 102: 1 }), nova)).toEqual({ reason: 'gate', missingPoints: 2 });
    });

    it('opens a gate at exactly its required points', () => {
        expect(checkAddRank(tree, select({ 102: 1, 103: 2 }), nova)).toBeNull();
    });

    it('refuses a point beyond the limit', () => {
        expect(checkAddRank(tree, select({ 102: 1, 103: 2, 104: 1, 105: 1 }), nova)).toEqual({ reason: 'pointLimit' });
    });

    it('refuses a rank beyond the maximum', () => {
        expect(checkAddRank(tree, select({ 103: 2 }), warding)).toEqual({ reason: 'maxRank' });
    });
});

describe('checkRemoveRank', () => {
    it('refuses a granted node', () => {
        expect(checkRemoveRank(tree, {}, barrier)).toEqual({ reason: 'granted' });
    });

    it('refuses a node without a rank', () => {
        expect(checkRemoveRank(tree, {}, blink)).toEqual({ reason: 'noRank' });
    });

    it('names the child that depends on the node', () => {
        const actual = checkRemoveRank(tree, select({ 103: 2, 105: 1 }), warding);

        expect(actual).toEqual({ reason: 'dependentChild', dependent: mirror });
    });

    it('allows the removal when the child has another parent', () => {
        expect(checkRemoveRank(tree, select({ 102: 1, 103: 2, 104: 1, 105: 1 }), warding)).toBeNull();
    });

    it('names the node whose gate would close', () => {
        const actual = checkRemoveRank(tree, select({ 102: 1, 103: 2, 106: 1 }), blink);

        expect(actual).toEqual({ reason: 'dependentGate', dependent: nova });
    });

    it('is not blocked by a rule that a loaded build already breaks', () => {
        expect(checkRemoveRank(tree, select({ 102: 1, 105: 1, 106: 1 }), blink)).toBeNull();
    });
});

describe('removeRank', () => {
    it('deletes the entry with its last rank', () => {
        expect(removeRank(select({ 102: 1, 103: 2 }), blink)).toEqual({ 103: { rank: 2 } });
    });
});

describe('countSpentPoints', () => {
    it('ignores granted nodes and the nodes of other trees', () => {
        expect(countSpentPoints(tree, select({ 103: 2, 201: 1 }))).toBe(2);
    });
});

describe('getNodeName', () => {
    it('names both options of an undecided choice', () => {
        expect(getNodeName(choice)).toBe('Shimmer / Floes');
    });

    it('names the chosen option', () => {
        expect(getNodeName(choice, 1041)).toBe('Floes');
    });
});
