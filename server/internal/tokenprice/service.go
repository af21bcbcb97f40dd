package tokenprice

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
)

// emptyPollInterval separates the polls that reads start while the publisher has no valid price for a region.
const emptyPollInterval = time.Minute

// Service records prices and answers from the record.
type Service struct {
	// Regions are the regions that are polled.
	Regions []game.Region
	Store   Store
	Source  Source
	Broker  *live.Broker
	Logger  *slog.Logger
	Now     func() time.Time
	// OnPriceRecorded is called after the commit of a new price, which can have added rows to the outbox.
	OnPriceRecorded func(ctx context.Context)

	// polledAtByRegion maps a game.Region to the time at which a poll that a read started was last answered.
	polledAtByRegion sync.Map
}

// PollRegions polls the regions concurrently, so that one region's failure does not delay the others.
func (s *Service) PollRegions(ctx context.Context) error {
	var group errgroup.Group
	for _, region := range s.Regions {
		group.Go(func() error { return s.pollRegion(ctx, region) })
	}
	return group.Wait()
}

// pollRegion reads the region's price from the publisher. A new valid price is recorded and published to the region's
// clients; any other changes nothing.
func (s *Service) pollRegion(ctx context.Context, region game.Region) error {
	snapshot, err := s.Source.FetchTokenPrice(ctx, region)
	if err != nil {
		return fmt.Errorf("fetch token price of region %s: %w", region, err)
	}
	if !snapshot.IsValid(s.Now()) {
		s.Logger.WarnContext(ctx, "invalid token price ignored",
			"region", region, "priceCopper", snapshot.PriceCopper, "updatedAt", snapshot.UpdatedAt)
		return nil
	}
	isRecorded, err := s.Store.RecordPrice(ctx, snapshot, s.Now())
	if err != nil || !isRecorded {
		return err
	}
	s.OnPriceRecorded(ctx)
	return s.Broker.Publish(ctx, live.RegionTopic(region), live.Event{Type: "tokenPrice", Data: snapshot})
}

// GetPrice returns the region's latest price. It polls only when the region has none, as on a new database.
func (s *Service) GetPrice(ctx context.Context, region game.Region) (Snapshot, error) {
	snapshot, err := s.Store.FindLatestPrice(ctx, region)
	if !errors.Is(err, ErrUnknown) {
		return snapshot, err
	}
	if polledAt, found := s.polledAtByRegion.Load(region); !found || s.Now().Sub(polledAt.(time.Time)) >= emptyPollInterval {
		if err := s.pollRegion(ctx, region); err != nil {
			return Snapshot{}, err
		}
		s.polledAtByRegion.Store(region, s.Now())
	}
	return s.Store.FindLatestPrice(ctx, region)
}

// ListHistory returns the region's prices of the last 30 days that are later than after, in epoch milliseconds.
func (s *Service) ListHistory(ctx context.Context, region game.Region, after int64) ([]Snapshot, error) {
	return s.Store.ListPrices(ctx, region, time.UnixMilli(max(after, s.Now().Add(-game.Retention).UnixMilli())))
}

// DeleteExpiredPrices deletes the prices that are older than game.Retention.
func (s *Service) DeleteExpiredPrices(ctx context.Context) error {
	return s.Store.DeletePricesBefore(ctx, s.Now().Add(-game.Retention))
}
