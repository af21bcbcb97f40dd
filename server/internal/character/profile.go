package character

import (
	"context"
	"time"

	"ninefold/server/internal/game"
)

// Source reads character data from the publisher. A missing resource is game.ErrNotFound.
type Source interface {
	FetchRoster(ctx context.Context, region game.Region, line game.Line, userToken string) ([]RosterEntry, error)
	FetchSummary(ctx context.Context, address Address, locale game.Locale) (Summary, error)
	FetchValidity(ctx context.Context, address Address) (Validity, error)
	FetchPortraitURL(ctx context.Context, address Address) (string, error)
	FetchKeystoneProfile(ctx context.Context, address Address, locale game.Locale) (KeystoneProfile, error)
	FetchKeystoneSeason(ctx context.Context, address Address, locale game.Locale, seasonID int) (KeystoneSeason, error)
	FetchRaidEncounters(ctx context.Context, address Address, locale game.Locale) ([]Instance, error)
	FetchDungeonEncounters(ctx context.Context, address Address, locale game.Locale) ([]Instance, error)
	FetchAchievementStatistics(ctx context.Context, address Address) (map[int]Statistic, error)
	FetchCompletedQuests(ctx context.Context, address Address) ([]int, error)
}

// Summary is a character's top-level profile.
type Summary struct {
	PublisherID  int64
	Level        int
	ClassID      int
	Faction      string
	SpecID       *int
	ItemLevel    *int
	Names        Names
	LastLogoutAt time.Time
}

// Validity is the publisher's answer to whether the data at an address may still be kept.
type Validity struct {
	PublisherID int64
	Valid       bool
}

// KeystoneProfile is a character's Mythic+ state as of the last logout.
type KeystoneProfile struct {
	// PeriodID is the period of the last logout, which can be long past.
	PeriodID int `json:"periodId"`
	// Runs holds the best run of each dungeon in that period.
	Runs      []KeystoneRun `json:"runs"`
	SeasonIDs []int         `json:"seasonIds"`
	// Rating stays at the previous season's value until the first logout of a new season.
	Rating *float64 `json:"rating"`
}

// KeystoneSeason holds one or two best runs of each dungeon in one season.
type KeystoneSeason struct {
	SeasonID int           `json:"seasonId"`
	Rating   *float64      `json:"rating"`
	Runs     []KeystoneRun `json:"runs"`
}

// KeystoneRun is one completed Mythic+ run.
type KeystoneRun struct {
	// DungeonID is a keystone dungeon id, which differs from the journal instance id.
	DungeonID   int           `json:"dungeonId"`
	DungeonName string        `json:"dungeonName"`
	KeyLevel    int           `json:"keyLevel"`
	Timed       bool          `json:"timed"`
	Score       float64       `json:"score"`
	Duration    time.Duration `json:"duration"`
	CompletedAt time.Time     `json:"completedAt"`
}

// Difficulty is the publisher's difficulty type. Values other than the constants occur, including the empty string.
type Difficulty string

// The difficulties of current content.
const (
	DifficultyLFR      Difficulty = "LFR"
	DifficultyNormal   Difficulty = "NORMAL"
	DifficultyHeroic   Difficulty = "HEROIC"
	DifficultyMythic   Difficulty = "MYTHIC"
	DifficultyKeystone Difficulty = "MYTHIC_KEYSTONE"
)

// Instance is a raid or dungeon in which a character has a kill. Each journal instance id occurs once in a list.
type Instance struct {
	ID            int    `json:"id"`
	Name          string `json:"name"`
	ExpansionID   int    `json:"expansionId"`
	ExpansionName string `json:"expansionName"`
	// InCurrentSeason is true when the publisher also lists the instance under its "Current Season" tier.
	InCurrentSeason bool   `json:"inCurrentSeason"`
	Modes           []Mode `json:"modes"`
}

// Mode is the progress in an Instance on one difficulty. It lists only bosses with a kill.
type Mode struct {
	Difficulty     Difficulty  `json:"difficulty"`
	DifficultyName string      `json:"difficultyName"`
	BossCount      int         `json:"bossCount"`
	Encounters     []Encounter `json:"encounters"`
}

// Encounter is a character's kill record for one boss on one difficulty.
type Encounter struct {
	ID         int       `json:"id"`
	Name       string    `json:"name"`
	KillCount  int       `json:"killCount"`
	LastKillAt time.Time `json:"lastKillAt"`
}

// Statistic is one achievement counter.
type Statistic struct {
	Quantity  int       `json:"quantity"`
	UpdatedAt time.Time `json:"updatedAt"`
}
