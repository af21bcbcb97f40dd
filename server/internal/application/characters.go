package application

import (
	"context"
	"errors"

	"ninefold/server/internal/auth"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/postgres"
)

type characterFeature struct {
	Characters *character.Service
}

// wireCharacterFeature leaves the observer, the Forever describer and the handler's vault to their own features.
func (a *Application) wireCharacterFeature() error {
	a.Characters = character.NewService(character.Dependencies{
		Store:        postgres.NewCharacterStore(a.Pool),
		Source:       a.Publisher,
		Background:   a.Tasks,
		GetUserToken: a.Auth.GetPublisherToken,
		GetSeason:    a.getCharacterSeason,
		Regions:      a.Config.Regions,
		MaxLevel:     a.Season.MaxLevel,
		Now:          a.Now,
		Logger:       a.Logger,
	})
	a.handlers.CharacterHandler = httpapi.CharacterHandler{
		Characters: a.Characters, Broker: a.Broker, MaxLevel: a.Season.MaxLevel,
	}
	a.Characters.SetNotifier(&a.handlers.CharacterHandler)
	a.Media.Portraits = a.Characters
	a.Auth.AddSignInListener(func(ctx context.Context, signIn auth.SignIn) error {
		return a.Characters.ImportRosters(ctx, signIn.AccountID, signIn.PublisherToken)
	})
	return errors.Join(
		a.Scheduler.Add("character-retention", "@hourly", a.Characters.DeleteExpiredData),
		a.Scheduler.Add("character-revalidation", "40 * * * *", a.Characters.RevalidateCharacters))
}

// getCharacterSeason falls back to the season data until the publisher has reported a season.
func (a *Application) getCharacterSeason(ctx context.Context, region game.Region) character.Season {
	season, err := a.GameData.GetKeystoneSeason(ctx, region)
	if err != nil {
		return character.Season{ID: a.Season.Vault.SeasonID}
	}
	return character.Season{ID: season.ID, Start: season.Start}
}
