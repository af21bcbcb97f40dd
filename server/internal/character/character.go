// Package character keeps each account's roster and the publisher documents of its characters up to date.
package character

import (
	"strings"
	"time"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// ErrNotFound means that the account has no character with the requested id.
var ErrNotFound = problem.New(problem.NotFound, "character_not_found", "the account has no character with this id")

// minProfileLevel is the level at which the publisher creates a character's profile.
const minProfileLevel = 10

// Status says whether the publisher has a profile for a character.
type Status string

// The values of Status.
const (
	// StatusListed means that only the roster fields are known so far.
	StatusListed Status = "listed"
	// StatusAvailable means that the profile has been loaded.
	StatusAvailable Status = "available"
	// StatusNoProfile means that the character is below the level at which the publisher creates a profile.
	StatusNoProfile Status = "no_profile"
	// StatusUnavailable means that the character was renamed, transferred or deleted, or is not shared.
	StatusUnavailable Status = "unavailable"
)

// Address locates a character in the publisher's API.
type Address struct {
	Region game.Region
	Line   game.Line
	// RealmSlug is the publisher's slug, not percent-encoded. It is empty for Forever.
	RealmSlug string
	// NameSlug is the lower-case name, or "name-surname" for Forever, not percent-encoded.
	NameSlug string
}

// FormatID returns the API id of the character at a: region-realm-name, or region-forever-name-surname.
func (a Address) FormatID() string {
	scope := a.RealmSlug
	if a.Line == game.LineForever {
		scope = string(game.LineForever)
	}
	return strings.Join([]string{string(a.Region), scope, a.NameSlug}, "-")
}

// Character is one row of an account's roster, with names in one locale.
type Character struct {
	Address
	// Key is the primary key of the characters table. It survives a rename, which ID does not.
	Key         int64
	AccountID   int64
	ID          string
	PublisherID int64
	// PortraitID is random, so that the public media route does not reveal which characters are stored.
	PortraitID string
	// Name includes the surname for Forever.
	Name    string
	Level   int
	ClassID int
	// Faction is "alliance", "horde" or "neutral".
	Faction string
	Names   Names
	Status  Status
	Progress
	// LastLogoutAt is the logout that the publisher's documents date from. It is zero without a profile.
	LastLogoutAt time.Time
	// FetchedAt is when the publisher last answered for this character.
	FetchedAt time.Time
	// Failure is the problem code of the last refresh, or empty if it succeeded.
	Failure string
	Pending bool
	Pinned  bool
	Hidden  bool
}

// Progress holds the figures of a roster row. A nil field is unknown or does not apply.
type Progress struct {
	SpecID     *int
	ItemLevel  *int
	MplusScore *float64
	// MplusSeasonID is the keystone season that MplusScore belongs to.
	MplusSeasonID int
}

// Names holds the localized names of a roster row. A name that is not known in the locale is empty.
type Names struct {
	Realm   string `json:"realm,omitempty"`
	Class   string `json:"class,omitempty"`
	Race    string `json:"race,omitempty"`
	Spec    string `json:"spec,omitempty"`
	Ruleset string `json:"ruleset,omitempty"`
	Guild   string `json:"guild,omitempty"`
}

// HasVault reports whether c is an available current-game character at maxLevel.
func (c Character) HasVault(maxLevel int) bool {
	return c.Line == game.LineRetail && c.Status == StatusAvailable && c.Level >= maxLevel
}

// RosterEntry is a character as the publisher's account roster lists it.
type RosterEntry struct {
	Address
	PublisherID int64
	Name        string
	Level       int
	ClassID     int
	Faction     string
	// Names has an entry for every supported locale, because a character without a profile has no other source.
	Names map[game.Locale]Names
}

// RegionCount is the number of an account's characters in one region.
type RegionCount struct {
	Region game.Region `json:"region"`
	Count  int         `json:"count"`
}
