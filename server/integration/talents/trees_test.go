package talents_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/talentfixture"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

const fireSpecID = 63

func getTalents(s *testserver.Server, specID int, locale game.Locale) talent.SpecTalents {
	path := fmt.Sprintf("/talents/%d?region=eu&locale=%s", specID, locale)
	return testserver.Decode[talent.SpecTalents](s.NewClient("").Get(path))
}

func TestGetSpecTalents_InventedTreesHaveTheRealSizes(t *testing.T) {
	requireRealSizes(t, testserver.Start(t))
}

func TestGetSpecTalents_RecordedTreesHaveTheRealSizes(t *testing.T) {
	samplesDirectory := testserver.GetSamplesDirectory(t)
	s := testserver.Start(t)
	s.Publisher.UseRecordedTalents(samplesDirectory)

	requireRealSizes(t, s)
}

func requireRealSizes(t *testing.T, s *testserver.Server) {
	specIDs := talentfixture.ListSpecIDs()
	require.Len(t, specIDs, 40)
	for _, specID := range specIDs {
		talents := getTalents(s, specID, game.LocaleEnglish)
		t.Run(fmt.Sprint("spec ", specID), func(t *testing.T) {
			classColumnCount, specColumnCounts := 7, []int{7}
			if talents.ClassName == "Druid" || talents.ClassName == "Priest" {
				classColumnCount = 9
			}
			if slices.Contains([]int{65, 105, 260, 268, 269, 581}, specID) {
				specColumnCounts = []int{9}
			} else if specID == 270 {
				specColumnCounts = []int{7, 8}
			}

			requireShape(t, talents.ClassTree, treeShape{40, 54, 10, []int{classColumnCount}, 1, 3, []int{4, 7}})
			requireShape(t, talents.SpecTree, treeShape{34, 47, 11, specColumnCounts, 0, 0, []int{4, 7}})
			require.Len(t, talents.HeroTrees, 2)
			for _, heroTree := range talents.HeroTrees {
				requireShape(t, heroTree, treeShape{14, 14, 5, []int{4}, 1, 1, nil})
			}
			require.Contains(t, talents.NodeOrder, talents.HeroSelectionNodeID)
			require.Len(t, talents.FindApexTalent().Descriptions, 4)
			require.NotContains(t, talents.FindApexTalent().Descriptions, "")
		})
	}
}

type treeShape struct {
	minNodeCount, maxNodeCount       int
	rowCount                         int
	columnCounts                     []int
	minGrantedCount, maxGrantedCount int
	gateRows                         []int
}

func requireShape(t *testing.T, tree talent.Tree, expected treeShape) {
	t.Helper()
	grantedCount := 0
	for index, node := range tree.Nodes {
		if node.Granted {
			grantedCount++
		}
		if index > 0 && tree.Nodes[index-1].Row == node.Row {
			require.GreaterOrEqual(t, node.Column-tree.Nodes[index-1].Column, 1.0, "node %d overlaps its neighbour", node.ID)
		}
	}
	var gateRows []int
	for _, gate := range tree.Gates {
		gateRows = append(gateRows, gate.Row)
	}

	require.GreaterOrEqual(t, len(tree.Nodes), expected.minNodeCount, tree.Name)
	require.LessOrEqual(t, len(tree.Nodes), expected.maxNodeCount, tree.Name)
	require.GreaterOrEqual(t, grantedCount, expected.minGrantedCount, tree.Name)
	require.LessOrEqual(t, grantedCount, expected.maxGrantedCount, tree.Name)
	require.Equal(t, expected.rowCount, tree.RowCount, tree.Name)
	require.Contains(t, expected.columnCounts, tree.ColumnCount, tree.Name)
	require.Equal(t, expected.gateRows, gateRows, tree.Name)
}

func TestGetSpecTalents_NodeOrderCoversTheOtherSpecsOfTheClass(t *testing.T) {
	s := testserver.Start(t)
	frostNode := getTalents(s, 64, game.LocaleEnglish).SpecTree.Nodes[0]

	require.Contains(t, getTalents(s, fireSpecID, game.LocaleEnglish).NodeOrder, frostNode.ID)
}

func TestGetSpecTalents_UsesTheDataLanguage(t *testing.T) {
	s := testserver.Start(t)
	getTalents(s, fireSpecID, game.LocaleEnglish)

	actual := getTalents(s, fireSpecID, "de_DE")

	require.Equal(t, "Feuer", actual.SpecName)
	require.Contains(t, actual.FindApexTalent().Descriptions[3], "Schaden")
}

func TestGetSpecTalents_RefusesAnUnknownSpec(t *testing.T) {
	testserver.Start(t).NewClient("").Get("/talents/9999?region=eu").RequireProblem(http.StatusNotFound, "spec_not_found")
}

func TestGetSpecTalents_AnswersFromTheCacheAfterTheFirstRequest(t *testing.T) {
	s := testserver.Start(t)
	getTalents(s, fireSpecID, game.LocaleEnglish)
	s.Publisher.ClearRequests()

	getTalents(s, fireSpecID, game.LocaleEnglish)
	s.WaitUntilIdle()

	require.Zero(t, s.Publisher.CountRequests("/talent"))
}

func TestGetSpecTalents_FailsWhenAnotherSpecOfTheClassIsUnavailable(t *testing.T) {
	s := testserver.Start(t)
	s.Publisher.AddFault(standin.Fault{Match: "playable-specialization/64", Body: new("{}")})

	s.NewClient("").Get("/talents/63?region=eu").RequireProblem(http.StatusServiceUnavailable, "publisher_unavailable")
}

func TestGetSpecTalents_OpensWithoutTheTalentIndex(t *testing.T) {
	s := testserver.Start(t)
	s.Publisher.AddFault(standin.Fault{Match: "/talent/index", Body: new("{}")})

	actual := getTalents(s, fireSpecID, game.LocaleEnglish)

	require.Equal(t, []string{"", "", ""}, actual.FindApexTalent().Descriptions[1:])
}

func TestGetSpecTalents_AddsTheApexTextOnceTheTalentIndexRecovers(t *testing.T) {
	s := testserver.Start(t)
	s.Publisher.AddFault(standin.Fault{Match: "/talent/index", Body: new("{}")})
	getTalents(s, fireSpecID, game.LocaleEnglish)
	s.Publisher.ClearFaults()

	actual := getTalents(s, fireSpecID, game.LocaleEnglish)

	require.NotContains(t, actual.FindApexTalent().Descriptions, "")
}
