package talentfixture

import (
	"math"
	"slices"
)

const (
	columnWidth    = 600
	nodeIDsPerTree = 100
	// talentIDsPerNode leaves room for the options of a choice node and the tiers of an apex node.
	talentIDsPerNode = 10
)

type node struct {
	id        int
	symbol    rune
	row       int
	positionX int
	parentIDs []int
	// nameIndex selects the name of the node's first talent. A second option takes the next index.
	nameIndex int
	// omitsDefaultPoints hides that a granted node is granted.
	omitsDefaultPoints bool
}

func (n node) getRankCount() int {
	if n.symbol == symbolTwoRanks {
		return 2
	}
	return 1
}

func (n node) getType() string {
	switch n.symbol {
	case symbolChoice:
		return "CHOICE"
	case symbolPassive, symbolTwoRanks:
		return "PASSIVE"
	default:
		return "ACTIVE"
	}
}

func (n node) getTalentID(index int) int {
	return n.id*talentIDsPerNode + index
}

// placement locates one tree in its class's node ids, talent names and shared grid.
type placement struct {
	firstNodeID    int
	firstNameIndex int
	firstRow       int
	firstPositionX int
	cellWidth      int
}

// specTrees holds the nodes of one specialization. heroNodes has every hero tree of the class, by hero tree id.
type specTrees struct {
	class               class
	specID              int
	heroSelectionNodeID int
	classNodes          []node
	specNodes           []node
	heroNodes           map[int][]node
}

func generateSpecTrees(specID int) (specTrees, bool) {
	class, found := findClass(specID)
	if !found {
		return specTrees{}, false
	}
	// Each class has ten blocks of node ids: its class tree, up to four specs, up to four hero trees, and the rest.
	getFirstNodeID := func(blockIndex int) int { return (class.treeID*10 + blockIndex) * nodeIDsPerTree }
	specIndex := slices.Index(class.specIDs, specID)

	trees := specTrees{
		class:               class,
		specID:              specID,
		heroSelectionNodeID: getFirstNodeID(9) + specIndex,
		classNodes: generateNodes(selectClassShape(class.id), placement{
			firstNodeID: getFirstNodeID(0), firstNameIndex: class.id * 7,
			firstRow: class.firstRow, firstPositionX: 1800, cellWidth: columnWidth,
		}),
		specNodes: generateNodes(selectSpecShape(specID), placement{
			firstNodeID: getFirstNodeID(1 + specIndex), firstNameIndex: class.id*7 + 62 + specIndex*3,
			firstRow: class.firstRow, firstPositionX: 10800, cellWidth: columnWidth,
		}),
		heroNodes: map[int][]node{},
	}
	for heroIndex, hero := range class.heroTrees {
		trees.heroNodes[hero.id] = generateNodes(heroShape, placement{
			firstNodeID: getFirstNodeID(5 + heroIndex), firstNameIndex: class.id*7 + 124 + heroIndex*17,
			firstRow: 1 + heroIndex*6, firstPositionX: 7200, cellWidth: columnWidth / 2,
		})
	}
	return trees, true
}

func generateNodes(treeShape shape, origin placement) []node {
	var nodes, previousRow []node
	nameIndex := origin.firstNameIndex
	for rowIndex, symbols := range treeShape {
		var row []node
		for cellIndex, symbol := range symbols {
			if symbol == '.' {
				continue
			}
			current := node{
				id:        origin.firstNodeID + len(nodes) + len(row),
				symbol:    symbol,
				row:       origin.firstRow + rowIndex,
				positionX: origin.firstPositionX + cellIndex*origin.cellWidth,
				nameIndex: nameIndex,
			}
			if symbol != symbolApex {
				current.parentIDs = findParentIDs(current, previousRow, origin.cellWidth)
			}
			row = append(row, current)
			nameIndex++
			if symbol == symbolChoice {
				nameIndex++
			}
		}
		nodes, previousRow = append(nodes, row...), row
	}
	return nodes
}

// findParentIDs returns the nodes of previousRow that are within one cell of child, or else the nearest ones.
// The only node of a hero row connects to the whole neighbouring row.
func findParentIDs(child node, previousRow []node, cellWidth int) []int {
	getDistance := func(parent node) int { return max(parent.positionX-child.positionX, child.positionX-parent.positionX) }
	nearestDistance := math.MaxInt
	for _, parent := range previousRow {
		nearestDistance = min(nearestDistance, getDistance(parent))
	}
	isHeroCapstone := cellWidth < columnWidth && nearestDistance == cellWidth

	var parentIDs []int
	for _, parent := range previousRow {
		if isHeroCapstone || getDistance(parent) <= max(nearestDistance, cellWidth) {
			parentIDs = append(parentIDs, parent.id)
		}
	}
	return parentIDs
}
