import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpecTalents, useStoredSpecTalents } from 'api/talents';

/**
 * Reads the trees of the draft's spec. When they cannot be loaded, it takes a copy that was stored for another region
 * or data language. Text in another language is never shown, so such a copy has placeholders and `isTextMissing`.
 * @param {number} specId
 * @returns {{query: import('@tanstack/react-query').UseQueryResult, isTextMissing: boolean}}
 */
export function useDraftTalents(specId) {
    const { t } = useTranslation();
    const query = useSpecTalents(specId);
    const { data, error, isFetching, refetch } = query;
    const isUnavailable = data === undefined && error !== null && error.code !== 'spec_not_found';
    const copy = useStoredSpecTalents(specId, isUnavailable).data;
    const storedTalents = useMemo(
        () => copy && (copy.isInDataLanguage ? copy.talents : replaceText(t, copy.talents)),
        [copy, t]
    );

    if (data !== undefined || !copy) {
        return { query, isTextMissing: false };
    }
    return {
        query: { data: storedTalents, dataUpdatedAt: copy.updatedAt, error, isFetching, refetch },
        isTextMissing: !copy.isInDataLanguage
    };
}

function replaceText(t, talents) {
    return {
        ...talents,
        specName: '',
        className: '',
        classTree: replaceTreeText(t, talents.classTree, t('talents.missingText.classTree')),
        specTree: replaceTreeText(t, talents.specTree, t('talents.missingText.specTree')),
        heroTrees: talents.heroTrees.map((tree, index) =>
            replaceTreeText(t, tree, t('talents.missingText.heroTree', { number: index + 1 }))
        )
    };
}

/** Each talent is named after its node's row and its position in that row. */
function replaceTreeText(t, tree, treeName) {
    const nodes = tree.nodes.map((node) => {
        const position = tree.nodes.filter(({ row, column }) => row === node.row && column <= node.column).length;
        const talents = node.talents.map(({ id, spellId, descriptions }) => ({
            id,
            spellId,
            name: t('talents.missingText.talent', { row: node.row + 1, position }),
            descriptions: descriptions.map(() => t('talents.missingText.description'))
        }));
        return { ...node, talents };
    });
    return { ...tree, name: treeName, nodes };
}
