/**
 * @typedef {import('api/schema').components['schemas']['TalentTree']} TalentTree
 * @typedef {import('api/schema').components['schemas']['TalentNode']} TalentNode
 * @typedef {import('api/schema').components['schemas']['Talent']} Talent
 * @typedef {{ rank: number, talentId?: number }} Selection
 * @typedef {Record<number, Selection>} Selections Purchased ranks by node id. Granted nodes have no entry.
 * @typedef {{ reason: 'maxRank' | 'pointLimit' | 'granted' | 'noRank' }
 *     | { reason: 'parent', parents: TalentNode[] }
 *     | { reason: 'gate', missingPoints: number }
 *     | { reason: 'dependentChild' | 'dependentGate', dependent: TalentNode }} Refusal
 */

/**
 * Returns the rank of node, counting a granted node as complete.
 * @param {TalentNode} node
 * @param {Selections} selections
 * @returns {number}
 */
export function getRank(node, selections) {
    return node.granted ? node.maxRank : (selections[node.id]?.rank ?? 0);
}

/**
 * Returns whether node is granted or at its maximum rank, which unlocks its children.
 * @param {TalentNode} node
 * @param {Selections} selections
 * @returns {boolean}
 */
export function isComplete(node, selections) {
    return getRank(node, selections) >= node.maxRank;
}

/**
 * Returns the talent that node teaches: the option with talentId, or else its first talent.
 * @param {TalentNode} node
 * @param {number} [talentId]
 * @returns {Talent}
 */
export function getTalent(node, talentId) {
    return node.talents.find((talent) => talent.id === talentId) ?? node.talents[0];
}

/**
 * Returns the name of the talent that node teaches, or every option's name while none is chosen.
 * @param {TalentNode} node
 * @param {number} [talentId]
 * @returns {string}
 */
export function getNodeName(node, talentId) {
    const talents = talentId === undefined ? node.talents : [getTalent(node, talentId)];
    return [...new Set(talents.map((talent) => talent.name))].join(' / ');
}

/**
 * Returns the points spent in tree, optionally only in the rows above beforeRow.
 * @param {TalentTree} tree
 * @param {Selections} selections
 * @param {number} [beforeRow]
 * @returns {number}
 */
export function countSpentPoints(tree, selections, beforeRow = Infinity) {
    let pointCount = 0;
    for (const node of tree.nodes) {
        if (node.row < beforeRow) {
            pointCount += selections[node.id]?.rank ?? 0;
        }
    }
    return pointCount;
}

/**
 * Returns the points still to be spent above gate before it opens.
 * @param {TalentTree} tree
 * @param {Selections} selections
 * @param {TalentTree['gates'][number]} gate
 * @returns {number}
 */
export function countMissingGatePoints(tree, selections, gate) {
    return Math.max(0, gate.requiredPoints - countSpentPoints(tree, selections, gate.row));
}

/**
 * Returns the parents of node.
 * @param {TalentTree} tree
 * @param {TalentNode} node
 * @returns {TalentNode[]}
 */
export function listParents(tree, node) {
    return tree.nodes.filter((candidate) => node.parentIds.includes(candidate.id));
}

function meetsParentRule(tree, selections, node) {
    return node.parentIds.length === 0 || listParents(tree, node).some((parent) => isComplete(parent, selections));
}

function countMissingNodePoints(tree, selections, node) {
    const gatesAbove = tree.gates.filter((gate) => gate.row <= node.row);
    return Math.max(0, ...gatesAbove.map((gate) => countMissingGatePoints(tree, selections, gate)));
}

/**
 * Returns why node cannot gain a rank, or null when it can.
 * @param {TalentTree} tree
 * @param {Selections} selections
 * @param {TalentNode} node
 * @returns {Refusal | null}
 */
export function checkAddRank(tree, selections, node) {
    if (isComplete(node, selections)) {
        return { reason: 'maxRank' };
    }
    if (!meetsParentRule(tree, selections, node)) {
        return { reason: 'parent', parents: listParents(tree, node) };
    }
    const missingPoints = countMissingNodePoints(tree, selections, node);
    if (missingPoints > 0) {
        return { reason: 'gate', missingPoints };
    }
    return countSpentPoints(tree, selections) >= tree.pointLimit ? { reason: 'pointLimit' } : null;
}

/**
 * Returns why node cannot lose a rank, or null when it can. A rule that a loaded build already breaks does not
 * block a removal, so such a build stays editable.
 * @param {TalentTree} tree
 * @param {Selections} selections
 * @param {TalentNode} node
 * @returns {Refusal | null}
 */
export function checkRemoveRank(tree, selections, node) {
    if (node.granted) {
        return { reason: 'granted' };
    }
    if (!selections[node.id]) {
        return { reason: 'noRank' };
    }
    const remaining = removeRank(selections, node);
    const purchasedNodes = tree.nodes.filter((candidate) => remaining[candidate.id]);

    const child = purchasedNodes.find(
        (candidate) => meetsParentRule(tree, selections, candidate) && !meetsParentRule(tree, remaining, candidate)
    );
    if (child) {
        return { reason: 'dependentChild', dependent: child };
    }
    const gatedNode = purchasedNodes.find(
        (candidate) =>
            countMissingNodePoints(tree, selections, candidate) === 0 &&
            countMissingNodePoints(tree, remaining, candidate) > 0
    );
    return gatedNode ? { reason: 'dependentGate', dependent: gatedNode } : null;
}

/**
 * Returns selections with one more rank in node. It applies no rule: call checkAddRank first.
 * @param {Selections} selections
 * @param {TalentNode} node
 * @returns {Selections}
 */
export function addRank(selections, node) {
    return { ...selections, [node.id]: { ...selections[node.id], rank: getRank(node, selections) + 1 } };
}

/**
 * Returns selections with the option talentId chosen in node. Call checkAddRank first unless node has a rank.
 * @param {Selections} selections
 * @param {TalentNode} node
 * @param {number} talentId
 * @returns {Selections}
 */
export function chooseOption(selections, node, talentId) {
    return { ...selections, [node.id]: { rank: 1, talentId } };
}

/**
 * Returns selections with one rank less in node. It applies no rule: call checkRemoveRank first.
 * @param {Selections} selections
 * @param {TalentNode} node
 * @returns {Selections}
 */
export function removeRank(selections, node) {
    const { [node.id]: selection, ...others } = selections;
    return selection.rank > 1 ? { ...others, [node.id]: { ...selection, rank: selection.rank - 1 } } : others;
}
