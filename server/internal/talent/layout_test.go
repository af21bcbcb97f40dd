package talent

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLayOutTree_StartsAtRowAndColumnZero(t *testing.T) {
	actual := LayOutTree([]RawNode{newRawNode(1, 4, 18), newRawNode(2, 6, 20)}, nil)

	require.Equal(t, []int{2, 3, 3}, []int{actual.Nodes[1].Row, actual.RowCount, actual.ColumnCount})
}

func TestLayOutTree_PlacesANodeBetweenColumns(t *testing.T) {
	between := newRawNode(2, 2, 2)
	between.PositionX = 1506

	actual := LayOutTree([]RawNode{newRawNode(1, 1, 1), between}, nil)

	require.InDelta(t, 1.5, actual.Nodes[1].Column, 0)
}

func TestLayOutTree_DropsDuplicateAndDanglingEdges(t *testing.T) {
	actual := LayOutTree([]RawNode{newRawNode(1, 1, 1), newRawNode(2, 2, 1, 1, 99, 1)}, nil)

	require.Equal(t, []int{1}, actual.Nodes[1].ParentIDs)
}

func TestLayOutTree_PutsEachGateOnTheFirstRowThatItLocks(t *testing.T) {
	gates := []RawGate{{AfterRow: 8.5, RequiredPoints: 20}, {AfterRow: 5.5, RequiredPoints: 8}}

	actual := LayOutTree([]RawNode{newRawNode(1, 2, 1), newRawNode(2, 11, 1)}, gates)

	require.Equal(t, []Gate{{Row: 4, RequiredPoints: 8}, {Row: 7, RequiredPoints: 20}}, actual.Gates)
}
