import { matchesSearch } from 'domain/search';

/**
 * @typedef {import('./rules').TalentTree} TalentTree
 * @typedef {{ tree: TalentTree, node: import('./rules').TalentNode, talent: import('./rules').Talent }} TalentMatch
 */

/** Phone keyboards and the game's languages type the apostrophe in different forms. */
function removeApostrophes(text) {
    return text.replace(/['’]/g, '');
}

/**
 * Returns the talents in trees that contain every word of query. Matches by name come before matches by text.
 * @param {TalentTree[]} trees
 * @param {string} query
 * @returns {TalentMatch[]}
 */
export function searchTalents(trees, query) {
    const words = removeApostrophes(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return [];
    }
    const containsWords = (text) => words.every((word) => matchesSearch(removeApostrophes(text), word));
    const matches = trees
        .flatMap((tree) => tree.nodes.flatMap((node) => node.talents.map((talent) => ({ tree, node, talent }))))
        .filter(({ talent }) => containsWords([talent.name, ...talent.descriptions].join(' ')));
    return [
        ...matches.filter(({ talent }) => containsWords(talent.name)),
        ...matches.filter(({ talent }) => !containsWords(talent.name))
    ];
}
