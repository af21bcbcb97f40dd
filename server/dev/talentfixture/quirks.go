package talentfixture

import "slices"

// The real trees have these quirks for the same classes, specs and hero trees.
var (
	classVariantSpecIDs    = []int{65, 66, 103, 104}
	heroVariantTreeIDs     = []int{18, 19, 36, 41, 44, 49, 64}
	unmarkedRootHeroIDs    = []int{18, 19}
	heroInClassListSpecIDs = []int{256, 257, 258}
)

const (
	warlockClassID = 9
	// warlockGrantedNodeID is granted although the publisher omits its default_points.
	warlockGrantedNodeID = 71933
	evokerClassID        = 13
	// evokerPlaceholderNodeID has no ranks.
	evokerPlaceholderNodeID = 93196
	// variantIDOffset separates the id of a variant from the id of the node whose cell it shares.
	variantIDOffset = 70
)

// addQuirks adds the irregularities that belong to single nodes. renderSpecTree adds those of the node lists.
func addQuirks(trees specTrees) specTrees {
	if trees.class.id == warlockClassID {
		changeNodeID(trees.classNodes, trees.classNodes[0].id, warlockGrantedNodeID)
		trees.classNodes[0].omitsDefaultPoints = true
	}
	if slices.Contains(classVariantSpecIDs, trees.specID) {
		trees.classNodes = append(trees.classNodes, createVariant(trees.classNodes[10]))
	}

	withBadEdges := &trees.specNodes[5]
	danglingID := withBadEdges.id + variantIDOffset
	withBadEdges.parentIDs = append(withBadEdges.parentIDs, withBadEdges.parentIDs[0], danglingID)

	for heroTreeID, nodes := range trees.heroNodes {
		nodes[0].omitsDefaultPoints = slices.Contains(unmarkedRootHeroIDs, heroTreeID)
		if slices.Contains(heroVariantTreeIDs, heroTreeID) {
			trees.heroNodes[heroTreeID] = addHeroVariant(nodes)
		}
	}
	return trees
}

// heroVariantIndex is the index of the hero node that differs between the two specs of its tree.
const heroVariantIndex = 2

func addHeroVariant(nodes []node) []node {
	original := nodes[heroVariantIndex]
	variant := createVariant(original)
	for index, child := range nodes {
		if slices.Contains(child.parentIDs, original.id) {
			nodes[index].parentIDs = append(nodes[index].parentIDs, variant.id)
		}
	}
	return append(nodes, variant)
}

// listOwnHeroNodes returns the nodes of hero without the variant that belongs to its other spec.
func (trees specTrees) listOwnHeroNodes(hero heroTree) []node {
	nodes := slices.Clone(trees.heroNodes[hero.id])
	if !slices.Contains(heroVariantTreeIDs, hero.id) {
		return nodes
	}
	lastIndex := len(nodes) - 1
	if trees.specID == hero.specIDs[0] {
		nodes[heroVariantIndex] = nodes[lastIndex]
	}
	return nodes[:lastIndex]
}

func createVariant(original node) node {
	variant := original
	variant.id += variantIDOffset
	variant.nameIndex += variantIDOffset
	return variant
}

func changeNodeID(nodes []node, oldID, newID int) {
	for index := range nodes {
		if nodes[index].id == oldID {
			nodes[index].id = newID
		}
		if parentIndex := slices.Index(nodes[index].parentIDs, oldID); parentIndex >= 0 {
			nodes[index].parentIDs[parentIndex] = newID
		}
	}
}
