package httpapi

import "context"

// ListAlerts serves GET /alerts.
func (h TokenHandler) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	alerts, err := h.Alerts.ListAlerts(ctx, getAccountID(ctx), request.Params.Region)
	return ListAlerts200JSONResponse{Alerts: alerts}, err
}

// SaveAlert serves PUT /alerts.
func (h TokenHandler) SaveAlert(ctx context.Context, request SaveAlertRequestObject) (SaveAlertResponseObject, error) {
	if err := checkRegionServed(h.Regions, request.Body.Region); err != nil {
		return nil, err
	}
	saved, err := h.Alerts.SaveAlert(ctx, getAccountID(ctx), *request.Body)
	return SaveAlert200JSONResponse(saved), err
}

// DeleteAlert serves DELETE /alerts/{alertId}.
func (h TokenHandler) DeleteAlert(
	ctx context.Context, request DeleteAlertRequestObject,
) (DeleteAlertResponseObject, error) {
	return DeleteAlert204Response{}, h.Alerts.DeleteAlert(ctx, getAccountID(ctx), request.AlertID, request.Params.Version)
}
