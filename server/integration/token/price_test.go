package token_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/alert"
	"ninefold/server/internal/tokenprice"
)

func getPrice(server *testserver.Server) tokenprice.Snapshot {
	return testserver.Decode[tokenprice.Snapshot](server.NewClient("").Get("/token?region=eu"))
}

func listHistoryPrices(server *testserver.Server, after int64) []int64 {
	response := server.NewClient("").Get(fmt.Sprint("/token/history?region=eu&after=", after))
	var prices []int64
	for _, snapshot := range testserver.Decode[struct{ Snapshots []tokenprice.Snapshot }](response).Snapshots {
		prices = append(prices, snapshot.PriceCopper)
	}
	return prices
}

func TestGetToken_PollsOnANewDatabase(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.SetTokenPrice("eu", 2_250_000_000)

	require.EqualValues(t, 2_250_000_000, getPrice(server).PriceCopper)
}

func TestGetToken_ReportsARegionWithoutAPrice(t *testing.T) {
	server := testserver.Start(t)
	server.Publisher.SetTokenPrice("eu", 0)

	server.NewClient("").Get("/token?region=eu").RequireProblem(http.StatusNotFound, "token_price_unknown")
}

// startWithoutAPrice returns a server that has answered one read of the EU price, which the publisher lacks.
func startWithoutAPrice(t *testing.T) *testserver.Server {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Now())
	server.Publisher.SetTokenPrice("eu", 0)
	server.NewClient("").Get("/token?region=eu")
	return server
}

func TestGetToken_PollsARegionWithoutAPriceOnceAMinute(t *testing.T) {
	server := startWithoutAPrice(t)
	server.Clock.Advance(59 * time.Second)

	server.NewClient("").Get("/token?region=eu").RequireProblem(http.StatusNotFound, "token_price_unknown")

	require.Equal(t, 1, server.Publisher.CountRequests("/data/wow/token/"))
}

func TestGetToken_FindsAFirstPriceAfterAMinute(t *testing.T) {
	server := startWithoutAPrice(t)
	server.Publisher.SetTokenPrice("eu", 2_250_000_000)
	server.Clock.Advance(time.Minute)

	require.EqualValues(t, 2_250_000_000, getPrice(server).PriceCopper)
}

func TestGetToken_AnswersDuringAPublisherOutage(t *testing.T) {
	server, _ := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/token/", Status: http.StatusServiceUnavailable})

	require.EqualValues(t, initialPriceCopper, getPrice(server).PriceCopper)
}

func TestPoll_RecordsOneRegionWhenAnotherFails(t *testing.T) {
	server, _ := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/us/data/wow/token/", Status: http.StatusForbidden})
	server.Publisher.SetTokenPrice("eu", lowPriceCopper)

	require.Error(t, server.App.Scheduler.RunJob(t.Context(), "token-price"))

	require.EqualValues(t, lowPriceCopper, getPrice(server).PriceCopper)
}

func TestPoll_PublishesANewPriceToGuests(t *testing.T) {
	server := testserver.Start(t)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: "eu"})

	reportPrice(server, lowPriceCopper)

	require.Contains(t, string(connection.WaitForEvent("tokenPrice")), `"priceCopper":1990000000`)
}

func TestPoll_IgnoresAnInvalidQuote(t *testing.T) {
	server, player := startServer(t)
	createAlert(player)
	latest := getPrice(server)
	quotesByName := map[string]standin.TokenQuote{
		"missing price":     {UpdatedAt: latest.UpdatedAt + 1},
		"negative price":    {PriceCopper: -1, UpdatedAt: latest.UpdatedAt + 1},
		"missing timestamp": {PriceCopper: lowPriceCopper},
		"older timestamp":   {PriceCopper: lowPriceCopper, UpdatedAt: latest.UpdatedAt - 1},
		"equal timestamp":   {PriceCopper: lowPriceCopper, UpdatedAt: latest.UpdatedAt},
		"future timestamp":  {PriceCopper: lowPriceCopper, UpdatedAt: latest.UpdatedAt + (48 * time.Hour).Milliseconds()},
	}
	for name, quote := range quotesByName {
		server.Publisher.SetTokenQuote("eu", quote)

		pollPrices(server)

		require.Equal(t, latest, getPrice(server), name)
		require.Equal(t, alert.StateActive, listAlerts(player)[0].State, name)
	}
}

func TestGetHistory_ListsOnlyLaterPrices(t *testing.T) {
	server, _ := startServer(t)
	first := getPrice(server)
	reportPrice(server, 2_200_000_000)
	reportPrice(server, 2_300_000_000)

	require.Equal(t, []int64{2_200_000_000, 2_300_000_000}, listHistoryPrices(server, first.UpdatedAt))
}

func TestGetHistory_Covers30Days(t *testing.T) {
	server, _ := startServer(t)
	server.Clock.Advance(48 * time.Hour)
	reportPrice(server, 2_200_000_000)

	server.Clock.Advance(29 * 24 * time.Hour)

	require.Equal(t, []int64{2_200_000_000}, listHistoryPrices(server, 0))
}

func TestRetention_DeletesPricesAfter30DaysAndKeepsAlerts(t *testing.T) {
	server, player := startServer(t)
	createAlert(player)
	server.Clock.Advance(31 * 24 * time.Hour)

	server.RunJob("token-retention")

	_, err := server.App.TokenPrices.Store.FindLatestPrice(t.Context(), "eu")
	require.ErrorIs(t, err, tokenprice.ErrUnknown)
	require.Len(t, listAlerts(server.SignIn(standin.EmptyAccountID, "eu")), 1)
}
