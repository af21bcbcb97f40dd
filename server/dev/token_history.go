package main

import (
	"context"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
)

// seedTokenHistory is a SEAM.
func seedTokenHistory(context.Context, *standin.Server, *application.Application) error {
	return nil
}
