package quota

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/background"
	"ninefold/server/internal/game"
)

// joinRunningTask starts a task for first that ends with firstErr, and returns what second gets for the same key.
func joinRunningTask(first, second context.Context, firstErr error) (string, error) {
	tasks := background.NewGroup(slog.New(slog.DiscardHandler))
	defer tasks.WaitUntilIdle()
	go func() {
		_, _ = Share(first, tasks, "key", func(context.Context) (string, error) {
			time.Sleep(time.Second)
			return "first", firstErr
		})
	}()
	synctest.Wait()
	return Share(second, tasks, "key", func(context.Context) (string, error) { return "second", nil })
}

func TestShare_RunsOneTaskForTwoGuests(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual, err := joinRunningTask(WithAddress(t.Context(), "first"), WithAddress(t.Context(), "second"), nil)

		require.NoError(t, err)
		require.Equal(t, "first", actual)
	})
}

func TestShare_RunsASeparateTaskForAnotherPriority(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual, err := joinRunningTask(WithAddress(t.Context(), "first"), WithAccount(t.Context(), 1), nil)

		require.NoError(t, err)
		require.Equal(t, "second", actual)
	})
}

func TestShare_DoesNotPassOnAnotherCallersSpentShare(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual, err := joinRunningTask(WithAccount(t.Context(), 1), WithAccount(t.Context(), 2), game.ErrQuotaExhausted)

		require.NoError(t, err)
		require.Equal(t, "second", actual)
	})
}
