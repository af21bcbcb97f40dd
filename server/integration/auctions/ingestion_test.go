package auctions_test

import (
	"fmt"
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

func TestIngestion_UpdatesAHouseWhenOnlyItsSecondListChanged(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static-forever", buildItems("Iron Ore"))
	server.loadMarket(normalHorde)
	server.Publisher.SetAuctions(fmt.Sprintf(standin.HouseCommoditiesPath, 114), []standin.Auction{buildCommodity(1, 700, 1)})
	server.Publisher.AddFault(standin.Fault{Match: "/114?", Status: http.StatusNotModified, Body: new(""), Count: 1})

	server.advanceAndRefresh(time.Hour)

	require.Equal(t, new(int64(700)), server.getPrices(normalHorde + "&itemIds=1").Items[0].PriceCopper)
}

func TestIngestion_LetsAnotherInstanceResumeAtOnceAfterAShutdown(t *testing.T) {
	first := startServer(t)
	second := auctionServer{first.StartInstance()}
	first.Publisher.AddFault(standin.Fault{Match: standin.CommoditiesPath, Hang: true})
	first.Publisher.AddFault(standin.Fault{Match: "/search/item", Hang: true})
	first.getPrices(commodities)
	require.Eventually(t, func() bool {
		return first.Publisher.CountRequests(standin.CommoditiesPath) > 0 && first.Publisher.CountRequests("/search/item") > 0
	}, time.Minute, 10*time.Millisecond)
	first.App.Tasks.Close()
	first.Publisher.ClearFaults()

	second.loadMarket(commodities)

	status := second.getPrices(commodities).Status
	require.Equal(t, auction.StatusReady, status.Prices)
	require.Equal(t, auction.StatusReady, status.Catalog)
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
