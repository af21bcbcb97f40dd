// Package cache keeps public game data in the database. A read answers from it at once and refreshes behind.
package cache

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"ninefold/server/internal/background"
	"ninefold/server/internal/game"
	"ninefold/server/internal/metrics"
	"ninefold/server/internal/quota"
)

const (
	// NotFoundMaxAge is how long a 404 is remembered.
	NotFoundMaxAge = time.Hour
	// refreshRetryInterval separates refresh attempts for one entry, across all instances.
	refreshRetryInterval = 30 * time.Second
)

var errWaitTimeout = fmt.Errorf("%w: the missing entry was not fetched within maxWait", game.ErrUnavailable)

// Key identifies an entry.
type Key struct {
	// Name is unique to the kind of value and its id, such as "affix/10". Add a version when the value's type changes.
	Name   string
	Region game.Region
	// Locale is empty for a value without text.
	Locale game.Locale
}

// Entry is a cached value and the time when the publisher returned it.
type Entry[T any] struct {
	Value     T
	FetchedAt time.Time
}

// Record is an entry as stored. A nil Value records a 404.
type Record struct {
	Value     []byte
	Build     string
	FetchedAt time.Time
}

// Store persists records.
type Store interface {
	// FindRecord returns the record of key, or nil, and the current build of buildLine, or "".
	FindRecord(ctx context.Context, key Key, buildLine game.Line) (record *Record, currentBuild string, err error)
	SaveRecord(ctx context.Context, key Key, record Record) error
	// ClaimRefresh succeeds for one caller, and again only from nextAttempt on.
	ClaimRefresh(ctx context.Context, key Key, now, nextAttempt time.Time) (isClaimed bool, err error)
	// ScheduleRefresh replaces the nextAttempt of a claim.
	ScheduleRefresh(ctx context.Context, key Key, nextAttempt time.Time) error
}

// Cache is the shared state of Load and Find.
type Cache struct {
	store   Store
	tasks   *background.Group
	metrics *metrics.Metrics
	now     func() time.Time
	// timedOutAtByKey maps a Key to the time at which a read last exceeded its Policy.maxWait.
	timedOutAtByKey sync.Map
}

// New returns a Cache.
func New(store Store, tasks *background.Group, metrics *metrics.Metrics, now func() time.Time) *Cache {
	return &Cache{store: store, tasks: tasks, metrics: metrics, now: now}
}

// Load returns the entry of key. A stale entry is returned as it is while fetch replaces it in the background; a
// failed fetch leaves it in place. Only a missing entry waits for fetch, which concurrent callers share.
// game.ErrNotFound from fetch is cached too, but never replaces a value.
func Load[T any](
	ctx context.Context, c *Cache, key Key, policy Policy, fetch func(context.Context) (T, error),
) (Entry[T], error) {
	fetchValue := func(ctx context.Context) (any, error) { return fetch(ctx) }
	record, err := c.loadRecord(ctx, key, policy, fetchValue)
	if err != nil {
		return Entry[T]{}, fmt.Errorf("load %s: %w", key.Name, err)
	}
	return decodeRecord[T](record)
}

// Find returns the stored entry of key, however stale, without fetching. It returns game.ErrNotFound for none.
func Find[T any](ctx context.Context, c *Cache, key Key) (Entry[T], error) {
	record, _, err := c.findRetainedRecord(ctx, key, Policy{})
	if err != nil {
		return Entry[T]{}, err
	}
	return decodeRecord[T](record)
}

type fetchFunc func(context.Context) (any, error)

func (c *Cache) loadRecord(ctx context.Context, key Key, policy Policy, fetch fetchFunc) (*Record, error) {
	record, build, err := c.findRetainedRecord(ctx, key, policy)
	switch {
	case err != nil:
		return nil, err
	case record == nil:
		c.metrics.CacheReads.WithLabelValues("miss").Inc()
		return c.waitForRecord(ctx, key, policy, build, fetch)
	case c.isStale(record, policy, build):
		c.metrics.CacheReads.WithLabelValues("stale").Inc()
		c.tasks.Go(ctx, "refresh "+key.Name, func(ctx context.Context) error {
			return c.refreshRecord(ctx, key, record, build, fetch)
		})
	default:
		c.metrics.CacheReads.WithLabelValues("hit").Inc()
	}
	return record, nil
}

