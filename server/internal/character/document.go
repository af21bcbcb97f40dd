package character

import (
	"context"
	"time"

	"ninefold/server/internal/game"
)

// Resource describes one kind of publisher document of a character. T is stored as JSON.
type Resource[T any] struct {
	// Name is the storage key. Changing it discards the stored documents.
	Name string
	// Localized is true when T contains names, so that each locale is stored separately.
	Localized bool
	Fetch     func(ctx context.Context, address Address, locale game.Locale) (T, error)
}

// Document is the value of a Resource for one character.
type Document[T any] struct {
	// Value is the zero value unless Found is true.
	Value T
	// Found is false when the publisher answered 403 or 404, or has never answered.
	Found bool
	// Stale is true when the publisher could not be read, so that Value is from an earlier fetch or is absent.
	Stale bool
	// LastLogoutAt is the logout that Value dates from.
	LastLogoutAt time.Time
	FetchedAt    time.Time
}
