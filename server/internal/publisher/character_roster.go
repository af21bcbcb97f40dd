package publisher

import (
	"context"
	"fmt"
	"net/url"
	"path"
	"strings"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

type rosterJSON struct {
	WowAccounts []struct {
		Characters []rosterEntryJSON `json:"characters"`
	} `json:"wow_accounts"`
}

type rosterEntryJSON struct {
	ID        int64  `json:"id"`
	Name      string `json:"name"`
	Surname   string `json:"surname"`
	Level     int    `json:"level"`
	Character link   `json:"character"`
	Realm     struct {
		Slug string       `json:"slug"`
		Name translations `json:"name"`
	} `json:"realm"`
	Class struct {
		ID   int          `json:"id"`
		Name translations `json:"name"`
	} `json:"playable_class"`
	Race struct {
		Name translations `json:"name"`
	} `json:"playable_race"`
	Faction struct {
		Type string `json:"type"`
	} `json:"faction"`
}

// FetchRoster implements character.Source. It names no locale, so that one call returns every translation.
func (c *Client) FetchRoster(
	ctx context.Context, region game.Region, line game.Line, userToken string,
) ([]character.RosterEntry, error) {
	var body rosterJSON
	req := request{
		region: region, namespace: namespaceProfile.forLine(line), path: "/profile/user/wow", userToken: userToken,
		// Forever answers 404 for an account without characters, with a body that is not documented.
		acceptsEmptyNotFound: line == game.LineForever,
	}
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	// An empty or partial list would remove stored characters, so a doubtful response is refused whole.
	if body.WowAccounts == nil {
		return nil, game.ErrNotFound
	}
	var entries []character.RosterEntry
	for _, account := range body.WowAccounts {
		for _, listed := range account.Characters {
			if listed.ID == 0 || listed.Name == "" || line == game.LineRetail && listed.Realm.Slug == "" {
				return nil, fmt.Errorf("%w: a roster entry lacks id, name or realm.slug", game.ErrUnavailable)
			}
			entries = append(entries, listed.toRosterEntry(region, line))
		}
	}
	return entries, nil
}

func (e rosterEntryJSON) toRosterEntry(region game.Region, line game.Line) character.RosterEntry {
	entry := character.RosterEntry{
		Address:     character.Address{Region: region, Line: line},
		PublisherID: e.ID,
		Name:        strings.TrimSpace(e.Name + " " + e.Surname),
		Level:       e.Level,
		ClassID:     e.Class.ID,
		Faction:     mapCharacterFaction(e.Faction.Type),
		Names:       map[game.Locale]character.Names{},
	}
	if line == game.LineForever {
		entry.NameSlug = e.getForeverSlug()
	} else {
		entry.RealmSlug, entry.NameSlug = e.Realm.Slug, strings.ToLower(e.Name)
	}
	for _, locale := range game.Locales {
		entry.Names[locale] = character.Names{
			Realm: e.Realm.Name.get(locale), Class: e.Class.Name.get(locale), Race: e.Race.Name.get(locale),
		}
	}
	return entry
}

// getForeverSlug prefers the publisher's own slug, because its rule for unusual surnames is not documented.
func (e rosterEntryJSON) getForeverSlug() string {
	if href, err := url.Parse(e.Character.Href); err == nil && strings.HasSuffix(path.Dir(href.Path), "/character") {
		return path.Base(href.Path)
	}
	return strings.ToLower(e.Name + "-" + e.Surname)
}
