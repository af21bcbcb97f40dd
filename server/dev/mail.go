package main

import (
	"context"

	"ninefold/server/dev/standin"
)

// startMailReceiver is a SEAM.
func startMailReceiver(context.Context, *standin.Server) (settings map[string]string, stop func(), err error) {
	return nil, func() {}, nil
}
