package vault_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/vault"
)

func listAccuracies(status vault.Status) []vault.Accuracy {
	return []vault.Accuracy{status.Rows.Raid.Accuracy, status.Rows.Dungeons.Accuracy, status.Rows.World.Accuracy}
}

// newPlayerWithKeys returns a player who ran one keystone per level, each in another dungeon.
func newPlayerWithKeys(t *testing.T, keyLevels ...int) *player {
	p := newPlayerWithBaseline(t)
	for index, keyLevel := range keyLevels {
		p.runKeystone(index, keyLevel, atHour(float64(1+index)))
	}
	p.logOutAndPoll(atHour(10))
	return p
}

func TestCalculate_UnlocksFiveSlotsForFiveBossesAndEightRuns(t *testing.T) {
	p := newPlayerWithKeys(t, 12, 11, 10, 10, 10, 10, 10, 10)
	for bossIndex := range 5 {
		p.killBoss(bossIndex, heroic, atHour(11))
	}
	p.logOutAndPoll(atHour(12))

	assert.Equal(t, 5, p.calculate(nil).SlotsUnlocked)
}

func TestCalculate_ReportsExactZeroWithoutLogoutSinceReset(t *testing.T) {
	status := newPlayerWithBaseline(t).calculate(nil)

	assert.Equal(t, 0, status.SlotsUnlocked)
	assert.Equal(t, []vault.Accuracy{"exact", "exact", "exact"}, listAccuracies(status))
}

func TestCalculate_ReportsLowerBoundUntilCheckedAfterReset(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.poll(atHour(-1))

	assert.Equal(t, []vault.Accuracy{"lowerBound", "lowerBound", "lowerBound"}, listAccuracies(p.calculate(nil)))
}

func TestCalculate_MarksOnlyRaidRowExactAfterAnyPlay(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.logOutAndPoll(atHour(1))

	assert.Equal(t, []vault.Accuracy{"exact", "estimated", "estimated"}, listAccuracies(p.calculate(nil)))
}

func TestCalculate_CountsActivitiesFromTheResetOn(t *testing.T) {
	resets := map[game.Region]time.Time{
		game.RegionUS: time.Date(2027, time.January, 5, 15, 0, 0, 0, time.UTC),
		game.RegionEU: time.Date(2027, time.January, 6, 4, 0, 0, 0, time.UTC),
		game.RegionKR: time.Date(2027, time.January, 7, 23, 0, 0, 0, time.UTC),
		game.RegionTW: time.Date(2027, time.January, 5, 15, 0, 0, 0, time.UTC),
	}
	for region, regionReset := range resets {
		for offset, expectedCount := range map[time.Duration]int{-time.Second: 0, 0: 1, time.Second: 1} {
			t.Run(fmt.Sprintf("%s at %s", region, offset), func(t *testing.T) {
				p := newPlayer(loadRules(t))
				p.period = vault.Period{Week: game.GetDefaultWeek(region, regionReset), SeasonID: p.rules.SeasonID}
				p.killBoss(0, normal, regionReset.Add(offset))
				p.runKeystone(0, 5, regionReset.Add(offset))
				p.runDelve(8, regionReset.Add(offset))
				p.logOutAndPoll(regionReset.Add(time.Hour))

				status := p.calculate(nil)

				assert.Equal(t, expectedCount, status.RaidKills)
				assert.Len(t, status.DungeonRuns, expectedCount)
				assert.Equal(t, expectedCount, status.WorldActivities)
			})
		}
	}
}

func TestCalculate_IgnoresTimestampsInTheFuture(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.killBoss(0, normal, atHour(50))
	p.runKeystone(0, 5, atHour(50))
	p.runDelve(8, atHour(50))
	p.logOutAndPoll(atHour(1))

	status := p.calculate(nil)

	assert.Zero(t, status.RaidKills+len(status.DungeonRuns)+status.WorldActivities)
}

func TestCalculate_ReportsActivitiesThatNextSlotNeeds(t *testing.T) {
	assert.Equal(t, 3, newPlayerWithKeys(t, 2, 2, 2, 2, 2).calculate(nil).Rows.Dungeons.RemainingCount)
}

func TestCalculate_SuggestsUpgrade(t *testing.T) {
	newUpgrade := func(count, keyLevel, itemLevel int) *vault.Upgrade {
		return &vault.Upgrade{Count: count, Grade: vault.Grade{Difficulty: mythic, Level: keyLevel, ItemLevel: itemLevel}}
	}
	cases := map[string]struct {
		keyLevels []int
		expected  *vault.Upgrade
	}{
		"at the best level that one run reaches": {[]int{10, 10, 10, 2}, newUpgrade(1, 10, 318)},
		"at the level that needs fewest runs":    {[]int{10, 6, 6, 2}, newUpgrade(1, 6, 311)},
		"one step above the week's best":         {[]int{2, 2, 2, 2}, newUpgrade(4, 4, 308)},
		"never for the highest reward":           {[]int{10, 10, 10, 10}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			status := newPlayerWithKeys(t, testCase.keyLevels...).calculate(nil)

			assert.Equal(t, testCase.expected, status.Rows.Dungeons.Slots[1].Upgrade)
		})
	}
}

