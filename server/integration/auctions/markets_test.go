package auctions_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/auction"
)

func TestMarkets_ReadsTheHouseOfTheRulesetAndFaction(t *testing.T) {
	server := startServer(t)
	server.Publisher.SetItems("static-forever", buildItems("Iron Ore"))
	houseIDsBySelection := map[string]int{"normal&faction=horde": 114, "normal&faction=neutral": 117, "pvp&faction=alliance": 110}

	for selection, houseID := range houseIDsBySelection {
		selection = "region=eu&line=forever&itemIds=1&ruleset=" + selection
		server.Publisher.SetAuctions(fmt.Sprintf(standin.HouseCommoditiesPath, houseID),
			[]standin.Auction{buildCommodity(1, int64(houseID), 1)})
		server.loadMarket(selection)

		require.EqualValues(t, houseID, *server.getPrices(selection).Items[0].PriceCopper)
	}
}

func TestMarkets_AcceptsARulesetByKeyNameOrID(t *testing.T) {
	server := startServer(t)

	for _, ruleset := range []string{"roleplay-pvp", "ROLEPLAY-PVP", "roleplay+pvp", "15"} {
		server.loadMarket("region=eu&line=forever&faction=horde&ruleset=" + ruleset)
	}

	require.Equal(t, 2, server.Publisher.CountRequests("/ruleset/15/auctions/124"), "one load of two lists")
	require.Equal(t, 2, server.Publisher.CountRequests("/ruleset/"))
}

func TestMarkets_ListsRealmsFromTheIndexWhenTheSearchIsMissing(t *testing.T) {
	server := startServer(t)
	server.Publisher.AddFault(standin.Fault{Match: "/search/connected-realm", Status: http.StatusNotFound})
	server.Publisher.AddFault(standin.Fault{
		Match: "/connected-realm/index",
		Body:  new(`{"connected_realms":[{"href":"/connected-realm/9"},{"href":"/connected-realm/1403"}]}`),
	})

	response := server.NewClient("").Get("/auctions/realms?region=eu")

	require.Equal(t, []auction.Realm{{ConnectedRealmID: 1403, Slug: "draenor", Name: "Draenor"}},
		testserver.Decode[struct{ Realms []auction.Realm }](response).Realms)
}

func TestMarkets_JoinsBothListsOfAHouse(t *testing.T) {
	server := startServer(t)
	server.loadMarket(normalHorde)

	require.NotNil(t, server.searchItems(normalHorde, "copper ore").Items[0].PriceCopper)
	require.NotNil(t, server.searchItems(normalHorde, "meadow claymore").Items[0].PriceCopper)
}

func TestMarkets_PricesGearOnlyWithARealm(t *testing.T) {
	server := startServer(t)
	server.loadMarket(realm)

	require.Nil(t, server.searchItems(commodities, "meadow claymore").Items[0].PriceCopper)
	require.NotNil(t, server.searchItems(realm, "meadow claymore").Items[0].PriceCopper)
}

func TestMarkets_RefusesAnUnknownMarketWithoutAskingThePublisher(t *testing.T) {
	server := startServer(t)
	for _, selection := range []string{
		commodities + "&connectedRealmId=99999",
		"region=eu&line=forever",
		"region=eu&line=forever&ruleset=normal",
		"region=eu&line=forever&ruleset=hardcore&faction=horde",
		"region=kr&line=forever&ruleset=roleplay&faction=horde",
	} {
		server.NewClient("").Get("/auctions/prices?"+selection).RequireProblem(http.StatusBadRequest, "unknown_market")
	}

	server.WaitUntilIdle()
	require.Zero(t, server.Publisher.CountRequests("/auctions"))
}

func TestMarkets_LoadsOnceForManyGuestsOnTwoInstances(t *testing.T) {
	first := startServer(t)
	second := auctionServer{first.StartInstance()}

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { first.getPrices(commodities) })
		requests.Go(func() { second.getPrices(commodities) })
	}
	requests.Wait()
	first.WaitUntilIdle()
	second.WaitUntilIdle()

	require.Equal(t, 1, first.Publisher.CountRequests(standin.CommoditiesPath))
}

func TestMarkets_ChargesCommodities25OfTheBackgroundBudget(t *testing.T) {
	server := startServer(t, map[string]string{"PUBLISHER_REQUESTS_PER_HOUR": "120", "PUBLISHER_BACKGROUND_SHARE": "0.5"})

	for _, region := range []string{"us", "eu", "kr", "tw"} {
		server.loadMarket("line=retail&region=" + region)
	}

	require.Equal(t, 2, server.Publisher.CountRequests(standin.CommoditiesPath))
}

func TestMarkets_ListsRealmsByTheirNameInTheLocale(t *testing.T) {
	response := startServer(t).NewClient("").Get("/auctions/realms?region=eu&locale=de_DE")

	require.Equal(t, []auction.Realm{
		{ConnectedRealmID: 1303, Slug: "aggra-português", Name: "Aggra (Português)"},
		{ConnectedRealmID: 3702, Slug: "argent-dawn", Name: "Argentumdämmerung"},
	}, testserver.Decode[struct{ Realms []auction.Realm }](response).Realms[:2])
}

func TestMarkets_ListsOnlyTheRulesetsOfTheRegion(t *testing.T) {
	response := startServer(t).NewClient("").Get("/auctions/rulesets?region=kr")

	require.JSONEq(t, `{"rulesets":[{"key":"normal","name":"Normal"},{"key":"pvp","name":"PvP"}]}`, string(response.Body))
}
