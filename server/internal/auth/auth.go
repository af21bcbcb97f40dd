// Package auth signs players in through the publisher and issues the app's own session tokens.
package auth

import (
	"context"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// The errors of sign-in and authentication.
var (
	ErrInvalidState = problem.New(problem.Invalid, "invalid_state", "state is unknown, expired or already used")
	ErrInvalidCode  = problem.New(problem.Invalid, "invalid_code",
		"code is unknown, expired or already used, or does not belong to verifier and region")
	ErrScopeDeclined = problem.New(problem.Forbidden, "scope_declined", "the player did not share the game profile")
	ErrNoSession     = problem.New(problem.Unauthenticated, "unauthenticated",
		"the bearer token is missing, expired or revoked")
)

// Identity is what the publisher reports about a player who has signed in.
type Identity struct {
	AccountID     int64
	Battletag     string
	Token         string
	TokenLifetime time.Duration
}

// Provider is the publisher's OAuth service.
type Provider interface {
	BuildAuthorizeURL(state string) string
	// ExchangeCode returns ErrInvalidCode or ErrScopeDeclined when the publisher refuses.
	ExchangeCode(ctx context.Context, code string) (Identity, error)
}

// Attempt is a sign-in that waits for the publisher's redirect.
type Attempt struct {
	VerifierHash []byte
	Region       game.Region
	ExpiresAt    time.Time
}

// PublisherToken is a player's publisher token as stored.
type PublisherToken struct {
	Ciphertext []byte
	ExpiresAt  time.Time
}

// Grant is a sign-in that the publisher has confirmed and the app has yet to exchange for a session.
type Grant struct {
	Attempt
	AccountID      int64
	Battletag      string
	PublisherToken PublisherToken
}

// Session is a signed-in device.
type Session struct {
	AccessToken string
	ExpiresAt   time.Time
	AccountID   int64
	Battletag   string
}

// Store persists sign-ins, accounts and sessions. It sees only hashes and ciphertext.
type Store interface {
	CreateAttempt(ctx context.Context, stateHash []byte, attempt Attempt) error
	// ConsumeAttempt deletes and returns an unexpired attempt, or returns ErrInvalidState.
	ConsumeAttempt(ctx context.Context, stateHash []byte, now time.Time) (Attempt, error)
	CreateGrant(ctx context.Context, codeHash []byte, grant Grant) error
	// ConsumeGrant deletes and returns the unexpired grant that matches every argument, or returns ErrInvalidCode.
	ConsumeGrant(ctx context.Context, codeHash, verifierHash []byte, region game.Region, now time.Time) (Grant, error)
	// CreateSession creates or updates the account of grant and adds a session to it.
	CreateSession(ctx context.Context, tokenHash []byte, grant Grant, now, expiresAt time.Time) error
	// UseSession returns the account of an unexpired session and records its activity, or returns ErrNoSession.
	UseSession(ctx context.Context, tokenHash []byte, now time.Time) (accountID int64, err error)
	DeleteSession(ctx context.Context, tokenHash []byte) error
	FindPublisherToken(ctx context.Context, accountID int64) (PublisherToken, error)
	DeleteAccount(ctx context.Context, accountID int64) error
}
