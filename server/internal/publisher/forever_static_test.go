package publisher

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

func fetchRecordedForeverTree(t *testing.T, file string) talent.Tree {
	client := newSampleClient(t, map[string]string{
		"/data/wow/talent-tree/1/playable-specialization/613": "market/forever/" + file,
	})
	tree, err := client.fetchForeverTree(t.Context(), "us", "en_US", 1, 613)
	require.NoError(t, err)
	return tree
}

func TestFetchForeverTree_PlacesTheRecordedPriestsPointsOnTheRecordedTree(t *testing.T) {
	tree := fetchRecordedForeverTree(t, "talent_tree_1114_spec_613.json")
	specializations, err := newForeverSampleClient(t, recordedPriest).FetchSpecializations(t.Context(), foreverTestAddress, "en_US")
	require.NoError(t, err)

	actual := characterdetail.BuildTalentTrees([]talent.Tree{tree}, specializations)[0]

	require.Equal(t, []int{7, 4, 18}, []int{tree.RowCount, tree.ColumnCount, len(tree.Nodes)})
	require.Len(t, actual.Selections, 4)
	require.Subset(t, actual.Selections, []talent.Selection{{NodeID: 105849, Rank: 5}, {NodeID: 105848, Rank: 1}, {NodeID: 105837, Rank: 4}})
}

func TestFetchForeverTree_KeepsOnlyTheUpwardHalfOfARecordedMutualDependency(t *testing.T) {
	actual := map[int][]int{}
	for _, node := range fetchRecordedForeverTree(t, "talent_tree_1089_spec_574.json").Nodes {
		actual[node.ID] = node.ParentIDs
	}

	require.Equal(t, []int{104927}, actual[104928])
	require.Empty(t, actual[104927])
}

func TestFetchForeverTree_TellsRecordedAbilitiesFromPassiveTalents(t *testing.T) {
	var actual []string
	for _, node := range fetchRecordedForeverTree(t, "talent_tree_1114_spec_613.json").Nodes {
		if node.Kind == talent.KindActive {
			actual = append(actual, node.Talents[0].Name)
		}
	}

	require.Equal(t, []string{"Inner Focus", "Penance", "Power Infusion"}, actual)
}

func TestFetchForeverTrees_FindsTheRecordedClassInTheRecordedIndex(t *testing.T) {
	const anyTree = "market/forever/talent_tree_1114_spec_613.json"
	client := newSampleClient(t, map[string]string{
		"/data/wow/playable-class/1":                             "market/forever/playable_class_1.json",
		"/data/wow/talent-tree/index":                            "market/forever/talent_tree_index.json",
		"/data/wow/talent-tree/1117/playable-specialization/26":  anyTree,
		"/data/wow/talent-tree/1117/playable-specialization/256": anyTree,
		"/data/wow/talent-tree/1117/playable-specialization/257": anyTree,
	})

	actual, err := client.FetchForeverTrees(t.Context(), "us", "en_US", 1)

	require.NoError(t, err)
	require.Len(t, actual, 3)
	require.Equal(t, []int{26, 256, 257}, []int{actual[0].ID, actual[1].ID, actual[2].ID})
}

func TestFetchForeverItemLevel_ReadsTheRecordedItem(t *testing.T) {
	client := newSampleClient(t, map[string]string{"/data/wow/item/4305": "market/forever/item_4305.json"})

	actual, err := client.FetchForeverItemLevel(t.Context(), "us", 4305)

	require.NoError(t, err)
	require.Equal(t, 35, actual)
}

func TestFetchForeverItemLevel_FallsBackToClassicEra(t *testing.T) {
	client := newTestClient(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Query().Get("namespace") != "static-classic1x-us" {
			http.Error(w, `{"code": 404}`, http.StatusNotFound)
			return
		}
		_, _ = io.WriteString(w, `{"level": 28}`)
	})

	actual, err := client.FetchForeverItemLevel(t.Context(), game.RegionUS, 720)

	require.NoError(t, err)
	require.Equal(t, 28, actual)
}
