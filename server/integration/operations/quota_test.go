package operations_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
	"ninefold/server/internal/media"
	"ninefold/server/internal/quota"
)

var smallBudget = map[string]string{"PUBLISHER_REQUESTS_PER_HOUR": "40", "PUBLISHER_BACKGROUND_SHARE": "0.5"}

func fetchIcon(ctx context.Context, server *testserver.Server, priority quota.Priority, id int) error {
	_, err := server.App.Publisher.FetchIconURL(quota.WithPriority(ctx, priority), game.RegionEU, media.KindSpell, id)
	return err
}

// attemptRequests makes 60 different publisher requests at once from each of servers.
func attemptRequests(ctx context.Context, priority quota.Priority, servers ...*testserver.Server) {
	var group sync.WaitGroup
	for _, server := range servers {
		for id := range 60 {
			group.Go(func() { _ = fetchIcon(ctx, server, priority, id+1) })
		}
	}
	group.Wait()
}

func TestBudget_IsSharedByTwoInstances(t *testing.T) {
	server := testserver.Start(t, smallBudget)

	attemptRequests(t.Context(), quota.Player, server, server.StartInstance())

	require.Equal(t, 40, server.Publisher.CountRequests(""))
}

func TestBudget_StopsBackgroundWorkAtItsShare(t *testing.T) {
	server := testserver.Start(t, smallBudget)

	attemptRequests(t.Context(), quota.Background, server)

	require.Equal(t, 20, server.Publisher.CountRequests(""))
}

func TestBudget_LimitsAllGuestsToAQuarter(t *testing.T) {
	server := testserver.Start(t, smallBudget)

	for index := range 30 {
		guest := server.NewClient("")
		guest.Address = fmt.Sprint("198.51.100.", index)
		guest.Get(fmt.Sprintf("/media/spell/%d?region=eu", index+1))
	}

	require.Equal(t, 10, server.Publisher.CountRequests(""))
}

func TestBudget_ServesAPlayerAfterGuestsAndJobsAreStopped(t *testing.T) {
	server := testserver.Start(t, smallBudget)
	attemptRequests(t.Context(), quota.Background, server)
	attemptRequests(t.Context(), quota.Guest, server)

	require.NoError(t, fetchIcon(t.Context(), server, quota.Player, 1))
}

func TestBudget_SlidesOverTheClockHour(t *testing.T) {
	server := testserver.Start(t, smallBudget)
	server.Clock.Freeze(time.Date(2027, time.March, 1, 11, 59, 0, 0, time.UTC))
	attemptRequests(t.Context(), quota.Player, server)
	server.Clock.Advance(59 * time.Minute)

	require.ErrorIs(t, fetchIcon(t.Context(), server, quota.Player, 1), game.ErrQuotaExhausted)
}

func TestBudget_RecoversAfterAnHour(t *testing.T) {
	server := testserver.Start(t, smallBudget)
	attemptRequests(t.Context(), quota.Player, server)
	server.Clock.Advance(61 * time.Minute)

	require.Equal(t, http.StatusOK, server.NewClient("").Get("/media/spell/1?region=eu").Status)
}

func TestBudget_SpentByGuestsDoesNotDelayAPlayersCacheRefresh(t *testing.T) {
	server := testserver.Start(t, smallBudget)
	server.Clock.Freeze(time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC))
	readWeek := func(priority quota.Priority) {
		server.App.GameData.GetWeek(quota.WithPriority(t.Context(), priority), game.RegionEU)
		server.WaitUntilIdle()
	}
	readWeek(quota.Player)
	server.Clock.Advance(2 * time.Hour)
	attemptRequests(t.Context(), quota.Guest, server)
	readWeek(quota.Guest)
	server.Publisher.ClearRequests()

	readWeek(quota.Player)

	require.Equal(t, 1, server.Publisher.CountRequests("/period/index"))
}
