package talent

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDescribeApexRanks_OrdersTiersByRankCountAndIgnoresOtherSpecs(t *testing.T) {
	apex := Talent{Descriptions: []string{"one", "", "", ""}}

	DescribeApexRanks(&apex, testSpecID, []Details{
		{SpecID: testSpecID, Descriptions: []string{"four"}},
		{SpecID: 64, Descriptions: []string{"another spec"}},
		{SpecID: testSpecID, Descriptions: []string{"two", "three"}},
	})

	require.Equal(t, []string{"one", "two", "three", "four"}, apex.Descriptions)
}

func TestDescribeApexRanks_LeavesTheTextEmptyWhenATierIsMissing(t *testing.T) {
	apex := Talent{Descriptions: []string{"one", "", "", ""}}

	DescribeApexRanks(&apex, testSpecID, []Details{{SpecID: testSpecID, Descriptions: []string{"four"}}})

	require.Equal(t, []string{"one", "", "", ""}, apex.Descriptions)
}

func TestListSameNameIDs_ExcludesTheTalentItself(t *testing.T) {
	require.Equal(t, []int{1, 4}, ListSameNameIDs(map[int]string{1: "Apex", 2: "Apex", 3: "Other", 4: "Apex"}, 2))
}

func TestListSameNameIDs_DoesNotMatchNamelessTalents(t *testing.T) {
	require.Empty(t, ListSameNameIDs(map[int]string{1: "", 2: ""}, 3))
}
