package season

// Gear is a SEAM.
type Gear struct{}
