package main

import (
	"context"
	"errors"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/game"
)

// registerServerControls adds the control routes that act on our server instead of the stand-in.
func registerServerControls(ctx context.Context, publisher *standin.Server, app *application.Application) {
	standin.HandleControl(publisher, "/jobs", func(input struct{ Name string }) (any, error) {
		return nil, app.Scheduler.RunJob(ctx, input.Name)
	})
	standin.HandleControl(publisher, "/idle", func(struct{}) (any, error) {
		app.Tasks.WaitUntilIdle()
		return nil, nil
	})
	standin.HandleControl(publisher, "/token/poll-and-stop", func(input struct{ Region game.Region }) (any, error) {
		return nil, pollTokenAndStop(ctx, app, input.Region)
	})
	standin.HandleControl(publisher, "/sessions/expire", func(struct{}) (any, error) {
		_, err := app.Pool.Exec(ctx, `UPDATE sessions SET expires_at = $1`, app.Now())
		return nil, err
	})
}

// seedDatabase stores the history that a server would have gathered over weeks.
func seedDatabase(ctx context.Context, publisher *standin.Server, app *application.Application) error {
	return errors.Join(
		deletePreviousActivity(ctx, app),
		seedTokenHistory(ctx, publisher, app), seedAuctionHistory(ctx, publisher, app), seedVaultHistory(ctx, publisher, app))
}

// deletePreviousActivity removes what the server saw of the test accounts before this start. The stand-in dates its
// fixtures anew at each start, so the same runs would otherwise count twice.
func deletePreviousActivity(ctx context.Context, app *application.Application) error {
	_, err := app.Pool.Exec(ctx, `
		WITH fixtures AS (SELECT key FROM characters WHERE account_id = ANY ($1)),
		     observations AS (DELETE FROM vault_observations WHERE character_key IN (SELECT key FROM fixtures))
		DELETE FROM roster_refreshes WHERE account_id = ANY ($1)`,
		[]int64{standin.SpecAccountID, standin.RichAccountID})
	return err
}

// scheduleWeeklyActivity refills the vaults of a server that keeps running across a reset.
func scheduleWeeklyActivity(publisher *standin.Server, app *application.Application) error {
	return app.Scheduler.AddInstanceJob("weekly-activity", "* * * * *", func(context.Context) error {
		publisher.PlayCurrentWeek()
		return nil
	})
}
