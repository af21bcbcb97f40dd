package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// GetRosterState implements character.QueueStore.
func (s *CharacterStore) GetRosterState(ctx context.Context, view character.View) (character.RosterState, error) {
	var state character.RosterState
	err := s.pool.QueryRow(ctx, `
		SELECT r.imported_at, coalesce(r.failure, ''), f.started_at, f.queued_at,
		       (SELECT max(q.claimed_at) FROM character_refresh_queue q JOIN characters c ON c.key = q.character_key
		        WHERE c.account_id = $1 AND c.region = $2 AND q.locale = $3)
		FROM (VALUES (1)) AS one_row
		LEFT JOIN rosters r ON r.account_id = $1 AND r.region = $2
		LEFT JOIN roster_refreshes f ON f.account_id = $1 AND f.region = $2 AND f.locale = $3`,
		view.AccountID, view.Region, view.Locale,
	).Scan((*zeronull.Timestamptz)(&state.ImportedAt), &state.ImportFailure, (*zeronull.Timestamptz)(&state.StartedAt),
		(*zeronull.Timestamptz)(&state.QueuedAt), (*zeronull.Timestamptz)(&state.ClaimedAt))
	return state, err
}

// QueueRows implements character.QueueStore.
func (s *CharacterStore) QueueRows(
	ctx context.Context, view character.View, request character.QueueRequest,
) (bool, error) {
	var isQueued bool
	isEveryRow := request.Scope == character.ScopeAll
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := lockAccount(ctx, tx, view.AccountID); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			INSERT INTO roster_refreshes AS f (account_id, region, locale, started_at, queued_at)
			VALUES ($1, $2, $3, $4, $4)
			ON CONFLICT (account_id, region, locale) DO UPDATE
			SET queued_at = $4, started_at = CASE WHEN $5 THEN $4 ELSE f.started_at END
			WHERE $6::timestamptz IS NULL OR f.queued_at <= $6`,
			view.AccountID, view.Region, view.Locale, request.Now, isEveryRow, request.UnlessQueuedAfter)
		if isQueued = result.RowsAffected() > 0; !isQueued {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO character_refresh_queue AS q (character_key, locale)
			SELECT key, $1 FROM characters c
			WHERE account_id = $2 AND region = $3 AND ($4 OR failure <> '' OR `+characterPendingCondition+`)
			FOR KEY SHARE
			ON CONFLICT (character_key, locale) DO UPDATE SET claimed_at = NULL WHERE q.claimed_at < $5`,
			view.Locale, view.AccountID, view.Region, isEveryRow, request.AbandonedBefore)
		return err
	})
	return isQueued, err
}

// ClaimRow implements character.QueueStore.
func (s *CharacterStore) ClaimRow(
	ctx context.Context, view character.View, now time.Time,
) (*character.Character, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH next AS MATERIALIZED (
		    SELECT q.character_key FROM character_refresh_queue q JOIN characters c ON c.key = q.character_key
		    WHERE q.locale = $1 AND c.account_id = $2 AND c.region = $3 AND q.claimed_at IS NULL`+orderByHighestLevel+`
		    LIMIT 1 FOR UPDATE OF q SKIP LOCKED
		), claimed AS (
		    UPDATE character_refresh_queue SET claimed_at = $4
		    WHERE locale = $1 AND character_key = (SELECT character_key FROM next)
		)`+selectCharacters+` WHERE c.key = (SELECT character_key FROM next)`,
		view.Locale, view.AccountID, view.Region, now)
	claimed, err := pgx.CollectOneRow(rows, scanCharacter)
	if err != nil {
		return nil, replaceNoRows(err, nil)
	}
	return &claimed, nil
}

// DequeueRow implements character.QueueStore.
func (s *CharacterStore) DequeueRow(ctx context.Context, key int64, locale game.Locale) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM character_refresh_queue WHERE character_key = $1 AND locale = $2`,
		key, locale)
	return err
}

// CountPendingRows implements character.QueueStore.
func (s *CharacterStore) CountPendingRows(ctx context.Context, view character.View) (int, error) {
	var pendingCount int
	err := s.pool.QueryRow(ctx, `
		SELECT count(*) FROM characters c WHERE account_id = $2 AND region = $3 AND `+characterPendingCondition,
		view.Locale, view.AccountID, view.Region,
	).Scan(&pendingCount)
	return pendingCount, err
}

// ExpireRefreshes implements character.QueueStore.
func (s *CharacterStore) ExpireRefreshes(ctx context.Context, accountID int64) error {
	_, err := s.pool.Exec(ctx, `UPDATE roster_refreshes SET started_at = 'epoch' WHERE account_id = $1`, accountID)
	return err
}

// FindLatestView implements character.QueueStore.
func (s *CharacterStore) FindLatestView(ctx context.Context, accountID int64) (*character.View, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT account_id, region, coalesce(f.locale, $2)
		FROM (SELECT * FROM roster_refreshes WHERE account_id = $1) f
		FULL JOIN (SELECT * FROM characters WHERE account_id = $1) c USING (account_id, region)
		GROUP BY account_id, region, f.locale
		ORDER BY max(f.queued_at) DESC NULLS LAST, count(c.key) DESC, region
		LIMIT 1`,
		accountID, game.LocaleEnglish)
	view, err := pgx.CollectOneRow(rows, pgx.RowToAddrOfStructByPos[character.View])
	return view, replaceNoRows(err, nil)
}

// FindLatestLocale implements character.QueueStore.
func (s *CharacterStore) FindLatestLocale(ctx context.Context, key int64) (game.Locale, error) {
	locale := game.LocaleEnglish
	err := s.pool.QueryRow(ctx, `
		SELECT locale FROM roster_refreshes JOIN characters USING (account_id, region)
		WHERE key = $1 ORDER BY queued_at DESC LIMIT 1`,
		key,
	).Scan(&locale)
	return locale, replaceNoRows(err, nil)
}

// RecordRequest implements character.QueueStore.
func (s *CharacterStore) RecordRequest(
	ctx context.Context, accountID int64, action string, now time.Time, interval time.Duration,
) (bool, error) {
	result, err := s.pool.Exec(ctx, `
		INSERT INTO roster_requests AS r (account_id, action, requested_at) VALUES ($1, $2, $3)
		ON CONFLICT (account_id, action) DO UPDATE SET requested_at = $3 WHERE r.requested_at <= $4`,
		accountID, action, now, now.Add(-interval))
	return result.RowsAffected() > 0, err
}
