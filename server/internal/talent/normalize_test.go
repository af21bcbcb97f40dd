package talent

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/season"
)

const testSpecID = 63

var testFacts = season.Talents{PointLimits: season.TalentPointLimits{Class: 34, Spec: 33, Hero: 13}, ApexMaxRank: 4}

func newRawNode(id, row, column int, parentIDs ...int) RawNode {
	return RawNode{
		ID: id, Kind: KindPassive, Row: row, Column: column, PositionX: column * ColumnWidth, MaxRank: 1,
		ParentIDs: parentIDs, Talents: []Talent{{ID: id * 10, Descriptions: []string{"first rank"}}},
	}
}

func newHeroTree(id int, nodes ...RawNode) RawHeroTree {
	return RawHeroTree{ID: id, SpecIDs: []int{testSpecID}, Nodes: nodes}
}

func normalizeSpec(spec RawSpec, facts season.Talents) SpecTalents {
	spec.SpecID = testSpecID
	return Normalize(spec, ListNodeIDs([]RawSpec{spec}), facts)
}

func listIDs(tree Tree) []int {
	var ids []int
	for _, node := range tree.Nodes {
		ids = append(ids, node.ID)
	}
	return ids
}

func TestNormalize_KeepsOnlyTheHeroTreesOfTheSpec(t *testing.T) {
	spec := RawSpec{HeroTrees: []RawHeroTree{newHeroTree(39), {ID: 40, SpecIDs: []int{62, 64}}}}

	actual := normalizeSpec(spec, testFacts).HeroTrees

	require.Len(t, actual, 1)
	require.Equal(t, 39, actual[0].ID)
}

func TestNormalize_RemovesTheNodesOfAnyHeroTreeFromTheOtherLists(t *testing.T) {
	heroNode := newRawNode(3, 1, 9)
	spec := RawSpec{
		ClassNodes: []RawNode{newRawNode(1, 1, 1), heroNode},
		SpecNodes:  []RawNode{newRawNode(2, 1, 20), heroNode},
		HeroTrees:  []RawHeroTree{{ID: 40, SpecIDs: []int{62}, Nodes: []RawNode{heroNode}}},
	}

	actual := normalizeSpec(spec, testFacts)

	require.Equal(t, []int{1}, listIDs(actual.ClassTree))
	require.Equal(t, []int{2}, listIDs(actual.SpecTree))
}

func TestNormalize_FindsTheHeroSelectionNodeWithoutDrawingIt(t *testing.T) {
	spec := RawSpec{ClassNodes: []RawNode{newRawNode(1, 2, 1), {ID: 9, Kind: KindChoice, Row: 1, MaxRank: 1}}}

	actual := normalizeSpec(spec, testFacts)

	require.Equal(t, 9, actual.HeroSelectionNodeID)
	require.Equal(t, []int{1}, listIDs(actual.ClassTree))
}

func TestNormalize_KeepsANodeWithoutRanksInTheNodeOrderOnly(t *testing.T) {
	actual := normalizeSpec(RawSpec{SpecNodes: []RawNode{newRawNode(5, 1, 1), {ID: 4, Kind: KindActive}}}, testFacts)

	require.Equal(t, []int{5}, listIDs(actual.SpecTree))
	require.Equal(t, []int{4, 5}, actual.NodeOrder)
}

func TestNormalize_KeepsTheClassVariantWithTheLowerID(t *testing.T) {
	actual := normalizeSpec(RawSpec{ClassNodes: []RawNode{newRawNode(8, 1, 1), newRawNode(7, 1, 1)}}, testFacts)

	require.Equal(t, []int{7}, listIDs(actual.ClassTree))
}

func TestNormalize_KeepsTheHeroVariantThatTheSpecLists(t *testing.T) {
	spec := RawSpec{
		SpecNodes: []RawNode{newRawNode(8, 1, 1)},
		HeroTrees: []RawHeroTree{newHeroTree(39, newRawNode(7, 1, 1), newRawNode(8, 1, 1))},
	}

	require.Equal(t, []int{8}, listIDs(normalizeSpec(spec, testFacts).HeroTrees[0]))
}

func TestNormalize_GrantsTheTopNodeOfAHeroTree(t *testing.T) {
	spec := RawSpec{HeroTrees: []RawHeroTree{newHeroTree(39, newRawNode(1, 7, 1), newRawNode(2, 8, 1))}}

	actual := normalizeSpec(spec, testFacts).HeroTrees[0].Nodes

	require.Equal(t, []bool{true, false}, []bool{actual[0].Granted, actual[1].Granted})
}

func TestNormalize_GrantsTheNodesThatTheSeasonDataLists(t *testing.T) {
	actual := normalizeSpec(RawSpec{ClassNodes: []RawNode{newRawNode(1, 1, 1)}}, season.Talents{GrantedNodeIDs: []int{1}})

	require.True(t, actual.ClassTree.Nodes[0].Granted)
}

func TestNormalize_AddsUnlistedNodesToTheNodeOrder(t *testing.T) {
	spec := RawSpec{TreeID: 854, ClassNodes: []RawNode{newRawNode(5, 1, 1)}}

	actual := normalizeSpec(spec, season.Talents{UnlistedNodeIDs: map[int][]int{854: {2}, 658: {3}}})

	require.Equal(t, []int{2, 5}, actual.NodeOrder)
}

func TestNormalize_OrdersHeroTrees(t *testing.T) {
	spec := RawSpec{HeroTrees: []RawHeroTree{newHeroTree(39), newHeroTree(41)}}
	for name, testCase := range map[string]struct {
		facts           season.Talents
		expectedFirstID int
	}{
		"descending for a spec that the season data does not list": {season.Talents{}, 41},
		"ascending for a listed spec":                              {season.Talents{AscendingHeroOrderSpecIDs: []int{testSpecID}}, 39},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedFirstID, normalizeSpec(spec, testCase.facts).HeroTrees[0].ID)
		})
	}
}

func TestNormalize_TakesPointLimitsFromTheSeasonData(t *testing.T) {
	actual := normalizeSpec(RawSpec{HeroTrees: []RawHeroTree{newHeroTree(39)}}, testFacts)

	require.Equal(t, []int{34, 33, 13},
		[]int{actual.ClassTree.PointLimit, actual.SpecTree.PointLimit, actual.HeroTrees[0].PointLimit})
}

func TestNormalize_GivesTheApexNodeItsRanks(t *testing.T) {
	actual := normalizeSpec(RawSpec{SpecNodes: []RawNode{newRawNode(1, 1, 1), newRawNode(2, 2, 1)}}, testFacts)

	require.Equal(t, 4, actual.SpecTree.Nodes[1].MaxRank)
	require.Equal(t, []string{"first rank", "", "", ""}, actual.FindApexTalent().Descriptions)
}

func TestNormalize_DoesNotTakeAConnectedLastNodeForTheApex(t *testing.T) {
	actual := normalizeSpec(RawSpec{SpecNodes: []RawNode{newRawNode(1, 1, 1), newRawNode(2, 2, 1, 1)}}, testFacts)

	require.Nil(t, actual.FindApexTalent())
}
