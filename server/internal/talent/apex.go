package talent

import (
	"cmp"
	"slices"
)

// Details is the publisher's entry for one talent id. Each tier of an apex node is a talent of its own.
type Details struct {
	SpecID       int
	Descriptions []string
}

// markApexNode gives the apex node, which is alone in the last row and has no parents, its kind and ranks.
// The text of its higher ranks stays empty until DescribeApexRanks.
func markApexNode(specTree Tree, maxRank int) {
	nodeCount := len(specTree.Nodes)
	if nodeCount < 2 {
		return
	}
	node := &specTree.Nodes[nodeCount-1]
	if specTree.Nodes[nodeCount-2].Row == node.Row || len(node.ParentIDs) > 0 || node.Kind == KindChoice {
		return
	}
	apexTalent := node.Talents[0]
	apexTalent.Descriptions = make([]string, maxRank)
	copy(apexTalent.Descriptions, node.Talents[0].Descriptions)
	node.Kind, node.MaxRank, node.Talents = KindApex, maxRank, []Talent{apexTalent}
}

// FindApexTalent returns the talent of the spec tree's apex node, or nil.
func (talents SpecTalents) FindApexTalent() *Talent {
	for _, node := range talents.SpecTree.Nodes {
		if node.Kind == KindApex {
			return &node.Talents[0]
		}
	}
	return nil
}

// DescribeApexRanks fills in the text of the ranks of apex above the first. candidates are the other talents with
// its name. The text stays empty unless the candidates of specID account for exactly those ranks.
func DescribeApexRanks(apex *Talent, specID int, candidates []Details) {
	tiers := slices.DeleteFunc(slices.Clone(candidates), func(candidate Details) bool {
		return candidate.SpecID != specID
	})
	// The middle tier has two ranks and the last tier has one. Ids do not give the order.
	slices.SortFunc(tiers, func(a, b Details) int { return cmp.Compare(len(b.Descriptions), len(a.Descriptions)) })

	var descriptions []string
	for _, tier := range tiers {
		descriptions = append(descriptions, tier.Descriptions...)
	}
	if len(descriptions) == len(apex.Descriptions)-1 {
		copy(apex.Descriptions[1:], descriptions)
	}
}

// ListSameNameIDs returns the other ids in names that have the name of talentID, ascending.
func ListSameNameIDs(names map[int]string, talentID int) []int {
	var ids []int
	for id, name := range names {
		if id != talentID && name != "" && name == names[talentID] {
			ids = append(ids, id)
		}
	}
	slices.Sort(ids)
	return ids
}
