package standin

// tokenState is a SEAM.
type tokenState struct{}

func (s *Server) registerTokenRoutes() {}
