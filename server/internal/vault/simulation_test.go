package vault_test

import (
	"flag"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ninefold/server/internal/character"
	"ninefold/server/internal/season"
	"ninefold/server/internal/vault"
)

// docs/vault.md states these assumptions and the results.
const (
	simulationSeed       = 1
	maxDungeonRunCount   = 12
	maxDelveCount        = 10
	maxBossKillCount     = 8
	maxPreyHuntCount     = 2
	maxLogoutCount       = 7
	maxCrossResetCount   = 3
	maxLastSessionCount  = 8
	missedPollRate       = 0.10
	crossResetRate       = 0.02
	activityIntervalHour = 0.6
)

var simulatedWeekCount = flag.Int("weeks", 1000, "number of character-weeks that TestSimulation plays")

// rowCounts holds the activity counts of the raid, dungeon and world rows.
type rowCounts [3]int

type simulatedWeek struct {
	hasBaseline bool
	expected    rowCounts
	actual      vault.Status
	// simple is what the last raid timestamps and current_period.best_runs give.
	simple rowCounts
}

// weekSimulator plays one character-week and records what really happened.
type weekSimulator struct {
	*player
	random       *rand.Rand
	expected     rowCounts
	killedBosses map[int]bool
}

type playActivity func(completedAt time.Time)

func (s *weekSimulator) countActivity(rowIndex int, completedAt time.Time) {
	if !completedAt.Before(reset) {
		s.expected[rowIndex]++
	}
}

func (s *weekSimulator) playBoss(killedAt time.Time) {
	bossIndex := s.random.IntN(len(s.rules.Raids[0].BossIDs))
	s.killBoss(bossIndex, []character.Difficulty{lfr, normal, heroic, mythic}[s.random.IntN(4)], killedAt)
	if !killedAt.Before(reset) {
		s.killedBosses[bossIndex] = true
		s.expected[0] = len(s.killedBosses)
	}
}

func (s *weekSimulator) playDungeon(completedAt time.Time) {
	dungeonIndex := s.random.IntN(len(s.rules.DungeonInstanceIDs))
	switch s.random.IntN(10) {
	case 0:
		s.runDungeon(dungeonIndex, heroic, completedAt)
	case 1:
		s.runDungeon(dungeonIndex, mythic, completedAt)
	default:
		s.runKeystone(dungeonIndex, 2+s.random.IntN(13), completedAt).Timed = s.random.IntN(5) > 0
	}
	s.countActivity(1, completedAt)
}

func (s *weekSimulator) playDelve(completedAt time.Time) {
	// Players stay near one tier, which hides the most repeats behind one timestamp.
	s.runDelve(7+s.random.IntN(2), completedAt)
	s.countActivity(2, completedAt)
}

func (s *weekSimulator) playPreyHunt(completedAt time.Time) {
	openIDs := slices.DeleteFunc(slices.Clone(s.rules.PreyHunts[0].QuestIDs), func(questID int) bool {
		previousAt, isCompleted := s.questTimes[questID]
		return isCompleted && getWeekIndex(previousAt) == getWeekIndex(completedAt)
	})
	s.questTimes[openIDs[s.random.IntN(len(openIDs))]] = completedAt
	s.countActivity(2, completedAt)
}

// planSessions spreads the week's activities over 1 to maxLogoutCount sessions, in random order.
func (s *weekSimulator) planSessions() [][]playActivity {
	activities := slices.Concat(
		slices.Repeat([]playActivity{s.playBoss}, s.random.IntN(maxBossKillCount+1)),
		slices.Repeat([]playActivity{s.playDungeon}, s.random.IntN(maxDungeonRunCount+1)),
		slices.Repeat([]playActivity{s.playDelve}, s.random.IntN(maxDelveCount+1)),
		slices.Repeat([]playActivity{s.playPreyHunt}, s.random.IntN(maxPreyHuntCount+1)),
	)
	sessions := make([][]playActivity, 1+s.random.IntN(maxLogoutCount))
	for _, activityIndex := range s.random.Perm(len(activities)) {
		sessionIndex := s.random.IntN(len(sessions))
		sessions[sessionIndex] = append(sessions[sessionIndex], activities[activityIndex])
	}
	return sessions
}

// playLastWeek plays the previous week's last session. When its poll is missed, the stored counters are outdated.
func (s *weekSimulator) playLastWeek() {
	for index := range s.random.IntN(maxLastSessionCount + 1) {
		s.drawActivity()(atHour(-20 + activityIntervalHour*float64(index)))
	}
	s.logOut(atHour(-10))
	s.tryPoll(atHour(-9))
}

func (s *weekSimulator) drawActivity() playActivity {
	return []playActivity{s.playBoss, s.playDungeon, s.playDelve, s.playPreyHunt}[s.random.IntN(4)]
}

// playBeforeReset starts the first session early: the publisher shows these activities only after the reset.
func (s *weekSimulator) playBeforeReset() {
	for index := 1 + s.random.IntN(maxCrossResetCount); index > 0; index-- {
		s.drawActivity()(atHour(-activityIntervalHour * float64(index)))
	}
}

// tryPoll polls unless this poll is one of the missed ones, and reports whether it did.
func (s *weekSimulator) tryPoll(polledAt time.Time) bool {
	if s.random.Float64() < missedPollRate {
		return false
	}
	s.poll(polledAt)
	return true
}

