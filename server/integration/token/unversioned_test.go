package token_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/testserver"
	"ninefold/server/internal/alert"
)

// sendUnversioned puts the same alert every time, as a client does that knows every field except version.
func sendUnversioned(player *testserver.Client, state alert.State, lastFiredAt *int64) *testserver.Response {
	return player.Send(http.MethodPut, "/alerts", map[string]any{
		"id": "3f0c1a52-7d0e-4b8a-9a55-0d6f1c2e4b71", "region": "eu", "targetGold": 200_000, "direction": "below",
		"state": state, "lastFiredAt": lastFiredAt,
	})
}

func startServerWithFiredAlert(t *testing.T) (*testserver.Client, alert.Alert) {
	t.Helper()
	server, player := startServer(t)
	requireStatus(t, http.StatusOK, sendUnversioned(player, alert.StateActive, nil))
	reportPrice(server, lowPriceCopper)
	return player, listAlerts(player)[0]
}

func TestUnversionedSave_CanBeRepeated(t *testing.T) {
	_, player := startServer(t)
	requireStatus(t, http.StatusOK, sendUnversioned(player, alert.StateActive, nil))

	requireStatus(t, http.StatusOK, sendUnversioned(player, alert.StateActive, nil))

	require.Len(t, listAlerts(player), 1)
}

func TestUnversionedSave_DisablesAnAlert(t *testing.T) {
	_, player := startServer(t)
	requireStatus(t, http.StatusOK, sendUnversioned(player, alert.StateActive, nil))

	saved := testserver.Decode[alert.Alert](sendUnversioned(player, alert.StateDisabled, nil))

	require.Equal(t, alert.StateDisabled, saved.State)
}

func TestUnversionedSave_RearmsWithTheCurrentLastFiredAt(t *testing.T) {
	player, fired := startServerWithFiredAlert(t)

	saved := testserver.Decode[alert.Alert](sendUnversioned(player, alert.StateActive, fired.LastFiredAt))

	require.Equal(t, alert.StateActive, saved.State)
}

func TestUnversionedSave_DoesNotRearmFromAStaleList(t *testing.T) {
	player, _ := startServerWithFiredAlert(t)

	sendUnversioned(player, alert.StateActive, nil).RequireProblem(http.StatusConflict, "alert_changed")
}

func TestUnversionedSave_DoesNotRestoreAFiredAlertThatWasDeleted(t *testing.T) {
	player, fired := startServerWithFiredAlert(t)
	requireStatus(t, http.StatusNoContent, sendDeletion(player, fired))

	sendUnversioned(player, alert.StateActive, fired.LastFiredAt).RequireProblem(http.StatusNotFound, "alert_not_found")
}
