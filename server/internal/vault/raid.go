package vault

import (
	"maps"
	"slices"
)

// tallyRaid counts each boss killed in the period once, at its highest difficulty.
func (e evidence) tallyRaid() tally {
	isComplete := e.latest.HasBossKills
	bosses := map[int]Activity{}
	for _, observation := range e.logouts {
		for _, kill := range observation.BossKills {
			if !e.isSeasonRaid(kill) || kill.KilledAt.Before(e.period.Start) {
				continue
			}
			if observation.isFuture(kill.KilledAt) || !isKnownDifficulty(kill.Difficulty) {
				isComplete = false
				continue
			}
			boss := Activity{
				Grade:       Grade{Difficulty: kill.Difficulty},
				Kind:        KindBoss,
				SourceID:    kill.BossID,
				CompletedAt: kill.KilledAt.UnixMilli(),
			}
			if compareGrades(boss.Grade, bosses[kill.BossID].Grade) > 0 {
				bosses[kill.BossID] = boss
			}
		}
	}

	result := tally{activities: slices.Collect(maps.Values(bosses)), accuracy: AccuracyExact}
	switch {
	case !e.isSeasonKnown():
		// "Current Season" also lists world bosses and the raids of the expansion's earlier seasons.
		result.accuracy = AccuracyEstimated
	case !isComplete:
		result.accuracy = AccuracyLowerBound
	}
	return result
}

func (e evidence) isSeasonRaid(kill BossKill) bool {
	return slices.Contains(e.rules.GetRaidIDs(), kill.RaidID) || (kill.InCurrentSeason && !e.isSeasonKnown())
}
