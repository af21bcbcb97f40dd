package auctions_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/devdb"
	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/auction"
)

func TestSearch_Returns120ItemsInThreeDistinctPages(t *testing.T) {
	server := startServer(t)
	for _, selection := range []string{realm, normalHorde} {
		server.loadMarket(selection)
		var summaries []string
		keys := map[auction.ItemKey]bool{}

		for pageNumber := 1; pageNumber <= 4; pageNumber++ {
			page := server.searchItems(fmt.Sprintf("%s&page=%d", selection, pageNumber), "ore")
			summaries = append(summaries, fmt.Sprint(len(page.Items), page.HasMore, page.TotalCount))
			for _, item := range page.Items {
				keys[item.ItemKey] = true
			}
		}

		require.Equal(t, []string{"50 true 120", "50 true 120", "20 false 120", "0 false 0"}, summaries)
		require.Len(t, keys, 120)
	}
}

func TestSearch_RanksExactThenWholeWordThenListed(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Claymore", "Spore", "Copper Ore", "Tin Ore", "Ore", "Linen"))
	server.Publisher.SetAuctions(standin.CommoditiesPath, []standin.Auction{buildCommodity(2, 5, 1), buildCommodity(4, 5, 1)})
	server.loadMarket(commodities)

	require.Equal(t, []string{"Ore", "Tin Ore", "Copper Ore", "Spore", "Claymore"}, server.searchNames(commodities, "ore"))
}

// The "C" locale is the one in which PostgreSQL's own case folding and pg_trgm ignore everything but ASCII.
func TestSearch_MatchesTypedInputInADatabaseWithTheCLocale(t *testing.T) {
	server := startServer(t, map[string]string{"DATABASE_URL": createDatabaseWithCLocale(t)})
	server.Publisher.SetItems("static", append(
		buildItems("Ko'rath Blade", "100% Wool", "Épée", "Тёмная руда", "铁矿石", "Rich Iron"),
		standin.Item{ID: 10, Name: standin.Text{English: "Iron Ore", German: "Eisenerz", Korean: "철광석"}}))
	server.loadMarket(commodities)

	cases := []struct {
		name, locale, query string
		expected            []string
	}{
		{"case and spaces", "en_US", " ORE ", []string{"Iron Ore"}},
		{"an apostrophe", "en_US", "o'r", []string{"Ko'rath Blade"}},
		{"a phone keyboard's apostrophe", "en_US", "o’r", []string{"Ko'rath Blade"}},
		{"a percent sign", "en_US", "00%", []string{"100% Wool"}},
		{"LIKE wildcards", "en_US", "%_%", []string{}},
		{"a NUL", "en_US", "iron\x00ore", []string{"Iron Ore"}},
		{"n-grams in another order", "en_US", "ore iron", []string{}},
		{"no accents", "en_US", "EPEE", []string{"Épée"}},
		{"Cyrillic", "ru_RU", "ТЕМНАЯ", []string{"Тёмная руда"}},
		{"two Hangul syllables", "ko_KR", "광석", []string{"철광석"}},
		{"two Han characters", "zh_CN", "矿石", []string{"铁矿石"}},
		{"the data locale", "de_DE", "erz", []string{"Eisenerz"}},
		{"English as the fallback", "de_DE", "iron", []string{"Eisenerz", "Rich Iron"}},
		{"another locale's name", "fr_FR", "erz", []string{}},
	}
	for _, testCase := range cases {
		require.Equal(t, testCase.expected, server.searchNames(commodities+"&locale="+testCase.locale, testCase.query), testCase.name)
	}
}

func createDatabaseWithCLocale(t *testing.T) string {
	databaseURL := testserver.CreateDatabase(t)
	require.NoError(t, devdb.Drop(t.Context(), databaseURL))
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	name := pgx.Identifier{config.Database}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
	require.NoError(t, err)
	return databaseURL
}

func TestSearch_KeepsTwoItemsWithOneNameApart(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Bismuth Ore", "Bismuth Ore"))
	server.Publisher.SetAuctions(standin.CommoditiesPath,
		[]standin.Auction{buildCommodity(1, 50_000, 1), buildCommodity(2, 400_000, 1)})
	server.loadMarket(commodities)

	pricesByID := map[int32]int64{}
	for _, item := range server.searchItems(commodities, "bismuth").Items {
		pricesByID[item.ItemID] = *item.PriceCopper
	}

	require.Equal(t, map[int32]int64{1: 50_000, 2: 400_000}, pricesByID)
}

func TestSearch_ReportsTheDepthBehindABaitListing(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Ore"))
	server.Publisher.SetAuctions(standin.CommoditiesPath,
		[]standin.Auction{buildCommodity(1, 40_000, 5000), buildCommodity(1, 400, 1)})
	server.loadMarket(commodities)

	require.Equal(t, []auction.Item{{
		ItemKey: auction.ItemKey{ItemID: 1}, Name: "Iron Ore", Quality: "COMMON", IsCommodity: true,
		PriceCopper: new(int64(400)), QuantityAtPrice: 1, Quantity: 5001, CostOf100Copper: new(int64(3_960_400)),
		SnapshotAt: new(snapshotTime.UnixMilli()),
	}}, server.searchItems(commodities, "ore").Items)
}

func TestSearch_GivesNoPriceToAnItemWithOnlyBids(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static", buildItems("Iron Sword"))
	server.Publisher.SetAuctions(realmPath, []standin.Auction{{Item: standin.AuctionItem{ID: 1}, Bid: 900, Quantity: 1}})
	server.loadMarket(realm)

	sword := server.searchItems(realm, "sword").Items[0]

	require.Nil(t, sword.PriceCopper)
	require.Zero(t, sword.Quantity)
}

func TestSearch_PricesEachPetSpeciesSeparately(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetAuctions(realmPath, []standin.Auction{
		{Item: standin.AuctionItem{ID: 82800, PetSpeciesID: 4001}, Buyout: 7000, Quantity: 1},
		{Item: standin.AuctionItem{ID: 82800, PetSpeciesID: 4002}, Buyout: 100, Quantity: 1},
	})
	server.loadMarket(realm)

	fox := server.searchItems(realm, "fox kit").Items[0]

	require.Equal(t, auction.ItemKey{ItemID: 82800, PetSpeciesID: 4001}, fox.ItemKey)
	require.EqualValues(t, 7000, *fox.PriceCopper)
}

func TestSearch_RefusesAShortQuery(t *testing.T) {
	client := startServer(t).NewClient("")
	for _, query := range []string{"%", "or", "  or  ", "광"} {
		client.Get("/auctions?"+commodities+"&q="+url.QueryEscape(query)).RequireProblem(http.StatusBadRequest, "query_too_short")
	}
}

func TestPrices_ReturnsKnownItemsAndPetsOnceInTheLocale(t *testing.T) {
	server := startServer(t)
	server.loadMarket(realm)

	var names []string
	for _, item := range server.getPrices(realm + "&locale=de_DE&itemIds=300001,300001,7&petSpeciesIds=4003").Items {
		names = append(names, item.Name)
	}

	require.Equal(t, []string{"Flussfrosch", "Kupfererz"}, names)
}
