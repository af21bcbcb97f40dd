package season

// Auctions is a SEAM.
type Auctions struct{}
