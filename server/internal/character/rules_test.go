package character

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"ninefold/server/internal/game"
)

var testNow = time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)

func TestFormatID(t *testing.T) {
	retail := Address{Region: game.RegionEU, Line: game.LineRetail, RealmSlug: "aggra-português", NameSlug: "ðarvo"}
	forever := Address{Region: game.RegionUS, Line: game.LineForever, NameSlug: "brann-oakmantle"}

	assert.Equal(t, "eu-aggra-português-ðarvo", retail.FormatID())
	assert.Equal(t, "us-forever-brann-oakmantle", forever.FormatID())
}

func TestGetDueScope(t *testing.T) {
	queuedAgo := func(age time.Duration) RosterState {
		return RosterState{StartedAt: testNow.Add(-age), QueuedAt: testNow.Add(-age)}
	}
	recentlyClaimed := queuedAgo(time.Minute)
	recentlyClaimed.ClaimedAt = testNow.Add(-time.Second)
	failed := Roster{Failure: "publisher_unavailable"}

	for name, test := range map[string]struct {
		roster   Roster
		state    RosterState
		expected Scope
	}{
		"never refreshed":            {Roster{}, RosterState{}, ScopeAll},
		"five minutes old":           {Roster{}, queuedAgo(5 * time.Minute), ScopeNone},
		"over five minutes old":      {Roster{}, queuedAgo(5*time.Minute + time.Second), ScopeAll},
		"pending and just queued":    {Roster{PendingCount: 2}, queuedAgo(time.Second), ScopeNone},
		"pending and in progress":    {Roster{PendingCount: 2}, recentlyClaimed, ScopeNone},
		"pending and abandoned":      {Roster{PendingCount: 2}, queuedAgo(21 * time.Second), ScopeUnfinished},
		"failed 30 seconds ago":      {failed, queuedAgo(30 * time.Second), ScopeNone},
		"failed over 30 seconds ago": {failed, queuedAgo(31 * time.Second), ScopeUnfinished},
		"forbidden":                  {Roster{Failure: "publisher_forbidden"}, queuedAgo(time.Minute), ScopeNone},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, getDueScope(test.roster, test.state, testNow))
		})
	}
}

func TestStoredDocumentIsCurrent(t *testing.T) {
	const day = 24 * time.Hour
	logout := testNow.Add(-100 * day)
	content := []byte(`{}`)

	for name, test := range map[string]struct {
		document StoredDocument
		expected bool
	}{
		"same logout":              {StoredDocument{content, logout, testNow.Add(-24 * day)}, true},
		"earlier logout":           {StoredDocument{content, logout.Add(-time.Second), testNow}, false},
		"near the retention limit": {StoredDocument{content, logout, testNow.Add(-25 * day)}, false},
		"not found an hour ago":    {StoredDocument{nil, logout, testNow.Add(-time.Hour)}, true},
		"not found a day ago":      {StoredDocument{nil, logout, testNow.Add(-day)}, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, test.document.isCurrent(logout, testNow))
		})
	}
}

func TestGetSeasonScore(t *testing.T) {
	season := Season{ID: 18, Start: testNow}
	newProfile := func(lastLogoutAt time.Time, rating float64, seasonIDs ...int) Document[KeystoneProfile] {
		return Document[KeystoneProfile]{
			Value: KeystoneProfile{Rating: &rating, SeasonIDs: seasonIDs}, LastLogoutAt: lastLogoutAt,
		}
	}

	for name, test := range map[string]struct {
		profile  Document[KeystoneProfile]
		expected *float64
	}{
		"played this season":       {newProfile(testNow, 2650, 18, 17), new(2650.0)},
		"logout before the season": {newProfile(testNow.Add(-time.Second), 2650, 17, 18), nil},
		"season not listed":        {newProfile(testNow, 2650, 17), nil},
		"rating of zero":           {newProfile(testNow, 0, 18), nil},
		"no profile":               {Document[KeystoneProfile]{LastLogoutAt: testNow}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, getSeasonScore(test.profile, season))
		})
	}
}

func TestFormatFilteredName_ChangesWithTheSetOfIDsOnly(t *testing.T) {
	assert.Equal(t, formatFilteredName("quests", []int{1, 2}), formatFilteredName("quests", []int{2, 1}))
	assert.NotEqual(t, formatFilteredName("quests", []int{1, 2}), formatFilteredName("quests", []int{1, 3}))
}

func TestRemoveDuplicateEntries_KeepsTheHighestLevelAtEachAddress(t *testing.T) {
	entryGenerator := rapid.Custom(func(t *rapid.T) RosterEntry {
		return RosterEntry{
			Address: Address{NameSlug: fmt.Sprint("name", rapid.IntRange(0, 5).Draw(t, "name"))},
			Level:   rapid.IntRange(0, 90).Draw(t, "level"),
		}
	})
	rapid.Check(t, func(t *rapid.T) {
		entries := rapid.SliceOf(entryGenerator).Draw(t, "entries")
		expected := map[string]int{}
		for _, entry := range entries {
			expected[entry.NameSlug] = max(expected[entry.NameSlug], entry.Level)
		}

		actual := removeDuplicateEntries(slices.Clone(entries))

		assert.Len(t, actual, len(expected))
		for _, entry := range actual {
			assert.Equal(t, expected[entry.NameSlug], entry.Level)
		}
	})
}
