package application

// characterDetailFeature is a SEAM.
type characterDetailFeature struct{}

func (a *Application) wireCharacterDetailFeature() error {
	return nil
}
