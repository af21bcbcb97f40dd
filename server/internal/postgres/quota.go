package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/quota"
)

// QuotaStore counts publisher requests by the minute and sums them over a sliding hour.
type QuotaStore struct {
	pool *pgxpool.Pool
}

// NewQuotaStore returns a QuotaStore.
func NewQuotaStore(pool *pgxpool.Pool) *QuotaStore {
	return &QuotaStore{pool: pool}
}

// ApplyCharge implements quota.Store.
func (s *QuotaStore) ApplyCharge(ctx context.Context, charge quota.Charge) (bool, error) {
	isAccepted := false
	// A batch is one transaction. The lock serializes all instances, so its commit must not wait for the disk.
	batch := &pgx.Batch{}
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtext('quota')), set_config('synchronous_commit', 'off', true)`)
	batch.Queue(`
		INSERT INTO quota_usage (minute, priority, cost)
		SELECT $1::timestamptz, $2::text, $3::integer FROM quota_usage WHERE minute >= $1::timestamptz - interval '1 hour'
		HAVING coalesce(sum(cost), 0) + $3 <= $4
		   AND coalesce(sum(cost) FILTER (WHERE priority = $2), 0) + $3 <= $5
		ON CONFLICT (minute, priority) DO UPDATE SET cost = quota_usage.cost + excluded.cost`,
		charge.At.Truncate(time.Minute), charge.Priority, charge.Cost, charge.TotalLimit, charge.PriorityLimit,
	).Exec(func(tag pgconn.CommandTag) error {
		isAccepted = tag.RowsAffected() == 1
		return nil
	})
	err := s.pool.SendBatch(ctx, batch).Close()
	return isAccepted, err
}

// GetUsage returns the cost charged in the hour that ends at now.
func (s *QuotaStore) GetUsage(ctx context.Context, now time.Time) (int, error) {
	var usage int
	err := s.pool.QueryRow(ctx, `SELECT coalesce(sum(cost), 0) FROM quota_usage WHERE minute >= $1`,
		now.Truncate(time.Minute).Add(-time.Hour)).Scan(&usage)
	return usage, err
}

// DeleteExpired removes the counts that no longer limit anything.
func (s *QuotaStore) DeleteExpired(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM quota_usage WHERE minute < $1`, now.Add(-2*time.Hour))
	return err
}
