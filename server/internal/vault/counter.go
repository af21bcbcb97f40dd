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
	// beforeTracking is the part of count, 0 or 1, that precedes the first reading.
	beforeTracking int
}

// measureIncrease follows one counter through the baseline and the period's logouts.
//
// The counter's value at the reset is its last reading that is dated before the reset. Without such a reading, the
// first reading proves one activity and only later increases add to it, which makes the result a lower bound.
func (e evidence) measureIncrease(read counterReader) increase {
	readings := listReadings(read, slices.Concat([]*Observation{e.baseline}, e.logouts)...)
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
	pastReadings := slices.Concat(listReadings(read, e.earlier), beforeReset)
	quantityAtReset := getHighestQuantity(pastReadings)
	if len(beforeReset) == 0 {
		quantityAtReset = max(quantityAtReset, sinceReset[0].Quantity-1)
	}
	if len(pastReadings) == 0 {
		result.beforeTracking = 1
	}
	result.times = e.listUpdateTimes(pastReadings, sinceReset)
	result.count = max(min(getHighestQuantity(sinceReset)-quantityAtReset, maxCounterIncrease), len(result.times))
	return result
}

// listUpdateTimes returns the times that each prove one activity. A reading proves none when its quantity or its
// time has been read before, because the timestamp of one activity can differ between logouts.
func (e evidence) listUpdateTimes(pastReadings, sinceReset []Counter) []time.Time {
	var times []time.Time
	knownReadings := slices.Clone(pastReadings)
	for _, reading := range sinceReset {
		isKnown := slices.ContainsFunc(knownReadings, func(known Counter) bool {
			return known.Quantity == reading.Quantity || known.UpdatedAt.Equal(reading.UpdatedAt)
		})
		if !isKnown && e.isUpdatedInPeriod(reading) {
			times = append(times, reading.UpdatedAt)
		}
		knownReadings = append(knownReadings, reading)
	}
	return times
}

// listReadings returns a counter's plausible readings in the order of observations, and skips a nil observation.
func listReadings(read counterReader, observations ...*Observation) []Counter {
	var readings []Counter
	for _, observation := range observations {
		if observation == nil {
			continue
		}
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

// getHighestQuantity returns 0 for no readings.
func getHighestQuantity(readings []Counter) int {
	highest := 0
	for _, reading := range readings {
		highest = max(highest, reading.Quantity)
	}
	return highest
}

// newCounterTally rates activities that come from the counters which hasCounters finds in an observation.
func (e evidence) newCounterTally(activities []Activity, hasCounters func(*Observation) bool) tally {
	result := tally{
		activities:   activities,
		accuracy:     AccuracyLowerBound,
		isIncomplete: !hasCounters(e.latest) || e.isStalePeriod(e.latest.PeriodID),
	}
	if e.baseline != nil && hasCounters(e.baseline) {
		result.accuracy = AccuracyEstimated
		return result
	}
	if index := slices.IndexFunc(e.logouts, hasCounters); index >= 0 {
		result.trackedSince = e.logouts[index].getEffectiveLogout().UnixMilli()
	}
	return result
}

// appendRepeated appends count copies of activity. A negative count appends none.
func appendRepeated(activities []Activity, activity Activity, count int) []Activity {
	return append(activities, slices.Repeat([]Activity{activity}, max(count, 0))...)
}
