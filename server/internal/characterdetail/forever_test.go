package characterdetail

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/talent"
)

var armsTree = talent.Tree{ID: 26, Nodes: []talent.Node{{ID: 1, MaxRank: 3, Talents: []talent.Talent{{ID: 501}}}}}

func TestFindMainSpecialization_ReturnsTheTreeWithTheMostPoints(t *testing.T) {
	actual, _ := FindMainSpecialization([]Specialization{{ID: 26, SpentPoints: 20}, {ID: 256, SpentPoints: 31}})

	require.Equal(t, 256, actual.ID)
}

func TestFindMainSpecialization_FindsNoneWithoutPoints(t *testing.T) {
	_, isFound := FindMainSpecialization([]Specialization{{ID: 26}})

	require.False(t, isFound)
}

func TestBuildTalentTrees_JoinsOnTheTalentID(t *testing.T) {
	specialization := Specialization{ID: 26, SpentPoints: 2, RankByTalentID: map[int]int{501: 2}}

	actual := BuildTalentTrees([]talent.Tree{armsTree}, []Specialization{specialization})

	require.Equal(t, []talent.Selection{{NodeID: 1, Rank: 2}}, actual[0].Selections)
}

func TestBuildTalentTrees_KeepsATreeWithoutPoints(t *testing.T) {
	actual := BuildTalentTrees([]talent.Tree{armsTree}, nil)

	require.Equal(t, []TalentTree{{Tree: armsTree, Selections: []talent.Selection{}}}, actual)
}

func TestBuildTalentTrees_LimitsARankThatAPatchLowered(t *testing.T) {
	specialization := Specialization{ID: 26, SpentPoints: 5, RankByTalentID: map[int]int{501: 5}}

	actual := BuildTalentTrees([]talent.Tree{armsTree}, []Specialization{specialization})

	require.Equal(t, 3, actual[0].Selections[0].Rank)
}
