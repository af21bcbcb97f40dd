package publisher

import (
	"context"
	"encoding/json"
	"fmt"

	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

// FetchTalentTreeIDs returns the class tree id of every current-game spec, by spec id.
func (c *Client) FetchTalentTreeIDs(ctx context.Context, region game.Region) (map[int]int, error) {
	var body struct {
		SpecTalentTrees []namedReference `json:"spec_talent_trees"`
	}
	req := newTalentRequest(region, game.LocaleEnglish, "/data/wow/talent-tree/index")
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	if len(body.SpecTalentTrees) == 0 {
		return nil, req.reportMissingField("spec_talent_trees")
	}
	treeIDs := map[int]int{}
	for _, tree := range body.SpecTalentTrees {
		treeIDs[tree.Key.parseID("playable-specialization")] = tree.Key.parseID("talent-tree")
	}
	return treeIDs, nil
}

type specTalentTreeJSON struct {
	ID                     int            `json:"id"`
	PlayableClass          namedReference `json:"playable_class"`
	PlayableSpecialization namedReference `json:"playable_specialization"`
	RestrictionLines       []struct {
		RequiredPoints int     `json:"required_points"`
		RestrictedRow  float64 `json:"restricted_row"`
		IsForClass     bool    `json:"is_for_class"`
	} `json:"restriction_lines"`
	ClassTalentNodes []talentNodeJSON `json:"class_talent_nodes"`
	SpecTalentNodes  []talentNodeJSON `json:"spec_talent_nodes"`
	HeroTalentTrees  []struct {
		ID                      int              `json:"id"`
		Name                    string           `json:"name"`
		PlayableSpecializations []namedReference `json:"playable_specializations"`
		HeroTalentNodes         []talentNodeJSON `json:"hero_talent_nodes"`
	} `json:"hero_talent_trees"`
}

// FetchRawSpec returns the trees of one current-game spec.
func (c *Client) FetchRawSpec(
	ctx context.Context, region game.Region, locale game.Locale, treeID, specID int,
) (talent.RawSpec, error) {
	var body json.RawMessage
	path := fmt.Sprintf("/data/wow/talent-tree/%d/playable-specialization/%d", treeID, specID)
	if err := c.fetchJSON(ctx, newTalentRequest(region, locale, path), &body); err != nil {
		return talent.RawSpec{}, err
	}
	return ParseRawSpec(body)
}

// ParseRawSpec maps the body of a spec's talent tree response.
func ParseRawSpec(content []byte) (talent.RawSpec, error) {
	var body specTalentTreeJSON
	if err := json.Unmarshal(content, &body); err != nil {
		return talent.RawSpec{}, fmt.Errorf("%w: parse a talent tree: %w", game.ErrUnavailable, err)
	}
	if len(body.ClassTalentNodes) == 0 || len(body.SpecTalentNodes) == 0 {
		return talent.RawSpec{}, fmt.Errorf("%w: talent tree %d has an empty node list", game.ErrUnavailable, body.ID)
	}
	return body.toRawSpec(), nil
}

func (body specTalentTreeJSON) toRawSpec() talent.RawSpec {
	spec := talent.RawSpec{
		TreeID:     body.ID,
		SpecID:     body.PlayableSpecialization.ID,
		SpecName:   body.PlayableSpecialization.Name,
		ClassID:    body.PlayableClass.ID,
		ClassName:  body.PlayableClass.Name,
		ClassNodes: toRawTalentNodes(body.ClassTalentNodes),
		SpecNodes:  toRawTalentNodes(body.SpecTalentNodes),
	}
	for _, line := range body.RestrictionLines {
		gate := talent.RawGate{AfterRow: line.RestrictedRow, RequiredPoints: line.RequiredPoints}
		if line.IsForClass {
			spec.ClassGates = append(spec.ClassGates, gate)
		} else {
			spec.SpecGates = append(spec.SpecGates, gate)
		}
	}
	for _, tree := range body.HeroTalentTrees {
		heroTree := talent.RawHeroTree{ID: tree.ID, Name: tree.Name, Nodes: toRawTalentNodes(tree.HeroTalentNodes)}
		for _, specialization := range tree.PlayableSpecializations {
			heroTree.SpecIDs = append(heroTree.SpecIDs, specialization.ID)
		}
		spec.HeroTrees = append(spec.HeroTrees, heroTree)
	}
	return spec
}

// FetchTalentNames returns the English name of every current-game talent, by talent id.
func (c *Client) FetchTalentNames(ctx context.Context, region game.Region) (map[int]string, error) {
	var body struct {
		Talents []namedReference `json:"talents"`
	}
	req := newTalentRequest(region, game.LocaleEnglish, "/data/wow/talent/index")
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	if len(body.Talents) == 0 {
		return nil, req.reportMissingField("talents")
	}
	names := make(map[int]string, len(body.Talents))
	for _, entry := range body.Talents {
		names[entry.ID] = entry.Name
	}
	return names, nil
}

// FetchTalentDetails returns the spec and the rank descriptions of one current-game talent.
func (c *Client) FetchTalentDetails(
	ctx context.Context, region game.Region, locale game.Locale, talentID int,
) (talent.Details, error) {
	var body struct {
		PlayableSpecialization namedReference `json:"playable_specialization"`
		RankDescriptions       []struct {
			Description string `json:"description"`
		} `json:"rank_descriptions"`
	}
	req := newTalentRequest(region, locale, fmt.Sprint("/data/wow/talent/", talentID))
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return talent.Details{}, err
	}
	details := talent.Details{SpecID: body.PlayableSpecialization.ID}
	for _, rank := range body.RankDescriptions {
		details.Descriptions = append(details.Descriptions, game.StripMarkup(rank.Description))
	}
	return details, nil
}

func newTalentRequest(region game.Region, locale game.Locale, path string) request {
	return request{region: region, namespace: namespaceStatic, path: path, locale: locale}
}
