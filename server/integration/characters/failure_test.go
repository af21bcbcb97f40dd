package characters_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

var unreadableResponses = map[string]standin.Fault{
	"truncated JSON":  {Body: new(`{"id": 200000001, "level": 9`)},
	"HTML page":       {Body: new(`<html><body>Maintenance</body></html>`)},
	"HTML error page": {Status: http.StatusForbidden, Body: new(`<html><body>Denied</body></html>`)},
	"empty 404":       {Status: http.StatusNotFound, Body: new("")},
	"oversized body":  {Body: new(`{"padding": "` + strings.Repeat("x", 9<<20) + `"}`)},
	"wrong type":      {Body: new(`[]`)},
	"null":            {Body: new(`null`)},
	"empty object":    {Body: new(`{}`)},
}

func TestBadSummary_ReplacesNoStoredData(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	expected := findRow(t, specPlayer.getRoster(), emberlynID)
	expected.Failed = true

	for name, fault := range unreadableResponses {
		fault.Match = "/emberlyn?"
		server.Publisher.ClearFaults()
		server.Publisher.AddFault(fault)

		assert.Equal(t, expected, findRow(t, specPlayer.refreshRoster(), emberlynID), name)
	}
}

func TestBadDocument_ReplacesNoStoredData(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	expected := findRow(t, specPlayer.getRoster(), emberlynID)
	server.Publisher.LogOut(emberlynID)

	for name, fault := range unreadableResponses {
		fault.Match = "/emberlyn/"
		server.Publisher.ClearFaults()
		server.Publisher.AddFault(fault)

		actual := findRow(t, specPlayer.refreshRoster(), emberlynID)

		assert.True(t, actual.Failed, name)
		assert.Equal(t, expected.MplusScore, actual.MplusScore, name)
		assert.Equal(t, 5, actual.Vault.SlotsUnlocked, name)
	}
}

func TestHangingSummary_ReplacesNoStoredData(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	// Only the refresh runs under the short timeout, so that a slow machine cannot fail the first load.
	specPlayer = specPlayer.onInstance(server.StartInstance(map[string]string{"PUBLISHER_TIMEOUT": "2s"}))
	expected := findRow(t, specPlayer.getRoster(), emberlynID)
	expected.Failed = true
	server.Publisher.AddFault(standin.Fault{Match: "/emberlyn?", Hang: true})

	assert.Equal(t, expected, findRow(t, specPlayer.refreshRoster(), emberlynID))
}

func TestOutage_KeepsTheRowsAndReportsTheirAge(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Status: http.StatusServiceUnavailable})
	server.Clock.Advance(time.Hour)

	roster := specPlayer.loadRoster()

	assert.Equal(t, new("publisher_unavailable"), roster.Failure)
	assert.Equal(t, new(testTime.UnixMilli()), roster.UpdatedAt)
	assert.Zero(t, roster.PendingCount)
	assert.Equal(t, new(311), findRow(t, roster, emberlynID).ItemLevel)
}

func TestOutage_RetriesOnlyTheFailedRowAfterThirtySeconds(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Match: "/emberlyn", Status: http.StatusServiceUnavailable})
	specPlayer.refreshRoster()
	server.Publisher.ClearFaults()
	server.Publisher.ClearRequests()
	server.Clock.Advance(31 * time.Second)

	roster := specPlayer.loadRoster()

	assert.Nil(t, roster.Failure)
	assert.Equal(t, []string{"argent-dawn/emberlyn"}, listRequestedPaths(t, server))
}

type panickingDescriber struct{}

func (panickingDescriber) DescribeForever(
	context.Context, character.Character, game.Locale,
) (character.ForeverRow, error) {
	panic("defect")
}

func TestPanic_FailsOnlyItsRow(t *testing.T) {
	server := startServer(t)
	server.App.Characters.SetForeverDescriber(panickingDescriber{})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	assert.True(t, findRow(t, roster, brannID).Failed)
	assert.False(t, findRow(t, roster, emberlynID).Failed)
	assert.Zero(t, roster.PendingCount)
}

func TestJobRefresh_RecordsAFailedDocumentForTheNextRun(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	emberlyn, err := server.App.Characters.FindCharacter(t.Context(), standin.SpecAccountID, emberlynID, "en_US")
	require.NoError(t, err)
	server.Publisher.LogOut(emberlynID)
	server.Publisher.AddFault(standin.Fault{Match: "/encounters/raids", Status: http.StatusBadRequest})

	err = server.App.Characters.RefreshCharacter(t.Context(), emberlyn.Key)

	require.ErrorIs(t, err, game.ErrUnavailable)
	assert.True(t, findRow(t, specPlayer.getRoster(), emberlynID).Failed)
}

func TestSpentQuota_IsReported(t *testing.T) {
	server := startServer(t, map[string]string{"PUBLISHER_REQUESTS_PER_HOUR": "8"})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	assert.Len(t, roster.Characters, 3)
	assert.Zero(t, roster.PendingCount)
	assert.Equal(t, new("quota_exhausted"), roster.Failure)
}

func TestMissingCharacter_IsUnavailableAndLosesItsDetails(t *testing.T) {
	for name, status := range map[string]int{"404": http.StatusNotFound, "403": http.StatusForbidden} {
		t.Run(name, func(t *testing.T) {
			server, customPlayer := startWithCharacters(t,
				standin.Character{Name: "Mirel", Level: 90, SpecID: 71, ItemLevel: 300, Rating: 2000})
			customPlayer.loadRoster()
			require.NotZero(t, countRows(t, server, "character_documents"))
			server.Publisher.AddFault(standin.Fault{Match: characterPath, Status: status})

			roster := customPlayer.refreshRoster()

			assert.Equal(t, httpapi.Character{
				ID: "us-draenor-mirel", Region: "us", Line: "retail", Name: "Mirel", RealmSlug: "draenor",
				RealmName: "Draenor", Level: 90, ClassID: 1, ClassName: "Warrior", RaceName: "Human", Faction: "alliance",
				Status: httpapi.CharacterStatusUnavailable, FetchedAt: server.Clock.Now().UnixMilli(),
			}, roster.Characters[0])
			assert.Zero(t, countRows(t, server, "character_documents"))
			assert.Nil(t, roster.Failure)
		})
	}
}

func TestMissingCharacter_ReturnsWhenThePublisherHasItAgain(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Match: "/emberlyn", Status: http.StatusNotFound})
	specPlayer.refreshRoster()
	server.Publisher.ClearFaults()

	row := findRow(t, specPlayer.refreshRoster(), emberlynID)

	assert.Equal(t, httpapi.CharacterStatusAvailable, row.Status)
	assert.Equal(t, 5, row.Vault.SlotsUnlocked)
}
