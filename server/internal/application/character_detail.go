package application

import (
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/httpapi"
)

type characterDetailFeature struct {
	CharacterDetails *characterdetail.Service
}

func (a *Application) wireCharacterDetailFeature() error {
	a.CharacterDetails = characterdetail.NewService(characterdetail.Dependencies{
		Source:       a.Publisher,
		Characters:   a.Characters,
		GameData:     a.GameData,
		ListWeekRuns: a.Vault.ListWeekRuns,
		Cache:        a.Cache,
		Tasks:        a.Tasks,
		Season:       a.Season,
		Logger:       a.Logger,
	})
	a.Characters.SetForeverDescriber(a.CharacterDetails)
	a.handlers.CharacterDetailHandler = httpapi.CharacterDetailHandler{Details: a.CharacterDetails}
	return nil
}
