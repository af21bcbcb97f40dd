// Package resilience_test runs the whole server through faults of the publisher, the database and its own process.
package resilience_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

const (
	rosterPath = "/characters?region=eu"
	alertsPath = "/alerts?region=eu"
	// conditionTimeout only ends a test that would otherwise hang.
	conditionTimeout = 2 * time.Minute
	pollInterval     = 20 * time.Millisecond
)

// testTime is a Saturday, far from every region's reset.
var testTime = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

var exampleAlert = map[string]any{"region": "eu", "targetGold": 200_000, "direction": "below"}

func getRoster(player *testserver.Client) httpapi.CharacterList {
	return testserver.Decode[httpapi.CharacterList](player.Get(rosterPath))
}

func loadRoster(server *testserver.Server, player *testserver.Client) httpapi.CharacterList {
	getRoster(player)
	server.WaitUntilIdle()
	return getRoster(player)
}

func countUnlockedSlots(roster httpapi.CharacterList) map[string]int {
	slotsByID := map[string]int{}
	for _, row := range roster.Characters {
		if row.Vault != nil {
			slotsByID[row.ID] = row.Vault.SlotsUnlocked
		}
	}
	return slotsByID
}

// startWithStoredData returns a server on which accountID has a loaded roster and an alert.
func startWithStoredData(t *testing.T, accountID int64) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t)
	server.Clock.Freeze(testTime)
	player := server.SignIn(accountID, game.RegionEU)
	loadRoster(server, player)
	require.Equal(t, http.StatusOK, player.Send(http.MethodPut, "/alerts", exampleAlert).Status)
	return server, player
}

func failThirtyPercent(server *testserver.Server) {
	server.Publisher.AddFault(standin.Fault{Status: http.StatusServiceUnavailable, Probability: 0.3})
}
