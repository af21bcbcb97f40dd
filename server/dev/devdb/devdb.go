// Package devdb creates the PostgreSQL databases of development and tests.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://postgres@127.0.0.1:5432/ninefold_dev"

// GetURL returns DATABASE_URL, or a local database when it is not set.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return withMaintenanceConnection(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx,
			"CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// CreateTemporary creates an empty database beside the one of GetURL and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	parsed, err := url.Parse(GetURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/ninefold_test_" + strings.ToLower(rand.Text())
	return parsed.String(), CreateIfMissing(ctx, parsed.String())
}

// Drop deletes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	return withMaintenanceConnection(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func withMaintenanceConnection(ctx context.Context, databaseURL string, use func(*pgx.Conn, string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (set DATABASE_URL to use another address or user): %w", err)
	}
	defer connection.Close(ctx)
	return use(connection, name)
}
