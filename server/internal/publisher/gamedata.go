package publisher

import (
	"context"
	"fmt"
	"regexp"

	"ninefold/server/internal/game"
	"ninefold/server/internal/gamedata"
)

// buildPattern matches the versioned namespace in a static link, such as static-12.1.7_71067-us.
var buildPattern = regexp.MustCompile(`namespace=static-([\d._]+)-`)

// FetchBuild implements gamedata.Source.
func (c *Client) FetchBuild(ctx context.Context, region game.Region, line game.Line) (string, error) {
	var body struct {
		Links struct {
			Self link `json:"self"`
		} `json:"_links"`
	}
	req := request{
		region: region, namespace: namespaceStatic.forLine(line), locale: game.LocaleEnglish,
		path: "/data/wow/playable-class/index",
	}
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return "", err
	}
	match := buildPattern.FindStringSubmatch(body.Links.Self.Href)
	if match == nil {
		return "", req.reportMissingField("_links.self.href")
	}
	return match[1], nil
}

// FetchClassIDs implements gamedata.Source.
func (c *Client) FetchClassIDs(ctx context.Context, region game.Region) ([]int, error) {
	var body struct {
		Classes []namedReference `json:"classes"`
	}
	req := buildStaticRequest(region, game.LocaleEnglish, "/data/wow/playable-class/index")
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	if len(body.Classes) == 0 {
		return nil, req.reportMissingField("classes")
	}
	ids := make([]int, len(body.Classes))
	for index, class := range body.Classes {
		ids[index] = class.ID
	}
	return ids, nil
}

// FetchClass implements gamedata.Source.
func (c *Client) FetchClass(ctx context.Context, region game.Region, locale game.Locale, id int) (gamedata.Class, error) {
	var body struct {
		Name            string           `json:"name"`
		Specializations []namedReference `json:"specializations"`
	}
	req := buildStaticRequest(region, locale, fmt.Sprint("/data/wow/playable-class/", id))
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return gamedata.Class{}, err
	}
	if body.Name == "" {
		return gamedata.Class{}, req.reportMissingField("name")
	}
	return gamedata.Class{ID: id, Name: body.Name, Specs: mapNamedReferences(body.Specializations)}, nil
}

// FetchInstance implements gamedata.Source.
func (c *Client) FetchInstance(
	ctx context.Context, region game.Region, locale game.Locale, id int,
) (gamedata.Instance, error) {
	var body struct {
		Name       string           `json:"name"`
		Encounters []namedReference `json:"encounters"`
		Modes      []struct {
			Mode struct {
				Type string `json:"type"`
			} `json:"mode"`
		} `json:"modes"`
	}
	req := buildStaticRequest(region, locale, fmt.Sprint("/data/wow/journal-instance/", id))
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return gamedata.Instance{}, err
	}
	if body.Name == "" {
		return gamedata.Instance{}, req.reportMissingField("name")
	}
	instance := gamedata.Instance{ID: id, Name: body.Name, Bosses: mapNamedReferences(body.Encounters)}
	for _, mode := range body.Modes {
		instance.Difficulties = append(instance.Difficulties, mode.Mode.Type)
	}
	return instance, nil
}

// FetchAffix implements gamedata.Source.
func (c *Client) FetchAffix(ctx context.Context, region game.Region, locale game.Locale, id int) (gamedata.Affix, error) {
	var body struct {
		ID          int    `json:"id"`
		Name        string `json:"name"`
		Description string `json:"description"`
	}
	req := buildStaticRequest(region, locale, fmt.Sprint("/data/wow/keystone-affix/", id))
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return gamedata.Affix{}, err
	}
	if body.ID == 0 {
		return gamedata.Affix{}, req.reportMissingField("id")
	}
	return gamedata.Affix{ID: id, Name: body.Name, Description: game.StripMarkup(body.Description)}, nil
}

func mapNamedReferences(references []namedReference) []gamedata.Named {
	named := make([]gamedata.Named, len(references))
	for index, reference := range references {
		named[index] = gamedata.Named{ID: reference.ID, Name: reference.Name}
	}
	return named
}
