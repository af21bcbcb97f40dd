package standin

// auctionState is a SEAM.
type auctionState struct{}

func (s *Server) registerAuctionRoutes() {}
