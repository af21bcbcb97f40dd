package httpapi

import (
	"context"

	"ninefold/server/internal/talent"
)

// TalentHandler serves talent trees and characters' loadouts.
type TalentHandler struct {
	Talents *talent.Service
}

// GetSpecTalents serves GET /talents/{specId}.
func (h TalentHandler) GetSpecTalents(
	ctx context.Context, request GetSpecTalentsRequestObject,
) (GetSpecTalentsResponseObject, error) {
	talents, err := h.Talents.GetSpecTalents(ctx, request.Params.Region, request.Params.Locale, request.SpecID)
	return GetSpecTalents200JSONResponse(talents), err
}

// GetCharacterLoadout serves GET /characters/{characterId}/loadout.
func (h TalentHandler) GetCharacterLoadout(
	ctx context.Context, request GetCharacterLoadoutRequestObject,
) (GetCharacterLoadoutResponseObject, error) {
	loadout, err := h.Talents.GetActiveLoadout(ctx, getAccountID(ctx), request.CharacterID)
	return GetCharacterLoadout200JSONResponse(loadout), err
}
