package main

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
	"ninefold/server/internal/postgres"
)

// seededHistoryStep leaves out every other interval, which halves the work and still draws a daily cycle.
const seededHistoryStep = 2 * auction.HistoryInterval

// seedAuctionHistory gives each region's default markets two weeks of prices. That takes seconds, so an end-to-end
// test asks for one region through /control/auctions/history.
func seedAuctionHistory(ctx context.Context, publisher *standin.Server, app *application.Application) error {
	standin.HandleControl(publisher, "/auctions/history", func(input struct{ Region game.Region }) (any, error) {
		return nil, seedRegionAuctionHistory(ctx, publisher, app, input.Region)
	})
	if *isTemporary {
		return nil
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, region := range app.Config.Regions {
		group.Go(func() error { return seedRegionAuctionHistory(ctx, publisher, app, region) })
	}
	return group.Wait()
}

func seedRegionAuctionHistory(
	ctx context.Context, publisher *standin.Server, app *application.Application, region game.Region,
) error {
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

	store := postgres.NewAuctionMarketStore(app.Pool)
	for market, paths := range pathsByMarket {
		state, err := store.TrackMarket(ctx, market, app.Now())
		if err != nil {
			return err
		}
		// The last step stores the current snapshot, so the market ends as an ingestion would leave it.
		for age := auction.HistoryDuration; age >= 0; age -= seededHistoryStep {
			takenAt := standin.GetSnapshotTime(app.Now().Add(-age))
			if !state.SnapshotAt.Before(takenAt) {
				continue
			}
			if err := store.ReplacePrices(ctx, state.ID, buildPastSnapshot(publisher, region, paths, takenAt)); err != nil {
				return err
			}
		}
	}
	return nil
}

func buildPastSnapshot(publisher *standin.Server, region game.Region, paths []string, takenAt time.Time) auction.Snapshot {
	reducer := auction.NewReducer()
	for _, path := range paths {
		for _, row := range publisher.ListAuctions(region, path, takenAt) {
			reducer.Add(auction.Listing{
				Key:       auction.ItemKey{ItemID: int32(row.Item.ID), PetSpeciesID: int32(row.Item.PetSpeciesID)},
				UnitPrice: max(row.UnitPrice, row.Buyout), Quantity: row.Quantity,
			})
		}
	}
	return auction.Snapshot{TakenAt: takenAt, Prices: reducer.ListPrices()}
}
