package talent

import "slices"

// RawSpec is a specialization's trees as the publisher reports them, before Normalize.
type RawSpec struct {
	TreeID     int
	SpecID     int
	SpecName   string
	ClassID    int
	ClassName  string
	ClassNodes []RawNode
	SpecNodes  []RawNode
	HeroTrees  []RawHeroTree
	ClassGates []RawGate
	SpecGates  []RawGate
}

// RawHeroTree is a hero tree of the class. Only the specs in SpecIDs can use it.
type RawHeroTree struct {
	ID      int
	Name    string
	SpecIDs []int
	Nodes   []RawNode
}

// RawGate applies to the nodes whose Row is greater than AfterRow.
type RawGate struct {
	AfterRow       float64
	RequiredPoints int
}

// RawNode is a node on the grid that all trees of a class share. Placeholder nodes have no Talents.
type RawNode struct {
	ID        int
	Kind      Kind
	Row       int
	Column    int
	PositionX int
	MaxRank   int
	Granted   bool
	ParentIDs []int
	Talents   []Talent
}

// ListNodeIDs returns the id of every node in specs, ascending and without duplicates.
func ListNodeIDs(specs []RawSpec) []int {
	var nodeIDs []int
	for _, spec := range specs {
		for _, node := range slices.Concat(spec.ClassNodes, spec.SpecNodes, spec.listHeroNodes()) {
			nodeIDs = append(nodeIDs, node.ID)
		}
	}
	slices.Sort(nodeIDs)
	return slices.Compact(nodeIDs)
}

func (spec RawSpec) listHeroNodes() []RawNode {
	var nodes []RawNode
	for _, heroTree := range spec.HeroTrees {
		nodes = append(nodes, heroTree.Nodes...)
	}
	return nodes
}

func collectNodeIDs(nodes []RawNode) map[int]bool {
	nodeIDs := make(map[int]bool, len(nodes))
	for _, node := range nodes {
		nodeIDs[node.ID] = true
	}
	return nodeIDs
}
