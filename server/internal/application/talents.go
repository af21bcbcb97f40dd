package application

// talentFeature is a SEAM.
type talentFeature struct{}

func (a *Application) wireTalentFeature() error {
	return nil
}
