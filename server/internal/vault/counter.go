package vault

import (
	"slices"
	"time"
)

// maxCounterIncrease bounds what one counter can add in a week, so that a corrupt value cannot exhaust memory.
const maxCounterIncrease = 100

// counterReader returns one counter of an observation, and whether the observation includes it.
type counterReader func(*Observation) (Counter, bool)

// increase is how far a counter advanced within a period.
type increase struct {
	count int
	// times holds the distinct update times seen within the period. Each proves one activity.
	times []time.Time
	// beforeReset is the increase over the baseline that a timestamp dates to before the reset.
	beforeReset int
}

// measureIncrease follows one counter through the baseline and the period's logouts.
//
// The counter's value at the reset is its last reading that is dated before the reset. Without such a reading, the
// first reading proves one activity and only later increases add to it, which makes the result a lower bound.
func (e evidence) measureIncrease(read counterReader) increase {
	readings := e.listReadings(read)
	firstIndex := slices.IndexFunc(readings, e.isUpdatedInPeriod)
	if firstIndex < 0 {
		firstIndex = len(readings)
	}
	beforeReset, sinceReset := readings[:firstIndex], readings[firstIndex:]

	var result increase
	if len(beforeReset) > 0 {
		result.beforeReset = getHighestQuantity(beforeReset) - beforeReset[0].Quantity
	}
	if len(sinceReset) == 0 {
		return result
	}
	quantityAtReset := sinceReset[0].Quantity - 1
	if len(beforeReset) > 0 {
		quantityAtReset = getHighestQuantity(beforeReset)
	}
	for _, reading := range sinceReset {
		if e.isUpdatedInPeriod(reading) && !slices.ContainsFunc(result.times, reading.UpdatedAt.Equal) {
			result.times = append(result.times, reading.UpdatedAt)
		}
	}
	result.count = max(min(getHighestQuantity(sinceReset)-quantityAtReset, maxCounterIncrease), len(result.times))
	return result
}

// listReadings returns a counter's plausible readings, oldest first.
func (e evidence) listReadings(read counterReader) []Counter {
	observations := e.logouts
	if e.baseline != nil {
		observations = slices.Concat([]*Observation{e.baseline}, e.logouts)
	}
	var readings []Counter
	for _, observation := range observations {
		counter, found := read(observation)
		if found && counter.Quantity >= 0 && !observation.isFuture(counter.UpdatedAt) {
			readings = append(readings, counter)
		}
	}
	return readings
}

func (e evidence) isUpdatedInPeriod(counter Counter) bool {
	return counter.Quantity > 0 && e.period.Contains(counter.UpdatedAt)
}

func getHighestQuantity(readings []Counter) int {
	return slices.MaxFunc(readings, func(a, b Counter) int { return a.Quantity - b.Quantity }).Quantity
}

// newCounterTally rates activities that come from the counters which hasCounters finds in an observation.
func (e evidence) newCounterTally(activities []Activity, hasCounters func(*Observation) bool) tally {
	if e.baseline != nil && hasCounters(e.baseline) {
		return tally{activities: activities, accuracy: AccuracyEstimated}
	}
	result := tally{activities: activities, accuracy: AccuracyLowerBound}
	if index := slices.IndexFunc(e.logouts, hasCounters); index >= 0 {
		result.trackedSince = e.logouts[index].getEffectiveLogout().UnixMilli()
	}
	return result
}

// appendRepeated appends count copies of activity. A negative count appends none.
func appendRepeated(activities []Activity, activity Activity, count int) []Activity {
	return append(activities, slices.Repeat([]Activity{activity}, max(count, 0))...)
}
