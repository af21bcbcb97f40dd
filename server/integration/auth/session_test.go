package auth_test

import (
	"encoding/hex"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	contract "ninefold/server"
	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

const rosterPath = "/characters?region=eu"

type route struct{ method, path string }

// listProtectedRoutes returns every operation of the contract that is not open to guests.
func listProtectedRoutes(t *testing.T) []route {
	document, err := contract.LoadContract()
	require.NoError(t, err)
	var routes []route
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				routes = append(routes, route{method, regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, "1") + "?region=eu"})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

// dumpTables returns the rows of every table as text, by table name.
func dumpTables(t *testing.T, server *testserver.Server) map[string]string {
	rows, _ := server.App.Pool.Query(t.Context(), `
		SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	contentByTable := map[string]string{}
	for _, table := range tables {
		var content string
		query := `SELECT coalesce(string_agg(entry::text, ' '), '') FROM ` + pgx.Identifier{table}.Sanitize() + ` entry`
		require.NoError(t, server.App.Pool.QueryRow(t.Context(), query).Scan(&content))
		contentByTable[table] = content
	}
	return contentByTable
}

func TestProtectedRoutes_RefuseAMissingToken(t *testing.T) {
	guest := testserver.Start(t).NewClient("")

	for _, route := range listProtectedRoutes(t) {
		guest.Send(route.method, route.path, nil).RequireProblem(401, "unauthenticated")
	}
}

func TestProtectedRoutes_RefuseAnExpiredToken(t *testing.T) {
	server := testserver.Start(t)
	player := server.SignIn(standin.EmptyAccountID, game.RegionEU)
	server.Clock.Advance(30 * 24 * time.Hour)

	for _, route := range listProtectedRoutes(t) {
		player.Send(route.method, route.path, nil).RequireProblem(401, "unauthenticated")
	}
}

func TestPublicRoute_ServesAnUnknownTokenAsAGuest(t *testing.T) {
	require.Equal(t, http.StatusOK, testserver.Start(t).NewClient("unknown").Get("/week?region=eu").Status)
}

func TestSignOut_RevokesTheToken(t *testing.T) {
	player := testserver.Start(t).SignIn(standin.EmptyAccountID, game.RegionEU)

	player.Send(http.MethodPost, "/auth/sign-out", nil)

	player.Get(rosterPath).RequireProblem(401, "unauthenticated")
}

func TestSignOut_KeepsAnotherDeviceSignedIn(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.SignIn(standin.EmptyAccountID, game.RegionEU), server.SignIn(standin.EmptyAccountID, game.RegionEU)

	phone.Send(http.MethodPost, "/auth/sign-out", nil)

	require.Equal(t, http.StatusOK, tablet.Get(rosterPath).Status)
}

func TestDeleteAccount_LeavesOnlyPublicGameData(t *testing.T) {
	server := testserver.Start(t)
	player := server.SignIn(standin.SpecAccountID, game.RegionEU)
	player.Get(rosterPath)
	server.WaitUntilIdle()

	player.Send(http.MethodDelete, "/account", nil)

	var filledTables []string
	for table, content := range dumpTables(t, server) {
		if content != "" {
			filledTables = append(filledTables, table)
		}
	}
	require.ElementsMatch(t, []string{"cache_entries", "goose_db_version", "quota_usage"}, filledTables)
}

func TestDatabase_HoldsNoTokenInPlainText(t *testing.T) {
	server := testserver.Start(t)
	player := server.SignIn(standin.SpecAccountID, game.RegionEU)
	server.WaitUntilIdle()

	for table, content := range dumpTables(t, server) {
		for _, token := range append(server.Publisher.ListTokens(), player.Token) {
			require.NotContains(t, content, token, table)
			require.NotContains(t, content, hex.EncodeToString([]byte(token)), table)
		}
	}
}

func TestLog_HoldsNoSecretAfterFailures(t *testing.T) {
	server := testserver.Start(t)
	guest := server.NewClient("")
	code, verifier := authorize(guest)
	server.Publisher.AddFault(standin.Fault{Status: 400})
	session := testserver.Decode[struct{ AccessToken string }](guest.ExchangeCode(code, game.RegionEU, verifier))
	server.NewClient(session.AccessToken).Get("/affixes?region=eu")
	server.WaitUntilIdle()

	require.Contains(t, server.GetLog(), "level=WARN")
	for _, secret := range append(server.Publisher.ListTokens(), session.AccessToken, code, verifier, standin.ClientSecret) {
		require.NotContains(t, server.GetLog(), secret)
	}
}

func TestValidationError_DoesNotRepeatTheBody(t *testing.T) {
	response := testserver.Start(t).NewClient("").Send(http.MethodPost, "/auth/exchange", `{"verifier": "SECRET"}`)

	response.RequireProblem(400, "invalid_request")
	require.NotContains(t, string(response.Body), "SECRET")
}

func TestCleanup_ErasesAnExpiredPublisherToken(t *testing.T) {
	server := testserver.Start(t)
	server.SignIn(standin.EmptyAccountID, game.RegionEU)
	server.Clock.Advance(24 * time.Hour)

	server.RunJob("cleanup")

	var ciphertext []byte
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), `SELECT encrypted_publisher_token FROM accounts`).Scan(&ciphertext))
	require.Nil(t, ciphertext)
}
