package standin

import (
	"errors"
	"net/http"

	"ninefold/server/dev/talentfixture"
	"ninefold/server/internal/game"
)

type talentState struct {
	source       talentfixture.Source
	loadoutState LoadoutState
}

// UseRecordedTalents replaces the invented current-game trees with those recorded in samplesDirectory.
func (s *Server) UseRecordedTalents(samplesDirectory string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.talents.source = talentfixture.Recorded{SamplesDirectory: samplesDirectory, Patch: talentfixture.LatestRecordedPatch}
}

func (s *Server) registerTalentRoutes() {
	s.talents.source = talentfixture.Invented{}
	if s.SamplesDirectory != "" {
		s.UseRecordedTalents(s.SamplesDirectory)
	}
	s.addGlyphChooser(chooseClassGlyph)
	s.registerLoadoutRoutes()
	s.handle(namespaceStatic, "/data/wow/talent-tree/index", func(*apiRequest) any {
		return talentfixture.GetTreeIndex()
	})
	s.handle(namespaceStatic, "/data/wow/talent-tree/{treeId}/playable-specialization/{specId}", s.serveSpecTalentTree)
	s.handle(namespaceStatic, "/data/wow/talent/index", func(r *apiRequest) any {
		return toTalentResult(s.talents.source.GetTalentIndex(r.locale))
	})
	s.handle(namespaceStatic, "/data/wow/talent/{talentId}", func(r *apiRequest) any {
		return toTalentResult(s.talents.source.GetTalent(r.getIntParameter("talentId"), r.locale))
	})
}

func (s *Server) serveSpecTalentTree(r *apiRequest) any {
	specID := r.getIntParameter("specId")
	classID, treeID, isFound := talentfixture.FindClassID(specID)
	if !isFound || treeID != r.getIntParameter("treeId") {
		return nil
	}
	class, _ := findFixture(Classes, classID)
	spec, _ := findFixture(class.Specs, specID)
	names := talentfixture.Names{Class: class.Name.Translate(r.locale), Spec: spec.Name.Translate(r.locale)}
	return toTalentResult(s.talents.source.GetSpecTree(specID, names, r.locale))
}

func toTalentResult(body any, err error) any {
	switch {
	case errors.Is(err, game.ErrNotFound):
		return nil
	case err != nil:
		return errorStatus(http.StatusInternalServerError)
	default:
		return body
	}
}
