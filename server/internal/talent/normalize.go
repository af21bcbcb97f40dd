package talent

import (
	"cmp"
	"slices"

	"ninefold/server/internal/season"
)

// Normalize returns the drawable trees of spec. classNodeIDs is ListNodeIDs over every spec of the class.
func Normalize(spec RawSpec, classNodeIDs []int, facts season.Talents) SpecTalents {
	// The publisher repeats hero nodes in the class and spec lists, including those of unusable hero trees.
	heroNodeIDs := collectNodeIDs(spec.listHeroNodes())
	classNodes := excludeNodes(spec.ClassNodes, heroNodeIDs)
	specNodes := excludeNodes(spec.SpecNodes, heroNodeIDs)

	classTree := LayOutTree(selectDrawnNodes(classNodes, nil), spec.ClassGates)
	classTree.ID, classTree.Name, classTree.PointLimit = spec.ClassID, spec.ClassName, facts.PointLimits.Class
	grantNodes(classTree, func(node Node) bool { return slices.Contains(facts.GrantedNodeIDs, node.ID) })

	specTree := LayOutTree(selectDrawnNodes(specNodes, nil), spec.SpecGates)
	specTree.ID, specTree.Name, specTree.PointLimit = spec.SpecID, spec.SpecName, facts.PointLimits.Spec
	markApexNode(specTree, facts.ApexMaxRank)

	nodeOrder := slices.Concat(classNodeIDs, facts.UnlistedNodeIDs[spec.TreeID])
	slices.Sort(nodeOrder)

	return SpecTalents{
		SpecID:              spec.SpecID,
		SpecName:            spec.SpecName,
		ClassID:             spec.ClassID,
		ClassName:           spec.ClassName,
		ClassTree:           classTree,
		SpecTree:            specTree,
		HeroTrees:           normalizeHeroTrees(spec, facts),
		HeroSelectionNodeID: findHeroSelectionNodeID(classNodes),
		NodeOrder:           slices.Compact(nodeOrder),
	}
}

func normalizeHeroTrees(spec RawSpec, facts season.Talents) []Tree {
	// Where variants share a cell, the one that belongs to this spec also occurs in its class or spec list.
	ownNodeIDs := collectNodeIDs(slices.Concat(spec.ClassNodes, spec.SpecNodes))
	trees := []Tree{}
	for _, heroTree := range spec.HeroTrees {
		if !slices.Contains(heroTree.SpecIDs, spec.SpecID) {
			continue
		}
		tree := LayOutTree(selectDrawnNodes(heroTree.Nodes, ownNodeIDs), nil)
		tree.ID, tree.Name, tree.PointLimit = heroTree.ID, heroTree.Name, facts.PointLimits.Hero
		grantNodes(tree, func(node Node) bool { return node.Row == 0 })
		trees = append(trees, tree)
	}
	slices.SortFunc(trees, func(a, b Tree) int { return cmp.Compare(a.ID, b.ID) })
	if !slices.Contains(facts.AscendingHeroOrderSpecIDs, spec.SpecID) {
		slices.Reverse(trees)
	}
	return trees
}

func excludeNodes(nodes []RawNode, excludedIDs map[int]bool) []RawNode {
	return slices.DeleteFunc(slices.Clone(nodes), func(node RawNode) bool { return excludedIDs[node.ID] })
}

// selectDrawnNodes drops placeholder nodes and keeps one node per cell: one in preferredIDs, else the lowest id.
func selectDrawnNodes(nodes []RawNode, preferredIDs map[int]bool) []RawNode {
	var preferred, others []RawNode
	for _, node := range slices.SortedFunc(slices.Values(nodes), func(a, b RawNode) int { return a.ID - b.ID }) {
		if preferredIDs[node.ID] {
			preferred = append(preferred, node)
		} else {
			others = append(others, node)
		}
	}

	type cell struct{ row, column int }
	occupiedCells := map[cell]bool{}
	var drawnNodes []RawNode
	for _, node := range slices.Concat(preferred, others) {
		if nodeCell := (cell{node.Row, node.Column}); len(node.Talents) > 0 && !occupiedCells[nodeCell] {
			occupiedCells[nodeCell] = true
			drawnNodes = append(drawnNodes, node)
		}
	}
	return drawnNodes
}

func grantNodes(tree Tree, isGranted func(Node) bool) {
	for index, node := range tree.Nodes {
		tree.Nodes[index].Granted = node.Granted || isGranted(node)
	}
}

// findHeroSelectionNodeID returns the id of the choice node that has no talents, or 0.
func findHeroSelectionNodeID(classNodes []RawNode) int {
	for _, node := range classNodes {
		if node.Kind == KindChoice && len(node.Talents) == 0 {
			return node.ID
		}
	}
	return 0
}
