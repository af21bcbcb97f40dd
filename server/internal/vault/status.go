// Package vault derives a character's Great Vault from what the publisher shows at each logout.
// docs/vault.md explains the method and its limits.
package vault

import "ninefold/server/internal/character"

// RowName identifies one of the vault's three rows.
type RowName string

// The vault's rows.
const (
	RowRaid     RowName = "raid"
	RowDungeons RowName = "dungeons"
	RowWorld    RowName = "world"
)

// Accuracy states how far a row's count can be trusted.
type Accuracy string

// The values of Accuracy.
const (
	// AccuracyExact is the true count as of the last logout.
	AccuracyExact Accuracy = "exact"
	// AccuracyEstimated comes from counters against a baseline. Play across the reset can inflate it.
	AccuracyEstimated Accuracy = "estimated"
	// AccuracyLowerBound is never above the true count.
	AccuracyLowerBound Accuracy = "lowerBound"
	// AccuracyEdited is a count that the player raised.
	AccuracyEdited Accuracy = "edited"
)

// ActivityKind classifies an Activity.
type ActivityKind string

// The values of ActivityKind. KindDungeon is a Heroic or Mythic run that only a kill counter proves.
const (
	KindBoss        ActivityKind = "boss"
	KindKeystone    ActivityKind = "keystone"
	KindDungeon     ActivityKind = "dungeon"
	KindDelve       ActivityKind = "delve"
	KindPrey        ActivityKind = "prey"
	KindWeeklyQuest ActivityKind = "weeklyQuest"
)

// Status is the VaultStatus schema of openapi.yaml, which documents each field. Times are epoch milliseconds.
type Status struct {
	CharacterID     string        `json:"characterId"`
	WeekStart       int64         `json:"weekStart"`
	WeekEnd         int64         `json:"weekEnd"`
	RaidKills       int           `json:"raidKills"`
	DungeonRuns     []int         `json:"dungeonRuns"`
	WorldActivities int           `json:"worldActivities"`
	SlotsUnlocked   int           `json:"slotsUnlocked"`
	LastLogoutAt    int64         `json:"lastLogoutAt,omitempty"`
	Rows            Rows          `json:"rows"`
	History         []WeekSummary `json:"history"`
}

// Rows holds the vault's three rows.
type Rows struct {
	Raid     Row `json:"raid"`
	Dungeons Row `json:"dungeons"`
	World    Row `json:"world"`
}

// Row is the progress of one kind of content.
type Row struct {
	Count          int        `json:"count"`
	ObservedCount  int        `json:"observedCount"`
	RemainingCount int        `json:"remainingCount"`
	Accuracy       Accuracy   `json:"accuracy"`
	TrackedSince   int64      `json:"trackedSince,omitempty"`
	IsIncomplete   bool       `json:"isIncomplete,omitempty"`
	Slots          []Slot     `json:"slots"`
	Activities     []Activity `json:"activities"`
}

// Grade is how hard an activity was, and the item level that it earns. A zero field is unknown or does not apply.
type Grade struct {
	Difficulty character.Difficulty `json:"difficulty,omitempty"`
	Level      int                  `json:"level,omitempty"`
	ItemLevel  int                  `json:"itemLevel,omitempty"`
	IsMinimum  bool                 `json:"isMinimum,omitempty"`
}

// Slot is one reward choice. Its Grade is that of the row's Threshold-th best activity.
type Slot struct {
	Grade
	Threshold  int      `json:"threshold"`
	IsUnlocked bool     `json:"isUnlocked"`
	Upgrade    *Upgrade `json:"upgrade,omitempty"`
}

// Upgrade states that Count more activities of its Grade raise a slot to the Grade's item level.
type Upgrade struct {
	Grade
	Count int `json:"count"`
}

// Activity is one counted boss, run or world activity.
type Activity struct {
	Grade
	Kind        ActivityKind `json:"kind"`
	SourceID    int          `json:"sourceId,omitempty"`
	CompletedAt int64        `json:"completedAt,omitempty"`
	IsOverTime  bool         `json:"isOverTime,omitempty"`
}

// WeekSummary is all that is kept of a past week.
type WeekSummary struct {
	WeekStart     int64 `json:"weekStart"`
	SlotsUnlocked int   `json:"slotsUnlocked"`
}
