package standin

import (
	"slices"
	"time"
)

// scoreBonusLevels are the key levels at which an affix adds to a run's score.
var scoreBonusLevels = []int{5, 7, 10, 12}

func (s *Server) serveKeystoneProfile(r *apiRequest, character *Character) any {
	// The period and the rating are those of the last logout, however long ago that was.
	periodStart := s.getWeek(r.region, character.LastLogoutAt).Start
	period := object{"period": object{"id": s.getPeriodID(r.region, character.LastLogoutAt)}}
	if runs := selectBestRuns(character.listKeystoneRuns(periodStart)); len(runs) > 0 {
		period["best_runs"] = buildKeystoneRuns(r, runs)
	}
	profile := object{"current_period": period}
	seasonID, seasonRuns := s.getLastPlayedSeason(character)
	if len(seasonRuns) > 0 || character.Rating > 0 {
		profile["seasons"] = []object{{"id": seasonID}}
		profile["current_mythic_rating"] = object{"rating": character.calculateRating(seasonRuns)}
	}
	return profile
}

func (s *Server) serveKeystoneSeason(r *apiRequest, character *Character) any {
	seasonID, runs := s.getLastPlayedSeason(character)
	if r.getIntParameter("season") != seasonID || len(runs) == 0 {
		return nil
	}
	// A dungeon's best over-time run is listed beside its best timed one when its key is higher.
	bestRuns := selectBestRuns(slices.DeleteFunc(slices.Clone(runs), func(run Run) bool { return run.IsOverTime }))
	for _, run := range runs {
		isSurpassed := slices.ContainsFunc(bestRuns, func(best Run) bool {
			return best.DungeonID == run.DungeonID && best.KeyLevel >= run.KeyLevel
		})
		if !isSurpassed {
			bestRuns = slices.DeleteFunc(bestRuns, func(best Run) bool {
				return best.DungeonID == run.DungeonID && best.IsOverTime
			})
			bestRuns = append(bestRuns, run)
		}
	}
	return object{
		"season": object{"id": seasonID}, "best_runs": buildKeystoneRuns(r, bestRuns),
		"mythic_rating": object{"rating": character.calculateRating(runs)},
	}
}

// getLastPlayedSeason returns the season of the last logout and the character's runs in it.
func (s *Server) getLastPlayedSeason(character *Character) (seasonID int, runs []Run) {
	start := s.getSeasonStart(character.Region)
	if character.LastLogoutAt.Before(start) {
		return s.gameData.seasonID - 1, character.listKeystoneRuns(time.Time{})
	}
	return s.gameData.seasonID, character.listKeystoneRuns(start)
}

func (c *Character) listKeystoneRuns(since time.Time) []Run {
	return slices.DeleteFunc(slices.Clone(c.Runs), func(run Run) bool {
		return run.KeyLevel == 0 || run.At.Before(since) || !c.isPublished(run.At)
	})
}

func (c *Character) calculateRating(runs []Run) float64 {
	if c.Rating > 0 {
		return c.Rating
	}
	var rating float64
	for _, run := range selectBestRuns(runs) {
		rating += run.getScore()
	}
	return rating
}

// selectBestRuns returns the run with the highest score in each dungeon.
func selectBestRuns(runs []Run) []Run {
	var bestRuns []Run
	for _, run := range runs {
		index := slices.IndexFunc(bestRuns, func(best Run) bool { return best.DungeonID == run.DungeonID })
		if index < 0 {
			bestRuns = append(bestRuns, run)
		} else if run.getScore() > bestRuns[index].getScore() {
			bestRuns[index] = run
		}
	}
	return bestRuns
}

// getTimerShare returns the duration as a part of the time limit. It varies between runs and is fixed for each.
func (run Run) getTimerShare() float64 {
	variation := float64((run.DungeonID*37+run.KeyLevel*53)%200) / 1000
	if run.IsOverTime {
		return 1.03 + variation
	}
	return 0.78 + variation
}

func (run Run) getScore() float64 {
	score := 125 + 15*float64(run.KeyLevel) + (1-run.getTimerShare())*37.5
	for _, level := range scoreBonusLevels {
		if run.KeyLevel >= level {
			score += 15
		}
	}
	if run.IsOverTime {
		score -= 15
	}
	return score
}

func buildKeystoneRuns(r *apiRequest, runs []Run) []object {
	listed := make([]object, len(runs))
	for index, run := range runs {
		dungeon, _ := findFixture(Dungeons, run.DungeonID)
		listed[index] = object{
			"completed_timestamp":      run.At.UnixMilli(),
			"duration":                 int64(float64(dungeon.TimeLimit.Milliseconds()) * run.getTimerShare()),
			"keystone_level":           run.KeyLevel,
			"is_completed_within_time": !run.IsOverTime,
			"dungeon":                  r.buildReference(namespaceDynamic, "mythic-keystone/dungeon", run.DungeonID, dungeon.Name),
			"mythic_rating":            object{"rating": run.getScore()},
		}
	}
	return listed
}
