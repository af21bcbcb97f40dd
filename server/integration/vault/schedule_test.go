package vault_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/game"
	"ninefold/server/internal/vault"
)

// reloadSchedule lets the cached period and season expire, and waits for the publisher's current ones.
func (p *player) reloadSchedule() {
	p.server.Clock.Advance(2 * time.Hour)
	p.getRoster()
	p.server.WaitUntilIdle()
}

func (p *player) moveReset(reset time.Time) {
	p.t.Helper()
	p.server.Publisher.SetReset(p.region, reset)
	p.reloadSchedule()
	require.Equal(p.t, reset.UnixMilli(), p.getVault().WeekEnd)
}

func TestMovedReset_KeepsThisWeeksActivities(t *testing.T) {
	p := startPlayer(t)
	p.play(buildDelves(3))
	p.refreshVault()

	p.moveReset(nextEUReset.Add(3 * time.Hour))

	assert.Equal(t, 3, p.refreshVault().WorldActivities)
}

func TestMovedReset_KeepsEdit(t *testing.T) {
	p := startPlayer(t)
	p.editCount("world", 4)

	p.moveReset(nextEUReset.Add(3 * time.Hour))

	assert.Equal(t, 4, p.getVault().WorldActivities)
}

func TestMovedReset_LetsEditBeUndone(t *testing.T) {
	p := startPlayer(t)
	p.editCount("world", 4)
	p.moveReset(nextEUReset.Add(3 * time.Hour))

	p.Send(http.MethodDelete, p.getEditPath("world"), nil)

	assert.Equal(t, 0, p.getVault().WorldActivities)
}

func TestMovedReset_KeepsHistory(t *testing.T) {
	for _, shift := range []time.Duration{-3 * time.Hour, 3 * time.Hour} {
		t.Run(shift.String(), func(t *testing.T) {
			p := startPlayer(t)
			p.play(buildKills(4))
			p.takeNextBaseline()
			p.server.Clock.Advance(day)
			p.play(buildKills(2))
			p.refreshVault()

			p.moveReset(nextEUReset.Add(game.WeekDuration + shift))

			history := p.refreshVault().History
			require.NotEmpty(t, history)
			expected := vault.WeekSummary{WeekStart: nextEUReset.Add(shift - game.WeekDuration).UnixMilli(), SlotsUnlocked: 2}
			assert.Equal(t, expected, history[len(history)-1])
		})
	}
}

func TestHangingPeriod_KeepsTheCachedSeason(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/mythic-keystone/period/", Hang: true})
	p := signIn(t, server, game.RegionEU)
	require.Equal(t, http.StatusOK, p.Get("/vault/content?region=eu").Status)
	p.play(buildKills(2))
	p.getRoster()
	require.Eventually(t, func() bool { return p.getRoster().PendingCount == 0 }, conditionTimeout, pollInterval)

	assert.Equal(t, vault.AccuracyExact, p.getVault().Rows.Raid.Accuracy)
}

func TestSeasonChangeMidWeek_KeepsBossesAsEstimate(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(2))
	p.refreshVault()
	p.server.Publisher.SetSeason(19, p.server.Clock.Now())
	p.reloadSchedule()

	row := p.refreshVault().Rows.Raid

	assert.Equal(t, 2, row.Count)
	assert.Equal(t, vault.AccuracyEstimated, row.Accuracy)
}
