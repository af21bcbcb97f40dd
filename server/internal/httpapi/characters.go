package httpapi

// CharacterHandler is a SEAM.
type CharacterHandler struct{}
