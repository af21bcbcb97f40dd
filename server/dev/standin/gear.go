package standin

import (
	"cmp"
	"fmt"
	"slices"

	"ninefold/server/internal/game"
)

// An item id is its line's first id + slot index * gearIDsPerSlot + variant. The variant is the theme index in the
// current game, and half the item level in Forever, so that an item document follows from its id alone.
const (
	firstRetailGearID  = 800000
	firstForeverGearID = 900000
	gearIDsPerSlot     = 50
	gemItemID          = 799999
)

var (
	gearSetSlots       = []string{"HEAD", "SHOULDER", "CHEST", "HANDS"}
	gearSecondaryStats = []string{"CRIT_RATING", "HASTE_RATING", "MASTERY_RATING", "VERSATILITY"}
	// gearLevelOffsets spread item levels around a character's average.
	gearLevelOffsets = []int{4, -3, 0, 4, -3, 0, 0, -6, 4, -6, 0, 4, -3, -6, 7}
)

// getPrimaryStats returns the primary stat of a class, and the inactive one that its armor also carries.
func getPrimaryStats(classID int) (active, inactive string) {
	switch classID {
	case 1, 2, 6:
		return "STRENGTH", "INTELLECT"
	case 3, 4, 10, 11, 12:
		return "AGILITY", "INTELLECT"
	default:
		return "INTELLECT", "AGILITY"
	}
}

// serveRetailEquipment leaves the off hand empty, the second ring without an enchant and the wrist socket empty.
func serveRetailEquipment(r *apiRequest, character *Character) any {
	var items []object
	for index, slot := range gearSlots[:len(gearLevelOffsets)] {
		isSetItem := slices.Contains(gearSetSlots, slot.slotType)
		themeIndex := 1 + (index+character.ClassID)%(len(gearThemes)-1)
		if isSetItem {
			themeIndex = 0
		}
		itemLevel := max(1, character.ItemLevel+gearLevelOffsets[index])
		item := buildGearItem(r, slot, firstRetailGearID+index*gearIDsPerSlot+themeIndex, gearThemes[themeIndex], itemLevel)
		item["level"] = object{"value": itemLevel}
		item["quality"] = object{"type": "EPIC"}
		if itemLevel < 280 {
			item["quality"] = object{"type": "RARE"}
		}

		active, inactive := getPrimaryStats(character.ClassID)
		budget := slot.weight * float64(itemLevel)
		inactiveStat := buildGearStat(r, inactive, budget*0.42)
		inactiveStat["is_negated"] = true
		item["stats"] = []object{
			buildGearStat(r, active, budget*0.42), inactiveStat, buildGearStat(r, "STAMINA", budget*5.2),
			buildGearStat(r, gearSecondaryStats[index%4], budget*0.36),
			buildGearStat(r, gearSecondaryStats[(index+1)%4], budget*0.21),
		}
		switch slot.slotType {
		case "HEAD", "NECK":
			item["sockets"] = []object{buildGearSocket(r, true)}
		case "WRIST":
			item["sockets"] = []object{buildGearSocket(r, false)}
		}
		if isSetItem {
			item["set"] = buildGearSet(r)
		}
		items = append(items, item)
	}
	return object{"equipped_items": items}
}

// serveForeverEquipment omits item levels, as the publisher does. Only a hunter has the ranged and ammo slots filled.
func serveForeverEquipment(r *apiRequest, character *Character) any {
	var items []object
	for index, slot := range gearSlots {
		isRanged := slot.slotType == "RANGED" || slot.slotType == "AMMO"
		if isRanged && character.ClassID != hunterClassID {
			continue
		}
		itemID := firstForeverGearID + index*gearIDsPerSlot + (character.Level+index%5*2)/2
		gear, _ := parseForeverGearID(itemID)
		item := buildGearItem(r, slot, itemID, gear.theme, gear.itemLevel)
		item["quality"] = object{"type": gear.quality}
		if budget := slot.weight * float64(gear.itemLevel); budget > 0 {
			active, _ := getPrimaryStats(character.ClassID)
			item["stats"] = []object{buildGearStat(r, active, budget*0.4), buildGearStat(r, "STAMINA", budget*0.25)}
		}
		items = append(items, item)
	}
	return object{"equipped_items": items}
}

func buildGearItem(r *apiRequest, slot gearSlot, itemID int, theme Text, itemLevel int) object {
	item := object{
		"item":  object{"id": itemID},
		"media": object{"id": itemID},
		"slot":  r.buildEnum(slot.slotType, slot.name),
		"name":  r.localize(buildGearName(slot, theme)),
	}
	if slot.hasArmor {
		armor := formatText(newText("%d Armor", "%d Rüstung", "방어도 %d"), int(slot.weight*float64(itemLevel)*0.9))
		item["armor"] = object{"display": buildDisplayText(r, armor)}
	}
	switch slot.slotType {
	case "MAIN_HAND", "RANGED":
		damage := formatText(newText("%d - %d Damage", "%d - %d Schaden", "공격력 %d - %d"), itemLevel*2, itemLevel*3)
		item["weapon"] = object{
			"damage":       buildDisplayText(r, damage),
			"attack_speed": buildDisplayText(r, newText("Speed 3.00", "Geschwindigkeit 3,00", "속도 3.00")),
		}
	case "TRINKET_1", "TRINKET_2":
		item["spells"] = []object{{"description": r.localize(gearTrinketEffect)}}
	}
	if enchant, isEnchanted := gearEnchantsBySlot[slot.slotType]; isEnchanted {
		item["enchantments"] = buildGearEnchantments(r, enchant)
	}
	return item
}

