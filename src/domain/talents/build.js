import { z } from 'zod';

/**
 * @typedef {import('api/schema').components['schemas']['SpecTalents']} SpecTalents
 * @typedef {import('api/schema').components['schemas']['TalentSelection']} BuildNode
 * @typedef {import('./rules').TalentTree} TalentTree
 * @typedef {import('./rules').Selections} Selections
 * @typedef {{ heroTreeId: number | null, nodes: BuildNode[] }} BuildContent
 * @typedef {z.infer<typeof talentBuildSchema>} TalentBuild
 */

export const MAX_BUILD_NAME_LENGTH = 40;

/** Validates a build's name. Its messages are translation keys. */
export const buildNameSchema = z
    .string()
    .trim()
    .min(1, 'talents.name.required')
    .refine((name) => [...name].length <= MAX_BUILD_NAME_LENGTH, 'talents.name.tooLong');

const buildNodeSchema = z.object({ nodeId: z.int(), rank: z.int().positive(), talentId: z.int().optional() });

export const talentBuildSchema = z.object({
    id: z.string(),
    name: buildNameSchema,
    classId: z.int(),
    specId: z.int(),
    heroTreeId: z.int().nullable(),
    nodes: z.array(buildNodeSchema),
    source: z.enum(['manual', 'loaded']),
    createdAt: z.number(),
    updatedAt: z.number()
});

/**
 * Returns the hero tree with heroTreeId, or null.
 * @param {SpecTalents} talents
 * @param {number | null} heroTreeId
 * @returns {TalentTree | null}
 */
export function findHeroTree(talents, heroTreeId) {
    return talents.heroTrees.find((tree) => tree.id === heroTreeId) ?? null;
}

/**
 * Returns the nodes of the class tree, the spec tree and every hero tree, by id.
 * @param {SpecTalents} talents
 * @returns {Map<number, import('./rules').TalentNode>}
 */
export function indexNodes(talents) {
    const trees = [talents.classTree, talents.specTree, ...talents.heroTrees];
    return new Map(trees.flatMap((tree) => tree.nodes).map((node) => [node.id, node]));
}

/**
 * Returns selections as a list, ascending by node id.
 * @param {Selections} selections
 * @returns {BuildNode[]}
 */
export function listNodes(selections) {
    return Object.entries(selections).map(([nodeId, selection]) => ({ nodeId: Number(nodeId), ...selection }));
}

/**
 * Returns what a build stores: the selections in the class tree, the spec tree and the chosen hero tree.
 * @param {SpecTalents} talents
 * @param {number | null} heroTreeId
 * @param {Selections} selections
 * @returns {BuildContent}
 */
export function createBuildContent(talents, heroTreeId, selections) {
    const otherHeroNodes = talents.heroTrees.filter((tree) => tree.id !== heroTreeId).flatMap((tree) => tree.nodes);
    const excludedIds = new Set(otherHeroNodes.map((node) => node.id));
    return { heroTreeId, nodes: listNodes(selections).filter(({ nodeId }) => !excludedIds.has(nodeId)) };
}

function offersTalent(node, talentId) {
    return talentId === undefined ? node.kind !== 'choice' : node.talents.some((talent) => talent.id === talentId);
}

/**
 * Fits content, which can predate a patch, to the current trees. An entry is dropped when its node or its talent no
 * longer exists, and lowered when its node has fewer ranks. Both count towards droppedCount.
 * @param {SpecTalents} talents
 * @param {BuildContent} content
 * @returns {{ heroTreeId: number | null, selections: Selections, droppedCount: number }}
 */
export function reconcileBuild(talents, content) {
    const nodesById = indexNodes(talents);
    const selections = {};
    let droppedCount = 0;
    for (const { nodeId, rank, talentId } of content.nodes) {
        const node = nodesById.get(nodeId);
        if (nodeId === talents.heroSelectionNodeId || node?.granted) {
            continue;
        }
        if (!node || !offersTalent(node, talentId)) {
            droppedCount += 1;
            continue;
        }
        if (rank > node.maxRank) {
            droppedCount += 1;
        }
        selections[nodeId] = { rank: Math.min(rank, node.maxRank), ...(node.kind === 'choice' && { talentId }) };
    }
    return { heroTreeId: findHeroTree(talents, content.heroTreeId)?.id ?? null, selections, droppedCount };
}

/**
 * Returns the spec with specId and its class, or undefined.
 * @param {import('api/schema').components['schemas']['PlayableClass'][]} classes
 * @param {number} [specId]
 */
export function findSpec(classes, specId) {
    return classes
        .flatMap((playableClass) => playableClass.specs.map((spec) => ({ playableClass, spec })))
        .find(({ spec }) => spec.id === specId);
}
