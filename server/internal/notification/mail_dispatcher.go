package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/alert"
)

// MaxMailAttempts limits the attempts for one alert mail. The delay after attempt n is 2^n minutes, so the last
// attempt is about 8 hours after the first.
const MaxMailAttempts = 9

const mailBatchSize = 8

// MailDelivery is one claimed row of the mail outbox.
type MailDelivery struct {
	Recipient Recipient
	Event     alert.Event
}

// AlertSender mails fired alerts.
type AlertSender interface {
	SendAlert(ctx context.Context, recipient Recipient, event alert.Event) error
}

// MailOutbox holds the alert mails that are not sent yet.
type MailOutbox interface {
	// ClaimMails returns up to limit mails that are due at now, and schedules their next attempt.
	ClaimMails(ctx context.Context, now time.Time, limit int) ([]MailDelivery, error)
	DeleteMail(ctx context.Context, eventID uuid.UUID) error
}

// MailDispatcher sends the mails of the outbox.
type MailDispatcher struct {
	Outbox MailOutbox
	Sender AlertSender
	Logger *slog.Logger
	Now    func() time.Time
}

// Dispatch sends every mail that is due. A mail that the SMTP server refuses stays in the outbox.
func (d *MailDispatcher) Dispatch(ctx context.Context) error {
	for {
		deliveries, err := d.Outbox.ClaimMails(ctx, d.Now(), mailBatchSize)
		if err != nil || len(deliveries) == 0 {
			return err
		}
		var group errgroup.Group
		for _, delivery := range deliveries {
			group.Go(func() error { return d.sendMail(ctx, delivery) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
}

func (d *MailDispatcher) sendMail(ctx context.Context, delivery MailDelivery) error {
	if err := d.Sender.SendAlert(ctx, delivery.Recipient, delivery.Event); err != nil {
		d.Logger.WarnContext(ctx, "alert mail not sent", "eventId", delivery.Event.ID, "error", err)
		return nil
	}
	return d.Outbox.DeleteMail(ctx, delivery.Event.ID)
}
