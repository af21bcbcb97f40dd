package quota

import (
	"context"
	"errors"
	"fmt"

	"ninefold/server/internal/background"
	"ninefold/server/internal/game"
)

// Share is background.Share for a task that spends quota, which the caller that starts the task pays for.
// Only callers of one priority share a task, so that a player never waits at the priority of a guest or a job.
func Share[T any](
	ctx context.Context, tasks *background.Group, key string, task func(context.Context) (T, error),
) (T, error) {
	type result struct {
		value T
		payer caller
	}
	source := getCaller(ctx)
	shared, err := background.Share(ctx, tasks, fmt.Sprintln(key, source.priority),
		func(ctx context.Context) (result, error) {
			value, err := task(ctx)
			return result{value: value, payer: source}, err
		})
	if errors.Is(err, game.ErrQuotaExhausted) && shared.payer != source {
		// Another caller's spent share says nothing about this one's.
		return background.Share(ctx, tasks, fmt.Sprintln(key, source), task)
	}
	return shared.value, err
}
