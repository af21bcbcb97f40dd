package standin

import "ninefold/server/internal/game"

// characterDetailState is empty, because gear, stats and Forever's resources all follow from a Character.
type characterDetailState struct{}

func (s *Server) registerCharacterDetailRoutes() {
	s.handleCharacterDocument(game.LineRetail, "/equipment", serveRetailEquipment)
	s.handleCharacterDocument(game.LineRetail, "/statistics", serveRetailStatistics)
	s.handleCharacterDocument(game.LineForever, "/equipment", serveForeverEquipment)
	s.handleCharacterDocument(game.LineForever, "/statistics", serveForeverStatistics)
	s.handleCharacterDocument(game.LineForever, "/specializations", serveForeverSpecializations)
	s.handleCharacterDocument(game.LineForever, "/professions", serveProfessions)
	s.handleCharacterDocument(game.LineForever, "/pvp-summary", servePvPSummary)
	s.handleCharacterDocument(game.LineForever, "/reputations", serveReputations)

	s.handle(namespaceForeverStatic, "/data/wow/playable-class/{id}", serveForeverClass)
	s.handle(namespaceForeverStatic, "/data/wow/talent-tree/index", serveForeverTreeIndex)
	s.handle(namespaceForeverStatic, "/data/wow/talent-tree/{treeId}/playable-specialization/{specId}", serveForeverTree)
	s.addGlyphChooser(chooseGearGlyph)
}

// handleCharacterDocument is handleCharacter for a body that also names its character.
func (s *Server) handleCharacterDocument(line game.Line, suffix string, build func(*apiRequest, *Character) object) {
	s.handleCharacter(line, suffix, func(r *apiRequest, character *Character) any {
		body := build(r, character)
		body["character"] = object{"id": character.ID, "name": character.Name}
		return body
	})
}
