import { fireTalents } from 'dev/testing/talentFixtures';
import { buildNameSchema, createBuildContent, reconcileBuild } from '../build';

const reconcileNodes = (nodes) => reconcileBuild(fireTalents, { heroTreeId: 39, nodes });

describe('reconcileBuild', () => {
    it('drops a node that the trees no longer have', () => {
        const actual = reconcileNodes([
            { nodeId: 102, rank: 1 },
            { nodeId: 999, rank: 1 }
        ]);

        expect(actual).toEqual({ heroTreeId: 39, selections: { 102: { rank: 1 } }, droppedCount: 1 });
    });

    it('drops a choice on a node that has no choice', () => {
        expect(reconcileNodes([{ nodeId: 102, rank: 1, talentId: 1021 }])).toMatchObject({ droppedCount: 1 });
    });

    it('drops a node that has become a choice', () => {
        expect(reconcileNodes([{ nodeId: 104, rank: 1 }])).toMatchObject({ droppedCount: 1 });
    });

    it('keeps a talent id only on a choice node', () => {
        const actual = reconcileNodes([
            { nodeId: 102, rank: 1, talentId: 1020 },
            { nodeId: 104, rank: 1, talentId: 1041 }
        ]);

        expect(actual.selections).toEqual({ 102: { rank: 1 }, 104: { rank: 1, talentId: 1041 } });
    });

    it('lowers a rank above the maximum and reports it', () => {
        const actual = reconcileNodes([{ nodeId: 103, rank: 3 }]);

        expect(actual).toMatchObject({ selections: { 103: { rank: 2 } }, droppedCount: 1 });
    });

    it('skips granted nodes and the hero selection node without a warning', () => {
        const actual = reconcileNodes([
            { nodeId: 101, rank: 1 },
            { nodeId: 500, rank: 1 }
        ]);

        expect(actual).toEqual({ heroTreeId: 39, selections: {}, droppedCount: 0 });
    });

    it('keeps a node that breaks the parent rule', () => {
        expect(reconcileNodes([{ nodeId: 105, rank: 1 }]).selections).toEqual({ 105: { rank: 1 } });
    });

    it('clears a hero tree that the spec no longer has', () => {
        expect(reconcileBuild(fireTalents, { heroTreeId: 77, nodes: [] }).heroTreeId).toBeNull();
    });
});

describe('createBuildContent', () => {
    it('leaves out the hero tree that is not chosen', () => {
        const actual = createBuildContent(fireTalents, 39, { 302: { rank: 1 }, 402: { rank: 1 } });

        expect(actual).toEqual({ heroTreeId: 39, nodes: [{ nodeId: 402, rank: 1 }] });
    });
});

describe('buildNameSchema', () => {
    it('trims the name', () => {
        expect(buildNameSchema.parse('  AoE ')).toBe('AoE');
    });

    it('counts an emoji as one of the 40 characters', () => {
        expect(buildNameSchema.safeParse('🔥'.repeat(40)).success).toBe(true);
    });

    it.each([
        ['   ', 'talents.name.required'],
        ['a'.repeat(41), 'talents.name.tooLong']
    ])('refuses "%s" with %s', (name, expected) => {
        expect(buildNameSchema.safeParse(name).error.issues[0].message).toBe(expected);
    });
});
