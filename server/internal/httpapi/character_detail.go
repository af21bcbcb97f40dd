package httpapi

// CharacterDetailHandler is a SEAM.
type CharacterDetailHandler struct{}
