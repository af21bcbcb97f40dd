package httpapi

import (
	"context"

	"ninefold/server/internal/gamedata"
)

// GameDataHandler serves the public game facts.
type GameDataHandler struct {
	GameData *gamedata.Service
}

// GetWeek serves GET /week.
func (h GameDataHandler) GetWeek(ctx context.Context, request GetWeekRequestObject) (GetWeekResponseObject, error) {
	week := h.GameData.GetWeek(ctx, request.Params.Region)
	return GetWeek200JSONResponse{WeekStart: week.Start.UnixMilli(), NextResetAt: week.End.UnixMilli()}, nil
}

// GetAffixes serves GET /affixes.
func (h GameDataHandler) GetAffixes(ctx context.Context, request GetAffixesRequestObject) (GetAffixesResponseObject, error) {
	weekly, err := h.GameData.GetAffixes(ctx, request.Params.Region, request.Params.Locale)
	return GetAffixes200JSONResponse{
		WeekStart: weekly.Week.Start.UnixMilli(), FetchedAt: weekly.FetchedAt.UnixMilli(), Affixes: weekly.Affixes,
	}, err
}

// ListClasses serves GET /classes.
func (h GameDataHandler) ListClasses(ctx context.Context, request ListClassesRequestObject) (ListClassesResponseObject, error) {
	classes, err := h.GameData.ListClasses(ctx, request.Params.Region, request.Params.Locale)
	return ListClasses200JSONResponse{Classes: classes}, err
}
