package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
	"ninefold/server/internal/tokenprice"
)

// TokenPriceStore implements tokenprice.Store.
type TokenPriceStore struct {
	Pool *pgxpool.Pool
}

const selectLatestPrice = `
	SELECT region, price_copper, updated_at FROM token_prices WHERE region = $1 ORDER BY updated_at DESC LIMIT 1`

// RecordPrice stores a newer snapshot and fires the alerts that it crosses, in one transaction.
func (s *TokenPriceStore) RecordPrice(ctx context.Context, snapshot tokenprice.Snapshot, now time.Time) (bool, error) {
	isRecorded := false
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The lock makes every instance compare with the same previous price.
		_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('token_prices'), hashtext($1))`, snapshot.Region)
		if err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, selectLatestPrice, snapshot.Region)
		previous, err := pgx.CollectOneRow(rows, scanTokenPrice)
		isFirst := errors.Is(err, pgx.ErrNoRows)
		if err != nil && !isFirst {
			return err
		}
		if snapshot.UpdatedAt <= previous.UpdatedAt {
			return nil
		}
		_, err = tx.Exec(ctx, `INSERT INTO token_prices (region, updated_at, price_copper) VALUES ($1, $2, $3)`,
			snapshot.Region, time.UnixMilli(snapshot.UpdatedAt), snapshot.PriceCopper)
		if err != nil {
			return err
		}
		isRecorded = true
		if isFirst {
			return nil
		}
		return fireAlerts(ctx, tx, snapshot, alert.CalculateCrossing(previous.PriceCopper, snapshot.PriceCopper), now)
	})
	return isRecorded && err == nil, err
}

// fireAlerts triggers the active alerts in crossing, and writes one outbox row for each of their accounts' devices
// and confirmed addresses. LATERAL makes those index lookups, where a join would scan every device. FOR KEY SHARE
// skips a device or an address that is being deleted, whose foreign key would otherwise fail the transaction.
func fireAlerts(
	ctx context.Context, tx pgx.Tx, snapshot tokenprice.Snapshot, crossing alert.Crossing, now time.Time,
) error {
	_, err := tx.Exec(ctx, `
		WITH fired AS (
			UPDATE alerts SET state = 'triggered', last_fired_at = $6, version = version + 1
			WHERE state = 'active' AND region = $1 AND direction = $2 AND target_gold BETWEEN $3 AND $4
			RETURNING account_id, id, region, direction, target_gold
		), events AS (
			INSERT INTO alert_events (account_id, alert_id, region, direction, target_gold, price_copper, fired_at)
			SELECT account_id, id, region, direction, target_gold, $5, $6 FROM fired
			RETURNING id, account_id
		), device_outbox AS (
			INSERT INTO device_deliveries (device_id, event_id)
			SELECT device.id, events.id FROM events,
				LATERAL (SELECT id FROM devices WHERE account_id = events.account_id FOR KEY SHARE) AS device
		)
		INSERT INTO mail_deliveries (event_id, account_id, next_attempt_at)
		SELECT id, account_id, $6 FROM events,
			LATERAL (
				SELECT FROM email_subscriptions WHERE account_id = events.account_id AND is_confirmed FOR KEY SHARE
			) AS subscription`,
		snapshot.Region, crossing.Direction, crossing.MinGold, crossing.MaxGold, snapshot.PriceCopper, now)
	return err
}

// FindLatestPrice returns the region's newest snapshot, or tokenprice.ErrUnknown.
func (s *TokenPriceStore) FindLatestPrice(ctx context.Context, region game.Region) (tokenprice.Snapshot, error) {
	rows, _ := s.Pool.Query(ctx, selectLatestPrice, region)
	snapshot, err := pgx.CollectOneRow(rows, scanTokenPrice)
	return snapshot, replaceNoRows(err, tokenprice.ErrUnknown)
}

// ListPrices returns the region's snapshots that are later than after, oldest first.
func (s *TokenPriceStore) ListPrices(
	ctx context.Context, region game.Region, after time.Time,
) ([]tokenprice.Snapshot, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT region, price_copper, updated_at FROM token_prices
		WHERE region = $1 AND updated_at > $2 ORDER BY updated_at`, region, after)
	return pgx.CollectRows(rows, scanTokenPrice)
}

// DeletePricesBefore deletes the snapshots of every region that are older than cutoff.
func (s *TokenPriceStore) DeletePricesBefore(ctx context.Context, cutoff time.Time) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM token_prices WHERE updated_at < $1`, cutoff)
	return err
}

func scanTokenPrice(row pgx.CollectableRow) (tokenprice.Snapshot, error) {
	var snapshot tokenprice.Snapshot
	var updatedAt time.Time
	err := row.Scan(&snapshot.Region, &snapshot.PriceCopper, &updatedAt)
	snapshot.UpdatedAt = updatedAt.UnixMilli()
	return snapshot, err
}
