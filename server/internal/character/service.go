package character

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// Season is a keystone season.
type Season struct {
	ID    int
	Start time.Time
}

// Notifier tells an account's connected devices about the progress of a refresh.
type Notifier interface {
	NotifyRow(ctx context.Context, view View, character Character, pendingCount int) error
	NotifyRoster(ctx context.Context, view View) error
}

// Background runs work that outlives the request that started it.
type Background interface {
	Go(ctx context.Context, name string, task func(context.Context) error)
}

// Dependencies are the collaborators and settings of a Service.
type Dependencies struct {
	Store      Store
	Source     Source
	Background Background
	// GetUserToken returns the account's publisher token, or game.ErrUserTokenExpired.
	GetUserToken func(ctx context.Context, accountID int64) (string, error)
	// GetSeason returns the current season, also while the publisher is unavailable.
	GetSeason func(ctx context.Context, region game.Region) Season
	Regions   []game.Region
	MaxLevel  int
	Now       func() time.Time
	Logger    *slog.Logger
}

// Service imports rosters and refreshes characters.
//
// Its notifier, observer and Forever describer depend on the Service in turn, so they are set after NewService and
// before the first request.
type Service struct {
	deps     Dependencies
	notifier Notifier
	observer Observer
	forever  ForeverDescriber
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// SetNotifier sets the receiver of refresh progress.
func (s *Service) SetNotifier(notifier Notifier) {
	s.notifier = notifier
}

// SetObserver sets the receiver of each refreshed character's activity.
func (s *Service) SetObserver(observer Observer) {
	s.observer = observer
}

// SetForeverDescriber sets the source of a Forever row's specialization and item level.
func (s *Service) SetForeverDescriber(describer ForeverDescriber) {
	s.forever = describer
}

// FindCharacter returns the account's character with this id as it is stored, or ErrNotFound.
func (s *Service) FindCharacter(
	ctx context.Context, accountID int64, id string, locale game.Locale,
) (Character, error) {
	return s.deps.Store.FindCharacter(ctx, accountID, id, locale)
}

// OpenCharacter is FindCharacter, except that it first loads a character of which only the roster fields are known.
func (s *Service) OpenCharacter(
	ctx context.Context, accountID int64, id string, locale game.Locale,
) (Character, error) {
	character, err := s.FindCharacter(ctx, accountID, id, locale)
	if err != nil || character.Status != StatusListed {
		return character, err
	}
	refreshErr := s.refreshProfile(ctx, character, locale)
	character, err = s.FindCharacter(ctx, accountID, id, locale)
	if err == nil && character.Status == StatusListed {
		return character, refreshErr
	}
	return character, err
}

// SavePreferences pins or hides the account's character with this id, or returns ErrNotFound.
func (s *Service) SavePreferences(ctx context.Context, accountID int64, id string, preferences Preferences) error {
	return s.deps.Store.SavePreferences(ctx, accountID, id, preferences)
}

// ListVaultCharacters returns the characters with a vault whose account has read its roster since activeSince.
func (s *Service) ListVaultCharacters(
	ctx context.Context, region game.Region, activeSince time.Time,
) ([]Character, error) {
	return s.deps.Store.ListActiveCharacters(ctx, region, s.deps.MaxLevel, activeSince)
}

// FindPortraitURL returns the address of a character's portrait, or game.ErrNotFound. It knows only stored
// characters, so an arbitrary portraitID costs no publisher call.
func (s *Service) FindPortraitURL(ctx context.Context, portraitID string) (string, error) {
	character, err := s.deps.Store.FindCharacterByPortrait(ctx, portraitID)
	if errors.Is(err, ErrNotFound) {
		return "", game.ErrNotFound
	}
	if err != nil {
		return "", err
	}
	portrait, err := Load(ctx, s, s.portraitResource(), character, "")
	if err == nil && !portrait.Found {
		return "", game.ErrNotFound
	}
	return portrait.Value, err
}

// isMissing reports whether err is the publisher's final answer that a resource cannot be had.
func isMissing(err error) bool {
	return errors.Is(err, game.ErrNotFound) || errors.Is(err, game.ErrForbidden)
}

// getFailureCode returns the problem code to store for err, or "" for nil.
func getFailureCode(err error) string {
	if err == nil {
		return ""
	}
	if known, ok := errors.AsType[*problem.Error](err); ok {
		return known.Code
	}
	return game.ErrUnavailable.Code
}

// isTransient reports whether a later attempt can succeed where one failed with this problem code.
func isTransient(failure string) bool {
	return failure == game.ErrUnavailable.Code || failure == game.ErrQuotaExhausted.Code
}
