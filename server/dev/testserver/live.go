package testserver

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
)

// liveEventTimeout only ends a test that would otherwise hang.
const liveEventTimeout = time.Minute

// LiveSubscription is the first message on the WebSocket.
type LiveSubscription struct {
	Region      game.Region `json:"region"`
	AccessToken string      `json:"accessToken,omitempty"`
	PushToken   string      `json:"pushToken,omitempty"`
}

// LiveEvent is a message from the WebSocket.
type LiveEvent struct {
	Type string
	Data json.RawMessage
}

// LiveConnection is an open WebSocket.
type LiveConnection struct {
	t          testing.TB
	connection *websocket.Conn
}

// ConnectLive opens the WebSocket and returns once the server has confirmed subscription.
func (s *Server) ConnectLive(subscription LiveSubscription) *LiveConnection {
	s.t.Helper()
	url := strings.Replace(s.URL, "http", "ws", 1) + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), url, nil)
	require.NoError(s.t, err)
	defer response.Body.Close()
	live := &LiveConnection{t: s.t, connection: connection}
	s.t.Cleanup(live.Close)
	require.NoError(s.t, connection.WriteJSON(subscription))
	live.WaitForEvent("ready")
	return live
}

// Close closes the WebSocket. It also runs when the test ends.
func (c *LiveConnection) Close() {
	_ = c.connection.Close()
}

// ReadEvent returns the next event.
func (c *LiveConnection) ReadEvent() LiveEvent {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(liveEventTimeout)))
	var event LiveEvent
	require.NoError(c.t, c.connection.ReadJSON(&event))
	return event
}

// WaitForEvent skips events up to the next one of eventType and returns its data.
func (c *LiveConnection) WaitForEvent(eventType string) json.RawMessage {
	c.t.Helper()
	for {
		if event := c.ReadEvent(); event.Type == eventType {
			return event.Data
		}
	}
}
