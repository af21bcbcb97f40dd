package gamedata

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/background"
	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
	"ninefold/server/internal/metrics"
)

// These tests run on the virtual clock of synctest.

type hangingSource struct{ Source }

func (hangingSource) FetchCurrentPeriod(ctx context.Context, _ game.Region) (Period, error) {
	<-ctx.Done()
	return Period{}, ctx.Err()
}

type emptyStore struct{ cache.Store }

func (emptyStore) FindRecord(context.Context, cache.Key, game.Line) (*cache.Record, string, error) {
	return nil, "", nil
}

func newHangingService(t *testing.T) *Service {
	tasks := background.NewGroup(slog.New(slog.DiscardHandler))
	t.Cleanup(tasks.Close)
	return NewService(hangingSource{}, nil, cache.New(emptyStore{}, tasks, metrics.New(), time.Now), time.Now)
}

func measureWeekRead(t *testing.T, service *Service) time.Duration {
	startedAt := time.Now()
	service.GetWeek(t.Context(), game.RegionEU)
	return time.Since(startedAt)
}

func TestGetWeek_WaitsOnlyOnceForAHangingPublisher(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newHangingService(t)

		require.Equal(t, 3*time.Second, measureWeekRead(t, service))
		require.Zero(t, measureWeekRead(t, service))
	})
}

func TestGetWeek_WaitsAgainThirtySecondsAfterATimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newHangingService(t)
		service.GetWeek(t.Context(), game.RegionEU)
		time.Sleep(30 * time.Second)

		require.Equal(t, 3*time.Second, measureWeekRead(t, service))
	})
}
