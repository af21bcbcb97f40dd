package main

import (
	"context"
	"fmt"
	"time"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
	"ninefold/server/internal/postgres"
)

// seededHistoryStep leaves out every other interval, which halves the work and still draws a daily cycle.
const seededHistoryStep = 2 * auction.HistoryInterval

// seededMarket is a market with the stand-in's lists that it consists of.
type seededMarket struct {
	auction.MarketState
	paths []string
}

// seedAuctionHistory gives each region's default markets two weeks of prices. That takes seconds, so it runs in the
// background, and an end-to-end test asks for one region through /control/auctions/history.
func seedAuctionHistory(ctx context.Context, publisher *standin.Server, app *application.Application) error {
	standin.HandleControl(publisher, "/auctions/history", func(input struct{ Region game.Region }) (any, error) {
		markets, err := trackDefaultMarkets(ctx, app, input.Region)
		if err != nil {
			return nil, err
		}
		return nil, storePastSnapshots(ctx, publisher, app, markets)
	})
	if *isTemporary {
		return nil
	}
	for _, region := range app.Config.Regions {
		// This reads where each history ends before the first ingestion moves that to the present.
		markets, err := trackDefaultMarkets(ctx, app, region)
		if err != nil {
			return err
		}
		app.Tasks.Go(ctx, "seed auction history", func(ctx context.Context) error {
			return storePastSnapshots(ctx, publisher, app, markets)
		})
	}
	return nil
}

func trackDefaultMarkets(ctx context.Context, app *application.Application, region game.Region) ([]seededMarket, error) {
	realmID := standin.Realms[0].ID
	pathsByMarket := map[auction.Market][]string{
		{Region: region, Kind: auction.KindCommodities}: {standin.CommoditiesPath},
		{Region: region, Kind: auction.KindRealm, PublisherID: realmID}: {
			fmt.Sprintf(standin.RealmAuctionsPath, realmID),
		},
	}
	ruleset := app.Auctions.ListRulesets(region)[0]
	for _, houseID := range ruleset.Houses {
		pathsByMarket[auction.Market{Region: region, Kind: auction.KindHouse, PublisherID: houseID, RulesetID: ruleset.ID}] = []string{
			fmt.Sprintf(standin.HouseAuctionsPath, houseID), fmt.Sprintf(standin.HouseCommoditiesPath, houseID),
		}
	}

	var markets []seededMarket
	for market, paths := range pathsByMarket {
		state, err := postgres.NewAuctionMarketStore(app.Pool).TrackMarket(ctx, market, app.Now())
		if err != nil {
			return nil, err
		}
		markets = append(markets, seededMarket{MarketState: state, paths: paths})
	}
	return markets, nil
}

func storePastSnapshots(ctx context.Context, publisher *standin.Server, app *application.Application, markets []seededMarket) error {
	store := postgres.NewAuctionMarketStore(app.Pool)
	for _, market := range markets {
		// The last step stores the current snapshot, so the market ends as an ingestion would leave it.
		for age := auction.HistoryDuration; age >= 0; age -= seededHistoryStep {
			takenAt := standin.GetSnapshotTime(app.Now().Add(-age))
			if !market.SnapshotAt.Before(takenAt) {
				continue
			}
			if err := store.ReplacePrices(ctx, market.ID, buildPastSnapshot(publisher, market, takenAt)); err != nil {
				return err
			}
		}
	}
	return nil
}

func buildPastSnapshot(publisher *standin.Server, market seededMarket, takenAt time.Time) auction.Snapshot {
	reducer := auction.NewReducer()
	for _, path := range market.paths {
		for _, row := range publisher.ListAuctions(market.Region, path, takenAt) {
			reducer.Add(auction.Listing{
				Key:       auction.ItemKey{ItemID: int32(row.Item.ID), PetSpeciesID: int32(row.Item.PetSpeciesID)},
				UnitPrice: max(row.UnitPrice, row.Buyout), Quantity: row.Quantity,
			})
		}
	}
	return auction.Snapshot{TakenAt: takenAt, Prices: reducer.ListPrices()}
}
