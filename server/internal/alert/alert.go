// Package alert defines token price alerts and the rule by which they fire.
package alert

import (
	"github.com/google/uuid"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// MaxPerRegion limits an account's alerts in one region, in every state.
const MaxPerRegion = 5

// The reasons for which a change is refused.
var (
	ErrLimitReached = problem.New(problem.Conflict, "alert_limit_reached",
		"an account has at most %d alerts in a region", MaxPerRegion)
	ErrDuplicate = problem.New(problem.Conflict, "alert_duplicate",
		"another alert in the region has the same targetGold and direction")
	ErrChanged  = problem.New(problem.Conflict, "alert_changed", "the alert has changed since this version or lastFiredAt")
	ErrNotFound = problem.New(problem.NotFound, "alert_not_found", "the account has no alert with this id")
)

// Direction is the way in which the price has to cross the target.
type Direction string

// The directions.
const (
	DirectionAbove Direction = "above"
	DirectionBelow Direction = "below"
)

// State is an alert's state. Only an active alert fires.
type State string

// The states.
const (
	StateActive    State = "active"
	StateTriggered State = "triggered"
	StateDisabled  State = "disabled"
)

// Alert is a stored alert. LastFiredAt is in epoch milliseconds.
type Alert struct {
	ID          uuid.UUID   `json:"id"`
	Region      game.Region `json:"region"`
	TargetGold  int64       `json:"targetGold"`
	Direction   Direction   `json:"direction"`
	State       State       `json:"state"`
	LastFiredAt *int64      `json:"lastFiredAt"`
	Version     int32       `json:"version"`
}

func (a Alert) getLastFiredAt() int64 {
	if a.LastFiredAt == nil {
		return 0
	}
	return *a.LastFiredAt
}

// Input creates or changes the alert with ID. Version, or without it LastFiredAt, is the state that the client last
// read, so that a change from a stale list can be refused.
type Input struct {
	ID          uuid.UUID   `json:"id,omitzero"`
	Region      game.Region `json:"region"`
	TargetGold  int64       `json:"targetGold"`
	Direction   Direction   `json:"direction"`
	State       State       `json:"state,omitzero"`
	Version     int32       `json:"version,omitzero"`
	LastFiredAt int64       `json:"lastFiredAt,omitzero"`
}

// Event records that an alert fired. FiredAt is in epoch milliseconds.
type Event struct {
	ID          uuid.UUID   `json:"id"`
	AlertID     uuid.UUID   `json:"alertId"`
	Region      game.Region `json:"region"`
	TargetGold  int64       `json:"targetGold"`
	Direction   Direction   `json:"direction"`
	PriceCopper int64       `json:"priceCopper"`
	FiredAt     int64       `json:"firedAt"`
}
