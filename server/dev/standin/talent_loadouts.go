package standin

import "ninefold/server/internal/game"

// LoadoutState selects what every current-game character's /specializations reports.
type LoadoutState string

// The values of LoadoutState.
const (
	// LoadoutCurrent is a full loadout that fits the trees.
	LoadoutCurrent LoadoutState = ""
	// LoadoutMissing omits the loadouts field, as the publisher has done after a patch.
	LoadoutMissing LoadoutState = "missing"
	// LoadoutOutdated adds two nodes that no tree has.
	LoadoutOutdated LoadoutState = "outdated"
)

// SetLoadoutState applies to the loadouts that the server has not stored yet.
func (s *Server) SetLoadoutState(state LoadoutState) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.talents.loadoutState = state
}

func (s *Server) registerLoadoutRoutes() {
	s.handleCharacter(game.LineRetail, "/specializations", s.serveTalentLoadouts)
	HandleControl(s, "/talents/loadouts", func(input struct{ State LoadoutState }) (any, error) {
		s.SetLoadoutState(input.State)
		return nil, nil
	})
}

func (s *Server) serveTalentLoadouts(_ *apiRequest, character *Character) any {
	if character.SpecID == 0 {
		return object{}
	}
	spec := object{"id": character.SpecID}
	entry := object{"specialization": spec}
	if s.talents.loadoutState != LoadoutMissing {
		loadout, err := s.talents.source.GetLoadout(character.SpecID)
		if err != nil {
			return toTalentResult(nil, err)
		}
		loadout["is_active"] = true
		if s.talents.loadoutState == LoadoutOutdated {
			removedNodes := []object{{"id": 1, "rank": 1}, {"id": 2, "rank": 2}}
			loadout["selected_spec_talents"] = append(loadout["selected_spec_talents"].([]object), removedNodes...)
		}
		entry["loadouts"] = []object{{"is_active": false}, loadout}
	}
	return object{"active_specialization": spec, "specializations": []object{entry}}
}
