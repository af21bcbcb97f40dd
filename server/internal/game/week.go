package game

import "time"

// WeekDuration is the interval between resets. Resets are fixed in UTC, so daylight saving does not change it.
const WeekDuration = 7 * 24 * time.Hour

// Week is the interval [Start, End) between two resets.
type Week struct {
	Start time.Time
	End   time.Time
}

// defaultResets holds one past reset per region. It applies until the publisher has reported a period.
var defaultResets = map[Region]time.Time{
	RegionUS: time.Date(2024, time.January, 2, 15, 0, 0, 0, time.UTC), // Tuesday
	RegionEU: time.Date(2024, time.January, 3, 4, 0, 0, 0, time.UTC),  // Wednesday
	RegionKR: time.Date(2024, time.January, 4, 23, 0, 0, 0, time.UTC), // Thursday
	RegionTW: time.Date(2024, time.January, 2, 15, 0, 0, 0, time.UTC), // Tuesday
}

// GetDefaultWeek returns the week that contains instant under the default schedule of region.
func GetDefaultWeek(region Region, instant time.Time) Week {
	return GetWeek(defaultResets[region], instant)
}

// GetWeek returns the week that contains instant, given the time of any one reset, past or future.
func GetWeek(knownReset, instant time.Time) Week {
	elapsed := instant.Sub(knownReset) % WeekDuration
	if elapsed < 0 {
		elapsed += WeekDuration
	}
	start := instant.Add(-elapsed).UTC()
	return Week{Start: start, End: start.Add(WeekDuration)}
}

// Contains reports whether instant is in [Start, End).
func (w Week) Contains(instant time.Time) bool {
	return !instant.Before(w.Start) && instant.Before(w.End)
}
