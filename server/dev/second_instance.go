package main

import (
	"context"
	"errors"

	"ninefold/server/internal/application"
	"ninefold/server/internal/game"
)

// pollTokenAndStop starts a second instance on the database of app. It polls the token price of region, and stops
// after it has committed a new price and before it sends anything.
func pollTokenAndStop(ctx context.Context, app *application.Application, region game.Region) error {
	instance, err := application.New(ctx, app.Options)
	if err != nil {
		return err
	}
	defer instance.Close()

	pollContext, stop := context.WithCancel(ctx)
	defer stop()
	instance.TokenPrices.Regions = []game.Region{region}
	instance.TokenPrices.OnPriceRecorded = func(context.Context) { stop() }
	err = instance.TokenPrices.PollRegions(pollContext)
	if pollContext.Err() == nil {
		return errors.Join(errors.New("the second instance committed no new price"), err)
	}
	return nil
}
