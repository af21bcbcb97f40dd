package character

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"ninefold/server/internal/game"
)

const (
	// documentMaxAge renews the document of a character that is not played, before retentionLimit deletes it.
	documentMaxAge = 25 * 24 * time.Hour
	// missingDocumentMaxAge is short because a document, notably the portrait, can appear a day after the logout.
	missingDocumentMaxAge = 24 * time.Hour
	staleDocumentTimeout  = 2 * time.Second
)

// ErrEmptyDocument reports a response without any field. It never replaces a stored document.
var ErrEmptyDocument = fmt.Errorf("%w: the document is empty", game.ErrUnavailable)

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
	// Stale is true when the document is outdated or absent and the publisher has not supplied a newer one.
	Stale bool
	// LastLogoutAt is the logout that Value dates from.
	LastLogoutAt time.Time
	FetchedAt    time.Time
}

// Load returns a character's document for a waiting player. A current document costs no publisher call. An outdated
// one is returned as Stale if the publisher fails or takes longer than staleDocumentTimeout, and the fetch continues
// in the background. A publisher error is returned only when nothing is stored.
func Load[T any](
	ctx context.Context, s *Service, resource Resource[T], character Character, locale game.Locale,
) (Document[T], error) {
	stored, err := readDocument(ctx, s, resource, character, locale)
	if err != nil || !stored.Stale {
		return stored, err
	}
	if stored.FetchedAt.IsZero() {
		return fetchDocument(ctx, s, resource, character, locale, stored)
	}
	result := make(chan Document[T], 1)
	s.deps.Background.Go(ctx, "fetch character document", func(ctx context.Context) error {
		document, err := fetchDocument(ctx, s, resource, character, locale, stored)
		result <- document
		return err
	})
	select {
	case document := <-result:
		return document, nil
	case <-time.After(staleDocumentTimeout):
		return stored, nil
	}
}

// Sync returns a character's document, and waits for the publisher unless the stored one is current. On failure it
// returns the error together with the stored document, marked Stale.
func Sync[T any](
	ctx context.Context, s *Service, resource Resource[T], character Character, locale game.Locale,
) (Document[T], error) {
	stored, err := readDocument(ctx, s, resource, character, locale)
	if err != nil || !stored.Stale {
		return stored, err
	}
	return fetchDocument(ctx, s, resource, character, locale, stored)
}

func (r Resource[T]) getKey(character Character, locale game.Locale) DocumentKey {
	if !r.Localized {
		locale = ""
	}
	return DocumentKey{CharacterKey: character.Key, Resource: r.Name, Locale: locale}
}

// isCurrent reports whether d can be used without asking the publisher, which rewrites documents only at logout.
func (d StoredDocument) isCurrent(lastLogoutAt, now time.Time) bool {
	maxAge := documentMaxAge
	if d.Content == nil {
		maxAge = missingDocumentMaxAge
	}
	return d.LastLogoutAt.Equal(lastLogoutAt) && now.Sub(d.FetchedAt) < maxAge
}

// readDocument returns the stored document, which is Stale if it is outdated or absent.
func readDocument[T any](
	ctx context.Context, s *Service, resource Resource[T], character Character, locale game.Locale,
) (Document[T], error) {
	absent := Document[T]{Stale: true}
	stored, err := s.deps.Store.FindDocument(ctx, resource.getKey(character, locale))
	if err != nil || stored == nil {
		return absent, err
	}
	document := Document[T]{
		Found:        stored.Content != nil,
		Stale:        !stored.isCurrent(character.LastLogoutAt, s.deps.Now()),
		LastLogoutAt: stored.LastLogoutAt,
		FetchedAt:    stored.FetchedAt,
	}
	// An earlier release can have stored another shape, which a new fetch replaces.
	if document.Found && json.Unmarshal(stored.Content, &document.Value) != nil {
		return absent, nil
	}
	return document, nil
}

// fetchDocument fetches and stores a document. On failure it stores nothing and returns fallback with the error.
func fetchDocument[T any](
	ctx context.Context, s *Service, resource Resource[T], character Character, locale game.Locale,
	fallback Document[T],
) (Document[T], error) {
	value, err := resource.Fetch(ctx, character.Address, locale)
	isAbsent := isMissing(err) || errors.Is(err, ErrEmptyDocument) && !fallback.Found
	if err != nil && !isAbsent {
		return fallback, fmt.Errorf("fetch %s of %s: %w", resource.Name, character.ID, err)
	}
	document := Document[T]{Found: err == nil, LastLogoutAt: character.LastLogoutAt, FetchedAt: s.deps.Now()}
	stored := StoredDocument{LastLogoutAt: document.LastLogoutAt, FetchedAt: document.FetchedAt}
	if document.Found {
		document.Value = value
		if stored.Content, err = json.Marshal(value); err != nil {
			return fallback, fmt.Errorf("encode %s of %s: %w", resource.Name, character.ID, err)
		}
	}
	if err := s.deps.Store.SaveDocument(ctx, resource.getKey(character, locale), stored); err != nil {
		return fallback, err
	}
	return document, nil
}
