package publisher_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/publisher"
)

func decodeListings(body string) (listings []auction.Listing, err error) {
	err = publisher.DecodeListings(strings.NewReader(body), func(listing auction.Listing) {
		listings = append(listings, listing)
	})
	return listings, err
}

func TestDecodeListings(t *testing.T) {
	cases := map[string]struct {
		body     string
		expected []auction.Listing
	}{
		"an empty market has no auctions key": {`{"_links":{"auctions":[1]},"id":112}`, nil},
		"a bid is not a price":                {`{"auctions":[{"item":{"id":1},"quantity":1,"bid":5}]}`, nil},
		"a buyout is divided by the quantity and rounded up": {
			`{"auctions":[{"item":{"id":1},"quantity":3,"buyout":100}]}`,
			[]auction.Listing{{Key: auction.ItemKey{ItemID: 1}, UnitPrice: 34, Quantity: 3}},
		},
		"a row inherits nothing from the one before": {
			`{"auctions":[{"item":{"id":82800,"pet_species_id":7},"quantity":1,"buyout":99999999900},
				{"item":{"id":2},"quantity":4,"unit_price":5}],"commodities":{}}`,
			[]auction.Listing{
				{Key: auction.ItemKey{ItemID: 82800, PetSpeciesID: 7}, UnitPrice: 99_999_999_900, Quantity: 1},
				{Key: auction.ItemKey{ItemID: 2}, UnitPrice: 5, Quantity: 4},
			},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := decodeListings(testCase.body)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestDecodeListings_FailsOnEveryTruncation(t *testing.T) {
	row := `{"id":7,"item":{"id":1,"bonus_lists":[1,2]},"quantity":10,"unit_price":500,"time_left":"LONG"}`
	body := `{"_links":{"self":{"href":"a"}},"auctions":[` + strings.Repeat(row+",", 8) + row + `],"id":112}`
	for length := range len(body) {
		_, err := decodeListings(body[:length])
		require.Error(t, err, "body cut to %q", body[:length])
	}
}

func TestDecodeListings_FailsOnAnotherDocument(t *testing.T) {
	for _, body := range []string{`<html></html>`, `[]`, `{}`, `{"auctions":{}}`, `{"auctions":[{"quantity":"many"}]}`} {
		_, err := decodeListings(body)
		require.Error(t, err, body)
	}
}
