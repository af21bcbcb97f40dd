package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
)

// CacheStore holds the game data cache and the current game builds.
type CacheStore struct {
	pool *pgxpool.Pool
}

// NewCacheStore returns a CacheStore.
func NewCacheStore(pool *pgxpool.Pool) *CacheStore {
	return &CacheStore{pool: pool}
}

// FindRecord implements cache.Store.
func (s *CacheStore) FindRecord(ctx context.Context, key cache.Key, line game.Line) (*cache.Record, string, error) {
	var (
		record       cache.Record
		fetchedAt    *time.Time
		currentBuild string
	)
	err := s.pool.QueryRow(ctx, `
		SELECT entry.value::text, coalesce(entry.build, ''), entry.fetched_at, coalesce(current.build, '')
		FROM (SELECT (SELECT build FROM game_builds WHERE region = $2 AND line = $4)) AS current (build)
		LEFT JOIN cache_entries entry ON entry.name = $1 AND entry.region = $2 AND entry.locale = $3`,
		key.Name, key.Region, key.Locale, line,
	).Scan(&record.Value, &record.Build, &fetchedAt, &currentBuild)
	if err != nil || fetchedAt == nil {
		return nil, currentBuild, err
	}
	record.FetchedAt = *fetchedAt
	return &record, currentBuild, nil
}

// SaveRecord implements cache.Store.
func (s *CacheStore) SaveRecord(ctx context.Context, key cache.Key, record cache.Record) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO cache_entries (name, region, locale, build, value, fetched_at, refresh_after)
		VALUES ($1, $2, $3, $4, $5, $6, $6)
		ON CONFLICT (name, region, locale) DO UPDATE
		SET build = $4, value = $5, fetched_at = $6, refresh_after = $6`,
		key.Name, key.Region, key.Locale, record.Build, record.Value, record.FetchedAt)
	return err
}

// ClaimRefresh implements cache.Store.
func (s *CacheStore) ClaimRefresh(ctx context.Context, key cache.Key, now, nextAttempt time.Time) (bool, error) {
	tag, err := s.pool.Exec(ctx, `
		UPDATE cache_entries SET refresh_after = $5
		WHERE name = $1 AND region = $2 AND locale = $3 AND refresh_after <= $4`,
		key.Name, key.Region, key.Locale, now, nextAttempt)
	return tag.RowsAffected() == 1, err
}

// ScheduleRefresh implements cache.Store.
func (s *CacheStore) ScheduleRefresh(ctx context.Context, key cache.Key, nextAttempt time.Time) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE cache_entries SET refresh_after = $4 WHERE name = $1 AND region = $2 AND locale = $3`,
		key.Name, key.Region, key.Locale, nextAttempt)
	return err
}

// SaveBuild implements gamedata.BuildStore.
func (s *CacheStore) SaveBuild(ctx context.Context, region game.Region, line game.Line, build string) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO game_builds (region, line, build) VALUES ($1, $2, $3)
		ON CONFLICT (region, line) DO UPDATE SET build = $3`,
		region, line, build)
	return err
}

// DeleteExpired removes the entries that were not refreshed within game.Retention, and the stale records of a 404,
// which a client can create for any icon id.
func (s *CacheStore) DeleteExpired(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM cache_entries WHERE fetched_at <= $1 OR value IS NULL AND fetched_at <= $2`,
		now.Add(-game.Retention), now.Add(-cache.NotFoundMaxAge))
	return err
}
