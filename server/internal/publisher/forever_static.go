package publisher

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

// FetchForeverItemLevel returns the level of a Forever item. Forever's item data has gaps, which Classic Era's fills.
func (c *Client) FetchForeverItemLevel(ctx context.Context, region game.Region, itemID int) (int, error) {
	var body struct {
		Level int `json:"level"`
	}
	req := newForeverStaticRequest(region, game.LocaleEnglish, fmt.Sprint("/data/wow/item/", itemID))
	err := c.fetchJSON(ctx, req, &body)
	if errors.Is(err, game.ErrNotFound) {
		req.namespace = namespaceClassicEraStatic
		err = c.fetchJSON(ctx, req, &body)
	}
	if err == nil && body.Level == 0 {
		return 0, fmt.Errorf("item %d has no level: %w", itemID, game.ErrNotFound)
	}
	return body.Level, err
}

// FetchForeverTrees returns the talent trees of a Forever class in the game's order. A tree's ID is its spec id.
func (c *Client) FetchForeverTrees(
	ctx context.Context, region game.Region, locale game.Locale, classID int,
) ([]talent.Tree, error) {
	var class struct {
		Specializations []namedReference `json:"specializations"`
	}
	classRequest := newForeverStaticRequest(region, game.LocaleEnglish, fmt.Sprint("/data/wow/playable-class/", classID))
	if err := c.fetchJSON(ctx, classRequest, &class); err != nil {
		return nil, err
	}
	var index struct {
		SpecTalentTrees []namedReference `json:"spec_talent_trees"`
	}
	indexRequest := newForeverStaticRequest(region, game.LocaleEnglish, "/data/wow/talent-tree/index")
	if err := c.fetchJSON(ctx, indexRequest, &index); err != nil {
		return nil, err
	}

	var trees []talent.Tree
	for _, entry := range index.SpecTalentTrees {
		specID := entry.Key.parseID("playable-specialization")
		if !slices.ContainsFunc(class.Specializations, func(spec namedReference) bool { return spec.ID == specID }) {
			continue
		}
		tree, err := c.fetchForeverTree(ctx, region, locale, entry.Key.parseID("talent-tree"), specID)
		if err != nil {
			return nil, err
		}
		trees = append(trees, tree)
	}
	if len(trees) == 0 {
		return nil, fmt.Errorf("%w: the talent tree index has no tree of class %d", game.ErrUnavailable, classID)
	}
	return trees, nil
}

func (c *Client) fetchForeverTree(
	ctx context.Context, region game.Region, locale game.Locale, treeID, specID int,
) (talent.Tree, error) {
	var body struct {
		Name  string           `json:"name"`
		Nodes []talentNodeJSON `json:"spec_talent_nodes"`
	}
	path := fmt.Sprintf("/data/wow/talent-tree/%d/playable-specialization/%d", treeID, specID)
	req := newForeverStaticRequest(region, locale, path)
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return talent.Tree{}, err
	}
	if len(body.Nodes) == 0 {
		return talent.Tree{}, req.reportMissingField("spec_talent_nodes")
	}

	nodes := slices.DeleteFunc(toRawTalentNodes(body.Nodes), func(node talent.RawNode) bool {
		return len(node.Talents) == 0
	})
	rowByNodeID := make(map[int]int, len(nodes))
	for _, node := range nodes {
		rowByNodeID[node.ID] = node.Row
	}
	for index, node := range nodes {
		nodes[index].Kind = getForeverNodeKind(node.Talents[0])
		nodes[index].PositionX = node.Column * talent.ColumnWidth
		// The publisher lists some dependencies in both directions. A node never depends on a later row.
		nodes[index].ParentIDs = slices.DeleteFunc(node.ParentIDs, func(id int) bool { return rowByNodeID[id] > node.Row })
	}
	tree := talent.LayOutTree(nodes, nil)
	tree.ID, tree.Name = specID, body.Name
	return tree, nil
}

// getForeverNodeKind goes by the tooltip, because the publisher reports every Forever node as ACTIVE.
func getForeverNodeKind(taught talent.Talent) talent.Kind {
	if taught.PowerCost == "" && taught.Cooldown == "" && taught.Range == "" {
		return talent.KindPassive
	}
	return talent.KindActive
}

func newForeverStaticRequest(region game.Region, locale game.Locale, path string) request {
	return request{region: region, namespace: namespaceStatic.forLine(game.LineForever), path: path, locale: locale}
}
