package vault_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ninefold/server/internal/character"
	"ninefold/server/internal/vault"
)

func TestCalculate_CountsDelvesWithTiersAgainstBaseline(t *testing.T) {
	p := newPlayerWithBaseline(t)
	for index, tier := range []int{8, 8, 8, 6} {
		p.runDelve(tier, atHour(float64(1+index)))
	}
	p.logOutAndPoll(atHour(5))

	row := p.calculate(nil).Rows.World

	assert.Equal(t, []int{305, 295, 0}, listItemLevels(row))
	assert.Equal(t, vault.AccuracyEstimated, row.Accuracy)
}

func TestCalculate_CountsDelveRecordedInBothTierCountersOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runDelve(8, atHour(1))
	p.increaseStatistic(p.rules.Delves.TierStatisticIDs[7][1], atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_CountsDelveThatOnlyTheTotalRecords(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.increaseStatistic(p.rules.Delves.TotalStatisticID, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, []vault.Activity{{Kind: vault.KindDelve}}, p.calculate(nil).Rows.World.Activities)
}

func TestCalculate_FollowsCountersFromFirstLogoutWithoutBaseline(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.runDelve(8, atHour(1))
	p.runDelve(8, atHour(2))
	p.logOutAndPoll(atHour(3))
	p.runDelve(8, atHour(4))
	p.runDelve(8, atHour(5))
	p.logOutAndPoll(atHour(6))

	row := p.calculate(nil).Rows.World

	assert.Equal(t, 3, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
	assert.Equal(t, atHour(3).UnixMilli(), row.TrackedSince)
}

func TestCalculate_DoesNotUseLogoutLastSeenBeforeResetAsBaseline(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.poll(atHour(-20))
	p.runDelve(8, atHour(-3))
	p.runDelve(8, atHour(-2))
	p.logOut(atHour(-1))
	p.runDelve(8, atHour(1))
	p.logOutAndPoll(atHour(2))

	row := p.calculate(nil).Rows.World

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}

func TestCalculate_DoesNotTreatMissingStatisticsAsZeroBaseline(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.published.Statistics = character.Document[map[int]character.Statistic]{LastLogoutAt: p.logoutAt}
	p.poll(atHour(0.1))
	p.runDelve(8, atHour(1))
	p.logOutAndPoll(atHour(2))

	row := p.calculate(nil).Rows.World

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}

func TestCalculate_ExcludesDelvesDatedBeforeResetInSessionAcrossIt(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runDelve(7, atHour(-1))
	p.runDelve(7, atHour(-0.5))
	p.runDelve(8, atHour(0.5))
	p.logOutAndPoll(atHour(1))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_IgnoresCounterThatDropsAndRecovers(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.runDelve(8, atHour(1))
	p.logOutAndPoll(atHour(2))
	p.logOut(atHour(3))
	clear(p.published.Statistics.Value)
	p.poll(atHour(3))
	p.logOutAndPoll(atHour(4))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_CountsEachPreyHuntAtItsTier(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.questTimes[91211] = atHour(1) // Nightmare
	p.questTimes[91210] = atHour(2) // Hard
	p.questTimes[91212] = atHour(3) // Hard
	p.logOutAndPoll(atHour(4))

	row := p.calculate(nil).Rows.World

	assert.Equal(t, 3, row.Count)
	assert.Equal(t, 5, row.Slots[0].Level)
}

func TestCalculate_CountsVariantsOfOneWeeklyQuestOnce(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.questTimes[90573] = atHour(1)
	p.questTimes[90574] = atHour(2)
	p.logOutAndPoll(atHour(3))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_IgnoresQuestsOfLastWeeksLogout(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.questTimes[91211] = atHour(-2)
	p.logOut(atHour(-1))
	p.poll(atHour(0.1))
	p.logOutAndPoll(atHour(1))

	assert.Equal(t, 0, p.calculate(nil).WorldActivities)
}

func TestCalculate_CountsRepeatedHuntOnceAnotherShowsThatListWasCleared(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.questTimes[91211], p.questTimes[91213] = atHour(-3), atHour(-2)
	p.logOut(atHour(-1))
	p.poll(atHour(0.1))
	p.questTimes[91211] = atHour(1)
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_CountsWeeklyQuestThatWasAlsoCompletedLastWeek(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.questTimes[89507] = atHour(-2)
	p.logOut(atHour(-1))
	p.poll(atHour(0.1))
	p.questTimes[89507] = atHour(1)
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}

func TestCalculate_CountsLowTierDelveOfCharacterSeenAtMaximumLevelLastWeek(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.poll(atHour(-20))
	p.runDelve(1, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, 1, p.calculate(nil).WorldActivities)
}
