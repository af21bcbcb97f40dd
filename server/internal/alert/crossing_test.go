package alert_test

import (
	"testing"

	"pgregory.net/rapid"

	"ninefold/server/internal/alert"
)

func isFired(crossing alert.Crossing, direction alert.Direction, targetGold int64) bool {
	return crossing.Direction == direction && crossing.MinGold <= targetGold && targetGold <= crossing.MaxGold
}

func TestCalculateCrossing(t *testing.T) {
	const above, below = alert.DirectionAbove, alert.DirectionBelow
	cases := []struct {
		name                          string
		direction                     alert.Direction
		targetGold, previous, current int64
		expected                      bool
	}{
		{"fires when the price falls past the target", below, 200_000, 2_100_000_000, 1_990_000_000, true},
		{"fires when the price falls exactly to the target", below, 200_000, 2_000_000_001, 2_000_000_000, true},
		{"fires when the price rises exactly to the target", above, 225_000, 2_249_999_999, 2_250_000_000, true},
		{"fires at the highest target", above, 10_000_000, 2_250_000_000, 100_000_000_000, true},
		{"waits when the price stops one copper short", below, 200_000, 2_100_000_000, 2_000_000_001, false},
		{"waits when the price was already at the target", below, 200_000, 2_000_000_000, 1_900_000_000, false},
		{"waits when the price crosses in the other direction", below, 200_000, 1_900_000_000, 2_100_000_000, false},
		{"waits when the price is unchanged", below, 200_000, 2_000_000_000, 2_000_000_000, false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			crossing := alert.CalculateCrossing(testCase.previous, testCase.current)

			if actual := isFired(crossing, testCase.direction, testCase.targetGold); actual != testCase.expected {
				t.Errorf("expected fired = %t, actual %t for %+v", testCase.expected, actual, crossing)
			}
		})
	}
}

func TestCalculateCrossing_AgreesWithComparingEachTarget(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		targetGold := rapid.Int64Range(3, 10_000_000).Draw(t, "targetGold")
		targetCopper := targetGold * alert.CopperPerGold
		previous := targetCopper + rapid.Int64Range(-20_000, 20_000).Draw(t, "previousOffset")
		current := targetCopper + rapid.Int64Range(-20_000, 20_000).Draw(t, "currentOffset")

		crossing := alert.CalculateCrossing(previous, current)

		expectedByDirection := map[alert.Direction]bool{
			alert.DirectionAbove: previous < targetCopper && current >= targetCopper,
			alert.DirectionBelow: previous > targetCopper && current <= targetCopper,
		}
		for direction, expected := range expectedByDirection {
			if actual := isFired(crossing, direction, targetGold); actual != expected {
				t.Fatalf("direction %s: expected fired = %t, actual %t", direction, expected, actual)
			}
		}
	})
}
