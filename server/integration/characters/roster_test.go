package characters_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

func TestRoster_AnswersAtOnceWithPendingRows(t *testing.T) {
	server := startServer(t)
	specPlayer := signIn(t, server, standin.SpecAccountID)
	server.Publisher.AddFault(standin.Fault{Match: characterPath, Hang: true})

	roster := specPlayer.getRoster()

	assert.Equal(t, 3, roster.PendingCount)
	assert.Equal(t, []string{emberlynID, thornhideID, brannID}, listIDs(roster))
	assert.Equal(t, httpapi.CharacterStatusListed, roster.Characters[0].Status)
	assert.Equal(t, "Mage", roster.Characters[0].ClassName)
}

func TestRoster_FillsInACurrentGameRow(t *testing.T) {
	server := startServer(t)
	server.Publisher.UpdateCharacter(emberlynID, func(c *standin.Character) { c.Rating = 2874.5 })

	roster := signIn(t, server, standin.SpecAccountID).loadRoster()

	row := findRow(t, roster, emberlynID)
	assert.Zero(t, roster.PendingCount)
	assert.Nil(t, roster.Failure)
	assert.Equal(t, httpapi.CharacterStatusAvailable, row.Status)
	assert.Equal(t, []string{"Emberlyn", "Argent Dawn", "Fire", "Mage"},
		[]string{row.Name, row.RealmName, row.SpecName, row.ClassName})
	assert.Equal(t, new(63), row.SpecID)
	assert.Equal(t, new(311), row.ItemLevel)
	assert.Equal(t, new(2874.5), row.MplusScore)
}

func TestRoster_CarriesTheVaultOfARowAtTheLevelCap(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	roster := specPlayer.getRoster()

	require.NotNil(t, findRow(t, roster, emberlynID).Vault)
	assert.Equal(t, 5, findRow(t, roster, emberlynID).Vault.SlotsUnlocked)
	assert.Nil(t, findRow(t, roster, brannID).Vault)
}

func TestRoster_FillsInAForeverRow(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	row := findRow(t, specPlayer.getRoster(), brannID)

	assert.Equal(t, game.LineForever, row.Line)
	assert.Equal(t, "Brann Stonebrow", row.Name)
	assert.Empty(t, row.RealmSlug)
	assert.Equal(t, "Normal", row.RulesetName)
	assert.NotEmpty(t, row.SpecName)
	assert.NotNil(t, row.ItemLevel)
}

func TestRoster_LoadsTheRichAccount(t *testing.T) {
	roster := signIn(t, startServer(t), standin.RichAccountID).loadRoster()

	countsByStatus := map[httpapi.CharacterStatus]int{}
	for _, row := range roster.Characters {
		countsByStatus[row.Status]++
	}
	assert.Equal(t, map[httpapi.CharacterStatus]int{"available": 50, "no_profile": 3}, countsByStatus)
	assert.Nil(t, roster.Failure)
}

func TestRoster_IsAnEmptyListForAnEmptyAccount(t *testing.T) {
	roster := signIn(t, startServer(t), standin.EmptyAccountID).getRoster()

	assert.Equal(t, httpapi.CharacterList{
		Characters: []httpapi.Character{}, MaxLevel: 90, UpdatedAt: new(testTime.UnixMilli()),
		OtherRegions: []character.RegionCount{},
	}, roster)
}

func TestRoster_CountsTheCharactersOfOtherRegions(t *testing.T) {
	_, customPlayer := startWithCharacters(t,
		standin.Character{Name: "Mirel", Region: game.RegionEU},
		standin.Character{Name: "Haneul", Region: game.RegionKR},
		standin.Character{Name: "Bada", Surname: "Kim", Region: game.RegionKR, Line: game.LineForever})

	roster := customPlayer.getRoster()

	assert.Empty(t, roster.Characters)
	assert.Equal(t, []character.RegionCount{{Region: "kr", Count: 2}, {Region: "eu", Count: 1}}, roster.OtherRegions)
}

