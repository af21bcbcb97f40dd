package auth

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/quota"
	"ninefold/server/internal/secret"
)

const (
	// attemptLifetime leaves time for a password reset or a second factor.
	attemptLifetime = 30 * time.Minute
	grantLifetime   = 5 * time.Minute
	sessionLifetime = 30 * 24 * time.Hour
)

// SignIn describes a completed sign-in to a SignInListener.
type SignIn struct {
	AccountID      int64
	Region         game.Region
	PublisherToken string
}

// SignInListener runs before the session is returned. Its error is logged and does not fail the sign-in.
type SignInListener func(ctx context.Context, signIn SignIn) error

// Service runs the sign-in flow: StartSignIn, then CompleteAuthorization, then ExchangeCode.
type Service struct {
	store     Store
	provider  Provider
	cipher    *secret.Cipher
	logger    *slog.Logger
	now       func() time.Time
	listeners []SignInListener
}

// NewService returns a Service.
func NewService(
	store Store, provider Provider, cipher *secret.Cipher, logger *slog.Logger, now func() time.Time,
) *Service {
	return &Service{store: store, provider: provider, cipher: cipher, logger: logger, now: now}
}

// AddSignInListener registers listener. Call it only while wiring.
func (s *Service) AddSignInListener(listener SignInListener) {
	s.listeners = append(s.listeners, listener)
}

// StartSignIn returns the publisher's sign-in page and the verifier that ExchangeCode will require.
// The verifier never travels in a URL, so a leaked redirect is not enough to get a session.
func (s *Service) StartSignIn(ctx context.Context, region game.Region) (authorizeURL, verifier string, err error) {
	state, verifier := secret.NewToken(), secret.NewToken()
	attempt := Attempt{VerifierHash: secret.HashToken(verifier), Region: region, ExpiresAt: s.now().Add(attemptLifetime)}
	if err := s.store.CreateAttempt(ctx, secret.HashToken(state), attempt); err != nil {
		return "", "", fmt.Errorf("store the sign-in attempt: %w", err)
	}
	return s.provider.BuildAuthorizeURL(state), verifier, nil
}

// CancelAuthorization ends the attempt of state after the player has declined.
func (s *Service) CancelAuthorization(ctx context.Context, state string) error {
	_, err := s.store.ConsumeAttempt(ctx, secret.HashToken(state), s.now())
	return err
}

// CompleteAuthorization redeems the publisher's code and returns our own single-use code for the app.
func (s *Service) CompleteAuthorization(ctx context.Context, state, publisherCode string) (string, error) {
	attempt, err := s.store.ConsumeAttempt(ctx, secret.HashToken(state), s.now())
	if err != nil {
		return "", err
	}
	identity, err := s.provider.ExchangeCode(ctx, publisherCode)
	if err != nil {
		return "", err
	}
	attempt.ExpiresAt = s.now().Add(grantLifetime)
	code := secret.NewToken()
	return code, s.store.CreateGrant(ctx, secret.HashToken(code), Grant{
		Attempt: attempt, AccountID: identity.AccountID, Battletag: identity.Battletag,
		PublisherToken: PublisherToken{
			Ciphertext: s.cipher.Encrypt(identity.Token), ExpiresAt: s.now().Add(identity.TokenLifetime),
		},
	})
}

// ExchangeCode redeems a code from CompleteAuthorization for a session.
func (s *Service) ExchangeCode(ctx context.Context, code, verifier string, region game.Region) (Session, error) {
	now := s.now()
	grant, err := s.store.ConsumeGrant(ctx, secret.HashToken(code), secret.HashToken(verifier), region, now)
	if err != nil {
		return Session{}, err
	}
	publisherToken, err := s.cipher.Decrypt(grant.PublisherToken.Ciphertext)
	if err != nil {
		return Session{}, fmt.Errorf("read the granted publisher token: %w", err)
	}
	session := Session{
		AccessToken: secret.NewToken(), ExpiresAt: now.Add(sessionLifetime),
		AccountID: grant.AccountID, Battletag: grant.Battletag,
	}
	if err := s.store.CreateSession(ctx, secret.HashToken(session.AccessToken), grant, now, session.ExpiresAt); err != nil {
		return Session{}, fmt.Errorf("store the session: %w", err)
	}
	s.notifyListeners(ctx, SignIn{AccountID: grant.AccountID, Region: region, PublisherToken: publisherToken})
	return session, nil
}

func (s *Service) notifyListeners(ctx context.Context, signIn SignIn) {
	ctx = quota.WithAccount(ctx, signIn.AccountID)
	for _, listener := range s.listeners {
		if err := listener(ctx, signIn); err != nil {
			s.logger.WarnContext(ctx, "sign-in listener failed", "account_id", signIn.AccountID, "error", err)
		}
	}
}

// Authenticate returns the account of accessToken, or ErrNoSession.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (int64, error) {
	return s.store.UseSession(ctx, secret.HashToken(accessToken), s.now())
}

// SignOut revokes accessToken.
func (s *Service) SignOut(ctx context.Context, accessToken string) error {
	return s.store.DeleteSession(ctx, secret.HashToken(accessToken))
}

// GetPublisherToken returns the player's publisher token, or game.ErrUserTokenExpired.
func (s *Service) GetPublisherToken(ctx context.Context, accountID int64) (string, error) {
	stored, err := s.store.FindPublisherToken(ctx, accountID)
	if err != nil {
		return "", fmt.Errorf("find the publisher token of account %d: %w", accountID, err)
	}
	// A token that was encrypted before TOKEN_ENCRYPTION_KEY changed is as unusable as an expired one.
	token, err := s.cipher.Decrypt(stored.Ciphertext)
	if err != nil || !s.now().Before(stored.ExpiresAt) {
		return "", game.ErrUserTokenExpired
	}
	return token, nil
}

// DeleteAccount removes the account with its sessions and all its data.
func (s *Service) DeleteAccount(ctx context.Context, accountID int64) error {
	return s.store.DeleteAccount(ctx, accountID)
}
