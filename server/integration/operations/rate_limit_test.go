package operations_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

// attemptCount is far enough over the limits below that the end of a one-minute window cannot hide them.
const attemptCount = 10

// sendRepeatedly returns the statuses of attemptCount requests. It forwards each from another address if asked to.
func sendRepeatedly(client *testserver.Client, path string, hasDistinctAddresses bool) []int {
	var statuses []int
	for index := range attemptCount {
		if hasDistinctAddresses {
			client.Address = fmt.Sprint("198.51.100.", index)
		}
		statuses = append(statuses, client.Get(path).Status)
	}
	return statuses
}

func TestRateLimit_RefusesOneBusyAddress(t *testing.T) {
	guest := testserver.Start(t, map[string]string{"RATE_LIMIT_ADDRESS": "2"}).NewClient("")

	require.Contains(t, sendRepeatedly(guest, "/healthz", false), http.StatusTooManyRequests)
}

func TestRateLimit_TellsApartClientsBehindATrustedProxy(t *testing.T) {
	guest := testserver.Start(t, map[string]string{"RATE_LIMIT_ADDRESS": "2"}).NewClient("")

	require.NotContains(t, sendRepeatedly(guest, "/healthz", true), http.StatusTooManyRequests)
}

func TestRateLimit_IgnoresAForgedHeader(t *testing.T) {
	for _, trustedProxies := range []string{"", "192.0.2.0/24"} {
		server := testserver.Start(t, map[string]string{"RATE_LIMIT_ADDRESS": "2", "TRUSTED_PROXIES": trustedProxies})

		require.Contains(t, sendRepeatedly(server.NewClient(""), "/healthz", true), http.StatusTooManyRequests)
	}
}

func TestRateLimit_FollowsAnAccountAcrossAddresses(t *testing.T) {
	server := testserver.Start(t, map[string]string{"RATE_LIMIT_ACCOUNT": "2"})
	player := server.SignIn(standin.EmptyAccountID, game.RegionEU)

	require.Contains(t, sendRepeatedly(player, "/healthz", true), http.StatusTooManyRequests)
}

func TestRateLimit_RefusesAnAddressWithTwoHundredOpenSockets(t *testing.T) {
	server := testserver.Start(t)
	for range 200 {
		server.ConnectLive(testserver.LiveSubscription{Region: game.RegionEU})
	}

	server.NewClient("").Get("/live").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestRateLimit_IsSeparateForSignIn(t *testing.T) {
	guest := testserver.Start(t, map[string]string{"RATE_LIMIT_SIGN_IN": "2"}).NewClient("")

	require.Contains(t, sendRepeatedly(guest, "/auth/complete", false), http.StatusTooManyRequests)
	require.Equal(t, http.StatusOK, guest.Get("/healthz").Status)
}
