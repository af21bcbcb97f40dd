package publisher

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/background"
	"ninefold/server/internal/game"
)

const (
	profileScope = "wow.profile"
	// maxUserInfoBytes is far above the three fields of /userinfo.
	maxUserInfoBytes = 64 << 10
)

// BuildAuthorizeURL implements auth.Provider.
func (c *Client) BuildAuthorizeURL(state string) string {
	return c.buildOAuthConfig().AuthCodeURL(state)
}

// ExchangeCode implements auth.Provider.
func (c *Client) ExchangeCode(ctx context.Context, code string) (auth.Identity, error) {
	ctx, cancel := c.withOAuthClient(ctx)
	defer cancel()
	token, err := c.buildOAuthConfig().Exchange(ctx, code)
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok &&
		refusal.Response.StatusCode == http.StatusBadRequest {
		return auth.Identity{}, auth.ErrInvalidCode
	}
	if err != nil {
		return auth.Identity{}, describeOAuthFailure(err)
	}
	if scopes, _ := token.Extra("scope").(string); !slices.Contains(strings.Fields(scopes), profileScope) {
		return auth.Identity{}, auth.ErrScopeDeclined
	}
	identity, err := c.fetchUserInfo(ctx, token)
	if err != nil {
		return auth.Identity{}, fmt.Errorf("GET /userinfo: %w: %w", game.ErrUnavailable, err)
	}
	identity.Token, identity.TokenLifetime = token.AccessToken, time.Until(token.Expiry)
	return identity, nil
}

func (c *Client) fetchUserInfo(ctx context.Context, token *oauth2.Token) (auth.Identity, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, c.config.OAuthURL+"/userinfo", nil)
	if err != nil {
		return auth.Identity{}, err
	}
	token.SetAuthHeader(httpRequest)
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return auth.Identity{}, err
	}
	defer response.Body.Close()
	var user struct {
		ID        int64  `json:"id"`
		Battletag string `json:"battletag"`
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxUserInfoBytes)).Decode(&user)
	if err != nil || response.StatusCode != http.StatusOK || user.ID == 0 {
		return auth.Identity{}, fmt.Errorf("status %d without an account id", response.StatusCode)
	}
	return auth.Identity{AccountID: user.ID, Battletag: user.Battletag}, nil
}

// getClientToken returns the application's own token, which it renews after expiry or discardClientToken.
func (c *Client) getClientToken(ctx context.Context) (string, error) {
	if token := c.clientToken.Load(); token.Valid() {
		return token.AccessToken, nil
	}
	return background.Share(ctx, c.tasks, "client token", func(ctx context.Context) (string, error) {
		ctx, cancel := c.withOAuthClient(ctx)
		defer cancel()
		credentials := clientcredentials.Config{
			ClientID: c.config.ClientID, ClientSecret: c.config.ClientSecret,
			TokenURL: c.config.OAuthURL + "/token", AuthStyle: oauth2.AuthStyleInHeader,
		}
		token, err := credentials.Token(ctx)
		if err != nil {
			return "", describeOAuthFailure(err)
		}
		c.clientToken.Store(token)
		return token.AccessToken, nil
	})
}

// discardClientToken forgets rejectedToken, unless a concurrent request has already replaced it.
func (c *Client) discardClientToken(rejectedToken string) {
	if token := c.clientToken.Load(); token != nil && token.AccessToken == rejectedToken {
		c.clientToken.CompareAndSwap(token, nil)
	}
}

func (c *Client) buildOAuthConfig() *oauth2.Config {
	return &oauth2.Config{
		ClientID: c.config.ClientID, ClientSecret: c.config.ClientSecret,
		RedirectURL: c.redirectURL, Scopes: []string{profileScope},
		Endpoint: oauth2.Endpoint{
			AuthURL: c.config.OAuthURL + "/authorize", TokenURL: c.config.OAuthURL + "/token",
			AuthStyle: oauth2.AuthStyleInHeader,
		},
	}
}

func (c *Client) withOAuthClient(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient), c.config.Timeout)
}

// describeOAuthFailure leaves out the response body, which can repeat the credentials.
func describeOAuthFailure(err error) error {
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return fmt.Errorf("POST /token: %w: status %d %s",
			game.ErrUnavailable, refusal.Response.StatusCode, refusal.ErrorCode)
	}
	return fmt.Errorf("POST /token: %w: %w", game.ErrUnavailable, err)
}
