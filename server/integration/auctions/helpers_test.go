package auctions_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/auction"
)

const (
	commodities = "region=eu&line=retail"
	realm       = commodities + "&connectedRealmId=1403"
	normalHorde = "region=eu&line=forever&ruleset=normal&faction=horde"
)

var (
	realmPath = fmt.Sprintf(standin.RealmAuctionsPath, 1403)
	// startTime is 28 minutes after the stand-in's snapshot.
	startTime    = time.Date(2027, 1, 12, 9, 30, 0, 0, time.UTC)
	snapshotTime = time.Date(2027, 1, 12, 9, 2, 0, 0, time.UTC)
)

type auctionServer struct {
	*testserver.Server
}

func startServer(t *testing.T, settings ...map[string]string) auctionServer {
	t.Helper()
	server := testserver.Start(t, settings...)
	server.Clock.Freeze(startTime)
	return auctionServer{server}
}

// startWithOre returns a server whose current game has one item, Iron Ore with id 1, loaded at 500 copper.
func startWithOre(t *testing.T) auctionServer {
	t.Helper()
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore"))
	server.setOrePrice(500)
	server.loadMarket(commodities)
	return server
}

// buildItems returns stackable items with ids from 1 and no translations.
func buildItems(names ...string) []standin.Item {
	items := make([]standin.Item, len(names))
	for index, name := range names {
		items[index] = standin.Item{ID: index + 1, Name: standin.Text{English: name, IsUntranslated: true}, IsStackable: true}
	}
	return items
}

func buildCommodity(itemID int, unitPrice, quantity int64) standin.Auction {
	return standin.Auction{Item: standin.AuctionItem{ID: itemID}, UnitPrice: unitPrice, Quantity: quantity}
}

func (s auctionServer) setOrePrice(unitPrice int64) {
	s.Publisher.SetAuctions(standin.CommoditiesPath, []standin.Auction{buildCommodity(1, unitPrice, 10)})
}

func (s auctionServer) getOre() auction.ItemWithHistory {
	return s.getPrices(commodities + "&itemIds=1").Items[0]
}

func (s auctionServer) loadMarket(selection string) {
	s.getPrices(selection)
	s.WaitUntilIdle()
}

func (s auctionServer) advanceAndRefresh(duration time.Duration) {
	s.Clock.Advance(duration)
	s.RunJob("auction-markets")
}

func (s auctionServer) getPrices(query string) auction.PriceList {
	return testserver.Decode[auction.PriceList](s.NewClient("").Get("/auctions/prices?" + query))
}

func (s auctionServer) searchItems(selection, text string) auction.Page {
	return testserver.Decode[auction.Page](s.NewClient("").Get("/auctions?" + selection + "&q=" + url.QueryEscape(text)))
}

func (s auctionServer) searchNames(selection, text string) []string {
	names := []string{}
	for _, item := range s.searchItems(selection, text).Items {
		names = append(names, item.Name)
	}
	return names
}
