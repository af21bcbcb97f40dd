package httpapi

import (
	"context"

	"ninefold/server/internal/characterdetail"
)

// CharacterDetailHandler serves the tabs of the Character screen.
type CharacterDetailHandler struct {
	Details *characterdetail.Service
}

// GetCharacterDetail serves GET /characters/{characterId}.
func (h CharacterDetailHandler) GetCharacterDetail(
	ctx context.Context, request GetCharacterDetailRequestObject,
) (GetCharacterDetailResponseObject, error) {
	detail, err := h.Details.GetDetail(ctx, getAccountID(ctx), request.CharacterID, request.Params.Locale)
	return GetCharacterDetail200JSONResponse(detail), err
}
