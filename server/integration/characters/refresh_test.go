package characters_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/httpapi"
)

var specSummaryPaths = []string{"argent-dawn/emberlyn", "argent-dawn/thornhide", "brann-stonebrow"}

func TestRefresh_RequestsOnlySummariesWhenNothingChanged(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)

	specPlayer.refreshRoster()

	assert.ElementsMatch(t, specSummaryPaths, listRequestedPaths(t, server))
	assert.Equal(t, 2, server.Publisher.CountRequests("/profile/user/wow"))
	assert.Equal(t, 5, server.Publisher.CountRequests(""))
}

func TestRefresh_RequestsTheDocumentsOfACharacterThatLoggedOut(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.LogOut(emberlynID)

	specPlayer.refreshRoster()

	assert.ElementsMatch(t, append([]string{
		"argent-dawn/emberlyn/mythic-keystone-profile",
		"argent-dawn/emberlyn/mythic-keystone-profile/season/18",
		"argent-dawn/emberlyn/encounters/raids",
		"argent-dawn/emberlyn/encounters/dungeons",
		"argent-dawn/emberlyn/achievements/statistics",
		"argent-dawn/emberlyn/quests/completed",
	}, specSummaryPaths...), listRequestedPaths(t, server))
}

func TestRefresh_ShowsAKillAfterTheLogout(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.Play(emberlynID, standin.Session{
		Kills: []standin.Kill{{RaidID: 1317, BossID: 2849, Difficulty: "HEROIC"}},
	})

	row := findRow(t, specPlayer.refreshRoster(), emberlynID)

	assert.Equal(t, 6, row.Vault.SlotsUnlocked)
}

func TestRefresh_RequestsOnlyTheSummaryBelowTheLevelCap(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 89})

	customPlayer.loadRoster()

	assert.Equal(t, []string{"draenor/mirel"}, listRequestedPaths(t, server))
}

func TestRefresh_DoesNotRequestASeasonKnownToBeUnplayed(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 90})
	customPlayer.loadRoster()
	server.Publisher.LogOut("us-draenor-mirel")
	server.Publisher.ClearRequests()

	customPlayer.refreshRoster()

	assert.Zero(t, server.Publisher.CountRequests("/mythic-keystone-profile/season"))
}

func TestRefresh_RequestsTheSeasonAfterItsFirstRun(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 90})
	customPlayer.loadRoster()
	server.Publisher.Play("us-draenor-mirel", standin.Session{Runs: []standin.Run{{DungeonID: 249, KeyLevel: 2}}})
	server.Publisher.ClearRequests()

	roster := customPlayer.refreshRoster()

	assert.NotNil(t, roster.Characters[0].MplusScore)
	assert.Equal(t, 1, server.Publisher.CountRequests("/mythic-keystone-profile/season"))
}

func TestRefresh_DoesNotAskAgainForAMissingDocument(t *testing.T) {
	server, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 90, MissingResources: []string{"/quests/completed"}})
	customPlayer.loadRoster()

	customPlayer.refreshRoster()

	assert.Equal(t, 1, server.Publisher.CountRequests("/quests/completed"))
}

func TestRefresh_RequestsOnlyTheDocumentThatFailedLastTime(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 90})
	server.Publisher.AddFault(standin.Fault{Match: "/encounters/raids", Status: http.StatusInternalServerError})
	require.True(t, customPlayer.loadRoster().Characters[0].Failed)
	server.Publisher.ClearFaults()
	server.Publisher.ClearRequests()

	roster := customPlayer.refreshRoster()

	assert.Equal(t, []string{"draenor/mirel", "draenor/mirel/encounters/raids"}, listRequestedPaths(t, server))
	assert.False(t, roster.Characters[0].Failed)
}

func TestRefresh_StartsOnAReadOnlyAfterFiveMinutes(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)

	server.Clock.Advance(5 * time.Minute)
	specPlayer.loadRoster()
	assert.Empty(t, listRequestedPaths(t, server))

	server.Clock.Advance(time.Second)
	specPlayer.loadRoster()
	assert.ElementsMatch(t, specSummaryPaths, listRequestedPaths(t, server))
}

func TestRefresh_IgnoresASecondRequestWithinTenSeconds(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	specPlayer.refreshRoster()
	server.Publisher.ClearRequests()
	server.Clock.Advance(9 * time.Second)

	response := specPlayer.requestRefresh()
	server.WaitUntilIdle()

	assert.Equal(t, http.StatusAccepted, response.Status)
	assert.Zero(t, server.Publisher.CountRequests(""))
}

func TestRefresh_WithoutARegionRepeatsTheLatestOne(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(time.Second)
	specPlayer.inRegion("eu").inLocale("de_DE").loadRoster()

	roster := testserver.Decode[httpapi.CharacterList](specPlayer.Send(http.MethodPost, "/characters/refresh", nil))

	assert.Equal(t, "Feuer", findRow(t, roster, "eu-argent-dawn-emberlyn").SpecName)
}

func TestRefresh_WithoutARegionOrAnEarlierRefreshPicksTheLargestRoster(t *testing.T) {
	_, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Region: "kr"})

	roster := testserver.Decode[httpapi.CharacterList](customPlayer.Send(http.MethodPost, "/characters/refresh", nil))

	assert.Equal(t, []string{"kr-draenor-mirel"}, listIDs(roster))
}

func TestRefresh_WorksAfterThePublisherTokenHasExpired(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(2 * day)
	server.Publisher.UpdateCharacter(emberlynID, func(c *standin.Character) { c.ItemLevel = 315 })

	roster := specPlayer.refreshRoster()

	assert.Equal(t, new(315), findRow(t, roster, emberlynID).ItemLevel)
	assert.Nil(t, roster.Failure)
	assert.Zero(t, server.Publisher.CountRequests("/profile/user/wow"))
}

func TestRefresh_IsNotHeldUpByAHangingCharacter(t *testing.T) {
	server := startServer(t)
	richPlayer := signIn(t, server, standin.RichAccountID)
	server.Publisher.AddFault(standin.Fault{Match: "/draenor/emberlyn", Hang: true})

	roster := richPlayer.waitForPendingCount(1)

	assert.True(t, findRow(t, roster, "us-draenor-emberlyn").Pending)
}

func TestRefresh_AnnouncesEachRowAndThenTheEnd(t *testing.T) {
	server := startServer(t)
	specPlayer := signIn(t, server, standin.SpecAccountID)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: "us", AccessToken: specPlayer.Token})

	specPlayer.getRoster()

	var announced []httpapi.Character
	for event := connection.ReadEvent(); event.Type != "roster"; event = connection.ReadEvent() {
		var data struct{ Character httpapi.Character }
		require.NoError(t, json.Unmarshal(event.Data, &data))
		announced = append(announced, data.Character)
	}
	assert.ElementsMatch(t, specPlayer.getRoster().Characters, announced)
}
