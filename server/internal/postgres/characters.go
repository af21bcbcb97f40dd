package postgres

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype/zeronull"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// characterPendingCondition takes the locale as $1. A row that was never loaded counts as pending from the moment of
// its import, before it is queued.
const characterPendingCondition = `(c.status = 'listed' AND c.failure = ''
	OR EXISTS (SELECT FROM character_refresh_queue WHERE character_key = c.key AND locale = $1))`

// selectCharacters takes the locale as $1 and yields the columns that scanCharacter reads.
const selectCharacters = `
	SELECT c.key, c.account_id, c.id, c.region, c.line, c.realm_slug, c.name_slug, c.publisher_id, c.name, c.level,
	       c.class_id, c.faction, c.status, c.spec_id, c.item_level, c.mplus_score, c.mplus_season, c.last_logout_at,
	       c.portrait_id, c.fetched_at, c.failure, coalesce(p.pinned, false), coalesce(p.hidden, false),
	       coalesce(c.roster_names -> $1::text, '{}') || coalesce(c.profile_names -> $1::text, '{}'),
	       ` + characterPendingCondition + `
	FROM characters c
	LEFT JOIN character_preferences p USING (account_id, region, realm_slug, publisher_id)`

const orderByHighestLevel = ` ORDER BY c.level DESC, c.item_level DESC NULLS LAST, c.key`

// CharacterStore implements character.Store.
type CharacterStore struct {
	pool *pgxpool.Pool
}

// NewCharacterStore returns a CharacterStore.
func NewCharacterStore(pool *pgxpool.Pool) *CharacterStore {
	return &CharacterStore{pool: pool}
}

// ReplaceRoster implements character.RosterStore.
func (s *CharacterStore) ReplaceRoster(
	ctx context.Context, accountID int64, region game.Region, line game.Line, entries []character.RosterEntry,
	now time.Time,
) (int, error) {
	var addedCount int
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		storedKeys, err := lockRoster(ctx, tx, accountID, region, line)
		if err != nil {
			return err
		}
		keys := make([]int64, len(entries))
		batch := &pgx.Batch{}
		for index, entry := range entries {
			// The account list can lag behind a profile by hours, so it does not overwrite a loaded one.
			batch.Queue(`
				INSERT INTO characters AS c (account_id, id, region, line, realm_slug, name_slug, publisher_id, name,
				                             level, class_id, faction, roster_names, fetched_at, validated_at, listed_at)
				VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13, $13)
				ON CONFLICT (account_id, region, realm_slug, publisher_id) DO UPDATE SET
				    id = $2, name_slug = $6, name = $8, roster_names = $12, listed_at = $13,
				    level = CASE WHEN c.status = 'available' THEN c.level ELSE $9 END,
				    fetched_at = CASE WHEN c.status = 'available' THEN c.fetched_at ELSE $13 END,
				    status = CASE WHEN c.status = 'unavailable' AND c.id <> $2 THEN 'listed' ELSE c.status END
				RETURNING key`,
				accountID, entry.FormatID(), region, line, entry.RealmSlug, entry.NameSlug, entry.PublisherID,
				entry.Name, entry.Level, entry.ClassID, entry.Faction, entry.Names, now,
			).QueryRow(func(row pgx.Row) error { return row.Scan(&keys[index]) })
		}
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		addedKeys, removedKeys := subtractKeys(keys, storedKeys), subtractKeys(storedKeys, keys)
		addedCount = len(addedKeys)
		if err := copyTransferredPins(ctx, tx, removedKeys, addedKeys); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM characters WHERE key = ANY($1)`, removedKeys)
		return err
	})
	return addedCount, err
}

func subtractKeys(keys, excludedKeys []int64) []int64 {
	return slices.DeleteFunc(slices.Clone(keys), func(key int64) bool { return slices.Contains(excludedKeys, key) })
}

// copyTransferredPins pins each added character that has the name and class of a pinned, removed one. A transfer
// changes the publisher id, so nothing else links the two. The hidden flag is not copied, because a player hides the
// unavailable row that a transfer leaves.
func copyTransferredPins(ctx context.Context, tx pgx.Tx, removedKeys, addedKeys []int64) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO character_preferences (account_id, region, realm_slug, publisher_id, pinned, hidden)
		SELECT added.account_id, added.region, added.realm_slug, added.publisher_id, true, false
		FROM characters removed
		JOIN character_preferences p USING (account_id, region, realm_slug, publisher_id)
		JOIN characters added USING (name, class_id)
		WHERE removed.key = ANY($1) AND added.key = ANY($2) AND p.pinned
		ON CONFLICT DO NOTHING`,
		removedKeys, addedKeys)
	return err
}

// lockAccount serializes the transactions that lock several characters of one account, which would otherwise
// deadlock. It returns auth.ErrNoSession when the account has been deleted.
func lockAccount(ctx context.Context, tx pgx.Tx, accountID int64) error {
	err := tx.QueryRow(ctx, `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID).Scan()
	return replaceNoRows(err, auth.ErrNoSession)
}

// lockRoster locks the account and returns the keys of a roster's stored characters.
func lockRoster(ctx context.Context, tx pgx.Tx, accountID int64, region game.Region, line game.Line) ([]int64, error) {
	if err := lockAccount(ctx, tx, accountID); err != nil {
		return nil, err
	}
	rows, _ := tx.Query(ctx, `SELECT key FROM characters WHERE account_id = $1 AND region = $2 AND line = $3`,
		accountID, region, line)
	return pgx.CollectRows(rows, pgx.RowTo[int64])
}

// SaveImportResult implements character.RosterStore. It does nothing for an account that has been deleted.
func (s *CharacterStore) SaveImportResult(
	ctx context.Context, accountID int64, region game.Region, failure string, now time.Time,
) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO rosters (account_id, region, failure, imported_at)
		SELECT id, $2, $3, CASE WHEN $3 = '' THEN $4::timestamptz END FROM accounts WHERE id = $1 FOR KEY SHARE
		ON CONFLICT (account_id, region) DO UPDATE
		SET failure = excluded.failure, imported_at = coalesce(excluded.imported_at, rosters.imported_at)`,
		accountID, region, failure, now)
	return err
}

