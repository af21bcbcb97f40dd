package auctions_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/auction"
)

// startWithFailingSecondPage returns a server that has stored the first 1,000 of 1,200 relics.
func startWithFailingSecondPage(t *testing.T) auctionServer {
	server := startServer(t)
	names := make([]string, 1200)
	for index := range names {
		names[index] = fmt.Sprintf("Relic %04d", index+1)
	}
	server.Publisher.SetItems("static", buildItems(names...))
	server.Publisher.AddFault(standin.Fault{Match: url.QueryEscape("[1001,]"), Status: http.StatusInternalServerError})
	server.loadMarket(commodities)
	return server
}

func TestCatalog_SearchesTheLoadedPartAndSaysSo(t *testing.T) {
	page := startWithFailingSecondPage(t).searchItems(commodities, "relic")

	require.Equal(t, 1000, page.TotalCount)
	require.Equal(t, auction.StatusFailed, page.Status.Catalog)
	require.Equal(t, 1003, page.Status.CatalogItemCount, "1,000 relics and 3 pets")
}

func TestCatalog_ResumesAtTheFailedPage(t *testing.T) {
	server := startWithFailingSecondPage(t)
	server.Publisher.ClearFaults()
	server.Clock.Advance(2 * time.Minute)

	server.RunJob("auction-catalogs")

	page := server.searchItems(commodities, "relic")
	require.Equal(t, 1200, page.TotalCount)
	require.Equal(t, auction.StatusReady, page.Status.Catalog)
	require.Equal(t, 1, server.Publisher.CountRequests(url.QueryEscape("[1,]")+"&namespace=static-us"))
}

func TestCatalog_ContinuesAfterAPageThatIsSmallerThanRequested(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore", "Tin Ore"))
	server.Publisher.AddFault(standin.Fault{
		Match: url.QueryEscape("[1,]") + "&namespace=static-us",
		Body:  new(`{"page":1,"pageCount":2,"results":[{"data":{"id":1,"name":"Iron Ore"}}]}`),
	})

	server.loadMarket(commodities)

	require.Equal(t, []string{"Iron Ore", "Tin Ore"}, server.searchNames(commodities, "ore"))
}

func TestCatalog_FindsItemsWithoutThePetIndex(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore"))
	server.Publisher.AddFault(standin.Fault{Match: "/pet/index", Status: http.StatusNotFound})

	server.loadMarket(commodities)

	require.Equal(t, []string{"Iron Ore"}, server.searchNames(commodities, "ore"))
}

func TestCatalog_PicksUpARenamedItemTheNextDay(t *testing.T) {
	server := startWithOre(t)
	server.Publisher.SetItems("static", buildItems("Steel Ore"))
	server.Clock.Advance(day)

	server.RunJob("auction-catalogs")

	require.Equal(t, []string{"Steel Ore"}, server.searchNames(commodities, "steel"))
	require.Empty(t, server.searchNames(commodities, "iron"))
}

func TestCatalog_FillsForeverFromClassicEraAndNeverFromTheCurrentGame(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static-forever", buildItems("Forever Relic"))
	server.Publisher.SetItems("static-classic1x", buildItems("Era Relic One", "Era Relic Two"))
	server.Publisher.SetItems("static", buildItems("Retail Relic One", "Retail Relic Two", "Retail Relic Three"))

	server.RunJob("auction-catalogs")

	require.Equal(t, []string{"Era Relic Two", "Forever Relic"}, server.searchNames(normalHorde, "relic"))
}

func TestCatalog_ReplacesAFallbackItemOnceForeverListsIt(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static-classic1x", buildItems("Era Relic"))
	server.RunJob("auction-catalogs")
	server.Publisher.SetItems("static-forever", buildItems("Forever Relic"))
	server.Clock.Advance(day)

	server.RunJob("auction-catalogs")

	require.Equal(t, []string{"Forever Relic"}, server.searchNames(normalHorde, "relic"))
}

func TestCatalog_StoresANameThatIsShorterThanAnyQuery(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("冰"))

	server.loadMarket(commodities)

	require.Equal(t, "冰", server.getPrices(commodities + "&itemIds=1").Items[0].Name)
}
