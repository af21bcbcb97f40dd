package characterdetail

import (
	"math"
	"slices"
)

// GearItem is one equipped item. Its texts are in the data locale and contain no game markup.
type GearItem struct {
	Slot      string `json:"slot"`
	SlotName  string `json:"slotName"`
	ItemID    int    `json:"itemId"`
	Name      string `json:"name"`
	Quality   string `json:"quality"`
	ItemLevel *int   `json:"itemLevel"`
	Subtitle  string `json:"subtitle,omitempty"`
	TypeName  string `json:"typeName,omitempty"`
	IsWeapon  bool   `json:"isWeapon"`
	// Properties holds the armor and weapon damage lines.
	Properties []string   `json:"properties"`
	Stats      []GearStat `json:"stats"`
	Effects    []string   `json:"effects"`
	// Enchant is nil without a permanent enchant, and empty when the publisher has no text for it.
	Enchant          *string      `json:"enchant"`
	IsEnchantMissing bool         `json:"isEnchantMissing"`
	Sockets          []GearSocket `json:"sockets"`
	Set              *GearSet     `json:"set,omitempty"`
}

// GearStat is one stat of an item. IsActive is false when the character's specialization cannot use it.
type GearStat struct {
	Type     string `json:"type"`
	Value    int    `json:"value"`
	Text     string `json:"text"`
	IsActive bool   `json:"isActive"`
}

// GearSocket is a socket of an item. Gem is nil when it is empty.
type GearSocket struct {
	Name string   `json:"name"`
	Gem  *GearGem `json:"gem,omitempty"`
}

// GearGem is the item in a socket.
type GearGem struct {
	ItemID int    `json:"itemId"`
	Name   string `json:"name"`
	Effect string `json:"effect"`
}

// GearSet is the item set that an item belongs to.
type GearSet struct {
	Name          string         `json:"name"`
	EquippedCount int            `json:"equippedCount"`
	ItemCount     int            `json:"itemCount"`
	Bonuses       []GearSetBonus `json:"bonuses"`
}

// GearSetBonus is an effect that RequiredCount equipped items of a set grant.
type GearSetBonus struct {
	RequiredCount int    `json:"requiredCount"`
	Text          string `json:"text"`
	IsActive      bool   `json:"isActive"`
}

const slotOffHand = "OFF_HAND"

func (item GearItem) countsForItemLevel() bool {
	return item.Slot != "SHIRT" && item.Slot != "TABARD" && item.Slot != "AMMO"
}

// FlagMissingEnchants returns a copy of items in which IsEnchantMissing is set on every item in enchantableSlots
// that has no enchant. In the off hand, only a weapon takes an enchant.
func FlagMissingEnchants(items []GearItem, enchantableSlots []string) []GearItem {
	flagged := slices.Clone(items)
	for index, item := range flagged {
		isEnchantable := slices.Contains(enchantableSlots, item.Slot) && (item.Slot != slotOffHand || item.IsWeapon)
		flagged[index].IsEnchantMissing = isEnchantable && item.Enchant == nil
	}
	return flagged
}

// CalculateItemLevel returns the rounded mean level of items, ignoring shirt, tabard, ammo and unknown levels.
// It returns nil when the levels of half of the items or more are unknown.
func CalculateItemLevel(items []GearItem) *int {
	var itemCount, knownCount, levelSum int
	for _, item := range items {
		if !item.countsForItemLevel() {
			continue
		}
		itemCount++
		if item.ItemLevel != nil {
			knownCount++
			levelSum += *item.ItemLevel
		}
	}
	if knownCount*2 <= itemCount {
		return nil
	}
	return new(int(math.Round(float64(levelSum) / float64(knownCount))))
}
