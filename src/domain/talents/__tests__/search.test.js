import { createNode, createTree, fireTalents } from 'dev/testing/talentFixtures';
import { searchTalents } from '../search';

const searchNames = (tree, query) => searchTalents([tree], query).map((match) => match.talent.name);

it('finds one option of a choice node', () => {
    expect(searchNames(fireTalents.classTree, ' FLOE ')).toEqual(['Floes']);
});

it('finds the text of a higher rank', () => {
    expect(searchNames(fireTalents.classTree, '10%')).toEqual(['Warding']);
});

it('lists matches by name before matches by text', () => {
    const tree = createTree(1, 'Tree', [createNode(1, 'Blink'), createNode(2, 'Power Surge')]);

    expect(searchNames(tree, 'power')).toEqual(['Power Surge', 'Blink']);
});

it('finds nothing for a blank query', () => {
    expect(searchNames(fireTalents.classTree, '  ')).toEqual([]);
});
