package publisher

import (
	"cmp"
	"context"
	"fmt"
	"regexp"

	"ninefold/server/internal/character"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

type displayTextJSON struct {
	DisplayString string `json:"display_string"`
}

type equippedItemJSON struct {
	Slot    typedName      `json:"slot"`
	Item    namedReference `json:"item"`
	Name    string         `json:"name"`
	Quality typedName      `json:"quality"`
	Level   struct {
		Value *int `json:"value"`
	} `json:"level"`
	NameDescription  displayTextJSON `json:"name_description"`
	ItemSubclass     namedReference  `json:"item_subclass"`
	IsSubclassHidden bool            `json:"is_subclass_hidden"`
	Armor            struct {
		Display displayTextJSON `json:"display"`
	} `json:"armor"`
	Weapon *struct {
		Damage      displayTextJSON `json:"damage"`
		AttackSpeed displayTextJSON `json:"attack_speed"`
		DPS         displayTextJSON `json:"dps"`
	} `json:"weapon"`
	Stats []struct {
		Type      typedName       `json:"type"`
		Value     int             `json:"value"`
		IsNegated bool            `json:"is_negated"`
		Display   displayTextJSON `json:"display"`
	} `json:"stats"`
	Spells []struct {
		Description string `json:"description"`
	} `json:"spells"`
	Enchantments []enchantmentJSON `json:"enchantments"`
	Sockets      []socketJSON      `json:"sockets"`
	Set          *itemSetJSON      `json:"set"`
}

type enchantmentJSON struct {
	DisplayString   string         `json:"display_string"`
	EnchantmentSlot typedName      `json:"enchantment_slot"`
	SourceItem      namedReference `json:"source_item"`
}

type socketJSON struct {
	SocketType    typedName       `json:"socket_type"`
	Item          *namedReference `json:"item"`
	DisplayString string          `json:"display_string"`
}

type itemSetJSON struct {
	ItemSet namedReference `json:"item_set"`
	Items   []struct {
		IsEquipped bool `json:"is_equipped"`
	} `json:"items"`
	Effects []struct {
		DisplayString string `json:"display_string"`
		RequiredCount int    `json:"required_count"`
		IsActive      bool   `json:"is_active"`
	} `json:"effects"`
}

// FetchEquipment returns the equipped items of a character of either game line.
func (c *Client) FetchEquipment(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]characterdetail.GearItem, error) {
	var body struct {
		EquippedItems []equippedItemJSON `json:"equipped_items"`
	}
	if err := c.getCharacterResource(ctx, address, "/equipment", locale, &body); err != nil {
		return nil, err
	}
	items := make([]characterdetail.GearItem, len(body.EquippedItems))
	for index, item := range body.EquippedItems {
		items[index] = item.toGearItem()
	}
	return items, nil
}

func (item equippedItemJSON) toGearItem() characterdetail.GearItem {
	gearItem := characterdetail.GearItem{
		Slot:       item.Slot.Type,
		SlotName:   item.Slot.Name,
		ItemID:     item.Item.ID,
		Name:       game.StripMarkup(item.Name),
		Quality:    item.Quality.Type,
		ItemLevel:  item.Level.Value,
		Subtitle:   game.StripMarkup(item.NameDescription.DisplayString),
		IsWeapon:   item.Weapon != nil,
		Properties: appendItemTexts([]string{}, item.Armor.Display.DisplayString),
		Stats:      []characterdetail.GearStat{},
		Effects:    []string{},
		Enchant:    findPermanentEnchant(item.Enchantments),
		Sockets:    []characterdetail.GearSocket{},
	}
	if !item.IsSubclassHidden {
		gearItem.TypeName = item.ItemSubclass.Name
	}
	if weapon := item.Weapon; weapon != nil {
		gearItem.Properties = appendItemTexts(gearItem.Properties,
			weapon.Damage.DisplayString, weapon.AttackSpeed.DisplayString, weapon.DPS.DisplayString)
	}
	for _, stat := range item.Stats {
		gearItem.Stats = append(gearItem.Stats, characterdetail.GearStat{
			Type:     stat.Type.Type,
			Value:    stat.Value,
			Text:     cmp.Or(game.StripMarkup(stat.Display.DisplayString), fmt.Sprintf("%+d %s", stat.Value, stat.Type.Name)),
			IsActive: !stat.IsNegated,
		})
	}
	for _, spell := range item.Spells {
		gearItem.Effects = appendItemTexts(gearItem.Effects, spell.Description)
	}
	for _, socket := range item.Sockets {
		gearItem.Sockets = append(gearItem.Sockets, socket.toGearSocket())
	}
	if item.Set != nil {
		gearItem.Set = item.Set.toGearSet()
	}
	return gearItem
}

// appendItemTexts appends each of texts that is not empty once its markup is removed.
func appendItemTexts(list []string, texts ...string) []string {
	for _, text := range texts {
		if text = game.StripMarkup(text); text != "" {
			list = append(list, text)
		}
	}
	return list
}

// itemLabelPattern matches a localized leading label such as "Enchanted: ", "Enchanté : " or "附魔：".
var itemLabelPattern = regexp.MustCompile(`^[^:：]*[:：][\s\p{Zs}]*`)

// stripItemLabel removes the markup first, because markup contains colons too.
func stripItemLabel(text string) string {
	return itemLabelPattern.ReplaceAllString(game.StripMarkup(text), "")
}

func findPermanentEnchant(enchantments []enchantmentJSON) *string {
	for _, enchantment := range enchantments {
		if enchantment.EnchantmentSlot.Type == "PERMANENT" {
			return new(cmp.Or(stripItemLabel(enchantment.DisplayString), game.StripMarkup(enchantment.SourceItem.Name)))
		}
	}
	return nil
}

func (socket socketJSON) toGearSocket() characterdetail.GearSocket {
	gearSocket := characterdetail.GearSocket{Name: socket.SocketType.Name}
	if socket.Item != nil {
		gearSocket.Gem = &characterdetail.GearGem{
			ItemID: socket.Item.ID,
			Name:   game.StripMarkup(socket.Item.Name),
			Effect: game.StripMarkup(socket.DisplayString),
		}
	}
	return gearSocket
}

func (set itemSetJSON) toGearSet() *characterdetail.GearSet {
	gearSet := characterdetail.GearSet{
		Name:      set.ItemSet.Name,
		ItemCount: len(set.Items),
		Bonuses:   []characterdetail.GearSetBonus{},
	}
	for _, item := range set.Items {
		if item.IsEquipped {
			gearSet.EquippedCount++
		}
	}
	for _, effect := range set.Effects {
		gearSet.Bonuses = append(gearSet.Bonuses, characterdetail.GearSetBonus{
			RequiredCount: effect.RequiredCount,
			Text:          stripItemLabel(effect.DisplayString),
			IsActive:      effect.IsActive,
		})
	}
	return &gearSet
}
