package standin

// characterDetailState is a SEAM.
type characterDetailState struct{}

func (s *Server) registerCharacterDetailRoutes() {}
