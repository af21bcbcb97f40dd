package httpapi

import "context"

// RegisterDevice serves PUT /push-token.
func (h TokenHandler) RegisterDevice(
	ctx context.Context, request RegisterDeviceRequestObject,
) (RegisterDeviceResponseObject, error) {
	pushToken, err := h.Devices.Register(ctx, getAccountID(ctx), request.Body.PushToken)
	return RegisterDevice200JSONResponse{PushToken: pushToken}, err
}

// RevokeDevice serves DELETE /push-token.
func (h TokenHandler) RevokeDevice(ctx context.Context, _ RevokeDeviceRequestObject) (RevokeDeviceResponseObject, error) {
	return RevokeDevice204Response{}, h.Devices.Revoke(ctx, getBearerToken(ctx))
}

// ListPushEvents serves GET /push-events.
func (h TokenHandler) ListPushEvents(
	ctx context.Context, _ ListPushEventsRequestObject,
) (ListPushEventsResponseObject, error) {
	events, err := h.Devices.ListEvents(ctx, getBearerToken(ctx))
	return ListPushEvents200JSONResponse{Events: events}, err
}

// AcknowledgePushEvent serves DELETE /push-events/{eventId}.
func (h TokenHandler) AcknowledgePushEvent(
	ctx context.Context, request AcknowledgePushEventRequestObject,
) (AcknowledgePushEventResponseObject, error) {
	return AcknowledgePushEvent204Response{}, h.Devices.AcknowledgeEvent(ctx, getBearerToken(ctx), request.EventID)
}
