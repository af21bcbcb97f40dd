package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auction"
)

// marketUseResolution is the age at which a request rewrites a market's used_at. Most searches write nothing.
const marketUseResolution = time.Hour

const marketStateColumns = `id, region, kind, publisher_id, ruleset_id, next_check_at, checked_at, snapshot_at, has_failed`

// AuctionMarketStore implements auction.MarketStore.
type AuctionMarketStore struct {
	pool *pgxpool.Pool
}

// NewAuctionMarketStore returns an AuctionMarketStore.
func NewAuctionMarketStore(pool *pgxpool.Pool) *AuctionMarketStore {
	return &AuctionMarketStore{pool: pool}
}

// TrackMarket records that market is in use at now, creating it if needed.
func (s *AuctionMarketStore) TrackMarket(
	ctx context.Context, market auction.Market, now time.Time,
) (auction.MarketState, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT `+marketStateColumns+` FROM auction_markets
		WHERE region = $1 AND kind = $2 AND publisher_id = $3 AND ruleset_id = $4 AND used_at > $5`,
		market.Region, market.Kind, market.PublisherID, market.RulesetID, now.Add(-marketUseResolution))
	state, err := pgx.CollectExactlyOneRow(rows, scanMarketState)
	if !errors.Is(err, pgx.ErrNoRows) {
		return state, err
	}
	rows, _ = s.pool.Query(ctx, `
		INSERT INTO auction_markets (region, kind, publisher_id, ruleset_id, used_at, next_check_at)
		VALUES ($1, $2, $3, $4, $5, $5)
		ON CONFLICT (region, kind, publisher_id, ruleset_id) DO UPDATE SET used_at = $5
		RETURNING `+marketStateColumns,
		market.Region, market.Kind, market.PublisherID, market.RulesetID, now)
	return pgx.CollectExactlyOneRow(rows, scanMarketState)
}

// ListDueMarkets returns the markets used since usedSince whose check is due at now, most overdue first.
func (s *AuctionMarketStore) ListDueMarkets(ctx context.Context, now, usedSince time.Time) ([]auction.MarketState, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT `+marketStateColumns+` FROM auction_markets
		WHERE next_check_at <= $1 AND used_at >= $2 ORDER BY next_check_at`, now, usedSince)
	return pgx.CollectRows(rows, scanMarketState)
}

// ClaimMarket succeeds for one caller when the market is due, and postpones its next check to until.
func (s *AuctionMarketStore) ClaimMarket(
	ctx context.Context, marketID int32, now, until time.Time,
) (auction.MarketState, bool, error) {
	rows, _ := s.pool.Query(ctx, `
		UPDATE auction_markets SET next_check_at = $3 WHERE id = $1 AND next_check_at <= $2
		RETURNING `+marketStateColumns, marketID, now, until)
	state, err := pgx.CollectExactlyOneRow(rows, scanMarketState)
	if errors.Is(err, pgx.ErrNoRows) {
		return state, false, nil
	}
	return state, err == nil, err
}

// ReplacePrices stores snapshot and adds it to the history in one transaction.
func (s *AuctionMarketStore) ReplacePrices(ctx context.Context, marketID int32, snapshot auction.Snapshot) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The lock orders the writers of one market. It does not block the update of used_at by a search.
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('auction_prices'), $1)`, marketID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM auction_prices WHERE market_id = $1`, marketID); err != nil {
			return err
		}
		if err := copyAuctionPrices(ctx, tx, marketID, snapshot.Prices); err != nil {
			return err
		}
		if err := appendPriceHistory(ctx, tx, marketID, snapshot.TakenAt); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE auction_markets SET snapshot_at = $2 WHERE id = $1`, marketID, snapshot.TakenAt)
		return err
	})
}

// RecordMarketCheck records that the stored prices were the publisher's latest at now.
func (s *AuctionMarketStore) RecordMarketCheck(ctx context.Context, marketID int32, now, nextCheckAt time.Time) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE auction_markets SET checked_at = $2, next_check_at = $3, has_failed = false WHERE id = $1`,
		marketID, now, nextCheckAt)
	return err
}

// RecordMarketFailure records a failed check and leaves the prices as they are.
func (s *AuctionMarketStore) RecordMarketFailure(ctx context.Context, marketID int32, nextCheckAt time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE auction_markets SET next_check_at = $2, has_failed = true WHERE id = $1`,
		marketID, nextCheckAt)
	return err
}

// DeleteMarketData deletes the history before cutoff, and the markets that were last used or checked before it.
func (s *AuctionMarketStore) DeleteMarketData(ctx context.Context, cutoff time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM auction_markets WHERE least(used_at, checked_at) < $1`, cutoff)
	batch.Queue(`DELETE FROM auction_prices WHERE market_id NOT IN (SELECT id FROM auction_markets)`)
	batch.Queue(`
		DELETE FROM auction_price_history WHERE day_start < $1 OR market_id NOT IN (SELECT id FROM auction_markets)`,
		cutoff.Truncate(historyDay))
	return s.pool.SendBatch(ctx, batch).Close()
}

func scanMarketState(row pgx.CollectableRow) (state auction.MarketState, err error) {
	err = row.Scan(&state.ID, &state.Region, &state.Kind, &state.PublisherID, &state.RulesetID, &state.NextCheckAt,
		(*zeronull.Timestamptz)(&state.CheckedAt), (*zeronull.Timestamptz)(&state.SnapshotAt), &state.HasFailed)
	return state, err
}

func copyAuctionPrices(ctx context.Context, tx pgx.Tx, marketID int32, prices []auction.Price) error {
	columns := []string{
		"market_id", "item_id", "pet_species_id", "lowest_price", "quantity_at_price", "total_quantity", "cost_of_100",
	}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"auction_prices"}, columns,
		pgx.CopyFromSlice(len(prices), func(index int) ([]any, error) {
			price := prices[index]
			return []any{
				marketID, price.Key.ItemID, price.Key.PetSpeciesID,
				price.Lowest, price.QuantityAtPrice, price.TotalQuantity, price.CostOf100,
			}, nil
		}))
	return err
}
