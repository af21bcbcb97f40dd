package characterdetail

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/gamedata"
)

const abyssID = 1320

func newAbyss() Raid {
	return NewSeasonRaid(gamedata.Instance{
		ID: abyssID, Name: "Abyss", Bosses: []gamedata.Named{{ID: 1, Name: "First"}, {ID: 2, Name: "Last"}},
		Difficulties: []string{"MYTHIC", "NORMAL", "STORY"},
	})
}

func newKilledInstance(id, expansionID int, difficulty character.Difficulty) character.Instance {
	encounter := character.Encounter{ID: 2, Name: "Last", KillCount: 3, LastKillAt: time.UnixMilli(5000)}
	return character.Instance{
		ID: id, Name: "Recorded", ExpansionID: expansionID,
		Modes: []character.Mode{{Difficulty: difficulty, BossCount: 2, Encounters: []character.Encounter{encounter}}},
	}
}

func buildWithAbyss(instances ...character.Instance) []Raid {
	return BuildRaids([]int{abyssID}, []Raid{newAbyss()}, instances)
}

func TestBuildRaids_ListsASeasonRaidWithoutAKill(t *testing.T) {
	actual := buildWithAbyss()

	require.Equal(t, []RaidProgress{{Difficulty: "NORMAL", Total: 2}, {Difficulty: "MYTHIC", Total: 2}}, actual[0].Progress)
}

func TestBuildRaids_CountsKillsOnTheirDifficulty(t *testing.T) {
	actual := buildWithAbyss(newKilledInstance(abyssID, 516, "NORMAL"))

	require.Equal(t, []RaidProgress{
		{Difficulty: "NORMAL", Killed: 1, Total: 2}, {Difficulty: "MYTHIC", Total: 2},
	}, actual[0].Progress)
}

func TestBuildRaids_ListsBossesInJournalOrderWithTheirKills(t *testing.T) {
	actual := buildWithAbyss(newKilledInstance(abyssID, 516, "NORMAL"))

	require.Equal(t, []Boss{
		{ID: 1, Name: "First", Kills: []BossKill{}},
		{ID: 2, Name: "Last", Kills: []BossKill{{Difficulty: "NORMAL", KillCount: 3, LastKillAt: 5000}}},
	}, actual[0].Bosses)
}

func TestBuildRaids_PutsThisSeasonFirstAndThenTheNewest(t *testing.T) {
	actual := buildWithAbyss(
		newKilledInstance(700, 68, "NORMAL"), newKilledInstance(1307, 516, "NORMAL"), newKilledInstance(1314, 516, "NORMAL"))

	require.Equal(t, []int{abyssID, 1314, 1307, 700}, []int{actual[0].RaidID, actual[1].RaidID, actual[2].RaidID, actual[3].RaidID})
}

func TestBuildRaids_KeepsAnUnknownDifficultyBelowTheKnownOnes(t *testing.T) {
	actual := buildWithAbyss(newKilledInstance(abyssID, 516, "FUTURE"))

	require.Equal(t, RaidProgress{Difficulty: "FUTURE", Killed: 1, Total: 2}, actual[0].Progress[0])
}

func TestBuildRaids_BuildsASeasonRaidFromItsKillsWithoutTheJournal(t *testing.T) {
	actual := BuildRaids([]int{1317, abyssID}, nil, []character.Instance{newKilledInstance(abyssID, 516, "HEROIC")})

	require.Len(t, actual, 1)
	require.Equal(t, "Recorded", actual[0].Name)
	require.True(t, actual[0].IsCurrentSeason)
}
