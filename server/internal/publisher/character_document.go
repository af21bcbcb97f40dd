package publisher

import (
	"context"
	"fmt"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// characterDocumentJSON is embedded in the body of a sub-resource whose other fields can all be omitted. Its one
// field tells a document with nothing in it from some other JSON value, which must not replace stored data.
type characterDocumentJSON struct {
	Character *struct{} `json:"character"`
}

func (body characterDocumentJSON) hasCharacter() bool {
	return body.Character != nil
}

// fetchCharacterDocument is getCharacterResource for a target that embeds characterDocumentJSON.
func (c *Client) fetchCharacterDocument(
	ctx context.Context, address character.Address, suffix string, locale game.Locale,
	target interface{ hasCharacter() bool },
) error {
	err := c.getCharacterResource(ctx, address, suffix, locale, target)
	if err == nil && !target.hasCharacter() {
		return fmt.Errorf("%w: the body of %s has no character", game.ErrUnavailable, suffix)
	}
	return err
}
