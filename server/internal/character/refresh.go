package character

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"

	"ninefold/server/internal/game"
)

// RefreshCharacter refreshes one character for a job, in the locale that its owner last used, and announces the row.
func (s *Service) RefreshCharacter(ctx context.Context, key int64) error {
	locale, err := s.deps.Store.FindLatestLocale(ctx, key)
	if err != nil {
		return err
	}
	character, err := s.deps.Store.FindCharacterByKey(ctx, key, locale)
	if err != nil {
		return err
	}
	if err := s.refreshProfile(ctx, character, locale); err != nil {
		return err
	}
	return s.announceRow(ctx, View{AccountID: character.AccountID, Region: character.Region, Locale: locale}, key)
}

// refreshProfile reads a character's summary, then the documents that its row needs, and stores what it could read.
func (s *Service) refreshProfile(ctx context.Context, character Character, locale game.Locale) (err error) {
	// A row stays queued until it is refreshed, so a panic would otherwise stop each instance that resumes it.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("refresh %s: panic: %v\n%s", character.ID, cause, debug.Stack())
		}
	}()
	summary, err := s.fetchOwnSummary(ctx, character, locale)
	if isMissing(err) {
		return s.deleteProfile(ctx, character)
	}
	if err != nil {
		return fmt.Errorf("fetch summary of %s: %w", character.ID, err)
	}
	character.applySummary(summary)
	character.FetchedAt = s.deps.Now()

	var rowErr error
	switch {
	case character.Line == game.LineForever:
		rowErr = s.refreshForeverRow(ctx, &character, locale)
	case character.HasVault(s.deps.MaxLevel):
		rowErr = s.refreshActivity(ctx, &character, locale)
	}
	character.Failure = getFailureCode(rowErr)
	return errors.Join(rowErr, s.deps.Store.SaveProfile(ctx, character, locale))
}

// fetchOwnSummary returns game.ErrNotFound also when the address now belongs to another character, or when the
// publisher still declares an unavailable character invalid.
func (s *Service) fetchOwnSummary(ctx context.Context, character Character, locale game.Locale) (Summary, error) {
	summary, err := s.deps.Source.FetchSummary(ctx, character.Address, locale)
	if err != nil {
		return Summary{}, err
	}
	if summary.PublisherID != character.PublisherID {
		return Summary{}, game.ErrNotFound
	}
	if character.Status != StatusUnavailable {
		return summary, nil
	}
	validity, err := s.deps.Source.FetchValidity(ctx, character.Address)
	switch {
	case isMissing(err):
		// The summary that was just read is the better evidence.
		return summary, nil
	case err == nil && !validity.confirms(character):
		return Summary{}, game.ErrNotFound
	default:
		return summary, err
	}
}

func (c *Character) applySummary(summary Summary) {
	// A Forever summary has neither field, so the derived values stay until they are derived again.
	if c.Line == game.LineForever {
		summary.SpecID, summary.Names.Spec = c.SpecID, c.Names.Spec
		summary.ItemLevel = cmp.Or(summary.ItemLevel, c.ItemLevel)
	}
	c.Status = StatusAvailable
	c.Level = summary.Level
	c.ClassID = summary.ClassID
	c.Faction = summary.Faction
	c.SpecID = summary.SpecID
	c.ItemLevel = summary.ItemLevel
	c.Names = summary.Names
	c.LastLogoutAt = summary.LastLogoutAt
}

func (s *Service) refreshForeverRow(ctx context.Context, character *Character, locale game.Locale) error {
	row, err := s.forever.DescribeForever(ctx, *character, locale)
	if err == nil || row.SpecID != nil {
		character.SpecID, character.Names.Spec = row.SpecID, row.SpecName
	}
	character.ItemLevel = cmp.Or(row.ItemLevel, character.ItemLevel)
	return err
}

// refreshActivity syncs the documents behind the score and the vault concurrently, and hands them to the observer.
func (s *Service) refreshActivity(ctx context.Context, character *Character, locale game.Locale) error {
	var (
		activity                           Activity
		keystoneErr, raidsErr, dungeonsErr error
		statisticsErr, questsErr           error
		group                              sync.WaitGroup
	)
	season := s.deps.GetSeason(ctx, character.Region)
	group.Go(func() {
		activity.KeystoneProfile, activity.KeystoneSeason, keystoneErr = s.syncKeystones(ctx, *character, locale, season)
	})
	group.Go(func() { activity.Raids, raidsErr = Sync(ctx, s, s.RaidsResource(), *character, locale) })
	group.Go(func() { activity.Dungeons, dungeonsErr = Sync(ctx, s, s.dungeonsResource(), *character, locale) })
	statisticIDs, questIDs := s.observer.ListTrackedIDs()
	if len(statisticIDs) > 0 {
		group.Go(func() {
			activity.Statistics, statisticsErr = Sync(ctx, s, s.statisticsResource(statisticIDs), *character, locale)
		})
	}
	if len(questIDs) > 0 {
		group.Go(func() { activity.Quests, questsErr = Sync(ctx, s, s.questsResource(questIDs), *character, locale) })
	}
	group.Wait()

	if !activity.KeystoneProfile.Stale {
		character.MplusScore, character.MplusSeasonID = getSeasonScore(activity.KeystoneProfile, season), season.ID
	}
	observerErr := s.observer.ObserveActivity(ctx, *character, activity)
	return errors.Join(keystoneErr, raidsErr, dungeonsErr, statisticsErr, questsErr, observerErr)
}
