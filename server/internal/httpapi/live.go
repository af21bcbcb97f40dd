package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/background"
	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
	"ninefold/server/internal/problem"
)

const (
	maxLiveMessageBytes = 1024
	// maxLiveConnectionCount is per client address, which the customers of a mobile carrier can share.
	maxLiveConnectionCount = 200
	liveIOTimeout          = 10 * time.Second
	// livePingInterval is under the idle timeout of common proxies. The tokens are checked again at each ping.
	livePingInterval = 30 * time.Second
)

// liveSubscription is the one message that a client sends. Tokens travel in it so that they never appear in a URL.
type liveSubscription struct {
	Region      game.Region `json:"region"`
	AccessToken string      `json:"accessToken"`
	PushToken   string      `json:"pushToken"`
}

// LiveHandler serves the WebSocket at GET /live.
type LiveHandler struct {
	Broker *live.Broker
	Auth   *auth.Service
	// Connections runs one task per client. The HTTP server does not close hijacked connections at shutdown.
	Connections *background.Group
	// FindDeviceID returns the device of a push token, or an error of kind problem.Unauthenticated.
	FindDeviceID func(ctx context.Context, pushToken string) (string, error)

	openConnections connectionCounter
}

func (h *LiveHandler) serveUpgrade(w http.ResponseWriter, r *http.Request, problems problemWriter) {
	address := getAddressRateKey(r)
	if !h.openConnections.tryAdd(address, maxLiveConnectionCount) {
		problems.write(w, r, errRateLimited)
		return
	}
	upgrader := websocket.Upgrader{
		// No cookie authenticates this socket, so another origin gains nothing by opening it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, err error) {
			problems.writeInvalidRequest(w, r, err)
		},
	}
	connection, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		h.openConnections.remove(address)
		return // Upgrade has written the response.
	}
	h.Connections.Go(r.Context(), "live connection", func(ctx context.Context) error {
		defer h.openConnections.remove(address)
		defer context.AfterFunc(ctx, func() { _ = connection.Close() })()
		defer connection.Close()
		return h.serveConnection(ctx, connection)
	})
}

// serveConnection returns nil when the client goes away or breaks the protocol.
func (h *LiveHandler) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	connection.SetReadLimit(maxLiveMessageBytes)
	_ = connection.SetReadDeadline(time.Now().Add(liveIOTimeout))
	var subscription liveSubscription
	if connection.ReadJSON(&subscription) != nil {
		return nil
	}
	topics, err := h.resolveTopics(ctx, subscription)
	if err != nil {
		return err
	}
	events, unsubscribe := h.Broker.Subscribe(topics...)
	defer unsubscribe()
	disconnected := watchForDisconnect(connection)
	pings := time.NewTicker(livePingInterval)
	defer pings.Stop()

	for writeErr := writeLiveEvent(connection, live.ReadyEvent); writeErr == nil; {
		select {
		case <-disconnected:
			return nil
		case event := <-events:
			writeErr = writeLiveEvent(connection, event)
		case <-pings.C:
			if current, err := h.resolveTopics(ctx, subscription); err != nil || !slices.Equal(current, topics) {
				return err
			}
			writeErr = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveIOTimeout))
		}
	}
	return nil
}

// resolveTopics leaves out the topic of a token that is not valid; the client learns of it over HTTP.
func (h *LiveHandler) resolveTopics(ctx context.Context, subscription liveSubscription) ([]live.Topic, error) {
	topics := []live.Topic{live.RegionTopic(subscription.Region)}
	if subscription.AccessToken != "" {
		accountID, err := h.Auth.Authenticate(ctx, subscription.AccessToken)
		if err == nil {
			topics = append(topics, live.AccountTopic(accountID))
		} else if !isUnauthenticated(err) {
			return nil, err
		}
	}
	if subscription.PushToken != "" {
		deviceID, err := h.FindDeviceID(ctx, subscription.PushToken)
		if err == nil {
			topics = append(topics, live.DeviceTopic(deviceID))
		} else if !isUnauthenticated(err) {
			return nil, err
		}
	}
	return topics, nil
}

func isUnauthenticated(err error) bool {
	known, isKnown := errors.AsType[*problem.Error](err)
	return isKnown && known.Kind == problem.Unauthenticated
}

// watchForDisconnect returns a channel that closes when the client closes, misses two pings or sends a message.
func watchForDisconnect(connection *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error {
		return connection.SetReadDeadline(time.Now().Add(2*livePingInterval + liveIOTimeout))
	}
	_ = extendDeadline("")
	connection.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		_, _, _ = connection.NextReader()
	}()
	return disconnected
}

func writeLiveEvent(connection *websocket.Conn, event live.Event) error {
	_ = connection.SetWriteDeadline(time.Now().Add(liveIOTimeout))
	return connection.WriteJSON(event)
}
