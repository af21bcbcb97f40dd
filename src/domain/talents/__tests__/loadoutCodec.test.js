import fc from 'fast-check';
import { fireTalents, frostTalents } from 'dev/testing/talentFixtures';
import { decodeBits, encodeBits } from '../bitStream';
import { createBuildContent, indexNodes, reconcileBuild } from '../build';
import { decodeLoadout, encodeLoadout, LoadoutError, readLoadoutSpecId } from '../loadoutCodec';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 2000 };
const HEADER_BIT_COUNT = 152;

const content = {
    heroTreeId: 39,
    nodes: [
        { nodeId: 102, rank: 1 },
        { nodeId: 103, rank: 1 },
        { nodeId: 104, rank: 1, talentId: 1041 },
        { nodeId: 203, rank: 3 },
        { nodeId: 402, rank: 1 }
    ]
};
const code = encodeLoadout(fireTalents, content);

/** Returns the decoded content, or the reason of the LoadoutError. Any other error propagates. */
function tryDecode(text, talents = fireTalents) {
    try {
        return decodeLoadout(talents, text);
    } catch (error) {
        if (error instanceof LoadoutError) {
            return error.reason;
        }
        throw error;
    }
}

function replaceClassNode(nodeId, overrides) {
    const nodes = fireTalents.classTree.nodes.map((node) => (node.id === nodeId ? { ...node, ...overrides } : node));
    return { ...fireTalents, classTree: { ...fireTalents.classTree, nodes } };
}

describe('readLoadoutSpecId', () => {
    it('reads fields least significant bit first', () => {
        expect(readLoadoutSpecId(`CYQ${'A'.repeat(30)}`)).toBe(262);
    });
});

describe('encodeLoadout', () => {
    it('writes a granted node as selected and not purchased', () => {
        const bits = decodeBits(encodeLoadout(fireTalents, { heroTreeId: null, nodes: [] }));

        expect(bits.slice(HEADER_BIT_COUNT).join('')).toBe('1000000000000000');
    });

    it('writes a partial rank and a choice index', () => {
        const records = decodeBits(code).slice(HEADER_BIT_COUNT, HEADER_BIT_COUNT + 22);

        expect(records.join('')).toBe(['10', '1100', '1111000000', '110110'].join(''));
    });
});

describe('decodeLoadout', () => {
    it('ignores spaces and line breaks', () => {
        expect(tryDecode(` \n${code.slice(0, 10)}\r\n${code.slice(10)}\t `)).toEqual(content);
    });

    it.each([
        ['blank text', ' \n', 'empty'],
        ['a link', 'https://example.com/talents', 'foreign'],
        ['a word', 'hello', 'foreign'],
        ['a string cut inside its header', code.slice(0, 12), 'truncated'],
        ['a string cut inside its records', code.slice(0, -3), 'truncated'],
        ['a string pasted twice', code + code, 'overlong'],
        ['very long text', 'C'.repeat(100_000), 'overlong'],
        ['a string of the previous version', `B${code.slice(1)}`, 'outdated'],
        ['a string for another spec', encodeLoadout(frostTalents, { heroTreeId: null, nodes: [] }), 'otherSpec']
    ])('refuses %s', (_description, text, expected) => {
        expect(tryDecode(text)).toBe(expected);
    });

    it.each([
        ['a purchased node no longer exists', replaceClassNode(102, { id: 99 })],
        ['a choice node has become a plain one', replaceClassNode(104, { kind: 'passive' })],
        ['a plain node has become a choice', replaceClassNode(102, { kind: 'choice' })],
        ['a partial rank is now the maximum', replaceClassNode(103, { maxRank: 1 })]
    ])('calls a string outdated when %s', (_description, patchedTalents) => {
        expect(tryDecode(code, patchedTalents)).toBe('outdated');
    });
});

describe('properties', () => {
    const purchasableNodes = [...indexNodes(fireTalents).values()].filter((node) => !node.granted);
    const createSelectionArbitrary = (node) =>
        fc.record({
            rank: fc.integer({ min: 1, max: node.maxRank }),
            ...(node.kind === 'choice' && { talentId: fc.constantFrom(...node.talents.map((talent) => talent.id)) })
        });
    const selectionsArbitrary = fc.record(
        Object.fromEntries(purchasableNodes.map((node) => [node.id, createSelectionArbitrary(node)])),
        { requiredKeys: [] }
    );

    /** The decoder's contract for any input: a LoadoutError, or content that fits the trees. */
    const isRefusedOrFitting = (text) => {
        const result = tryDecode(text);
        return typeof result === 'string' || reconcileBuild(fireTalents, result).droppedCount === 0;
    };

    it('decodes every encoded build to itself', () => {
        fc.assert(
            fc.property(fc.constantFrom(null, 39, 41), selectionsArbitrary, (heroTreeId, selections) => {
                const expected = createBuildContent(fireTalents, heroTreeId, selections);

                expect(decodeLoadout(fireTalents, encodeLoadout(fireTalents, expected))).toEqual(expected);
            }),
            { ...PROPERTY_OPTIONS, numRuns: 300 }
        );
    });

    it('handles arbitrary text', () => {
        fc.assert(fc.property(fc.string({ unit: 'binary' }), isRefusedOrFitting), PROPERTY_OPTIONS);
    });

    it('handles arbitrary records after a valid header', () => {
        const header = decodeBits(code).slice(0, HEADER_BIT_COUNT);
        fc.assert(
            fc.property(fc.array(fc.nat(1), { minLength: 12, maxLength: 60 }), (bits) =>
                isRefusedOrFitting(encodeBits([...header, ...bits]))
            ),
            PROPERTY_OPTIONS
        );
    });

    it('handles a valid string with flipped bits', () => {
        const bits = decodeBits(code);
        const indexesArbitrary = fc.array(fc.integer({ min: HEADER_BIT_COUNT, max: bits.length - 1 }), {
            maxLength: 3
        });
        fc.assert(
            fc.property(indexesArbitrary, (indexes) =>
                isRefusedOrFitting(encodeBits(bits.map((bit, index) => (indexes.includes(index) ? 1 - bit : bit))))
            ),
            PROPERTY_OPTIONS
        );
    });
});
