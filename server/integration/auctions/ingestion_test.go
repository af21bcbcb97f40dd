package auctions_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/auction"
)

const day = 24 * time.Hour

func TestIngestion_ReportsLoadingUntilTheFirstSnapshotIsStored(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: standin.CommoditiesPath, Hang: true})
	server.getPrices(commodities)
	require.Equal(t, auction.StatusLoading, server.getPrices(commodities).Status.Prices)

	server.Publisher.ClearFaults()
	server.WaitUntilIdle()

	status := server.getPrices(commodities).Status
	require.Equal(t, auction.StatusReady, status.Prices)
	require.Equal(t, snapshotTime.UnixMilli(), *status.SnapshotAt)
}

func TestIngestion_RecoversFromAFailedFirstLoadWithoutARequest(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: standin.CommoditiesPath, Status: http.StatusInternalServerError})
	server.loadMarket(commodities)
	require.Equal(t, auction.StatusFailed, server.getPrices(commodities).Status.Prices)

	server.Publisher.ClearFaults()
	server.advanceAndRefresh(2 * time.Minute)

	require.Equal(t, auction.StatusReady, server.getPrices(commodities).Status.Prices)
}

func TestIngestion_ReplacesPricesWithTheNextSnapshot(t *testing.T) {
	server := startWithOre(t)
	server.setOrePrice(700)

	server.advanceAndRefresh(time.Hour)

	require.EqualValues(t, 700, *server.getOre().PriceCopper)
}

func TestIngestion_RemovesThePriceOfASoldOutItem(t *testing.T) {
	server := startWithOre(t)
	server.Publisher.SetAuctions(standin.CommoditiesPath, nil)

	server.advanceAndRefresh(time.Hour)

	require.Nil(t, server.getOre().PriceCopper)
}

func TestIngestion_KeepsOldPricesAfterABadSnapshot(t *testing.T) {
	faults := map[string]standin.Fault{
		"server error": {Status: http.StatusInternalServerError},
		"truncated":    {Body: new(`{"auctions":[{"item":{"id":1},"quantity":1,"unit_price":9},`)},
	}
	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			server := startWithOre(t)
			server.Publisher.AddFault(fault)
			server.Clock.Advance(time.Hour)

			require.Error(t, server.App.Scheduler.RunJob(t.Context(), "auction-markets"))

			require.EqualValues(t, 500, *server.getOre().PriceCopper)
		})
	}
}

func TestIngestion_DiscardsTheRowsOfATruncatedAttempt(t *testing.T) {
	server := startWithOre(t)
	server.Publisher.AddFault(standin.Fault{Count: 1, Body: new(`{"auctions":[{"item":{"id":1},"quantity":1,"unit_price":9},`)})

	server.advanceAndRefresh(time.Hour)

	require.EqualValues(t, 10, server.getOre().Quantity)
}

func TestIngestion_KeepsAWholeHouseWhenItsSecondListFails(t *testing.T) {
	server := startServer(t)
	server.loadMarket(normalHorde)
	expected := server.searchItems(normalHorde, "claymore").Items
	server.Publisher.AddFault(standin.Fault{Match: "/114/commodities", Status: http.StatusNotFound})
	server.Clock.Advance(time.Hour)

	require.Error(t, server.App.Scheduler.RunJob(t.Context(), "auction-markets"))

	require.Equal(t, expected, server.searchItems(normalHorde, "claymore").Items)
}

func TestIngestion_SendsTheSnapshotTimeAsIfModifiedSince(t *testing.T) {
	server := startWithOre(t)

	server.advanceAndRefresh(time.Hour)

	requests := server.Publisher.ListRequests(standin.CommoditiesPath)
	require.Equal(t, "Tue, 12 Jan 2027 09:02:00 GMT", requests[1].Header.Get("If-Modified-Since"))
}

func TestIngestion_KeepsPricesReadyWhileThePublisherAnswers304(t *testing.T) {
	server := startWithOre(t)
	server.Publisher.AddFault(standin.Fault{Status: http.StatusNotModified, Body: new("")})

	server.advanceAndRefresh(5 * time.Hour)

	prices := server.getPrices(commodities + "&itemIds=1")
	require.Equal(t, auction.StatusReady, prices.Status.Prices)
	require.EqualValues(t, 500, *prices.Items[0].PriceCopper)
}

func TestIngestion_StopsForAnUnusedMarket(t *testing.T) {
	server := startWithOre(t)

	server.advanceAndRefresh(8 * day)

	require.Equal(t, 1, server.Publisher.CountRequests(standin.CommoditiesPath))
}

func TestIngestion_ResumesWhenAStoppedMarketIsUsedAgain(t *testing.T) {
	server := startWithOre(t)
	server.setOrePrice(700)
	server.advanceAndRefresh(8 * day)

	require.Equal(t, auction.StatusLoading, server.getPrices(commodities).Status.Prices)
	server.WaitUntilIdle()

	require.EqualValues(t, 700, *server.getOre().PriceCopper)
}

func TestHistory_KeepsTheLastPriceOfEachIntervalWithAListing(t *testing.T) {
	server := startWithOre(t)
	server.setOrePrice(600)
	server.advanceAndRefresh(time.Hour)
	server.setOrePrice(700)
	server.advanceAndRefresh(6 * time.Hour)
	server.setOrePrice(800)
	server.advanceAndRefresh(9 * time.Hour)

	require.Equal(t, []auction.PricePoint{
		{Time: time.Date(2027, 1, 12, 9, 0, 0, 0, time.UTC).UnixMilli(), PriceCopper: 600},
		{Time: time.Date(2027, 1, 12, 15, 0, 0, 0, time.UTC).UnixMilli(), PriceCopper: 700},
		{Time: time.Date(2027, 1, 13, 0, 0, 0, 0, time.UTC).UnixMilli(), PriceCopper: 800},
	}, server.getOre().History)
}

func TestHistory_IsBoundedToFourteenDays(t *testing.T) {
	server := startWithOre(t)
	for range 20 {
		server.Clock.Advance(day)
		server.loadMarket(commodities)
	}

	server.RunJob("auction-retention")

	require.Len(t, server.getOre().History, 14)
	require.Equal(t, 15, countRows(t, server, "auction_price_history"))
}

func TestRetention_DeletesEverythingThatIsNoLongerRefreshed(t *testing.T) {
	server := startWithOre(t)
	server.Clock.Advance(31 * day)

	server.RunJob("auction-retention")

	for _, table := range []string{
		"auction_markets", "auction_prices", "auction_price_history", "auction_items", "auction_search_names",
	} {
		require.Zero(t, countRows(t, server, table), table)
	}
}

func countRows(t *testing.T, server auctionServer, table string) (rowCount int) {
	require.NoError(t, server.App.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}
