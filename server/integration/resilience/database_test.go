package resilience_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
)

// restartDatabase does to the server what a PostgreSQL restart does, without disturbing other databases:
// it ends every connection and refuses new ones until duringOutage has returned.
func restartDatabase(t *testing.T, server *testserver.Server, duringOutage func()) {
	config := server.App.Pool.Config().ConnConfig
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	execute := func(statement string, arguments ...any) {
		_, err := connection.Exec(t.Context(), statement, arguments...)
		require.NoError(t, err)
	}
	execute("ALTER DATABASE " + pgx.Identifier{name}.Sanitize() + " ALLOW_CONNECTIONS false")
	execute("SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = $1", name)
	duringOutage()
	execute("ALTER DATABASE " + pgx.Identifier{name}.Sanitize() + " ALLOW_CONNECTIONS true")
}

func TestDatabaseOutage_DoesNotSignPlayersOut(t *testing.T) {
	server, player := startWithStoredData(t, standin.SpecAccountID)

	restartDatabase(t, server, func() {
		// A pooled connection reports the shutdown (503) or only a broken socket (500). Each request uses up one.
		for range server.App.Pool.Config().MaxConns + 1 {
			require.Contains(t, []int{http.StatusInternalServerError, http.StatusServiceUnavailable}, player.Get(rosterPath).Status)
		}
	})
}

func TestDatabaseOutage_ReportsTheDatabaseAsUnavailable(t *testing.T) {
	server, player := startWithStoredData(t, standin.SpecAccountID)

	restartDatabase(t, server, func() {
		// Without pooled connections, the request can fail only by connecting.
		server.App.Pool.Reset()

		player.Get(rosterPath).RequireProblem(http.StatusServiceUnavailable, "database_unavailable")
	})
}

func TestDatabaseRestart_ServiceResumesWithTheStoredData(t *testing.T) {
	server, player := startWithStoredData(t, standin.SpecAccountID)
	expectedRoster, expectedAlerts := player.Get(rosterPath).Body, player.Get(alertsPath).Body

	restartDatabase(t, server, func() {})

	require.Eventually(t, func() bool {
		return player.Get(rosterPath).Status == http.StatusOK && player.Get(alertsPath).Status == http.StatusOK
	}, conditionTimeout, pollInterval)
	require.JSONEq(t, string(expectedRoster), string(player.Get(rosterPath).Body))
	require.JSONEq(t, string(expectedAlerts), string(player.Get(alertsPath).Body))
}

func TestDatabaseRestart_LiveEventsResumeOnAnOpenSocket(t *testing.T) {
	server := testserver.Start(t)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: game.RegionEU})

	restartDatabase(t, server, func() {})
	connection.WaitForEvent(live.ReadyEvent.Type)

	require.Eventually(t, func() bool {
		return server.App.Broker.Publish(t.Context(), live.RegionTopic(game.RegionEU), live.Event{Type: "example"}) == nil
	}, conditionTimeout, pollInterval)
	require.Equal(t, "example", connection.ReadEvent().Type)
}
