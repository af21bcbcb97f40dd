package quota

import (
	"context"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
)

// These tests run on the virtual clock of synctest.

// switchableStore refuses every charge while isSpent is true.
type switchableStore struct {
	isSpent bool
}

func (s *switchableStore) ApplyCharge(context.Context, Charge) (bool, error) { return !s.isSpent, nil }

func newTestLimiter() *Limiter {
	return NewLimiter(Limits{PerSecond: 100, PerHour: 36000, BackgroundShare: 0.6}, &switchableStore{}, time.Now)
}

// acquireConcurrently starts count requests and returns a function that waits for their admission times.
func acquireConcurrently(ctx context.Context, limiter *Limiter, count int) func() []time.Time {
	var (
		group      sync.WaitGroup
		mutex      sync.Mutex
		admittedAt []time.Time
	)
	for range count {
		group.Go(func() {
			if limiter.Acquire(ctx, 1) == nil {
				mutex.Lock()
				defer mutex.Unlock()
				admittedAt = append(admittedAt, time.Now())
			}
		})
	}
	return func() []time.Time {
		group.Wait()
		return admittedAt
	}
}

func TestAcquire_AdmitsAtMostTheLimitInAnySecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		admittedAt := acquireConcurrently(WithPriority(t.Context(), Player), newTestLimiter(), 500)()

		require.Len(t, admittedAt, 500)
		for index := range admittedAt[100:] {
			require.GreaterOrEqual(t, admittedAt[index+100].Sub(admittedAt[index]), time.Second)
		}
	})
}

func TestAcquire_AdmitsPlayersBeforeQueuedBackgroundWork(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newTestLimiter()
		waitForBackground := acquireConcurrently(WithPriority(t.Context(), Background), limiter, 100)
		synctest.Wait()

		playersAdmittedAt := acquireConcurrently(WithPriority(t.Context(), Player), limiter, 50)()

		const burst = 10
		require.True(t, waitForBackground()[burst].After(playersAdmittedAt[49]))
	})
}

func TestAcquire_WaitsOutAShortPause(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, pausedAt := newTestLimiter(), time.Now()
		limiter.Pause(2 * time.Second)

		require.NoError(t, limiter.Acquire(t.Context(), 1))
		require.Equal(t, 2*time.Second, time.Since(pausedAt))
	})
}

func TestAcquire_FailsDuringALongPause(t *testing.T) {
	limiter := newTestLimiter()
	limiter.Pause(time.Hour)

	require.ErrorIs(t, limiter.Acquire(t.Context(), 1), game.ErrUnavailable)
}

func TestAcquire_LimitsOneAddressButNotAnother(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newTestLimiter()
		require.NoError(t, limiter.Acquire(WithAddress(t.Context(), "first"), 1800))

		require.ErrorIs(t, limiter.Acquire(WithAddress(t.Context(), "first"), 1), game.ErrQuotaExhausted)
		require.NoError(t, limiter.Acquire(WithAddress(t.Context(), "second"), 1))
	})
}

func TestAcquire_LimitsOneAccountUntilTheNextHour(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, ctx := newTestLimiter(), WithAccount(t.Context(), 1)
		require.NoError(t, limiter.Acquire(ctx, 5400))

		require.ErrorIs(t, limiter.Acquire(ctx, 1), game.ErrQuotaExhausted)
		time.Sleep(time.Hour)
		require.NoError(t, limiter.Acquire(ctx, 1))
	})
}

func TestAcquire_DoesNotQueueAPlayerBehindAnotherCallersBacklog(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, queuedAt := newTestLimiter(), time.Now()
		waitForGuest := acquireConcurrently(WithAddress(t.Context(), "busy"), limiter, 1000)
		defer waitForGuest()
		synctest.Wait()

		require.NoError(t, limiter.Acquire(WithAccount(t.Context(), 1), 1))

		require.Less(t, time.Since(queuedAt), 200*time.Millisecond)
	})
}

func TestAcquire_HoldsBackRequestsThatWereQueuedBeforeAPause(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, pausedAt := newTestLimiter(), time.Now()
		waitForAdmissions := acquireConcurrently(WithPriority(t.Context(), Player), limiter, 50)
		synctest.Wait()

		limiter.Pause(2 * time.Second)

		const burst = 10
		require.GreaterOrEqual(t, waitForAdmissions()[burst].Sub(pausedAt), 2*time.Second)
	})
}

func TestAcquire_DoesNotChargeAnAccountForARefusedRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		store, ctx := &switchableStore{isSpent: true}, WithAccount(t.Context(), 1)
		limiter := NewLimiter(Limits{PerSecond: 100, PerHour: 36000}, store, time.Now)
		require.ErrorIs(t, limiter.Acquire(ctx, 5400), game.ErrQuotaExhausted)

		store.isSpent = false

		require.NoError(t, limiter.Acquire(ctx, 1))
	})
}
