package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

const clearProfileColumns = `
	failure = '', profile_names = '{}', spec_id = NULL, item_level = NULL, mplus_score = NULL, last_logout_at = NULL`

// SaveProfile implements character.ProfileStore.
func (s *CharacterStore) SaveProfile(ctx context.Context, c character.Character, locale game.Locale) error {
	// The names in other locales are dropped with a new logout, which can have changed the specialization or guild.
	_, err := s.pool.Exec(ctx, `
		UPDATE characters SET
		    status = $2, level = $3, class_id = $4, faction = $5, spec_id = $6, item_level = $7, mplus_score = $8,
		    mplus_season = $9, fetched_at = $10, last_logout_at = $11, failure = $12,
		    profile_names = CASE WHEN last_logout_at = $11 THEN profile_names ELSE '{}' END || $13
		WHERE key = $1`,
		c.Key, c.Status, c.Level, c.ClassID, c.Faction, c.SpecID, c.ItemLevel, c.MplusScore, c.MplusSeasonID,
		c.FetchedAt, c.LastLogoutAt, c.Failure, map[game.Locale]character.Names{locale: c.Names})
	return err
}

// SaveFailure implements character.ProfileStore.
func (s *CharacterStore) SaveFailure(ctx context.Context, key int64, failure string) error {
	_, err := s.pool.Exec(ctx, `UPDATE characters SET failure = $2 WHERE key = $1`, key, failure)
	return err
}

// DeleteProfile implements character.ProfileStore.
func (s *CharacterStore) DeleteProfile(ctx context.Context, key int64, status character.Status, now time.Time) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (DELETE FROM character_documents WHERE character_key = $1)
		UPDATE characters SET status = $2, fetched_at = $3, validated_at = $3,`+clearProfileColumns+`
		WHERE key = $1`,
		key, status, now)
	return err
}

// FindDocument implements character.ProfileStore.
func (s *CharacterStore) FindDocument(
	ctx context.Context, key character.DocumentKey,
) (*character.StoredDocument, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT content, last_logout_at, fetched_at FROM character_documents
		WHERE character_key = $1 AND resource = $2 AND locale = $3`,
		key.CharacterKey, key.Resource, key.Locale)
	document, err := pgx.CollectOneRow(rows, pgx.RowToAddrOfStructByPos[character.StoredDocument])
	return document, replaceNoRows(err, nil)
}

// SaveDocument implements character.ProfileStore. It does nothing for a character that has been removed.
func (s *CharacterStore) SaveDocument(
	ctx context.Context, key character.DocumentKey, document character.StoredDocument,
) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO character_documents (character_key, resource, locale, content, last_logout_at, fetched_at)
		SELECT key, $2, $3, $4, $5, $6 FROM characters WHERE key = $1 FOR KEY SHARE
		ON CONFLICT (character_key, resource, locale) DO UPDATE SET content = $4, last_logout_at = $5, fetched_at = $6`,
		key.CharacterKey, key.Resource, key.Locale, document.Content, document.LastLogoutAt, document.FetchedAt)
	return err
}

// ListUnvalidatedCharacters implements character.ProfileStore.
func (s *CharacterStore) ListUnvalidatedCharacters(
	ctx context.Context, before time.Time, limit int,
) ([]character.Character, error) {
	rows, _ := s.pool.Query(ctx, selectCharacters+`
		WHERE c.status = 'available' AND c.validated_at < $2 ORDER BY c.validated_at LIMIT $3`,
		game.LocaleEnglish, before, limit)
	return pgx.CollectRows(rows, scanCharacter)
}

// SaveValidation implements character.ProfileStore.
func (s *CharacterStore) SaveValidation(ctx context.Context, key int64, now time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE characters SET validated_at = $2 WHERE key = $1`, key, now)
	return err
}

// DeleteFetchedBefore implements character.ProfileStore.
func (s *CharacterStore) DeleteFetchedBefore(ctx context.Context, cutoff time.Time) error {
	batch := &pgx.Batch{}
	// A 404 renews fetched_at but no data, so only an available profile keeps a row that no list has confirmed.
	batch.Queue(`DELETE FROM characters WHERE listed_at < $1 AND (fetched_at < $1 OR status <> 'available')`, cutoff)
	batch.Queue(`
		UPDATE characters SET status = 'listed', fetched_at = listed_at,`+clearProfileColumns+` WHERE fetched_at < $1`,
		cutoff)
	batch.Queue(`DELETE FROM character_documents WHERE fetched_at < $1`, cutoff)
	return s.pool.SendBatch(ctx, batch).Close()
}
