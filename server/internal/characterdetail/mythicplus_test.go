package characterdetail

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

var (
	testWeek     = game.GetDefaultWeek(game.RegionEU, time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC))
	testDungeons = []Dungeon{{ID: 1, Name: "Spire"}, {ID: 2, Name: "Pit"}}
)

func newRun(dungeonID int, score float64, sinceReset time.Duration) character.KeystoneRun {
	return character.KeystoneRun{DungeonID: dungeonID, Score: score, CompletedAt: testWeek.Start.Add(sinceReset)}
}

func buildFromRuns(seasonRuns []character.KeystoneRun, seenRuns ...character.KeystoneRun) MythicPlus {
	return BuildMythicPlus(character.KeystoneSeason{Runs: seasonRuns}, seenRuns, testDungeons, testWeek)
}

func listScores(runs []Run) []float64 {
	scores := []float64{}
	for _, run := range runs {
		scores = append(scores, run.Score)
	}
	return scores
}

func TestBuildMythicPlus_KeepsTheBestRunOfEachDungeonHighestFirst(t *testing.T) {
	actual := buildFromRuns([]character.KeystoneRun{newRun(1, 300, 0), newRun(2, 340, 0), newRun(1, 320, time.Hour)})

	require.Equal(t, []float64{340, 320}, listScores(actual.BestRuns))
}

func TestBuildMythicPlus_ListsTheDungeonsWithoutARun(t *testing.T) {
	actual := buildFromRuns([]character.KeystoneRun{newRun(1, 300, 0)})

	require.Equal(t, []Dungeon{{ID: 2, Name: "Pit"}}, actual.UnplayedDungeons)
}

func TestBuildMythicPlus_LeavesRunsBeforeTheResetOutOfTheWeek(t *testing.T) {
	actual := buildFromRuns([]character.KeystoneRun{newRun(1, 300, -time.Second), newRun(2, 200, 0)})

	require.Equal(t, []float64{200}, listScores(actual.WeekRuns))
}

func TestBuildMythicPlus_ListsARunInBothSourcesOnce(t *testing.T) {
	actual := buildFromRuns([]character.KeystoneRun{newRun(1, 300, time.Hour)}, newRun(1, 300, time.Hour+time.Second))

	require.Len(t, actual.WeekRuns, 1)
}

func TestBuildMythicPlus_ListsARepeatThatOnlyTheServerSawNewestFirst(t *testing.T) {
	actual := buildFromRuns([]character.KeystoneRun{newRun(1, 300, time.Hour)}, newRun(1, 250, 2*time.Hour))

	require.Equal(t, []float64{250, 300}, listScores(actual.WeekRuns))
}

func TestBuildMythicPlus_NamesARunInTheRequestedLocale(t *testing.T) {
	run := newRun(1, 300, 0)
	run.DungeonName = "Turm"

	actual := buildFromRuns(nil, run)

	require.Equal(t, "Spire", actual.WeekRuns[0].DungeonName)
}