func TestRoster_RequiresASession(t *testing.T) {
	response := startServer(t).NewClient("").Get("/characters?region=us")

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestRoster_RefusesAnUnknownRegionOrLocale(t *testing.T) {
	specPlayer := signIn(t, startServer(t), standin.SpecAccountID)

	assert.Equal(t, http.StatusBadRequest, specPlayer.Get("/characters?region=cn").Status)
	assert.Equal(t, http.StatusBadRequest, specPlayer.Get("/characters?region=us&locale=xx_XX").Status)
}

func TestDataLanguage_NamesFollowEachLocale(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	for locale, expected := range map[game.Locale]string{
		"en_GB": "Fire", "de_DE": "Feuer", "fr_FR": "Fire (fr)", "es_ES": "Fire (es)", "it_IT": "Fire (it)",
		"pt_BR": "Fire (pt)", "ru_RU": "Fire (ru)", "ko_KR": "화염", "zh_CN": "Fire (zh)", "zh_TW": "Fire (zh)",
	} {
		assert.Equal(t, expected, findRow(t, specPlayer.inLocale(locale).loadRoster(), emberlynID).SpecName, locale)
	}
}

func TestDataLanguage_IgnoresTheNamesOfAnotherLocale(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	server.Publisher.AddFault(standin.Fault{Match: characterPath, Hang: true})

	row := findRow(t, specPlayer.inLocale("de_DE").getRoster(), emberlynID)

	assert.True(t, row.Pending)
	assert.Empty(t, row.SpecName)
	assert.Equal(t, "Magier", row.ClassName)
	assert.Equal(t, new(311), row.ItemLevel)
}

func TestDataLanguage_DoesNotRefetchDocumentsWithoutNames(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)

	specPlayer.inLocale("de_DE").loadRoster()

	assert.Equal(t, 2, server.Publisher.CountRequests("/encounters/raids?locale=de_DE"))
	assert.Zero(t, server.Publisher.CountRequests("/achievements/statistics"))
	assert.Zero(t, server.Publisher.CountRequests("/quests/completed"))
}

func TestPreferences_ChangeOneFieldAtATime(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	require.Equal(t, http.StatusNoContent, specPlayer.setPreferences(emberlynID, `{"pinned": true}`).Status)
	specPlayer.setPreferences(emberlynID, `{"hidden": true}`)
	specPlayer.setPreferences(thornhideID, `{"hidden": true}`)
	specPlayer.setPreferences(thornhideID, `{"hidden": false}`)

	roster := specPlayer.getRoster()
	assert.True(t, findRow(t, roster, emberlynID).Pinned)
	assert.True(t, findRow(t, roster, emberlynID).Hidden)
	assert.False(t, findRow(t, roster, thornhideID).Hidden)
}

func TestPreferences_RefuseAnotherAccountsCharacter(t *testing.T) {
	server, _ := startWithLoadedRoster(t)

	response := signIn(t, server, standin.EmptyAccountID).setPreferences(emberlynID, `{"pinned": true}`)

	response.RequireProblem(http.StatusNotFound, "character_not_found")
}

func TestCharacterID_ThatIsNotValidTextIsRefused(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	for _, id := range []string{"a%00b", "a%FFb"} {
		for _, response := range []*testserver.Response{
			specPlayer.Send(http.MethodPatch, "/characters/"+id+"/preferences", `{"pinned": true}`),
			specPlayer.Get("/media/portrait/" + id + "?region=us"),
		} {
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, response.Status, id)
		}
	}
}

func TestPreferences_RefuseAMalformedBody(t *testing.T) {
	_, specPlayer := startWithLoadedRoster(t)

	for _, body := range []string{`{}`, `{"pinned": "yes"}`, `{"starred": true}`, `{"pinned":`} {
		assert.Equal(t, http.StatusBadRequest, specPlayer.setPreferences(emberlynID, body).Status, body)
	}
}

func TestPortrait_IsServedByItsRandomID(t *testing.T) {
	server, specPlayer := startWithLoadedRoster(t)
	portraitID := findRow(t, specPlayer.getRoster(), emberlynID).PortraitID
	require.NotNil(t, portraitID)

	response := server.NewClient("").Get("/media/portrait/" + *portraitID + "?region=us")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestPortrait_CostsNoCallForAGuessedID(t *testing.T) {
	server, _ := startWithLoadedRoster(t)

	response := server.NewClient("").Get("/media/portrait/" + emberlynID + "?region=us")

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Zero(t, server.Publisher.CountRequests(""))
}
