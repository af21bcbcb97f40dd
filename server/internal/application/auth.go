package application

import (
	"ninefold/server/internal/auth"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
	"ninefold/server/internal/secret"
)

func (a *Application) wireAuth() error {
	cipher, err := secret.NewCipher(a.Config.TokenEncryptionKey)
	if err != nil {
		return err
	}
	a.Auth = auth.NewService(postgres.NewAuthStore(a.Pool), a.Publisher, cipher, a.Logger, a.Now)
	a.handlers.AuthHandler = httpapi.AuthHandler{
		Auth: a.Auth, PublicURL: a.Config.PublicURL, Regions: a.Config.Regions, Logger: a.Logger,
	}
	return nil
}
