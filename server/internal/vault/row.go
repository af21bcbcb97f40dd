package vault

import (
	"cmp"
	"slices"

	"ninefold/server/internal/character"
	"ninefold/server/internal/season"
)

var difficultyRanks = map[character.Difficulty]int{
	character.DifficultyLFR:    1,
	character.DifficultyNormal: 2,
	character.DifficultyHeroic: 3,
	character.DifficultyMythic: 4,
}

func isKnownDifficulty(difficulty character.Difficulty) bool {
	return difficultyRanks[difficulty] > 0
}

// compareGrades orders by difficulty, then by level.
func compareGrades(a, b Grade) int {
	return cmp.Or(
		cmp.Compare(difficultyRanks[a.Difficulty], difficultyRanks[b.Difficulty]),
		cmp.Compare(a.Level, b.Level),
	)
}

// buildRow turns a tally into slots. editedCount is a floor: it is never added to the observed activities.
func buildRow(observed tally, editedCount int, rules season.VaultRow) Row {
	rewards := listRewardGrades(rules)
	activities := append([]Activity{}, observed.activities...)
	for index := range activities {
		activities[index].ItemLevel = getItemLevel(activities[index].Grade, rewards)
	}
	slices.SortStableFunc(activities, func(a, b Activity) int {
		return cmp.Or(
			compareGrades(b.Grade, a.Grade),
			cmp.Compare(b.CompletedAt, a.CompletedAt),
			cmp.Compare(a.SourceID, b.SourceID),
		)
	})

	row := Row{
		Count:         len(activities),
		ObservedCount: len(activities),
		Accuracy:      observed.accuracy,
		TrackedSince:  observed.trackedSince,
		IsIncomplete:  observed.isIncomplete,
		Activities:    activities,
	}
	if editedCount > row.Count {
		row.Count, row.Accuracy = editedCount, AccuracyEdited
	}
	for _, threshold := range rules.Thresholds {
		slot := Slot{Threshold: threshold, IsUnlocked: row.Count >= threshold}
		if threshold <= len(activities) {
			slot.Grade = activities[threshold-1].Grade
			slot.Upgrade = findUpgrade(activities[:threshold], rewards)
		}
		if !slot.IsUnlocked && row.RemainingCount == 0 {
			row.RemainingCount = threshold - row.Count
		}
		row.Slots = append(row.Slots, slot)
	}
	return row
}

func listRewardGrades(rules season.VaultRow) []Grade {
	grades := make([]Grade, len(rules.Rewards))
	for index, reward := range rules.Rewards {
		grades[index] = Grade{
			Difficulty: character.Difficulty(reward.Difficulty),
			Level:      reward.Level,
			ItemLevel:  reward.ItemLevel,
		}
	}
	return grades
}

// getItemLevel returns the item level of the highest reward that grade reaches, or 0 when it reaches none.
func getItemLevel(grade Grade, rewards []Grade) int {
	itemLevel := 0
	for _, reward := range rewards {
		if compareGrades(grade, reward) >= 0 {
			itemLevel = reward.ItemLevel
		}
	}
	return itemLevel
}

// findUpgrade returns the cheapest way to raise the slot that the last of best decides, or nil when there is none.
// Of the rewards that need equally few activities, it picks the highest that the character has earned this week.
func findUpgrade(best []Activity, rewards []Grade) *Upgrade {
	var upgrade *Upgrade
	for _, reward := range rewards {
		if reward.ItemLevel <= best[len(best)-1].ItemLevel {
			continue
		}
		firstBelowIndex := slices.IndexFunc(best, func(activity Activity) bool {
			return activity.ItemLevel < reward.ItemLevel
		})
		count := len(best) - firstBelowIndex
		if upgrade == nil || (count == upgrade.Count && reward.ItemLevel <= best[0].ItemLevel) {
			upgrade = &Upgrade{Grade: reward, Count: count}
		}
	}
	return upgrade
}

func (r Row) countUnlocked() int {
	count := 0
	for _, slot := range r.Slots {
		if slot.IsUnlocked {
			count++
		}
	}
	return count
}
