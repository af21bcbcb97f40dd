// Package quota keeps publisher requests inside the per-second and hourly limits that all our users share.
package quota

import (
	"context"
	"fmt"
	"sync"
	"time"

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
	usageByCaller map[caller]int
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
	if !l.chargeCaller(source, cost) {
		return game.ErrQuotaExhausted
	}
	isAccepted, err := l.store.ApplyCharge(ctx, l.buildCharge(source.priority, cost))
	if err != nil {
		return fmt.Errorf("charge the hourly budget: %w", err)
	}
	if !isAccepted {
		return game.ErrQuotaExhausted
	}
	if source.priority == Background {
		return l.waitForIdleToken(ctx)
	}
	if err := l.perSecond.Wait(ctx); err != nil {
		return fmt.Errorf("%w: %w", game.ErrUnavailable, err)
	}
	return nil
}

// Pause holds back every request for duration, as a Retry-After header asks.
func (l *Limiter) Pause(duration time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if until := time.Now().Add(duration); until.After(l.pausedUntil) {
		l.pausedUntil = until
	}
}

func (l *Limiter) waitForPause(ctx context.Context) error {
	l.mutex.Lock()
	remaining := time.Until(l.pausedUntil)
	l.mutex.Unlock()
	switch {
	case remaining <= 0:
		return nil
	case remaining > maxPauseWait:
		return fmt.Errorf("%w: paused for %s by Retry-After", game.ErrUnavailable, remaining.Round(time.Second))
	default:
		return sleep(ctx, remaining)
	}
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

func (l *Limiter) chargeCaller(source caller, cost int) bool {
	if source.key == "" {
		return true
	}
	share := accountShare
	if source.priority == Guest {
		share = addressShare
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if hour := l.now().Truncate(time.Hour); !hour.Equal(l.callerHour) {
		l.callerHour, l.usageByCaller = hour, map[caller]int{}
	}
	if l.usageByCaller[source]+cost > max(l.getShare(share), minimumCallerLimit) {
		return false
	}
	l.usageByCaller[source] += cost
	return true
}

func (l *Limiter) getShare(share float64) int {
	return int(float64(l.limits.PerHour) * share)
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
