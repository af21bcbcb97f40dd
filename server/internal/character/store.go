package character

import (
	"context"
	"time"

	"ninefold/server/internal/game"
)

// View identifies an account's roster in one region, with names in one locale.
type View struct {
	AccountID int64
	Region    game.Region
	Locale    game.Locale
}

// Store persists rosters, documents and the refresh queue.
type Store interface {
	RosterStore
	ProfileStore
	QueueStore
}

// RosterStore persists which characters an account has. Its Find methods return ErrNotFound.
type RosterStore interface {
	// ReplaceRoster makes entries the account's characters of one region and line, and returns how many are new.
	ReplaceRoster(ctx context.Context, accountID int64, region game.Region, line game.Line, entries []RosterEntry,
		now time.Time) (int, error)
	// SaveImportResult records the problem code of an import, or its time when failure is empty.
	SaveImportResult(ctx context.Context, accountID int64, region game.Region, failure string, now time.Time) error
	ListCharacters(ctx context.Context, view View) ([]Character, error)
	CountOtherRegions(ctx context.Context, accountID int64, region game.Region) ([]RegionCount, error)
	FindCharacter(ctx context.Context, accountID int64, id string, locale game.Locale) (Character, error)
	FindCharacterByKey(ctx context.Context, key int64, locale game.Locale) (Character, error)
	// FindCharacterByPortrait searches the available characters of every account.
	FindCharacterByPortrait(ctx context.Context, portraitID string) (Character, error)
	ListActiveCharacters(ctx context.Context, region game.Region, minLevel int, since time.Time) ([]Character, error)
	SavePreferences(ctx context.Context, accountID int64, id string, preferences Preferences) error
}

// ProfileStore persists what the publisher says about one character.
type ProfileStore interface {
	SaveProfile(ctx context.Context, character Character, locale game.Locale) error
	SaveFailure(ctx context.Context, key int64, failure string) error
	// DeleteProfile reduces a character to its roster fields and deletes its documents.
	DeleteProfile(ctx context.Context, key int64, status Status, now time.Time) error
	// FindDocument returns nil when no document is stored.
	FindDocument(ctx context.Context, key DocumentKey) (*StoredDocument, error)
	SaveDocument(ctx context.Context, key DocumentKey, document StoredDocument) error
	ListUnvalidatedCharacters(ctx context.Context, before time.Time, limit int) ([]Character, error)
	SaveValidation(ctx context.Context, key int64, now time.Time) error
	// DeleteFetchedBefore deletes the rows, profiles and documents that the publisher last supplied before cutoff.
	DeleteFetchedBefore(ctx context.Context, cutoff time.Time) error
}

// QueueStore persists the rows that await a refresh, so that any instance can continue the work of another.
type QueueStore interface {
	GetRosterState(ctx context.Context, view View) (RosterState, error)
	// QueueRows reports false, and queues nothing, when the view was queued after request.UnlessQueuedAfter.
	QueueRows(ctx context.Context, view View, request QueueRequest) (bool, error)
	// ClaimRow returns the unclaimed row with the highest level, or nil when there is none.
	ClaimRow(ctx context.Context, view View, now time.Time) (*Character, error)
	DequeueRow(ctx context.Context, key int64, locale game.Locale) error
	CountPendingRows(ctx context.Context, view View) (int, error)
	// ExpireRefreshes makes the next read of each of the account's views start a refresh.
	ExpireRefreshes(ctx context.Context, accountID int64) error
	// FindLatestView returns the view that the account last refreshed, or else the region with most characters. It
	// returns nil when there is neither.
	FindLatestView(ctx context.Context, accountID int64) (*View, error)
	// FindLatestLocale returns the locale in which the owner of a character last refreshed its region.
	FindLatestLocale(ctx context.Context, key int64) (game.Locale, error)
	// RecordRequest reports false when the account already requested action within interval.
	RecordRequest(ctx context.Context, accountID int64, action string, now time.Time, interval time.Duration) (bool, error)
}

// Preferences is a change to the player's choices for a character. A nil field keeps its value.
type Preferences struct {
	Pinned *bool
	Hidden *bool
}

// DocumentKey identifies a stored document. Locale is empty for a resource without names.
type DocumentKey struct {
	CharacterKey int64
	Resource     string
	Locale       game.Locale
}

// StoredDocument is a Document with its value as JSON. Content is nil when the publisher has no such document.
type StoredDocument struct {
	Content      []byte
	LastLogoutAt time.Time
	FetchedAt    time.Time
}

// RosterState is the import and refresh history of a View. The time of an event that never happened is zero.
type RosterState struct {
	ImportedAt    time.Time
	ImportFailure string
	// StartedAt is when every row was last queued, and QueuedAt is when any row was.
	StartedAt time.Time
	QueuedAt  time.Time
	// ClaimedAt is the latest claim among the rows that are still queued.
	ClaimedAt time.Time
}

// Scope selects the rows to queue.
type Scope int

// The values of Scope.
const (
	ScopeNone Scope = iota
	// ScopeUnfinished selects the rows that failed, were never loaded, or were claimed and abandoned.
	ScopeUnfinished
	ScopeAll
)

// QueueRequest is the argument of QueueStore.QueueRows.
type QueueRequest struct {
	Scope Scope
	Now   time.Time
	// AbandonedBefore releases older claims.
	AbandonedBefore time.Time
	// UnlessQueuedAfter lets only one of several concurrent callers queue the rows. Nil queues unconditionally.
	UnlessQueuedAfter *time.Time
}
