package vault

import (
	"context"
	"fmt"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

var (
	errNoVault = problem.New(problem.Conflict, "vault_not_applicable",
		"only an available current-game character at the maximum level has a vault")
	errWeekEnded = problem.New(problem.Conflict, "vault_week_ended", "weekStart is not the start of the current week")
)

// RowAddress identifies one row of one character's vault.
type RowAddress struct {
	AccountID   int64
	CharacterID string
	RowName     RowName
}

// SaveEdit sets a floor on a row's count until the reset. weekStart is the week that the player was looking at, so
// that an edit which arrives after the reset is refused. count must exceed the observed count and be at most the
// last slot's threshold.
func (s *Service) SaveEdit(ctx context.Context, address RowAddress, weekStart time.Time, count int) (Status, error) {
	subject, period, err := s.findSubject(ctx, address)
	if err != nil {
		return Status{}, err
	}
	editedAt := s.deps.Now()
	if !weekStart.Equal(period.Start) || !period.Contains(editedAt) {
		return Status{}, errWeekEnded
	}
	status, err := s.calculateStatus(ctx, period, subject)
	if err != nil {
		return Status{}, err
	}
	if err := validateEdit(status.Rows.getRow(address.RowName), count); err != nil {
		return Status{}, err
	}
	if err := s.deps.Store.SaveEdit(ctx, subject.Key, editedAt, address.RowName, count); err != nil {
		return Status{}, fmt.Errorf("save vault edit of %s: %w", subject.ID, err)
	}
	return s.updateWeek(ctx, period, subject)
}

// DeleteEdit removes this week's edit of a row, if there is one.
func (s *Service) DeleteEdit(ctx context.Context, address RowAddress) (Status, error) {
	subject, period, err := s.findSubject(ctx, address)
	if err != nil {
		return Status{}, err
	}
	if err := s.deps.Store.DeleteEdits(ctx, subject.Key, period.Start, address.RowName); err != nil {
		return Status{}, fmt.Errorf("delete vault edit of %s: %w", subject.ID, err)
	}
	return s.updateWeek(ctx, period, subject)
}

func (s *Service) findSubject(ctx context.Context, address RowAddress) (character.Character, Period, error) {
	subject, err := s.deps.Characters.FindCharacter(ctx, address.AccountID, address.CharacterID, game.LocaleEnglish)
	if err != nil {
		return character.Character{}, Period{}, err
	}
	if !subject.HasVault(s.deps.Season.MaxLevel) {
		return character.Character{}, Period{}, errNoVault
	}
	return subject, s.getPeriod(ctx, subject.Region), nil
}

func validateEdit(row Row, count int) error {
	if maxCount := row.Slots[len(row.Slots)-1].Threshold; count < 1 || count > maxCount {
		return problem.New(problem.Invalid, "vault_count_out_of_range", "count must be 1 to %d, got %d", maxCount, count)
	}
	if count <= row.ObservedCount {
		return problem.New(problem.Conflict, "vault_count_not_raised",
			"count must exceed the observed count %d, got %d", row.ObservedCount, count)
	}
	return nil
}

func (r Rows) getRow(name RowName) Row {
	switch name {
	case RowRaid:
		return r.Raid
	case RowDungeons:
		return r.Dungeons
	default:
		return r.World
	}
}
