package quota

import (
	"context"
	"strconv"
)

// Priority is the class of work that a publisher request serves.
type Priority string

// The priorities. A context without one counts as Background.
const (
	// Player is a signed-in player who is waiting. It may use the whole hourly budget.
	Player Priority = "player"
	// Guest is an unauthenticated request. Guests together may use guestShare of the budget.
	Guest Priority = "guest"
	// Background is scheduled work. It yields to the others and stops at Limits.BackgroundShare.
	Background Priority = "background"
)

type caller struct {
	priority Priority
	key      string
}

type callerContextKey struct{}

// WithPriority returns a context whose publisher requests have priority and are charged to no single caller.
func WithPriority(ctx context.Context, priority Priority) context.Context {
	return context.WithValue(ctx, callerContextKey{}, caller{priority: priority})
}

// WithAccount returns a context whose publisher requests have Player priority and are charged to accountID.
func WithAccount(ctx context.Context, accountID int64) context.Context {
	return context.WithValue(ctx, callerContextKey{}, caller{priority: Player, key: strconv.FormatInt(accountID, 10)})
}

// WithAddress returns a context whose publisher requests have Guest priority and are charged to address.
func WithAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, callerContextKey{}, caller{priority: Guest, key: address})
}

func getCaller(ctx context.Context) caller {
	if value, ok := ctx.Value(callerContextKey{}).(caller); ok {
		return value
	}
	return caller{priority: Background}
}
