package main

import (
	"context"
	"time"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/game"
)

// seedTokenHistory stores the stand-in's prices of the last 30 days, including the time since the previous run.
func seedTokenHistory(ctx context.Context, _ *standin.Server, app *application.Application) error {
	now := app.Now()
	for _, region := range app.Config.Regions {
		var times []time.Time
		var prices []int64
		for age := time.Duration(0); age < game.Retention; age += standin.TokenUpdatePeriod {
			quote := standin.GenerateTokenQuote(region, now.Add(-age))
			times = append(times, time.UnixMilli(quote.UpdatedAt))
			prices = append(prices, quote.PriceCopper)
		}
		_, err := app.Pool.Exec(ctx, `
			INSERT INTO token_prices (region, updated_at, price_copper)
			SELECT $1, * FROM unnest($2::timestamptz[], $3::bigint[]) ON CONFLICT DO NOTHING`, region, times, prices)
		if err != nil {
			return err
		}
	}
	return nil
}
