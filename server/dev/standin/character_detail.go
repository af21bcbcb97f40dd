package standin

import "ninefold/server/internal/game"

func (s *Server) registerCharacterDetailRoutes() {
	s.handleCharacter(game.LineRetail, "/equipment", serveRetailEquipment)
	s.handleCharacter(game.LineRetail, "/statistics", serveRetailStatistics)
	s.handleCharacter(game.LineForever, "/equipment", serveForeverEquipment)
	s.handleCharacter(game.LineForever, "/statistics", serveForeverStatistics)
	s.handleCharacter(game.LineForever, "/specializations", serveForeverSpecializations)
	s.handleCharacter(game.LineForever, "/professions", serveProfessions)
	s.handleCharacter(game.LineForever, "/pvp-summary", servePvPSummary)
	s.handleCharacter(game.LineForever, "/reputations", serveReputations)

	s.handle(namespaceForeverStatic, "/data/wow/playable-class/{id}", serveForeverClass)
	s.handle(namespaceForeverStatic, "/data/wow/talent-tree/index", serveForeverTreeIndex)
	s.handle(namespaceForeverStatic, "/data/wow/talent-tree/{treeId}/playable-specialization/{specId}", serveForeverTree)
	s.addGlyphChooser(chooseGearGlyph)
}
