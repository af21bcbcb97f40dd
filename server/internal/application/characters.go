package application

// characterFeature is a SEAM.
type characterFeature struct{}

func (a *Application) wireCharacterFeature() error {
	return nil
}
