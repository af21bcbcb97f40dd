package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/game"
)

// AuthStore implements auth.Store.
type AuthStore struct {
	pool *pgxpool.Pool
}

// NewAuthStore returns an AuthStore.
func NewAuthStore(pool *pgxpool.Pool) *AuthStore {
	return &AuthStore{pool: pool}
}

// CreateAttempt implements auth.Store.
func (s *AuthStore) CreateAttempt(ctx context.Context, stateHash []byte, attempt auth.Attempt) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_attempts (state_hash, verifier_hash, region, expires_at) VALUES ($1, $2, $3, $4)`,
		stateHash, attempt.VerifierHash, attempt.Region, attempt.ExpiresAt)
	return err
}

// ConsumeAttempt implements auth.Store.
func (s *AuthStore) ConsumeAttempt(ctx context.Context, stateHash []byte, now time.Time) (auth.Attempt, error) {
	var attempt auth.Attempt
	err := s.pool.QueryRow(ctx, `
		DELETE FROM sign_in_attempts WHERE state_hash = $1 AND expires_at > $2
		RETURNING verifier_hash, region, expires_at`,
		stateHash, now,
	).Scan(&attempt.VerifierHash, &attempt.Region, &attempt.ExpiresAt)
	return attempt, replaceNoRows(err, auth.ErrInvalidState)
}

// CreateGrant implements auth.Store.
func (s *AuthStore) CreateGrant(ctx context.Context, codeHash []byte, grant auth.Grant) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_grants (code_hash, verifier_hash, region, expires_at, account_id, battletag,
		                            encrypted_publisher_token, publisher_token_expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		codeHash, grant.VerifierHash, grant.Region, grant.ExpiresAt, grant.AccountID, grant.Battletag,
		grant.PublisherToken.Ciphertext, grant.PublisherToken.ExpiresAt)
	return err
}

// ConsumeGrant implements auth.Store.
func (s *AuthStore) ConsumeGrant(
	ctx context.Context, codeHash, verifierHash []byte, region game.Region, now time.Time,
) (auth.Grant, error) {
	var grant auth.Grant
	err := s.pool.QueryRow(ctx, `
		DELETE FROM sign_in_grants WHERE code_hash = $1 AND verifier_hash = $2 AND region = $3 AND expires_at > $4
		RETURNING account_id, battletag, encrypted_publisher_token, publisher_token_expires_at`,
		codeHash, verifierHash, region, now,
	).Scan(&grant.AccountID, &grant.Battletag, &grant.PublisherToken.Ciphertext, &grant.PublisherToken.ExpiresAt)
	return grant, replaceNoRows(err, auth.ErrInvalidCode)
}

// CreateSession implements auth.Store.
func (s *AuthStore) CreateSession(
	ctx context.Context, tokenHash []byte, grant auth.Grant, now, expiresAt time.Time,
) error {
	_, err := s.pool.Exec(ctx, `
		WITH account AS (
			INSERT INTO accounts (id, encrypted_publisher_token, publisher_token_expires_at, last_active_at)
			VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO UPDATE
			SET encrypted_publisher_token = $2, publisher_token_expires_at = $3, last_active_at = $4
			RETURNING id
		)
		INSERT INTO sessions (token_hash, account_id, expires_at) SELECT $5, id, $6 FROM account`,
		grant.AccountID, grant.PublisherToken.Ciphertext, grant.PublisherToken.ExpiresAt, now, tokenHash, expiresAt)
	return err
}

// UseSession implements auth.Store.
func (s *AuthStore) UseSession(ctx context.Context, tokenHash []byte, now time.Time) (int64, error) {
	var accountID int64
	err := s.pool.QueryRow(ctx, `
		WITH session AS (
			SELECT account_id FROM sessions WHERE token_hash = $1 AND expires_at > $2
		), activity AS (
			UPDATE accounts SET last_active_at = $2
			WHERE id = (SELECT account_id FROM session) AND last_active_at < $2 - interval '1 hour'
		)
		SELECT account_id FROM session`,
		tokenHash, now,
	).Scan(&accountID)
	return accountID, replaceNoRows(err, auth.ErrNoSession)
}

// DeleteSession implements auth.Store.
func (s *AuthStore) DeleteSession(ctx context.Context, tokenHash []byte) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE token_hash = $1`, tokenHash)
	return err
}

// FindPublisherToken implements auth.Store.
func (s *AuthStore) FindPublisherToken(ctx context.Context, accountID int64) (auth.PublisherToken, error) {
	var token auth.PublisherToken
	err := s.pool.QueryRow(ctx, `
		SELECT encrypted_publisher_token, publisher_token_expires_at FROM accounts WHERE id = $1`, accountID,
	).Scan(&token.Ciphertext, &token.ExpiresAt)
	return token, replaceNoRows(err, auth.ErrNoSession)
}

// DeleteAccount implements auth.Store. Every table of player data cascades from accounts.
func (s *AuthStore) DeleteAccount(ctx context.Context, accountID int64) error {
	_, err := s.pool.Exec(ctx, `
		WITH grants AS (DELETE FROM sign_in_grants WHERE account_id = $1) DELETE FROM accounts WHERE id = $1`, accountID)
	return err
}

// DeleteExpired removes expired sign-ins, sessions and publisher tokens.
func (s *AuthStore) DeleteExpired(ctx context.Context, now time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM sign_in_attempts WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM sign_in_grants WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM sessions WHERE expires_at <= $1`, now)
	batch.Queue(`
		UPDATE accounts SET encrypted_publisher_token = NULL
		WHERE encrypted_publisher_token IS NOT NULL AND publisher_token_expires_at <= $1`, now)
	return s.pool.SendBatch(ctx, batch).Close()
}

// replaceNoRows returns replacement when err is pgx.ErrNoRows, and err otherwise.
func replaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
