package auction

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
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
	// RetryDelay separates two claims of an item whose lookup found nothing or failed.
	RetryDelay time.Duration
}

var lookupLimits = LookupLimits{Count: 1000, Period: 15 * time.Minute, RetryDelay: catalogReloadPeriod}

// LookUpItems looks up the unnamed items of both game lines.
func (s *Service) LookUpItems(ctx context.Context) error {
	return errors.Join(s.lookUpUnnamedItems(ctx, game.LineRetail), s.lookUpUnnamedItems(ctx, game.LineForever))
}

func (s *Service) startItemLookup(ctx context.Context, line game.Line) {
	s.Tasks.Go(ctx, "look up auction items", func(ctx context.Context) error { return s.lookUpUnnamedItems(ctx, line) })
}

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

	// The first failure ends the batch, so that an outage does not cost a request for every item. The failed item keeps
	// its claim, so that it cannot end the next batch too.
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentLookupCount)
	var mutex sync.Mutex
	var cancelledIDs []int32
	for _, itemID := range itemIDs {
		group.Go(func() error {
			err := s.lookUpItem(groupCtx, line, itemID)
			if err != nil && groupCtx.Err() != nil {
				mutex.Lock()
				defer mutex.Unlock()
				cancelledIDs = append(cancelledIDs, itemID)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return errors.Join(err,
			s.Catalogs.ReleaseUnnamedItems(context.WithoutCancel(ctx), line, cancelledIDs, s.getRetryTime(ctx)))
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
