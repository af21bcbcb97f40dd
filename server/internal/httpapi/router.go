// Package httpapi serves openapi.yaml. A handler decodes, makes one service call and responds.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/config"
	"ninefold/server/internal/metrics"
)

const (
	maxBodyBytes = 64 << 10
	// requestTimeout is under the app's 15 seconds, so that the app receives the error.
	requestTimeout = 14 * time.Second
)

// Handlers implements the generated interface with one handler per resource.
type Handlers struct {
	HealthHandler
	AuthHandler
	GameDataHandler
	MediaHandler
	CharacterHandler
	CharacterDetailHandler
	VaultHandler
	TalentHandler
	TokenHandler
	AuctionHandler
}

// Options are the dependencies of the router.
type Options struct {
	Config   config.Config
	Handlers *Handlers
	Live     *LiveHandler
	Auth     *auth.Service
	Metrics  *metrics.Metrics
	Logger   *slog.Logger
	// IsDatabaseUnavailable tells a database outage, which is answered with 503, from other storage errors.
	IsDatabaseUnavailable func(error) bool
}

// NewRouter returns the handler of the whole API.
func NewRouter(options Options) (http.Handler, error) {
	problems := problemWriter{logger: options.Logger, isDatabaseUnavailable: options.IsDatabaseUnavailable}
	validateRequest, err := newRequestValidator(problems)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	limits := options.Config.RateLimits

	router := chi.NewRouter()
	router.Use(
		resolveClientAddress(options.Config.TrustedProxies),
		observeRequests(options.Logger, options.Metrics),
		recoverPanics(problems),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		limitRate(limits.Address, getAddressRateKey, problems),
		limitRate(limits.SignIn, getSignInRateKey, problems),
	)
	router.NotFound(problems.handleWith(errRouteNotFound))
	router.MethodNotAllowed(problems.handleWith(errMethodNotAllowed))
	router.Get("/live", func(w http.ResponseWriter, r *http.Request) {
		options.Live.serveUpgrade(w, r, problems)
	})
	router.Group(func(router chi.Router) {
		router.Use(
			middleware.SetHeader("Cache-Control", "no-store"),
			middleware.Compress(gzip.BestSpeed, "application/json"),
			middleware.RequestSize(maxBodyBytes),
			limitDuration(requestTimeout),
			identifyCaller(options.Auth, problems),
			limitRate(limits.Account, getAccountRateKey, problems),
			validateRequest,
			requireServedRegion(options.Config.Regions, problems),
		)
		strictHandler := NewStrictHandlerWithOptions(options.Handlers, nil, StrictHTTPServerOptions{
			RequestErrorHandlerFunc: problems.writeInvalidRequest, ResponseErrorHandlerFunc: problems.write,
		})
		HandlerWithOptions(strictHandler, ChiServerOptions{
			BaseRouter: router, ErrorHandlerFunc: problems.writeInvalidRequest,
		})
	})
	return router, nil
}
