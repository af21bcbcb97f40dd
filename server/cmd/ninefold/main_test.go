package main

import (
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/testserver"
)

// findFreeAddress returns a loopback address on which nothing listens.
func findFreeAddress(t *testing.T) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func buildEnvironment(t *testing.T, databaseURL string) map[string]string {
	address := findFreeAddress(t)
	environment := testserver.StartPublisher(t).BuildServerSettings(databaseURL, "http://"+address)
	environment["LISTEN_ADDRESS"], environment["MEDIA_DIRECTORY"] = address, t.TempDir()
	return environment
}

func isAnswering(ctx context.Context, url string) bool {
	request, _ := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

func TestRun_ServesBothAddressesUntilItIsStopped(t *testing.T) {
	environment := buildEnvironment(t, testserver.CreateDatabase(t))
	environment["METRICS_ADDRESS"] = findFreeAddress(t)
	ctx, stop := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- run(ctx, nil, environment, io.Discard) }()

	require.Eventually(t, func() bool {
		return isAnswering(ctx, environment["PUBLIC_URL"]+"/affixes?region=eu") &&
			isAnswering(ctx, "http://"+environment["METRICS_ADDRESS"]+"/metrics")
	}, time.Minute, 20*time.Millisecond)
	stop()

	require.NoError(t, <-result)
}

func TestRun_NamesAnUnreachableDatabaseWithoutItsPassword(t *testing.T) {
	environment := buildEnvironment(t, "postgres://ninefold:hunter2@"+findFreeAddress(t)+"/ninefold")

	err := run(t.Context(), nil, environment, io.Discard)

	require.ErrorContains(t, err, "the database at DATABASE_URL is unreachable")
	require.NotContains(t, err.Error(), "hunter2")
}

func TestRun_RefusesAnUnknownCommand(t *testing.T) {
	err := run(t.Context(), []string{"serve"}, buildEnvironment(t, "unused"), io.Discard)

	require.ErrorContains(t, err, "usage: ninefold")
}

func TestCheck_PassesAgainstTheStandIn(t *testing.T) {
	var output strings.Builder
	arguments := []string{"check", "-region", "eu", "-character", "draenor/Emberlyn", "-forever-character", "Brann Oakmantle"}

	err := run(t.Context(), arguments, buildEnvironment(t, testserver.CreateDatabase(t)), &output)

	require.NoError(t, err, output.String())
	require.NotContains(t, output.String(), "skipped")
}

func TestCheck_FailsWithAWrongSecret(t *testing.T) {
	var output strings.Builder
	environment := buildEnvironment(t, testserver.CreateDatabase(t))
	environment["PUBLISHER_CLIENT_SECRET"] = "wrong"

	err := run(t.Context(), []string{"check"}, environment, &output)

	require.Error(t, err)
	require.Contains(t, output.String(), "invalid_client")
}
