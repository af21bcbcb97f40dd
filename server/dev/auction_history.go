package main

import (
	"context"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
)

// seedAuctionHistory is a SEAM.
func seedAuctionHistory(context.Context, *standin.Server, *application.Application) error {
	return nil
}
