package character

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// rowConcurrency keeps the publisher's 100 requests a second busy even with rows that cost one call each.
	rowConcurrency = 16
	// rowStartInterval staggers the first rows, so that the later calls of the first row do not wait at the rate
	// limiter behind the calls of all the others.
	rowStartInterval = 40 * time.Millisecond
)

func (s *Service) queueRows(ctx context.Context, view View, scope Scope, unlessQueuedAfter *time.Time) (bool, error) {
	now := s.deps.Now()
	return s.deps.Store.QueueRows(ctx, view, QueueRequest{
		Scope: scope, Now: now, AbandonedBefore: now.Add(-claimTimeout), UnlessQueuedAfter: unlessQueuedAfter,
	})
}

// startRefresh works through view's queue in the background. Each row is claimed in the database, so any number of
// refreshes can run on any number of instances.
func (s *Service) startRefresh(ctx context.Context, view View, shouldImport bool) {
	s.deps.Background.Go(ctx, "refresh roster", func(ctx context.Context) error {
		var importErr error
		if shouldImport {
			importErr = s.queueNewRows(ctx, view)
		}
		return errors.Join(importErr, s.refreshQueuedRows(ctx, view), s.notifier.NotifyRoster(ctx, view))
	})
}

func (s *Service) queueNewRows(ctx context.Context, view View) error {
	if err := s.reimportRegion(ctx, view); err != nil {
		return err
	}
	_, err := s.queueRows(ctx, view, ScopeUnfinished, nil)
	return err
}

func (s *Service) refreshQueuedRows(ctx context.Context, view View) error {
	var group errgroup.Group
	group.SetLimit(rowConcurrency)
	for index := 0; ; index++ {
		character, err := s.deps.Store.ClaimRow(ctx, view, s.deps.Now())
		if err != nil || character == nil {
			return errors.Join(err, group.Wait())
		}
		group.Go(func() error { return s.refreshClaimedRow(ctx, view, *character) })
		if index < rowConcurrency {
			time.Sleep(rowStartInterval)
		}
	}
}

// refreshClaimedRow records a failed refresh on the row, and returns only storage and notification errors.
func (s *Service) refreshClaimedRow(ctx context.Context, view View, character Character) error {
	refreshErr := s.refreshProfile(ctx, character, view.Locale)
	if ctx.Err() != nil {
		// The instance is stopping. The row stays queued for another one.
		return ctx.Err()
	}
	if refreshErr != nil {
		s.deps.Logger.WarnContext(ctx, "character refresh failed", "character_id", character.ID, "error", refreshErr)
		if err := s.deps.Store.SaveFailure(ctx, character.Key, getFailureCode(refreshErr)); err != nil {
			return err
		}
	}
	if err := s.deps.Store.DequeueRow(ctx, character.Key, view.Locale); err != nil {
		return err
	}
	return s.announceRow(ctx, view, character.Key)
}

func (s *Service) announceRow(ctx context.Context, view View, key int64) error {
	character, err := s.deps.Store.FindCharacterByKey(ctx, key, view.Locale)
	if errors.Is(err, ErrNotFound) {
		// An import or an account deletion has removed the row.
		return nil
	}
	if err != nil {
		return err
	}
	pendingCount, err := s.deps.Store.CountPendingRows(ctx, view)
	if err != nil {
		return err
	}
	row := []Character{character}
	s.clearPastScores(ctx, view.Region, row)
	return s.notifier.NotifyRow(ctx, view, row[0], pendingCount)
}
