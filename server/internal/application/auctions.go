package application

import (
	"errors"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
)

type auctionFeature struct {
	Auctions *auction.Service
}

func (a *Application) wireAuctionFeature() error {
	a.Auctions = auction.NewService(auction.Options{
		Source:   a.Publisher,
		Markets:  postgres.NewAuctionMarketStore(a.Pool),
		Catalogs: postgres.NewAuctionCatalogStore(a.Pool),
		Items:    postgres.NewAuctionSearchStore(a.Pool),
		Cache:    a.Cache, Tasks: a.Tasks, Now: a.Now,
		Rulesets: a.Season.Auctions.Rulesets, CatalogRegion: a.Config.Regions[0],
	})
	a.handlers.AuctionHandler = httpapi.AuctionHandler{Auctions: a.Auctions}
	return errors.Join(
		a.Scheduler.Add("auction-markets", "* * * * *", a.Auctions.RefreshMarkets),
		a.Scheduler.Add("auction-catalogs", "* * * * *", a.Auctions.RefreshCatalogs),
		a.Scheduler.Add("auction-lookups", "*/5 * * * *", a.Auctions.LookUpItems),
		a.Scheduler.Add("auction-retention", "40 0 * * *", a.Auctions.DeleteExpiredData),
	)
}
