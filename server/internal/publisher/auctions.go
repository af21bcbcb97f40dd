package publisher

import (
	"context"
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
	}
	reducer, takenAt, err := c.fetchListings(ctx, req)
	if err != nil {
		return auction.Snapshot{}, err
	}

	// A house's commodities are a second list, published together with the first.
	if market.Kind == auction.KindHouse {
		req.path, req.ifModifiedSince = req.path+"/commodities", time.Time{}
		commodities, _, err := c.fetchListings(ctx, req)
		if err != nil {
			return auction.Snapshot{}, err
		}
		reducer.Merge(commodities)
	}
	return auction.Snapshot{TakenAt: takenAt, Prices: reducer.ListPrices()}, nil
}

func (c *Client) fetchListings(ctx context.Context, req request) (*auction.Reducer, time.Time, error) {
	var reducer *auction.Reducer
	response, err := c.fetchStream(ctx, req, func(body io.Reader) error {
		reducer = auction.NewReducer()
		return DecodeListings(body, reducer.Add)
	})
	return reducer, response.lastModified, err
}
