package characterdetail

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestFlagMissingEnchants(t *testing.T) {
	for name, testCase := range map[string]struct {
		item     GearItem
		expected bool
	}{
		"flags a listed slot without an enchant": {GearItem{Slot: "CHEST"}, true},
		"accepts an enchant":                     {GearItem{Slot: "CHEST", Enchant: new("Mark")}, false},
		"accepts an enchant without text":        {GearItem{Slot: "CHEST", Enchant: new("")}, false},
		"ignores a slot that is not listed":      {GearItem{Slot: "NECK"}, false},
		"flags an off-hand weapon":               {GearItem{Slot: "OFF_HAND", IsWeapon: true}, true},
		"ignores a shield":                       {GearItem{Slot: "OFF_HAND"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			actual := FlagMissingEnchants([]GearItem{testCase.item}, []string{"CHEST", "OFF_HAND"})

			require.Equal(t, testCase.expected, actual[0].IsEnchantMissing)
		})
	}
}

func TestCalculateItemLevel(t *testing.T) {
	for name, testCase := range map[string]struct {
		items    []GearItem
		expected *int
	}{
		"rounds the mean":            {[]GearItem{{ItemLevel: new(60)}, {ItemLevel: new(63)}}, new(62)},
		"ignores the shirt":          {[]GearItem{{ItemLevel: new(60)}, {Slot: "SHIRT", ItemLevel: new(1)}}, new(60)},
		"skips one unknown of three": {[]GearItem{{ItemLevel: new(50)}, {ItemLevel: new(60)}, {}}, new(55)},
		"is unknown when half is":    {[]GearItem{{ItemLevel: new(50)}, {}}, nil},
		"is unknown without items":   {nil, nil},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, CalculateItemLevel(testCase.items))
		})
	}
}

func TestCalculateItemLevel_LiesBetweenTheLowestAndTheHighestItem(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		levels := rapid.SliceOfN(rapid.IntRange(1, 400), 1, 18).Draw(t, "levels")
		var items []GearItem
		for _, level := range levels {
			items = append(items, GearItem{ItemLevel: &level})
		}

		actual := *CalculateItemLevel(items)

		require.GreaterOrEqual(t, actual, slices.Min(levels))
		require.LessOrEqual(t, actual, slices.Max(levels))
	})
}
