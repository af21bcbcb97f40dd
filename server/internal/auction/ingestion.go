package auction

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/game"
	"ninefold/server/internal/quota"
)

const (
	// HistoryDuration is how long past prices are kept.
	HistoryDuration = 14 * 24 * time.Hour
	// HistoryInterval is the resolution of past prices. It divides a day.
	HistoryInterval = 3 * time.Hour

	// snapshotPeriod is the usual time between two of the publisher's snapshots.
	snapshotPeriod = time.Hour
	// recheckDelay separates the checks for a snapshot that is overdue.
	recheckDelay = 5 * time.Minute
	// failureDelay separates a failed load from the next attempt.
	failureDelay = 2 * time.Minute
	// claimDuration is how long the others wait for an instance that died during a load.
	claimDuration = 5 * time.Minute
	// marketIdleTimeout stops the updates of a market that nobody asks for.
	marketIdleTimeout = 7 * 24 * time.Hour
	// currentPriceMaxAge is how long prices count as ready after the last successful check.
	currentPriceMaxAge = 2 * snapshotPeriod

	// One instance runs at most this many loads at once for requests, and for the scheduled job.
	maxRequestedLoadCount = 4
	maxScheduledLoadCount = 2
)

// Snapshot is the reduced content of a market at one time.
type Snapshot struct {
	// TakenAt is zero when the publisher did not report it.
	TakenAt time.Time
	Prices  []Price
}

// MarketState is the stored state of a tracked market.
type MarketState struct {
	Market
	ID          int32
	NextCheckAt time.Time
	// CheckedAt is the last successful check. It and SnapshotAt are zero before the first one.
	CheckedAt  time.Time
	SnapshotAt time.Time
	HasFailed  bool
}

// RefreshMarkets checks every market that is in use and due.
func (s *Service) RefreshMarkets(ctx context.Context) error {
	markets, err := s.Markets.ListDueMarkets(ctx, s.Now(), s.Now().Add(-marketIdleTimeout))
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(maxScheduledLoadCount)
	failures := make([]error, len(markets))
	for index, market := range markets {
		group.Go(func() error {
			failures[index] = s.refreshMarket(ctx, market.ID)
			return nil
		})
	}
	return errors.Join(group.Wait(), errors.Join(failures...))
}

// startMarketLoad refreshes market in the background, unless the instance is at its limit of loads. The market then
// stays due, so the next request or the scheduled job loads it.
func (s *Service) startMarketLoad(ctx context.Context, market MarketState) {
	if !s.requestedLoads.TryAcquire(1) {
		return
	}
	// Everyone shares the result, so no caller pays for it, and it never spends the players' part of the quota.
	s.Tasks.Go(quota.WithPriority(ctx, quota.Background), "load auction market", func(ctx context.Context) error {
		defer s.requestedLoads.Release(1)
		if err := s.refreshMarket(ctx, market.ID); err != nil {
			return err
		}
		s.startItemLookup(ctx, market.getLine())
		return nil
	})
}

func (s *Service) refreshMarket(ctx context.Context, marketID int32) error {
	market, isClaimed, err := s.Markets.ClaimMarket(ctx, marketID, s.Now(), s.Now().Add(claimDuration))
	if !isClaimed {
		return err
	}
	snapshotAt, err := s.ingestSnapshot(ctx, market)
	if err != nil {
		return errors.Join(fmt.Errorf("load market %+v: %w", market.Market, err),
			s.Markets.RecordMarketFailure(context.WithoutCancel(ctx), marketID, s.getRetryTime(ctx)))
	}
	now := s.Now()
	untilNextSnapshot := snapshotAt.Add(snapshotPeriod).Sub(now)
	return s.Markets.RecordMarketCheck(ctx, marketID, now, now.Add(min(max(untilNextSnapshot, recheckDelay), snapshotPeriod)))
}

// ingestSnapshot stores the publisher's snapshot if it is new, and returns its time.
func (s *Service) ingestSnapshot(ctx context.Context, market MarketState) (time.Time, error) {
	snapshot, err := s.Source.FetchSnapshot(ctx, market.Market, market.SnapshotAt)
	if errors.Is(err, game.ErrNotModified) {
		return market.SnapshotAt, nil
	}
	if err != nil {
		return time.Time{}, err
	}
	if snapshot.TakenAt.IsZero() {
		snapshot.TakenAt = s.Now()
	}
	return snapshot.TakenAt, s.Markets.ReplacePrices(ctx, market.ID, snapshot)
}

// getRetryTime returns when a load that failed under ctx is due again. One that a shutdown cancelled is due at once.
func (s *Service) getRetryTime(ctx context.Context) time.Time {
	if ctx.Err() != nil {
		return s.Now()
	}
	return s.Now().Add(failureDelay)
}
