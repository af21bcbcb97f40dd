package auction

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/game"
)

const maxConcurrentLookupCount = 8

// LookupLimits bound the quota that the lookups of one game line spend.
type LookupLimits struct {
	// At most Count items are claimed in any Period.
	Count  int
	Period time.Duration
	// RetryDelay separates two claims of an item that the publisher does not know.
	RetryDelay time.Duration
}

var lookupLimits = LookupLimits{Count: 1000, Period: 15 * time.Minute, RetryDelay: catalogReloadPeriod}

// lookUpUnnamedItems fetches, one by one, the listed items that the passes over the line's catalogs left without a
// name. It does nothing while a first pass is making progress, since that names 1,000 items a request.
func (s *Service) lookUpUnnamedItems(ctx context.Context, line game.Line) error {
	states, err := s.Catalogs.ListCatalogs(ctx, catalogsByLine[line])
	if err != nil {
		return err
	}
	if slices.ContainsFunc(states, func(state CatalogState) bool { return !state.IsComplete && !state.HasFailed }) {
		return nil
	}
	itemIDs, err := s.Catalogs.ClaimUnnamedItems(ctx, line, s.Now(), lookupLimits)
	if err != nil {
		return err
	}

	// The first failure ends the batch, so that an outage does not cost a request for every item.
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentLookupCount)
	for _, itemID := range itemIDs {
		group.Go(func() error { return s.lookUpItem(groupCtx, line, itemID) })
	}
	if err := group.Wait(); err != nil {
		return errors.Join(err, s.Catalogs.ReleaseUnnamedItems(context.WithoutCancel(ctx), line, itemIDs, s.getRetryTime(ctx)))
	}
	return nil
}

// lookUpItem stores the item from the first of the line's catalogs that has it, if any does.
func (s *Service) lookUpItem(ctx context.Context, line game.Line, itemID int32) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	for _, catalog := range catalogsByLine[line] {
		if catalog == CatalogPets {
			continue
		}
		item, err := s.Source.FetchCatalogItem(ctx, s.CatalogRegion, catalog, itemID)
		if err == nil {
			return s.Catalogs.SaveCatalogItems(ctx, catalog, []CatalogItem{item}, s.Now())
		}
		if !errors.Is(err, game.ErrNotFound) {
			return fmt.Errorf("look up item %d in catalog %s: %w", itemID, catalog.Name, err)
		}
	}
	return nil
}
