package publisher

import (
	"context"
	"slices"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

type talentSpecializationsJSON struct {
	ActiveSpecialization namedReference `json:"active_specialization"`
	Specializations      []struct {
		Specialization namedReference      `json:"specialization"`
		Loadouts       []talentLoadoutJSON `json:"loadouts"`
	} `json:"specializations"`
}

// talentLoadoutJSON omits talent_loadout_code, which the publisher does not rewrite after a patch.
type talentLoadoutJSON struct {
	IsActive             bool                 `json:"is_active"`
	SelectedClassTalents []selectedTalentJSON `json:"selected_class_talents"`
	SelectedSpecTalents  []selectedTalentJSON `json:"selected_spec_talents"`
	SelectedHeroTalents  []selectedTalentJSON `json:"selected_hero_talents"`
	SelectedHeroTree     *namedReference      `json:"selected_hero_talent_tree"`
}

type selectedTalentJSON struct {
	NodeID        int               `json:"id"`
	Rank          int               `json:"rank"`
	DefaultPoints int               `json:"default_points"`
	Tooltip       talentTooltipJSON `json:"tooltip"`
}

// FetchActiveLoadout returns the active loadout of a current-game character's active spec, or nil if it has none.
func (c *Client) FetchActiveLoadout(ctx context.Context, address character.Address) (*talent.Loadout, error) {
	var body talentSpecializationsJSON
	if err := c.getCharacterResource(ctx, address, "/specializations", game.LocaleEnglish, &body); err != nil {
		return nil, err
	}
	return body.findActiveLoadout(), nil
}

func (body talentSpecializationsJSON) findActiveLoadout() *talent.Loadout {
	// Every spec has an active loadout of its own.
	for _, entry := range body.Specializations {
		for _, loadout := range entry.Loadouts {
			if loadout.IsActive && entry.Specialization.ID == body.ActiveSpecialization.ID {
				return loadout.toLoadout(entry.Specialization.ID)
			}
		}
	}
	return nil
}

func (body talentLoadoutJSON) toLoadout(specID int) *talent.Loadout {
	var selections []talent.Selection
	for _, entry := range slices.Concat(body.SelectedClassTalents, body.SelectedSpecTalents, body.SelectedHeroTalents) {
		if entry.Rank > entry.DefaultPoints {
			selection := talent.Selection{NodeID: entry.NodeID, Rank: entry.Rank, TalentID: entry.Tooltip.Talent.ID}
			selections = append(selections, selection)
		}
	}
	loadout := &talent.Loadout{SpecID: specID, Nodes: talent.MergeSelections(selections)}
	if body.SelectedHeroTree != nil {
		loadout.HeroTreeID = &body.SelectedHeroTree.ID
	}
	return loadout
}
