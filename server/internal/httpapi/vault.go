package httpapi

import (
	"context"
	"time"

	"ninefold/server/internal/vault"
)

// VaultHandler serves the vault's own routes. The statuses themselves are part of each character's row.
type VaultHandler struct {
	Vault *vault.Service
}

// GetVaultContent serves GET /vault/content.
func (h VaultHandler) GetVaultContent(
	ctx context.Context, request GetVaultContentRequestObject,
) (GetVaultContentResponseObject, error) {
	content, err := h.Vault.GetContent(ctx, request.Params.Region, request.Params.Locale)
	return GetVaultContent200JSONResponse(content), err
}

// SaveVaultEdit serves PUT /characters/{characterId}/vault/edits/{row}.
func (h VaultHandler) SaveVaultEdit(
	ctx context.Context, request SaveVaultEditRequestObject,
) (SaveVaultEditResponseObject, error) {
	address := vault.RowAddress{
		AccountID: getAccountID(ctx), CharacterID: request.CharacterID, RowName: vault.RowName(request.Row),
	}
	status, err := h.Vault.SaveEdit(ctx, address, time.UnixMilli(request.Body.WeekStart), request.Body.Count)
	return SaveVaultEdit200JSONResponse(status), err
}

// DeleteVaultEdit serves DELETE /characters/{characterId}/vault/edits/{row}.
func (h VaultHandler) DeleteVaultEdit(
	ctx context.Context, request DeleteVaultEditRequestObject,
) (DeleteVaultEditResponseObject, error) {
	address := vault.RowAddress{
		AccountID: getAccountID(ctx), CharacterID: request.CharacterID, RowName: vault.RowName(request.Row),
	}
	status, err := h.Vault.DeleteEdit(ctx, address)
	return DeleteVaultEdit200JSONResponse(status), err
}
