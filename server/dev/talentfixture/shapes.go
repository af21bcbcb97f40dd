package talentfixture

import "slices"

// A shape draws a tree with one character per cell. A dot is an empty cell.
type shape []string

const (
	symbolActive   = 'a'
	symbolPassive  = 'p'
	symbolTwoRanks = '2'
	symbolChoice   = 'c'
	symbolGranted  = 'g'
	symbolApex     = 'x'
)

var narrowClassShape = shape{
	".g.a.a.",
	"pp.p.pp",
	".a2p2a.",
	"pc.a.cp",
	".2pap2.",
	"ap.c.pa",
	".p2p2p.",
	"pc.a.cp",
	".2p.p2.",
	".a.c.a.",
}

var wideClassShape = shape{
	".g.a.a.a.",
	"pg.p.p.pp",
	".a2.p.2a.",
	"pc.pap.cp",
	".2p.a.p2.",
	"a.pc.cp.a",
	".p2.p.2p.",
	"pc.a.a.cp",
	".2.ppp.2.",
	".a..c..a.",
}

var narrowSpecShapes = []shape{
	{
		"...a...",
		"..p.p..",
		".p.a.p.",
		"p.pc2.p",
		".p.a.p.",
		"2.p.acp",
		".2cp.p.",
		"p.2.p.p",
		".c.a.2.",
		"p.p.p.c",
		"...x...",
	},
	{
		"...a...",
		"..a.p..",
		".p.c.p.",
		".pp2pp.",
		"a.p.p.c",
		"p2.a.2p",
		".p.c.p.",
		"p.2.2.p",
		"pc.a.cp",
		".p.p.p.",
		"...x...",
	},
	{
		"...a...",
		"..pap..",
		".c.p.a.",
		"p.2.2.p",
		"p.pap.c",
		".a.2.p.",
		"c.ppp.p",
		".2.a.2.",
		"p.c.p.p",
		".a.p.c.",
		"...x...",
	},
}

var wideSpecShape = shape{
	"....a....",
	"...p.a...",
	"..p.c.p..",
	".p.2.2.p.",
	"ppcpapcpp",
	".a.p.p.a.",
	"p.2.c.2.p",
	".p.a.a.p.",
	"p.2.p.2.c",
	".c..a..p.",
	"....x....",
}

// heroShape has half-width cells, because the root and the capstone lie between two columns.
var heroShape = shape{
	"...g...",
	"p.p.p.p",
	"c.p.c.p",
	"p.c.p.p",
	"...p...",
}

var (
	wideClassIDs = []int{5, 11}
	wideSpecIDs  = []int{65, 105, 260, 268, 269, 581}
)

func selectClassShape(classID int) shape {
	if slices.Contains(wideClassIDs, classID) {
		return wideClassShape
	}
	return narrowClassShape
}

func selectSpecShape(specID int) shape {
	if slices.Contains(wideSpecIDs, specID) {
		return wideSpecShape
	}
	return narrowSpecShapes[specID%len(narrowSpecShapes)]
}
