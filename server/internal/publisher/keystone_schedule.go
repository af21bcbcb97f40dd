package publisher

import (
	"context"
	"fmt"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/gamedata"
)

// maxLeaderboardRealmAttempts bounds the search for a connected realm that has leaderboards.
const maxLeaderboardRealmAttempts = 3

// FetchCurrentPeriod implements gamedata.Source.
func (c *Client) FetchCurrentPeriod(ctx context.Context, region game.Region) (gamedata.Period, error) {
	id, start, err := c.fetchCurrentInterval(ctx, region, "/data/wow/mythic-keystone/period/")
	return gamedata.Period{ID: id, Start: start}, err
}

// FetchCurrentKeystoneSeason implements gamedata.Source.
func (c *Client) FetchCurrentKeystoneSeason(ctx context.Context, region game.Region) (gamedata.KeystoneSeason, error) {
	id, start, err := c.fetchCurrentInterval(ctx, region, "/data/wow/mythic-keystone/season/")
	return gamedata.KeystoneSeason{ID: id, Start: start}, err
}

// fetchCurrentInterval reads the index of periods or seasons under pathPrefix, then the one that it calls current.
func (c *Client) fetchCurrentInterval(ctx context.Context, region game.Region, pathPrefix string) (int, time.Time, error) {
	var index struct {
		CurrentPeriod namedReference `json:"current_period"`
		CurrentSeason namedReference `json:"current_season"`
	}
	req := buildDynamicRequest(region, game.LocaleEnglish, pathPrefix+"index")
	if err := c.fetchJSON(ctx, req, &index); err != nil {
		return 0, time.Time{}, err
	}
	id := max(index.CurrentPeriod.ID, index.CurrentSeason.ID)
	if id == 0 {
		return 0, time.Time{}, req.reportMissingField("current id")
	}
	var interval struct {
		StartTimestamp int64 `json:"start_timestamp"`
	}
	req.path = fmt.Sprint(pathPrefix, id)
	if err := c.fetchJSON(ctx, req, &interval); err != nil {
		return 0, time.Time{}, err
	}
	if interval.StartTimestamp == 0 {
		return 0, time.Time{}, req.reportMissingField("start_timestamp")
	}
	return id, time.UnixMilli(interval.StartTimestamp).UTC(), nil
}

// FetchLeaderboards implements gamedata.Source.
func (c *Client) FetchLeaderboards(ctx context.Context, region game.Region) ([]gamedata.Leaderboard, error) {
	var index struct {
		ConnectedRealms []link `json:"connected_realms"`
	}
	req := buildDynamicRequest(region, game.LocaleEnglish, "/data/wow/connected-realm/index")
	if err := c.fetchJSON(ctx, req, &index); err != nil {
		return nil, err
	}
	err := req.reportMissingField("connected_realms")
	for _, realm := range index.ConnectedRealms[:min(len(index.ConnectedRealms), maxLeaderboardRealmAttempts)] {
		var leaderboards []gamedata.Leaderboard
		if leaderboards, err = c.fetchRealmLeaderboards(ctx, region, realm.parseID("connected-realm")); err == nil {
			return leaderboards, nil
		}
	}
	return nil, err
}

func (c *Client) fetchRealmLeaderboards(ctx context.Context, region game.Region, realmID int) ([]gamedata.Leaderboard, error) {
	var body struct {
		CurrentLeaderboards []namedReference `json:"current_leaderboards"`
	}
	path := fmt.Sprintf("/data/wow/connected-realm/%d/mythic-leaderboard/index", realmID)
	req := buildDynamicRequest(region, game.LocaleEnglish, path)
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	if len(body.CurrentLeaderboards) == 0 {
		return nil, req.reportMissingField("current_leaderboards")
	}
	leaderboards := make([]gamedata.Leaderboard, len(body.CurrentLeaderboards))
	for index, dungeon := range body.CurrentLeaderboards {
		leaderboards[index] = gamedata.Leaderboard{ConnectedRealmID: realmID, DungeonID: dungeon.ID}
	}
	return leaderboards, nil
}

// FetchLeaderboardAffixes implements gamedata.Source.
func (c *Client) FetchLeaderboardAffixes(
	ctx context.Context, region game.Region, board gamedata.Leaderboard, periodID int,
) ([]gamedata.Affix, error) {
	var body struct {
		KeystoneAffixes []struct {
			KeystoneAffix namedReference `json:"keystone_affix"`
			StartingLevel int            `json:"starting_level"`
			MaxLevel      *int           `json:"max_level"`
		} `json:"keystone_affixes"`
	}
	path := fmt.Sprintf("/data/wow/connected-realm/%d/mythic-leaderboard/%d/period/%d",
		board.ConnectedRealmID, board.DungeonID, periodID)
	if err := c.fetchJSON(ctx, buildDynamicRequest(region, game.LocaleEnglish, path), &body); err != nil {
		return nil, err
	}
	affixes := make([]gamedata.Affix, len(body.KeystoneAffixes))
	for index, entry := range body.KeystoneAffixes {
		affixes[index] = gamedata.Affix{
			ID: entry.KeystoneAffix.ID, Name: entry.KeystoneAffix.Name,
			StartingLevel: entry.StartingLevel, MaxLevel: entry.MaxLevel,
		}
	}
	return affixes, nil
}

// FetchDungeon implements gamedata.Source.
func (c *Client) FetchDungeon(
	ctx context.Context, region game.Region, locale game.Locale, id int,
) (gamedata.Dungeon, error) {
	var body struct {
		Name             string         `json:"name"`
		Dungeon          namedReference `json:"dungeon"`
		KeystoneUpgrades []struct {
			QualifyingDuration int64 `json:"qualifying_duration"`
		} `json:"keystone_upgrades"`
	}
	req := buildDynamicRequest(region, locale, fmt.Sprint("/data/wow/mythic-keystone/dungeon/", id))
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return gamedata.Dungeon{}, err
	}
	if body.Name == "" {
		return gamedata.Dungeon{}, req.reportMissingField("name")
	}
	dungeon := gamedata.Dungeon{ID: id, InstanceID: body.Dungeon.ID, Name: body.Name}
	for _, upgrade := range body.KeystoneUpgrades {
		dungeon.TimeLimitMs = max(dungeon.TimeLimitMs, upgrade.QualifyingDuration)
	}
	return dungeon, nil
}
