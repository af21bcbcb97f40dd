package vault_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ninefold/server/internal/vault"
)

func TestCalculate_CountsBossKilledOnTwoDifficultiesOnceAtTheHigher(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.killBoss(0, heroic, atHour(1))
	p.killBoss(0, lfr, atHour(2))
	p.logOutAndPoll(atHour(3))

	row := p.calculate(nil).Rows.Raid

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, heroic, row.Activities[0].Difficulty)
}

func TestCalculate_RewardsRaidSlotsBySecondFourthAndSixthBestBoss(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.killBoss(0, mythic, atHour(1))
	p.killBoss(1, mythic, atHour(1))
	p.killBoss(2, mythic, atHour(1))
	p.killBoss(3, heroic, atHour(1))
	p.killBoss(4, normal, atHour(1))
	p.killBoss(5, lfr, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, []int{334, 318, 292}, listItemLevels(p.calculate(nil).Rows.Raid))
}

func TestCalculate_MarksRaidRowExactWithoutBaseline(t *testing.T) {
	p := newVeteran(loadRules(t))
	p.killBoss(0, normal, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, vault.AccuracyExact, p.calculate(nil).Rows.Raid.Accuracy)
}

func TestCalculate_IgnoresRaidOutsideTheSeason(t *testing.T) {
	p := newPlayerWithBaseline(t)
	recordKill(p.raidKills, killKey{instanceID: 9999, bossID: 1, difficulty: mythic}, atHour(1))
	p.logOutAndPoll(atHour(2))

	assert.Equal(t, 0, p.calculate(nil).RaidKills)
}

func TestCalculate_MakesRaidRowLowerBoundAfterUnknownDifficulty(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.killBoss(0, "STORY", atHour(1))
	p.logOutAndPoll(atHour(2))

	row := p.calculate(nil).Rows.Raid

	assert.Equal(t, 0, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}

func TestCalculate_KeepsEarlierKillsAsLowerBoundWhenRaidDocumentIsStale(t *testing.T) {
	p := newPlayerWithBaseline(t)
	p.killBoss(0, normal, atHour(1))
	p.logOutAndPoll(atHour(2))
	staleRaids := p.published.Raids
	p.killBoss(1, normal, atHour(3))
	p.logOut(atHour(4))
	p.published.Raids = staleRaids
	p.poll(atHour(5))

	row := p.calculate(nil).Rows.Raid

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}
