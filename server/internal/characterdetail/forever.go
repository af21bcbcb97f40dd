package characterdetail

import (
	"ninefold/server/internal/talent"
)

// Profession is one profession of a Forever character.
type Profession struct {
	ID          int    `json:"id"`
	Name        string `json:"name"`
	IsPrimary   bool   `json:"isPrimary"`
	Skill       int    `json:"skill"`
	Max         int    `json:"max"`
	RecipeCount int    `json:"recipeCount"`
}

// Honor is a Forever character's PvP record. The publisher reports no honor points, so Honor counts honorable kills.
type Honor struct {
	Honor         int            `json:"honor"`
	Rank          int            `json:"rank"`
	Battlegrounds []Battleground `json:"battlegrounds"`
}

// Battleground holds the match results on one map.
type Battleground struct {
	ID     int    `json:"id"`
	Name   string `json:"name"`
	Played int    `json:"played"`
	Won    int    `json:"won"`
	Lost   int    `json:"lost"`
}

// Reputation is the standing with one faction. Tier runs from 0 (Hated) to 7 (Exalted). Max can be 0.
type Reputation struct {
	FactionID int    `json:"factionId"`
	Faction   string `json:"faction"`
	Standing  string `json:"standing"`
	Tier      int    `json:"tier"`
	Value     int    `json:"value"`
	Max       int    `json:"max"`
}

// Specialization is a talent tree in which a Forever character has spent points.
type Specialization struct {
	ID          int    `json:"id"`
	Name        string `json:"name"`
	SpentPoints int    `json:"spentPoints"`
	// RankByTalentID is keyed by talent id, which differs from the node id.
	RankByTalentID map[int]int `json:"rankByTalentId"`
}

// TalentTree is one of a Forever class's three trees, with a character's points in it.
type TalentTree struct {
	Tree        talent.Tree        `json:"tree"`
	SpentPoints int                `json:"spentPoints"`
	Selections  []talent.Selection `json:"selections"`
}

// FindMainSpecialization returns the first of specializations with the most points, and false when none has a point.
func FindMainSpecialization(specializations []Specialization) (Specialization, bool) {
	var main Specialization
	for _, specialization := range specializations {
		if specialization.SpentPoints > main.SpentPoints {
			main = specialization
		}
	}
	return main, main.SpentPoints > 0
}

// BuildTalentTrees places the points of specializations on trees, whose ids are specialization ids.
// A talent that trees lack still counts in SpentPoints.
func BuildTalentTrees(trees []talent.Tree, specializations []Specialization) []TalentTree {
	specializationByID := make(map[int]Specialization, len(specializations))
	for _, specialization := range specializations {
		specializationByID[specialization.ID] = specialization
	}

	talentTrees := make([]TalentTree, len(trees))
	for index, tree := range trees {
		specialization := specializationByID[tree.ID]
		selections := []talent.Selection{}
		for _, node := range tree.Nodes {
			if rank := specialization.RankByTalentID[node.Talents[0].ID]; rank > 0 {
				selections = append(selections, talent.Selection{NodeID: node.ID, Rank: min(rank, node.MaxRank)})
			}
		}
		talentTrees[index] = TalentTree{Tree: tree, SpentPoints: specialization.SpentPoints, Selections: selections}
	}
	return talentTrees
}
