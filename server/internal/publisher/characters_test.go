package publisher

import (
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

var (
	retailTestAddress  = character.Address{Region: "us", Line: game.LineRetail, RealmSlug: "realm", NameSlug: "name"}
	foreverTestAddress = character.Address{Region: "us", Line: game.LineForever, NameSlug: "first-last"}
)

// newProfileSampleClient answers the resource at suffix of retailTestAddress with a recorded response.
func newProfileSampleClient(t *testing.T, suffix, sample string) *Client {
	t.Helper()
	return newSampleClient(t, map[string]string{"/profile/wow/character/realm/name" + suffix: "profile/" + sample})
}

func newFixedBodyClient(t *testing.T, body string) *Client {
	t.Helper()
	return newTestClient(t, func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, body) })
}

func TestFetchRoster_MapsTheRecordedAccount(t *testing.T) {
	client := newSampleClient(t, map[string]string{"/profile/user/wow": "profile/account-profile.json"})

	entries, err := client.FetchRoster(t.Context(), "us", game.LineRetail, "user-token")

	require.NoError(t, err)
	require.Len(t, entries, 2)
	assert.Equal(t, 0, entries[0].Level)
	assert.Equal(t, "us-steamwheedle-cartel-rilian", entries[1].FormatID())
	assert.Equal(t, []any{int64(187393265), "Rilian", 6, 2, "alliance"},
		[]any{entries[1].PublisherID, entries[1].Name, entries[1].Level, entries[1].ClassID, entries[1].Faction})
	assert.Equal(t, character.Names{Realm: "Steamwheedle Cartel", Class: "Paladin", Race: "Human"},
		entries[1].Names["en_US"])
}

func TestFetchRoster_MapsTheForeverAccount(t *testing.T) {
	client := newSampleClient(t,
		map[string]string{"/profile/user/wow": "market/forever/account_profile_transcribed.json"})

	entries, err := client.FetchRoster(t.Context(), "us", game.LineForever, "user-token")

	require.NoError(t, err)
	require.Len(t, entries, 1)
	assert.Equal(t, "us-forever-davina-asaria", entries[0].FormatID())
	assert.Equal(t, "Davina Asaria", entries[0].Name)
}

func TestFetchRoster_PrefersThePublishersForeverSlug(t *testing.T) {
	client := newFixedBodyClient(t, `{"wow_accounts": [{"characters": [
		{"id": 1, "name": "Zoë", "surname": "O'Dell",
		 "character": {"href": "https://host.invalid/profile/wow/character/zo%C3%AB-odell?namespace=profile-forever-us"}},
		{"id": 2, "name": "Brann", "surname": "Oakmantle"}]}]}`)

	entries, err := client.FetchRoster(t.Context(), "us", game.LineForever, "user-token")

	require.NoError(t, err)
	assert.Equal(t, []string{"zoë-odell", "brann-oakmantle"}, []string{entries[0].NameSlug, entries[1].NameSlug})
}

func TestFetchRoster_FallsBackToEnglishForANullName(t *testing.T) {
	client := newFixedBodyClient(t, `{"wow_accounts": [{"characters": [{"id": 1, "name": "Mirel",
		"realm": {"slug": "draenor", "name": null},
		"playable_class": {"id": 8, "name": {"en_US": "Mage", "de_DE": "Magier", "fr_FR": null}}}]}]}`)

	entries, err := client.FetchRoster(t.Context(), "us", game.LineRetail, "user-token")

	require.NoError(t, err)
	assert.Equal(t, character.Names{Class: "Magier"}, entries[0].Names["de_DE"])
	assert.Equal(t, character.Names{Class: "Mage"}, entries[0].Names["fr_FR"])
}

