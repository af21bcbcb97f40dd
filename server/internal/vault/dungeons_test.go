package vault_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ninefold/server/internal/character"
	"ninefold/server/internal/vault"
)

func TestCalculate_CountsOverTimeKeys(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 5, atHour(1))
	p.runKeystone(1, 4, atHour(2))
	p.runKeystone(2, 2, atHour(3))
	p.runKeystone(3, 6, atHour(4)).Timed = false
	p.logOutAndPoll(atHour(5))

	status := p.calculate(nil)

	assert.Equal(t, 2, status.SlotsUnlocked)
	assert.Equal(t, 6, status.Rows.Dungeons.Slots[0].Level)
	assert.Equal(t, 2, status.Rows.Dungeons.Slots[1].Level)
}

func TestCalculate_CountsRunSeenAtTwoLogoutsOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 10, atHour(1))
	p.logOutAndPoll(atHour(2))
	p.logOutAndPoll(atHour(3))

	assert.Equal(t, []int{10}, p.calculate(nil).DungeonRuns)
}

func TestCalculate_CountsRunListedSecondsApartInPeriodAndSeasonOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	seasonRun := *p.runKeystone(0, 10, atHour(1))
	seasonRun.CompletedAt = seasonRun.CompletedAt.Add(30 * time.Second)
	p.logOut(atHour(2))
	p.published.KeystoneSeason.Value.Runs = []character.KeystoneRun{seasonRun}
	p.poll(atHour(3))

	assert.Equal(t, []int{10}, p.calculate(nil).DungeonRuns)
}

func TestCalculate_KeepsRunThatBetterOneReplaced(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 8, atHour(1))
	p.logOutAndPoll(atHour(2))
	p.runKeystone(0, 10, atHour(3))
	p.logOutAndPoll(atHour(4))

	assert.Equal(t, []int{10, 8}, p.calculate(nil).DungeonRuns)
}

func TestCalculate_CountsHiddenRepeatsFromKillCounter(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 10, atHour(1))
	p.runKeystone(0, 9, atHour(2))
	p.runKeystone(0, 8, atHour(3))
	p.logOutAndPoll(atHour(4))

	status := p.calculate(nil)

	assert.Equal(t, []int{10, 0, 0}, status.DungeonRuns)
	assert.Equal(t, vault.AccuracyEstimated, status.Rows.Dungeons.Accuracy)
}

func TestCalculate_MarksSlotFromMythicCounterAsMinimum(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runDungeon(0, mythic, atHour(1))
	p.logOutAndPoll(atHour(2))

	slot := p.calculate(nil).Rows.Dungeons.Slots[0]

	assert.Equal(t, 302, slot.ItemLevel)
	assert.True(t, slot.IsMinimum)
}

func TestCalculate_CountsHeroicRunsAndNotNormalRuns(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runDungeon(0, heroic, atHour(1))
	p.runDungeon(0, heroic, atHour(2))
	p.runDungeon(0, normal, atHour(3))
	p.logOutAndPoll(atHour(4))

	assert.Equal(t, 2, p.calculate(nil).Rows.Dungeons.Count)
}

func TestCalculate_CountsRunRecordedUnderBothMythicCountersOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 10, atHour(1))
	p.runDungeon(0, character.DifficultyKeystone, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, []int{10}, p.calculate(nil).DungeonRuns)
}

func TestCalculate_CountsRunCompletedMinutesAfterLastBossOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runKeystone(0, 10, atHour(1)).CompletedAt = atHour(1.1)
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, []int{10}, p.calculate(nil).DungeonRuns)
}

func TestCalculate_IgnoresDungeonOutsideTheSeason(t *testing.T) {
	p := newPlayerWithBaseline(t)
	recordKill(p.dungeonKills, killKey{instanceID: 63, bossID: 1, difficulty: heroic}, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Empty(t, p.calculate(nil).DungeonRuns)
}

func TestCalculate_IgnoresRunsOfStalePeriod(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.logOut(atHour(2))
	p.published.KeystoneProfile.Value = character.KeystoneProfile{
		PeriodID: periodID - 1,
		Runs:     []character.KeystoneRun{{KeyLevel: 10, CompletedAt: atHour(1)}},
	}
	p.poll(atHour(3))

	assert.Empty(t, p.calculate(nil).DungeonRuns)
}

func TestCalculate_CountsOneRunPerKillTimestampWithoutBaseline(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.runDungeon(0, heroic, atHour(1))
	p.runDungeon(0, heroic, atHour(2))
	p.runKeystone(1, 4, atHour(3))
	p.logOutAndPoll(atHour(4))

	status := p.calculate(nil)

	assert.Equal(t, []int{4, 0}, status.DungeonRuns)
	assert.Equal(t, vault.AccuracyLowerBound, status.Rows.Dungeons.Accuracy)
}
