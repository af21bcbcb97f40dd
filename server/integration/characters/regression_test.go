package characters_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

func TestNames_AreLowerCasedAndEncodedOnceButDisplayedAsGiven(t *testing.T) {
	server, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Ðarvo", Level: 70},
		standin.Character{Name: "Мирта", Level: 60},
		standin.Character{Name: "달빛검", Level: 50})

	roster := customPlayer.loadRoster()

	assert.ElementsMatch(t, []string{
		"draenor/%C3%B0arvo", "draenor/%D0%BC%D0%B8%D1%80%D1%82%D0%B0", "draenor/%EB%8B%AC%EB%B9%9B%EA%B2%80",
	}, listRequestedPaths(t, server))
	for index, expected := range []string{"Ðarvo", "Мирта", "달빛검"} {
		assert.Equal(t, expected, roster.Characters[index].Name)
		assert.Equal(t, httpapi.CharacterStatusAvailable, roster.Characters[index].Status)
	}
}

func TestNames_WorkInOurOwnPaths(t *testing.T) {
	_, customPlayer := startWithCharacters(t, standin.Character{Name: "Ðarvo", RealmSlug: "aggra-português"})

	customPlayer.setPreferences("us-aggra-português-ðarvo", `{"pinned": true}`)

	assert.True(t, customPlayer.getRoster().Characters[0].Pinned)
}

func TestRealms_UseThePublishersSlug(t *testing.T) {
	server, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 70, RealmSlug: "aggra-português"},
		standin.Character{Name: "Mirel", Level: 60, RealmSlug: "azjolnerub"},
		standin.Character{Name: "Mirel", Level: 50, RealmSlug: "kelthuzad"})

	roster := customPlayer.loadRoster()

	assert.ElementsMatch(t, []string{"aggra-portugu%C3%AAs/mirel", "azjolnerub/mirel", "kelthuzad/mirel"},
		listRequestedPaths(t, server))
	for index, expected := range []string{"Aggra (Português)", "Azjol-Nerub", "Kel'Thuzad"} {
		assert.Equal(t, expected, roster.Characters[index].RealmName)
	}
}

func TestIdentity_SeparatesOneNameByRealmAndRegion(t *testing.T) {
	_, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 90, Region: game.RegionEU, RealmSlug: "draenor", Rating: 1000},
		standin.Character{Name: "Mirel", Level: 90, Region: game.RegionEU, RealmSlug: "silvermoon", Rating: 2000},
		standin.Character{Name: "Mirel", Level: 90, Region: game.RegionUS, RealmSlug: "draenor", Rating: 3000})

	europe, america := customPlayer.inRegion(game.RegionEU).loadRoster(), customPlayer.loadRoster()

	assert.Equal(t, new(1000.0), findRow(t, europe, "eu-draenor-mirel").MplusScore)
	assert.Equal(t, new(2000.0), findRow(t, europe, "eu-silvermoon-mirel").MplusScore)
	assert.Equal(t, new(3000.0), findRow(t, america, "us-draenor-mirel").MplusScore)
}

func TestIdentity_DoesNotShowAnotherPlayerWhoTookTheName(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Clock.Advance(2 * day)
	server.Publisher.RemoveCharacter(emberlynID)
	server.Publisher.AddCharacters(customAccountID,
		standin.Character{Name: "Emberlyn", RealmSlug: "argent-dawn", Level: 90, ItemLevel: 200})

	row := findRow(t, specPlayer.loadRoster(), emberlynID)

	assert.Equal(t, httpapi.CharacterStatusUnavailable, row.Status)
	assert.Nil(t, row.ItemLevel)
}

func TestTransfer_LeavesOneRow(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 70})
	customPlayer.loadRoster()
	server.Publisher.TransferCharacter("us-draenor-mirel", "silvermoon")

	roster := customPlayer.refreshRoster()

	require.Equal(t, []string{"us-silvermoon-mirel"}, listIDs(roster))
	assert.Equal(t, httpapi.CharacterStatusAvailable, roster.Characters[0].Status)
}

func TestTransfer_KeepsThePinButNotTheHiddenFlag(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 70})
	customPlayer.setPreferences("us-draenor-mirel", `{"pinned": true, "hidden": true}`)
	server.Publisher.TransferCharacter("us-draenor-mirel", "silvermoon")

	row := findRow(t, customPlayer.refreshRoster(), "us-silvermoon-mirel")

	assert.True(t, row.Pinned)
	assert.False(t, row.Hidden)
}

