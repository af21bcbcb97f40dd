package gamedata

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
)

const (
	// scheduleMaxAge applies to the period, the season and the season's dungeon list.
	scheduleMaxAge = time.Hour
	dungeonMaxAge  = 24 * time.Hour
	// scheduleMaxWait bounds the wait for a first period or season, since most readers have a default for it.
	scheduleMaxWait = 3 * time.Second
)

var schedulePolicy = cache.Dynamic(scheduleMaxAge)

// Service reads game data through the cache.
type Service struct {
	source Source
	builds BuildStore
	cache  *cache.Cache
	now    func() time.Time
}

// NewService returns a Service.
func NewService(source Source, builds BuildStore, cache *cache.Cache, now func() time.Time) *Service {
	return &Service{source: source, builds: builds, cache: cache, now: now}
}

// GetWeek returns the current week by the publisher's last reported period, or by the default schedule without one.
func (s *Service) GetWeek(ctx context.Context, region game.Region) game.Week {
	period, err := s.GetPeriod(ctx, region)
	if err != nil {
		return game.GetDefaultWeek(region, s.now())
	}
	return game.GetWeek(period.Start, period.Start)
}

// GetPeriod returns the current period. It advances at the reset even when the publisher does not answer.
// It waits at most scheduleMaxWait for the publisher.
func (s *Service) GetPeriod(ctx context.Context, region game.Region) (Period, error) {
	return s.loadPeriod(ctx, region, schedulePolicy.WithMaxWait(scheduleMaxWait))
}

func (s *Service) loadPeriod(ctx context.Context, region game.Region, policy cache.Policy) (Period, error) {
	entry, err := cache.Load(ctx, s.cache, cache.Key{Name: "period", Region: region}, policy,
		func(ctx context.Context) (Period, error) { return s.source.FetchCurrentPeriod(ctx, region) })
	if err != nil {
		return Period{}, err
	}
	reported := entry.Value
	start := game.GetWeek(reported.Start, s.now()).Start
	return Period{ID: reported.ID + int(start.Sub(reported.Start)/game.WeekDuration), Start: start}, nil
}

// GetKeystoneSeason returns the current Mythic+ season. It waits at most scheduleMaxWait for the publisher.
func (s *Service) GetKeystoneSeason(ctx context.Context, region game.Region) (KeystoneSeason, error) {
	return s.loadKeystoneSeason(ctx, region, schedulePolicy.WithMaxWait(scheduleMaxWait))
}

// WaitForKeystoneSeason is GetKeystoneSeason without its time limit, for a caller that has no default season.
func (s *Service) WaitForKeystoneSeason(ctx context.Context, region game.Region) (KeystoneSeason, error) {
	return s.loadKeystoneSeason(ctx, region, schedulePolicy)
}

func (s *Service) loadKeystoneSeason(ctx context.Context, region game.Region, policy cache.Policy) (KeystoneSeason, error) {
	key := cache.Key{Name: "keystone-season", Region: region}
	entry, err := cache.Load(ctx, s.cache, key, policy,
		func(ctx context.Context) (KeystoneSeason, error) {
			return s.source.FetchCurrentKeystoneSeason(ctx, region)
		})
	return entry.Value, err
}

// ListClasses returns the current game's classes, by id.
func (s *Service) ListClasses(ctx context.Context, region game.Region, locale game.Locale) ([]Class, error) {
	key := cache.Key{Name: "classes", Region: region, Locale: locale}
	entry, err := cache.Load(ctx, s.cache, key, cache.Static(game.LineRetail), func(ctx context.Context) ([]Class, error) {
		ids, err := s.source.FetchClassIDs(ctx, region)
		if err != nil {
			return nil, err
		}
		slices.Sort(ids)
		return mapConcurrently(ids, func(id int) (Class, error) { return s.source.FetchClass(ctx, region, locale, id) })
	})
	return entry.Value, err
}

// GetInstance returns a raid or dungeon of the journal.
func (s *Service) GetInstance(ctx context.Context, region game.Region, locale game.Locale, id int) (Instance, error) {
	key := cache.Key{Name: fmt.Sprint("instance/", id), Region: region, Locale: locale}
	entry, err := cache.Load(ctx, s.cache, key, cache.Static(game.LineRetail),
		func(ctx context.Context) (Instance, error) { return s.source.FetchInstance(ctx, region, locale, id) })
	return entry.Value, err
}

// ListSeasonDungeons returns this season's keystone dungeons.
func (s *Service) ListSeasonDungeons(ctx context.Context, region game.Region, locale game.Locale) ([]Dungeon, error) {
	leaderboards, err := s.listLeaderboards(ctx, region)
	if err != nil {
		return nil, err
	}
	return mapConcurrently(leaderboards, func(board Leaderboard) (Dungeon, error) {
		key := cache.Key{Name: fmt.Sprint("dungeon/", board.DungeonID), Region: region, Locale: locale}
		entry, err := cache.Load(ctx, s.cache, key, cache.Dynamic(dungeonMaxAge),
			func(ctx context.Context) (Dungeon, error) {
				return s.source.FetchDungeon(ctx, region, locale, board.DungeonID)
			})
		return entry.Value, err
	})
}

func (s *Service) listLeaderboards(ctx context.Context, region game.Region) ([]Leaderboard, error) {
	key := cache.Key{Name: "leaderboards", Region: region}
	entry, err := cache.Load(ctx, s.cache, key, schedulePolicy,
		func(ctx context.Context) ([]Leaderboard, error) { return s.source.FetchLeaderboards(ctx, region) })
	return entry.Value, err
}

// RefreshRegion records the current game builds of region and keeps its period and season in the cache.
func (s *Service) RefreshRegion(ctx context.Context, region game.Region) error {
	_, periodErr := s.loadPeriod(ctx, region, schedulePolicy)
	_, seasonErr := s.WaitForKeystoneSeason(ctx, region)
	return errors.Join(
		periodErr, seasonErr, s.refreshBuild(ctx, region, game.LineRetail), s.refreshBuild(ctx, region, game.LineForever))
}

func (s *Service) refreshBuild(ctx context.Context, region game.Region, line game.Line) error {
	build, err := s.source.FetchBuild(ctx, region, line)
	if err != nil {
		return fmt.Errorf("fetch the %s build of %s: %w", line, region, err)
	}
	return s.builds.SaveBuild(ctx, region, line, build)
}

// mapConcurrently applies transform to every input at once and returns the outputs in the same order.
func mapConcurrently[Input, Output any](inputs []Input, transform func(Input) (Output, error)) ([]Output, error) {
	outputs := make([]Output, len(inputs))
	var group errgroup.Group
	for index, input := range inputs {
		group.Go(func() (err error) {
			outputs[index], err = transform(input)
			return err
		})
	}
	return outputs, group.Wait()
}
