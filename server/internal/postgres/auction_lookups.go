package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

const claimUnnamedItemsSQL = `
	INSERT INTO auction_item_lookups (line, item_id, claimed_at, retry_at)
	SELECT @line, item_id, @now, @retryAt
	FROM auction_prices AS price JOIN auction_markets ON id = market_id
	WHERE (kind = 'house') = (@line::text = 'forever') AND pet_species_id = 0
		AND NOT EXISTS (SELECT FROM auction_items WHERE (item_id, pet_species_id, line) = (price.item_id, 0, @line))
		AND NOT EXISTS (SELECT FROM auction_item_lookups WHERE (line, item_id) = (@line, price.item_id) AND retry_at > @now)
	GROUP BY item_id
	ORDER BY sum(total_quantity) DESC
	LIMIT greatest(0, @count - (SELECT count(*) FROM auction_item_lookups WHERE line = @line AND claimed_at > @periodStart))
	ON CONFLICT (line, item_id) DO UPDATE SET claimed_at = excluded.claimed_at, retry_at = excluded.retry_at
	RETURNING item_id`

// ClaimUnnamedItems returns the ids of listed items that have no name, most units first, and records the claims.
func (s *AuctionCatalogStore) ClaimUnnamedItems(
	ctx context.Context, line game.Line, now time.Time, limits auction.LookupLimits,
) (itemIDs []int32, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// Callers take turns, so that each counts the claims of the others.
		_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('auction_item_lookups'), hashtext($1))`, line)
		if err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, claimUnnamedItemsSQL, pgx.NamedArgs{
			"line": line, "now": now, "retryAt": now.Add(limits.RetryDelay),
			"count": limits.Count, "periodStart": now.Add(-limits.Period),
		})
		itemIDs, err = pgx.CollectRows(rows, pgx.RowTo[int32])
		return err
	})
	return itemIDs, err
}

// ReleaseUnnamedItems lets itemIDs be claimed again at retryAt.
func (s *AuctionCatalogStore) ReleaseUnnamedItems(ctx context.Context, line game.Line, itemIDs []int32, retryAt time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE auction_item_lookups SET retry_at = $3 WHERE line = $1 AND item_id = ANY ($2)`,
		line, itemIDs, retryAt)
	return err
}
