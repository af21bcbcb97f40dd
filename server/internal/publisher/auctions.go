package publisher

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

const (
	// commoditiesCost is the publisher's charge for a region's commodities, even when it answers 304.
	commoditiesCost = 25
	// The largest snapshot is about 40 MB.
	snapshotMaxBytes = 256 << 20
	snapshotTimeout  = time.Minute
	// maxListLag is the longest recorded gap between two snapshots. A list that lags more is not being updated.
	maxListLag = 2 * time.Hour
)

// FetchSnapshot streams and reduces the listings of market. It returns game.ErrNotModified when the market has no
// snapshot newer than since.
func (c *Client) FetchSnapshot(ctx context.Context, market auction.Market, since time.Time) (auction.Snapshot, error) {
	req := request{
		region: market.Region, namespace: namespaceDynamic, ifModifiedSince: since,
		maxBytes: snapshotMaxBytes, timeout: snapshotTimeout,
	}
	switch market.Kind {
	case auction.KindCommodities:
		req.path, req.cost = "/data/wow/auctions/commodities", commoditiesCost
	case auction.KindRealm:
		req.path = fmt.Sprintf("/data/wow/connected-realm/%d/auctions", market.PublisherID)
	case auction.KindHouse:
		req.namespace = namespaceDynamic.forLine(game.LineForever)
		req.path = fmt.Sprintf("/data/wow/ruleset/%d/auctions/%d", market.RulesetID, market.PublisherID)
		return c.fetchHouseSnapshot(ctx, req)
	}
	reducer, takenAt, err := c.fetchListings(ctx, req)
	if err != nil {
		return auction.Snapshot{}, err
	}
	return auction.Snapshot{TakenAt: takenAt, Prices: reducer.ListPrices()}, nil
}

// fetchHouseSnapshot joins the two lists of a Forever house when either has changed.
func (c *Client) fetchHouseSnapshot(ctx context.Context, itemsRequest request) (auction.Snapshot, error) {
	commoditiesRequest := itemsRequest
	commoditiesRequest.path += "/commodities"
	snapshot, err := c.fetchListPair(ctx, itemsRequest, commoditiesRequest)
	if errors.Is(err, game.ErrNotModified) {
		return c.fetchListPair(ctx, commoditiesRequest, itemsRequest)
	}
	return snapshot, err
}

// fetchListPair joins two lists if the first has changed.
func (c *Client) fetchListPair(ctx context.Context, first, second request) (auction.Snapshot, error) {
	reducer, firstTime, err := c.fetchListings(ctx, first)
	if err != nil {
		return auction.Snapshot{}, err
	}
	second.ifModifiedSince = time.Time{}
	secondReducer, secondTime, err := c.fetchListings(ctx, second)
	if err != nil {
		return auction.Snapshot{}, err
	}
	reducer.Merge(secondReducer)
	return auction.Snapshot{TakenAt: selectSnapshotTime(firstTime, secondTime), Prices: reducer.ListPrices()}, nil
}

// selectSnapshotTime returns the older of two lists' times, so that a house that was read between the updates of its
// lists stays due. It ignores a list that lags by more than maxListLag.
func selectSnapshotTime(older, newer time.Time) time.Time {
	if older.After(newer) {
		older, newer = newer, older
	}
	if newer.Sub(older) > maxListLag {
		return newer
	}
	return older
}

func (c *Client) fetchListings(ctx context.Context, req request) (*auction.Reducer, time.Time, error) {
	var reducer *auction.Reducer
	response, err := c.fetchStream(ctx, req, func(body io.Reader) error {
		reducer = auction.NewReducer()
		return DecodeListings(body, reducer.Add)
	})
	return reducer, response.lastModified, err
}
