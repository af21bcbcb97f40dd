package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"ninefold/server/internal/problem"
)

var statusByKind = map[problem.Kind]int{
	problem.Invalid:          http.StatusBadRequest,
	problem.Unauthenticated:  http.StatusUnauthorized,
	problem.Forbidden:        http.StatusForbidden,
	problem.NotFound:         http.StatusNotFound,
	problem.MethodNotAllowed: http.StatusMethodNotAllowed,
	problem.Conflict:         http.StatusConflict,
	problem.TooLarge:         http.StatusRequestEntityTooLarge,
	problem.RateLimited:      http.StatusTooManyRequests,
	problem.Unavailable:      http.StatusServiceUnavailable,
	problem.Internal:         http.StatusInternalServerError,
}

var (
	errRouteNotFound    = problem.New(problem.NotFound, "route_not_found", "no such route")
	errMethodNotAllowed = problem.New(problem.MethodNotAllowed, "method_not_allowed", "the route has no such method")
	errBodyTooLarge     = problem.New(problem.TooLarge, "body_too_large", "the body exceeds %d bytes", maxBodyBytes)
	errRateLimited      = problem.New(problem.RateLimited, "rate_limited", "too many requests")
	errTimeout          = problem.New(problem.Unavailable, "timeout", "the request took too long")
	errInternal         = problem.New(problem.Internal, "internal_error", "the server failed to handle the request")
)

// problemWriter turns errors into application/problem+json responses.
type problemWriter struct {
	logger                *slog.Logger
	isDatabaseUnavailable func(error) bool
}

// write sends the problem.Error in the chain of err. The text of any other error goes only to the log.
func (p problemWriter) write(w http.ResponseWriter, r *http.Request, err error) {
	if p.isDatabaseUnavailable(err) {
		err = fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	known, isKnown := errors.AsType[*problem.Error](err)
	switch {
	case isKnown && known.Kind == problem.Unavailable:
		p.logger.WarnContext(r.Context(), "dependency unavailable", "route", getRoutePattern(r), "error", err)
	case isKnown:
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		known = errTimeout
	default:
		p.logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
		known = errInternal
	}
	status := statusByKind[known.Kind]
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(Problem{Status: status, Code: known.Code, Detail: known.Detail})
}

func (p problemWriter) writeInvalidRequest(w http.ResponseWriter, r *http.Request, err error) {
	p.write(w, r, problem.New(problem.Invalid, "invalid_request", "%s", err))
}

func (p problemWriter) handleWith(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { p.write(w, r, err) }
}
