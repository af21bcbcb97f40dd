package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

// AuctionCatalogStore implements auction.CatalogStore.
type AuctionCatalogStore struct {
	pool *pgxpool.Pool
}

// NewAuctionCatalogStore returns an AuctionCatalogStore.
func NewAuctionCatalogStore(pool *pgxpool.Pool) *AuctionCatalogStore {
	return &AuctionCatalogStore{pool: pool}
}

// ListCatalogs returns the states of catalogs, in the same order.
func (s *AuctionCatalogStore) ListCatalogs(ctx context.Context, catalogs []auction.Catalog) ([]auction.CatalogState, error) {
	names := make([]string, len(catalogs))
	for index, catalog := range catalogs {
		names[index] = catalog.Name
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT coalesce(item_count, 0), next_check_at, is_complete IS TRUE, has_failed IS TRUE
		FROM unnest($1::text[]) WITH ORDINALITY AS requested (name, position)
		LEFT JOIN auction_catalogs USING (name)
		ORDER BY position`, names)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (state auction.CatalogState, err error) {
		err = row.Scan(&state.ItemCount, (*zeronull.Timestamptz)(&state.NextCheckAt), &state.IsComplete, &state.HasFailed)
		return state, err
	})
}

// ClaimCatalog succeeds for one caller when the catalog is due, and postpones its next check to until.
func (s *AuctionCatalogStore) ClaimCatalog(
	ctx context.Context, catalog auction.Catalog, now, until time.Time,
) (nextItemID int32, isClaimed bool, err error) {
	err = s.pool.QueryRow(ctx, `
		INSERT INTO auction_catalogs AS catalog (name, next_check_at) VALUES ($1, $3)
		ON CONFLICT (name) DO UPDATE SET next_check_at = $3 WHERE catalog.next_check_at <= $2
		RETURNING next_item_id`, catalog.Name, now, until).Scan(&nextItemID)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, false, nil
	}
	return nextItemID, err == nil, err
}

// SaveCatalogPage stores the items and the position of the next page in one transaction.
func (s *AuctionCatalogStore) SaveCatalogPage(
	ctx context.Context, catalog auction.Catalog, page auction.CatalogPage, now, nextCheckAt time.Time,
) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := saveCatalogItems(ctx, tx, catalog, page.Items, now); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE auction_catalogs SET
				item_count = $3 + CASE WHEN next_item_id = 1 THEN 0 ELSE item_count END,
				next_item_id = greatest($2, 1), is_complete = is_complete OR $2 = 0,
				next_check_at = $4, has_failed = false
			WHERE name = $1`, catalog.Name, page.NextItemID, len(page.Items), nextCheckAt)
		return err
	})
}

// SaveCatalogItems stores items outside a pass.
func (s *AuctionCatalogStore) SaveCatalogItems(
	ctx context.Context, catalog auction.Catalog, items []auction.CatalogItem, now time.Time,
) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return saveCatalogItems(ctx, tx, catalog, items, now) })
}

// RecordCatalogFailure records a failed page. The next attempt resumes with that page.
func (s *AuctionCatalogStore) RecordCatalogFailure(ctx context.Context, catalog auction.Catalog, nextCheckAt time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE auction_catalogs SET next_check_at = $2, has_failed = true WHERE name = $1`,
		catalog.Name, nextCheckAt)
	return err
}

// DeleteItems deletes the items that the publisher last listed before fetchedBefore.
func (s *AuctionCatalogStore) DeleteItems(ctx context.Context, fetchedBefore time.Time) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (DELETE FROM auction_items WHERE fetched_at < $1 RETURNING line, item_id, pet_species_id),
			deleted_lookups AS (DELETE FROM auction_item_lookups WHERE claimed_at < $1)
		DELETE FROM auction_search_names
		WHERE (line, item_id, pet_species_id) IN (SELECT line, item_id, pet_species_id FROM deleted)`, fetchedBefore)
	return err
}

