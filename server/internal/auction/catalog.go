package auction

import (
	"context"
	"errors"
	"fmt"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/quota"
)

// catalogReloadPeriod separates two passes over a catalog, which pick up the items of a patch.
const catalogReloadPeriod = 24 * time.Hour

// Catalog is one of the publisher's item lists.
type Catalog struct {
	Name string
	// Line is the game line that the items belong to.
	Line game.Line
	// IsFallback keeps the catalog from replacing an item that another catalog has.
	IsFallback bool
}

// The catalogs. The publisher's Forever list lacks many items that Classic Era's has. The current game's is no
// fallback, because the same id can be another item there.
var (
	CatalogRetail     = Catalog{Name: "retail", Line: game.LineRetail}
	CatalogPets       = Catalog{Name: "pets", Line: game.LineRetail}
	CatalogForever    = Catalog{Name: "forever", Line: game.LineForever}
	CatalogClassicEra = Catalog{Name: "classic-era", Line: game.LineForever, IsFallback: true}
)

var catalogsByLine = map[game.Line][]Catalog{
	game.LineRetail:  {CatalogRetail, CatalogPets},
	game.LineForever: {CatalogForever, CatalogClassicEra},
}

// CatalogPage is one id range of a catalog.
type CatalogPage struct {
	Items []CatalogItem
	// NextItemID is where the next page starts, or 0 on the last page.
	NextItemID int32
}

// CatalogState is the stored progress of a catalog. Its zero value is a catalog that was never loaded.
type CatalogState struct {
	// ItemCount counts the items of the current pass, or of the last one when none is running.
	ItemCount   int
	NextCheckAt time.Time
	// IsComplete is true once one pass has ended.
	IsComplete bool
	HasFailed  bool
}

// RefreshCatalogs starts or resumes a pass over every catalog that is due.
func (s *Service) RefreshCatalogs(ctx context.Context) error {
	var failures []error
	for _, line := range []game.Line{game.LineRetail, game.LineForever} {
		for _, catalog := range catalogsByLine[line] {
			failures = append(failures, s.refreshCatalog(ctx, catalog))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) startCatalogLoad(ctx context.Context, catalog Catalog) {
	s.Tasks.Go(quota.WithPriority(ctx, quota.Background), "load item catalog", func(ctx context.Context) error {
		return s.refreshCatalog(ctx, catalog)
	})
}

func (s *Service) refreshCatalog(ctx context.Context, catalog Catalog) error {
	nextItemID, isClaimed, err := s.Catalogs.ClaimCatalog(ctx, catalog, s.Now(), s.Now().Add(claimDuration))
	if !isClaimed {
		return err
	}
	defer s.startItemLookup(ctx, catalog.Line)
	if err := s.loadCatalogPages(ctx, catalog, nextItemID); err != nil {
		return errors.Join(fmt.Errorf("load catalog %s: %w", catalog.Name, err),
			s.Catalogs.RecordCatalogFailure(context.WithoutCancel(ctx), catalog, s.getRetryTime(ctx)))
	}
	return nil
}

// loadCatalogPages stores the pages from firstItemID to the end. Each page renews the claim.
func (s *Service) loadCatalogPages(ctx context.Context, catalog Catalog, firstItemID int32) error {
	for {
		page, err := s.Source.FetchCatalogPage(ctx, s.CatalogRegion, catalog, firstItemID)
		if err != nil {
			return err
		}
		if page.NextItemID == 0 {
			return s.Catalogs.SaveCatalogPage(ctx, catalog, page, s.Now(), s.Now().Add(catalogReloadPeriod))
		}
		if page.NextItemID <= firstItemID {
			return fmt.Errorf("the page from item id %d does not advance: the next id is %d", firstItemID, page.NextItemID)
		}
		if err := s.Catalogs.SaveCatalogPage(ctx, catalog, page, s.Now(), s.Now().Add(claimDuration)); err != nil {
			return err
		}
		firstItemID = page.NextItemID
	}
}
