// Package tokenprice polls the WoW Token's price and keeps its history.
package tokenprice

import (
	"context"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// maxClockSkew is how far a publisher timestamp may be ahead of the server's clock. A later one is rejected, because
// every correct timestamp after it would count as older.
const maxClockSkew = time.Hour

// ErrUnknown means that no price is stored for the region.
var ErrUnknown = problem.New(problem.NotFound, "token_price_unknown", "no token price is known for the region")

// Snapshot is a region's price at one time. UpdatedAt is the publisher's timestamp in epoch milliseconds.
type Snapshot struct {
	Region      game.Region `json:"region"`
	PriceCopper int64       `json:"priceCopper"`
	UpdatedAt   int64       `json:"updatedAt"`
}

// IsValid reports whether the snapshot has a positive price and a timestamp that is plausible at now.
func (s Snapshot) IsValid(now time.Time) bool {
	return s.PriceCopper > 0 &&
		s.UpdatedAt >= now.Add(-game.Retention).UnixMilli() &&
		s.UpdatedAt <= now.Add(maxClockSkew).UnixMilli()
}

// Source reads prices from the publisher.
type Source interface {
	FetchTokenPrice(ctx context.Context, region game.Region) (Snapshot, error)
}

// Store keeps the prices.
type Store interface {
	// RecordPrice stores snapshot if it is newer than the region's latest one, and reports whether it was. The same
	// transaction triggers the alerts that the change crosses and writes their outbox rows.
	RecordPrice(ctx context.Context, snapshot Snapshot, now time.Time) (bool, error)
	// FindLatestPrice returns ErrUnknown when the region has no price.
	FindLatestPrice(ctx context.Context, region game.Region) (Snapshot, error)
	ListPrices(ctx context.Context, region game.Region, after time.Time) ([]Snapshot, error)
	DeletePricesBefore(ctx context.Context, cutoff time.Time) error
}
