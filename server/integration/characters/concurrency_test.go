package characters_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/auth"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/postgres"
)

func queueSpecRoster(t *testing.T, server *testserver.Server) error {
	view := character.View{AccountID: standin.SpecAccountID, Region: game.RegionUS, Locale: game.LocaleEnglish}
	request := character.QueueRequest{Scope: character.ScopeAll, Now: testTime}
	_, err := postgres.NewCharacterStore(server.App.Pool).QueueRows(t.Context(), view, request)
	return err
}

func waitUntilBlockedOnLock(t *testing.T, server *testserver.Server) {
	const blockedSessions = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(t, func() bool { return countRows(t, server, blockedSessions) > 0 },
		conditionTimeout, 10*time.Millisecond)
}

func TestQueue_DoesNotDeadlockWithAnImportThatRemovesRows(t *testing.T) {
	server := startServer(t)
	signIn(t, server, standin.SpecAccountID)
	queueResult := make(chan error, 1)

	importErr := pgx.BeginFunc(t.Context(), server.App.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `
			SELECT FROM accounts FOR NO KEY UPDATE;
			DELETE FROM characters WHERE key = (SELECT max(key) FROM characters WHERE region = 'us')`)
		require.NoError(t, err)
		go func() { queueResult <- queueSpecRoster(t, server) }()
		waitUntilBlockedOnLock(t, server)
		_, err = tx.Exec(t.Context(), `DELETE FROM characters`)
		return err
	})

	require.NoError(t, importErr)
	require.NoError(t, <-queueResult)
}

func TestQueue_ReportsADeletedAccountAsSignedOut(t *testing.T) {
	server := startServer(t)
	signIn(t, server, standin.SpecAccountID).Send(http.MethodDelete, "/account", nil)

	require.ErrorIs(t, queueSpecRoster(t, server), auth.ErrNoSession)
}
