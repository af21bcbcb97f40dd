package standin

import (
	"cmp"
	"slices"

	"ninefold/server/dev/talentfixture"
	"ninefold/server/internal/game"
)

// foreverClass has Forever's own tree and spec ids. Its specs take the names of the current game's class.
type foreverClass struct {
	classID, treeID int
	specIDs         [3]int
}

var foreverClasses = []foreverClass{
	{1, 1117, [3]int{26, 256, 257}}, {2, 1100, [3]int{594, 267, 184}}, {3, 1091, [3]int{50, 163, 51}},
	{4, 1111, [3]int{253, 38, 39}}, {5, 1114, [3]int{613, 56, 78}}, {7, 1082, [3]int{375, 373, 374}},
	{8, 1112, [3]int{237, 8, 6}}, {9, 1116, [3]int{355, 354, 593}}, {11, 1089, [3]int{574, 134, 573}},
}

// foreverTreeGrids holds each tree's maximum ranks by row and column. 0 is no node, and a negative rank marks a node
// that depends on the nearest one above it.
var foreverTreeGrids = [3][7][4]int{
	{{0, 5, 5, 0}, {3, 2, 2, 2}, {2, 1, 5, 0}, {0, 0, 5, 2}, {2, 1, 0, 2}, {0, 0, -5, 0}, {0, -1, 0, 0}},
	{{0, 5, 5, 0}, {2, 0, 3, 5}, {1, 2, 0, 3}, {0, 3, -5, 0}, {1, 3, 3, 0}, {0, 0, 5, 0}, {0, -1, 0, 0}},
	{{3, 3, 5, 0}, {5, 2, 3, 0}, {2, 5, 1, 0}, {2, 3, 0, 2}, {0, 3, -1, 0}, {0, 0, 5, 0}, {0, -1, 0, 0}},
}

type foreverNode struct {
	id, row, column, maxRank int
	parentIDs                []int
}

// getTalentID differs from the node id, as it does at the publisher.
func (node foreverNode) getTalentID() int {
	return node.id + 1000000
}

func listForeverNodes(specID, specIndex int) []foreverNode {
	var nodes []foreverNode
	var lastIDByColumn [4]int
	for row, ranks := range foreverTreeGrids[specIndex] {
		for column, rank := range ranks {
			if rank == 0 {
				continue
			}
			node := foreverNode{id: specID*100 + len(nodes), row: row + 1, column: column + 1, maxRank: max(rank, -rank)}
			if rank < 0 {
				node.parentIDs = []int{lastIDByColumn[column]}
			}
			lastIDByColumn[column] = node.id
			nodes = append(nodes, node)
		}
	}
	return nodes
}

func findForeverClass(matches func(foreverClass) bool) (foreverClass, bool) {
	index := slices.IndexFunc(foreverClasses, matches)
	if index < 0 {
		return foreverClass{}, false
	}
	return foreverClasses[index], true
}

func (class foreverClass) getSpecName(specIndex int) Text {
	index := slices.IndexFunc(Classes, func(retail Class) bool { return retail.ID == class.classID })
	return Classes[index].Specs[specIndex].Name
}

func (class foreverClass) buildSpecReference(r *apiRequest, specIndex int) object {
	return r.buildReference(
		namespaceForeverStatic, "playable-specialization", class.specIDs[specIndex], class.getSpecName(specIndex))
}

func serveForeverClass(r *apiRequest) any {
	class, isFound := findForeverClass(func(class foreverClass) bool { return class.classID == r.getIntParameter("id") })
	if !isFound {
		return nil
	}
	var specializations []object
	for specIndex := range class.specIDs {
		specializations = append(specializations, class.buildSpecReference(r, specIndex))
	}
	return object{"id": class.classID, "specializations": specializations}
}

func serveForeverTreeIndex(r *apiRequest) any {
	var trees []object
	for _, class := range foreverClasses {
		for specIndex, specID := range class.specIDs {
			trees = append(trees, object{
				"name": r.localize(class.getSpecName(specIndex)),
				"key": r.buildLink(
					namespaceForeverStatic, "/data/wow/talent-tree/%d/playable-specialization/%d", class.treeID, specID),
			})
		}
	}
	return object{"spec_talent_trees": trees}
}

func serveForeverTree(r *apiRequest) any {
	class, isFound := findForeverClass(func(class foreverClass) bool { return class.treeID == r.getIntParameter("treeId") })
	specID := r.getIntParameter("specId")
	specIndex := slices.Index(class.specIDs[:], specID)
	if !isFound || specIndex < 0 {
		return nil
	}
	var nodes []object
	for _, node := range listForeverNodes(specID, specIndex) {
		var ranks []object
		for rank := 1; rank <= node.maxRank; rank++ {
			ranks = append(ranks, object{"rank": rank, "tooltip": buildForeverTooltip(r, node, rank)})
		}
		nodes = append(nodes, object{
			"id": node.id, "display_row": node.row, "display_col": node.column, "locked_by": node.parentIDs,
			"node_type": object{"id": 0, "type": "ACTIVE"}, "ranks": ranks,
		})
	}
	return object{"id": class.treeID, "name": r.localize(class.getSpecName(specIndex)), "spec_talent_nodes": nodes}
}

func buildForeverTooltip(r *apiRequest, node foreverNode, rank int) object {
	locale := cmp.Or(r.locale, game.LocaleEnglish)
	name := talentfixture.FormatTalentName(locale, node.id)
	isAbility := node.maxRank == 1
	tooltip := object{
		"spell":       object{"id": node.id, "name": name},
		"description": talentfixture.FormatTalentDescription(locale, isAbility, node.id, rank),
	}
	if isAbility {
		tooltip["cooldown"] = r.localize(newText("2 min cooldown", "2 Min. Abklingzeit", "재사용 대기시간 2분"))
	}
	return object{"talent": object{"id": node.getTalentID(), "name": name}, "spell_tooltip": tooltip}
}

// serveForeverSpecializations spends one point a level from level 10: up to 31 in the first tree, then the second.
func serveForeverSpecializations(r *apiRequest, character *Character) any {
	const firstTreePoints = 31
	class, _ := findForeverClass(func(class foreverClass) bool { return class.classID == character.ClassID })
	totalPoints := max(0, character.Level-9)
	var specializations []object
	for specIndex, points := range []int{min(totalPoints, firstTreePoints), totalPoints - firstTreePoints} {
		if points > 0 {
			specializations = append(specializations, object{
				"specialization": class.buildSpecReference(r, specIndex),
				"spent_points":   points,
				"talents":        spendForeverPoints(r, listForeverNodes(class.specIDs[specIndex], specIndex), points),
			})
		}
	}
	return object{"specialization_groups": []object{{"is_active": true, "specializations": specializations}}}
}

// spendForeverPoints spends five points in each row, from the left.
func spendForeverPoints(r *apiRequest, nodes []foreverNode, points int) []object {
	const pointsPerRow = 5
	var talents []object
	spentPoints := 0
	for _, node := range nodes {
		rank := min(node.maxRank, points-spentPoints, node.row*pointsPerRow-spentPoints)
		if rank > 0 {
			spentPoints += rank
			entry := buildForeverTooltip(r, node, rank)
			entry["talent_rank"] = rank
			talents = append(talents, entry)
		}
	}
	return talents
}
