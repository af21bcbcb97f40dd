package postgres

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/base64"
	"io"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"

	"ninefold/server/internal/live"
)

const liveChannel = "live_events"

// LiveTransport carries live events between instances through LISTEN and NOTIFY.
type LiveTransport struct {
	pool *pgxpool.Pool
}

// NewLiveTransport returns a LiveTransport.
func NewLiveTransport(pool *pgxpool.Pool) *LiveTransport {
	return &LiveTransport{pool: pool}
}

// Broadcast implements live.Transport.
func (t *LiveTransport) Broadcast(ctx context.Context, message []byte) error {
	// A notification is text of at most 8,000 bytes, which a character row exceeds unless it is compressed.
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write(message); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	payload := base64.StdEncoding.EncodeToString(compressed.Bytes())
	_, err := t.pool.Exec(ctx, `SELECT pg_notify($1, $2)`, liveChannel, payload)
	return err
}

// Listen passes every broadcast message to broker until ctx ends, and reconnects when the connection is lost.
// It calls onListening each time that it has subscribed.
func (t *LiveTransport) Listen(ctx context.Context, broker *live.Broker, logger *slog.Logger, onListening func()) {
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, t.pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "live event listener failed", "error", err)
			}
		},
		ReconnectDelay: time.Second,
	}
	listener.Handle(liveChannel, liveReceiver{broker: broker, onListening: onListening})
	_ = listener.Listen(ctx) // It returns only when ctx ends.
}

type liveReceiver struct {
	broker      *live.Broker
	onListening func()
}

func (r liveReceiver) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	reader, err := gzip.NewReader(base64.NewDecoder(base64.StdEncoding, strings.NewReader(notification.Payload)))
	if err != nil {
		return err
	}
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return r.broker.Receive(message)
}

func (r liveReceiver) HandleBacklog(context.Context, string, *pgx.Conn) error {
	r.broker.Resynchronize()
	r.onListening()
	return nil
}
