package characters_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/httpapi"
)

func TestRetention_DeletesWhatWasNotRefreshedForThirtyDays(t *testing.T) {
	server, _ := startWithLoadedRoster(t)

	server.Clock.Advance(29 * day)
	server.RunJob("character-retention")
	require.Equal(t, 6, countRows(t, server, "characters"))

	server.Clock.Advance(day)
	server.RunJob("character-retention")
	assert.Zero(t, countRows(t, server, "characters"))
	assert.Zero(t, countRows(t, server, "character_documents"))
}

func TestRetention_DeletesTheDocumentsOfALocaleNoLongerUsed(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(26 * day)
	specPlayer.inLocale("de_DE").loadRoster()
	server.Clock.Advance(4 * day)

	server.RunJob("character-retention")

	assert.Zero(t, countRows(t, server, "character_documents WHERE locale = 'en_US'"))
	assert.NotZero(t, countRows(t, server, "character_documents WHERE locale = 'de_DE'"))
}

func TestRetention_IsNotExtendedByA404(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.RemoveCharacter(brannID)
	server.Clock.Advance(20 * day)
	require.Equal(t, httpapi.CharacterStatusUnavailable, findRow(t, specPlayer.loadRoster(), brannID).Status)
	server.Clock.Advance(10 * day)

	server.RunJob("character-retention")

	assert.Zero(t, countRows(t, server, "characters WHERE line = 'forever'"))
}

func TestRetention_KeepsOnlyTheRosterFieldsOfARecentlyListedRow(t *testing.T) {
	server, _ := startWithLoadedRoster(t)
	server.Clock.Advance(29 * day)
	specPlayer := signIn(t, server, standin.SpecAccountID)
	server.Clock.Advance(day)

	server.RunJob("character-retention")

	assert.Zero(t, countRows(t, server, "characters WHERE status <> 'listed' OR item_level IS NOT NULL"))
	assert.Len(t, specPlayer.loadRoster().Characters, 3)
}

func TestRetention_KeepsThePlayersPins(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	specPlayer.setPreferences(emberlynID, `{"pinned": true}`)
	server.Clock.Advance(40 * day)
	server.RunJob("character-retention")

	roster := signIn(t, server, standin.SpecAccountID).getRoster()

	assert.True(t, findRow(t, roster, emberlynID).Pinned)
}

func TestRetention_RenewsAnUnchangedDocumentBeforeItsLimit(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)

	server.Clock.Advance(24 * day)
	specPlayer.loadRoster()
	require.Zero(t, server.Publisher.CountRequests("/emberlyn/encounters/raids"))

	server.Clock.Advance(day)
	specPlayer.loadRoster()
	assert.Equal(t, 1, server.Publisher.CountRequests("/emberlyn/encounters/raids"))
}

func TestRevalidation_AsksOnceInTwentyDays(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(20 * day)
	specPlayer.loadRoster()
	server.Publisher.ClearRequests()

	server.RunJob("character-revalidation")
	require.Empty(t, listRequestedPaths(t, server))

	server.Clock.Advance(time.Hour)
	server.RunJob("character-revalidation")
	server.RunJob("character-revalidation")

	assert.ElementsMatch(t,
		[]string{"argent-dawn/emberlyn/status", "argent-dawn/thornhide/status", "brann-stonebrow/status"},
		listRequestedPaths(t, server))
}

func TestRevalidation_DeletesTheProfile(t *testing.T) {
	for name, invalidate := range map[string]func(*standin.Character){
		"is_valid false": func(c *standin.Character) { c.IsInvalid = true },
		"another id":     func(c *standin.Character) { c.ID++ },
		"404":            func(c *standin.Character) { c.MissingResources = []string{"/status"} },
	} {
		t.Run(name, func(t *testing.T) {
			server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 90})
			customPlayer.loadRoster()
			server.Publisher.UpdateCharacter("us-draenor-mirel", invalidate)
			server.Clock.Advance(21 * day)

			server.RunJob("character-revalidation")

			assert.Equal(t, 1, countRows(t, server, "characters WHERE status = 'unavailable'"))
			assert.Zero(t, countRows(t, server, "character_documents"))
		})
	}
}

func TestRevalidation_IsNotUndoneByARefreshWhileTheCharacterIsInvalid(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 90, IsInvalid: true})
	customPlayer.loadRoster()
	server.Clock.Advance(21 * day)
	server.RunJob("character-revalidation")

	assert.Equal(t, httpapi.CharacterStatusUnavailable, customPlayer.loadRoster().Characters[0].Status)
}

func TestRevalidation_DeletesNothingDuringAnOutage(t *testing.T) {
	server, _ := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Status: http.StatusNotFound, Body: new("")})
	server.Clock.Advance(21 * day)

	err := server.App.Scheduler.RunJob(t.Context(), "character-revalidation")

	require.Error(t, err)
	assert.Equal(t, 3, countRows(t, server, "characters WHERE status = 'available'"))
}

func TestDeleteAccount_LeavesNoCharacterData(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	specPlayer.setPreferences(emberlynID, `{"pinned": true}`)
	specPlayer.refreshRoster()

	require.Equal(t, http.StatusNoContent, specPlayer.Send(http.MethodDelete, "/account", nil).Status)

	for _, table := range []string{
		"characters", "character_documents", "character_preferences", "rosters", "roster_refreshes", "roster_requests",
	} {
		assert.Zero(t, countRows(t, server, table), table)
	}
}
