/**
 * @typedef {import('./rules').TalentTree} TalentTree
 * @typedef {{ tree: TalentTree, node: import('./rules').TalentNode, talent: import('./rules').Talent }} TalentMatch
 */

/** Lowers case, and removes Latin accents and apostrophes, which phone keyboards type in several forms. */
function foldText(text) {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|['’]/g, '')
        .toLowerCase();
}

/**
 * Returns the talents in trees that contain every word of query. Matches by name come before matches by text.
 * @param {TalentTree[]} trees
 * @param {string} query
 * @returns {TalentMatch[]}
 */
export function searchTalents(trees, query) {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return [];
    }
    const containsWords = (text) => {
        const foldedText = foldText(text);
        return words.every((word) => foldedText.includes(word));
    };
    const matches = trees
        .flatMap((tree) => tree.nodes.flatMap((node) => node.talents.map((talent) => ({ tree, node, talent }))))
        .filter(({ talent }) => containsWords([talent.name, ...talent.descriptions].join(' ')));
    return [
        ...matches.filter(({ talent }) => containsWords(talent.name)),
        ...matches.filter(({ talent }) => !containsWords(talent.name))
    ];
}
