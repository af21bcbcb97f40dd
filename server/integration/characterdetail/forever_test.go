package characterdetail_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/testserver"
	"ninefold/server/internal/httpapi"
)

func TestForeverRow_HasTheMainTreeAsItsSpecAndAnAveragedItemLevel(t *testing.T) {
	rows := testserver.Decode[httpapi.CharacterList](signIn(t).client.Get("/characters?region=eu")).Characters

	actual := rows[slices.IndexFunc(rows, func(row httpapi.Character) bool { return row.ID == hunterID })]

	require.Equal(t, "Beast Mastery", actual.SpecName)
	require.Equal(t, new(64), actual.ItemLevel)
}

func TestForeverGear_TakesItemLevelsFromForeverThenClassicEra(t *testing.T) {
	detail := signIn(t).getDetail(hunterID, "en_US")

	require.Equal(t, new(60), findItem(detail, "HEAD").ItemLevel)
	require.Equal(t, new(62), findItem(detail, "NECK").ItemLevel)
}

func TestForeverGear_HasNoLevelForAnItemInNeitherNamespace(t *testing.T) {
	detail := signIn(t).getDetail(hunterID, "en_US")

	require.Nil(t, findItem(detail, "TRINKET_2").ItemLevel)
	require.False(t, detail.Gear.IsStale)
}

func TestForeverTalents_HasAllThreeTreesWithTheirPoints(t *testing.T) {
	trees := *signIn(t).getDetail(hunterID, "de_DE").Talents.Data

	var names []string
	var rankSums []int
	for _, tree := range trees {
		rankSum := 0
		for _, selection := range tree.Selections {
			rankSum += selection.Rank
		}
		names, rankSums = append(names, tree.Tree.Name), append(rankSums, rankSum)
	}
	require.Equal(t, []string{"Tierherrschaft", "Treffsicherheit", "Überleben"}, names)
	require.Equal(t, []int{31, 20, 0}, rankSums)
}
