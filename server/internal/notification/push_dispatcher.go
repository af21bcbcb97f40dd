package notification

import (
	"context"
	"strconv"
	"time"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/live"
)

// pushWindow is how long an unacknowledged event is published again on every Dispatch. It covers an instance that
// stops between the commit and the send. A device that is not connected fetches its events when it connects.
const pushWindow = 10 * time.Minute

// PushDelivery is one row of the push outbox.
type PushDelivery struct {
	DeviceID int64
	Event    alert.Event
}

// PushOutbox holds the events that devices have not acknowledged.
type PushOutbox interface {
	ListPushDeliveries(ctx context.Context, firedAfter time.Time) ([]PushDelivery, error)
}

// PushDispatcher sends the events of the outbox to the connected devices.
type PushDispatcher struct {
	Outbox PushOutbox
	Broker *live.Broker
	Now    func() time.Time
}

// Dispatch publishes every recent unacknowledged event. A device recognizes a repeated event by its id.
func (d *PushDispatcher) Dispatch(ctx context.Context) error {
	deliveries, err := d.Outbox.ListPushDeliveries(ctx, d.Now().Add(-pushWindow))
	if err != nil {
		return err
	}
	for _, delivery := range deliveries {
		topic := live.DeviceTopic(strconv.FormatInt(delivery.DeviceID, 10))
		event := live.Event{Type: "alertFired", Data: delivery.Event}
		if err := d.Broker.Publish(ctx, topic, event); err != nil {
			return err
		}
	}
	return nil
}
