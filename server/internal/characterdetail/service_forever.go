package characterdetail

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/talent"
)

// DescribeForever returns the specialization and the item level of a Forever character, which its summary lacks.
func (s *Service) DescribeForever(
	ctx context.Context, c character.Character, locale game.Locale,
) (character.ForeverRow, error) {
	var row character.ForeverRow
	var specializationsErr, equipmentErr error
	var group sync.WaitGroup
	group.Go(func() {
		document, err := character.Sync(ctx, s.deps.Characters, s.getSpecializationsResource(), c, locale)
		if main, isFound := FindMainSpecialization(document.Value); isFound {
			row.SpecID, row.SpecName = &main.ID, main.Name
		}
		specializationsErr = err
	})
	group.Go(func() {
		document, err := character.Sync(ctx, s.deps.Characters, s.getEquipmentResource(), c, locale)
		equipmentErr = errors.Join(err, s.fillItemLevels(ctx, c.Region, document.Value))
		if equipmentErr == nil {
			row.ItemLevel = CalculateItemLevel(document.Value)
		}
	})
	group.Wait()
	return row, errors.Join(specializationsErr, equipmentErr)
}

func (s *Service) getSpecializationsResource() character.Resource[[]Specialization] {
	return newLocalizedResource("forever-specializations", s.deps.Source.FetchSpecializations)
}

func (s *Service) loadForeverGear(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]GearItem], error) {
	section, err := loadDocumentSection(ctx, s, s.getEquipmentResource(), c, locale)
	if section.Data != nil && s.fillItemLevels(ctx, c.Region, *section.Data) != nil {
		section.IsStale = true
	}
	return section, err
}

// fillItemLevels sets the level of each item that has none from the item data. A level that is unknown stays nil.
func (s *Service) fillItemLevels(ctx context.Context, region game.Region, items []GearItem) error {
	errs := make([]error, len(items))
	var group sync.WaitGroup
	for index, item := range items {
		if item.ItemLevel != nil || !item.countsForItemLevel() {
			continue
		}
		group.Go(func() {
			key := cache.Key{Name: fmt.Sprint("forever-item-level/", item.ItemID), Region: region}
			fetchLevel := func(ctx context.Context) (int, error) {
				return s.deps.Source.FetchForeverItemLevel(ctx, region, item.ItemID)
			}
			entry, err := cache.Load(ctx, s.deps.Cache, key, cache.Static(game.LineForever), fetchLevel)
			if err == nil {
				items[index].ItemLevel = &entry.Value
			} else if !errors.Is(err, game.ErrNotFound) {
				errs[index] = err
			}
		})
	}
	group.Wait()
	return errors.Join(errs...)
}

func (s *Service) loadTalents(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]TalentTree], error) {
	document, err := character.Load(ctx, s.deps.Characters, s.getSpecializationsResource(), c, locale)
	if err != nil || !document.Found {
		return Section[[]TalentTree]{State: StateMissing}, err
	}
	key := cache.Key{Name: fmt.Sprint("forever-talent-trees/", c.ClassID), Region: c.Region, Locale: locale}
	fetchTrees := func(ctx context.Context) ([]talent.Tree, error) {
		return s.deps.Source.FetchForeverTrees(ctx, c.Region, locale, c.ClassID)
	}
	trees, err := cache.Load(ctx, s.deps.Cache, key, cache.Static(game.LineForever), fetchTrees)
	return newSection(BuildTalentTrees(trees.Value, document.Value), document), err
}

func (s *Service) loadStats(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]StatGroup], error) {
	return loadDocumentSection(ctx, s, newLocalizedResource("forever-stats", s.deps.Source.FetchForeverStats), c, locale)
}

func (s *Service) loadProfessions(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]Profession], error) {
	return loadDocumentSection(ctx, s, newLocalizedResource("professions", s.deps.Source.FetchProfessions), c, locale)
}

func (s *Service) loadHonor(ctx context.Context, c character.Character, locale game.Locale) (Section[Honor], error) {
	return loadDocumentSection(ctx, s, newLocalizedResource("honor", s.deps.Source.FetchHonor), c, locale)
}

func (s *Service) loadReputations(
	ctx context.Context, c character.Character, locale game.Locale,
) (Section[[]Reputation], error) {
	return loadDocumentSection(ctx, s, newLocalizedResource("reputations", s.deps.Source.FetchReputations), c, locale)
}
