package httpapi

// AuctionHandler is a SEAM.
type AuctionHandler struct{}
