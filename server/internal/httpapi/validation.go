package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"ninefold/server"
	"ninefold/server/internal/auth"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// newRequestValidator returns middleware that enforces the contract's security, parameters and bodies,
// and fills in its default values.
func newRequestValidator(problems problemWriter) (func(http.Handler) http.Handler, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	options := nethttpmiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: checkSecurityScheme},
		ErrorHandlerWithOpts: func(
			_ context.Context, err error, w http.ResponseWriter, r *http.Request, failure nethttpmiddleware.ErrorHandlerOpts,
		) {
			_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
			switch {
			case isTooLarge:
				problems.write(w, r, errBodyTooLarge)
			case failure.StatusCode == http.StatusUnauthorized:
				problems.write(w, r, auth.ErrNoSession)
			case failure.StatusCode == http.StatusNotFound:
				problems.write(w, r, errRouteNotFound)
			default:
				problems.writeInvalidRequest(w, r, err)
			}
		},
	}
	options.Options.WithCustomSchemaErrorFunc(describeSchemaError)
	return nethttpmiddleware.OapiRequestValidatorWithOptions(contract, &options), nil
}

// checkSecurityScheme requires a session for sessionToken. For pushToken the handler checks the token itself.
func checkSecurityScheme(_ context.Context, input *openapi3filter.AuthenticationInput) error {
	ctx := input.RequestValidationInput.Request.Context()
	if getAccountID(ctx) != 0 || (input.SecuritySchemeName == "pushToken" && getBearerToken(ctx) != "") {
		return nil
	}
	return auth.ErrNoSession
}

// describeSchemaError names the field and the rule. The default message also repeats the value, which can be a secret.
func describeSchemaError(err *openapi3.SchemaError) string {
	return strings.TrimSpace(strings.Join(err.JSONPointer(), ".") + " " + err.Reason)
}

func requireServedRegion(regions []game.Region, problems problemWriter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if region := r.URL.Query().Get("region"); region != "" {
				if err := checkRegionServed(regions, game.Region(region)); err != nil {
					problems.write(w, r, err)
					return
				}
			}
			next.ServeHTTP(w, r)
		})
	}
}

func checkRegionServed(regions []game.Region, region game.Region) error {
	if !slices.Contains(regions, region) {
		return problem.New(problem.Invalid, "region_not_served", "region must be among %v, got %q", regions, region)
	}
	return nil
}
