package vault

import (
	"context"
	"errors"

	"ninefold/server/internal/game"
	"ninefold/server/internal/gamedata"
)

// GameData is the part of gamedata.Service that the vault uses.
type GameData interface {
	GetPeriod(ctx context.Context, region game.Region) (gamedata.Period, error)
	GetKeystoneSeason(ctx context.Context, region game.Region) (gamedata.KeystoneSeason, error)
	WaitForKeystoneSeason(ctx context.Context, region game.Region) (gamedata.KeystoneSeason, error)
	GetInstance(ctx context.Context, region game.Region, locale game.Locale, id int) (gamedata.Instance, error)
	ListSeasonDungeons(ctx context.Context, region game.Region, locale game.Locale) ([]gamedata.Dungeon, error)
}

// Content is the VaultContent schema of openapi.yaml.
type Content struct {
	Raids    []gamedata.Instance `json:"raids"`
	Dungeons []gamedata.Dungeon  `json:"dungeons"`
}

// GetContent returns the season's raids and dungeons. It leaves out what the publisher does not list yet, and all
// raids when the season data describes another season.
func (s *Service) GetContent(ctx context.Context, region game.Region, locale game.Locale) (Content, error) {
	dungeons, err := s.deps.GameData.ListSeasonDungeons(ctx, region, locale)
	if err != nil && !errors.Is(err, game.ErrNotFound) {
		return Content{}, err
	}
	content := Content{Raids: []gamedata.Instance{}, Dungeons: []gamedata.Dungeon{}}
	if err == nil {
		content.Dungeons = append(content.Dungeons, dungeons...)
	}

	keystoneSeason, err := s.deps.GameData.WaitForKeystoneSeason(ctx, region)
	if err != nil || keystoneSeason.ID != s.deps.Season.Vault.SeasonID {
		return content, err
	}
	for _, raidID := range s.deps.Season.Vault.GetRaidIDs() {
		raid, err := s.deps.GameData.GetInstance(ctx, region, locale, raidID)
		if errors.Is(err, game.ErrNotFound) {
			continue
		}
		if err != nil {
			return Content{}, err
		}
		content.Raids = append(content.Raids, raid)
	}
	return content, nil
}

// getPeriod returns the current period of region. Until the publisher has reported one, the week follows the
// default schedule and the season is unknown.
func (s *Service) getPeriod(ctx context.Context, region game.Region) Period {
	period := Period{Week: game.GetDefaultWeek(region, s.deps.Now())}
	if reported, err := s.deps.GameData.GetPeriod(ctx, region); err == nil {
		period.Week, period.ID = game.GetWeek(reported.Start, reported.Start), reported.ID
	}
	if keystoneSeason, err := s.deps.GameData.GetKeystoneSeason(ctx, region); err == nil {
		period.SeasonID = keystoneSeason.ID
	}
	return period
}
