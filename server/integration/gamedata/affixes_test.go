package gamedata_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

const (
	affixesPath     = "/affixes?region=eu"
	leaderboardPath = "/mythic-leaderboard/249/"
)

func getAffixes(server *testserver.Server, locale game.Locale) httpapi.WeeklyAffixes {
	return testserver.Decode[httpapi.WeeklyAffixes](server.NewClient("").Get(affixesPath + "&locale=" + string(locale)))
}

// startWithCachedAffixes returns a server whose English affixes were fetched on monday.
func startWithCachedAffixes(t *testing.T) (*testserver.Server, httpapi.WeeklyAffixes) {
	server := testserver.Start(t)
	server.Clock.Freeze(monday)
	cached := getAffixes(server, game.LocaleEnglish)
	server.Publisher.ClearRequests()
	return server, cached
}

func TestAffixes_HaveTextAndKeyLevels(t *testing.T) {
	affix := getAffixes(testserver.Start(t), game.LocaleEnglish).Affixes[1]

	require.Equal(t, "Voidbound", affix.Name)
	require.Contains(t, affix.Description, "emissary")
	require.Equal(t, []int{5, 11}, []int{affix.StartingLevel, *affix.MaxLevel})
}

func TestAffixes_AreNamedInEveryDataLanguage(t *testing.T) {
	server := testserver.Start(t)
	for locale, expected := range map[game.Locale]string{
		"en_US": "Fortified", "en_GB": "Fortified", "de_DE": "Verstärkt", "ko_KR": "경화",
		"fr_FR": "Fortified (fr)", "es_ES": "Fortified (es)", "it_IT": "Fortified (it)", "pt_BR": "Fortified (pt)",
		"ru_RU": "Fortified (ru)", "zh_CN": "Fortified (zh)", "zh_TW": "Fortified (zh)",
	} {
		require.Equal(t, expected, getAffixes(server, locale).Affixes[3].Name, locale)
	}
}

func TestAffixes_FallBackToEnglishForANullName(t *testing.T) {
	require.Equal(t, "Lindormi's Guidance", getAffixes(testserver.Start(t), "de_DE").Affixes[0].Name)
}

func TestAffixes_RefuseAnUnknownLocale(t *testing.T) {
	testserver.Start(t).NewClient("").Get(affixesPath+"&locale=tlh").RequireProblem(400, "invalid_request")
}

func TestAffixes_ComeFromTheNextLeaderboardWhenOneListsNone(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: leaderboardPath, Body: new("{}")})

	require.Len(t, getAffixes(server, game.LocaleEnglish).Affixes, 5)
}

func TestAffixes_AreUnavailableWhenNoLeaderboardListsThem(t *testing.T) {
	server := testserver.Start(t)
	getNextReset(server, "eu")
	server.Publisher.AddFault(standin.Fault{Match: "/period/", Body: new("{}")})

	server.NewClient("").Get(affixesPath).RequireProblem(503, "affixes_unavailable")
}

// startWithUnlistedAffixes returns a server that has found no affixes on the leaderboards of a new week.
func startWithUnlistedAffixes(t *testing.T) *testserver.Server {
	server, _ := startWithCachedAffixes(t)
	server.Clock.Advance(game.WeekDuration)
	server.Publisher.AddFault(standin.Fault{Match: "/mythic-leaderboard/", Status: 404})
	getAffixes(server, game.LocaleEnglish)
	server.WaitUntilIdle()
	server.Publisher.ClearRequests()
	return server
}

func TestAffixes_CostNoCallForAMinuteWhileUnlisted(t *testing.T) {
	server := startWithUnlistedAffixes(t)
	server.Clock.Advance(59 * time.Second)

	getAffixes(server, game.LocaleEnglish)
	server.WaitUntilIdle()

	require.Zero(t, server.Publisher.CountRequests("/mythic-leaderboard/"))
}

func TestAffixes_AreRequestedAgainAfterAMinuteWhileUnlisted(t *testing.T) {
	server := startWithUnlistedAffixes(t)
	server.Publisher.ClearFaults()
	server.Clock.Advance(time.Minute)

	getAffixes(server, game.LocaleEnglish)
	server.WaitUntilIdle()

	require.Equal(t, server.Clock.Now().UnixMilli(), getAffixes(server, game.LocaleEnglish).FetchedAt)
}

func TestAffixes_AreUnavailableWithoutAPeriod(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.AddFault(standin.Fault{Match: "/mythic-keystone/period/", Status: 404})

	server.NewClient("").Get(affixesPath).RequireProblem(503, "affixes_unavailable")
}

