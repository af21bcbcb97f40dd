// Package background runs work that outlives the request that started it.
package background

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"

	"golang.org/x/sync/singleflight"
)

// Group owns the server's background tasks and stops them at shutdown.
type Group struct {
	logger   *slog.Logger
	lifetime context.Context
	cancel   context.CancelFunc
	flights  singleflight.Group

	mutex        sync.Mutex
	becameIdle   *sync.Cond
	runningCount int
}

// NewGroup returns a Group that logs failed tasks to logger.
func NewGroup(logger *slog.Logger) *Group {
	group := &Group{logger: logger}
	group.lifetime, group.cancel = context.WithCancel(context.Background())
	group.becameIdle = sync.NewCond(&group.mutex)
	return group
}

// Go runs task in a goroutine and logs its error or panic. The task's context has the values of ctx, such as the
// quota priority, but is cancelled only by Close.
func (g *Group) Go(ctx context.Context, name string, task func(context.Context) error) {
	g.addRunning(1)
	go func() {
		defer g.addRunning(-1)
		if err := g.runDetached(ctx, task); err != nil && g.lifetime.Err() == nil {
			g.logger.ErrorContext(ctx, "background task failed", "task", name, "error", err)
		}
	}()
}

// Share runs task once for all concurrent callers with the same key and gives each the result, which they must not
// modify. A caller whose ctx ends stops waiting; the task continues for the others.
func Share[T any](ctx context.Context, group *Group, key string, task func(context.Context) (T, error)) (T, error) {
	results := group.flights.DoChan(key, func() (any, error) {
		group.addRunning(1)
		defer group.addRunning(-1)
		var value T
		err := group.runDetached(ctx, func(ctx context.Context) (err error) {
			value, err = task(ctx)
			return err
		})
		return value, err
	})
	select {
	case result := <-results:
		return result.Val.(T), result.Err
	case <-ctx.Done():
		var zero T
		return zero, ctx.Err()
	}
}

// WaitUntilIdle blocks until no task is running.
func (g *Group) WaitUntilIdle() {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	for g.runningCount > 0 {
		g.becameIdle.Wait()
	}
}

// Close cancels every task and waits for them to return.
func (g *Group) Close() {
	g.cancel()
	g.WaitUntilIdle()
}

func (g *Group) addRunning(delta int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.runningCount += delta
	if g.runningCount == 0 {
		g.becameIdle.Broadcast()
	}
}

func (g *Group) runDetached(ctx context.Context, task func(context.Context) error) (err error) {
	if err := g.lifetime.Err(); err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	defer cancel()
	defer context.AfterFunc(g.lifetime, cancel)()
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	return task(ctx)
}
