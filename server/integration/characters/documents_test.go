package characters_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// openCharacter signs in, and opens a character whose roster has never been read.
func openCharacter(t *testing.T) (*testserver.Server, character.Character) {
	t.Helper()
	server, _ := startWithCharacters(t, standin.Character{Name: "Mirel", Level: 40})
	opened, err := server.App.Characters.OpenCharacter(t.Context(), customAccountID, "us-draenor-mirel", "en_US")
	require.NoError(t, err)
	return server, opened
}

func newTextResource(fetch func() (string, error)) character.Resource[string] {
	return character.Resource[string]{
		Name:  "text",
		Fetch: func(context.Context, character.Address, game.Locale) (string, error) { return fetch() },
	}
}

// storeOutdatedText stores the document "old" and returns the character as of a later logout.
func storeOutdatedText(t *testing.T) (*testserver.Server, character.Character) {
	t.Helper()
	server, subject := openCharacter(t)
	resource := newTextResource(func() (string, error) { return "old", nil })
	_, err := character.Sync(t.Context(), server.App.Characters, resource, subject, "en_US")
	require.NoError(t, err)
	subject.LastLogoutAt = subject.LastLogoutAt.Add(day)
	return server, subject
}

func TestOpenCharacter_LoadsARowThatWasOnlyListed(t *testing.T) {
	_, opened := openCharacter(t)

	assert.Equal(t, character.StatusAvailable, opened.Status)
}

func TestLoad_ReturnsTheErrorWhenNothingIsStored(t *testing.T) {
	server, subject := openCharacter(t)
	resource := newTextResource(func() (string, error) { return "", game.ErrUnavailable })

	_, err := character.Load(t.Context(), server.App.Characters, resource, subject, "en_US")

	assert.ErrorIs(t, err, game.ErrUnavailable)
}

func TestLoad_ReturnsTheOutdatedDocumentWhenThePublisherFails(t *testing.T) {
	server, subject := storeOutdatedText(t)
	resource := newTextResource(func() (string, error) { return "", game.ErrUnavailable })

	document, err := character.Load(t.Context(), server.App.Characters, resource, subject, "en_US")

	require.NoError(t, err)
	assert.Equal(t, "old", document.Value)
	assert.True(t, document.Stale)
}

func TestLoad_FinishesASlowFetchInTheBackground(t *testing.T) {
	server, subject := storeOutdatedText(t)
	responses := make(chan string)
	resource := newTextResource(func() (string, error) { return <-responses, nil })

	first, err := character.Load(t.Context(), server.App.Characters, resource, subject, "en_US")
	require.NoError(t, err)
	responses <- "new"
	close(responses)
	server.WaitUntilIdle()
	second, err := character.Load(t.Context(), server.App.Characters, resource, subject, "en_US")
	require.NoError(t, err)

	assert.Equal(t, []string{"old", "new"}, []string{first.Value, second.Value})
}

func TestLoad_ReplacesADocumentOfAnotherShape(t *testing.T) {
	server, subject := storeOutdatedText(t)
	subject.LastLogoutAt = subject.LastLogoutAt.Add(-day)
	resource := character.Resource[int]{
		Name: "text", Fetch: func(context.Context, character.Address, game.Locale) (int, error) { return 7, nil },
	}

	document, err := character.Load(t.Context(), server.App.Characters, resource, subject, "en_US")

	require.NoError(t, err)
	assert.Equal(t, 7, document.Value)
}
