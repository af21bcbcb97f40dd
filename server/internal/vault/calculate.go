package vault

import (
	"slices"

	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
)

// Period is a week and the publisher's ids for it. An id is 0 when the publisher has not reported it.
type Period struct {
	game.Week
	ID       int
	SeasonID int
}

// Edits maps a row to the count that the player entered for it.
type Edits map[RowName]int

// evidence is the part of a character's observations that bears on one period.
type evidence struct {
	period Period
	rules  season.Vault
	// earlier is the newest logout that was last seen before the reset, or nil. The character may have played again
	// before the reset, so its counters are only a floor for their values at the reset.
	earlier *Observation
	// baseline is a logout from before the reset that was still the latest one after the reset, or nil.
	baseline *Observation
	// logouts holds the observations of logouts within the period, oldest first.
	logouts []*Observation
	// latest is the newest observation up to the end of the period, or nil.
	latest *Observation
}

// tally is a row's observed activities, in any order, and how far their number can be trusted.
type tally struct {
	activities   []Activity
	accuracy     Accuracy
	trackedSince int64
	// isIncomplete is true when a document of the latest logout is missing.
	isIncomplete bool
}

// Calculate returns a character's vault in period. It is a pure function, and the order of observations does not
// matter. The caller sets CharacterID and History.
func Calculate(observations []Observation, edits Edits, period Period, rules season.Vault) Status {
	facts := collectEvidence(observations, period, rules)
	raid, dungeons, world := facts.tallyRows()

	if !facts.isSeasonKnown() {
		rules.RaidRow.Rewards, rules.DungeonRow.Rewards, rules.WorldRow.Rewards = nil, nil, nil
	}
	rows := Rows{
		Raid:     buildRow(raid, edits[RowRaid], rules.RaidRow),
		Dungeons: buildRow(dungeons, edits[RowDungeons], rules.DungeonRow),
		World:    buildRow(world, edits[RowWorld], rules.WorldRow),
	}
	status := Status{
		WeekStart:       period.Start.UnixMilli(),
		WeekEnd:         period.End.UnixMilli(),
		RaidKills:       rows.Raid.Count,
		DungeonRuns:     listKeyLevels(rows.Dungeons),
		WorldActivities: rows.World.Count,
		SlotsUnlocked:   rows.Raid.countUnlocked() + rows.Dungeons.countUnlocked() + rows.World.countUnlocked(),
		Rows:            rows,
		History:         []WeekSummary{},
	}
	if facts.latest != nil && !facts.latest.LogoutAt.IsZero() {
		status.LastLogoutAt = facts.latest.getEffectiveLogout().UnixMilli()
	}
	return status
}

func collectEvidence(observations []Observation, period Period, rules season.Vault) evidence {
	sorted := slices.Clone(observations)
	slices.SortFunc(sorted, func(a, b Observation) int {
		return a.getEffectiveLogout().Compare(b.getEffectiveLogout())
	})
	facts := evidence{period: period, rules: rules}
	for index := range sorted {
		observation := &sorted[index]
		switch logoutAt := observation.getEffectiveLogout(); {
		case !logoutAt.Before(period.End):
			return facts
		case period.Contains(logoutAt):
			facts.logouts = append(facts.logouts, observation)
		case observation.ObservedAt.Before(period.Start):
			facts.earlier, facts.baseline = observation, nil
		default:
			facts.baseline = observation
		}
		facts.latest = observation
	}
	return facts
}

func (e evidence) isSeasonKnown() bool {
	return e.period.SeasonID == e.rules.SeasonID
}

// isStalePeriod reports whether the publisher dates a document to an earlier period. A periodID of 0 is unknown.
func (e evidence) isStalePeriod(periodID int) bool {
	return periodID != 0 && periodID < e.period.ID
}

func (e evidence) tallyRows() (raid, dungeons, world tally) {
	if len(e.logouts) > 0 {
		return e.tallyRaid(), e.tallyDungeons(), e.tallyWorld()
	}
	empty := tally{accuracy: AccuracyLowerBound}
	if e.baseline != nil {
		empty.accuracy = AccuracyExact
	}
	return empty, empty, empty
}

func listKeyLevels(row Row) []int {
	levels := make([]int, row.Count)
	for index, activity := range row.Activities {
		levels[index] = activity.Level
	}
	return levels
}
