package vault

import (
	"time"

	"ninefold/server/internal/game"
)

const (
	// historyDuration covers the past weeks that Status.History lists.
	historyDuration = 4 * game.WeekDuration
	halfWeek        = game.WeekDuration / 2
)

// getHistoryStart returns the earliest start of a stored week that alignHistory can list.
func getHistoryStart(current game.Week) time.Time {
	return current.Start.Add(-historyDuration - halfWeek)
}

// alignHistory moves each stored week, oldest first, to the nearest past week of current's schedule, because a
// region's reset time can change. Of two that fall on one week, it keeps the higher slot count.
func alignHistory(stored []WeekSummary, current game.Week) []WeekSummary {
	history := []WeekSummary{}
	for _, week := range stored {
		start := game.GetWeek(current.Start, time.UnixMilli(week.WeekStart).Add(halfWeek)).Start
		if !start.Before(current.Start) {
			break
		}
		if last := len(history) - 1; last >= 0 && history[last].WeekStart == start.UnixMilli() {
			history[last].SlotsUnlocked = max(history[last].SlotsUnlocked, week.SlotsUnlocked)
		} else {
			history = append(history, WeekSummary{WeekStart: start.UnixMilli(), SlotsUnlocked: week.SlotsUnlocked})
		}
	}
	return history
}
