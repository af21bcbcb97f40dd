// Package quota keeps publisher requests inside the per-second and hourly limits that all our users share.
package quota

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"ninefold/server/internal/game"
)

const (
	// guestShare is the part of the hourly budget that all guests together may use.
	guestShare = 0.25
	// A single client address or account may use these parts of the hourly budget on one instance.
	addressShare = 0.05
	accountShare = 0.15
	// minimumCallerLimit keeps a small budget usable for one large roster.
	minimumCallerLimit = 1000
	// maxPauseWait is the longest pause that a request sits out instead of failing.
	maxPauseWait = 5 * time.Second
)

// Limits configures a Limiter.
type Limits struct {
	// PerSecond applies to this instance; instances divide the publisher's limit between them.
	PerSecond int
	// PerHour applies to all instances together.
	PerHour int
	// BackgroundShare is the part of PerHour at which background work stops.
	BackgroundShare float64
}

// Charge asks to spend Cost from the hour that ends At. It succeeds only if usage stays within both limits.
type Charge struct {
	At            time.Time
	Priority      Priority
	Cost          int
	TotalLimit    int
	PriorityLimit int
}

// Store counts the hourly usage of all instances.
type Store interface {
	ApplyCharge(ctx context.Context, charge Charge) (isAccepted bool, err error)
}

// Limiter admits publisher requests.
type Limiter struct {
	limits    Limits
	store     Store
	now       func() time.Time
	perSecond *rate.Limiter

	mutex         sync.Mutex
	pausedUntil   time.Time
	callerHour    time.Time
	stateByCaller map[caller]*callerState
}

// callerState is what one caller has used on this instance in one clock hour.
type callerState struct {
	usage atomic.Int64
	// queueSlots bounds the caller's part of the per-second queue, so that its backlog does not delay other callers.
	queueSlots *semaphore.Weighted
}

// NewLimiter returns a Limiter.
func NewLimiter(limits Limits, store Store, now func() time.Time) *Limiter {
	// One second holds at most the burst plus the refill, so the two add up to PerSecond.
	burst := max(limits.PerSecond/10, 1)
	refill := max(limits.PerSecond-burst, 1)
	return &Limiter{limits: limits, store: store, now: now, perSecond: rate.NewLimiter(rate.Limit(refill), burst)}
}

// Acquire charges cost to the hourly budget and blocks until one request may be sent.
// It returns game.ErrQuotaExhausted when the share of the caller in ctx is spent.
func (l *Limiter) Acquire(ctx context.Context, cost int) error {
	if err := l.waitForPause(ctx); err != nil {
		return err
	}
	source := getCaller(ctx)
	state := l.getCallerState(source)
	if err := l.applyCharge(ctx, source, state, cost); err != nil {
		return err
	}
	for {
		if err := l.waitForToken(ctx, source.priority, state); err != nil {
			return fmt.Errorf("%w: %w", game.ErrUnavailable, err)
		}
		if l.getRemainingPause() <= 0 {
			return nil
		}
		// A pause began while the request was queued. It queues again, so that the pause does not end in a burst.
		if err := l.waitForPause(ctx); err != nil {
			return err
		}
	}
}

// Pause holds back every request for duration, as a Retry-After header asks.
func (l *Limiter) Pause(duration time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if until := time.Now().Add(duration); until.After(l.pausedUntil) {
		l.pausedUntil = until
	}
}

func (l *Limiter) getRemainingPause() time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return time.Until(l.pausedUntil)
}

func (l *Limiter) waitForPause(ctx context.Context) error {
	switch remaining := l.getRemainingPause(); {
	case remaining <= 0:
		return nil
	case remaining > maxPauseWait:
		return fmt.Errorf("%w: paused for %s by Retry-After", game.ErrUnavailable, remaining.Round(time.Second))
	default:
		return sleep(ctx, remaining)
	}
}

// applyCharge adds cost to the usage of source and to the shared budget. A refused charge counts for neither.
func (l *Limiter) applyCharge(ctx context.Context, source caller, state *callerState, cost int) (err error) {
	usage := state.usage.Add(int64(cost))
	defer func() {
		if err != nil {
			state.usage.Add(-int64(cost))
		}
	}()
	if source.key != "" && usage > int64(l.getCallerLimit(source.priority)) {
		return game.ErrQuotaExhausted
	}
	isAccepted, err := l.store.ApplyCharge(ctx, l.buildCharge(source.priority, cost))
	if err != nil {
		return fmt.Errorf("charge the hourly budget: %w", err)
	}
	if !isAccepted {
		return game.ErrQuotaExhausted
	}
	return nil
}

func (l *Limiter) buildCharge(priority Priority, cost int) Charge {
	charge := Charge{
		At: l.now(), Priority: priority, Cost: cost, TotalLimit: l.limits.PerHour, PriorityLimit: l.limits.PerHour,
	}
	switch priority {
	case Guest:
		charge.PriorityLimit = l.getShare(guestShare)
	case Background:
		charge.TotalLimit = l.getShare(l.limits.BackgroundShare)
	}
	return charge
}

func (l *Limiter) getCallerState(source caller) *callerState {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if hour := l.now().Truncate(time.Hour); !hour.Equal(l.callerHour) {
		l.callerHour, l.stateByCaller = hour, map[caller]*callerState{}
	}
	if l.stateByCaller[source] == nil {
		l.stateByCaller[source] = &callerState{queueSlots: semaphore.NewWeighted(int64(l.perSecond.Burst()))}
	}
	return l.stateByCaller[source]
}

func (l *Limiter) getCallerLimit(priority Priority) int {
	if priority == Guest {
		return max(l.getShare(addressShare), minimumCallerLimit)
	}
	return max(l.getShare(accountShare), minimumCallerLimit)
}

func (l *Limiter) getShare(share float64) int {
	return int(float64(l.limits.PerHour) * share)
}

func (l *Limiter) waitForToken(ctx context.Context, priority Priority, state *callerState) error {
	if priority == Background {
		return l.waitForIdleToken(ctx)
	}
	if err := state.queueSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer state.queueSlots.Release(1)
	return l.perSecond.Wait(ctx)
}

// waitForIdleToken never reserves a token, so it succeeds only while no player or guest is queued for one.
func (l *Limiter) waitForIdleToken(ctx context.Context) error {
	refillInterval := time.Duration(float64(time.Second) / float64(l.perSecond.Limit()))
	for !l.perSecond.Allow() {
		if err := sleep(ctx, refillInterval); err != nil {
			return err
		}
	}
	return nil
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