func TestAffixes_AreFetchedOnceForConcurrentGuests(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.SetLatency(20 * time.Millisecond)
	statuses := make([]int, 50)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.NewClient("").Get(affixesPath).Status })
	}
	group.Wait()

	require.Subset(t, []int{http.StatusOK}, statuses)
	require.Equal(t, 10, server.Publisher.CountRequests(""))
}

func TestCache_AnswersAnotherInstanceWithoutThePublisher(t *testing.T) {
	server, _ := startWithCachedAffixes(t)

	getAffixes(server.StartInstance(), game.LocaleEnglish)

	require.Zero(t, server.Publisher.CountRequests(""))
}

func TestCache_AnswersWhileItsRefreshHangs(t *testing.T) {
	server, cached := startWithCachedAffixes(t)
	server.Publisher.AddFault(standin.Fault{Hang: true})
	server.Clock.Advance(24 * time.Hour)

	require.Equal(t, cached, getAffixes(server, game.LocaleEnglish))
}

func TestCache_KeepsGoodDataAfterABadResponse(t *testing.T) {
	for name, fault := range map[string]standin.Fault{
		"truncated JSON": {Body: new(`{"id": 1, "na`)},
		"HTML page":      {Status: 502, Body: new("<html>Bad gateway</html>")},
		"empty 404":      {Status: 404, Body: new("")},
		"JSON 404":       {Status: 404},
		"empty object":   {Body: new("{}")},
	} {
		t.Run(name, func(t *testing.T) {
			server, cached := startWithCachedAffixes(t)
			server.Publisher.SetBuild("12.2.0_1")
			server.RunJob("game-data")
			server.Publisher.AddFault(fault)
			server.Clock.Advance(24 * time.Hour)
			getAffixes(server, game.LocaleEnglish)
			server.WaitUntilIdle()

			require.Equal(t, cached, getAffixes(server, game.LocaleEnglish))
		})
	}
}

func TestCache_ResumesRefreshingAfterAnOutage(t *testing.T) {
	server, _ := startWithCachedAffixes(t)
	server.Publisher.AddFault(standin.Fault{Status: 400})
	server.Clock.Advance(24 * time.Hour)
	getAffixes(server, game.LocaleEnglish)
	server.WaitUntilIdle()
	server.Publisher.ClearFaults()
	server.Clock.Advance(time.Minute)

	getAffixes(server, game.LocaleEnglish)
	server.WaitUntilIdle()

	require.Equal(t, server.Clock.Now().UnixMilli(), getAffixes(server, game.LocaleEnglish).FetchedAt)
}

func TestAffixes_AreLastWeeksDuringAnOutageAfterTheReset(t *testing.T) {
	server, cached := startWithCachedAffixes(t)
	server.Publisher.AddFault(standin.Fault{Status: 400})
	server.Clock.Advance(game.WeekDuration)

	require.Equal(t, cached, getAffixes(server, game.LocaleEnglish))
}

func TestCache_RefetchesStaticDataOnlyAfterAPatch(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(monday)
	countAffixFetches := func() int {
		server.RunJob("game-data")
		server.Publisher.ClearRequests()
		getAffixes(server, game.LocaleEnglish)
		server.WaitUntilIdle()
		return server.Publisher.CountRequests("/keystone-affix/")
	}

	coldCount, cachedCount := countAffixFetches(), countAffixFetches()
	server.Publisher.SetBuild("12.2.0_1")
	patchedCount := countAffixFetches()

	require.Equal(t, []int{5, 0, 5}, []int{coldCount, cachedCount, patchedCount})
}

func TestCleanup_DeletesEntriesAfterThirtyDays(t *testing.T) {
	server, _ := startWithCachedAffixes(t)
	server.Clock.Advance(game.Retention)

	server.RunJob("cleanup")

	var entryCount int
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), `SELECT count(*) FROM cache_entries`).Scan(&entryCount))
	require.Zero(t, entryCount)
}

func TestClientToken_IsRenewedAfterRevocation(t *testing.T) {
	server, _ := startWithCachedAffixes(t)
	server.Publisher.RevokeTokens()

	require.Equal(t, "Verstärkt", getAffixes(server, "de_DE").Affixes[3].Name)
}

func TestClasses_ListFortySpecializations(t *testing.T) {
	response := testserver.Start(t).NewClient("").Get("/classes?region=us")

	specCount := 0
	for _, class := range testserver.Decode[httpapi.ListClasses200JSONResponse](response).Classes {
		specCount += len(class.Specs)
	}
	require.Equal(t, 40, specCount)
}
