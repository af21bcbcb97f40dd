package application

// tokenFeature is a SEAM.
type tokenFeature struct{}

func (a *Application) wireTokenFeature() error {
	return nil
}
