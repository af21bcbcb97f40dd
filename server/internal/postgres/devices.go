package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/notification"
)

// DeviceStore implements notification.DeviceStore.
type DeviceStore struct {
	Pool *pgxpool.Pool
}

// RenewDevice sets the registration time of the account's device with tokenHash, and reports whether it exists.
func (s *DeviceStore) RenewDevice(ctx context.Context, accountID int64, tokenHash []byte, now time.Time) (bool, error) {
	result, err := s.Pool.Exec(ctx,
		`UPDATE devices SET registered_at = $3 WHERE account_id = $1 AND push_token_hash = $2`,
		accountID, tokenHash, now)
	return result.RowsAffected() > 0, err
}

// ReplaceDevice deletes the device with previousHash, adds one with tokenHash and deletes the account's excess ones.
func (s *DeviceStore) ReplaceDevice(
	ctx context.Context, accountID int64, previousHash, tokenHash []byte, now time.Time,
) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM devices WHERE push_token_hash = $1`, previousHash)
	batch.Queue(`INSERT INTO devices (account_id, push_token_hash, registered_at) VALUES ($1, $2, $3)`,
		accountID, tokenHash, now)
	batch.Queue(`
		DELETE FROM devices WHERE id IN (
			SELECT id FROM devices WHERE account_id = $1 ORDER BY registered_at DESC, id DESC OFFSET $2)`,
		accountID, notification.MaxDevicesPerAccount)
	return s.Pool.SendBatch(ctx, &batch).Close()
}

// FindDeviceID returns the id of the device with tokenHash, or notification.ErrPushTokenInvalid.
func (s *DeviceStore) FindDeviceID(ctx context.Context, tokenHash []byte) (int64, error) {
	var deviceID int64
	err := s.Pool.QueryRow(ctx, `SELECT id FROM devices WHERE push_token_hash = $1`, tokenHash).Scan(&deviceID)
	return deviceID, replaceNoRows(err, notification.ErrPushTokenInvalid)
}

// DeleteDevice deletes the device and its outbox rows.
func (s *DeviceStore) DeleteDevice(ctx context.Context, deviceID int64) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM devices WHERE id = $1`, deviceID)
	return err
}

// ListDeviceEvents returns the device's pending events, oldest first.
func (s *DeviceStore) ListDeviceEvents(ctx context.Context, deviceID int64, limit int) ([]alert.Event, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT `+alertEventColumns+` FROM device_deliveries JOIN alert_events ON id = event_id
		WHERE device_id = $1 ORDER BY fired_at, id LIMIT $2`, deviceID, limit)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (alert.Event, error) { return scanAlertEvent(row) })
}

// DeleteDeviceDelivery deletes the event's outbox row for the device.
func (s *DeviceStore) DeleteDeviceDelivery(ctx context.Context, deviceID int64, eventID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx,
		`DELETE FROM device_deliveries WHERE device_id = $1 AND event_id = $2`, deviceID, eventID)
	return err
}
