// Package characters_test tests the roster through the real routes, PostgreSQL and the stand-in publisher.
package characters_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

const (
	// customAccountID has no characters until a test adds some.
	customAccountID int64 = 100

	emberlynID  = "us-argent-dawn-emberlyn"
	thornhideID = "us-argent-dawn-thornhide"
	brannID     = "us-forever-brann-stonebrow"

	characterPath = "/profile/wow/character/"
	day           = 24 * time.Hour

	// conditionTimeout only ends a test that would otherwise hang.
	conditionTimeout = time.Minute
)

// testTime is a Saturday, far from every region's reset.
var testTime = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

// player is a signed-in account that looks at one region in one locale.
type player struct {
	*testserver.Client
	t      *testing.T
	server *testserver.Server
	region game.Region
	locale game.Locale
}

func startServer(t *testing.T, settings ...map[string]string) *testserver.Server {
	t.Helper()
	server := testserver.Start(t, settings...)
	server.Clock.Freeze(testTime)
	return server
}

func signIn(t *testing.T, server *testserver.Server, accountID int64) player {
	t.Helper()
	return player{
		Client: server.SignIn(accountID, game.RegionUS), t: t, server: server,
		region: game.RegionUS, locale: game.LocaleEnglish,
	}
}

// startWithCharacters signs in to an account that has only characters.
func startWithCharacters(t *testing.T, characters ...standin.Character) (*testserver.Server, player) {
	t.Helper()
	server := startServer(t)
	server.Publisher.AddCharacters(customAccountID, characters...)
	return server, signIn(t, server, customAccountID)
}

// startWithLoadedRoster loads the spec account's roster and then empties the publisher's request log.
func startWithLoadedRoster(t *testing.T) (*testserver.Server, player) {
	t.Helper()
	server := startServer(t)
	specPlayer := signIn(t, server, standin.SpecAccountID)
	specPlayer.loadRoster()
	server.Publisher.ClearRequests()
	return server, specPlayer
}

func (p player) inRegion(region game.Region) player {
	p.region = region
	return p
}

func (p player) inLocale(locale game.Locale) player {
	p.locale = locale
	return p
}

func (p player) onInstance(server *testserver.Server) player {
	p.Client, p.server = server.NewClient(p.Token), server
	return p
}

func (p player) formatQuery() string {
	return "?region=" + string(p.region) + "&locale=" + string(p.locale)
}

// getRoster returns the immediate answer of GET /characters.
func (p player) getRoster() httpapi.CharacterList {
	p.t.Helper()
	return testserver.Decode[httpapi.CharacterList](p.Get("/characters" + p.formatQuery()))
}

// loadRoster returns the roster after any refresh that reading it starts.
func (p player) loadRoster() httpapi.CharacterList {
	p.t.Helper()
	p.getRoster()
	p.server.WaitUntilIdle()
	return p.getRoster()
}

func (p player) requestRefresh() *testserver.Response {
	p.t.Helper()
	return p.Send(http.MethodPost, "/characters/refresh"+p.formatQuery(), nil)
}

// refreshRoster pulls to refresh, late enough to be allowed, and returns the result.
func (p player) refreshRoster() httpapi.CharacterList {
	p.t.Helper()
	p.server.Clock.Advance(10 * time.Second)
	require.Equal(p.t, http.StatusAccepted, p.requestRefresh().Status)
	p.server.WaitUntilIdle()
	return p.getRoster()
}

func (p player) discoverCharacters() *testserver.Response {
	p.t.Helper()
	return p.Send(http.MethodPost, "/characters/discover"+p.formatQuery(), nil)
}

func (p player) setPreferences(id string, body any) *testserver.Response {
	p.t.Helper()
	return p.Send(http.MethodPatch, "/characters/"+url.PathEscape(id)+"/preferences", body)
}

// waitForPendingCount polls the roster, for tests in which a hanging request keeps the server from becoming idle.
func (p player) waitForPendingCount(expected int) httpapi.CharacterList {
	p.t.Helper()
	deadline := time.Now().Add(conditionTimeout)
	for {
		roster := p.getRoster()
		if roster.PendingCount == expected {
			return roster
		}
		require.True(p.t, time.Now().Before(deadline), "pendingCount is %d, expected %d", roster.PendingCount, expected)
		time.Sleep(10 * time.Millisecond)
	}
}

func findRow(t *testing.T, roster httpapi.CharacterList, id string) httpapi.Character {
	t.Helper()
	for _, row := range roster.Characters {
		if row.ID == id {
			return row
		}
	}
	require.Failf(t, "missing row", "the roster has no %q among %q", id, listIDs(roster))
	return httpapi.Character{}
}

func listIDs(roster httpapi.CharacterList) []string {
	ids := []string{}
	for _, row := range roster.Characters {
		ids = append(ids, row.ID)
	}
	return ids
}

// listRequestedPaths returns the paths of the character requests, less the region and the common prefix.
func listRequestedPaths(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	paths := []string{}
	for _, request := range server.Publisher.ListRequests(characterPath) {
		address, err := url.Parse(request.URI)
		require.NoError(t, err)
		paths = append(paths, address.EscapedPath()[len("/us"+characterPath):])
	}
	return paths
}

func countRows(t *testing.T, server *testserver.Server, table string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}
