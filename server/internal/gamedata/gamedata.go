// Package gamedata serves the public game facts that several features need: the week, the keystone season,
// affixes, classes, raids and dungeons.
package gamedata

import (
	"context"
	"time"

	"ninefold/server/internal/game"
)

// Period is one weekly keystone period.
type Period struct {
	ID    int       `json:"id"`
	Start time.Time `json:"start"`
}

// KeystoneSeason is a Mythic+ season.
type KeystoneSeason struct {
	ID    int       `json:"id"`
	Start time.Time `json:"start"`
}

// Named is anything that has an id and a localized name.
type Named struct {
	ID   int    `json:"id"`
	Name string `json:"name"`
}

// Affix is a keystone affix and the key levels to which it applies.
type Affix struct {
	ID            int    `json:"id"`
	Name          string `json:"name"`
	Description   string `json:"description"`
	StartingLevel int    `json:"startingLevel"`
	MaxLevel      *int   `json:"maxLevel"`
}

// WeeklyAffixes are the affixes of Week.
type WeeklyAffixes struct {
	Week      game.Week
	FetchedAt time.Time
	Affixes   []Affix
}

// Class is a playable class of the current game.
type Class struct {
	ID    int     `json:"id"`
	Name  string  `json:"name"`
	Specs []Named `json:"specs"`
}

// Instance is a raid or dungeon of the adventure journal.
type Instance struct {
	ID     int     `json:"id"`
	Name   string  `json:"name"`
	Bosses []Named `json:"bosses"`
	// Difficulties are the publisher's mode types, such as LFR or MYTHIC.
	Difficulties []string `json:"difficulties"`
}

// Dungeon is a keystone dungeon. Its ID differs from InstanceID, its id in the journal.
type Dungeon struct {
	ID         int    `json:"id"`
	InstanceID int    `json:"instanceId"`
	Name       string `json:"name"`
	// TimeLimitMs is 0 when the publisher gives none.
	TimeLimitMs int64 `json:"timeLimitMs"`
}

// Leaderboard locates the keystone leaderboard of one dungeon on one connected realm.
type Leaderboard struct {
	ConnectedRealmID int `json:"connectedRealmId"`
	DungeonID        int `json:"dungeonId"`
}

// Source is the publisher's Game Data API.
type Source interface {
	FetchBuild(ctx context.Context, region game.Region, line game.Line) (string, error)
	FetchCurrentPeriod(ctx context.Context, region game.Region) (Period, error)
	FetchCurrentKeystoneSeason(ctx context.Context, region game.Region) (KeystoneSeason, error)
	// FetchLeaderboards returns one leaderboard for each of this season's dungeons.
	FetchLeaderboards(ctx context.Context, region game.Region) ([]Leaderboard, error)
	// FetchLeaderboardAffixes returns levels and English names, without descriptions. The result can be empty.
	FetchLeaderboardAffixes(ctx context.Context, region game.Region, board Leaderboard, periodID int) ([]Affix, error)
	// FetchAffix returns text without levels.
	FetchAffix(ctx context.Context, region game.Region, locale game.Locale, id int) (Affix, error)
	FetchClassIDs(ctx context.Context, region game.Region) ([]int, error)
	FetchClass(ctx context.Context, region game.Region, locale game.Locale, id int) (Class, error)
	FetchInstance(ctx context.Context, region game.Region, locale game.Locale, id int) (Instance, error)
	FetchDungeon(ctx context.Context, region game.Region, locale game.Locale, id int) (Dungeon, error)
}

// BuildStore records the current game builds, which decide when static cache entries are stale.
type BuildStore interface {
	SaveBuild(ctx context.Context, region game.Region, line game.Line, build string) error
}
