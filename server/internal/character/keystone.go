package character

import (
	"context"
	"slices"
	"sync"

	"ninefold/server/internal/game"
)

// LoadKeystoneSeason is Load for the current season's best runs. They are not found when the character has not
// played this season.
func (s *Service) LoadKeystoneSeason(
	ctx context.Context, character Character, locale game.Locale,
) (Document[KeystoneSeason], error) {
	profile, err := Load(ctx, s, s.KeystoneProfileResource(), character, locale)
	if err != nil {
		return Document[KeystoneSeason]{Stale: true}, err
	}
	season := s.deps.GetSeason(ctx, character.Region)
	if !hasPlayedSeason(profile, season) {
		return newUnplayedSeason(profile), nil
	}
	return Load(ctx, s, s.keystoneSeasonResource(season.ID), character, locale)
}

// syncKeystones is Sync for the Mythic+ profile and for the best runs of season.
func (s *Service) syncKeystones(
	ctx context.Context, character Character, locale game.Locale, season Season,
) (Document[KeystoneProfile], Document[KeystoneSeason], error) {
	syncRuns := sync.OnceValues(func() (Document[KeystoneSeason], error) {
		return Sync(ctx, s, s.keystoneSeasonResource(season.ID), character, locale)
	})
	// Only the profile says whether the season's document exists. Not waiting for it saves a round trip.
	var prefetch sync.WaitGroup
	defer prefetch.Wait()
	if character.mayHavePlayed(season) {
		prefetch.Go(func() { _, _ = syncRuns() })
	}
	profile, err := Sync(ctx, s, s.KeystoneProfileResource(), character, locale)
	if err != nil || !hasPlayedSeason(profile, season) {
		return profile, newUnplayedSeason(profile), err
	}
	runs, err := syncRuns()
	return profile, runs, err
}

// mayHavePlayed is false when the last logout precedes season, or the previous refresh found no score in it.
func (c Character) mayHavePlayed(season Season) bool {
	return !c.LastLogoutAt.Before(season.Start) && (c.MplusSeasonID != season.ID || c.MplusScore != nil)
}

// hasPlayedSeason reports whether the rating in profile belongs to season, and the season's document exists.
func hasPlayedSeason(profile Document[KeystoneProfile], season Season) bool {
	return slices.Contains(profile.Value.SeasonIDs, season.ID) && !profile.LastLogoutAt.Before(season.Start)
}

func newUnplayedSeason(profile Document[KeystoneProfile]) Document[KeystoneSeason] {
	return Document[KeystoneSeason]{
		Stale: profile.Stale, LastLogoutAt: profile.LastLogoutAt, FetchedAt: profile.FetchedAt,
	}
}

// getSeasonScore returns the character's rating in season, or nil if it has none.
func getSeasonScore(profile Document[KeystoneProfile], season Season) *float64 {
	if rating := profile.Value.Rating; rating != nil && *rating > 0 && hasPlayedSeason(profile, season) {
		return rating
	}
	return nil
}

// clearPastScores removes the scores that were stored in an earlier season and have not been refreshed since.
func (s *Service) clearPastScores(ctx context.Context, region game.Region, characters []Character) {
	if !slices.ContainsFunc(characters, func(c Character) bool { return c.MplusScore != nil }) {
		return
	}
	season := s.deps.GetSeason(ctx, region)
	for index := range characters {
		if characters[index].MplusSeasonID != season.ID {
			characters[index].MplusScore = nil
		}
	}
}
