package token_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/alert"
)

func TestAlerts_RequireASession(t *testing.T) {
	guest := testserver.Start(t).NewClient("")

	guest.Get("/alerts?region=eu").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	sendNewAlert(guest, alert.DirectionBelow, 1).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestListAlerts_CoversEveryRegionWithoutTheParameter(t *testing.T) {
	_, player := startServer(t)
	createAlert(player)
	usInput := alert.Input{Region: "us", Direction: "below", TargetGold: 1}
	requireStatus(t, http.StatusOK, player.Send(http.MethodPut, "/alerts", usInput))

	actual := testserver.Decode[struct{ Alerts []alert.Alert }](player.Get("/alerts")).Alerts

	require.Len(t, actual, 2)
	require.Len(t, listAlerts(player), 1)
}

func TestSaveAlert_RefusesAnInvalidTarget(t *testing.T) {
	_, player := startServer(t)

	for _, target := range []string{`0`, `-5`, `199.5`, `"cheap"`, `null`, `10000001`, `1e30`} {
		body := `{"region": "eu", "direction": "below", "targetGold": ` + target + `}`
		player.Send(http.MethodPut, "/alerts", body).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestSaveAlert_RefusesADuplicate(t *testing.T) {
	_, player := startServer(t)
	createAlert(player)

	sendNewAlert(player, alert.DirectionBelow, 200_000).RequireProblem(http.StatusConflict, "alert_duplicate")
}

func TestSaveAlert_CountsEveryStateTowardsTheLimit(t *testing.T) {
	server, player := startServer(t)
	for index := range int64(4) {
		requireStatus(t, http.StatusOK, sendNewAlert(player, alert.DirectionBelow, 201_000+index))
	}
	requireStatus(t, http.StatusOK, sendState(player, createAlert(player), alert.StateDisabled))
	reportPrice(server, lowPriceCopper)

	sendNewAlert(player, alert.DirectionAbove, 300_000).RequireProblem(http.StatusConflict, "alert_limit_reached")
}

func TestSaveAlert_LimitsEachRegionSeparately(t *testing.T) {
	_, player := startServer(t)
	for index := range int64(5) {
		requireStatus(t, http.StatusOK, sendNewAlert(player, alert.DirectionBelow, 1+index))
	}

	response := player.Send(http.MethodPut, "/alerts", alert.Input{Region: "us", Direction: "below", TargetGold: 1})

	requireStatus(t, http.StatusOK, response)
}

func TestSaveAlert_KeepsTheLimitUnderConcurrentRequests(t *testing.T) {
	server, player := startServer(t)
	clients := []*testserver.Client{player, server.StartInstance().NewClient(player.Token)}

	var requests sync.WaitGroup
	for index := range int64(30) {
		requests.Go(func() { sendNewAlert(clients[index%2], alert.DirectionBelow, 1+index) })
	}
	requests.Wait()

	require.Len(t, listAlerts(player), 5)
}

func TestSaveAlert_DoesNotRearmFromAStaleList(t *testing.T) {
	server, player := startServer(t)
	stale := createAlert(player)
	reportPrice(server, lowPriceCopper)
	staleWithoutVersion := alert.Input{ID: stale.ID, Region: "eu", Direction: "below", TargetGold: 150_000}

	sendState(player, stale, alert.StateActive).RequireProblem(http.StatusConflict, "alert_changed")
	player.Send(http.MethodPut, "/alerts", staleWithoutVersion).RequireProblem(http.StatusConflict, "alert_changed")

	require.Equal(t, alert.StateTriggered, listAlerts(player)[0].State)
}

func TestSaveAlert_DoesNotRestoreADeletedAlert(t *testing.T) {
	_, player := startServer(t)
	stale := createAlert(player)
	requireStatus(t, http.StatusNoContent, sendDeletion(player, stale))

	sendState(player, stale, alert.StateActive).RequireProblem(http.StatusNotFound, "alert_not_found")
}

func TestSaveAlert_NotifiesTheAccountsOtherDevices(t *testing.T) {
	server, player := startServer(t)
	connection := server.ConnectLive(testserver.LiveSubscription{Region: "us", AccessToken: player.Token})

	createAlert(player)

	require.JSONEq(t, "null", string(connection.WaitForEvent("alertsChanged")))
}

func TestDeleteAlert_DoesNotDeleteFromAStaleList(t *testing.T) {
	_, player := startServer(t)
	stale := createAlert(player)
	requireStatus(t, http.StatusOK, sendState(player, stale, alert.StateDisabled))

	sendDeletion(player, stale).RequireProblem(http.StatusConflict, "alert_changed")
}

func TestAlerts_AreHiddenFromAnotherAccount(t *testing.T) {
	server, player := startServer(t)
	created := createAlert(player)
	otherPlayer := server.SignIn(standin.SpecAccountID, "eu")

	require.Empty(t, listAlerts(otherPlayer))
	sendState(otherPlayer, created, alert.StateDisabled).RequireProblem(http.StatusNotFound, "alert_not_found")
	sendDeletion(otherPlayer, created).RequireProblem(http.StatusNotFound, "alert_not_found")
}
