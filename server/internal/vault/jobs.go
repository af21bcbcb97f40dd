package vault

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

const (
	// activeAccountDuration is how long an account is followed after it last read its roster.
	activeAccountDuration = 4 * game.WeekDuration
	// recentPlayDuration is how long a character is re-checked after its last logout.
	recentPlayDuration = 2 * game.WeekDuration
	recheckInterval    = time.Hour
	// baselineRetryDuration is how long after the reset each run retries a baseline that lacks a document.
	baselineRetryDuration = time.Hour
	// detailRetention keeps the previous week's observations and edits, which completeWeek reads.
	detailRetention = 2 * game.WeekDuration
	jobConcurrency  = 8
)

// TakeBaselines refreshes the characters that have not been checked since their region's reset. What is left to do
// follows from the stored characters, so a run after a restart continues where the last one stopped.
func (s *Service) TakeBaselines(ctx context.Context) error {
	now := s.deps.Now()
	return s.refreshCharacters(ctx, func(subject character.Character, period Period) bool {
		isPartial := subject.Failure != "" && subject.LastLogoutAt.Before(period.Start)
		return subject.FetchedAt.Before(period.Start) || (isPartial && now.Sub(period.Start) < baselineRetryDuration)
	})
}

// RecheckCharacters refreshes recently played characters, so that a keystone run is seen before a better one
// replaces it, and characters whose last refresh failed.
func (s *Service) RecheckCharacters(ctx context.Context) error {
	now := s.deps.Now()
	return s.refreshCharacters(ctx, func(subject character.Character, period Period) bool {
		hasBeenChecked := !subject.FetchedAt.Before(period.Start)
		needsRecheck := now.Sub(subject.LastLogoutAt) < recentPlayDuration || subject.Failure != ""
		return hasBeenChecked && needsRecheck && now.Sub(subject.FetchedAt) >= recheckInterval
	})
}

// DeleteExpired deletes observations, edits and slot counts that no vault or history can use any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.deps.Now()
	return s.deps.Store.DeleteBefore(ctx, now.Add(-detailRetention), now.Add(-historyDuration-game.WeekDuration))
}

// refreshCharacters refreshes the due characters of all regions until the background budget is spent. The most
// recently played go first, because they are the most likely to log out again.
func (s *Service) refreshCharacters(ctx context.Context, isDue func(character.Character, Period) bool) error {
	due, err := s.listDueCharacters(ctx, isDue)
	if err != nil {
		return err
	}
	slices.SortFunc(due, func(a, b character.Character) int { return b.LastLogoutAt.Compare(a.LastLogoutAt) })

	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(jobConcurrency)
	for _, subject := range due {
		if groupCtx.Err() != nil {
			break
		}
		group.Go(func() error {
			// With ctx rather than groupCtx, the refreshes in progress store what they have already read.
			err := s.deps.Characters.RefreshCharacter(ctx, subject.Key)
			if errors.Is(err, game.ErrQuotaExhausted) {
				return err
			}
			if err != nil {
				s.deps.Logger.WarnContext(ctx, "vault refresh failed", "characterKey", subject.Key, "error", err)
			}
			return nil
		})
	}
	return errors.Join(group.Wait(), ctx.Err())
}

func (s *Service) listDueCharacters(
	ctx context.Context, isDue func(character.Character, Period) bool,
) ([]character.Character, error) {
	var due []character.Character
	for _, region := range s.deps.Regions {
		subjects, err := s.deps.Characters.ListVaultCharacters(ctx, region, s.deps.Now().Add(-activeAccountDuration))
		if err != nil {
			return nil, fmt.Errorf("list vault characters in %s: %w", region, err)
		}
		if len(subjects) == 0 {
			continue
		}
		period := s.getPeriod(ctx, region)
		for _, subject := range subjects {
			if isDue(subject, period) {
				due = append(due, subject)
			}
		}
	}
	return due, nil
}
