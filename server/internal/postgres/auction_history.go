package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auction"
)

// historyDay is the span of one row of auction_price_history.
const historyDay = 24 * time.Hour

// appendPriceHistory copies the market's current prices into the history interval that contains takenAt.
func appendPriceHistory(ctx context.Context, tx pgx.Tx, marketID int32, takenAt time.Time) error {
	dayStart := takenAt.Truncate(historyDay)
	_, err := tx.Exec(ctx, `
		INSERT INTO auction_price_history AS history (market_id, item_id, pet_species_id, day_start, prices)
		SELECT market_id, item_id, pet_species_id, $2, array_fill(lowest_price, ARRAY[1], ARRAY[$3::integer])
		FROM auction_prices WHERE market_id = $1
		ON CONFLICT (market_id, item_id, pet_species_id, day_start) DO UPDATE SET prices[$3] = excluded.prices[$3]
		WHERE history.prices[$3] IS DISTINCT FROM excluded.prices[$3]`,
		marketID, dayStart, int(takenAt.Sub(dayStart)/auction.HistoryInterval))
	return err
}

// readPriceHistories returns the history of each key that has one. An item in two markets gets the lower price.
func readPriceHistories(
	ctx context.Context, pool *pgxpool.Pool, marketIDs []int32, keys []auction.ItemKey, since time.Time,
) (map[auction.ItemKey][]auction.PricePoint, error) {
	itemIDs, speciesIDs := splitItemKeys(keys)
	rows, _ := pool.Query(ctx, `
		SELECT item_id, pet_species_id, day_start + subscript * $4::interval AS interval_start, min(prices[subscript])
		FROM unnest($2::integer[], $3::integer[]) AS keys (item_id, pet_species_id)
		JOIN auction_price_history USING (item_id, pet_species_id)
		CROSS JOIN generate_subscripts(prices, 1) AS subscript
		WHERE market_id = ANY ($1) AND prices[subscript] IS NOT NULL AND day_start + subscript * $4::interval >= $5
		GROUP BY item_id, pet_species_id, interval_start
		ORDER BY interval_start`,
		marketIDs, itemIDs, speciesIDs, auction.HistoryInterval, since)

	histories := map[auction.ItemKey][]auction.PricePoint{}
	var key auction.ItemKey
	var intervalStart time.Time
	var price int64
	_, err := pgx.ForEachRow(rows, []any{&key.ItemID, &key.PetSpeciesID, &intervalStart, &price}, func() error {
		histories[key] = append(histories[key], auction.PricePoint{Time: intervalStart.UnixMilli(), PriceCopper: price})
		return nil
	})
	return histories, err
}
