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

// AlertOutbox implements notification.PushOutbox and notification.MailOutbox.
type AlertOutbox struct {
	Pool *pgxpool.Pool
}

const alertEventColumns = `id, alert_id, region, target_gold, direction, price_copper, fired_at`

// ListPushDeliveries returns the unacknowledged deliveries of the events that fired after firedAfter, oldest first.
func (o *AlertOutbox) ListPushDeliveries(
	ctx context.Context, firedAfter time.Time,
) ([]notification.PushDelivery, error) {
	rows, _ := o.Pool.Query(ctx, `
		SELECT device_id, `+alertEventColumns+` FROM device_deliveries JOIN alert_events ON id = event_id
		WHERE fired_at > $1 ORDER BY fired_at, id`, firedAfter)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (delivery notification.PushDelivery, err error) {
		delivery.Event, err = scanAlertEvent(row, &delivery.DeviceID)
		return delivery, err
	})
}

// ClaimMails returns up to limit due mails. It moves their next attempt 2^attempt minutes ahead, which also keeps
// another instance from sending them meanwhile.
func (o *AlertOutbox) ClaimMails(ctx context.Context, now time.Time, limit int) ([]notification.MailDelivery, error) {
	rows, _ := o.Pool.Query(ctx, `
		WITH due AS (
			SELECT event_id FROM mail_deliveries WHERE next_attempt_at <= $1 AND attempt_count < $2
			ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE mail_deliveries
			SET attempt_count = attempt_count + 1, next_attempt_at = $1 + interval '1 minute' * 2 ^ (attempt_count + 1)
			WHERE event_id IN (SELECT event_id FROM due)
			RETURNING event_id, account_id
		)
		SELECT address, language, unsubscribe_token, `+alertEventColumns+`
		FROM claimed JOIN email_subscriptions USING (account_id) JOIN alert_events ON id = event_id`,
		now, notification.MaxMailAttempts, limit)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (delivery notification.MailDelivery, err error) {
		recipient := &delivery.Recipient
		delivery.Event, err = scanAlertEvent(row, &recipient.Address, &recipient.Language, &recipient.UnsubscribeToken)
		return delivery, err
	})
}

// DeleteMail deletes the event's row from the mail outbox.
func (o *AlertOutbox) DeleteMail(ctx context.Context, eventID uuid.UUID) error {
	_, err := o.Pool.Exec(ctx, `DELETE FROM mail_deliveries WHERE event_id = $1`, eventID)
	return err
}

// DeleteEventsBefore deletes the events that fired before cutoff, with their outbox rows.
func (o *AlertOutbox) DeleteEventsBefore(ctx context.Context, cutoff time.Time) error {
	_, err := o.Pool.Exec(ctx, `DELETE FROM alert_events WHERE fired_at < $1`, cutoff)
	return err
}

// scanAlertEvent scans a row that ends in alertEventColumns. The columns before those go to leadingTargets.
func scanAlertEvent(row pgx.CollectableRow, leadingTargets ...any) (alert.Event, error) {
	var event alert.Event
	var firedAt time.Time
	err := row.Scan(append(leadingTargets,
		&event.ID, &event.AlertID, &event.Region, &event.TargetGold, &event.Direction, &event.PriceCopper, &firedAt)...)
	event.FiredAt = firedAt.UnixMilli()
	return event, err
}