// ListCharacters implements character.RosterStore.
func (s *CharacterStore) ListCharacters(ctx context.Context, view character.View) ([]character.Character, error) {
	rows, _ := s.pool.Query(ctx, selectCharacters+` WHERE c.account_id = $2 AND c.region = $3`+orderByHighestLevel,
		view.Locale, view.AccountID, view.Region)
	return pgx.CollectRows(rows, scanCharacter)
}

// ListActiveCharacters implements character.RosterStore.
func (s *CharacterStore) ListActiveCharacters(
	ctx context.Context, region game.Region, minLevel int, since time.Time,
) ([]character.Character, error) {
	rows, _ := s.pool.Query(ctx, selectCharacters+`
		WHERE c.region = $2 AND c.line = 'retail' AND c.status = 'available' AND c.level >= $3
		  AND c.account_id IN (SELECT account_id FROM roster_refreshes WHERE region = $2 AND queued_at >= $4)
		ORDER BY c.last_logout_at DESC`,
		game.LocaleEnglish, region, minLevel, since)
	return pgx.CollectRows(rows, scanCharacter)
}

// CountOtherRegions implements character.RosterStore.
func (s *CharacterStore) CountOtherRegions(
	ctx context.Context, accountID int64, region game.Region,
) ([]character.RegionCount, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT region, count(*) FROM characters WHERE account_id = $1 AND region <> $2
		GROUP BY region ORDER BY count(*) DESC, region`,
		accountID, region)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[character.RegionCount])
}

// FindCharacter implements character.RosterStore.
func (s *CharacterStore) FindCharacter(
	ctx context.Context, accountID int64, id string, locale game.Locale,
) (character.Character, error) {
	return s.findCharacterWhere(ctx, `c.account_id = $2 AND c.id = $3`, locale, accountID, id)
}

// FindCharacterByKey implements character.RosterStore.
func (s *CharacterStore) FindCharacterByKey(
	ctx context.Context, key int64, locale game.Locale,
) (character.Character, error) {
	return s.findCharacterWhere(ctx, `c.key = $2`, locale, key)
}

// FindCharacterByPortrait implements character.RosterStore.
func (s *CharacterStore) FindCharacterByPortrait(ctx context.Context, portraitID string) (character.Character, error) {
	return s.findCharacterWhere(ctx, `c.portrait_id = $2 AND c.status = 'available'`, game.LocaleEnglish, portraitID)
}

// SavePreferences implements character.RosterStore.
func (s *CharacterStore) SavePreferences(
	ctx context.Context, accountID int64, id string, preferences character.Preferences,
) error {
	result, err := s.pool.Exec(ctx, `
		INSERT INTO character_preferences AS p (account_id, region, realm_slug, publisher_id, pinned, hidden)
		SELECT account_id, region, realm_slug, publisher_id, coalesce($3, false), coalesce($4, false)
		FROM characters WHERE account_id = $1 AND id = $2
		ON CONFLICT (account_id, region, realm_slug, publisher_id) DO UPDATE
		SET pinned = coalesce($3, p.pinned), hidden = coalesce($4, p.hidden)`,
		accountID, id, preferences.Pinned, preferences.Hidden)
	if isInvalidText(err) || err == nil && result.RowsAffected() == 0 {
		return character.ErrNotFound
	}
	return err
}

func (s *CharacterStore) findCharacterWhere(
	ctx context.Context, condition string, arguments ...any,
) (character.Character, error) {
	rows, _ := s.pool.Query(ctx, selectCharacters+` WHERE `+condition, arguments...)
	found, err := pgx.CollectOneRow(rows, scanCharacter)
	if isInvalidText(err) {
		return character.Character{}, character.ErrNotFound
	}
	return found, replaceNoRows(err, character.ErrNotFound)
}

// isInvalidText reports whether an argument had a NUL or was not UTF-8, which no stored id can match.
func isInvalidText(err error) bool {
	const characterNotInRepertoire = "22021"
	postgresErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresErr.Code == characterNotInRepertoire
}

func scanCharacter(row pgx.CollectableRow) (character.Character, error) {
	var c character.Character
	err := row.Scan(&c.Key, &c.AccountID, &c.ID, &c.Region, &c.Line, &c.RealmSlug, &c.NameSlug, &c.PublisherID, &c.Name,
		&c.Level, &c.ClassID, &c.Faction, &c.Status, &c.SpecID, &c.ItemLevel, &c.MplusScore, &c.MplusSeasonID,
		(*zeronull.Timestamptz)(&c.LastLogoutAt), &c.PortraitID, &c.FetchedAt, &c.Failure, &c.Pinned, &c.Hidden,
		&c.Names, &c.Pending)
	return c, err
}
