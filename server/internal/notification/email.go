package notification

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"strconv"
	"strings"
	"time"

	"ninefold/server/internal/problem"
	"ninefold/server/internal/secret"
)

// CodeLifetime is how long a confirmation code is accepted.
const CodeLifetime = 15 * time.Minute

// The limits on confirmation codes and on the mails that carry them.
const (
	MaxCodeAttempts    = 5
	MaxMailsPerAccount = 3
	AccountLimitWindow = time.Hour
	MaxMailsPerAddress = 5
	AddressLimitWindow = 24 * time.Hour
)

// The reasons for which a change to a subscription is refused.
var (
	ErrEmailUnavailable = problem.New(problem.Conflict, "email_unavailable", "the server has no SMTP settings")
	ErrEmailRateLimited = problem.New(problem.RateLimited, "email_rate_limited",
		"the limit of %d confirmation mails an hour for an account, or %d a day for an address, is reached",
		MaxMailsPerAccount, MaxMailsPerAddress)
	ErrEmailNotSent = problem.New(problem.Unavailable, "email_not_sent", "the SMTP server did not accept the mail")
	ErrCodeWrong    = problem.New(problem.Invalid, "email_code_wrong", "code is not the one that was mailed")
	ErrCodeExpired  = problem.New(problem.Conflict, "email_code_expired", "no confirmation code is pending")
)

// Language is an interface language of the app, "en" or "ko".
type Language string

// Status is the stage of a Subscription.
type Status string

// The statuses.
const (
	StatusUnavailable Status = "unavailable"
	StatusNone        Status = "none"
	StatusPending     Status = "pending"
	StatusConfirmed   Status = "confirmed"
)

// Subscription is an account's email channel as the app sees it.
type Subscription struct {
	Status   Status   `json:"status"`
	Address  string   `json:"address,omitzero"`
	Language Language `json:"language,omitzero"`
}

// Recipient is what a mail needs to know about its reader.
type Recipient struct {
	Address          string
	Language         Language
	UnsubscribeToken string
}

// CodeSender mails confirmation codes.
type CodeSender interface {
	SendConfirmation(ctx context.Context, recipient Recipient, code string) error
}

// EmailStore keeps the subscriptions.
type EmailStore interface {
	// FindSubscription returns StatusNone for an account without an address.
	FindSubscription(ctx context.Context, accountID int64) (Subscription, error)
	// ReserveConfirmationMail counts one mail, or returns ErrEmailRateLimited.
	ReserveConfirmationMail(ctx context.Context, accountHash, addressHash []byte, now time.Time) error
	SavePendingSubscription(ctx context.Context, accountID int64, recipient Recipient, codeHash []byte,
		expiresAt time.Time) error
	// ConfirmSubscription uses up one attempt. It returns ErrCodeWrong or ErrCodeExpired when it does not confirm.
	ConfirmSubscription(ctx context.Context, accountID int64, codeHash []byte, now time.Time) error
	UpdateLanguage(ctx context.Context, accountID int64, language Language) error
	DeleteSubscription(ctx context.Context, accountID int64) error
	DeleteSubscriptionByToken(ctx context.Context, unsubscribeToken string) error
}

// EmailService manages the addresses that receive alerts. Sender is nil when the server has no SMTP settings.
type EmailService struct {
	Store  EmailStore
	Sender CodeSender
	Logger *slog.Logger
	Now    func() time.Time
}

// GetSubscription returns the account's subscription.
func (s *EmailService) GetSubscription(ctx context.Context, accountID int64) (Subscription, error) {
	if s.Sender == nil {
		return Subscription{Status: StatusUnavailable}, nil
	}
	return s.Store.FindSubscription(ctx, accountID)
}

// Subscribe mails a confirmation code to typedAddress. For the confirmed address it only changes the language.
func (s *EmailService) Subscribe(
	ctx context.Context, accountID int64, typedAddress string, language Language,
) (Subscription, error) {
	if s.Sender == nil {
		return Subscription{}, ErrEmailUnavailable
	}
	address, err := ParseAddress(typedAddress)
	if err != nil {
		return Subscription{}, err
	}
	current, err := s.Store.FindSubscription(ctx, accountID)
	if err != nil {
		return Subscription{}, err
	}
	if current.Status == StatusConfirmed && strings.EqualFold(current.Address, address) {
		current.Language = language
		return current, s.Store.UpdateLanguage(ctx, accountID, language)
	}
	recipient := Recipient{Address: address, Language: language, UnsubscribeToken: secret.NewToken()}
	if err := s.sendCode(ctx, accountID, recipient); err != nil {
		return Subscription{}, err
	}
	return Subscription{Status: StatusPending, Address: address, Language: language}, nil
}

// sendCode stores the subscription after the mail is sent, so that a failure leaves the previous one in place.
func (s *EmailService) sendCode(ctx context.Context, accountID int64, recipient Recipient) error {
	accountHash := secret.HashToken(strconv.FormatInt(accountID, 10))
	addressHash := secret.HashToken(normalizeMailbox(recipient.Address))
	if err := s.Store.ReserveConfirmationMail(ctx, accountHash, addressHash, s.Now()); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate confirmation code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := s.Sender.SendConfirmation(ctx, recipient, code); err != nil {
		s.Logger.WarnContext(ctx, "confirmation mail not sent", "accountId", accountID, "error", err)
		return ErrEmailNotSent
	}
	expiresAt := s.Now().Add(CodeLifetime)
	return s.Store.SavePendingSubscription(ctx, accountID, recipient, secret.HashToken(code), expiresAt)
}

// Confirm turns the pending subscription into a confirmed one if code is the one that was mailed.
func (s *EmailService) Confirm(ctx context.Context, accountID int64, code string) (Subscription, error) {
	if err := s.Store.ConfirmSubscription(ctx, accountID, secret.HashToken(code), s.Now()); err != nil {
		return Subscription{}, err
	}
	return s.Store.FindSubscription(ctx, accountID)
}

// DeleteSubscription deletes the account's address and its unsent mails.
func (s *EmailService) DeleteSubscription(ctx context.Context, accountID int64) error {
	return s.Store.DeleteSubscription(ctx, accountID)
}

// Unsubscribe deletes the address whose mails carry unsubscribeToken. An unknown token changes nothing.
func (s *EmailService) Unsubscribe(ctx context.Context, unsubscribeToken string) error {
	return s.Store.DeleteSubscriptionByToken(ctx, unsubscribeToken)
}
