// Package auction indexes the publisher's auction snapshots and item catalogs, and searches them.
package auction

import (
	"cmp"

	"ninefold/server/internal/game"
)

// PetCageItemID is the item id of every caged pet.
const PetCageItemID = 82800

// ItemKey identifies what is sold within one game line: an item, or one species of caged pet.
type ItemKey struct {
	ItemID       int32 `json:"itemId"`
	PetSpeciesID int32 `json:"petSpeciesId"`
}

// Compare orders keys by item id and then by species id.
func (k ItemKey) Compare(other ItemKey) int {
	return cmp.Or(cmp.Compare(k.ItemID, other.ItemID), cmp.Compare(k.PetSpeciesID, other.PetSpeciesID))
}

// CatalogItem describes an item in every language.
type CatalogItem struct {
	ItemKey
	// Names always has English. It omits a locale whose name is missing or equals the English one.
	Names       map[game.Locale]string `json:"names"`
	Quality     string                 `json:"quality"`
	Level       int                    `json:"level"`
	ClassID     int                    `json:"classId"`
	SubclassID  int                    `json:"subclassId"`
	IsStackable bool                   `json:"isStackable"`
}

// Item is a catalog item in one language with its price in one market. The contract documents its fields.
type Item struct {
	ItemKey
	Name            string `json:"itemName"`
	Quality         string `json:"quality"`
	Level           int    `json:"itemLevel"`
	ClassID         int    `json:"itemClassId"`
	SubclassID      int    `json:"itemSubclassId"`
	IsCommodity     bool   `json:"isCommodity"`
	PriceCopper     *int64 `json:"priceCopper"`
	QuantityAtPrice int64  `json:"quantityAtPrice"`
	Quantity        int64  `json:"quantity"`
	CostOf100Copper *int64 `json:"costOf100Copper"`
	SnapshotAt      *int64 `json:"snapshotAt"`
}

// PricePoint is an item's lowest price in the history interval that starts at Time.
type PricePoint struct {
	Time        int64 `json:"time"`
	PriceCopper int64 `json:"priceCopper"`
}

// ItemWithHistory is an Item with its past prices, oldest first.
type ItemWithHistory struct {
	Item
	History []PricePoint `json:"history"`
}
