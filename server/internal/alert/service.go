package alert

import (
	"cmp"
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
)

// Store keeps the alerts. A change that names a version returns ErrChanged or ErrNotFound when no alert has it.
type Store interface {
	ListAlerts(ctx context.Context, accountID int64, region game.Region) ([]Alert, error)
	CreateAlert(ctx context.Context, accountID int64, input Input) (Alert, error)
	UpdateAlert(ctx context.Context, accountID int64, input Input) (Alert, error)
	DeleteAlert(ctx context.Context, accountID int64, id uuid.UUID, version int32) error
}

// Service manages an account's alerts, one alert a call.
type Service struct {
	Store  Store
	Broker *live.Broker
	Logger *slog.Logger
}

// ListAlerts returns the account's alerts in region, or in every region when it is empty, oldest first.
func (s *Service) ListAlerts(ctx context.Context, accountID int64, region game.Region) ([]Alert, error) {
	return s.Store.ListAlerts(ctx, accountID, region)
}

// SaveAlert creates or changes an alert.
func (s *Service) SaveAlert(ctx context.Context, accountID int64, input Input) (saved Alert, err error) {
	input.State = cmp.Or(input.State, StateActive)
	if input.Version == 0 && input.ID != uuid.Nil {
		if input.Version, err = s.resolveVersion(ctx, accountID, input); err != nil {
			return Alert{}, err
		}
	}
	if input.Version == 0 {
		input.ID = cmp.Or(input.ID, uuid.New())
		saved, err = s.Store.CreateAlert(ctx, accountID, input)
	} else {
		saved, err = s.Store.UpdateAlert(ctx, accountID, input)
	}
	if err == nil {
		s.publishChange(ctx, accountID)
	}
	return saved, err
}

// resolveVersion returns the version that an input without one changes, or 0 when it is a new alert.
func (s *Service) resolveVersion(ctx context.Context, accountID int64, input Input) (int32, error) {
	alerts, err := s.Store.ListAlerts(ctx, accountID, input.Region)
	if err != nil {
		return 0, err
	}
	index := slices.IndexFunc(alerts, func(stored Alert) bool { return stored.ID == input.ID })
	switch {
	case index < 0 && input.LastFiredAt == 0:
		return 0, nil
	case index < 0:
		return 0, ErrNotFound
	case alerts[index].getLastFiredAt() != input.LastFiredAt:
		return 0, ErrChanged
	default:
		return alerts[index].Version, nil
	}
}

// DeleteAlert deletes the given version of an alert.
func (s *Service) DeleteAlert(ctx context.Context, accountID int64, id uuid.UUID, version int32) error {
	if err := s.Store.DeleteAlert(ctx, accountID, id, version); err != nil {
		return err
	}
	s.publishChange(ctx, accountID)
	return nil
}

// publishChange makes the account's other devices reload their list. The change is stored even if this fails.
func (s *Service) publishChange(ctx context.Context, accountID int64) {
	if err := s.Broker.Publish(ctx, live.AccountTopic(accountID), live.Event{Type: "alertsChanged"}); err != nil {
		s.Logger.WarnContext(ctx, "alert change not published", "accountId", accountID, "error", err)
	}
}
