package talent

import (
	"cmp"
	"math"
	"slices"
)

// ColumnWidth is the distance between two columns in the unit of RawNode.PositionX.
const ColumnWidth = 600

// LayOutTree places rawNodes and rawGates on a grid that starts at row 0 and column 0, and drops duplicate and
// dangling edges. The caller sets the tree's ID, Name and PointLimit.
func LayOutTree(rawNodes []RawNode, rawGates []RawGate) Tree {
	firstRow, firstPositionX := math.MaxInt, math.MaxInt
	for _, raw := range rawNodes {
		firstRow, firstPositionX = min(firstRow, raw.Row), min(firstPositionX, raw.PositionX)
	}

	tree := Tree{Gates: []Gate{}, Nodes: []Node{}}
	nodeIDs := collectNodeIDs(rawNodes)
	for _, raw := range rawNodes {
		node := Node{
			ID:        raw.ID,
			Kind:      raw.Kind,
			Row:       raw.Row - firstRow,
			Column:    roundToHalf(float64(raw.PositionX-firstPositionX) / ColumnWidth),
			MaxRank:   raw.MaxRank,
			Granted:   raw.Granted,
			ParentIDs: selectParentIDs(raw.ParentIDs, nodeIDs),
			Talents:   raw.Talents,
		}
		tree.Nodes = append(tree.Nodes, node)
		tree.RowCount = max(tree.RowCount, node.Row+1)
		tree.ColumnCount = max(tree.ColumnCount, int(math.Ceil(node.Column))+1)
	}
	slices.SortFunc(tree.Nodes, func(a, b Node) int {
		return cmp.Or(cmp.Compare(a.Row, b.Row), cmp.Compare(a.Column, b.Column))
	})

	for _, raw := range rawGates {
		if row := int(raw.AfterRow) + 1 - firstRow; row > 0 && row < tree.RowCount {
			tree.Gates = append(tree.Gates, Gate{Row: row, RequiredPoints: raw.RequiredPoints})
		}
	}
	slices.SortFunc(tree.Gates, func(a, b Gate) int { return cmp.Compare(a.Row, b.Row) })
	return tree
}

func roundToHalf(value float64) float64 {
	return math.Round(value*2) / 2
}

func selectParentIDs(rawParentIDs []int, nodeIDs map[int]bool) []int {
	parentIDs := []int{}
	for _, parentID := range rawParentIDs {
		if nodeIDs[parentID] && !slices.Contains(parentIDs, parentID) {
			parentIDs = append(parentIDs, parentID)
		}
	}
	return parentIDs
}
