package httpapi

// VaultHandler is a SEAM.
type VaultHandler struct{}
