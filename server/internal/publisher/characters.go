package publisher

import (
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

var emptyDocumentPattern = regexp.MustCompile(`^(null|\{\s*\})$`)

// typedName is the publisher's {type, name} object.
type typedName struct {
	Type string `json:"type"`
	Name string `json:"name"`
}

type characterSummaryJSON struct {
	ID                 int64                 `json:"id"`
	Level              int                   `json:"level"`
	Faction            typedName             `json:"faction"`
	Realm              namedReference        `json:"realm"`
	Ruleset            namedReference        `json:"ruleset"`
	Race               namedReference        `json:"race"`
	Class              namedReference        `json:"character_class"`
	ActiveSpec         namedReference        `json:"active_spec"`
	Guild              struct{ Name string } `json:"guild"`
	EquippedItemLevel  int                   `json:"equipped_item_level"`
	LastLoginTimestamp int64                 `json:"last_login_timestamp"`
}

// getCharacterResource decodes the resource at suffix, such as "/equipment", of the character at address.
func (c *Client) getCharacterResource(
	ctx context.Context, address character.Address, suffix string, locale game.Locale, target any,
) error {
	path := "/profile/wow/character/"
	if address.Line == game.LineRetail {
		path += url.PathEscape(address.RealmSlug) + "/"
	}
	path += url.PathEscape(address.NameSlug) + suffix
	var body json.RawMessage
	req := request{region: address.Region, namespace: namespaceProfile.forLine(address.Line), path: path, locale: locale}
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return err
	}
	if emptyDocumentPattern.Match(body) {
		return fmt.Errorf("GET %s: %w", path, character.ErrEmptyDocument)
	}
	if err := json.Unmarshal(body, target); err != nil {
		return fmt.Errorf("GET %s: %w: %w", path, game.ErrUnavailable, err)
	}
	return nil
}

// FetchSummary implements character.Source.
func (c *Client) FetchSummary(
	ctx context.Context, address character.Address, locale game.Locale,
) (character.Summary, error) {
	var body characterSummaryJSON
	if err := c.getCharacterResource(ctx, address, "", locale, &body); err != nil {
		return character.Summary{}, err
	}
	if body.ID == 0 || body.Level <= 0 || body.Class.ID == 0 || body.LastLoginTimestamp <= 0 {
		return character.Summary{}, fmt.Errorf(
			"%w: the summary lacks id, level, character_class or last_login_timestamp", game.ErrUnavailable)
	}
	return character.Summary{
		PublisherID: body.ID,
		Level:       body.Level,
		ClassID:     body.Class.ID,
		Faction:     mapCharacterFaction(body.Faction.Type),
		SpecID:      nilUnlessPositive(body.ActiveSpec.ID),
		ItemLevel:   nilUnlessPositive(body.EquippedItemLevel),
		Names: character.Names{
			Realm: body.Realm.Name, Class: body.Class.Name, Race: body.Race.Name, Spec: body.ActiveSpec.Name,
			Ruleset: body.Ruleset.Name, Guild: body.Guild.Name,
		},
		// The publisher writes this field at logout, despite its name.
		LastLogoutAt: time.UnixMilli(body.LastLoginTimestamp).UTC(),
	}, nil
}

// FetchValidity implements character.Source.
func (c *Client) FetchValidity(ctx context.Context, address character.Address) (character.Validity, error) {
	var body struct {
		ID      int64 `json:"id"`
		IsValid *bool `json:"is_valid"`
	}
	if err := c.getCharacterResource(ctx, address, "/status", game.LocaleEnglish, &body); err != nil {
		return character.Validity{}, err
	}
	if body.IsValid == nil {
		return character.Validity{}, fmt.Errorf("%w: the status lacks is_valid", game.ErrUnavailable)
	}
	return character.Validity{PublisherID: body.ID, Valid: *body.IsValid}, nil
}

// FetchPortraitURL implements character.Source.
func (c *Client) FetchPortraitURL(ctx context.Context, address character.Address) (string, error) {
	var body struct {
		Assets []struct {
			Key   string `json:"key"`
			Value string `json:"value"`
		} `json:"assets"`
	}
	if err := c.getCharacterResource(ctx, address, "/character-media", game.LocaleEnglish, &body); err != nil {
		return "", err
	}
	for _, asset := range body.Assets {
		if asset.Key == "avatar" {
			return asset.Value, nil
		}
	}
	return "", game.ErrNotFound
}

func mapCharacterFaction(factionType string) string {
	if factionType == "ALLIANCE" || factionType == "HORDE" {
		return strings.ToLower(factionType)
	}
	return "neutral"
}

func nilUnlessPositive(value int) *int {
	if value <= 0 {
		return nil
	}
	return &value
}
