package game

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestGetDefaultWeek_TurnsOverAtEachRegionsReset(t *testing.T) {
	for region, reset := range map[Region]time.Time{
		RegionUS: time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC),
		RegionTW: time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC),
		RegionEU: time.Date(2027, time.January, 13, 4, 0, 0, 0, time.UTC),
		RegionKR: time.Date(2027, time.January, 14, 23, 0, 0, 0, time.UTC),
	} {
		require.Equal(t, reset, GetDefaultWeek(region, reset.Add(-time.Second)).End, region)
		require.Equal(t, reset, GetDefaultWeek(region, reset).Start, region)
	}
}

func TestGetWeek_ContainsTheInstantAndStartsOnAReset(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 1000 {
		knownReset, instant := time.Unix(random.Int64N(4e9), 0), time.Unix(random.Int64N(4e9), 0)

		week := GetWeek(knownReset, instant)

		require.True(t, week.Contains(instant))
		require.Zero(t, week.Start.Sub(knownReset)%WeekDuration)
	}
}