func TestTransfer_DoesNotPinANewCharacterOfAnotherClass(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 70, ClassID: 8})
	customPlayer.setPreferences("us-draenor-mirel", `{"pinned": true}`)
	server.Publisher.RemoveCharacter("us-draenor-mirel")
	server.Publisher.AddCharacters(customAccountID, standin.Character{Name: "Mirel", Level: 10, ClassID: 1})

	assert.False(t, findRow(t, customPlayer.refreshRoster(), "us-draenor-mirel").Pinned)
}

func TestTransfer_AFailedRosterRequestRemovesNobody(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)

	for name, fault := range map[string]standin.Fault{
		"server error":     {Status: http.StatusInternalServerError},
		"not found":        {Status: http.StatusNotFound},
		"forbidden":        {Status: http.StatusForbidden},
		"empty object":     {Body: new(`{}`)},
		"incomplete entry": {Body: new(`{"wow_accounts": [{"characters": [{"level": 90}]}]}`)},
	} {
		fault.Match = rosterPath
		server.Publisher.ClearFaults()
		server.Publisher.AddFault(fault)

		assert.Equal(t, []string{emberlynID, thornhideID, brannID}, listIDs(specPlayer.refreshRoster()), name)
	}
}

func TestLowLevel_IsListedAndNotCalledUnavailable(t *testing.T) {
	_, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 3, ClassID: 8}, standin.Character{Name: "Tavin", Level: 70})

	roster := customPlayer.inLocale("de_DE").loadRoster()

	row := findRow(t, roster, "us-draenor-mirel")
	assert.Equal(t, httpapi.CharacterStatusNoProfile, row.Status)
	assert.Equal(t, "Magier", row.ClassName)
	assert.Equal(t, httpapi.CharacterStatusAvailable, findRow(t, roster, "us-draenor-tavin").Status)
	assert.Nil(t, roster.Failure)
}

func TestPartial404_EmptiesOnlyWhatIsMissing(t *testing.T) {
	server := startServer(t)
	server.Publisher.UpdateCharacter(emberlynID, func(c *standin.Character) {
		c.MissingResources = []string{"/encounters/raids", "/achievements/statistics", "/quests/completed"}
	})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	row := findRow(t, roster, emberlynID)
	assert.Equal(t, httpapi.CharacterStatusAvailable, row.Status)
	assert.NotNil(t, row.MplusScore)
	assert.Equal(t, 3, row.Vault.SlotsUnlocked)
	assert.Nil(t, roster.Failure)
}

func TestPartial404_ServesTheRosterWithoutAnyGameData(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/data/wow/", Status: http.StatusNotFound})

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	row := findRow(t, roster, emberlynID)
	assert.NotNil(t, row.MplusScore)
	assert.Equal(t, 5, row.Vault.SlotsUnlocked)
	assert.Nil(t, roster.Failure)
}

func TestUnknownContent_LoadsAndIsLogged(t *testing.T) {
	server, customPlayer := startWithCharacters(t, standin.Character{
		Name: "Mirel", Level: 90, Kills: []standin.Kill{{RaidID: 7777, BossID: 8888, Difficulty: "STORY", At: testTime}},
	})

	row := customPlayer.loadRoster().Characters[0]

	assert.Equal(t, httpapi.CharacterStatusAvailable, row.Status)
	assert.False(t, row.Failed)
	assert.Contains(t, server.GetLog(), "difficulty=STORY instance_id=7777")
}

func TestNewSeason_HasNoScoreBeforeTheFirstLogout(t *testing.T) {
	server, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Level: 90, Rating: 2650, LastLogoutAt: testTime.Add(-10 * day)})
	server.Publisher.SetSeason(19, testTime.Add(-2*day))

	row := customPlayer.loadRoster().Characters[0]

	assert.Equal(t, httpapi.CharacterStatusAvailable, row.Status)
	assert.Nil(t, row.MplusScore)
	assert.False(t, row.Failed)
}

func TestNewSeason_HidesAStoredScoreThatCannotBeRefreshed(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.SetSeason(19, testTime.Add(time.Hour))
	server.Publisher.AddFault(standin.Fault{Match: characterPath, Status: http.StatusBadRequest})
	server.Clock.Advance(2 * day)

	assert.Nil(t, findRow(t, specPlayer.loadRoster(), emberlynID).MplusScore)
}