// waitForRecord is createRecord within policy.maxWait.
func (c *Cache) waitForRecord(ctx context.Context, key Key, policy Policy, build string, fetch fetchFunc) (*Record, error) {
	if policy.maxWait == 0 {
		return c.createRecord(ctx, key, policy, build, fetch)
	}
	if timedOutAt, found := c.timedOutAtByKey.Load(key); found && c.now().Sub(timedOutAt.(time.Time)) < refreshRetryInterval {
		return nil, errWaitTimeout
	}
	ctx, cancel := context.WithTimeoutCause(ctx, policy.maxWait, errWaitTimeout)
	defer cancel()
	record, err := c.createRecord(ctx, key, policy, build, fetch)
	if err != nil && errors.Is(context.Cause(ctx), errWaitTimeout) {
		c.timedOutAtByKey.Store(key, c.now())
		return nil, errWaitTimeout
	}
	return record, err
}

func (c *Cache) createRecord(ctx context.Context, key Key, policy Policy, build string, fetch fetchFunc) (*Record, error) {
	return quota.Share(ctx, c.tasks, fmt.Sprint("cache ", key), func(ctx context.Context) (*Record, error) {
		// Another caller can have stored the record since the read above.
		if record, _, err := c.findRetainedRecord(ctx, key, policy); record != nil || err != nil {
			return record, err
		}
		record, err := c.fetchRecord(ctx, build, fetch)
		if err != nil {
			return nil, err
		}
		return &record, c.store.SaveRecord(ctx, key, record)
	})
}

func (c *Cache) findRetainedRecord(ctx context.Context, key Key, policy Policy) (*Record, string, error) {
	record, build, err := c.store.FindRecord(ctx, key, policy.buildLine)
	if record != nil && c.now().Sub(record.FetchedAt) >= game.Retention {
		record = nil
	}
	return record, build, err
}

func (c *Cache) isStale(record *Record, policy Policy, currentBuild string) bool {
	maxAge := policy.maxAge
	if record.Value == nil {
		maxAge = min(maxAge, policy.notFoundMaxAge)
	}
	return record.Build != currentBuild || c.now().Sub(record.FetchedAt) >= maxAge
}

func (c *Cache) refreshRecord(ctx context.Context, key Key, stale *Record, build string, fetch fetchFunc) error {
	now := c.now()
	isClaimed, err := c.store.ClaimRefresh(ctx, key, now, now.Add(refreshRetryInterval))
	if !isClaimed {
		return err
	}
	record, err := c.fetchRecord(ctx, build, fetch)
	switch {
	case errors.Is(err, game.ErrQuotaExhausted):
		// The next reader can have a share left.
		return c.store.ScheduleRefresh(ctx, key, now)
	case err != nil:
		return err
	case record.Value == nil && stale.Value != nil:
		// A 404 can be temporary. Retention removes a value that is gone for good.
		return c.store.ScheduleRefresh(ctx, key, now.Add(NotFoundMaxAge))
	default:
		return c.store.SaveRecord(ctx, key, record)
	}
}

func (c *Cache) fetchRecord(ctx context.Context, build string, fetch fetchFunc) (Record, error) {
	value, err := fetch(ctx)
	record := Record{Build: build, FetchedAt: c.now()}
	if errors.Is(err, game.ErrNotFound) {
		return record, nil
	}
	if err != nil {
		return Record{}, err
	}
	record.Value, err = json.Marshal(value)
	return record, err
}

func decodeRecord[T any](record *Record) (Entry[T], error) {
	if record == nil || record.Value == nil {
		return Entry[T]{}, game.ErrNotFound
	}
	entry := Entry[T]{FetchedAt: record.FetchedAt}
	err := json.Unmarshal(record.Value, &entry.Value)
	return entry, err
}
