package standin

// talentState is a SEAM.
type talentState struct{}

func (s *Server) registerTalentRoutes() {}
