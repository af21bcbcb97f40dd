package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/game"
	"ninefold/server/internal/vault"
)

// VaultStore implements vault.Store. Callers pass keys of characters that they have found by account.
type VaultStore struct {
	pool *pgxpool.Pool
}

// NewVaultStore returns a VaultStore over pool.
func NewVaultStore(pool *pgxpool.Pool) *VaultStore {
	return &VaultStore{pool: pool}
}

// ListRecords reads the observations, edits and history of keys in one round trip.
func (s *VaultStore) ListRecords(
	ctx context.Context, keys []int64, week game.Week, historyStart time.Time,
) (map[int64]vault.Record, error) {
	records := make(map[int64]vault.Record, len(keys))
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT character_key, logout_at, first_observed_at, observed_at, content FROM vault_observations
		WHERE character_key = ANY($1) AND observed_at >= $2
		UNION ALL (
			SELECT DISTINCT ON (character_key) character_key, logout_at, first_observed_at, observed_at, content
			FROM vault_observations WHERE character_key = ANY($1) AND observed_at < $2
			ORDER BY character_key, observed_at DESC
		)`, keys, week.Start,
	).Query(func(rows pgx.Rows) error { return scanVaultObservations(rows, records) })
	batch.Queue(`
		SELECT character_key, jsonb_object_agg(row_name, activity_count ORDER BY edited_at) FROM vault_edits
		WHERE character_key = ANY($1) AND edited_at >= $2 AND edited_at < $3
		GROUP BY character_key`, keys, week.Start, week.End,
	).Query(func(rows pgx.Rows) error { return scanVaultEdits(rows, records) })
	batch.Queue(`
		SELECT character_key, week_start, slots_unlocked FROM vault_weeks
		WHERE character_key = ANY($1) AND week_start >= $2 AND week_start < $3
		ORDER BY week_start`, keys, historyStart, week.Start,
	).Query(func(rows pgx.Rows) error { return scanVaultHistory(rows, records) })
	return records, s.pool.SendBatch(ctx, batch).Close()
}

func scanVaultObservations(rows pgx.Rows, records map[int64]vault.Record) error {
	for rows.Next() {
		var (
			key                                   int64
			logoutAt, firstObservedAt, observedAt time.Time
			observation                           vault.Observation
		)
		if err := rows.Scan(&key, &logoutAt, &firstObservedAt, &observedAt, &observation); err != nil {
			return err
		}
		observation.LogoutAt, observation.FirstObservedAt, observation.ObservedAt = logoutAt, firstObservedAt, observedAt
		record := records[key]
		record.Observations = append(record.Observations, observation)
		records[key] = record
	}
	return rows.Err()
}

func scanVaultEdits(rows pgx.Rows, records map[int64]vault.Record) error {
	for rows.Next() {
		var (
			key   int64
			edits vault.Edits
		)
		if err := rows.Scan(&key, &edits); err != nil {
			return err
		}
		record := records[key]
		record.Edits = edits
		records[key] = record
	}
	return rows.Err()
}

func scanVaultHistory(rows pgx.Rows, records map[int64]vault.Record) error {
	var (
		key       int64
		weekStart time.Time
		slotCount int
	)
	_, err := pgx.ForEachRow(rows, []any{&key, &weekStart, &slotCount}, func() error {
		record := records[key]
		record.History = append(record.History, vault.WeekSummary{WeekStart: weekStart.UnixMilli(), SlotsUnlocked: slotCount})
		records[key] = record
		return nil
	})
	return err
}

// SaveObservation merges by top-level JSON key, which works because an unread document has no key. It ignores an
// observation that an overlapping refresh has already superseded.
func (s *VaultStore) SaveObservation(ctx context.Context, key int64, observation vault.Observation) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO vault_observations (character_key, logout_at, first_observed_at, observed_at, content)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (character_key, logout_at) DO UPDATE
		SET observed_at = excluded.observed_at, content = vault_observations.content || excluded.content
		WHERE vault_observations.observed_at <= excluded.observed_at`,
		key, observation.LogoutAt, observation.FirstObservedAt, observation.ObservedAt, observation)
	return err
}

// DeleteObservations deletes every observation of a character.
func (s *VaultStore) DeleteObservations(ctx context.Context, key int64) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM vault_observations WHERE character_key = $1`, key)
	return err
}

// SaveEdit stores an edit of one row. ListRecords returns the latest one of the week.
func (s *VaultStore) SaveEdit(
	ctx context.Context, key int64, editedAt time.Time, rowName vault.RowName, count int,
) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO vault_edits (character_key, edited_at, row_name, activity_count) VALUES ($1, $2, $3, $4)
		ON CONFLICT (character_key, edited_at, row_name) DO UPDATE SET activity_count = excluded.activity_count`,
		key, editedAt, rowName, count)
	return err
}

// DeleteEdits deletes the edits of one row that were made at or after since.
func (s *VaultStore) DeleteEdits(ctx context.Context, key int64, since time.Time, rowName vault.RowName) error {
	_, err := s.pool.Exec(ctx,
		`DELETE FROM vault_edits WHERE character_key = $1 AND edited_at >= $2 AND row_name = $3`, key, since, rowName)
	return err
}

// SaveSlotCount stores or replaces a week's slot count.
func (s *VaultStore) SaveSlotCount(ctx context.Context, key int64, weekStart time.Time, slotCount int) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO vault_weeks (character_key, week_start, slots_unlocked) VALUES ($1, $2, $3)
		ON CONFLICT (character_key, week_start) DO UPDATE SET slots_unlocked = excluded.slots_unlocked
		WHERE vault_weeks.slots_unlocked <> excluded.slots_unlocked`, key, weekStart, slotCount)
	return err
}

// RaiseSlotCount stores a week's slot count unless a higher one is stored.
func (s *VaultStore) RaiseSlotCount(ctx context.Context, key int64, weekStart time.Time, slotCount int) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO vault_weeks (character_key, week_start, slots_unlocked) VALUES ($1, $2, $3)
		ON CONFLICT (character_key, week_start) DO UPDATE SET slots_unlocked = excluded.slots_unlocked
		WHERE vault_weeks.slots_unlocked < excluded.slots_unlocked`, key, weekStart, slotCount)
	return err
}

// DeleteBefore deletes the observations and edits before detailCutoff and the slot counts before historyCutoff.
func (s *VaultStore) DeleteBefore(ctx context.Context, detailCutoff, historyCutoff time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM vault_observations WHERE observed_at < $1`, detailCutoff)
	batch.Queue(`DELETE FROM vault_edits WHERE edited_at < $1`, detailCutoff)
	batch.Queue(`DELETE FROM vault_weeks WHERE week_start < $1`, historyCutoff)
	return s.pool.SendBatch(ctx, batch).Close()
}
