// Package characterdetail builds the tabs of the Character screen from a character's stored publisher documents.
// The JSON types are the CharacterDetail schema of openapi.yaml, which documents each field.
package characterdetail

import (
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
)

// Detail holds the sections of one game line. It has none unless Status is character.StatusAvailable.
type Detail struct {
	CharacterID string           `json:"characterId"`
	Line        game.Line        `json:"line"`
	Status      character.Status `json:"status"`

	Gear *Section[[]GearItem] `json:"gear,omitempty"`

	Totals     *Section[Totals]     `json:"totals,omitempty"`
	MythicPlus *Section[MythicPlus] `json:"mythicPlus,omitempty"`
	Raids      *Section[[]Raid]     `json:"raids,omitempty"`

	Stats       *Section[[]StatGroup]  `json:"stats,omitempty"`
	Talents     *Section[[]TalentTree] `json:"talents,omitempty"`
	Professions *Section[[]Profession] `json:"professions,omitempty"`
	Honor       *Section[Honor]        `json:"honor,omitempty"`
	Reputations *Section[[]Reputation] `json:"reputations,omitempty"`
}

// State says whether a Section has data, and why not.
type State string

// The values of State.
const (
	StateReady State = "ready"
	// StateLoading means that the publisher has not answered yet. The client asks again.
	StateLoading State = "loading"
	// StateMissing means that the publisher has no such document for the character.
	StateMissing State = "missing"
	// StateFailed means that the publisher could not be read and nothing is stored.
	StateFailed State = "failed"
)

// Section is one independently loaded part of a Detail. Data is nil unless State is StateReady.
type Section[T any] struct {
	State     State `json:"state"`
	IsStale   bool  `json:"isStale,omitempty"`
	FetchedAt int64 `json:"fetchedAt,omitempty"`
	Data      *T    `json:"data,omitempty"`
}

// newSection returns a ready Section of data, with the age of the document that data derives from.
func newSection[T, D any](data T, document character.Document[D]) Section[T] {
	section := Section[T]{State: StateReady, IsStale: document.Stale, Data: &data}
	if !document.FetchedAt.IsZero() {
		section.FetchedAt = document.FetchedAt.UnixMilli()
	}
	return section
}
