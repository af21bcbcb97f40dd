package standin

import (
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"time"
)

// The test accounts on the sign-in page. Tests can sign in with any other id too.
const (
	SpecAccountID  int64 = 1
	RichAccountID  int64 = 2
	EmptyAccountID int64 = 3
)

const tokenLifetime = 86399 * time.Second

//go:embed sign_in.html
var signInPageSource string

var signInPage = template.Must(template.New("sign-in").Parse(signInPageSource))

var listedAccounts = []struct {
	ID                int64
	Name, Description string
}{
	{SpecAccountID, "Spec account", "2 current characters and 1 Forever"},
	{RichAccountID, "Rich account", "12 at maximum level, 38 lower and 3 Forever"},
	{EmptyAccountID, "Empty account", "No characters"},
}

type oauthGrant struct {
	// accountID is 0 for the client token.
	accountID   int64
	scope       string
	redirectURI string
	expiresAt   time.Time
}

type oauthState struct {
	grantsByCode  sync.Map
	grantsByToken sync.Map
}

// RevokeTokens invalidates every token issued so far, the client's included.
func (s *Server) RevokeTokens() {
	s.oauth.grantsByToken.Clear()
}

// ListTokens returns every token that is not revoked.
func (s *Server) ListTokens() []string {
	var tokens []string
	for token := range s.oauth.grantsByToken.Range {
		tokens = append(tokens, token.(string))
	}
	return tokens
}

func (s *Server) registerOAuthRoutes() {
	s.router.Get("/authorize", s.serveAuthorize)
	s.router.With(s.shapeTraffic).Post("/token", s.serveOAuthToken)
	s.router.With(s.shapeTraffic).Get("/userinfo", s.serveUserInfo)
	HandleControl(s, "/tokens/revoke", func(struct{}) (any, error) {
		s.RevokeTokens()
		return nil, nil
	})
}

// serveAuthorize shows the sign-in page. Its links repeat the request with account set to an id or to "cancel".
func (s *Server) serveAuthorize(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	if query.Get("client_id") != ClientID || query.Get("state") == "" || query.Get("response_type") != "code" {
		http.Error(w, "client_id, state and response_type=code are required", http.StatusBadRequest)
		return
	}
	if !query.Has("account") {
		_ = signInPage.Execute(w, object{"Accounts": listedAccounts, "URL": template.URL(r.URL.RequestURI())})
		return
	}
	result := url.Values{"state": {query.Get("state")}}
	if accountID, err := strconv.ParseInt(query.Get("account"), 10, 64); err == nil {
		code := rand.Text()
		s.oauth.grantsByCode.Store(code, oauthGrant{
			accountID: accountID, scope: query.Get("scope"), redirectURI: query.Get("redirect_uri"),
		})
		result.Set("code", code)
	} else {
		result.Set("error", "access_denied")
	}
	http.Redirect(w, r, query.Get("redirect_uri")+"?"+result.Encode(), http.StatusFound)
}

func (s *Server) serveOAuthToken(w http.ResponseWriter, r *http.Request) {
	if id, secret, _ := r.BasicAuth(); id != ClientID || secret != ClientSecret {
		writeJSON(w, http.StatusUnauthorized, object{"error": "invalid_client"})
		return
	}
	var grant oauthGrant
	if r.PostFormValue("grant_type") != "client_credentials" {
		stored, _ := s.oauth.grantsByCode.LoadAndDelete(r.PostFormValue("code"))
		grant, _ = stored.(oauthGrant)
		if grant.accountID == 0 || grant.redirectURI != r.PostFormValue("redirect_uri") {
			writeJSON(w, http.StatusBadRequest, object{"error": "invalid_grant"})
			return
		}
	}
	token := rand.Text()
	grant.expiresAt = s.Clock.Now().Add(tokenLifetime)
	s.oauth.grantsByToken.Store(token, grant)
	writeJSON(w, http.StatusOK, object{
		"access_token": token, "token_type": "bearer", "expires_in": tokenLifetime.Seconds(),
		"scope": grant.scope, "sub": fmt.Sprint(grant.accountID),
	})
}

func (s *Server) serveUserInfo(w http.ResponseWriter, r *http.Request) {
	accountID, _ := s.findTokenAccount(r)
	if accountID == 0 {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	writeJSON(w, http.StatusOK, object{
		"sub": fmt.Sprint(accountID), "id": accountID, "battletag": fmt.Sprintf("Tester#%d", 1000+accountID),
	})
}

func (s *Server) findTokenAccount(r *http.Request) (accountID int64, isValid bool) {
	stored, _ := s.oauth.grantsByToken.Load(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	grant, _ := stored.(oauthGrant)
	if !s.Clock.Now().Before(grant.expiresAt) {
		return 0, false
	}
	return grant.accountID, true
}
