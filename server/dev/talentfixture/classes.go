// Package talentfixture supplies the stand-in publisher's talent responses: invented trees that have the size, shape
// and quirks of the real ones, or recorded trees from a samples directory.
package talentfixture

import "slices"

type class struct {
	id     int
	treeID int
	// firstRow is the display_row of the top nodes, which differs by class.
	firstRow  int
	specIDs   []int
	heroTrees []heroTree
}

type heroTree struct {
	id      int
	name    string
	specIDs []int
}

var classes = []class{
	{1, 850, 2, []int{71, 72, 73}, []heroTree{
		{60, "Slayer", []int{71, 72}}, {61, "Mountain Thane", []int{72, 73}}, {62, "Colossus", []int{71, 73}},
	}},
	{2, 790, 2, []int{65, 66, 70}, []heroTree{
		{48, "Templar", []int{66, 70}}, {49, "Lightsmith", []int{65, 66}}, {50, "Herald of the Sun", []int{65, 70}},
	}},
	{3, 774, 2, []int{253, 254, 255}, []heroTree{
		{42, "Sentinel", []int{254, 255}}, {43, "Pack Leader", []int{253, 255}}, {44, "Dark Ranger", []int{253, 254}},
	}},
	{4, 852, 2, []int{259, 260, 261}, []heroTree{
		{51, "Trickster", []int{260, 261}}, {52, "Fatebound", []int{259, 260}}, {53, "Deathstalker", []int{259, 261}},
	}},
	{5, 795, 2, []int{256, 257, 258}, []heroTree{
		{18, "Voidweaver", []int{256, 258}}, {19, "Archon", []int{257, 258}}, {20, "Oracle", []int{256, 257}},
	}},
	{6, 750, 2, []int{250, 251, 252}, []heroTree{
		{31, "San'layn", []int{250, 252}}, {32, "Rider of the Apocalypse", []int{251, 252}},
		{33, "Deathbringer", []int{250, 251}},
	}},
	{7, 786, 2, []int{262, 263, 264}, []heroTree{
		{54, "Totemic", []int{263, 264}}, {55, "Stormbringer", []int{262, 263}}, {56, "Farseer", []int{262, 264}},
	}},
	{8, 658, 1, []int{62, 63, 64}, []heroTree{
		{39, "Sunfury", []int{62, 63}}, {40, "Spellslinger", []int{62, 64}}, {41, "Frostfire", []int{63, 64}},
	}},
	{9, 720, 2, []int{265, 266, 267}, []heroTree{
		{57, "Soul Harvester", []int{265, 266}}, {58, "Hellcaller", []int{265, 267}}, {59, "Diabolist", []int{266, 267}},
	}},
	{10, 1000, 2, []int{268, 269, 270}, []heroTree{
		{64, "Conduit of the Celestials", []int{269, 270}}, {65, "Shado-Pan", []int{268, 269}},
		{66, "Master of Harmony", []int{268, 270}},
	}},
	{11, 793, 2, []int{102, 103, 104, 105}, []heroTree{
		{21, "Druid of the Claw", []int{103, 104}}, {22, "Wildstalker", []int{103, 105}},
		{23, "Keeper of the Grove", []int{102, 105}}, {24, "Elune's Chosen", []int{102, 104}},
	}},
	{12, 854, 2, []int{577, 581, 1480}, []heroTree{
		{34, "Fel-Scarred", []int{577}}, {35, "Aldrachi Reaver", []int{577, 581}},
		{124, "Annihilator", []int{581, 1480}}, {126, "Void-Scarred", []int{1480}},
	}},
	{13, 872, 4, []int{1467, 1468, 1473}, []heroTree{
		{36, "Scalecommander", []int{1467, 1473}}, {37, "Flameshaper", []int{1467, 1468}},
		{38, "Chronowarden", []int{1468, 1473}},
	}},
}

// ListSpecIDs returns the id of every specialization.
func ListSpecIDs() []int {
	var specIDs []int
	for _, class := range classes {
		specIDs = append(specIDs, class.specIDs...)
	}
	return specIDs
}

func findClass(specID int) (class, bool) {
	index := slices.IndexFunc(classes, func(class class) bool { return slices.Contains(class.specIDs, specID) })
	if index < 0 {
		return class{}, false
	}
	return classes[index], true
}
