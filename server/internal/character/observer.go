package character

import (
	"context"

	"ninefold/server/internal/game"
)

// Activity holds the documents that record what a current-game character has played.
type Activity struct {
	KeystoneProfile Document[KeystoneProfile]
	// KeystoneSeason is the current season. It is not found when the character has no run in it.
	KeystoneSeason Document[KeystoneSeason]
	Raids          Document[[]Instance]
	Dungeons       Document[[]Instance]
	// Statistics and Quests contain only the observer's tracked ids.
	Statistics Document[map[int]Statistic]
	Quests     Document[[]int]
}

// Observer follows the refreshes of characters that have a vault.
type Observer interface {
	// ListTrackedIDs returns the statistic and quest ids to keep. An empty list saves that publisher call.
	ListTrackedIDs() (statisticIDs, questIDs []int)
	// ObserveActivity is called after each refresh, changed or not, and before the row is stored and announced.
	// Calls for one character can repeat and overlap.
	ObserveActivity(ctx context.Context, character Character, activity Activity) error
	// ForgetCharacter deletes the publisher data that the observer holds for a character that became unavailable.
	ForgetCharacter(ctx context.Context, key int64) error
}

// ForeverRow holds the fields of a Forever row that its summary lacks.
type ForeverRow struct {
	SpecID    *int
	SpecName  string
	ItemLevel *int
}

// ForeverDescriber derives a ForeverRow. It is called on each refresh, so it reads through Sync. With an error it
// may return the fields that it did derive.
type ForeverDescriber interface {
	DescribeForever(ctx context.Context, character Character, locale game.Locale) (ForeverRow, error)
}
