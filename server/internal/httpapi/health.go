package httpapi

import (
	"context"
	"fmt"

	"ninefold/server/internal/problem"
)

var errDatabaseUnavailable = problem.New(problem.Unavailable, "database_unavailable", "the database does not answer")

// HealthHandler serves the probes of a load balancer or supervisor.
type HealthHandler struct {
	PingDatabase func(context.Context) error
}

// GetHealth serves GET /healthz.
func (HealthHandler) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness serves GET /readyz.
func (h HealthHandler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.PingDatabase(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}
