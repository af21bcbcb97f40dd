package season

// Talents is a SEAM.
type Talents struct{}
