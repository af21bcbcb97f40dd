package publisher

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
	"ninefold/server/internal/gamedata"
	"ninefold/server/internal/media"
)

func newGameDataSampleClient(t *testing.T) *Client {
	return newSampleClient(t, map[string]string{
		"/data/wow/playable-class/index":                                   "profile/playable-class-index.json",
		"/data/wow/playable-class/7":                                       "profile/playable-class.json",
		"/data/wow/journal-instance/1300":                                  "profile/journal-instance.json",
		"/data/wow/keystone-affix/10":                                      "profile/keystone-affix.json",
		"/data/wow/media/item/19019":                                       "profile/media-item.json",
		"/data/wow/mythic-keystone/dungeon/197":                            "profile/mythic-keystone-dungeon.json",
		"/data/wow/mythic-keystone/period/index":                           "profile/mythic-keystone-period-index.json",
		"/data/wow/mythic-keystone/period/1024":                            "profile/mythic-keystone-period.json",
		"/data/wow/mythic-keystone/season/index":                           "profile/mythic-keystone-season-index.json",
		"/data/wow/mythic-keystone/season/15":                              "profile/mythic-keystone-season.json",
		"/data/wow/connected-realm/index":                                  "profile/connected-realm-index.json",
		"/data/wow/connected-realm/121/mythic-leaderboard/index":           "profile/mythic-leaderboard-index.json",
		"/data/wow/connected-realm/1305/mythic-leaderboard/199/period/946": "profile/mythic-leaderboard.json",
	})
}

func TestFetchBuild_ReadsTheRecordedNamespace(t *testing.T) {
	build, err := newGameDataSampleClient(t).FetchBuild(t.Context(), game.RegionUS, game.LineRetail)

	require.NoError(t, err)
	require.Equal(t, "11.2.0_62213", build)
}

func TestFetchCurrentPeriod_MapsTheRecordedResponses(t *testing.T) {
	period, err := newGameDataSampleClient(t).FetchCurrentPeriod(t.Context(), game.RegionUS)

	require.NoError(t, err)
	require.Equal(t, gamedata.Period{ID: 1024, Start: time.Date(2018, time.April, 10, 15, 0, 0, 0, time.UTC)}, period)
}

func TestFetchCurrentKeystoneSeason_MapsTheRecordedResponses(t *testing.T) {
	season, err := newGameDataSampleClient(t).FetchCurrentKeystoneSeason(t.Context(), game.RegionUS)

	require.NoError(t, err)
	require.Equal(t, gamedata.KeystoneSeason{ID: 15, Start: time.UnixMilli(1535500800000).UTC()}, season)
}

func TestFetchLeaderboards_MapsTheRecordedResponses(t *testing.T) {
	leaderboards, err := newGameDataSampleClient(t).FetchLeaderboards(t.Context(), game.RegionUS)

	require.NoError(t, err)
	require.Len(t, leaderboards, 8)
	require.Equal(t, gamedata.Leaderboard{ConnectedRealmID: 121, DungeonID: 378}, leaderboards[0])
}

func TestFetchLeaderboardAffixes_MapsTheRecordedResponse(t *testing.T) {
	board := gamedata.Leaderboard{ConnectedRealmID: 1305, DungeonID: 199}

	affixes, err := newGameDataSampleClient(t).FetchLeaderboardAffixes(t.Context(), game.RegionEU, board, 946)

	require.NoError(t, err)
	require.Equal(t, gamedata.Affix{ID: 9, Name: "Tyrannical", StartingLevel: 2}, affixes[0])
}

func TestFetchAffix_MapsTheRecordedResponse(t *testing.T) {
	affix, err := newGameDataSampleClient(t).FetchAffix(t.Context(), game.RegionUS, game.LocaleEnglish, 10)

	require.NoError(t, err)
	require.Equal(t, "Fortified", affix.Name)
	require.Contains(t, affix.Description, "20%")
}

func TestFetchClass_MapsTheRecordedResponse(t *testing.T) {
	class, err := newGameDataSampleClient(t).FetchClass(t.Context(), game.RegionUS, game.LocaleEnglish, 7)

	require.NoError(t, err)
	require.Equal(t, gamedata.Class{ID: 7, Name: "Shaman", Specs: []gamedata.Named{
		{ID: 262, Name: "Elemental"}, {ID: 263, Name: "Enhancement"}, {ID: 264, Name: "Restoration"},
	}}, class)
}

func TestFetchInstance_MapsTheRecordedResponse(t *testing.T) {
	instance, err := newGameDataSampleClient(t).FetchInstance(t.Context(), game.RegionUS, game.LocaleEnglish, 1300)

	require.NoError(t, err)
	require.Equal(t, "Magisters' Terrace", instance.Name)
	require.Equal(t, gamedata.Named{ID: 2659, Name: "Arcanotron Custos"}, instance.Bosses[0])
	require.Equal(t, "NORMAL", instance.Difficulties[0])
}

func TestFetchDungeon_MapsTheRecordedResponse(t *testing.T) {
	dungeon, err := newGameDataSampleClient(t).FetchDungeon(t.Context(), game.RegionUS, game.LocaleEnglish, 197)

	require.NoError(t, err)
	require.Equal(t, gamedata.Dungeon{ID: 197, InstanceID: 716, Name: "Eye of Azshara", TimeLimitMs: 2100000}, dungeon)
}

func TestFetchIconURL_MapsTheRecordedResponse(t *testing.T) {
	url, err := newGameDataSampleClient(t).FetchIconURL(t.Context(), game.RegionUS, media.KindItem, 19019)

	require.NoError(t, err)
	require.Equal(t, "https://render.worldofwarcraft.com/us/icons/56/inv_sword_39.jpg", url)
}
