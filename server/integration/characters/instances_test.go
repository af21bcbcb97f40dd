package characters_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/character"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
)

func TestInstances_RequestEachSummaryOnce(t *testing.T) {
	first, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 70}, standin.Character{Name: "Tavin", Level: 60})
	second := first.StartInstance()

	var reads sync.WaitGroup
	for range 5 {
		reads.Go(func() { customPlayer.getRoster() })
		reads.Go(func() { customPlayer.onInstance(second).getRoster() })
	}
	reads.Wait()
	first.WaitUntilIdle()
	second.WaitUntilIdle()

	assert.ElementsMatch(t, []string{"draenor/mirel", "draenor/tavin"}, listRequestedPaths(t, first))
}

func TestInstances_ShareTheLimitOnRequestedRefreshes(t *testing.T) {
	first, specPlayer := startWithLoadedRoster(t)
	second := first.StartInstance()
	specPlayer.refreshRoster()
	first.Publisher.ClearRequests()

	specPlayer.onInstance(second).requestRefresh()
	second.WaitUntilIdle()

	assert.Empty(t, listRequestedPaths(t, first))
}

func TestInstances_ResumeOnlyTheRowsThatAStoppedInstanceLeft(t *testing.T) {
	first, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 70}, standin.Character{Name: "Tavin", Level: 60})
	first.Publisher.AddFault(standin.Fault{Match: "/draenor/mirel", Hang: true})
	customPlayer.waitForPendingCount(1)
	first.Stop()
	first.Publisher.ClearFaults()
	second := first.StartInstance()
	second.Clock.Advance(21 * time.Second)

	roster := customPlayer.onInstance(second).loadRoster()

	assert.Zero(t, roster.PendingCount)
	assert.Equal(t, httpapi.CharacterStatusAvailable, findRow(t, roster, "us-draenor-mirel").Status)
	assert.Equal(t, 1, second.Publisher.CountRequests("/draenor/tavin"))
}

func TestQueue_HandsOutTheHighestLevelFirst(t *testing.T) {
	server, _ := startWithCharacters(t,
		standin.Character{Name: "Low", Level: 20},
		standin.Character{Name: "High", Level: 90},
		standin.Character{Name: "Middle", Level: 70})
	store := postgres.NewCharacterStore(server.App.Pool)
	view := character.View{Region: "us", Locale: "en_US"}
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), "SELECT id FROM accounts").Scan(&view.AccountID))
	_, err := store.QueueRows(t.Context(), view, character.QueueRequest{Scope: character.ScopeAll, Now: testTime})
	require.NoError(t, err)

	var names []string
	for range 3 {
		claimed, err := store.ClaimRow(t.Context(), view, testTime)
		require.NoError(t, err)
		names = append(names, claimed.Name)
	}

	assert.Equal(t, []string{"High", "Middle", "Low"}, names)
}
