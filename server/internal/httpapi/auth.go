package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/url"
	"strconv"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/game"
)

// AuthHandler serves /auth and /account.
type AuthHandler struct {
	Auth      *auth.Service
	PublicURL string
	Regions   []game.Region
	Logger    *slog.Logger
}

// StartSignIn serves POST /auth/start.
func (h AuthHandler) StartSignIn(ctx context.Context, request StartSignInRequestObject) (StartSignInResponseObject, error) {
	if err := checkRegionServed(h.Regions, request.Body.Region); err != nil {
		return nil, err
	}
	authorizeURL, verifier, err := h.Auth.StartSignIn(ctx, request.Body.Region)
	return StartSignIn200JSONResponse{AuthorizeURL: authorizeURL, Verifier: verifier}, err
}

// ReceiveAuthorization serves GET /auth/callback. What the player can act on is redirected to the app's sheet.
func (h AuthHandler) ReceiveAuthorization(
	ctx context.Context, request ReceiveAuthorizationRequestObject,
) (ReceiveAuthorizationResponseObject, error) {
	if request.Params.Code == nil {
		return h.redirectToApp("error", "access_denied"), h.Auth.CancelAuthorization(ctx, request.Params.State)
	}
	code, err := h.Auth.CompleteAuthorization(ctx, request.Params.State, *request.Params.Code)
	switch {
	case errors.Is(err, auth.ErrScopeDeclined):
		return h.redirectToApp("error", auth.ErrScopeDeclined.Code), nil
	case errors.Is(err, game.ErrUnavailable):
		h.Logger.WarnContext(ctx, "sign-in failed at the publisher", "error", err)
		return h.redirectToApp("error", game.ErrUnavailable.Code), nil
	default:
		return h.redirectToApp("code", code), err
	}
}

func (h AuthHandler) redirectToApp(parameter, value string) ReceiveAuthorization302Response {
	location := h.PublicURL + "/auth/complete?" + url.Values{parameter: {value}}.Encode()
	return ReceiveAuthorization302Response{Headers: ReceiveAuthorization302ResponseHeaders{Location: location}}
}

// ShowSignInComplete serves GET /auth/complete.
func (AuthHandler) ShowSignInComplete(
	context.Context, ShowSignInCompleteRequestObject,
) (ShowSignInCompleteResponseObject, error) {
	return ShowSignInComplete204Response{}, nil
}

// ExchangeCode serves POST /auth/exchange.
func (h AuthHandler) ExchangeCode(ctx context.Context, request ExchangeCodeRequestObject) (ExchangeCodeResponseObject, error) {
	session, err := h.Auth.ExchangeCode(ctx, request.Body.Code, request.Body.Verifier, request.Body.Region)
	return ExchangeCode200JSONResponse{
		Region: request.Body.Region, AccessToken: session.AccessToken, ExpiresAt: session.ExpiresAt.UnixMilli(),
		AccountID: strconv.FormatInt(session.AccountID, 10), Battletag: session.Battletag,
	}, err
}

// SignOut serves POST /auth/sign-out.
func (h AuthHandler) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getBearerToken(ctx))
}

// DeleteAccount serves DELETE /account.
func (h AuthHandler) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Auth.DeleteAccount(ctx, getAccountID(ctx))
}
