package testserver

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
)

// SignIn runs the whole sign-in flow for a stand-in account and returns a Client with its session.
func (s *Server) SignIn(accountID int64, region game.Region) *Client {
	s.t.Helper()
	client := s.NewClient("")
	client.Token = client.SignIn(accountID, region).AccessToken
	return client
}

// SignIn runs the whole sign-in flow and returns the session.
func (c *Client) SignIn(accountID int64, region game.Region) httpapi.Session {
	c.server.t.Helper()
	authorizeURL, verifier := c.StartSignIn(region)
	completion := c.Get(c.Authorize(authorizeURL, fmt.Sprint(accountID))).GetLocation()
	return Decode[httpapi.Session](c.ExchangeCode(completion.Query().Get("code"), region, verifier))
}

// StartSignIn calls POST /auth/start.
func (c *Client) StartSignIn(region game.Region) (authorizeURL, verifier string) {
	c.server.t.Helper()
	started := Decode[httpapi.StartSignIn200JSONResponse](
		c.Send(http.MethodPost, "/auth/start", map[string]any{"region": region}))
	return started.AuthorizeURL, started.Verifier
}

// Authorize picks an account id, or "cancel", on the stand-in's page and returns the path of its redirect to us.
func (c *Client) Authorize(authorizeURL, account string) (callbackPath string) {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, authorizeURL+"&account="+account, nil)
	require.NoError(t, err)
	return sendRequest(t, request).GetLocation().RequestURI()
}

// ExchangeCode calls POST /auth/exchange.
func (c *Client) ExchangeCode(code string, region game.Region, verifier string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, "/auth/exchange", map[string]any{"code": code, "region": region, "verifier": verifier})
}

// GetLocation requires a redirect and returns its target.
func (r *Response) GetLocation() *url.URL {
	r.t.Helper()
	require.Equal(r.t, http.StatusFound, r.Status, "body: %s", r.Body)
	location, err := url.Parse(r.Header.Get("Location"))
	require.NoError(r.t, err)
	return location
}
