package application

// auctionFeature is a SEAM.
type auctionFeature struct{}

func (a *Application) wireAuctionFeature() error {
	return nil
}
