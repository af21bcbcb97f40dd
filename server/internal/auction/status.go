package auction

import "time"

// LoadStatus says whether a search can rely on prices or on item names.
type LoadStatus string

// The values of LoadStatus. A failed load is tried again without a request.
const (
	StatusReady   LoadStatus = "ready"
	StatusLoading LoadStatus = "loading"
	StatusFailed  LoadStatus = "failed"
)

// Status describes the data behind a response. The contract documents its fields.
type Status struct {
	Prices           LoadStatus `json:"prices"`
	SnapshotAt       *int64     `json:"snapshotAt"`
	Catalog          LoadStatus `json:"catalog"`
	CatalogItemCount int        `json:"catalogItemCount"`
}

func calculateStatus(markets []MarketState, catalogs []CatalogState, now time.Time) Status {
	status := Status{Prices: StatusReady, Catalog: StatusReady}
	for _, market := range markets {
		if now.Sub(market.CheckedAt) > currentPriceMaxAge {
			status.Prices = degradeStatus(status.Prices, market.HasFailed)
		}
		snapshotAt := market.SnapshotAt.UnixMilli()
		if !market.SnapshotAt.IsZero() && (status.SnapshotAt == nil || snapshotAt < *status.SnapshotAt) {
			status.SnapshotAt = &snapshotAt
		}
	}
	for _, catalog := range catalogs {
		if !catalog.IsComplete {
			status.Catalog = degradeStatus(status.Catalog, catalog.HasFailed)
		}
		status.CatalogItemCount += catalog.ItemCount
	}
	return status
}

// degradeStatus returns the status of a whole with one more part that is not ready. Loading outranks failed, so that
// the app keeps asking while any part makes progress.
func degradeStatus(status LoadStatus, hasFailed bool) LoadStatus {
	if hasFailed && status != StatusLoading {
		return StatusFailed
	}
	return StatusLoading
}
