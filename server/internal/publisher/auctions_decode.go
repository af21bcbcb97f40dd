package publisher

import (
	"bufio"
	"errors"
	"fmt"
	"io"

	// Of the maintained decoders, this one streams a snapshot the fastest.
	"github.com/goccy/go-json"

	"ninefold/server/internal/auction"
)

const listingBufferBytes = 64 << 10

type listingJSON struct {
	Item struct {
		ID           int32 `json:"id"`
		PetSpeciesID int32 `json:"pet_species_id"`
	} `json:"item"`
	Quantity int64 `json:"quantity"`
	// A commodity has UnitPrice. Another row has Buyout, for all its units, unless it only takes bids.
	UnitPrice int64 `json:"unit_price"`
	Buyout    int64 `json:"buyout"`
}

// DecodeListings calls add for each row of an auction snapshot that can be bought outright. It holds one row in
// memory at a time. It fails unless body holds a complete snapshot, and add may have been called by then.
func DecodeListings(body io.Reader, add func(auction.Listing)) error {
	decoder := json.NewDecoder(bufio.NewReaderSize(body, listingBufferBytes))
	if err := readJSONDelimiter(decoder, '{'); err != nil {
		return err
	}
	// An empty market omits "auctions", so "_links" is what tells it from an unrelated object.
	isSnapshot := false
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return err
		}
		isSnapshot = isSnapshot || key == "auctions" || key == "_links"
		if key == "auctions" {
			err = decodeListingArray(decoder, add)
		} else {
			err = decoder.Decode(&json.RawMessage{})
		}
		if err != nil {
			return fmt.Errorf("decode %q: %w", key, err)
		}
	}
	if !isSnapshot {
		return errors.New(`the body has neither "auctions" nor "_links"`)
	}
	return readJSONDelimiter(decoder, '}')
}

func decodeListingArray(decoder *json.Decoder, add func(auction.Listing)) error {
	if err := readJSONDelimiter(decoder, '['); err != nil {
		return err
	}
	// One variable serves every row, because a new one would be allocated on the heap each time.
	var row listingJSON
	for decoder.More() {
		row = listingJSON{}
		if err := decoder.Decode(&row); err != nil {
			return err
		}
		unitPrice := row.UnitPrice
		if row.Buyout > 0 && row.Quantity > 0 {
			unitPrice = (row.Buyout + row.Quantity - 1) / row.Quantity
		}
		if unitPrice > 0 {
			key := auction.ItemKey{ItemID: row.Item.ID, PetSpeciesID: row.Item.PetSpeciesID}
			add(auction.Listing{Key: key, UnitPrice: unitPrice, Quantity: row.Quantity})
		}
	}
	return readJSONDelimiter(decoder, ']')
}

func readJSONDelimiter(decoder *json.Decoder, expected json.Delim) error {
	token, err := decoder.Token()
	if err != nil {
		return fmt.Errorf("expected %q: %w", expected, err)
	}
	if token != expected {
		return fmt.Errorf("expected %q, found %v", expected, token)
	}
	return nil
}
