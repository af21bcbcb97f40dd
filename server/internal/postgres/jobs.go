package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// JobStore holds the locks and the run times of scheduled jobs.
type JobStore struct {
	pool *pgxpool.Pool
}

// NewJobStore returns a JobStore.
func NewJobStore(pool *pgxpool.Pool) *JobStore {
	return &JobStore{pool: pool}
}

// RunExclusively implements scheduler.Store. PostgreSQL releases the lock when an instance dies.
func (s *JobStore) RunExclusively(ctx context.Context, name string, job func(context.Context) error) error {
	// The lock has its own connection, so that long jobs cannot exhaust the pool that they query through.
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for lock %s: %w", name, err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	var isLocked bool
	err = connection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtextextended($1, 0))`, name).Scan(&isLocked)
	if err != nil || !isLocked {
		return err
	}
	// Closing the connection also unlocks, but asynchronously, which could make the next run skip.
	defer func() { _, _ = connection.Exec(ctx, `SELECT pg_advisory_unlock_all()`) }()
	return job(ctx)
}

// RecordSuccess implements scheduler.Store.
func (s *JobStore) RecordSuccess(ctx context.Context, name string, at time.Time) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO job_runs (name, succeeded_at) VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET succeeded_at = $2`,
		name, at)
	return err
}

// FindLastSuccess returns when the job called name last succeeded on any instance.
func (s *JobStore) FindLastSuccess(ctx context.Context, name string) (time.Time, error) {
	var succeededAt time.Time
	err := s.pool.QueryRow(ctx, `SELECT succeeded_at FROM job_runs WHERE name = $1`, name).Scan(&succeededAt)
	return succeededAt, err
}
