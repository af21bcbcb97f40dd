package auctions_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
)

const itemPath = "/data/wow/item/"

// startWithoutItemSearch returns a server whose publisher lists Iron Ore and describes it only by id.
func startWithoutItemSearch(t *testing.T) auctionServer {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore"))
	server.setOrePrice(500)
	server.Publisher.AddFault(standin.Fault{Match: "/search/item", Status: http.StatusNotFound})
	return server
}

func TestLookup_NamesAListedItemThatTheSearchMisses(t *testing.T) {
	server := startWithoutItemSearch(t)

	server.loadMarket(commodities)

	require.Equal(t, []string{"Iron Ore"}, server.searchNames(commodities, "ore"))
}

func TestLookup_FillsForeverFromClassicEraAndNeverFromTheCurrentGame(t *testing.T) {
	server := startWithoutItemSearch(t)
	server.Publisher.SetItems("static-forever", buildItems("Forever Relic"))
	server.Publisher.SetItems("static-classic1x", buildItems("Era Relic One", "Era Relic Two"))
	server.Publisher.SetItems("static", buildItems("Retail Relic One", "Retail Relic Two", "Retail Relic Three"))
	server.Publisher.SetAuctions(fmt.Sprintf(standin.HouseCommoditiesPath, 114),
		[]standin.Auction{buildCommodity(1, 5, 1), buildCommodity(2, 5, 1), buildCommodity(3, 5, 1)})

	server.loadMarket(normalHorde)

	require.Equal(t, []string{"Era Relic Two", "Forever Relic"}, server.searchNames(normalHorde, "relic"))
}

func TestLookup_RequestsNothingThatTheCatalogHas(t *testing.T) {
	require.Zero(t, startWithOre(t).Publisher.CountRequests(itemPath))
}

// startWithUnknownItem returns a server that has looked up the listed item 1 without finding it.
func startWithUnknownItem(t *testing.T) auctionServer {
	server := startServer(t)
	server.setOrePrice(500)
	server.loadMarket(commodities)
	return server
}

func TestLookup_DoesNotRequestAnUnknownItemAgainWithinADay(t *testing.T) {
	server := startWithUnknownItem(t)
	server.Clock.Advance(23 * time.Hour)

	server.RunJob("auction-lookups")

	require.Equal(t, 1, server.Publisher.CountRequests(itemPath))
}

func TestLookup_RequestsAnUnknownItemAgainAfterADay(t *testing.T) {
	server := startWithUnknownItem(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore"))
	server.Clock.Advance(day)

	server.RunJob("auction-lookups")

	require.Equal(t, "Iron Ore", server.getOre().Name)
}

func TestLookup_RequestsAtMost1000ItemsInAPeriod(t *testing.T) {
	server := startServer(t)
	auctions := make([]standin.Auction, 1001)
	for index := range auctions {
		auctions[index] = buildCommodity(index+1, 5, 1)
	}
	server.Publisher.SetAuctions(standin.CommoditiesPath, auctions)
	server.loadMarket(commodities)
	server.Clock.Advance(14 * time.Minute)

	server.RunJob("auction-lookups")

	require.Equal(t, 1000, server.Publisher.CountRequests(itemPath))
}

func TestLookup_ResumesPastAnItemThatKeepsFailing(t *testing.T) {
	server := startWithoutItemSearch(t)
	server.Publisher.SetAuctions(standin.CommoditiesPath, []standin.Auction{buildCommodity(1, 5, 1), buildCommodity(2, 5, 9)})
	server.Publisher.AddFault(standin.Fault{Match: itemPath + "2?", Status: http.StatusBadRequest})
	server.loadMarket(commodities)
	server.Clock.Advance(2 * time.Minute)

	server.RunJob("auction-lookups")

	require.Equal(t, "Iron Ore", server.getOre().Name)
}
