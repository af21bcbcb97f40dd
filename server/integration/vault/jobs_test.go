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

const characterPath = "/profile/wow/character/"

func (p *player) countObservations() int {
	p.t.Helper()
	var rowCount int
	require.NoError(p.t, p.server.App.Pool.QueryRow(p.t.Context(), `SELECT count(*) FROM vault_observations`).Scan(&rowCount))
	return rowCount
}

func TestBaselineJob_LetsRepeatedDelvesCount(t *testing.T) {
	p := startPlayer(t)
	p.play(buildDelves(2))
	p.server.Clock.Freeze(nextEUReset)

	p.server.RunJob("vault-baselines")
	p.play(buildDelves(3))

	row := p.refreshVault().Rows.World
	assert.Equal(t, 3, row.Count)
	assert.Equal(t, vault.AccuracyEstimated, row.Accuracy)
}

func TestMissedBaseline_GivesLowerBound(t *testing.T) {
	p := startPlayer(t)
	p.play(buildDelves(5))
	p.server.Clock.Freeze(nextEUReset)
	p.play(buildDelves(3))

	row := p.refreshVault().Rows.World

	assert.Equal(t, 1, row.Count)
	assert.Equal(t, vault.AccuracyLowerBound, row.Accuracy)
}

func TestBaselineJob_CreditsLastWeekWithLogoutFirstSeenAfterReset(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(4))
	p.server.Clock.Freeze(nextEUReset)

	p.server.RunJob("vault-baselines")

	history := p.getVault().History
	assert.Equal(t, 2, history[len(history)-1].SlotsUnlocked)
}

func TestBaselineJob_ResumesOnAnotherInstanceWithRemainingCharacters(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddCharacters(accountID, buildCharacter(game.RegionEU, "Other"))
	signIn(t, server, game.RegionEU).refreshVault()
	server.Clock.Freeze(nextEUReset)
	server.Publisher.AddFault(standin.Fault{Match: "/mirel", Status: http.StatusServiceUnavailable})
	server.RunJob("vault-baselines")
	server.Stop()
	server.Publisher.ClearFaults()
	server.Publisher.ClearRequests()

	server.StartInstance().RunJob("vault-baselines")

	assert.Equal(t, 1, server.Publisher.CountRequests("/mirel"))
	assert.Equal(t, 0, server.Publisher.CountRequests("/other"))
}

func TestBaselineJob_SkipsInactiveAccounts(t *testing.T) {
	p := startPlayer(t)
	p.server.Clock.Freeze(nextEUReset.Add(4 * game.WeekDuration))
	p.server.Publisher.ClearRequests()

	p.server.RunJob("vault-baselines")

	assert.Equal(t, 0, p.server.Publisher.CountRequests(characterPath))
}

func TestBaselineJob_StopsAtBackgroundBudget(t *testing.T) {
	server := startServer(t, map[string]string{"PUBLISHER_BACKGROUND_SHARE": "0.0001"})
	server.SignIn(standin.RichAccountID, game.RegionEU).Get("/characters?region=eu")
	server.WaitUntilIdle()
	server.Clock.Freeze(nextEUReset)
	server.Publisher.ClearRequests()

	err := server.App.Scheduler.RunJob(t.Context(), "vault-baselines")

	require.ErrorIs(t, err, game.ErrQuotaExhausted)
	assert.LessOrEqual(t, server.Publisher.CountRequests(characterPath), 3)
}

func TestRecheckJob_KeepsRunThatBetterOneReplacesLater(t *testing.T) {
	p := startPlayer(t)
	p.play(buildRun(0, 8))

	p.server.RunJob("vault-recheck")
	p.play(buildRun(0, 10))

	assert.Equal(t, []int{10, 8}, p.refreshVault().DungeonRuns)
}

func TestRecheckJob_SkipsCharacterCheckedWithinTheHour(t *testing.T) {
	p := startPlayer(t)
	p.server.Clock.Advance(59 * time.Minute)
	p.server.Publisher.ClearRequests()

	p.server.RunJob("vault-recheck")

	assert.Equal(t, 0, p.server.Publisher.CountRequests(characterPath))
}

func TestRecheckJob_SkipsCharacterNotPlayedForTwoWeeks(t *testing.T) {
	p := startPlayer(t)
	p.server.Clock.Freeze(nextEUReset)
	p.server.RunJob("vault-baselines")
	p.server.Clock.Advance(day)
	p.server.Publisher.ClearRequests()

	p.server.RunJob("vault-recheck")

	assert.Equal(t, 0, p.server.Publisher.CountRequests(characterPath))
}

func TestCleanupJob_KeepsOnlySlotCountsOfOldWeeks(t *testing.T) {
	p := startPlayer(t)
	p.play(buildKills(2))
	p.refreshVault()
	p.server.Clock.Advance(3 * game.WeekDuration)

	p.server.RunJob("vault-cleanup")

	assert.Equal(t, 0, p.countObservations())
	assert.Contains(t, p.getVault().History, vault.WeekSummary{
		WeekStart: nextEUReset.Add(-game.WeekDuration).UnixMilli(), SlotsUnlocked: 1,
	})
}

func TestUnavailableCharacter_LosesItsObservations(t *testing.T) {
	p := startPlayer(t)
	p.server.Publisher.UpdateCharacter(p.characterID, func(subject *standin.Character) { subject.IsMissing = true })
	p.server.Clock.Advance(time.Hour)

	p.server.RunJob("vault-recheck")

	assert.Equal(t, 0, p.countObservations())
}

func TestBaselineJob_RetriesCharacterWhoseDocumentFailed(t *testing.T) {
	p := startPlayer(t)
	p.play(buildDelves(2))
	p.server.Publisher.AddFault(standin.Fault{Match: "/achievements/statistics", Status: http.StatusServiceUnavailable})
	p.takeNextBaseline()
	p.server.Publisher.ClearFaults()
	p.server.Clock.Advance(5 * time.Minute)

	p.server.RunJob("vault-baselines")
	p.play(buildDelves(3))

	assert.Equal(t, 3, p.refreshVault().WorldActivities)
}
