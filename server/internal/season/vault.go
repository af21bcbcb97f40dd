package season

// Vault is a SEAM.
type Vault struct{}