func TestFetchSummary_MapsTheRecordedCharacter(t *testing.T) {
	client := newProfileSampleClient(t, "", "character-summary.json")

	summary, err := client.FetchSummary(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	assert.Equal(t, character.Summary{
		PublisherID: 202694596, Level: 80, ClassID: 2, Faction: "horde", SpecID: new(70), ItemLevel: new(81),
		Names: character.Names{
			Realm: "Barthilas", Class: "Paladin", Race: "Blood Elf", Spec: "Retribution", Guild: "Big Chur",
		},
		LastLogoutAt: time.UnixMilli(1771357987000).UTC(),
	}, summary)
}

func TestFetchSummary_MapsTheRecordedForeverCharacters(t *testing.T) {
	for sample, expected := range map[string]character.Summary{
		"level60_priest": {
			PublisherID: 5068435, Level: 60, ClassID: 5, Faction: "alliance",
			Names:        character.Names{Class: "Priest", Race: "Human", Ruleset: "Normal"},
			LastLogoutAt: time.UnixMilli(1796094419000).UTC(),
		},
		"level10_hunter": {
			PublisherID: 30093293, Level: 10, ClassID: 3, Faction: "alliance",
			Names:        character.Names{Class: "Hunter", Race: "Human", Ruleset: "Normal", Guild: "SideQuest"},
			LastLogoutAt: time.UnixMilli(1794202634000).UTC(),
		},
		"level32_warrior": {
			PublisherID: 5039509, Level: 32, ClassID: 1, Faction: "horde", ItemLevel: new(26),
			Names:        character.Names{Class: "Warrior", Race: "Tauren", Ruleset: "Normal", Guild: "Fuzion"},
			LastLogoutAt: time.UnixMilli(1794306525000).UTC(),
		},
	} {
		t.Run(sample, func(t *testing.T) {
			client := newSampleClient(t, map[string]string{
				"/profile/wow/character/first-last": "market/forever/character_summary_" + sample + ".json",
			})

			actual, err := client.FetchSummary(t.Context(), foreverTestAddress, "en_US")

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestFetchSummary_AcceptsUnknownFieldsAndValues(t *testing.T) {
	client := newFixedBodyClient(t, `{"id": 1, "level": 10, "character_class": {"id": 99, "name": null},
		"faction": {"type": "PANDAREN"}, "housing": {"rooms": []}, "last_login_timestamp": 1000}`)

	summary, err := client.FetchSummary(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	assert.Equal(t, character.Summary{
		PublisherID: 1, Level: 10, ClassID: 99, Faction: "neutral", LastLogoutAt: time.UnixMilli(1000).UTC(),
	}, summary)
}

func TestFetchValidity_MapsTheRecordedStatus(t *testing.T) {
	client := newProfileSampleClient(t, "/status", "character-status.json")

	validity, err := client.FetchValidity(t.Context(), retailTestAddress)

	require.NoError(t, err)
	assert.Equal(t, character.Validity{PublisherID: 229483897, Valid: true}, validity)
}

func TestFetchValidity_DoesNotReadAMissingFieldAsInvalid(t *testing.T) {
	_, err := newFixedBodyClient(t, `{"id": 1}`).FetchValidity(t.Context(), retailTestAddress)

	assert.ErrorIs(t, err, game.ErrUnavailable)
}

func TestFetchPortraitURL_SelectsTheAvatarOfBothLines(t *testing.T) {
	client := newSampleClient(t, map[string]string{
		"/profile/wow/character/realm/name/character-media": "profile/character-media.json",
		"/profile/wow/character/first-last/character-media": "market/forever/character_media_level60_priest.json",
	})

	retailURL, retailErr := client.FetchPortraitURL(t.Context(), retailTestAddress)
	foreverURL, foreverErr := client.FetchPortraitURL(t.Context(), foreverTestAddress)

	require.NoError(t, retailErr)
	require.NoError(t, foreverErr)
	assert.Contains(t, retailURL, "/202694596-avatar.jpg")
	assert.Contains(t, foreverURL, "/5068435-avatar.jpg")
}

func TestFetchKeystoneProfile_MapsTheRecordedProfile(t *testing.T) {
	client := newProfileSampleClient(t, "/mythic-keystone-profile", "character-mythic-keystone-profile.json")

	profile, err := client.FetchKeystoneProfile(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	assert.Equal(t, 969, profile.PeriodID)
	assert.Equal(t, []int{11, 12, 10, 9}, profile.SeasonIDs)
	assert.Equal(t, new(1688.9409), profile.Rating)
	require.Len(t, profile.Runs, 3)
	assert.Equal(t, character.KeystoneRun{
		DungeonID: 404, DungeonName: "Neltharus", KeyLevel: 8, Timed: true, Score: 147.29933,
		Duration: 1774187 * time.Millisecond, CompletedAt: time.UnixMilli(1721966791000).UTC(),
	}, profile.Runs[0])
}

func TestFetchKeystoneProfile_AcceptsOmittedArrays(t *testing.T) {
	client := newFixedBodyClient(t, `{"current_period": {"period": {"id": 1051}}}`)

	profile, err := client.FetchKeystoneProfile(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	assert.Equal(t, character.KeystoneProfile{PeriodID: 1051, Runs: []character.KeystoneRun{}}, profile)
}

func TestFetchKeystoneSeason_MapsTheRecordedSeason(t *testing.T) {
	client := newProfileSampleClient(t, "/mythic-keystone-profile/season/12", "character-mythic-keystone-season.json")

	season, err := client.FetchKeystoneSeason(t.Context(), retailTestAddress, "en_US", 12)

	require.NoError(t, err)
	assert.Equal(t, new(1688.9409), season.Rating)
	require.Len(t, season.Runs, 9)
	assert.Equal(t, "The Nokhud Offensive", season.Runs[0].DungeonName)
}

func TestFetchRaidEncounters_ListsACurrentRaidOnceUnderItsExpansion(t *testing.T) {
	client := newProfileSampleClient(t, "/encounters/raids", "character-encounters-raids.json")

	raids, err := client.FetchRaidEncounters(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	require.Len(t, raids, 11)
	assert.False(t, raids[0].InCurrentSeason)
	raid := raids[8]
	assert.Equal(t, []any{1200, 503, true, 3}, []any{raid.ID, raid.ExpansionID, raid.InCurrentSeason, len(raid.Modes)})
	assert.Equal(t, 8, raid.Modes[0].BossCount)
	assert.Equal(t,
		character.Encounter{ID: 2480, Name: "Eranog", KillCount: 3, LastKillAt: time.UnixMilli(1721583660000).UTC()},
		raid.Modes[0].Encounters[0])
}

func TestFetchRaidEncounters_ShowsTheKillsOfTheRecordedWeek(t *testing.T) {
	client := newProfileSampleClient(t, "/encounters/raids", "character-encounters-raids.json")
	period969Start := time.UnixMilli(1721746800000)

	raids, err := client.FetchRaidEncounters(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	var bossIDs []int
	for _, raid := range raids {
		for _, mode := range raid.Modes {
			for _, encounter := range mode.Encounters {
				if !encounter.LastKillAt.Before(period969Start) {
					bossIDs = append(bossIDs, encounter.ID)
				}
			}
		}
	}
	assert.ElementsMatch(t, []int{2522, 2529, 2530}, bossIDs)
}

func TestFetchRaidEncounters_ReportsAResponseWithoutFields(t *testing.T) {
	_, err := newFixedBodyClient(t, " { }\n").FetchRaidEncounters(t.Context(), retailTestAddress, "en_US")

	assert.ErrorIs(t, err, character.ErrEmptyDocument)
}

func TestFetchDungeonEncounters_MarksTheRecordedSeasonsDungeons(t *testing.T) {
	client := newProfileSampleClient(t, "/encounters/dungeons", "character-encounters-dungeons.json")

	dungeons, err := client.FetchDungeonEncounters(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	assert.Len(t, dungeons, 27)
	assert.Len(t, slices.DeleteFunc(dungeons, func(dungeon character.Instance) bool { return !dungeon.InCurrentSeason }), 8)
}

func TestFetchAchievementStatistics_FindsTheCountersOfEverySubcategory(t *testing.T) {
	client := newProfileSampleClient(t, "/achievements/statistics", "character-achievements-statistics.json")

	statistics, err := client.FetchAchievementStatistics(t.Context(), retailTestAddress)

	require.NoError(t, err)
	assert.Len(t, statistics, 46)
	assert.Equal(t, character.Statistic{Quantity: 431, UpdatedAt: time.UnixMilli(1411960874000).UTC()}, statistics[344])
}
