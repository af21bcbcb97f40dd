package vault

import (
	"slices"

	"ninefold/server/internal/season"
)

// listQuests returns the period's Prey hunts and weekly quests.
func (e evidence) listQuests() []Activity {
	completedIDs := e.listCompletedQuestIDs()
	var quests []Activity
	for _, group := range e.rules.PreyHunts {
		hunt := Activity{Grade: Grade{Level: group.Tier}, Kind: KindPrey}
		quests = appendRepeated(quests, hunt, countCompleted(group, completedIDs))
	}
	for _, group := range e.rules.WeeklyQuests {
		if countCompleted(group, completedIDs) > 0 {
			quests = append(quests, Activity{Grade: Grade{Level: group.Tier}, Kind: KindWeeklyQuest})
		}
	}
	return quests
}

// listCompletedQuestIDs returns the quests that the period's logouts list. Quests have no timestamp, but the game
// clears them at the reset, so they are this period's unless the list is evidently last week's.
func (e evidence) listCompletedQuestIDs() []int {
	unclearedIDs := e.listBaselineQuestIDs()
	var completedIDs []int
	for _, observation := range e.logouts {
		if !observation.HasQuests || e.isStalePeriod(observation.PeriodID) {
			continue
		}
		isCleared := slices.ContainsFunc(unclearedIDs, func(id int) bool { return !slices.Contains(observation.QuestIDs, id) })
		if isCleared {
			unclearedIDs = nil
		}
		for _, id := range observation.QuestIDs {
			if !slices.Contains(unclearedIDs, id) {
				completedIDs = append(completedIDs, id)
			}
		}
	}
	return completedIDs
}

// listBaselineQuestIDs returns the baseline's quests if they include a Prey hunt. Players repeat the same weekly
// quests, but seldom the same hunts, so only such a list shows by recurring in full that it was not cleared.
func (e evidence) listBaselineQuestIDs() []int {
	if e.baseline == nil {
		return nil
	}
	for _, group := range e.rules.PreyHunts {
		if countCompleted(group, e.baseline.QuestIDs) > 0 {
			return e.baseline.QuestIDs
		}
	}
	return nil
}

func countCompleted(group season.QuestGroup, completedIDs []int) int {
	count := 0
	for _, id := range group.QuestIDs {
		if slices.Contains(completedIDs, id) {
			count++
		}
	}
	return count
}
