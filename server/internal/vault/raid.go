package vault

import (
	"maps"
	"slices"
)

// tallyRaid counts each boss killed in the period once, at its highest difficulty.
func (e evidence) tallyRaid() tally {
	// A stale period under a logout of this week means that the documents lag behind the summary.
	isIncomplete := !e.latest.HasBossKills || e.isStalePeriod(e.latest.PeriodID)
	hasInvalidKill := false
	bosses := map[int]Activity{}
	for _, observation := range e.logouts {
		for _, kill := range observation.BossKills {
			if !e.isSeasonRaid(kill) || kill.KilledAt.Before(e.period.Start) {
				continue
			}
			if observation.isFuture(kill.KilledAt) || !isKnownDifficulty(kill.Difficulty) {
				hasInvalidKill = true
				continue
			}
			boss := Activity{
				Grade:       Grade{Difficulty: kill.Difficulty},
				Kind:        KindBoss,
				SourceID:    kill.BossID,
				CompletedAt: kill.KilledAt.UnixMilli(),
			}
			if e.period.Contains(kill.KilledAt) && compareGrades(boss.Grade, bosses[kill.BossID].Grade) > 0 {
				bosses[kill.BossID] = boss
			}
		}
	}

	result := tally{activities: slices.Collect(maps.Values(bosses)), accuracy: AccuracyExact, isIncomplete: isIncomplete}
	switch {
	case !e.isSeasonKnown():
		// "Current Season" also lists world bosses and the raids of the expansion's earlier seasons.
		result.accuracy = AccuracyEstimated
	case isIncomplete || hasInvalidKill:
		result.accuracy = AccuracyLowerBound
	}
	return result
}

func (e evidence) isSeasonRaid(kill BossKill) bool {
	return slices.Contains(e.rules.GetRaidIDs(), kill.RaidID) || (kill.InCurrentSeason && !e.isSeasonKnown())
}
