package talentfixture

import (
	"slices"

	"ninefold/server/internal/game"
)

// GetLoadout returns a valid loadout that spends 34, 34 and 13 points, in the spec's first hero tree.
func (Invented) GetLoadout(specID int) (map[string]any, error) {
	trees, found := generateSpecTrees(specID)
	if !found {
		return nil, game.ErrNotFound
	}
	classNodeCount := len(trees.classNodes)
	trees = addQuirks(trees)
	heroIndex := slices.IndexFunc(trees.class.heroTrees, func(hero heroTree) bool {
		return slices.Contains(hero.specIDs, specID)
	})
	hero := trees.class.heroTrees[heroIndex]

	const apexRankCount = 4
	specTalents := selectNodes(trees.specNodes, 34-apexRankCount)
	apex := findApexNode(specID)
	for _, tier := range apexTiers {
		specTalents = append(specTalents, renderSelection(apex.id, len(tier.ranks), apex.getTalentID(tier.talentIndex)))
	}
	heroSelection := object{"id": trees.heroSelectionNodeID, "rank": 1}
	return object{
		"selected_class_talents":    append(selectNodes(trees.classNodes[:classNodeCount], 34), heroSelection),
		"selected_spec_talents":     specTalents,
		"selected_hero_talents":     selectNodes(trees.listOwnHeroNodes(hero), 13),
		"selected_hero_talent_tree": object{"id": hero.id, "name": hero.name},
	}, nil
}

// selectNodes spends pointCount points from the top down, which opens each gate before passing it.
func selectNodes(nodes []node, pointCount int) []object {
	var selections []object
	for _, n := range nodes {
		switch rank := min(n.getRankCount(), pointCount); {
		case n.symbol == symbolGranted:
			selections = append(selections, object{"id": n.id, "rank": 1, "default_points": 1})
		case rank > 0 && n.symbol != symbolApex:
			optionIndex := 0
			if n.symbol == symbolChoice {
				optionIndex = n.id % 2
			}
			selections = append(selections, renderSelection(n.id, rank, n.getTalentID(optionIndex)))
			pointCount -= rank
		}
	}
	return selections
}

// renderSelection omits the tooltip when talentID is 0.
func renderSelection(nodeID, rank, talentID int) object {
	selection := object{"id": nodeID, "rank": rank}
	if talentID != 0 {
		selection["tooltip"] = object{"talent": object{"id": talentID}}
	}
	return selection
}
