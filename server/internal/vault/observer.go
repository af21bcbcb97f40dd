package vault

import (
	"context"
	"fmt"
	"slices"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// ListTrackedIDs returns the statistics and quests that the world row counts.
func (s *Service) ListTrackedIDs() (statisticIDs, questIDs []int) {
	return listStatisticIDs(s.deps.Season.Vault), listQuestIDs(s.deps.Season.Vault)
}

// ObserveActivity stores what a refresh of subject showed, and updates the history.
func (s *Service) ObserveActivity(
	ctx context.Context, subject character.Character, activity character.Activity,
) error {
	observation := NewObservation(subject, activity, s.deps.Season.Vault)
	if err := s.deps.Store.SaveObservation(ctx, subject.Key, observation); err != nil {
		return fmt.Errorf("save vault observation of %s: %w", subject.ID, err)
	}
	period := s.getPeriod(ctx, subject.Region)
	s.logUnknownKills(ctx, subject, observation, period)

	if previous := period.getPrevious(); previous.Contains(observation.getEffectiveLogout()) {
		if err := s.completeWeek(ctx, previous, subject); err != nil {
			return err
		}
	}
	_, err := s.updateWeek(ctx, period, subject)
	return err
}

// ForgetCharacter deletes the publisher data of a character. Its slot counts and edits are ours and stay.
func (s *Service) ForgetCharacter(ctx context.Context, key int64) error {
	return s.deps.Store.DeleteObservations(ctx, key)
}

// completeWeek credits an ended period with a logout that may have been seen only after the reset.
func (s *Service) completeWeek(ctx context.Context, period Period, subject character.Character) error {
	status, err := s.calculateStatus(ctx, period, subject)
	if err != nil {
		return err
	}
	if err := s.deps.Store.RaiseSlotCount(ctx, subject.Key, period.Start, status.SlotsUnlocked); err != nil {
		return fmt.Errorf("save last week's slot count of %s: %w", subject.ID, err)
	}
	return nil
}

// logUnknownKills reports this week's kills that the season data does not cover. Old raids are among them; many
// entries with one raid id mean that the season data lacks a new raid.
func (s *Service) logUnknownKills(
	ctx context.Context, subject character.Character, observation Observation, period Period,
) {
	type content struct {
		raidID     int
		difficulty character.Difficulty
	}
	unknown := map[content]bool{}
	raidIDs := s.deps.Season.Vault.GetRaidIDs()
	for _, kill := range observation.BossKills {
		isKnown := slices.Contains(raidIDs, kill.RaidID) && isKnownDifficulty(kill.Difficulty)
		if !isKnown && period.Contains(kill.KilledAt) {
			unknown[content{kill.RaidID, kill.Difficulty}] = true
		}
	}
	for entry := range unknown {
		s.deps.Logger.InfoContext(ctx, "raid kill is not covered by the season data",
			"characterKey", subject.Key, "raidId", entry.raidID, "difficulty", entry.difficulty)
	}
}

func (p Period) getPrevious() Period {
	return Period{
		Week:     game.Week{Start: p.Start.Add(-game.WeekDuration), End: p.Start},
		ID:       max(p.ID-1, 0),
		SeasonID: p.SeasonID,
	}
}
