package application

import (
	"errors"

	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
	"ninefold/server/internal/vault"
)

type vaultFeature struct {
	Vault *vault.Service
}

func (a *Application) wireVaultFeature() error {
	a.Vault = vault.NewService(vault.Dependencies{
		Store:      postgres.NewVaultStore(a.Pool),
		Characters: a.Characters,
		GameData:   a.GameData,
		Season:     a.Season,
		Regions:    a.Config.Regions,
		Now:        a.Now,
		Logger:     a.Logger,
	})
	a.Characters.SetObserver(a.Vault)
	a.handlers.CharacterHandler.Vault = a.Vault
	a.handlers.VaultHandler = httpapi.VaultHandler{Vault: a.Vault}
	return errors.Join(
		// Resets are on the hour, so the first run of each week starts at the reset itself.
		a.Scheduler.Add("vault-baselines", "*/5 * * * *", a.Vault.TakeBaselines),
		a.Scheduler.Add("vault-recheck", "7,22,37,52 * * * *", a.Vault.RecheckCharacters),
		a.Scheduler.Add("vault-cleanup", "@daily", a.Vault.DeleteExpired),
	)
}
