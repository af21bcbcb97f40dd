package httpapi

import (
	"context"

	"ninefold/server/internal/mail"
)

// GetAlertEmail serves GET /alert-email.
func (h TokenHandler) GetAlertEmail(
	ctx context.Context, _ GetAlertEmailRequestObject,
) (GetAlertEmailResponseObject, error) {
	subscription, err := h.Emails.GetSubscription(ctx, getAccountID(ctx))
	return GetAlertEmail200JSONResponse(subscription), err
}

// SaveAlertEmail serves PUT /alert-email.
func (h TokenHandler) SaveAlertEmail(
	ctx context.Context, request SaveAlertEmailRequestObject,
) (SaveAlertEmailResponseObject, error) {
	subscription, err := h.Emails.Subscribe(ctx, getAccountID(ctx), request.Body.Address, request.Body.Language)
	return SaveAlertEmail200JSONResponse(subscription), err
}

// ConfirmAlertEmail serves POST /alert-email/confirm.
func (h TokenHandler) ConfirmAlertEmail(
	ctx context.Context, request ConfirmAlertEmailRequestObject,
) (ConfirmAlertEmailResponseObject, error) {
	subscription, err := h.Emails.Confirm(ctx, getAccountID(ctx), request.Body.Code)
	return ConfirmAlertEmail200JSONResponse(subscription), err
}

// DeleteAlertEmail serves DELETE /alert-email.
func (h TokenHandler) DeleteAlertEmail(
	ctx context.Context, _ DeleteAlertEmailRequestObject,
) (DeleteAlertEmailResponseObject, error) {
	return DeleteAlertEmail204Response{}, h.Emails.DeleteSubscription(ctx, getAccountID(ctx))
}

// GetUnsubscribePage serves GET /unsubscribe.
func (h TokenHandler) GetUnsubscribePage(
	_ context.Context, request GetUnsubscribePageRequestObject,
) (GetUnsubscribePageResponseObject, error) {
	page, err := mail.RenderUnsubscribePage(request.Params.Language)
	return GetUnsubscribePage200TextHTMLResponse{Body: page}, err
}

// Unsubscribe serves POST /unsubscribe.
func (h TokenHandler) Unsubscribe(
	ctx context.Context, request UnsubscribeRequestObject,
) (UnsubscribeResponseObject, error) {
	if err := h.Emails.Unsubscribe(ctx, request.Params.Token); err != nil {
		return nil, err
	}
	page, err := mail.RenderUnsubscribedPage(request.Params.Language)
	return Unsubscribe200TextHTMLResponse{Body: page}, err
}