func saveCatalogItems(ctx context.Context, tx pgx.Tx, catalog auction.Catalog, items []auction.CatalogItem, now time.Time) error {
	// A catalog and its fallback write the same rows, so they take turns.
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('auction_items'), hashtext($1))`, catalog.Line)
	if err != nil {
		return err
	}
	renamedItems, err := upsertCatalogItems(ctx, tx, catalog, items, now)
	if err != nil {
		return err
	}
	return replaceSearchNames(ctx, tx, catalog.Line, renamedItems)
}

// upsertCatalogItems stores items and returns those that are new or have other names than before.
func upsertCatalogItems(
	ctx context.Context, tx pgx.Tx, catalog auction.Catalog, items []auction.CatalogItem, now time.Time,
) ([]auction.CatalogItem, error) {
	if len(items) == 0 {
		return nil, nil
	}
	// The outer SELECT sees auction_items as it was before the INSERT.
	rows, _ := tx.Query(ctx, `
		WITH saved AS (
			INSERT INTO auction_items AS item (line, is_fallback, fetched_at,
				item_id, pet_species_id, names, quality, item_level, class_id, subclass_id, is_stackable)
			SELECT $1, $2, $3, * FROM jsonb_to_recordset($4) AS incoming ("itemId" integer, "petSpeciesId" integer,
				names jsonb, quality text, level integer, "classId" integer, "subclassId" integer, "isStackable" boolean)
			ON CONFLICT (item_id, pet_species_id, line) DO UPDATE SET
				is_fallback = excluded.is_fallback, fetched_at = excluded.fetched_at, names = excluded.names,
				quality = excluded.quality, item_level = excluded.item_level, class_id = excluded.class_id,
				subclass_id = excluded.subclass_id, is_stackable = excluded.is_stackable
			WHERE item.is_fallback OR NOT excluded.is_fallback
			RETURNING line, item_id, pet_species_id, names
		)
		SELECT item_id, pet_species_id, saved.names
		FROM saved LEFT JOIN auction_items AS previous USING (line, item_id, pet_species_id)
		WHERE previous.names IS DISTINCT FROM saved.names
		ORDER BY item_id, pet_species_id`,
		catalog.Line, catalog.IsFallback, now, items)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (item auction.CatalogItem, err error) {
		err = row.Scan(&item.ItemID, &item.PetSpeciesID, &item.Names)
		return item, err
	})
}

func replaceSearchNames(ctx context.Context, tx pgx.Tx, line game.Line, items []auction.CatalogItem) error {
	var keys []auction.ItemKey
	for _, item := range items {
		keys = append(keys, item.ItemKey)
	}
	itemIDs, speciesIDs := splitItemKeys(keys)
	_, err := tx.Exec(ctx, `
		DELETE FROM auction_search_names
		WHERE line = $1 AND (item_id, pet_species_id) IN (SELECT * FROM unnest($2::integer[], $3::integer[]))`,
		line, itemIDs, speciesIDs)
	if err != nil {
		return err
	}

	// Writing one locale after another keeps the rows that a search reads on few pages.
	var rows [][]any
	for _, locale := range game.Locales {
		for _, item := range items {
			if name, isTranslated := item.Names[locale]; isTranslated {
				text := auction.NewSearchText(name)
				rows = append(rows, []any{
					item.ItemID, item.PetSpeciesID, line, locale, text, text.FormatWords(), text.HashNgrams(line, locale),
				})
			}
		}
	}
	columns := []string{"item_id", "pet_species_id", "line", "locale", "folded_name", "words", "ngrams"}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"auction_search_names"}, columns, pgx.CopyFromRows(rows))
	return err
}

func splitItemKeys(keys []auction.ItemKey) (itemIDs, speciesIDs []int32) {
	for _, key := range keys {
		itemIDs = append(itemIDs, key.ItemID)
		speciesIDs = append(speciesIDs, key.PetSpeciesID)
	}
	return itemIDs, speciesIDs
}