func simulateWeek(random *rand.Rand, rules season.Vault) simulatedWeek {
	s := &weekSimulator{player: newVeteran(rules), random: random, killedBosses: map[int]bool{}}
	s.poll(atHour(-23))
	s.playLastWeek()
	if random.Float64() < crossResetRate {
		s.playBeforeReset()
	}
	hasBaseline := s.tryPoll(atHour(0.1))

	for day, session := range s.planSessions() {
		hour := float64(24 * day)
		for _, play := range session {
			hour += activityIntervalHour
			play(atHour(hour))
		}
		s.logOut(atHour(hour + 0.2))
		s.tryPoll(atHour(hour + 0.5))
	}
	// The player opens the app, which refreshes the character.
	s.poll(atHour(167))

	return simulatedWeek{hasBaseline: hasBaseline, expected: s.expected, actual: s.calculate(nil), simple: s.countSimple()}
}

// countSimple applies the simple method to the last logout's documents.
func (s *weekSimulator) countSimple() rowCounts {
	bossIDs := map[int]bool{}
	for _, mode := range s.published.Raids.Value[0].Modes {
		for _, encounter := range mode.Encounters {
			if !encounter.LastKillAt.Before(reset) {
				bossIDs[encounter.ID] = true
			}
		}
	}
	return rowCounts{len(bossIDs), len(s.published.KeystoneProfile.Value.Runs), 0}
}

func simulateWeeks(t *testing.T) []simulatedWeek {
	rules := loadRules(t)
	random := rand.New(rand.NewPCG(simulationSeed, 0))
	weeks := make([]simulatedWeek, *simulatedWeekCount)
	for index := range weeks {
		weeks[index] = simulateWeek(random, rules)
	}
	return weeks
}

func (w simulatedWeek) listRows() []vault.Row {
	return []vault.Row{w.actual.Rows.Raid, w.actual.Rows.Dungeons, w.actual.Rows.World}
}

func (w simulatedWeek) getActualCounts() rowCounts {
	return rowCounts{w.actual.RaidKills, len(w.actual.DungeonRuns), w.actual.WorldActivities}
}

// countSlots uses literal thresholds, so that the expected values do not depend on the code under test.
func countSlots(counts rowCounts) (slotCounts rowCounts) {
	for rowIndex, thresholds := range [3][3]int{{2, 4, 6}, {1, 4, 8}, {2, 4, 8}} {
		for _, threshold := range thresholds {
			if counts[rowIndex] >= threshold {
				slotCounts[rowIndex]++
			}
		}
	}
	return slotCounts
}

// errorCounts counts the weeks with a wrong slot count: in each row, and in any row.
type errorCounts struct {
	Rows   rowCounts
	AnyRow int
}

func (e *errorCounts) add(expected, actual rowCounts) {
	expectedSlots, actualSlots := countSlots(expected), countSlots(actual)
	for rowIndex := range expectedSlots {
		if expectedSlots[rowIndex] != actualSlots[rowIndex] {
			e.Rows[rowIndex]++
		}
	}
	if expectedSlots != actualSlots {
		e.AnyRow++
	}
}

func countErrors(t *testing.T, label string, weeks []simulatedWeek) (ours, simple errorCounts) {
	for _, week := range weeks {
		ours.add(week.expected, week.getActualCounts())
		simple.add(week.expected, week.simple)
	}
	t.Logf("%s, %d weeks: wrong with our method %+v, with the simple method %+v", label, len(weeks), ours, simple)
	return ours, simple
}

func TestSimulation(t *testing.T) {
	weeks := simulateWeeks(t)
	selectWeeks := func(hasBaseline bool) []simulatedWeek {
		return slices.DeleteFunc(slices.Clone(weeks), func(week simulatedWeek) bool { return week.hasBaseline != hasBaseline })
	}

	t.Run("99% of weeks with a baseline have the right slot count in every row", func(t *testing.T) {
		baselineWeeks := selectWeeks(true)
		ours, _ := countErrors(t, "with a baseline", baselineWeeks)

		assert.LessOrEqual(t, float64(ours.AnyRow)/float64(len(baselineWeeks)), 0.01)
	})

	t.Run("weeks without a baseline have fewer errors than the simple method", func(t *testing.T) {
		ours, simple := countErrors(t, "without a baseline", selectWeeks(false))

		assert.Less(t, ours.AnyRow, simple.AnyRow)
	})

	t.Run("the error rate is at most half that of the simple method", func(t *testing.T) {
		ours, simple := countErrors(t, "overall", weeks)

		assert.LessOrEqual(t, 2*ours.AnyRow, simple.AnyRow)
		assert.LessOrEqual(t, 2*ours.Rows[1], simple.Rows[1], "dungeon row alone")
	})

	t.Run("a row marked exact is never wrong", func(t *testing.T) {
		for weekIndex, week := range weeks {
			for rowIndex, row := range week.listRows() {
				if row.Accuracy == vault.AccuracyExact {
					assert.Equal(t, week.expected[rowIndex], row.Count, "week %d, row %d", weekIndex, rowIndex)
				}
			}
		}
	})

	t.Run("a lower bound is never too high", func(t *testing.T) {
		for weekIndex, week := range weeks {
			for rowIndex, row := range week.listRows() {
				if row.Accuracy == vault.AccuracyLowerBound {
					assert.LessOrEqual(t, row.Count, week.expected[rowIndex], "week %d, row %d", weekIndex, rowIndex)
				}
			}
		}
	})
}
