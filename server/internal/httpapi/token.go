package httpapi

import (
	"context"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
	"ninefold/server/internal/notification"
	"ninefold/server/internal/tokenprice"
)

// TokenHandler serves the token's price, its alerts and their delivery.
type TokenHandler struct {
	Prices  *tokenprice.Service
	Alerts  *alert.Service
	Devices *notification.DeviceService
	Emails  *notification.EmailService
	Regions []game.Region
}

// GetTokenPrice serves GET /token.
func (h TokenHandler) GetTokenPrice(
	ctx context.Context, request GetTokenPriceRequestObject,
) (GetTokenPriceResponseObject, error) {
	snapshot, err := h.Prices.GetPrice(ctx, request.Params.Region)
	return GetTokenPrice200JSONResponse(snapshot), err
}

// GetTokenHistory serves GET /token/history.
func (h TokenHandler) GetTokenHistory(
	ctx context.Context, request GetTokenHistoryRequestObject,
) (GetTokenHistoryResponseObject, error) {
	snapshots, err := h.Prices.ListHistory(ctx, request.Params.Region, request.Params.After)
	return GetTokenHistory200JSONResponse{Snapshots: snapshots}, err
}
