package application

// vaultFeature is a SEAM.
type vaultFeature struct{}

func (a *Application) wireVaultFeature() error {
	return nil
}
