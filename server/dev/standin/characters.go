package standin

// characterState is a SEAM.
type characterState struct{}

func (s *Server) registerCharacterRoutes() {}
