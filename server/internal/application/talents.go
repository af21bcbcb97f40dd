package application

import "ninefold/server/internal/talent"

type talentFeature struct {
	Talents *talent.Service
}

func (a *Application) wireTalentFeature() error {
	a.Talents = talent.NewService(a.Publisher, a.Cache, a.Characters, a.Season.Talents, a.Logger)
	a.handlers.Talents = a.Talents
	return nil
}
