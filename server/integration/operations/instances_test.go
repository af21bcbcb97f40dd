package operations_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
)

func publishEvent(t *testing.T, server *testserver.Server, topic live.Topic, data string) {
	require.NoError(t, server.App.Broker.Publish(t.Context(), topic, live.Event{Type: "example", Data: data}))
}

func TestLive_DeliversAnEventFromAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: game.RegionEU})

	publishEvent(t, server.StartInstance(), live.RegionTopic(game.RegionEU), "hello")

	require.JSONEq(t, `"hello"`, string(connection.WaitForEvent("example")))
}

func TestLive_RefusesAPlainRequestWithAProblem(t *testing.T) {
	testserver.Start(t).NewClient("").Get("/live").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestLive_WithholdsAnotherAccountsEvents(t *testing.T) {
	server := testserver.Start(t)
	player := server.SignIn(standin.EmptyAccountID, game.RegionEU)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: game.RegionEU, AccessToken: player.Token})

	publishEvent(t, server, live.AccountTopic(standin.RichAccountID), "other")
	publishEvent(t, server, live.AccountTopic(standin.EmptyAccountID), "own")

	require.JSONEq(t, `"own"`, string(connection.WaitForEvent("example")))
}

func TestLive_WithholdsAccountEventsFromARevokedToken(t *testing.T) {
	server := testserver.Start(t)
	player := server.SignIn(standin.EmptyAccountID, game.RegionEU)
	player.Send(http.MethodPost, "/auth/sign-out", nil)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: game.RegionEU, AccessToken: player.Token})

	publishEvent(t, server, live.AccountTopic(standin.EmptyAccountID), "private")
	publishEvent(t, server, live.RegionTopic(game.RegionEU), "public")

	require.JSONEq(t, `"public"`, string(connection.WaitForEvent("example")))
}

func TestScheduler_SkipsAJobThatAnotherInstanceRuns(t *testing.T) {
	first := testserver.Start(t)
	second := first.StartInstance()
	secondRunCount := 0
	require.NoError(t, second.App.Scheduler.Add("example", "@daily", func(context.Context) error {
		secondRunCount++
		return nil
	}))
	require.NoError(t, first.App.Scheduler.Add("example", "@daily", func(context.Context) error {
		second.RunJob("example")
		return nil
	}))

	first.RunJob("example")

	require.Zero(t, secondRunCount)
}

func TestMetrics_ReportQuotaCacheLatencyAndJobAge(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(server.Clock.Now().Truncate(time.Second))
	server.NewClient("").Get("/week?region=eu")
	server.NewClient("").Get("/week?region=eu")
	server.RunJob("cleanup")
	server.Clock.Advance(time.Minute)

	recorder := httptest.NewRecorder()
	server.App.Metrics.Handler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))

	for _, expected := range []string{
		"ninefold_quota_used 2\n",
		`ninefold_cache_reads_total{result="hit"} 1`,
		`ninefold_publisher_request_seconds_count{status="200"} 2`,
		`ninefold_job_age_seconds{name="cleanup"} 60`,
	} {
		require.Contains(t, recorder.Body.String(), expected)
	}
}

func TestMetrics_AreNotOnThePublicAddress(t *testing.T) {
	testserver.Start(t).NewClient("").Get("/metrics").RequireProblem(404, "route_not_found")
}

func TestReadiness_FailsWithoutTheDatabase(t *testing.T) {
	server := testserver.Start(t)

	server.App.Pool.Close()

	server.NewClient("").Get("/readyz").RequireProblem(503, "database_unavailable")
}
