package publisher

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"ninefold/server/internal/background"
	"ninefold/server/internal/config"
	"ninefold/server/internal/metrics"
)

// recordingLimiter admits every request.
type recordingLimiter struct {
	pauses []time.Duration
}

func (*recordingLimiter) Acquire(context.Context, int) error { return nil }

func (l *recordingLimiter) Pause(duration time.Duration) { l.pauses = append(l.pauses, duration) }

// newTestClient returns a Client whose API requests go to api.
func newTestClient(t *testing.T, api http.HandlerFunc) *Client {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("/", api)
	mux.HandleFunc("POST /token", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_, _ = io.WriteString(w, `{"access_token": "client-token", "expires_in": 86399}`)
	})
	upstream := httptest.NewServer(mux)
	t.Cleanup(upstream.Close)
	logger := slog.New(slog.DiscardHandler)
	return NewClient(Options{
		Config:  config.Publisher{OAuthURL: upstream.URL, APIURL: upstream.URL, Timeout: time.Minute},
		Limiter: &recordingLimiter{}, Tasks: background.NewGroup(logger), Metrics: metrics.New(), Logger: logger,
		Now: time.Now,
	})
}

// newSampleClient returns a Client whose API answers each percent-decoded path with a file under
// PUBLISHER_SAMPLES_DIR, and any other path with the publisher's 404. It skips the test without that setting.
func newSampleClient(t *testing.T, samplesByPath map[string]string) *Client {
	t.Helper()
	directory := os.Getenv("PUBLISHER_SAMPLES_DIR")
	if directory == "" {
		t.Skip("PUBLISHER_SAMPLES_DIR is not set")
	}
	return newTestClient(t, func(w http.ResponseWriter, r *http.Request) {
		sample, isRecorded := samplesByPath[r.URL.Path]
		if !isRecorded {
			http.Error(w, `{"code": 404}`, http.StatusNotFound)
			return
		}
		if filepath.Ext(sample) == ".gz" {
			w.Header().Set("Content-Encoding", "gzip")
		}
		http.ServeFile(w, r, filepath.Join(directory, sample))
	})
}
