package characterdetail

import (
	"cmp"
	"slices"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// MythicPlus is a character's progress in the current keystone season.
type MythicPlus struct {
	Rating           *float64  `json:"rating"`
	BestRuns         []Run     `json:"bestRuns"`
	WeekRuns         []Run     `json:"weekRuns"`
	UnplayedDungeons []Dungeon `json:"unplayedDungeons"`
}

// Run is one completed Mythic+ run.
type Run struct {
	DungeonID   int     `json:"dungeonId"`
	DungeonName string  `json:"dungeonName"`
	KeyLevel    int     `json:"keyLevel"`
	Timed       bool    `json:"timed"`
	Score       float64 `json:"score"`
	DurationMS  int64   `json:"durationMs"`
	CompletedAt int64   `json:"completedAt"`
}

// Dungeon is a keystone dungeon.
type Dungeon struct {
	ID   int    `json:"id"`
	Name string `json:"name"`
}

// sameRunTolerance is how far apart two documents can date one run.
const sameRunTolerance = time.Minute

// BuildMythicPlus combines season, which is the zero value without a run this season, with the season's dungeons.
// WeekRuns holds the distinct runs of season and seenRuns that ended in week.
func BuildMythicPlus(
	season character.KeystoneSeason, seenRuns []character.KeystoneRun, dungeons []Dungeon, week game.Week,
) MythicPlus {
	bestRuns := selectBestRuns(season.Runs)
	weekRuns := selectWeekRuns(slices.Concat(season.Runs, seenRuns), week)

	unplayedDungeons := []Dungeon{}
	nameByDungeonID := make(map[int]string, len(dungeons))
	for _, dungeon := range dungeons {
		nameByDungeonID[dungeon.ID] = dungeon.Name
		isInDungeon := func(run character.KeystoneRun) bool { return run.DungeonID == dungeon.ID }
		if !slices.ContainsFunc(bestRuns, isInDungeon) && !slices.ContainsFunc(weekRuns, isInDungeon) {
			unplayedDungeons = append(unplayedDungeons, dungeon)
		}
	}
	return MythicPlus{
		Rating:           season.Rating,
		BestRuns:         convertRuns(bestRuns, nameByDungeonID),
		WeekRuns:         convertRuns(weekRuns, nameByDungeonID),
		UnplayedDungeons: unplayedDungeons,
	}
}

// selectBestRuns returns the highest-scoring run of each dungeon, highest score first.
func selectBestRuns(runs []character.KeystoneRun) []character.KeystoneRun {
	sorted := slices.SortedStableFunc(slices.Values(runs), func(a, b character.KeystoneRun) int {
		return cmp.Or(cmp.Compare(b.Score, a.Score), cmp.Compare(b.KeyLevel, a.KeyLevel))
	})
	var bestRuns []character.KeystoneRun
	seenDungeonIDs := map[int]bool{}
	for _, run := range sorted {
		if !seenDungeonIDs[run.DungeonID] {
			seenDungeonIDs[run.DungeonID] = true
			bestRuns = append(bestRuns, run)
		}
	}
	return bestRuns
}

// selectWeekRuns returns the distinct runs that ended in week, newest first. The first of two duplicates is kept.
func selectWeekRuns(runs []character.KeystoneRun, week game.Week) []character.KeystoneRun {
	var weekRuns []character.KeystoneRun
	for _, run := range runs {
		isDuplicate := slices.ContainsFunc(weekRuns, func(other character.KeystoneRun) bool {
			return other.DungeonID == run.DungeonID && other.CompletedAt.Sub(run.CompletedAt).Abs() <= sameRunTolerance
		})
		if week.Contains(run.CompletedAt) && !isDuplicate {
			weekRuns = append(weekRuns, run)
		}
	}
	slices.SortFunc(weekRuns, func(a, b character.KeystoneRun) int { return b.CompletedAt.Compare(a.CompletedAt) })
	return weekRuns
}

// convertRuns prefers the names in nameByDungeonID, because a run may have been recorded in another locale.
func convertRuns(runs []character.KeystoneRun, nameByDungeonID map[int]string) []Run {
	converted := make([]Run, len(runs))
	for index, run := range runs {
		converted[index] = Run{
			DungeonID:   run.DungeonID,
			DungeonName: cmp.Or(nameByDungeonID[run.DungeonID], run.DungeonName),
			KeyLevel:    run.KeyLevel,
			Timed:       run.Timed,
			Score:       run.Score,
			DurationMS:  run.Duration.Milliseconds(),
			CompletedAt: run.CompletedAt.UnixMilli(),
		}
	}
	return converted
}
