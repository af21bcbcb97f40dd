import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { decodeBits, encodeBits } from '../bitStream';
import { reconcileBuild } from '../build';
import { decodeLoadout, encodeLoadout, LoadoutError } from '../loadoutCodec';

const samplesDirectory = process.env.PUBLISHER_SAMPLES_DIR && path.resolve(process.env.PUBLISHER_SAMPLES_DIR);
const describeWithSamples = samplesDirectory ? describe : describe.skip;

/** The server normalizes the recorded trees, so that this test covers the code that ships. */
function loadRecordedTalents(patch) {
    const goArguments = ['-C', 'server', 'run', './dev/talenttrees', samplesDirectory, patch];
    return JSON.parse(execFileSync('go', goArguments, { maxBuffer: 64 * 1024 * 1024 }));
}

function loadVectors() {
    const { vectors } = JSON.parse(readFileSync(path.join(samplesDirectory, 'talents', 'loadout-vectors.json')));
    const patches = [...new Set(vectors.map((vector) => vector.tree_patch))];
    const talentsByPatch = Object.fromEntries(patches.map((patch) => [patch, loadRecordedTalents(patch)]));
    return vectors.map((vector) => ({
        ...vector,
        talents: talentsByPatch[vector.tree_patch][vector.expected.spec_id]
    }));
}

function toContent(expected) {
    return {
        heroTreeId: expected.hero_tree_id,
        nodes: expected.nodes.map((node) => ({ nodeId: node.node_id, rank: node.rank, talentId: node.talent_id }))
    };
}

describeWithSamples('loadout strings from the game', () => {
    let validVectors;
    let invalidVectors;

    beforeAll(() => {
        const vectors = loadVectors();
        validVectors = vectors.filter((vector) => !vector.expected.error);
        invalidVectors = vectors.filter((vector) => vector.expected.error);
    }, 600_000);

    it('decodes each valid string to its expected nodes', () => {
        expect.hasAssertions();
        for (const { id, talents, code, expected } of validVectors) {
            expect({ id, ...decodeLoadout(talents, code) }).toEqual({ id, ...toContent(expected) });
        }
    });

    it('encodes each build to a string that decodes to the same build', () => {
        expect.hasAssertions();
        for (const { id, talents, expected } of validVectors) {
            const code = encodeLoadout(talents, toContent(expected));

            expect({ id, ...decodeLoadout(talents, code) }).toEqual({ id, ...toContent(expected) });
        }
    });

    it('refuses a string with a flipped bit, or decodes it to nodes that exist', () => {
        const isRefusedOrFitting = (vectorIndex, bitIndex) => {
            const { talents, code } = validVectors[vectorIndex];
            const bits = decodeBits(code);
            bits[bitIndex % bits.length] = 1 - bits[bitIndex % bits.length];
            try {
                return reconcileBuild(talents, decodeLoadout(talents, encodeBits(bits))).droppedCount === 0;
            } catch (error) {
                return error instanceof LoadoutError;
            }
        };

        fc.assert(fc.property(fc.nat(validVectors.length - 1), fc.nat(), isRefusedOrFitting), {
            seed: 6,
            numRuns: 2000
        });
    });

    it('calls a string from an earlier node order outdated', () => {
        expect.hasAssertions();
        for (const { talents, code } of invalidVectors) {
            expect(() => decodeLoadout(talents, code)).toThrow(expect.objectContaining({ reason: 'outdated' }));
        }
    });
});
