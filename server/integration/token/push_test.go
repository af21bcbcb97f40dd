package token_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/alert"
	"ninefold/server/internal/tokenprice"
)

func connectDevice(server *testserver.Server, device *testserver.Client) *testserver.LiveConnection {
	return server.ConnectLive(testserver.LiveSubscription{Region: "eu", PushToken: device.Token})
}

func waitForAlertEvent(t *testing.T, connection *testserver.LiveConnection) alert.Event {
	t.Helper()
	var event alert.Event
	require.NoError(t, json.Unmarshal(connection.WaitForEvent("alertFired"), &event))
	return event
}

// commitWithoutDispatch records the low price as a poll does, and stops the instance before anything is sent.
func commitWithoutDispatch(t *testing.T, server *testserver.Server) {
	t.Helper()
	snapshot := tokenprice.Snapshot{Region: "eu", PriceCopper: lowPriceCopper, UpdatedAt: getPrice(server).UpdatedAt + 1}
	_, err := server.App.TokenPrices.Store.RecordPrice(t.Context(), snapshot, server.Clock.Now())
	require.NoError(t, err)
	server.Stop()
}

func TestPush_ReachesADeviceOnAnotherInstance(t *testing.T) {
	server, player := startServer(t)
	connection := connectDevice(server.StartInstance(), registerDevice(server, player))
	created := createAlert(player)

	reportPrice(server, lowPriceCopper)

	require.Equal(t, created.ID, waitForAlertEvent(t, connection).AlertID)
}

func TestPush_CreatesOneEventWhenTwoInstancesPollAtOnce(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)
	createAlert(player)
	instances := []*testserver.Server{server, server.StartInstance()}
	server.Publisher.SetTokenPrice("eu", lowPriceCopper)

	var polls errgroup.Group
	for index := range 8 {
		polls.Go(func() error { return instances[index%2].App.TokenPrices.PollRegions(t.Context()) })
	}

	require.NoError(t, polls.Wait())
	require.Len(t, listEvents(device), 1)
}

func TestPush_IsSentByAnotherInstanceAfterAStopBetweenCommitAndSend(t *testing.T) {
	server, player := startServer(t)
	survivor := server.StartInstance()
	connection := connectDevice(survivor, registerDevice(server, player))
	created := createAlert(player)
	commitWithoutDispatch(t, server)

	survivor.RunJob("alert-push")

	require.Equal(t, created.ID, waitForAlertEvent(t, connection).AlertID)
}

func TestPush_RepeatsAnUnacknowledgedEventWithTheSameID(t *testing.T) {
	server, player := startServer(t)
	connection := connectDevice(server, registerDevice(server, player))
	createAlert(player)
	reportPrice(server, lowPriceCopper)
	expected := waitForAlertEvent(t, connection)

	server.RunJob("alert-push")

	require.Equal(t, expected, waitForAlertEvent(t, connection))
}

func TestAcknowledgement_AppliesToOneDevice(t *testing.T) {
	server, player := startServer(t)
	phone, tablet := registerDevice(server, player), registerDevice(server, player)
	createAlert(player)
	reportPrice(server, lowPriceCopper)

	requireStatus(t, http.StatusNoContent, phone.Send(http.MethodDelete, "/push-events/"+listEvents(phone)[0].ID.String(), nil))

	require.Empty(t, listEvents(phone))
	require.Len(t, listEvents(tablet), 1)
}

func TestPush_DoesNotReachAnotherAccountsDevice(t *testing.T) {
	server, player := startServer(t)
	otherDevice := registerDevice(server, server.SignIn(standin.SpecAccountID, "eu"))
	createAlert(player)

	reportPrice(server, lowPriceCopper)

	require.Empty(t, listEvents(otherDevice))
}

func TestPush_ArrivesAfterTheSessionHasExpired(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)
	createAlert(player)
	server.Clock.Advance(31 * 24 * time.Hour)
	requireStatus(t, http.StatusUnauthorized, player.Get("/alerts?region=eu"))

	reportPrice(server, lowPriceCopper)

	require.Len(t, listEvents(device), 1)
}

func TestPushToken_DoesNotAuthorizeSessionRoutes(t *testing.T) {
	device := registerDevice(startServer(t))

	requireStatus(t, http.StatusUnauthorized, device.Get("/alerts?region=eu"))
	requireStatus(t, http.StatusUnauthorized, device.Send(http.MethodPut, "/push-token", "{}"))
}

func TestPushEvents_RefuseASessionToken(t *testing.T) {
	_, player := startServer(t)

	player.Get("/push-events").RequireProblem(http.StatusUnauthorized, "push_token_invalid")
}

func TestPushToken_IsRefusedAfterRevocation(t *testing.T) {
	device := registerDevice(startServer(t))

	requireStatus(t, http.StatusNoContent, device.Send(http.MethodDelete, "/push-token", nil))

	device.Get("/push-events").RequireProblem(http.StatusUnauthorized, "push_token_invalid")
}

func TestPushToken_IsRefusedAfterTheAccountIsDeleted(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)

	requireStatus(t, http.StatusNoContent, player.Send(http.MethodDelete, "/account", nil))

	device.Get("/push-events").RequireProblem(http.StatusUnauthorized, "push_token_invalid")
}

func TestRegistration_ReplacesATokenThatTheServerDidNotIssue(t *testing.T) {
	server, player := startServer(t)

	pushToken := sendRegistration(player, "chosen-by-the-client")

	requireStatus(t, http.StatusOK, server.NewClient(pushToken).Get("/push-events"))
	requireStatus(t, http.StatusUnauthorized, server.NewClient("chosen-by-the-client").Get("/push-events"))
}

func TestRegistration_KeepsTheAccountsOwnToken(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)

	require.Equal(t, device.Token, sendRegistration(player, device.Token))
}

func TestRegistration_RevokesTheTokenOfThePreviousAccount(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)

	sendRegistration(server.SignIn(standin.SpecAccountID, "eu"), device.Token)

	requireStatus(t, http.StatusUnauthorized, device.Get("/push-events"))
}

func TestRegistration_RevokesTheOldestOfElevenDevices(t *testing.T) {
	server, player := startServer(t)
	var devices []*testserver.Client

	for range 11 {
		devices = append(devices, registerDevice(server, player))
	}

	requireStatus(t, http.StatusUnauthorized, devices[0].Get("/push-events"))
	requireStatus(t, http.StatusOK, devices[1].Get("/push-events"))
}
