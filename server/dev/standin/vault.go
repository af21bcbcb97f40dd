package standin

// vaultState is a SEAM.
type vaultState struct{}

func (s *Server) registerVaultRoutes() {}
