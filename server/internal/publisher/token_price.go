package publisher

import (
	"context"

	"ninefold/server/internal/game"
	"ninefold/server/internal/tokenprice"
)

type tokenIndexJSON struct {
	Price                int64 `json:"price"`
	LastUpdatedTimestamp int64 `json:"last_updated_timestamp"`
}

// FetchTokenPrice implements tokenprice.Source. A field that the publisher omits is 0.
func (c *Client) FetchTokenPrice(ctx context.Context, region game.Region) (tokenprice.Snapshot, error) {
	var body tokenIndexJSON
	err := c.fetchJSON(ctx, request{region: region, namespace: namespaceDynamic, path: "/data/wow/token/index"}, &body)
	return tokenprice.Snapshot{Region: region, PriceCopper: body.Price, UpdatedAt: body.LastUpdatedTimestamp}, err
}
