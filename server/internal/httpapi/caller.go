package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/quota"
)

type (
	accountIDContextKey   struct{}
	bearerTokenContextKey struct{}
)

// getAccountID returns the signed-in account, or 0 for a guest. It is never 0 on a route that requires a session.
func getAccountID(ctx context.Context) int64 {
	accountID, _ := ctx.Value(accountIDContextKey{}).(int64)
	return accountID
}

// getBearerToken returns the token of the Authorization header, or "".
func getBearerToken(ctx context.Context) string {
	token, _ := ctx.Value(bearerTokenContextKey{}).(string)
	return token
}

// identifyCaller puts the account and the quota priority into the context. An unknown token makes the caller a guest.
func identifyCaller(sessions *auth.Service, problems problemWriter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			ctx := quota.WithAddress(r.Context(), getAddressRateKey(r))
			if scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
				ctx = context.WithValue(ctx, bearerTokenContextKey{}, token)
				accountID, err := sessions.Authenticate(ctx, token)
				if err == nil {
					ctx = quota.WithAccount(context.WithValue(ctx, accountIDContextKey{}, accountID), accountID)
				} else if !errors.Is(err, auth.ErrNoSession) {
					problems.write(w, r, err)
					return
				}
			}
			next.ServeHTTP(w, r.WithContext(ctx))
		})
	}
}

// resolveClientAddress reads X-Forwarded-For only on connections from trustedProxies.
func resolveClientAddress(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

// limitRate allows perMinute requests for each key. A request whose key is empty is not counted.
func limitRate(perMinute int, getKey func(*http.Request) string, problems problemWriter) func(http.Handler) http.Handler {
	limiter := httprate.NewRateLimiter(perMinute, time.Minute)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if key := getKey(r); key != "" && limiter.OnLimit(w, r, key) {
				problems.write(w, r, errRateLimited)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// getAddressRateKey groups IPv6 addresses by /64. Requests without a client address share one key.
func getAddressRateKey(r *http.Request) string {
	return "address " + httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}

func getSignInRateKey(r *http.Request) string {
	if !strings.HasPrefix(r.URL.Path, "/auth/") {
		return ""
	}
	return getAddressRateKey(r)
}

func getAccountRateKey(r *http.Request) string {
	accountID := getAccountID(r.Context())
	if accountID == 0 {
		return ""
	}
	return strconv.FormatInt(accountID, 10)
}
