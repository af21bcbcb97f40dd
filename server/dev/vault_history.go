package main

import (
	"context"

	"ninefold/server/dev/standin"
	"ninefold/server/internal/application"
	"ninefold/server/internal/auth"
)

// seedVaultHistory gives the rich account's characters slot counts for the past four weeks when it signs in.
// The other accounts show a player's first week.
//
//nolint:unparam // It has the signature of every seed function.
func seedVaultHistory(_ context.Context, _ *standin.Server, app *application.Application) error {
	app.Auth.AddSignInListener(func(ctx context.Context, signIn auth.SignIn) error {
		if signIn.AccountID != standin.RichAccountID {
			return nil
		}
		// Azurathiel has never played. Each other count is derived from the name and the week, so it is stable.
		_, err := app.Pool.Exec(ctx, `
			INSERT INTO vault_weeks (character_key, week_start, slots_unlocked)
			SELECT key, $1::timestamptz - weeks_ago * interval '168 hours', 1 + length(name) * (weeks_ago + 1) % 6
			FROM characters, generate_series(1, 4) AS weeks_ago
			WHERE account_id = $2 AND region = $3 AND line = 'retail' AND level >= $4 AND name <> 'Azurathiel'
			ON CONFLICT DO NOTHING`,
			app.GameData.GetWeek(ctx, signIn.Region).Start, signIn.AccountID, signIn.Region, app.Season.MaxLevel)
		return err
	})
	return nil
}
