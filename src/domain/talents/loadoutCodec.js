import { BITS_PER_CHARACTER, decodeBits, encodeBits, fromBits, isBitText, toBits } from './bitStream';
import { createBuildContent, findHeroTree, indexNodes } from './build';

/**
 * @typedef {import('./build').SpecTalents} SpecTalents
 * @typedef {import('./build').BuildContent} BuildContent
 */

const VERSION = 2;
const FIELD_WIDTHS = { version: 8, specId: 16, treeHash: 128, flag: 1, rank: 6, choiceIndex: 2 };

/** The game's strings have about 125 characters. */
const MAX_LOADOUT_LENGTH = 500;

/** A string that cannot be imported. */
export class LoadoutError extends Error {
    /**
     * @param {'empty' | 'foreign' | 'truncated' | 'overlong' | 'outdated' | 'otherSpec'} reason
     * @param {string} detail
     */
    constructor(reason, detail) {
        super(`${reason} loadout string: ${detail}`);
        this.name = 'LoadoutError';
        this.reason = reason;
    }
}

function createReader(text) {
    const code = text.replace(/\s/g, '');
    if (code === '') {
        throw new LoadoutError('empty', 'text has no characters');
    }
    if (!isBitText(code)) {
        throw new LoadoutError('foreign', 'text has a character outside the alphabet');
    }
    if (code.length > MAX_LOADOUT_LENGTH) {
        throw new LoadoutError('overlong', `text has ${code.length} characters, more than ${MAX_LOADOUT_LENGTH}`);
    }
    const unreadBits = decodeBits(code);
    return {
        unreadBits,
        readField(field) {
            if (unreadBits.length < FIELD_WIDTHS[field]) {
                throw new LoadoutError('truncated', `text ends inside a ${field} field`);
            }
            return fromBits(unreadBits.splice(0, FIELD_WIDTHS[field]));
        }
    };
}

/** Reads the header and returns its spec id. The tree hash is skipped, because the API does not publish it. */
function readHeader({ readField }) {
    const version = readField('version');
    if (version !== VERSION) {
        throw new LoadoutError(version === VERSION - 1 ? 'outdated' : 'foreign', `version is ${version}`);
    }
    const specId = readField('specId');
    readField('treeHash');
    return specId;
}

/** Reads one node's record. Returns null unless the node is purchased. */
function readRecord({ readField }) {
    const isSelected = readField('flag') === 1;
    const isPurchased = isSelected && readField('flag') === 1;
    if (!isPurchased) {
        return null;
    }
    const partialRank = readField('flag') === 1 ? readField('rank') : null;
    const choiceIndex = readField('flag') === 1 ? readField('choiceIndex') : null;
    return { partialRank, choiceIndex };
}

function toSelection(nodeId, node, { partialRank, choiceIndex }) {
    if (!node) {
        throw new LoadoutError('outdated', `purchased node ${nodeId} is in none of the spec's trees`);
    }
    if (partialRank !== null && (partialRank === 0 || partialRank >= node.maxRank)) {
        throw new LoadoutError('outdated', `node ${nodeId} has partial rank ${partialRank} of ${node.maxRank}`);
    }
    const isChoice = node.kind === 'choice';
    if (isChoice ? !node.talents[choiceIndex] : choiceIndex !== null) {
        throw new LoadoutError('outdated', `${node.kind} node ${nodeId} has choice index ${choiceIndex}`);
    }
    return { rank: partialRank ?? node.maxRank, ...(isChoice && { talentId: node.talents[choiceIndex].id }) };
}

function toHeroTreeId(talents, { choiceIndex }) {
    const heroTree = talents.heroTrees[choiceIndex];
    if (!heroTree) {
        throw new LoadoutError('outdated', `the hero selection node has choice index ${choiceIndex}`);
    }
    return heroTree.id;
}

/**
 * Returns the spec id in the header of a loadout string. Whitespace is ignored.
 * @param {string} text
 * @returns {number}
 * @throws {LoadoutError}
 */
export function readLoadoutSpecId(text) {
    return readHeader(createReader(text));
}

/**
 * Decodes the game's loadout string against the trees of its spec. Whitespace is ignored. An old string can
 * purchase a node that is now granted; reconcileBuild refunds it.
 * @param {SpecTalents} talents
 * @param {string} text
 * @returns {BuildContent}
 * @throws {LoadoutError}
 */
export function decodeLoadout(talents, text) {
    const reader = createReader(text);
    const specId = readHeader(reader);
    if (specId !== talents.specId) {
        throw new LoadoutError('otherSpec', `spec id is ${specId}, expected ${talents.specId}`);
    }

    const nodesById = indexNodes(talents);
    const selections = {};
    let heroTreeId = null;
    for (const nodeId of talents.nodeOrder) {
        const record = readRecord(reader);
        if (record && nodeId === talents.heroSelectionNodeId) {
            heroTreeId = toHeroTreeId(talents, record);
        } else if (record) {
            selections[nodeId] = toSelection(nodeId, nodesById.get(nodeId), record);
        }
    }

    if (reader.unreadBits.length >= BITS_PER_CHARACTER || reader.unreadBits.includes(1)) {
        throw new LoadoutError('overlong', `${reader.unreadBits.length} bits follow the last record`);
    }
    return createBuildContent(talents, heroTreeId, selections);
}

const UNSELECTED_RECORD = [0];
const GRANTED_RECORD = [1, 0];

function encodeOptionalField(field, value) {
    return value === null ? [0] : [1, ...toBits(value, FIELD_WIDTHS[field])];
}

function encodePurchasedRecord(partialRank, choiceIndex) {
    return [1, 1, ...encodeOptionalField('rank', partialRank), ...encodeOptionalField('choiceIndex', choiceIndex)];
}

function encodeNodeRecord(node, selection) {
    if (!selection) {
        return node.granted ? GRANTED_RECORD : UNSELECTED_RECORD;
    }
    return encodePurchasedRecord(
        selection.rank < node.maxRank ? selection.rank : null,
        node.kind === 'choice' ? node.talents.findIndex((talent) => talent.id === selection.talentId) : null
    );
}

/**
 * Encodes content as the game's loadout string. The tree hash is zero, which makes the game skip its hash check.
 * @param {SpecTalents} talents
 * @param {BuildContent} content Its ranks and choices must exist in talents, as they do after reconcileBuild.
 * @returns {string}
 */
export function encodeLoadout(talents, content) {
    const selectionsById = new Map(content.nodes.map((selection) => [selection.nodeId, selection]));
    const heroTree = findHeroTree(talents, content.heroTreeId);
    const nodes = [...talents.classTree.nodes, ...talents.specTree.nodes, ...(heroTree?.nodes ?? [])];
    const records = new Map(nodes.map((node) => [node.id, encodeNodeRecord(node, selectionsById.get(node.id))]));
    if (heroTree) {
        records.set(talents.heroSelectionNodeId, encodePurchasedRecord(null, talents.heroTrees.indexOf(heroTree)));
    }
    return encodeBits([
        ...toBits(VERSION, FIELD_WIDTHS.version),
        ...toBits(talents.specId, FIELD_WIDTHS.specId),
        ...toBits(0, FIELD_WIDTHS.treeHash),
        ...talents.nodeOrder.flatMap((nodeId) => records.get(nodeId) ?? UNSELECTED_RECORD)
    ]);
}
