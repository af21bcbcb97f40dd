package auction_test

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"pgregory.net/rapid"

	"ninefold/server/internal/auction"
)

var ore = auction.ItemKey{ItemID: 2770}

func reduceListings(listings []auction.Listing) *auction.Reducer {
	reducer := auction.NewReducer()
	for _, listing := range listings {
		reducer.Add(listing)
	}
	return reducer
}

func TestReducer(t *testing.T) {
	cases := map[string]struct {
		listings []auction.Listing
		expected []auction.Price
	}{
		"a bait listing sets the lowest price but hardly the cost of 100": {
			listings: []auction.Listing{{Key: ore, UnitPrice: 40_000, Quantity: 5000}, {Key: ore, UnitPrice: 400, Quantity: 1}},
			expected: []auction.Price{{Key: ore, Lowest: 400, QuantityAtPrice: 1, TotalQuantity: 5001, CostOf100: new(int64(3_960_400))}},
		},
		"listings at the lowest price add up beyond 100 units": {
			listings: []auction.Listing{{Key: ore, UnitPrice: 5, Quantity: 200}, {Key: ore, UnitPrice: 5, Quantity: 300}},
			expected: []auction.Price{{Key: ore, Lowest: 5, QuantityAtPrice: 500, TotalQuantity: 500, CostOf100: new(int64(500))}},
		},
		"99 units have no cost of 100": {
			listings: []auction.Listing{{Key: ore, UnitPrice: 5, Quantity: 99}},
			expected: []auction.Price{{Key: ore, Lowest: 5, QuantityAtPrice: 99, TotalQuantity: 99}},
		},
		"the game's highest price stays exact": {
			listings: []auction.Listing{{Key: ore, UnitPrice: 99_999_999_900, Quantity: 100}},
			expected: []auction.Price{{
				Key: ore, Lowest: 99_999_999_900, QuantityAtPrice: 100, TotalQuantity: 100, CostOf100: new(int64(9_999_999_990_000)),
			}},
		},
		"a listing without a price or a quantity is ignored": {
			listings: []auction.Listing{{Key: ore, UnitPrice: 0, Quantity: 1}, {Key: ore, UnitPrice: 5, Quantity: 0}},
			expected: []auction.Price{},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			if diff := cmp.Diff(testCase.expected, reduceListings(testCase.listings).ListPrices()); diff != "" {
				t.Errorf("prices (-expected +actual):\n%s", diff)
			}
		})
	}
}

var oreListings = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) auction.Listing {
	return auction.Listing{
		Key: ore, UnitPrice: rapid.Int64Range(1, 30).Draw(t, "price"), Quantity: rapid.Int64Range(1, 60).Draw(t, "quantity"),
	}
}), 1, 40)

func TestReducer_EqualsSortingEveryUnit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		listings := oreListings.Draw(t, "listings")
		var units []int64
		for _, listing := range listings {
			units = append(units, slices.Repeat([]int64{listing.UnitPrice}, int(listing.Quantity))...)
		}
		slices.Sort(units)
		lowestCount, _ := slices.BinarySearch(units, units[0]+1)
		expected := auction.Price{Key: ore, Lowest: units[0], QuantityAtPrice: int64(lowestCount), TotalQuantity: int64(len(units))}
		if len(units) >= 100 {
			expected.CostOf100 = new(int64)
			for _, price := range units[:100] {
				*expected.CostOf100 += price
			}
		}

		if diff := cmp.Diff([]auction.Price{expected}, reduceListings(listings).ListPrices()); diff != "" {
			t.Errorf("prices (-expected +actual):\n%s", diff)
		}
	})
}

func TestReducer_MergeEqualsAddingBothLists(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := oreListings.Draw(t, "first"), oreListings.Draw(t, "second")
		merged := reduceListings(first)

		merged.Merge(reduceListings(second))

		if diff := cmp.Diff(reduceListings(slices.Concat(first, second)).ListPrices(), merged.ListPrices()); diff != "" {
			t.Errorf("prices (-expected +actual):\n%s", diff)
		}
	})
}
