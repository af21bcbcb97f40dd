package characters_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/game"
)

// The end-to-end tests run on the real clock, so the spec account must read the same whenever they start.
func TestSpecAccount_HasTheSameVaultAtAnyTimeOfTheWeek(t *testing.T) {
	week := game.GetDefaultWeek(game.RegionUS, testTime)
	for _, now := range []time.Time{week.Start.Add(time.Second), week.Start.Add(time.Hour), week.End.Add(-time.Second)} {
		t.Run(now.Format(time.DateTime), func(t *testing.T) {
			server := startServer(t)
			server.Clock.Freeze(now)

			vault := findRow(t, signIn(t, server, standin.SpecAccountID).loadRoster(), emberlynID).Vault

			assert.Equal(t, []int{5, 8, 0, 5},
				[]int{vault.RaidKills, len(vault.DungeonRuns), vault.WorldActivities, vault.SlotsUnlocked})
		})
	}
}

func TestSpecAccount_HasTheSameVaultAfterPlayingTheNextWeek(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Freeze(game.GetDefaultWeek(game.RegionUS, testTime).End.Add(time.Minute))

	server.Publisher.PlayCurrentWeek()
	server.Publisher.PlayCurrentWeek()

	vault := findRow(t, specPlayer.loadRoster(), emberlynID).Vault
	assert.Equal(t, []int{5, 8, 0, 5},
		[]int{vault.RaidKills, len(vault.DungeonRuns), vault.WorldActivities, vault.SlotsUnlocked})
}
