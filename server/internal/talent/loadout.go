package talent

import (
	"slices"

	"ninefold/server/internal/problem"
)

// ErrLoadoutMissing means that the publisher reports no active loadout for the character.
var ErrLoadoutMissing = problem.New(problem.NotFound, "loadout_missing", "the character has no active talent loadout")

// Loadout is the purchased nodes of a character's active specialization. It can predate the current trees.
type Loadout struct {
	SpecID     int         `json:"specId"`
	HeroTreeID *int        `json:"heroTreeId"`
	Nodes      []Selection `json:"nodes"`
}

// Selection is the rank of one node. TalentID identifies the option of a choice node.
type Selection struct {
	NodeID   int `json:"nodeId"`
	Rank     int `json:"rank"`
	TalentID int `json:"talentId,omitempty"`
}

// MergeSelections sums the ranks of entries that share a node id, as the tiers of an apex node do.
// A merged entry has no TalentID, because each tier has a different one.
func MergeSelections(selections []Selection) []Selection {
	merged := []Selection{}
	for _, selection := range selections {
		index := slices.IndexFunc(merged, func(other Selection) bool { return other.NodeID == selection.NodeID })
		if index < 0 {
			merged = append(merged, selection)
		} else {
			merged[index] = Selection{NodeID: selection.NodeID, Rank: merged[index].Rank + selection.Rank}
		}
	}
	return merged
}
