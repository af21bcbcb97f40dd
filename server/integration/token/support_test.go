// Package token_test checks the token price, its alerts and their delivery through the API.
package token_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
)

const (
	initialPriceCopper = 2_100_000_000
	lowPriceCopper     = 1_990_000_000
)

// startServer returns a server whose EU price is 210,000 gold, and a signed-in player.
func startServer(t *testing.T, settings ...map[string]string) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, settings...)
	reportPrice(server, initialPriceCopper)
	return server, server.SignIn(standin.EmptyAccountID, game.RegionEU)
}

// reportPrice makes the publisher report an EU price, and returns when the server has polled it and dispatched.
func reportPrice(server *testserver.Server, priceCopper int64) {
	server.Publisher.SetTokenPrice(game.RegionEU, priceCopper)
	pollPrices(server)
}

func pollPrices(server *testserver.Server) {
	server.RunJob("token-price")
	server.WaitUntilIdle()
}

func sendNewAlert(player *testserver.Client, direction alert.Direction, targetGold int64) *testserver.Response {
	return player.Send(http.MethodPut, "/alerts", alert.Input{Region: "eu", Direction: direction, TargetGold: targetGold})
}

// createAlert sets an EU alert for below 200,000 gold, which lowPriceCopper fires.
func createAlert(player *testserver.Client) alert.Alert {
	return testserver.Decode[alert.Alert](sendNewAlert(player, alert.DirectionBelow, 200_000))
}

func sendState(player *testserver.Client, known alert.Alert, state alert.State) *testserver.Response {
	known.State = state
	return player.Send(http.MethodPut, "/alerts", known)
}

func sendDeletion(player *testserver.Client, known alert.Alert) *testserver.Response {
	return player.Send(http.MethodDelete, fmt.Sprintf("/alerts/%s?version=%d", known.ID, known.Version), nil)
}

func listAlerts(player *testserver.Client) []alert.Alert {
	return testserver.Decode[struct{ Alerts []alert.Alert }](player.Get("/alerts?region=eu")).Alerts
}

func sendRegistration(player *testserver.Client, heldToken string) (pushToken string) {
	response := player.Send(http.MethodPut, "/push-token", map[string]string{"pushToken": heldToken})
	return testserver.Decode[struct{ PushToken string }](response).PushToken
}

// registerDevice returns a client that holds only a new push token.
func registerDevice(server *testserver.Server, player *testserver.Client) *testserver.Client {
	return server.NewClient(sendRegistration(player, ""))
}

func listEvents(device *testserver.Client) []alert.Event {
	return testserver.Decode[struct{ Events []alert.Event }](device.Get("/push-events")).Events
}

func requireStatus(t *testing.T, expected int, response *testserver.Response) {
	t.Helper()
	require.Equal(t, expected, response.Status, "body: %s", response.Body)
}
