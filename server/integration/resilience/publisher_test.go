package resilience_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

func TestFlakyPublisher_FirstLoadReachesTheSameVaults(t *testing.T) {
	_, referencePlayer := startWithStoredData(t, standin.RichAccountID)
	server := testserver.Start(t)
	server.Clock.Freeze(testTime)
	failThirtyPercent(server)
	player := server.SignIn(standin.RichAccountID, game.RegionEU)

	// The app polls, and a read retries the failed rows once 30 seconds have passed.
	roster := loadRoster(server, player)
	for attempt := 0; roster.Failure != nil && attempt < 10; attempt++ {
		server.Clock.Advance(31 * time.Second)
		roster = loadRoster(server, player)
	}

	require.Nil(t, roster.Failure)
	require.Equal(t, countUnlockedSlots(getRoster(referencePlayer)), countUnlockedSlots(roster))
}

func TestFlakyPublisher_RefreshLosesNoStoredRow(t *testing.T) {
	server, player := startWithStoredData(t, standin.RichAccountID)
	expected := getRoster(player)
	failThirtyPercent(server)
	server.Clock.Advance(time.Hour)

	actual := loadRoster(server, player)

	require.Len(t, actual.Characters, len(expected.Characters))
	require.Equal(t, countUnlockedSlots(expected), countUnlockedSlots(actual))
}
