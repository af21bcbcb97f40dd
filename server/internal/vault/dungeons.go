package vault

import (
	"maps"
	"slices"
	"time"

	"ninefold/server/internal/character"
)

// sameRunTolerance is the largest difference between two timestamps of one run.
const sameRunTolerance = time.Minute

var (
	heroicKillGrade = Grade{Difficulty: character.DifficultyHeroic}
	// mythicKillGrade is a minimum, because the counter also advances for a keystone run that a better one hides.
	mythicKillGrade = Grade{Difficulty: character.DifficultyMythic, IsMinimum: true}
)

// tallyDungeons counts the keystone runs seen in the period, then the runs that only kill counters prove.
func (e evidence) tallyDungeons() tally {
	runs := e.listKeystoneRuns()
	var mythicRuns, heroicRuns []Activity
	for _, run := range runs {
		mythicRuns = append(mythicRuns, Activity{
			Grade:       Grade{Difficulty: character.DifficultyMythic, Level: run.KeyLevel},
			Kind:        KindKeystone,
			SourceID:    run.DungeonID,
			CompletedAt: run.CompletedAt.UnixMilli(),
			IsOverTime:  !run.Timed,
		})
	}

	mythicCount := 0
	for _, instanceID := range e.listDungeonInstanceIDs() {
		mythic, heroic := e.measureDungeon(instanceID)
		mythicCount += mythic.count
		for _, killedAt := range mythic.times {
			if !slices.ContainsFunc(runs, func(run character.KeystoneRun) bool { return isDuringRun(killedAt, run) }) {
				mythicRuns = append(mythicRuns, newDungeonActivity(mythicKillGrade, instanceID, killedAt))
			}
		}
		for _, killedAt := range heroic.times {
			heroicRuns = append(heroicRuns, newDungeonActivity(heroicKillGrade, instanceID, killedAt))
		}
		repeat := Activity{Grade: heroicKillGrade, Kind: KindDungeon, SourceID: instanceID}
		heroicRuns = appendRepeated(heroicRuns, repeat, heroic.count-len(heroic.times))
	}
	// Mythic counters include keystone runs, so only their excess over the runs above is new.
	repeat := Activity{Grade: mythicKillGrade, Kind: KindDungeon}
	mythicRuns = appendRepeated(mythicRuns, repeat, mythicCount-len(mythicRuns))

	return e.newCounterTally(slices.Concat(mythicRuns, heroicRuns), func(observation *Observation) bool {
		return len(observation.Dungeons) > 0
	})
}

// listKeystoneRuns returns each keystone run of the period once, however many observations include it.
func (e evidence) listKeystoneRuns() []character.KeystoneRun {
	var runs []character.KeystoneRun
	for _, observation := range e.logouts {
		for _, run := range observation.KeystoneRuns {
			if e.isStalePeriod(run.PeriodID) || !e.period.Contains(run.CompletedAt) || observation.isFuture(run.CompletedAt) {
				continue
			}
			isKnown := slices.ContainsFunc(runs, func(known character.KeystoneRun) bool {
				return known.DungeonID == run.DungeonID && known.CompletedAt.Sub(run.CompletedAt).Abs() <= sameRunTolerance
			})
			if !isKnown && run.KeyLevel > 0 {
				runs = append(runs, run.KeystoneRun)
			}
		}
	}
	return runs
}

func (e evidence) listDungeonInstanceIDs() []int {
	ids := slices.Clone(e.rules.DungeonInstanceIDs)
	if !e.isSeasonKnown() {
		for _, observation := range e.logouts {
			ids = slices.AppendSeq(ids, maps.Keys(observation.Dungeons))
		}
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}

// measureDungeon returns the increases of one dungeon's counters. The publisher may record a keystone run under
// both MYTHIC and MYTHIC_KEYSTONE, so mythic is the larger of the two and not their sum.
func (e evidence) measureDungeon(instanceID int) (mythic, heroic increase) {
	measureCounter := func(selectCounter func(DungeonCounters) Counter) increase {
		return e.measureIncrease(func(observation *Observation) (Counter, bool) {
			counters, found := observation.Dungeons[instanceID]
			return selectCounter(counters), found
		})
	}
	mythic = measureCounter(func(counters DungeonCounters) Counter { return counters.Mythic })
	keystone := measureCounter(func(counters DungeonCounters) Counter { return counters.Keystone })
	if keystone.count > mythic.count {
		mythic = keystone
	}
	return mythic, measureCounter(func(counters DungeonCounters) Counter { return counters.Heroic })
}

// isDuringRun covers the run's whole duration, because a group can clear enemy forces after the last boss.
func isDuringRun(instant time.Time, run character.KeystoneRun) bool {
	startedAt := run.CompletedAt.Add(-max(run.Duration, sameRunTolerance))
	return !instant.Before(startedAt) && !instant.After(run.CompletedAt.Add(sameRunTolerance))
}

func newDungeonActivity(grade Grade, instanceID int, killedAt time.Time) Activity {
	return Activity{
		Grade:       grade,
		Kind:        KindDungeon,
		SourceID:    instanceID,
		CompletedAt: killedAt.UnixMilli(),
	}
}
