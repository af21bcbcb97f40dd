package vault

import "slices"

// tallyWorld counts the period's delves, Prey hunts and weekly quests.
func (e evidence) tallyWorld() tally {
	result := e.newCounterTally(slices.Concat(e.listDelves(), e.listQuests()), func(observation *Observation) bool {
		return len(observation.Statistics) > 0
	})
	result.isIncomplete = result.isIncomplete || (!e.latest.HasQuests && len(listQuestIDs(e.rules)) > 0)
	return result
}

// listDelves leaves out a delve from before tracking began if it may have been run below the maximum level.
func (e evidence) listDelves() []Activity {
	var delves []Activity
	tierCountBeforeReset := 0
	for index, statisticIDs := range e.rules.Delves.TierStatisticIDs {
		tier := index + 1
		count, countBeforeReset := 0, 0
		for _, statisticID := range statisticIDs {
			measured := e.measureStatistic(statisticID)
			if tier <= e.rules.Delves.MaxLevelingTier {
				measured.count -= measured.beforeTracking
			}
			count, countBeforeReset = max(count, measured.count), max(countBeforeReset, measured.beforeReset)
		}
		delves = appendRepeated(delves, Activity{Grade: Grade{Level: tier}, Kind: KindDelve}, count)
		tierCountBeforeReset += countBeforeReset
	}
	// The total includes the delves of every tier counter, so only its excess is new. Its tier is unknown.
	total := e.measureStatistic(e.rules.Delves.TotalStatisticID)
	excess := total.count - total.beforeTracking - len(delves) - max(tierCountBeforeReset-total.beforeReset, 0)
	return appendRepeated(delves, Activity{Kind: KindDelve}, excess)
}

func (e evidence) measureStatistic(statisticID int) increase {
	return e.measureIncrease(func(observation *Observation) (Counter, bool) {
		counter, found := observation.Statistics[statisticID]
		return counter, found
	})
}
