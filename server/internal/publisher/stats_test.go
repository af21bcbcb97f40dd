package publisher

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/characterdetail"
)

func TestFetchTotals_MapsTheRecordedStatistics(t *testing.T) {
	client := newProfileSampleClient(t, "/statistics", "character-statistics.json")

	actual, err := client.FetchTotals(t.Context(), retailTestAddress)

	require.NoError(t, err)
	require.Equal(t, characterdetail.Totals{
		PrimaryStat: "strength", Strength: 355, Agility: 57, Intellect: 161, Stamina: 2618,
		Crit:        characterdetail.SecondaryStat{Percent: 18.26, Rating: 149},
		Haste:       characterdetail.SecondaryStat{Percent: 12.98, Rating: 151},
		Mastery:     characterdetail.SecondaryStat{Percent: 17.57, Rating: 61},
		Versatility: characterdetail.SecondaryStat{Percent: 5.82, Rating: 83},
	}, actual)
}

func TestFetchTotals_UsesSpellCritForAnIntellectCharacter(t *testing.T) {
	client := newFixedBodyClient(t, `{"intellect": {"effective": 900}, "agility": {"effective": 50},
		"melee_crit": {"value": 5}, "spell_crit": {"value": 20}}`)

	actual, err := client.FetchTotals(t.Context(), retailTestAddress)

	require.NoError(t, err)
	require.Equal(t, "intellect", actual.PrimaryStat)
	require.InDelta(t, 20, actual.Crit.Percent, 0)
}

func TestFetchTotals_AcceptsTheOlderRatingField(t *testing.T) {
	client := newFixedBodyClient(t, `{"mastery": {"value": 30, "rating": 412}}`)

	actual, err := client.FetchTotals(t.Context(), retailTestAddress)

	require.NoError(t, err)
	require.Equal(t, characterdetail.SecondaryStat{Percent: 30, Rating: 412}, actual.Mastery)
}