// buildGearEnchantments lists a temporary enchant before the permanent one, which ends in icon markup.
func buildGearEnchantments(r *apiRequest, enchant Text) []object {
	locale := cmp.Or(r.locale, game.LocaleEnglish)
	permanentText := fmt.Sprintf(gearEnchantFormats[locale], enchant.Translate(locale)) +
		" |A:Professions-ChatIcon-Quality-Tier3:20:20|a"
	return []object{
		{
			"display_string":   r.localize(newText("Shimmering Oil", "Schimmerndes Öl", "일렁이는 오일")),
			"enchantment_slot": object{"id": 1, "type": "TEMPORARY"},
		},
		{"display_string": permanentText, "enchantment_slot": object{"id": 0, "type": "PERMANENT"}},
	}
}

func buildDisplayText(r *apiRequest, text Text) object {
	return object{"display_string": r.localize(text)}
}

func buildGearStat(r *apiRequest, statType string, budget float64) object {
	name, value := gearStatNames[statType], max(1, int(budget))
	text := formatText(newText("+%d "+name.English, "+%d "+name.German, name.Korean+" +%d"), value)
	return object{"type": r.buildEnum(statType, name), "value": value, "display": buildDisplayText(r, text)}
}

func buildGearSocket(r *apiRequest, hasGem bool) object {
	socket := object{"socket_type": r.buildEnum("PRISMATIC", newText("Prismatic Socket", "Prismatischer Sockel", "다색 보석 홈"))}
	if hasGem {
		socket["item"] = r.buildReference(namespaceStatic, "item", gemItemID,
			newText("Quick Dawn Garnet", "Schneller Morgengranat", "날쌘 여명 석류석"))
		socket["display_string"] = r.localize(
			newText("+16 Haste and +7 Mastery", "+16 Tempo und +7 Meisterschaft", "가속 +16 / 특화 +7"))
	}
	return socket
}

func buildGearSet(r *apiRequest) object {
	items := []object{{}}
	for range gearSetSlots {
		items = append(items, object{"is_equipped": true})
	}
	var effects []object
	for _, bonus := range gearSetBonuses {
		effects = append(effects, object{
			"display_string": r.localize(bonus.text),
			"required_count": bonus.requiredCount,
			"is_active":      bonus.requiredCount <= len(gearSetSlots),
		})
	}
	return object{"item_set": r.buildReference(namespaceStatic, "item-set", 1, gearSetName), "items": items, "effects": effects}
}

type foreverGear struct {
	slot      gearSlot
	theme     Text
	quality   string
	itemLevel int
	namespace namespace
}

// parseForeverGearID places a quarter of the items only in Classic Era's namespace, and the second trinket in none.
func parseForeverGearID(itemID int) (foreverGear, bool) {
	slotIndex, variant := (itemID-firstForeverGearID)/gearIDsPerSlot, (itemID-firstForeverGearID)%gearIDsPerSlot
	if itemID < firstForeverGearID || slotIndex >= len(gearSlots) {
		return foreverGear{}, false
	}
	gear := foreverGear{
		slot:      gearSlots[slotIndex],
		theme:     gearThemes[(slotIndex+variant)%len(gearThemes)],
		quality:   []string{"UNCOMMON", "RARE", "RARE", "EPIC", "EPIC"}[slotIndex%5],
		itemLevel: variant * 2,
		namespace: namespaceForeverStatic,
	}
	if slotIndex%4 == 1 {
		gear.namespace = namespaceClassicEraStatic
	} else if gear.slot.slotType == "TRINKET_2" {
		gear.namespace = ""
	}
	return gear, true
}

// findForeverGearItem returns the item document of a piece of Forever gear in the request's namespace, or nil.
func findForeverGearItem(r *apiRequest, itemID int) any {
	gear, isGear := parseForeverGearID(itemID)
	if !isGear || gear.namespace != r.namespace {
		return nil
	}
	return object{
		"id": itemID, "name": r.localize(buildGearName(gear.slot, gear.theme)), "level": gear.itemLevel,
		"quality": object{"type": gear.quality},
	}
}

func chooseGearGlyph(_ *apiRequest, resource string, id int) string {
	if resource != "item" {
		return ""
	}
	if id == gemItemID {
		return "cut-diamond"
	}
	for _, firstID := range []int{firstRetailGearID, firstForeverGearID} {
		if slotIndex := (id - firstID) / gearIDsPerSlot; id >= firstID && slotIndex < len(gearSlots) {
			return gearSlots[slotIndex].glyph
		}
	}
	return ""
}
