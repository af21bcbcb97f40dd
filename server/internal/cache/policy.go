package cache

import (
	"time"

	"ninefold/server/internal/game"
)

// staticMaxAge refreshes static data well inside game.Retention even when the game build does not change.
const staticMaxAge = 7 * 24 * time.Hour

// Policy says when an entry is stale, and how long a read waits for a missing one.
type Policy struct {
	maxAge         time.Duration
	notFoundMaxAge time.Duration
	// buildLine is the game line whose build the entry belongs to, or empty for dynamic data.
	buildLine game.Line
	// maxWait is 0 for no limit.
	maxWait time.Duration
}

// Dynamic is the policy of data that is stale after maxAge.
func Dynamic(maxAge time.Duration) Policy {
	return Policy{maxAge: maxAge, notFoundMaxAge: NotFoundMaxAge}
}

// Static is the policy of data that is stale when the game build of line changes.
func Static(line game.Line) Policy {
	return Policy{maxAge: staticMaxAge, notFoundMaxAge: NotFoundMaxAge, buildLine: line}
}

// WithNotFoundMaxAge shortens how long a 404 is remembered, for data that is about to appear.
func (p Policy) WithNotFoundMaxAge(maxAge time.Duration) Policy {
	p.notFoundMaxAge = maxAge
	return p
}

// WithMaxWait limits the wait for a missing entry, for a reader that has a fallback. After a timeout the fetch
// continues, and for refreshRetryInterval such reads return game.ErrUnavailable at once while the entry is missing.
func (p Policy) WithMaxWait(maxWait time.Duration) Policy {
	p.maxWait = maxWait
	return p
}
