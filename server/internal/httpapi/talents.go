package httpapi

// TalentHandler is a SEAM.
type TalentHandler struct{}
