package main

import (
	"context"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
)

// seedVaultHistory is a SEAM.
func seedVaultHistory(context.Context, *standin.Server, *application.Application) error {
	return nil
}
