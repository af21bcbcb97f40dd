package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

// auctionItemColumns and auctionItemJoins describe the rows of a relation named selected, for scanAuctionItem.
const (
	auctionItemColumns = `
		selected.item_id, selected.pet_species_id, coalesce(item.names ->> @locale, item.names ->> 'en_US'),
		item.quality, item.item_level, item.class_id, item.subclass_id,
		coalesce(price.kind = 'commodities', item.line = 'retail' AND item.is_stackable),
		price.lowest_price, coalesce(price.quantity_at_price, 0), coalesce(price.total_quantity, 0), price.cost_of_100,
		(extract(epoch FROM price.snapshot_at) * 1000)::bigint`
	auctionItemJoins = `
		JOIN auction_items AS item
			ON (item.item_id, item.pet_species_id, item.line) = (selected.item_id, selected.pet_species_id, @line)
		LEFT JOIN LATERAL (
			SELECT * FROM auction_prices JOIN auction_markets ON id = market_id
			WHERE market_id = ANY (@marketIDs) AND (item_id, pet_species_id) = (item.item_id, item.pet_species_id)
			ORDER BY lowest_price LIMIT 1
		) AS price ON true`
)

// The n-gram index narrows the names down, and strpos confirms each match. No operator here reads the query as a
// pattern or depends on a collation other than "C".
const searchAuctionItemsSQL = `
	WITH matches AS (
		SELECT item_id, pet_species_id,
			min(CASE WHEN folded_name = @query THEN 0 WHEN strpos(words, @words) > 0 THEN 1 ELSE 2 END) AS match_rank,
			min(folded_name) FILTER (WHERE locale = @locale) AS local_name, min(folded_name) AS any_name
		FROM auction_search_names
		WHERE (ngrams @> @localNgrams OR ngrams @> @englishNgrams)
			AND line = @line AND locale IN (@locale, 'en_US') AND strpos(folded_name, @query) > 0
		GROUP BY item_id, pet_species_id
	), selected AS (
		SELECT *, count(*) OVER () AS total_count, NOT EXISTS (
			SELECT FROM auction_prices
			WHERE market_id = ANY (@marketIDs) AND (item_id, pet_species_id) = (matches.item_id, matches.pet_species_id)
		) AS is_unlisted
		FROM matches
		ORDER BY match_rank, is_unlisted, local_name, any_name, item_id, pet_species_id
		OFFSET @offset LIMIT @limit
	)
	SELECT ` + auctionItemColumns + `, total_count FROM selected ` + auctionItemJoins + `
	ORDER BY match_rank, is_unlisted, local_name, any_name, selected.item_id, selected.pet_species_id`

// AuctionSearchStore implements auction.SearchStore.
type AuctionSearchStore struct {
	pool *pgxpool.Pool
}

// NewAuctionSearchStore returns an AuctionSearchStore.
func NewAuctionSearchStore(pool *pgxpool.Pool) *AuctionSearchStore {
	return &AuctionSearchStore{pool: pool}
}

// SearchItems returns a range of the items that match query, and the number of all matches. Exact names come first,
// then whole words, then other substrings. Within each, listed items come first, and then the order is by name.
func (s *AuctionSearchStore) SearchItems(
	ctx context.Context, scope auction.Scope, query auction.SearchText, offset, limit int,
) (items []auction.Item, totalCount int, err error) {
	rows, _ := s.pool.Query(ctx, searchAuctionItemsSQL, pgx.NamedArgs{
		"line": scope.Line, "locale": scope.Locale, "marketIDs": scope.MarketIDs,
		"query": query, "words": query.FormatWords(), "offset": offset, "limit": limit,
		"localNgrams":   query.HashNgrams(scope.Line, scope.Locale),
		"englishNgrams": query.HashNgrams(scope.Line, game.LocaleEnglish),
	})
	items, err = pgx.CollectRows(rows, func(row pgx.CollectableRow) (auction.Item, error) {
		return scanAuctionItem(row, &totalCount)
	})
	return items, totalCount, err
}

// ListItems returns the known items among keys, each once, with their prices since historySince.
func (s *AuctionSearchStore) ListItems(
	ctx context.Context, scope auction.Scope, keys []auction.ItemKey, historySince time.Time,
) ([]auction.ItemWithHistory, error) {
	histories, err := readPriceHistories(ctx, s.pool, scope.MarketIDs, keys, historySince)
	if err != nil {
		return nil, err
	}
	itemIDs, speciesIDs := splitItemKeys(keys)
	rows, _ := s.pool.Query(ctx, `
		WITH selected (item_id, pet_species_id) AS (
			SELECT DISTINCT * FROM unnest(@itemIDs::integer[], @speciesIDs::integer[])
		)
		SELECT `+auctionItemColumns+` FROM selected `+auctionItemJoins+`
		ORDER BY selected.item_id, selected.pet_species_id`,
		pgx.NamedArgs{
			"line": scope.Line, "locale": scope.Locale, "marketIDs": scope.MarketIDs,
			"itemIDs": itemIDs, "speciesIDs": speciesIDs,
		})
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (auction.ItemWithHistory, error) {
		item, err := scanAuctionItem(row)
		return auction.ItemWithHistory{Item: item, History: append([]auction.PricePoint{}, histories[item.ItemKey]...)}, err
	})
}

// scanAuctionItem reads auctionItemColumns, and any further columns into extraTargets.
func scanAuctionItem(row pgx.CollectableRow, extraTargets ...any) (item auction.Item, err error) {
	err = row.Scan(append([]any{
		&item.ItemID, &item.PetSpeciesID, &item.Name, &item.Quality, &item.Level, &item.ClassID, &item.SubclassID,
		&item.IsCommodity, &item.PriceCopper, &item.QuantityAtPrice, &item.Quantity, &item.CostOf100Copper,
		&item.SnapshotAt,
	}, extraTargets...)...)
	return item, err
}
