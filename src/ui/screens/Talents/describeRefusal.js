import { getNodeName, getTalent } from 'domain/talents/rules';

/**
 * Returns the sentence that tells the player why an edit of node was refused.
 * @param {import('i18next').TFunction} t
 * @param {import('domain/talents/rules').Refusal} refusal
 * @param {object} context
 * @param {import('domain/talents/rules').TalentTree} context.tree
 * @param {import('domain/talents/rules').TalentNode} context.node
 * @param {import('domain/talents/rules').Selections} context.selections
 * @returns {string}
 */
export function describeRefusal(t, refusal, { tree, node, selections }) {
    const getName = (other) => getNodeName(other, selections[other.id]?.talentId);
    const name = getName(node);

    switch (refusal.reason) {
        case 'parent': {
            const describeParent = (parent) =>
                parent.maxRank > 1
                    ? t('talents.refusals.parentWithRank', { name: getTalent(parent).name, max: parent.maxRank })
                    : getName(parent);
            const parents = refusal.parents.map(describeParent).join(t('talents.refusals.parentSeparator'));
            return t('talents.refusals.parent', { name, parents });
        }
        case 'gate':
            return t('talents.refusals.gate', { name, count: refusal.missingPoints });
        case 'dependentChild':
        case 'dependentGate':
            return t(`talents.refusals.${refusal.reason}`, { name, dependent: getName(refusal.dependent) });
        default:
            return t(`talents.refusals.${refusal.reason}`, { name, limit: tree.pointLimit });
    }
}
