package character

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// importTimeout keeps a sign-in within the app's request timeout when the publisher hangs.
const importTimeout = 6 * time.Second

// ErrDiscoveryRateLimited means that the account looked for new characters less than requestInterval ago.
var ErrDiscoveryRateLimited = problem.New(problem.RateLimited, "rate_limited",
	"an account can look for new characters once in %s", requestInterval)

// importResult is the outcome of importing one region.
type importResult struct {
	addedCount int
	// publisherErr is recorded and does not stop other work. A storage error is returned separately.
	publisherErr error
}

// ImportRosters stores the account's characters of every region and both game lines. A publisher failure is recorded
// for a later retry and is not returned, so that it cannot prevent a sign-in.
func (s *Service) ImportRosters(ctx context.Context, accountID int64, userToken string) error {
	_, err := s.importAllRegions(ctx, accountID, userToken)
	return err
}

// DiscoverCharacters imports the rosters again and returns the number of new characters in view's region.
func (s *Service) DiscoverCharacters(ctx context.Context, view View) (int, error) {
	userToken, err := s.deps.GetUserToken(ctx, view.AccountID)
	if err != nil {
		return 0, err
	}
	allowed, err := s.deps.Store.RecordRequest(ctx, view.AccountID, "discover", s.deps.Now(), requestInterval)
	if err != nil {
		return 0, err
	}
	if !allowed {
		return 0, ErrDiscoveryRateLimited
	}
	results, err := s.importAllRegions(ctx, view.AccountID, userToken)
	if err != nil {
		return 0, err
	}
	return results[view.Region].addedCount, results[view.Region].publisherErr
}

func (s *Service) importAllRegions(
	ctx context.Context, accountID int64, userToken string,
) (map[game.Region]importResult, error) {
	var (
		results = map[game.Region]importResult{}
		errs    []error
		mutex   sync.Mutex
		group   sync.WaitGroup
	)
	for _, region := range s.deps.Regions {
		group.Go(func() {
			result, err := s.importRegion(ctx, accountID, region, userToken)
			mutex.Lock()
			defer mutex.Unlock()
			results[region], errs = result, append(errs, err)
		})
	}
	group.Wait()
	return results, errors.Join(errors.Join(errs...), s.deps.Store.ExpireRefreshes(ctx, accountID))
}

// reimportRegion imports view's region again if the player's publisher token is still valid.
func (s *Service) reimportRegion(ctx context.Context, view View) error {
	userToken, err := s.deps.GetUserToken(ctx, view.AccountID)
	if errors.Is(err, game.ErrUserTokenExpired) {
		return s.deps.Store.SaveImportResult(ctx, view.AccountID, view.Region, getFailureCode(err), s.deps.Now())
	}
	if err != nil {
		return err
	}
	_, err = s.importRegion(ctx, view.AccountID, view.Region, userToken)
	return err
}

// importRegion replaces each game line's roster that the publisher returns. A failed request removes nobody.
func (s *Service) importRegion(
	ctx context.Context, accountID int64, region game.Region, userToken string,
) (importResult, error) {
	var result importResult
	for _, roster := range s.fetchRosters(ctx, region, userToken) {
		switch {
		case roster.err == nil:
			addedCount, err := s.deps.Store.ReplaceRoster(
				ctx, accountID, region, roster.line, removeDuplicateEntries(roster.entries), s.deps.Now())
			if err != nil {
				return result, err
			}
			result.addedCount += addedCount
		case errors.Is(roster.err, game.ErrNotFound):
			// The account has no characters here.
		case errors.Is(roster.err, game.ErrForbidden) && roster.line == game.LineForever:
			// The publisher answers 403 for a namespace that it does not serve in the region.
		default:
			s.deps.Logger.WarnContext(ctx, "roster request failed",
				"account_id", accountID, "region", region, "line", roster.line, "error", roster.err)
			result.publisherErr = errors.Join(result.publisherErr, roster.err)
		}
	}
	failure := getFailureCode(result.publisherErr)
	return result, s.deps.Store.SaveImportResult(ctx, accountID, region, failure, s.deps.Now())
}

type fetchedRoster struct {
	line    game.Line
	entries []RosterEntry
	err     error
}

func (s *Service) fetchRosters(ctx context.Context, region game.Region, userToken string) []*fetchedRoster {
	ctx, cancel := context.WithTimeout(ctx, importTimeout)
	defer cancel()
	rosters := []*fetchedRoster{{line: game.LineRetail}, {line: game.LineForever}}
	var group sync.WaitGroup
	for _, roster := range rosters {
		group.Go(func() {
			roster.entries, roster.err = s.deps.Source.FetchRoster(ctx, region, roster.line, userToken)
			if errors.Is(roster.err, context.DeadlineExceeded) {
				roster.err = fmt.Errorf("%w: no roster within %s", game.ErrUnavailable, importTimeout)
			}
		})
	}
	group.Wait()
	return rosters
}

// removeDuplicateEntries keeps the highest-level entry at each address, because only one can have a profile there.
func removeDuplicateEntries(entries []RosterEntry) []RosterEntry {
	slices.SortStableFunc(entries, func(a, b RosterEntry) int { return b.Level - a.Level })
	seen := map[string]bool{}
	return slices.DeleteFunc(entries, func(entry RosterEntry) bool {
		id := entry.FormatID()
		isDuplicate := seen[id]
		seen[id] = true
		return isDuplicate
	})
}
