package auctions_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/auction"
)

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
