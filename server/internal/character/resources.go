package character

import (
	"context"
	"fmt"
	"hash/crc32"
	"maps"
	"slices"

	"ninefold/server/internal/game"
)

// KeystoneProfileResource describes the Mythic+ profile.
func (s *Service) KeystoneProfileResource() Resource[KeystoneProfile] {
	return Resource[KeystoneProfile]{Name: "keystone-profile", Localized: true, Fetch: s.deps.Source.FetchKeystoneProfile}
}

// RaidsResource describes the raid kills.
func (s *Service) RaidsResource() Resource[[]Instance] {
	return Resource[[]Instance]{Name: "raids", Localized: true, Fetch: s.deps.Source.FetchRaidEncounters}
}

func (s *Service) dungeonsResource() Resource[[]Instance] {
	return Resource[[]Instance]{Name: "dungeons", Localized: true, Fetch: s.deps.Source.FetchDungeonEncounters}
}

func (s *Service) keystoneSeasonResource(seasonID int) Resource[KeystoneSeason] {
	return Resource[KeystoneSeason]{
		Name:      fmt.Sprintf("keystone-season-%d", seasonID),
		Localized: true,
		Fetch: func(ctx context.Context, address Address, locale game.Locale) (KeystoneSeason, error) {
			return s.deps.Source.FetchKeystoneSeason(ctx, address, locale, seasonID)
		},
	}
}

func (s *Service) portraitResource() Resource[string] {
	return Resource[string]{
		Name: "portrait",
		Fetch: func(ctx context.Context, address Address, _ game.Locale) (string, error) {
			return s.deps.Source.FetchPortraitURL(ctx, address)
		},
	}
}

// statisticsResource keeps only trackedIDs, of the thousands of counters that a character has.
func (s *Service) statisticsResource(trackedIDs []int) Resource[map[int]Statistic] {
	return Resource[map[int]Statistic]{
		Name: formatFilteredName("achievement-statistics", trackedIDs),
		Fetch: func(ctx context.Context, address Address, _ game.Locale) (map[int]Statistic, error) {
			statistics, err := s.deps.Source.FetchAchievementStatistics(ctx, address)
			maps.DeleteFunc(statistics, func(id int, _ Statistic) bool { return !slices.Contains(trackedIDs, id) })
			return statistics, err
		},
	}
}

// questsResource keeps only trackedIDs, of the thousands of quests that a character has completed.
func (s *Service) questsResource(trackedIDs []int) Resource[[]int] {
	return Resource[[]int]{
		Name: formatFilteredName("quests", trackedIDs),
		Fetch: func(ctx context.Context, address Address, _ game.Locale) ([]int, error) {
			questIDs, err := s.deps.Source.FetchCompletedQuests(ctx, address)
			return slices.DeleteFunc(questIDs, func(id int) bool { return !slices.Contains(trackedIDs, id) }), err
		},
	}
}

// formatFilteredName makes ids part of a resource name, so that a document filtered by other ids is fetched again.
func formatFilteredName(name string, ids []int) string {
	return fmt.Sprintf("%s-%08x", name, crc32.ChecksumIEEE(fmt.Append(nil, slices.Sorted(slices.Values(ids)))))
}
