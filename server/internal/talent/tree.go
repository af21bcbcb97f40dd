// Package talent turns the publisher's talent trees into trees that can be drawn, and reads characters' loadouts.
package talent

// SpecTalents is everything that the calculator needs for one specialization.
type SpecTalents struct {
	SpecID    int    `json:"specId"`
	SpecName  string `json:"specName"`
	ClassID   int    `json:"classId"`
	ClassName string `json:"className"`
	ClassTree Tree   `json:"classTree"`
	SpecTree  Tree   `json:"specTree"`
	// HeroTrees is in the order of the loadout string's hero selection index.
	HeroTrees           []Tree `json:"heroTrees"`
	HeroSelectionNodeID int    `json:"heroSelectionNodeId"`
	// NodeOrder lists every node id of the class in the order of a loadout string's records.
	NodeOrder []int `json:"nodeOrder"`
}

// Tree is one grid of nodes. Its ID is a class id, a spec id or a hero tree id.
type Tree struct {
	ID          int    `json:"id"`
	Name        string `json:"name"`
	PointLimit  int    `json:"pointLimit"`
	RowCount    int    `json:"rowCount"`
	ColumnCount int    `json:"columnCount"`
	Gates       []Gate `json:"gates"`
	Nodes       []Node `json:"nodes"`
}

// Gate locks Row and the rows below it until RequiredPoints are spent in the rows above.
type Gate struct {
	Row            int `json:"row"`
	RequiredPoints int `json:"requiredPoints"`
}

// Kind selects a node's shape and behaviour.
type Kind string

// The kinds of Node.
const (
	KindActive  Kind = "active"
	KindPassive Kind = "passive"
	KindChoice  Kind = "choice"
	KindApex    Kind = "apex"
)

// Node is one position in a Tree. Row and Column start at 0, and Column moves in steps of 0.5.
type Node struct {
	ID        int     `json:"id"`
	Kind      Kind    `json:"kind"`
	Row       int     `json:"row"`
	Column    float64 `json:"column"`
	MaxRank   int     `json:"maxRank"`
	Granted   bool    `json:"granted"`
	ParentIDs []int   `json:"parentIds"`
	// Talents holds the options of a choice node, or the single talent of any other node.
	Talents []Talent `json:"talents"`
}

// Talent is what a node teaches. Descriptions has one entry per rank.
type Talent struct {
	ID           int      `json:"id"`
	SpellID      int      `json:"spellId"`
	Name         string   `json:"name"`
	Descriptions []string `json:"descriptions"`
	CastTime     string   `json:"castTime,omitempty"`
	Cooldown     string   `json:"cooldown,omitempty"`
	Range        string   `json:"range,omitempty"`
	PowerCost    string   `json:"powerCost,omitempty"`
}
