package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ninefold/server/internal/notification"
)

// EmailStore implements notification.EmailStore.
type EmailStore struct {
	Pool *pgxpool.Pool
}

// FindSubscription returns the account's subscription, whose status is none when it has no address.
func (s *EmailStore) FindSubscription(ctx context.Context, accountID int64) (notification.Subscription, error) {
	var subscription notification.Subscription
	err := s.Pool.QueryRow(ctx, `
		SELECT CASE WHEN is_confirmed THEN 'confirmed' ELSE 'pending' END, address, language
		FROM email_subscriptions WHERE account_id = $1`, accountID,
	).Scan(&subscription.Status, &subscription.Address, &subscription.Language)
	if errors.Is(err, pgx.ErrNoRows) {
		return notification.Subscription{Status: notification.StatusNone}, nil
	}
	return subscription, err
}

// ReserveConfirmationMail counts one mail against the account's and the address's limits.
func (s *EmailStore) ReserveConfirmationMail(ctx context.Context, accountHash, addressHash []byte, now time.Time) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The lock makes concurrent requests count each other's rows.
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('confirmation_mails'), 0)`); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			INSERT INTO confirmation_mails (account_hash, address_hash, sent_at)
			SELECT $1, $2, $3
			WHERE (SELECT count(*) FROM confirmation_mails WHERE account_hash = $1 AND sent_at > $4) < $5
				AND (SELECT count(*) FROM confirmation_mails WHERE address_hash = $2 AND sent_at > $6) < $7`,
			accountHash, addressHash, now,
			now.Add(-notification.AccountLimitWindow), notification.MaxMailsPerAccount,
			now.Add(-notification.AddressLimitWindow), notification.MaxMailsPerAddress)
		if err == nil && result.RowsAffected() == 0 {
			return notification.ErrEmailRateLimited
		}
		return err
	})
}

// SavePendingSubscription replaces the account's subscription. The previous address's unsent mails go with it.
func (s *EmailStore) SavePendingSubscription(
	ctx context.Context, accountID int64, recipient notification.Recipient, codeHash []byte, expiresAt time.Time,
) error {
	var batch pgx.Batch
	batch.Queue(`SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID)
	batch.Queue(`DELETE FROM email_subscriptions WHERE account_id = $1`, accountID)
	batch.Queue(`
		INSERT INTO email_subscriptions (account_id, address, language, unsubscribe_token, code_hash, code_expires_at)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		accountID, recipient.Address, recipient.Language, recipient.UnsubscribeToken, codeHash, expiresAt)
	return s.Pool.SendBatch(ctx, &batch).Close()
}

// ConfirmSubscription uses up one attempt, and confirms the subscription if codeHash matches.
func (s *EmailStore) ConfirmSubscription(ctx context.Context, accountID int64, codeHash []byte, now time.Time) error {
	var isConfirmed bool
	err := s.Pool.QueryRow(ctx, `
		UPDATE email_subscriptions
		SET is_confirmed = is_confirmed OR code_hash = $2, code_attempt_count = code_attempt_count + 1
		WHERE account_id = $1 AND code_expires_at > $3 AND code_attempt_count < $4
		RETURNING is_confirmed`, accountID, codeHash, now, notification.MaxCodeAttempts).Scan(&isConfirmed)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return notification.ErrCodeExpired
	case err == nil && !isConfirmed:
		return notification.ErrCodeWrong
	default:
		return err
	}
}

// UpdateLanguage sets the language of the account's mails.
func (s *EmailStore) UpdateLanguage(ctx context.Context, accountID int64, language notification.Language) error {
	_, err := s.Pool.Exec(ctx,
		`UPDATE email_subscriptions SET language = $2 WHERE account_id = $1`, accountID, language)
	return err
}

// DeleteSubscription deletes the account's address.
func (s *EmailStore) DeleteSubscription(ctx context.Context, accountID int64) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM email_subscriptions WHERE account_id = $1`, accountID)
	return err
}

// DeleteSubscriptionByToken deletes the address with unsubscribeToken.
func (s *EmailStore) DeleteSubscriptionByToken(ctx context.Context, unsubscribeToken string) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM email_subscriptions WHERE unsubscribe_token = $1`, unsubscribeToken)
	return err
}

// DeleteConfirmationsBefore deletes the mail counts and the unconfirmed addresses that are older than cutoff.
func (s *EmailStore) DeleteConfirmationsBefore(ctx context.Context, cutoff time.Time) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM confirmation_mails WHERE sent_at < $1`, cutoff)
	batch.Queue(`DELETE FROM email_subscriptions WHERE NOT is_confirmed AND code_expires_at < $1`, cutoff)
	return s.Pool.SendBatch(ctx, &batch).Close()
}
