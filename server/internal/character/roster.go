package character

import (
	"context"
	"time"

	"ninefold/server/internal/game"
)

const (
	rosterMaxAge = 5 * time.Minute
	// retryInterval is the minimum time between automatic retries of failed rows.
	retryInterval = 30 * time.Second
	// claimTimeout is how long a queue can go without a claim before its instance is presumed dead.
	claimTimeout = 20 * time.Second
	// requestInterval is the minimum time between two refreshes, or two discoveries, that a player requests.
	requestInterval = 10 * time.Second
)

// Roster is the stored state of a View.
type Roster struct {
	Characters   []Character
	PendingCount int
	// UpdatedAt is when the publisher last answered for the roster. It is zero if it never has.
	UpdatedAt time.Time
	// Failure is the problem code that explains why the roster or a row is not up to date, or is empty.
	Failure      string
	OtherRegions []RegionCount
}

// GetRoster returns the stored roster at once, and starts a refresh if one is due.
func (s *Service) GetRoster(ctx context.Context, view View) (Roster, error) {
	state, err := s.deps.Store.GetRosterState(ctx, view)
	if err != nil {
		return Roster{}, err
	}
	characters, err := s.deps.Store.ListCharacters(ctx, view)
	if err != nil {
		return Roster{}, err
	}
	roster := newRoster(characters, state)
	if scope := getDueScope(roster, state, s.deps.Now()); scope != ScopeNone {
		queued, err := s.queueRows(ctx, view, scope, &state.QueuedAt)
		if err != nil {
			return Roster{}, err
		}
		characters, err = s.deps.Store.ListCharacters(ctx, view)
		if queued {
			s.startRefresh(ctx, view, isTransient(state.ImportFailure))
		}
		if err != nil {
			return Roster{}, err
		}
		roster = newRoster(characters, state)
	}
	s.clearPastScores(ctx, view.Region, roster.Characters)
	roster.OtherRegions, err = s.deps.Store.CountOtherRegions(ctx, view.AccountID, view.Region)
	return roster, err
}

// RequestRefresh starts a refresh of the roster and all its rows, unless the account requested one within
// requestInterval.
func (s *Service) RequestRefresh(ctx context.Context, view View) error {
	allowed, err := s.deps.Store.RecordRequest(ctx, view.AccountID, "refresh", s.deps.Now(), requestInterval)
	if err != nil || !allowed {
		return err
	}
	if _, err := s.queueRows(ctx, view, ScopeAll, nil); err != nil {
		return err
	}
	s.startRefresh(ctx, view, true)
	return nil
}

// GetLatestView returns the view that the account most likely has open.
func (s *Service) GetLatestView(ctx context.Context, accountID int64) (View, error) {
	view, err := s.deps.Store.FindLatestView(ctx, accountID)
	if view == nil {
		return View{AccountID: accountID, Region: s.deps.Regions[0], Locale: game.LocaleEnglish}, err
	}
	return *view, nil
}

func newRoster(characters []Character, state RosterState) Roster {
	roster := Roster{Characters: characters}
	if isTransient(state.ImportFailure) || state.ImportedAt.IsZero() && len(characters) == 0 {
		roster.Failure = state.ImportFailure
	}
	for _, character := range characters {
		if character.Pending {
			roster.PendingCount++
		}
		if character.Failure != "" {
			roster.Failure = character.Failure
		}
		if character.Status == StatusAvailable && character.FetchedAt.After(roster.UpdatedAt) {
			roster.UpdatedAt = character.FetchedAt
		}
	}
	if roster.UpdatedAt.IsZero() {
		roster.UpdatedAt = state.ImportedAt
	}
	return roster
}

// getDueScope returns the rows that a read of the roster at now must queue.
func getDueScope(roster Roster, state RosterState, now time.Time) Scope {
	sinceQueued := now.Sub(state.QueuedAt)
	switch {
	case now.Sub(state.StartedAt) > rosterMaxAge:
		return ScopeAll
	case roster.PendingCount > 0 && min(sinceQueued, now.Sub(state.ClaimedAt)) > claimTimeout:
		return ScopeUnfinished
	case roster.PendingCount == 0 && isTransient(roster.Failure) && sinceQueued > retryInterval:
		return ScopeUnfinished
	default:
		return ScopeNone
	}
}
