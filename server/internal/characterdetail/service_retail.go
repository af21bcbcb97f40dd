package characterdetail

import (
	"context"
	"errors"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

func (s *Service) loadRetailGear(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]GearItem], error) {
	section, err := loadDocumentSection(ctx, s, s.getEquipmentResource(), c, locale)
	// Gear is replaced too often below the level cap for a missing enchant to be worth a flag.
	if section.Data != nil && c.Level >= s.deps.Season.MaxLevel {
		section.Data = new(FlagMissingEnchants(*section.Data, s.deps.Season.Gear.EnchantableSlots))
	}
	return section, err
}

func (s *Service) loadTotals(ctx context.Context, c character.Character, locale game.Locale) (Section[Totals], error) {
	resource := character.Resource[Totals]{
		Name: "totals",
		Fetch: func(ctx context.Context, address character.Address, _ game.Locale) (Totals, error) {
			return s.deps.Source.FetchTotals(ctx, address)
		},
	}
	return loadDocumentSection(ctx, s, resource, c, locale)
}

// loadMythicPlus treats a missing season document as a season without runs. Without the season's dungeon list the
// runs are still returned, as stale.
func (s *Service) loadMythicPlus(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[MythicPlus], error) {
	document, err := s.deps.Characters.LoadKeystoneSeason(ctx, c, locale)
	if err != nil {
		return Section[MythicPlus]{}, err
	}
	seenRuns, err := s.deps.ListWeekRuns(ctx, c)
	if err != nil {
		return Section[MythicPlus]{}, err
	}
	seasonDungeons, dungeonsErr := s.deps.GameData.ListSeasonDungeons(ctx, c.Region, locale)
	var dungeons []Dungeon
	if dungeonsErr == nil {
		for _, dungeon := range seasonDungeons {
			dungeons = append(dungeons, Dungeon{ID: dungeon.ID, Name: dungeon.Name})
		}
	}

	week := s.deps.GameData.GetWeek(ctx, c.Region)
	section := newSection(BuildMythicPlus(document.Value, seenRuns, dungeons, week), document)
	section.IsStale = section.IsStale || dungeonsErr != nil
	return section, nil
}

// loadRaids treats a missing raid document as no kills. Without the journal the kills are still returned, as stale.
func (s *Service) loadRaids(ctx context.Context, c character.Character, locale game.Locale) (Section[[]Raid], error) {
	document, err := character.Load(ctx, s.deps.Characters, s.deps.Characters.RaidsResource(), c, locale)
	if err != nil {
		return Section[[]Raid]{}, err
	}
	raidIDs := s.listSeasonRaidIDs(ctx, c.Region, document.Value)
	var seasonRaids []Raid
	for _, raidID := range raidIDs {
		instance, err := s.deps.GameData.GetInstance(ctx, c.Region, locale, raidID)
		if err == nil {
			seasonRaids = append(seasonRaids, NewSeasonRaid(instance))
		} else if !errors.Is(err, game.ErrNotFound) {
			document.Stale = true
		}
	}
	return newSection(BuildRaids(raidIDs, seasonRaids, document.Value), document), nil
}

// listSeasonRaidIDs returns the raids in the season data. When that describes another season than the publisher's,
// it returns the instances that the publisher lists under its current season.
func (s *Service) listSeasonRaidIDs(ctx context.Context, region game.Region, instances []character.Instance) []int {
	keystoneSeason, err := s.deps.GameData.GetKeystoneSeason(ctx, region)
	if err != nil || keystoneSeason.ID == s.deps.Season.Vault.SeasonID {
		return s.deps.Season.Vault.GetRaidIDs()
	}
	var raidIDs []int
	for _, instance := range instances {
		if instance.InCurrentSeason {
			raidIDs = append(raidIDs, instance.ID)
		}
	}
	return raidIDs
}
