package auction

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"ninefold/server/internal/background"
	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
)

// Source reads the publisher's auction and item data.
type Source interface {
	// FetchSnapshot returns game.ErrNotModified when the market has no snapshot newer than since.
	FetchSnapshot(ctx context.Context, market Market, since time.Time) (Snapshot, error)
	FetchRealms(ctx context.Context, region game.Region) ([]TranslatedRealm, error)
	// FetchCatalogPage returns the next items of catalog, from firstItemID up.
	FetchCatalogPage(ctx context.Context, region game.Region, catalog Catalog, firstItemID int32) (CatalogPage, error)
	// FetchCatalogItem returns game.ErrNotFound when catalog has no name for itemID.
	FetchCatalogItem(ctx context.Context, region game.Region, catalog Catalog, itemID int32) (CatalogItem, error)
}

// MarketStore keeps the tracked markets and their prices.
type MarketStore interface {
	// TrackMarket records that market is in use at now, creating it if needed.
	TrackMarket(ctx context.Context, market Market, now time.Time) (MarketState, error)
	ListDueMarkets(ctx context.Context, now, usedSince time.Time) ([]MarketState, error)
	// ClaimMarket succeeds for one caller when the market is due, and postpones its next check to until.
	ClaimMarket(ctx context.Context, marketID int32, now, until time.Time) (state MarketState, isClaimed bool, err error)
	// ReplacePrices stores snapshot and adds it to the history in one transaction.
	ReplacePrices(ctx context.Context, marketID int32, snapshot Snapshot) error
	RecordMarketCheck(ctx context.Context, marketID int32, now, nextCheckAt time.Time) error
	RecordMarketFailure(ctx context.Context, marketID int32, nextCheckAt time.Time) error
	// DeleteMarketData deletes the history before cutoff, and the markets that were last used or checked before it.
	DeleteMarketData(ctx context.Context, cutoff time.Time) error
}

// CatalogStore keeps the item catalogs.
type CatalogStore interface {
	// ListCatalogs returns the states of catalogs, in the same order.
	ListCatalogs(ctx context.Context, catalogs []Catalog) ([]CatalogState, error)
	// ClaimCatalog succeeds for one caller when the catalog is due, and postpones its next check to until.
	ClaimCatalog(ctx context.Context, catalog Catalog, now, until time.Time) (nextItemID int32, isClaimed bool, err error)
	// SaveCatalogPage stores the items and the position of the next page in one transaction.
	SaveCatalogPage(ctx context.Context, catalog Catalog, page CatalogPage, now, nextCheckAt time.Time) error
	RecordCatalogFailure(ctx context.Context, catalog Catalog, nextCheckAt time.Time) error
	// ClaimUnnamedItems returns the ids of listed items that have no name, most units first, and records the claims.
	ClaimUnnamedItems(ctx context.Context, line game.Line, now time.Time, limits LookupLimits) ([]int32, error)
	// ReleaseUnnamedItems lets itemIDs be claimed again at retryAt.
	ReleaseUnnamedItems(ctx context.Context, line game.Line, itemIDs []int32, retryAt time.Time) error
	// SaveCatalogItems stores items outside a pass.
	SaveCatalogItems(ctx context.Context, catalog Catalog, items []CatalogItem, now time.Time) error
	DeleteItems(ctx context.Context, fetchedBefore time.Time) error
}

// SearchStore reads items with their prices.
type SearchStore interface {
	SearchItems(ctx context.Context, scope Scope, query SearchText, offset, limit int) (items []Item, totalCount int, err error)
	ListItems(ctx context.Context, scope Scope, keys []ItemKey, historySince time.Time) ([]ItemWithHistory, error)
}

// Options are the dependencies of a Service.
type Options struct {
	Source   Source
	Markets  MarketStore
	Catalogs CatalogStore
	Items    SearchStore
	Cache    *cache.Cache
	Tasks    *background.Group
	Rulesets []season.Ruleset
	// CatalogRegion serves the catalogs, which are the same in every region.
	CatalogRegion game.Region
	Now           func() time.Time
}

// Service answers from the database and loads what is missing or due in the background.
type Service struct {
	Options
	requestedLoads *semaphore.Weighted
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{Options: options, requestedLoads: semaphore.NewWeighted(maxRequestedLoadCount)}
}

// DeleteExpiredData deletes old history, abandoned markets, and items that the publisher no longer lists.
func (s *Service) DeleteExpiredData(ctx context.Context) error {
	if err := s.Markets.DeleteMarketData(ctx, s.Now().Add(-HistoryDuration)); err != nil {
		return err
	}
	return s.Catalogs.DeleteItems(ctx, s.Now().Add(-game.Retention))
}
