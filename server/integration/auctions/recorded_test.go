package auctions_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/auction"
)

func readSample(t *testing.T, name string) *string {
	return new(string(testserver.ReadMarketSample(t, name)))
}

// addLowestPrices is the simplest calculation that could work. It shares no code with the server.
func addLowestPrices(t *testing.T, prices map[[2]int64]int64, body string) {
	var snapshot struct{ Auctions []map[string]any }
	require.NoError(t, json.Unmarshal([]byte(body), &snapshot))
	for _, row := range snapshot.Auctions {
		price, hasPrice := row["unit_price"].(float64)
		if !hasPrice {
			price, hasPrice = row["buyout"].(float64)
		}
		item := row["item"].(map[string]any)
		speciesID, _ := item["pet_species_id"].(float64)
		key := [2]int64{int64(item["id"].(float64)), int64(speciesID)}
		if lowest, isKnown := prices[key]; hasPrice && (!isKnown || int64(price) < lowest) {
			prices[key] = int64(price)
		}
	}
}

func TestRecordedSnapshots_GiveTheLowestPricesOfASimpleCalculation(t *testing.T) {
	cases := map[string]struct {
		selection, kind string
		samplesByMatch  map[string]string
	}{
		"EU realm, 2021": {realm, "realm", map[string]string{realmPath: "retail/auctions_3691_eu_2021.json.gz"}},
		"TW realm, 2025": {realm, "realm", map[string]string{realmPath: "retail/auctions_966_tw_2025.json.gz"}},
		"US commodities": {commodities, "commodities", map[string]string{standin.CommoditiesPath: "retail/commodities_us_truncated.json"}},
		"Forever house": {normalHorde, "house", map[string]string{
			"/114?": "forever/auctions_125.json", "/114/commodities": "forever/commodities_125.json",
		}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testserver.GetSamplesDirectory(t)
			server := startServer(t)
			// The stand-in knows none of the recorded items, so looking them up would only take time.
			server.Publisher.AddFault(standin.Fault{Match: itemPath, Status: http.StatusBadRequest})
			expected := map[[2]int64]int64{}
			for match, sample := range testCase.samplesByMatch {
				body := readSample(t, sample)
				addLowestPrices(t, expected, *body)
				server.Publisher.AddFault(standin.Fault{Match: match, Body: body})
			}

			server.loadMarket(testCase.selection)

			rows, _ := server.App.Pool.Query(t.Context(), `
				SELECT item_id, pet_species_id, lowest_price FROM auction_prices JOIN auction_markets ON id = market_id
				WHERE kind = $1`, testCase.kind)
			actual := map[[2]int64]int64{}
			var key [2]int64
			var price int64
			_, err := pgx.ForEachRow(rows, []any{&key[0], &key[1], &price}, func() error {
				actual[key] = price
				return nil
			})
			require.NoError(t, err)
			require.NotEmpty(t, expected)
			require.Equal(t, expected, actual)
		})
	}
}

func TestRecordedItemSearch_IsFoundInItsTranslation(t *testing.T) {
	body := readSample(t, "forever/item_search.json")
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "namespace=static-forever", Body: body})
	server.loadMarket(normalHorde)

	require.Contains(t, server.searchItems(normalHorde+"&locale=ko_KR", "우레").Items, auction.Item{
		ItemKey: auction.ItemKey{ItemID: 289294}, Name: "우레폭풍 - 바람추적자의 성검",
		Quality: "LEGENDARY", Level: 45, ClassID: 2, SubclassID: 7,
	})
}

func TestRecordedRealmSearch_KeepsThePublishersSlugs(t *testing.T) {
	body := readSample(t, "retail/connected_realm_search_eu_2021.json.gz")
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/search/connected-realm", Body: body})

	response := server.NewClient("").Get("/auctions/realms?region=eu")

	require.Contains(t, testserver.Decode[struct{ Realms []auction.Realm }](response).Realms,
		auction.Realm{ConnectedRealmID: 1303, Slug: "aggra-português", Name: "Aggra (Português)"})
}
