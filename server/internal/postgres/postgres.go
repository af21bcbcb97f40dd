// Package postgres implements the features' stores with plain SQL.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"ninefold/server/migrations"
)

const connectTimeout = 10 * time.Second

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote a password from a malformed URL.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create the connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("the database at DATABASE_URL is unreachable: %w", err)
	}
	if err := applyMigrations(ctx, pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate the database: %w", err)
	}
	return pool, nil
}

// IsUnavailable reports whether err is a failure to connect, or PostgreSQL ending a session, as it does at shutdown.
func IsUnavailable(err error) bool {
	// The rest of SQLSTATE class 57 is the cancellation of a single query.
	const shutdownCodePrefix = "57P"
	_, isConnectErr := errors.AsType[*pgconn.ConnectError](err)
	postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err)
	return isConnectErr || isPostgresErr && strings.HasPrefix(postgresErr.Code, shutdownCodePrefix)
}

func applyMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	// Instances that start together retry the lock every second, for five minutes.
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(
		goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	defer provider.Close()
	_, err = provider.Up(ctx)
	return err
}
