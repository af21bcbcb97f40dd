package characters_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/httpapi"
)

const rosterPath = "/profile/user/wow"

func TestSignIn_RequestsTheRosterOfEachRegionAndLine(t *testing.T) {
	server := startServer(t)

	signIn(t, server, standin.SpecAccountID)

	assert.Equal(t, 8, server.Publisher.CountRequests(rosterPath))
	assert.Empty(t, listRequestedPaths(t, server))
}

func TestSignIn_LoadsACharacterCreatedSinceTheLastOne(t *testing.T) {
	server, _ := startWithLoadedRoster(t)
	server.Publisher.AddCharacters(standin.SpecAccountID, standin.Character{Name: "Mirel", Level: 40})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	assert.Equal(t, httpapi.CharacterStatusAvailable, findRow(t, roster, "us-draenor-mirel").Status)
}

func TestSignIn_ReportsAFailedRosterAndRetriesItUnaided(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: rosterPath, Status: http.StatusServiceUnavailable})
	specPlayer := signIn(t, server, standin.SpecAccountID)
	require.Equal(t, new("publisher_unavailable"), specPlayer.loadRoster().Failure)
	server.Publisher.ClearFaults()
	server.Clock.Advance(31 * time.Second)

	roster := specPlayer.loadRoster()

	assert.Len(t, roster.Characters, 3)
	assert.Zero(t, roster.PendingCount)
	assert.Nil(t, roster.Failure)
}

func TestSignIn_ReportsAForbiddenRosterWithoutRetrying(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: rosterPath, Status: http.StatusForbidden})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	assert.Equal(t, new("publisher_forbidden"), roster.Failure)
	assert.Equal(t, 8, server.Publisher.CountRequests(rosterPath))
}

func TestSignIn_ServesTheCurrentGameWhereForeverIsRefused(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "profile-forever", Status: http.StatusForbidden})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	assert.Equal(t, []string{emberlynID, thornhideID}, listIDs(roster))
	assert.Nil(t, roster.Failure)
}

func TestSignIn_ReportsNoFailureForAnEmpty404FromForever(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "profile-forever", Status: http.StatusNotFound, Body: new("")})

	assert.Nil(t, signIn(t, server, standin.SpecAccountID).loadRoster().Failure)
}

func TestImport_RemovesADeletedCharacter(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.RemoveCharacter(thornhideID)

	assert.Equal(t, []string{emberlynID, brannID}, listIDs(specPlayer.refreshRoster()))
}

func TestImport_KeepsThePinOfARenamedCharacter(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	specPlayer.setPreferences(emberlynID, `{"pinned": true}`)
	server.Publisher.UpdateCharacter(emberlynID, func(c *standin.Character) { c.Name = "Cindra" })

	roster := specPlayer.refreshRoster()

	assert.Len(t, roster.Characters, 3)
	assert.True(t, findRow(t, roster, "us-argent-dawn-cindra").Pinned)
}

func TestImport_FollowsTwoCharactersThatExchangeNames(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.UpdateCharacter(emberlynID, func(c *standin.Character) { c.Name = "Spare" })
	server.Publisher.UpdateCharacter(thornhideID, func(c *standin.Character) { c.Name = "Emberlyn" })
	server.Publisher.UpdateCharacter("us-argent-dawn-spare", func(c *standin.Character) { c.Name = "Thornhide" })

	roster := specPlayer.refreshRoster()

	assert.Equal(t, "Druid", findRow(t, roster, emberlynID).ClassName)
	assert.Equal(t, "Mage", findRow(t, roster, thornhideID).ClassName)
}

func TestDiscover_AddsAndLoadsANewCharacter(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddCharacters(standin.SpecAccountID, standin.Character{Name: "Mirel", Level: 40})

	result := testserver.Decode[httpapi.DiscoverCharacters200JSONResponse](specPlayer.discoverCharacters())

	assert.Equal(t, 1, result.AddedCount)
	assert.Len(t, result.Roster.Characters, 4)
	assert.Equal(t, httpapi.CharacterStatusAvailable, findRow(t, specPlayer.loadRoster(), "us-draenor-mirel").Status)
}

func TestDiscover_AsksForASignInAfterThePublisherTokenHasExpired(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(day)

	specPlayer.discoverCharacters().RequireProblem(http.StatusConflict, "publisher_sign_in_required")
}

func TestDiscover_AsksForASignInAfterThePublisherRevokedTheToken(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.RevokeTokens()

	specPlayer.discoverCharacters().RequireProblem(http.StatusConflict, "publisher_sign_in_required")
}

func TestDiscover_ReportsAnOutage(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Status: http.StatusServiceUnavailable})

	specPlayer.discoverCharacters().RequireProblem(http.StatusServiceUnavailable, "publisher_unavailable")
}

func TestDiscover_RefusesASecondRequestWithinTenSeconds(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)
	specPlayer.discoverCharacters()

	specPlayer.discoverCharacters().RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
