package publisher

import (
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

// talentNodeJSON is a node of a talent tree, in either game line.
type talentNodeJSON struct {
	ID       int   `json:"id"`
	LockedBy []int `json:"locked_by"`
	NodeType struct {
		Type string `json:"type"`
	} `json:"node_type"`
	Ranks []struct {
		DefaultPoints    int                 `json:"default_points"`
		Tooltip          *talentTooltipJSON  `json:"tooltip"`
		ChoiceOfTooltips []talentTooltipJSON `json:"choice_of_tooltips"`
	} `json:"ranks"`
	DisplayRow    int `json:"display_row"`
	DisplayColumn int `json:"display_col"`
	RawPositionX  int `json:"raw_position_x"`
}

type talentTooltipJSON struct {
	Talent       namedReference `json:"talent"`
	SpellTooltip struct {
		Spell       namedReference `json:"spell"`
		Description string         `json:"description"`
		CastTime    string         `json:"cast_time"`
		Cooldown    string         `json:"cooldown"`
		Range       string         `json:"range"`
		PowerCost   string         `json:"power_cost"`
	} `json:"spell_tooltip"`
}

func toRawTalentNodes(nodes []talentNodeJSON) []talent.RawNode {
	rawNodes := make([]talent.RawNode, len(nodes))
	for index, node := range nodes {
		rawNodes[index] = node.toRawNode()
	}
	return rawNodes
}

func (node talentNodeJSON) toRawNode() talent.RawNode {
	return talent.RawNode{
		ID:        node.ID,
		Kind:      node.toKind(),
		Row:       node.DisplayRow,
		Column:    node.DisplayColumn,
		PositionX: node.RawPositionX,
		MaxRank:   len(node.Ranks),
		Granted:   len(node.Ranks) > 0 && node.Ranks[0].DefaultPoints > 0,
		ParentIDs: node.LockedBy,
		Talents:   node.toTalents(),
	}
}

func (node talentNodeJSON) toKind() talent.Kind {
	switch node.NodeType.Type {
	case "ACTIVE":
		return talent.KindActive
	case "CHOICE":
		return talent.KindChoice
	default:
		return talent.KindPassive
	}
}

// toTalents returns one talent per option, each with the description of every rank.
func (node talentNodeJSON) toTalents() []talent.Talent {
	var talents []talent.Talent
	for _, rank := range node.Ranks {
		tooltips := rank.ChoiceOfTooltips
		if rank.Tooltip != nil {
			tooltips = []talentTooltipJSON{*rank.Tooltip}
		}
		for index, tooltip := range tooltips {
			if index == len(talents) {
				talents = append(talents, tooltip.toTalent())
			}
			description := game.StripMarkup(tooltip.SpellTooltip.Description)
			talents[index].Descriptions = append(talents[index].Descriptions, description)
		}
	}
	return talents
}

func (tooltip talentTooltipJSON) toTalent() talent.Talent {
	spell := tooltip.SpellTooltip
	return talent.Talent{
		ID:        tooltip.Talent.ID,
		SpellID:   spell.Spell.ID,
		Name:      tooltip.Talent.Name,
		CastTime:  game.StripMarkup(spell.CastTime),
		Cooldown:  game.StripMarkup(spell.Cooldown),
		Range:     game.StripMarkup(spell.Range),
		PowerCost: game.StripMarkup(spell.PowerCost),
	}
}