func TestCalculate_RaisesCountToEdit(t *testing.T) {
	status := newPlayerWithKeys(t, 10).calculate(vault.Edits{vault.RowDungeons: 4})

	assert.Equal(t, []int{10, 0, 0, 0}, status.DungeonRuns)
	assert.Equal(t, vault.AccuracyEdited, status.Rows.Dungeons.Accuracy)
	assert.Equal(t, vault.Slot{Threshold: 4, IsUnlocked: true}, status.Rows.Dungeons.Slots[1])
}

func TestCalculate_DoesNotAddEditToObservations(t *testing.T) {
	row := newPlayerWithKeys(t, 10, 10, 10).calculate(vault.Edits{vault.RowDungeons: 2}).Rows.Dungeons

	assert.Equal(t, 3, row.Count)
	assert.Equal(t, vault.AccuracyEstimated, row.Accuracy)
}

func TestCalculate_CountsSlotsWithoutItemLevelsInUnknownSeason(t *testing.T) {
	p := newPlayerWithKeys(t, 5)
	p.period.SeasonID++

	slot := p.calculate(nil).Rows.Dungeons.Slots[0]

	assert.Equal(t, vault.Slot{Threshold: 1, IsUnlocked: true, Grade: vault.Grade{Difficulty: mythic, Level: 5}}, slot)
}

func TestCalculate_EstimatesFromCurrentSeasonInstancesInUnknownSeason(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.period.SeasonID++
	recordKill(p.raidKills, killKey{instanceID: 1400, bossID: 1, difficulty: normal}, atHour(1))
	recordKill(p.dungeonKills, killKey{instanceID: 1401, bossID: 2, difficulty: heroic}, atHour(2))
	p.logOutAndPoll(atHour(3))

	status := p.calculate(nil)

	assert.Equal(t, 1, status.RaidKills)
	assert.Equal(t, vault.AccuracyEstimated, status.Rows.Raid.Accuracy)
	assert.Len(t, status.DungeonRuns, 1)
}

func TestCalculate_StaysInRangeForArbitraryObservations(t *testing.T) {
	p := newPlayer(loadRules(t))
	times := rapid.Map(rapid.Float64Range(-400, 400), atHour)
	counters := rapid.Custom(func(t *rapid.T) vault.Counter {
		return vault.Counter{Quantity: rapid.Int().Draw(t, "quantity"), UpdatedAt: times.Draw(t, "updatedAt")}
	})
	kills := rapid.Custom(func(t *rapid.T) vault.BossKill {
		return vault.BossKill{
			RaidID:     rapid.SampledFrom([]int{p.rules.Raids[0].ID, -1}).Draw(t, "raidID"),
			BossID:     rapid.Int().Draw(t, "bossID"),
			Difficulty: rapid.SampledFrom([]character.Difficulty{lfr, mythic, "", "STORY"}).Draw(t, "difficulty"),
			KilledAt:   times.Draw(t, "killedAt"),
		}
	})
	observations := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) vault.Observation {
		run := character.KeystoneRun{KeyLevel: rapid.Int().Draw(t, "keyLevel"), CompletedAt: times.Draw(t, "completedAt")}
		return vault.Observation{
			LogoutAt:        times.Draw(t, "logoutAt"),
			FirstObservedAt: times.Draw(t, "firstObservedAt"),
			ObservedAt:      times.Draw(t, "observedAt"),
			BossKills:       rapid.SliceOf(kills).Draw(t, "bossKills"),
			KeystoneRuns:    []vault.KeystoneRun{{KeystoneRun: run}},
			Dungeons:        map[int]vault.DungeonCounters{p.rules.DungeonInstanceIDs[0]: {Mythic: counters.Draw(t, "mythic")}},
			Statistics:      map[int]vault.Counter{p.rules.Delves.TotalStatisticID: counters.Draw(t, "delves")},
		}
	}), 0, 8)

	rapid.Check(t, func(t *rapid.T) {
		edits := vault.Edits{vault.RowWorld: rapid.IntRange(-8, 8).Draw(t, "edit")}

		status := vault.Calculate(observations.Draw(t, "observations"), edits, p.period, p.rules)

		require.Contains(t, []int{0, 1, 2, 3, 4, 5, 6, 7, 8, 9}, status.SlotsUnlocked)
		for _, row := range []vault.Row{status.Rows.Raid, status.Rows.Dungeons, status.Rows.World} {
			require.GreaterOrEqual(t, row.Count, len(row.Activities))
			require.GreaterOrEqual(t, row.RemainingCount, 0)
		}
		for _, keyLevel := range status.DungeonRuns {
			require.GreaterOrEqual(t, keyLevel, 0)
		}
	})
}
