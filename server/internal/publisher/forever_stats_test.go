package publisher

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/characterdetail"
)

func TestFetchForeverStats_MapsTheRecordedCharacters(t *testing.T) {
	for name, expected := range map[string]map[string]float64{
		recordedHunter:  {"general.health": 219, "attributes.agility": 34, "ranged.haste": 10, "spell.crit": 6},
		recordedWarrior: {"general.power": 100, "melee.crit": 11, "melee.damage": 75.7, "defense.armor": 1441},
		recordedPriest:  {"attributes.spirit": 257, "spell.spellPower": 194, "resistances.frost": 10, "resistances.fire": 0},
	} {
		t.Run(name, func(t *testing.T) {
			groups, err := newForeverSampleClient(t, name).FetchForeverStats(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			require.Subset(t, indexStatValues(groups), expected)
		})
	}
}

func TestFetchForeverStats_GivesAWarriorNoSpellStats(t *testing.T) {
	groups, err := newForeverSampleClient(t, recordedWarrior).FetchForeverStats(t.Context(), foreverTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, "Rage", groups[0].Stats[1].Name)
	require.NotContains(t, indexStatValues(groups), "spell.spellPower")
}

func TestFetchForeverStats_LeavesOutOmittedStatsAndThoseThatTheLineLacks(t *testing.T) {
	client := newFixedBodyClient(t, `{"spirit": {"base": 10, "effective": 14},
		"mastery": {"value": 0}, "versatility": 0}`)

	actual, err := client.FetchForeverStats(t.Context(), foreverTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, []characterdetail.StatGroup{{
		ID: "attributes", Stats: []characterdetail.Stat{{ID: "spirit", Format: "integer", Value: 14, Bonus: 4}},
	}}, actual)
}

func indexStatValues(groups []characterdetail.StatGroup) map[string]float64 {
	values := map[string]float64{}
	for _, group := range groups {
		for _, stat := range group.Stats {
			values[group.ID+"."+stat.ID] = stat.Value
		}
	}
	return values
}
