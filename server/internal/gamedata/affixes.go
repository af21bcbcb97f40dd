package gamedata

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

const (
	// affixesMaxAge only keeps the stored age short: a period's affixes do not change.
	affixesMaxAge = 12 * time.Hour
	// unlistedAffixesMaxAge separates the searches after a reset, while no leaderboard lists the new affixes.
	unlistedAffixesMaxAge = time.Minute
	// maxLeaderboardAttempts bounds the search for a leaderboard that lists its affixes.
	maxLeaderboardAttempts = 3
)

// ErrAffixesUnavailable means that no leaderboard of the period lists its affixes yet.
var ErrAffixesUnavailable = problem.New(problem.Unavailable, "affixes_unavailable",
	"the publisher has not listed this week's affixes")

// GetAffixes returns this week's affixes by starting level, or last week's when only those are at hand.
func (s *Service) GetAffixes(ctx context.Context, region game.Region, locale game.Locale) (WeeklyAffixes, error) {
	weekly, err := s.loadAffixes(ctx, region, locale)
	if errors.Is(err, game.ErrNotFound) {
		// Every week has affixes, so a missing period or leaderboard is no final answer.
		return WeeklyAffixes{}, fmt.Errorf("%w: %w", ErrAffixesUnavailable, err)
	}
	return weekly, err
}

func (s *Service) loadAffixes(ctx context.Context, region game.Region, locale game.Locale) (WeeklyAffixes, error) {
	period, err := s.loadPeriod(ctx, region, schedulePolicy)
	if err != nil {
		return WeeklyAffixes{}, err
	}
	week := game.GetWeek(period.Start, period.Start)
	policy := cache.Dynamic(affixesMaxAge).WithNotFoundMaxAge(unlistedAffixesMaxAge)
	levels, err := cache.Load(ctx, s.cache, buildAffixesKey(region, period.ID), policy,
		func(ctx context.Context) ([]Affix, error) { return s.fetchAffixLevels(ctx, region, period.ID) })
	if err != nil {
		previous, findErr := cache.Find[[]Affix](ctx, s.cache, buildAffixesKey(region, period.ID-1))
		if findErr != nil {
			return WeeklyAffixes{}, err
		}
		levels, week = previous, game.GetWeek(week.Start, week.Start.Add(-game.WeekDuration))
	}
	affixes, err := mapConcurrently(levels.Value, func(affix Affix) (Affix, error) {
		return s.addAffixText(ctx, region, locale, affix)
	})
	return WeeklyAffixes{Week: week, FetchedAt: levels.FetchedAt, Affixes: affixes}, err
}

func buildAffixesKey(region game.Region, periodID int) cache.Key {
	return cache.Key{Name: fmt.Sprint("affixes/", periodID), Region: region}
}

// fetchAffixLevels reads a leaderboard, because the publisher has no endpoint for the week's affixes.
func (s *Service) fetchAffixLevels(ctx context.Context, region game.Region, periodID int) ([]Affix, error) {
	leaderboards, err := s.listLeaderboards(ctx, region)
	if err != nil {
		return nil, err
	}
	for _, board := range leaderboards[:min(len(leaderboards), maxLeaderboardAttempts)] {
		affixes, err := s.source.FetchLeaderboardAffixes(ctx, region, board, periodID)
		if err != nil && !errors.Is(err, game.ErrNotFound) {
			return nil, err
		}
		if len(affixes) > 0 {
			slices.SortStableFunc(affixes, func(a, b Affix) int { return cmp.Compare(a.StartingLevel, b.StartingLevel) })
			return affixes, nil
		}
	}
	return nil, game.ErrNotFound
}

// addAffixText keeps the leaderboard's English name when the publisher has no document for the affix.
func (s *Service) addAffixText(ctx context.Context, region game.Region, locale game.Locale, affix Affix) (Affix, error) {
	key := cache.Key{Name: fmt.Sprint("affix/", affix.ID), Region: region, Locale: locale}
	text, err := cache.Load(ctx, s.cache, key, cache.Static(game.LineRetail),
		func(ctx context.Context) (Affix, error) { return s.source.FetchAffix(ctx, region, locale, affix.ID) })
	if err != nil && !errors.Is(err, game.ErrNotFound) {
		return Affix{}, err
	}
	affix.Name, affix.Description = cmp.Or(text.Value.Name, affix.Name), text.Value.Description
	return affix, nil
}
