package httpapi

// TokenHandler is a SEAM.
type TokenHandler struct{}
