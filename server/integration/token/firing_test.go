package token_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/alert"
)

func TestFiring_TriggersTheAlertAndRecordsItsEvent(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)
	created := createAlert(player)

	reportPrice(server, lowPriceCopper)

	fired, events := listAlerts(player)[0], listEvents(device)
	require.Equal(t, alert.StateTriggered, fired.State)
	require.Equal(t, []alert.Event{{
		ID: events[0].ID, AlertID: created.ID, Region: "eu", TargetGold: 200_000, Direction: "below",
		PriceCopper: 1_990_000_000, FiredAt: *fired.LastFiredAt,
	}}, events)
}

func TestFiring_ReachesTheHighestTargetExactly(t *testing.T) {
	server, player := startServer(t)
	requireStatus(t, http.StatusOK, sendNewAlert(player, alert.DirectionAbove, 10_000_000))

	reportPrice(server, 99_999_999_999)
	require.Equal(t, alert.StateActive, listAlerts(player)[0].State)

	reportPrice(server, 100_000_000_000)
	require.Equal(t, alert.StateTriggered, listAlerts(player)[0].State)
}

func TestFiring_HappensOnceUntilTheAlertIsRearmed(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)
	createAlert(player)

	for _, price := range []int64{lowPriceCopper, initialPriceCopper, lowPriceCopper} {
		reportPrice(server, price)
	}

	require.Len(t, listEvents(device), 1)
}

func TestFiring_WaitsForTheNextCrossingAfterRearming(t *testing.T) {
	server, player := startServer(t)
	device := registerDevice(server, player)
	createAlert(player)
	reportPrice(server, lowPriceCopper)
	requireStatus(t, http.StatusOK, sendState(player, listAlerts(player)[0], alert.StateActive))

	reportPrice(server, lowPriceCopper-10_000)
	require.Len(t, listEvents(device), 1)

	reportPrice(server, initialPriceCopper)
	reportPrice(server, lowPriceCopper)
	require.Len(t, listEvents(device), 2)
}

func TestFiring_SkipsADisabledAlert(t *testing.T) {
	server, player := startServer(t)
	requireStatus(t, http.StatusOK, sendState(player, createAlert(player), alert.StateDisabled))

	reportPrice(server, lowPriceCopper)

	require.Equal(t, alert.StateDisabled, listAlerts(player)[0].State)
}

func TestFiring_IgnoresAnotherRegionsPrice(t *testing.T) {
	server, player := startServer(t)
	createAlert(player)

	server.Publisher.SetTokenPrice("us", lowPriceCopper)
	pollPrices(server)

	require.Equal(t, alert.StateActive, listAlerts(player)[0].State)
}

func TestFiring_RollsBackWhenTheOutboxWriteFails(t *testing.T) {
	server, player := startServer(t)
	registerDevice(server, player)
	createAlert(player)
	_, err := server.App.Pool.Exec(t.Context(), `ALTER TABLE device_deliveries ADD CHECK (false)`)
	require.NoError(t, err)
	server.Publisher.SetTokenPrice("eu", lowPriceCopper)

	require.Error(t, server.App.Scheduler.RunJob(t.Context(), "token-price"))

	require.Equal(t, alert.StateActive, listAlerts(player)[0].State)
	require.EqualValues(t, initialPriceCopper, getPrice(server).PriceCopper)
}
