package vault

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/season"
)

// Record is what is stored about one character for one week.
type Record struct {
	// Observations holds those that were confirmed at or after the start of the week, and the newest one before them.
	Observations []Observation
	Edits        Edits
	// History is ordered oldest first.
	History []WeekSummary
}

// Store keeps observations, edits and weekly slot counts by character key.
type Store interface {
	// ListRecords omits a key with no data. Edits are those made in week, and History covers [historyStart, week.Start).
	ListRecords(ctx context.Context, keys []int64, week game.Week, historyStart time.Time) (map[int64]Record, error)
	// SaveObservation updates an earlier observation of the same logout, and keeps the parts that this one lacks.
	SaveObservation(ctx context.Context, key int64, observation Observation) error
	DeleteObservations(ctx context.Context, key int64) error
	// SaveEdit stores an edit by its time rather than its week, so that it survives a change of the reset time.
	SaveEdit(ctx context.Context, key int64, editedAt time.Time, rowName RowName, count int) error
	// DeleteEdits deletes the edits of a row that were made at or after since.
	DeleteEdits(ctx context.Context, key int64, since time.Time, rowName RowName) error
	SaveSlotCount(ctx context.Context, key int64, weekStart time.Time, slotCount int) error
	// RaiseSlotCount is SaveSlotCount, except that it keeps a higher stored count.
	RaiseSlotCount(ctx context.Context, key int64, weekStart time.Time, slotCount int) error
	// DeleteBefore deletes the observations and edits before detailCutoff and the slot counts before historyCutoff.
	DeleteBefore(ctx context.Context, detailCutoff, historyCutoff time.Time) error
}

// Characters is the part of character.Service that the vault uses.
type Characters interface {
	FindCharacter(ctx context.Context, accountID int64, id string, locale game.Locale) (character.Character, error)
	ListVaultCharacters(ctx context.Context, region game.Region, activeSince time.Time) ([]character.Character, error)
	RefreshCharacter(ctx context.Context, key int64) error
}

// Dependencies are the collaborators and settings of a Service.
type Dependencies struct {
	Store      Store
	Characters Characters
	GameData   GameData
	Season     *season.Data
	Regions    []game.Region
	Now        func() time.Time
	Logger     *slog.Logger
}

// Service records what each refresh shows and calculates vaults from it. It implements character.Observer.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// GetStatuses returns this week's vault of each of characters that has one, by Character.Key.
func (s *Service) GetStatuses(
	ctx context.Context, region game.Region, characters []character.Character,
) (map[int64]Status, error) {
	var subjects []character.Character
	for _, subject := range characters {
		if subject.HasVault(s.deps.Season.MaxLevel) {
			subjects = append(subjects, subject)
		}
	}
	if len(subjects) == 0 {
		return map[int64]Status{}, nil
	}
	return s.calculateStatuses(ctx, s.getPeriod(ctx, region), subjects)
}

// ListWeekRuns returns each keystone run that any refresh of subject has shown for this week.
func (s *Service) ListWeekRuns(ctx context.Context, subject character.Character) ([]character.KeystoneRun, error) {
	period := s.getPeriod(ctx, subject.Region)
	records, err := s.deps.Store.ListRecords(ctx, []int64{subject.Key}, period.Week, period.Start)
	if err != nil {
		return nil, fmt.Errorf("list vault records of %s: %w", subject.ID, err)
	}
	return collectEvidence(records[subject.Key].Observations, period, s.deps.Season.Vault).listKeystoneRuns(), nil
}

func (s *Service) calculateStatus(ctx context.Context, period Period, subject character.Character) (Status, error) {
	statuses, err := s.calculateStatuses(ctx, period, []character.Character{subject})
	return statuses[subject.Key], err
}

func (s *Service) calculateStatuses(
	ctx context.Context, period Period, subjects []character.Character,
) (map[int64]Status, error) {
	keys := make([]int64, len(subjects))
	for index, subject := range subjects {
		keys[index] = subject.Key
	}
	records, err := s.deps.Store.ListRecords(ctx, keys, period.Week, getHistoryStart(period.Week))
	if err != nil {
		return nil, fmt.Errorf("list vault records: %w", err)
	}
	statuses := make(map[int64]Status, len(subjects))
	for _, subject := range subjects {
		record := records[subject.Key]
		status := Calculate(record.Observations, record.Edits, period, s.deps.Season.Vault)
		status.CharacterID = subject.ID
		status.History = alignHistory(record.History, period.Week)
		if status.LastLogoutAt == 0 && !subject.LastLogoutAt.IsZero() {
			// The observations of a character that is no longer refreshed expire.
			status.LastLogoutAt = subject.LastLogoutAt.UnixMilli()
		}
		statuses[subject.Key] = status
	}
	return statuses, nil
}

// updateWeek returns subject's vault in the current period, and stores its slot count for the history.
func (s *Service) updateWeek(ctx context.Context, period Period, subject character.Character) (Status, error) {
	status, err := s.calculateStatus(ctx, period, subject)
	if err != nil {
		return Status{}, err
	}
	if err := s.deps.Store.SaveSlotCount(ctx, subject.Key, period.Start, status.SlotsUnlocked); err != nil {
		return Status{}, fmt.Errorf("save slot count of %s: %w", subject.ID, err)
	}
	return status, nil
}
