package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
)

// AlertStore implements alert.Store.
type AlertStore struct {
	Pool *pgxpool.Pool
}

const alertColumns = `id, region, target_gold, direction, state, last_fired_at, version`

var alertErrorsByConstraint = map[string]error{
	"alerts_primary_key":   alert.ErrChanged,
	"alerts_unique_target": alert.ErrDuplicate,
}

// ListAlerts returns the account's alerts in region, or in every region when it is empty, oldest first.
func (s *AlertStore) ListAlerts(ctx context.Context, accountID int64, region game.Region) ([]alert.Alert, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT `+alertColumns+` FROM alerts WHERE account_id = $1 AND $2 IN (region, '') ORDER BY sort_order`,
		accountID, region)
	return pgx.CollectRows(rows, scanAlert)
}

// CreateAlert adds an alert unless the account has alert.MaxPerRegion in the region.
func (s *AlertStore) CreateAlert(ctx context.Context, accountID int64, input alert.Input) (alert.Alert, error) {
	var created alert.Alert
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The account's row lock serializes concurrent requests, so each counts the alerts of the one before.
		_, err := tx.Exec(ctx, `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID)
		if err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, `
			INSERT INTO alerts (account_id, id, region, target_gold, direction, state)
			SELECT $1, $2, $3, $4, $5, $6
			WHERE (SELECT count(*) FROM alerts WHERE account_id = $1 AND region = $3) < $7
			RETURNING `+alertColumns,
			accountID, input.ID, input.Region, input.TargetGold, input.Direction, input.State, alert.MaxPerRegion)
		created, err = pgx.CollectOneRow(rows, scanAlert)
		return err
	})
	return created, mapAlertConstraintError(replaceNoRows(err, alert.ErrLimitReached))
}

// UpdateAlert changes the alert if input.Version is its current version. The region cannot change.
func (s *AlertStore) UpdateAlert(ctx context.Context, accountID int64, input alert.Input) (alert.Alert, error) {
	rows, _ := s.Pool.Query(ctx, `
		UPDATE alerts SET target_gold = $5, direction = $6, state = $7, version = version + 1
		WHERE account_id = $1 AND id = $2 AND region = $3 AND version = $4
		RETURNING `+alertColumns,
		accountID, input.ID, input.Region, input.Version, input.TargetGold, input.Direction, input.State)
	updated, err := pgx.CollectOneRow(rows, scanAlert)
	if errors.Is(err, pgx.ErrNoRows) {
		return updated, s.getMismatchError(ctx, accountID, input.ID)
	}
	return updated, mapAlertConstraintError(err)
}

// DeleteAlert deletes the alert if version is its current version.
func (s *AlertStore) DeleteAlert(ctx context.Context, accountID int64, id uuid.UUID, version int32) error {
	result, err := s.Pool.Exec(ctx,
		`DELETE FROM alerts WHERE account_id = $1 AND id = $2 AND version = $3`, accountID, id, version)
	if err == nil && result.RowsAffected() == 0 {
		return s.getMismatchError(ctx, accountID, id)
	}
	return err
}

// getMismatchError explains why a statement with a version condition matched no row.
func (s *AlertStore) getMismatchError(ctx context.Context, accountID int64, id uuid.UUID) error {
	var exists bool
	err := s.Pool.QueryRow(ctx,
		`SELECT EXISTS (SELECT FROM alerts WHERE account_id = $1 AND id = $2)`, accountID, id).Scan(&exists)
	switch {
	case err != nil:
		return err
	case exists:
		return alert.ErrChanged
	default:
		return alert.ErrNotFound
	}
}

func mapAlertConstraintError(err error) error {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if mapped, ok := alertErrorsByConstraint[databaseError.ConstraintName]; ok {
			return mapped
		}
	}
	return err
}

func scanAlert(row pgx.CollectableRow) (alert.Alert, error) {
	var stored alert.Alert
	var lastFiredAt *time.Time
	err := row.Scan(
		&stored.ID, &stored.Region, &stored.TargetGold, &stored.Direction, &stored.State, &lastFiredAt, &stored.Version)
	if lastFiredAt != nil {
		stored.LastFiredAt = new(lastFiredAt.UnixMilli())
	}
	return stored, err
}
