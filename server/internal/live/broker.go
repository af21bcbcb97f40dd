// Package live delivers events to the WebSocket clients of every server instance.
// Delivery is best effort: an event tells the app that something changed, and the HTTP routes remain the source.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"sync"

	"ninefold/server/internal/game"
)

// subscriptionBufferSize holds the events of one very large roster refresh.
const subscriptionBufferSize = 1024

// Topic names a group of clients.
type Topic string

// AccountTopic reaches the signed-in clients of one account.
func AccountTopic(accountID int64) Topic {
	return Topic(fmt.Sprint("account:", accountID))
}

// RegionTopic reaches every client that shows region, guests included.
func RegionTopic(region game.Region) Topic {
	return Topic("region:" + region)
}

// DeviceTopic reaches the client that presented the push token of deviceID.
func DeviceTopic(deviceID string) Topic {
	return Topic("device:" + deviceID)
}

// Event is one WebSocket message. Compressed, it must fit a PostgreSQL notification: about 30 kB of typical JSON.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data,omitempty"`
}

// ReadyEvent tells a client that it is subscribed and can have missed events before this one.
var ReadyEvent = Event{Type: "ready"}

// Transport sends a message to the Broker.Receive of every instance, this one included.
type Transport interface {
	Broadcast(ctx context.Context, message []byte) error
}

type envelope struct {
	Topic Topic  `json:"topic"`
	Type  string `json:"type"`
	// Data stays encoded, so that large integers pass through exactly.
	Data json.RawMessage `json:"data,omitempty"`
}

// Broker routes events to the subscribers of their topic.
type Broker struct {
	transport Transport

	mutex              sync.RWMutex
	subscribersByTopic map[Topic]map[chan Event]struct{}
}

// NewBroker returns a Broker.
func NewBroker(transport Transport) *Broker {
	return &Broker{transport: transport, subscribersByTopic: map[Topic]map[chan Event]struct{}{}}
}

// Publish sends event to the subscribers of topic on every instance.
func (b *Broker) Publish(ctx context.Context, topic Topic, event Event) error {
	data, err := json.Marshal(event.Data)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	message, err := json.Marshal(envelope{Topic: topic, Type: event.Type, Data: data})
	if err != nil {
		return fmt.Errorf("encode %s envelope: %w", event.Type, err)
	}
	return b.transport.Broadcast(ctx, message)
}

// Subscribe returns the events of topics until unsubscribe is called. A subscriber that lags behind loses events.
func (b *Broker) Subscribe(topics ...Topic) (events <-chan Event, unsubscribe func()) {
	channel := make(chan Event, subscriptionBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, topic := range topics {
		if b.subscribersByTopic[topic] == nil {
			b.subscribersByTopic[topic] = map[chan Event]struct{}{}
		}
		b.subscribersByTopic[topic][channel] = struct{}{}
	}
	return channel, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		for _, topic := range topics {
			delete(b.subscribersByTopic[topic], channel)
			if len(b.subscribersByTopic[topic]) == 0 {
				delete(b.subscribersByTopic, topic)
			}
		}
	}
}

// Receive delivers a message from the Transport to this instance's subscribers.
func (b *Broker) Receive(message []byte) error {
	var received envelope
	if err := json.Unmarshal(message, &received); err != nil {
		return fmt.Errorf("decode live message: %w", err)
	}
	b.mutex.RLock()
	defer b.mutex.RUnlock()
	sendEvent(b.subscribersByTopic[received.Topic], Event{Type: received.Type, Data: received.Data})
	return nil
}

// Resynchronize sends ReadyEvent to every subscriber, after the Transport was disconnected.
func (b *Broker) Resynchronize() {
	b.mutex.RLock()
	defer b.mutex.RUnlock()
	subscribers := map[chan Event]struct{}{}
	for _, topicSubscribers := range b.subscribersByTopic {
		maps.Copy(subscribers, topicSubscribers)
	}
	sendEvent(subscribers, ReadyEvent)
}

func sendEvent(subscribers map[chan Event]struct{}, event Event) {
	for channel := range subscribers {
		select {
		case channel <- event:
		default:
		}
	}
}
