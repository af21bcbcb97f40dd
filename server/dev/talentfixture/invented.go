package talentfixture

import (
	"fmt"
	"slices"
	"strings"

	"ninefold/server/internal/game"
)

// Invented is the Source of generated trees, in every data language.
type Invented struct{}

// apexTier is one of the three talents behind an apex node. Their ids are not in the order of their ranks.
type apexTier struct {
	talentIndex int
	ranks       []int
}

var apexTiers = []apexTier{{0, []int{1}}, {2, []int{2, 3}}, {1, []int{4}}}

// GetSpecTree returns the body of /data/wow/talent-tree/{treeId}/playable-specialization/{specId}.
func (Invented) GetSpecTree(specID int, names Names, locale game.Locale) (any, error) {
	trees, found := generateSpecTrees(specID)
	if !found {
		return nil, game.ErrNotFound
	}
	return renderSpecTree(addQuirks(trees), names, locale), nil
}

// GetTalentIndex returns the body of /data/wow/talent/index, with the apex talents only.
func (Invented) GetTalentIndex(locale game.Locale) (any, error) {
	var talents []object
	for _, specID := range ListSpecIDs() {
		apex := findApexNode(specID)
		for _, tier := range apexTiers {
			name := findVocabulary(locale).formatApexName(apex.nameIndex)
			talents = append(talents, renderReference("talent", apex.getTalentID(tier.talentIndex), name))
		}
	}
	return object{"talents": talents}, nil
}

// GetTalent returns the body of /data/wow/talent/{talentId} for an apex talent.
func (Invented) GetTalent(talentID int, locale game.Locale) (any, error) {
	for _, specID := range ListSpecIDs() {
		apex := findApexNode(specID)
		for _, tier := range apexTiers {
			if apex.getTalentID(tier.talentIndex) != talentID {
				continue
			}
			var descriptions []object
			for index, rank := range tier.ranks {
				description := FormatTalentDescription(locale, false, apex.nameIndex, rank)
				descriptions = append(descriptions, object{"rank": index + 1, "description": description})
			}
			return object{"id": talentID, "rank_descriptions": descriptions, "playable_specialization": object{"id": specID}}, nil
		}
	}
	return nil, game.ErrNotFound
}

func findApexNode(specID int) node {
	trees, _ := generateSpecTrees(specID)
	return trees.specNodes[len(trees.specNodes)-1]
}

func renderSpecTree(trees specTrees, names Names, locale game.Locale) object {
	classNodes := append(renderNodes(trees.classNodes, locale), renderPlaceholderNode(trees.heroSelectionNodeID, "CHOICE"))
	classNodes[len(classNodes)-1]["ranks"] = []object{{"rank": 1}}
	specNodes := renderNodes(trees.specNodes, locale)
	if trees.class.id == evokerClassID {
		specNodes = append(specNodes, renderPlaceholderNode(evokerPlaceholderNodeID, "ACTIVE"))
	}

	var heroTrees []object
	for _, hero := range trees.class.heroTrees {
		heroTrees = append(heroTrees, renderHeroTree(hero, trees.heroNodes[hero.id], locale))
		repeatedNodes := renderNodes(trees.listOwnHeroNodes(hero), locale)
		if slices.Contains(heroInClassListSpecIDs, trees.specID) {
			classNodes = append(classNodes, repeatedNodes...)
		} else {
			specNodes = append(specNodes, repeatedNodes...)
		}
	}

	firstRow := float64(trees.class.firstRow)
	return object{
		"id":                      trees.class.treeID,
		"name":                    names.Spec,
		"playable_class":          renderReference("playable-class", trees.class.id, names.Class),
		"playable_specialization": renderReference("playable-specialization", trees.specID, names.Spec),
		"restriction_lines": []object{
			{"required_points": 23, "restricted_row": firstRow + 6.5, "is_for_class": true},
			{"required_points": 8, "restricted_row": firstRow + 3.5, "is_for_class": false},
			{"required_points": 8, "restricted_row": firstRow + 3.5, "is_for_class": true},
			{"required_points": 20, "restricted_row": firstRow + 6.5, "is_for_class": false},
		},
		"class_talent_nodes": classNodes,
		"spec_talent_nodes":  specNodes,
		"hero_talent_trees":  heroTrees,
	}
}

func renderHeroTree(hero heroTree, nodes []node, locale game.Locale) object {
	name := hero.name
	if !strings.HasPrefix(string(locale), "en_") {
		name = FormatTalentName(locale, hero.id)
	}
	var specializations []object
	for _, specID := range hero.specIDs {
		specializations = append(specializations, object{"id": specID})
	}
	return object{
		"id": hero.id, "name": name,
		"playable_specializations": specializations, "hero_talent_nodes": renderNodes(nodes, locale),
	}
}

func renderPlaceholderNode(id int, nodeType string) object {
	return object{"id": id, "node_type": object{"type": nodeType}, "display_row": 1, "display_col": 10, "raw_position_x": 7500}
}

func renderNodes(nodes []node, locale game.Locale) []object {
	rendered := make([]object, len(nodes))
	for index, n := range nodes {
		// Real positions are not exact multiples of the column width.
		jitter := n.id % 3 * 4
		rendered[index] = object{
			"id": n.id, "node_type": object{"type": n.getType()}, "ranks": renderRanks(n, locale),
			"display_row": n.row, "display_col": n.positionX / columnWidth, "raw_position_x": n.positionX + jitter,
		}
		if len(n.parentIDs) > 0 {
			rendered[index]["locked_by"] = n.parentIDs
		}
	}
	return rendered
}

func renderRanks(n node, locale game.Locale) []object {
	if n.symbol == symbolChoice {
		return []object{{"rank": 1, "choice_of_tooltips": []object{renderTooltip(n, 0, 1, locale), renderTooltip(n, 1, 1, locale)}}}
	}
	var ranks []object
	for rank := 1; rank <= n.getRankCount(); rank++ {
		ranks = append(ranks, object{"rank": rank, "tooltip": renderTooltip(n, 0, rank, locale)})
	}
	if n.symbol == symbolGranted && !n.omitsDefaultPoints {
		ranks[0]["default_points"] = 1
	}
	return ranks
}

func renderTooltip(n node, optionIndex, rank int, locale game.Locale) object {
	words, nameIndex, talentID := findVocabulary(locale), n.nameIndex+optionIndex, n.getTalentID(optionIndex)
	name := words.formatName(nameIndex)
	if n.symbol == symbolApex {
		name = words.formatApexName(nameIndex)
	}
	isAbility := n.symbol == symbolActive || n.symbol == symbolGranted || optionIndex == 1
	spell := object{
		"spell":       renderReference("spell", talentID, name),
		"description": FormatTalentDescription(locale, isAbility, nameIndex, rank),
		"cast_time":   words.passive,
	}
	if isAbility {
		spell["cast_time"], spell["cooldown"] = words.instant, fmt.Sprintf(words.cooldownFormat, 15*(1+nameIndex%3))
	}
	return object{"talent": renderReference("talent", talentID, name), "spell_tooltip": spell}
}
