package vault

import "slices"

// tallyWorld counts the period's delves, Prey hunts and weekly quests.
func (e evidence) tallyWorld() tally {
	return e.newCounterTally(slices.Concat(e.listDelves(), e.listQuests()), func(observation *Observation) bool {
		return len(observation.Statistics) > 0
	})
}

func (e evidence) listDelves() []Activity {
	var delves []Activity
	countBeforeReset := 0
	for index, statisticIDs := range e.rules.Delves.TierStatisticIDs {
		var tier increase
		for _, statisticID := range statisticIDs {
			measured := e.measureStatistic(statisticID)
			tier.count = max(tier.count, measured.count)
			tier.beforeReset = max(tier.beforeReset, measured.beforeReset)
		}
		delves = appendRepeated(delves, Activity{Grade: Grade{Level: index + 1}, Kind: KindDelve}, tier.count)
		countBeforeReset += tier.beforeReset
	}
	// The total includes the delves of every tier counter, so only its excess is new. Its tier is unknown.
	total := e.measureStatistic(e.rules.Delves.TotalStatisticID)
	return appendRepeated(delves, Activity{Kind: KindDelve}, total.count-len(delves)-countBeforeReset)
}

func (e evidence) measureStatistic(statisticID int) increase {
	return e.measureIncrease(func(observation *Observation) (Counter, bool) {
		counter, found := observation.Statistics[statisticID]
		return counter, found
	})
}

// listQuests needs no baseline: the game clears these quests at the reset, so a later logout shows only new ones.
func (e evidence) listQuests() []Activity {
	isCompleted := func(questID int) bool {
		return slices.ContainsFunc(e.logouts, func(observation *Observation) bool {
			return slices.Contains(observation.QuestIDs, questID)
		})
	}
	var quests []Activity
	for _, group := range e.rules.PreyHunts {
		for _, questID := range group.QuestIDs {
			if isCompleted(questID) {
				quests = append(quests, Activity{Grade: Grade{Level: group.Tier}, Kind: KindPrey})
			}
		}
	}
	for _, group := range e.rules.WeeklyQuests {
		if slices.ContainsFunc(group.QuestIDs, isCompleted) {
			quests = append(quests, Activity{Grade: Grade{Level: group.Tier}, Kind: KindWeeklyQuest})
		}
	}
	return quests
}
