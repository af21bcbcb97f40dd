// Package testserver starts the real server on a new database, in front of the stand-in publisher, for tests.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"sync"
	"testing"

	"github.com/spf13/afero"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/devdb"
	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/config"
)

// defaultSettings lift the rate limits, which the tests of those limits set themselves.
// X-Forwarded-For is trusted, so that a test can act as many clients.
var defaultSettings = map[string]string{
	"PUBLISHER_REQUESTS_PER_SECOND": "100000",
	"PUBLISHER_TIMEOUT":             "30s",
	"RATE_LIMIT_ADDRESS":            "1000000",
	"RATE_LIMIT_ACCOUNT":            "1000000",
	"RATE_LIMIT_SIGN_IN":            "1000000",
	"TRUSTED_PROXIES":               "127.0.0.1/32",
}

// Server is one running instance. Its jobs run only through RunJob.
type Server struct {
	URL       string
	App       *application.Application
	Publisher *standin.Server
	Clock     *standin.Clock
	// Stop shuts the instance down. It also runs when the test ends.
	Stop func()

	t        testing.TB
	settings map[string]string
	log      *logBuffer
}

// Start returns a Server. Each of settings overrides environment variables.
func Start(t testing.TB, settings ...map[string]string) *Server {
	t.Helper()
	merged := mergeSettings(nil, settings)
	if merged["DATABASE_URL"] == "" {
		merged["DATABASE_URL"] = CreateDatabase(t)
	}
	return startInstance(t, StartPublisher(t), merged)
}

// StartInstance returns another instance with the same database, publisher and settings, except for overrides.
func (s *Server) StartInstance(overrides ...map[string]string) *Server {
	s.t.Helper()
	return startInstance(s.t, s.Publisher, mergeSettings(s.settings, overrides))
}

func mergeSettings(base map[string]string, overrides []map[string]string) map[string]string {
	merged := map[string]string{}
	maps.Copy(merged, base)
	for _, settings := range overrides {
		maps.Copy(merged, settings)
	}
	return merged
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// StartPublisher returns a running stand-in publisher without recorded samples.
func StartPublisher(t testing.TB) *standin.Server {
	t.Helper()
	listener := httptest.NewUnstartedServer(nil)
	publisher := standin.New(standin.Options{URL: "http://" + listener.Listener.Addr().String()})
	listener.Config.Handler = publisher
	listener.Start()
	t.Cleanup(func() {
		publisher.ClearFaults()
		listener.Close()
	})
	return publisher
}

// GetSamplesDirectory returns PUBLISHER_SAMPLES_DIR, and skips the test when it is not set.
func GetSamplesDirectory(t testing.TB) string {
	t.Helper()
	directory := os.Getenv("PUBLISHER_SAMPLES_DIR")
	if directory == "" {
		t.Skip("PUBLISHER_SAMPLES_DIR is not set")
	}
	return directory
}

func startInstance(t testing.TB, publisher *standin.Server, overrides map[string]string) *Server {
	t.Helper()
	listener := httptest.NewUnstartedServer(nil)
	url := "http://" + listener.Listener.Addr().String()
	environment := publisher.BuildServerSettings("", url)
	maps.Copy(environment, defaultSettings)
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	require.NoError(t, err)

	log := &logBuffer{}
	app, err := application.New(t.Context(), application.Options{
		Config: settings, Logger: slog.New(slog.NewTextHandler(log, nil)),
		Now: publisher.Clock.Now, FileSystem: afero.NewMemMapFs(),
	})
	require.NoError(t, err)
	listener.Config.Handler = app.Handler
	listener.Start()
	stop := sync.OnceFunc(func() {
		listener.Close()
		app.Close()
	})
	t.Cleanup(func() {
		stop()
		if t.Failed() {
			t.Log("server warnings and errors:\n" + log.listProblems())
		}
	})
	return &Server{URL: url, App: app, Publisher: publisher, Clock: publisher.Clock, Stop: stop, t: t, settings: overrides, log: log}
}

// RunJob runs the scheduled job called name and fails the test if the job fails.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Scheduler.RunJob(s.t.Context(), name))
}

// WaitUntilIdle blocks until the instance has no background work left.
func (s *Server) WaitUntilIdle() {
	s.App.Tasks.WaitUntilIdle()
}

// GetLog returns everything that the instance has logged.
func (s *Server) GetLog() string {
	return s.log.String()
}
