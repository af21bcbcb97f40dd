package publisher

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

func fetchRecordedRetailGear(t *testing.T) []characterdetail.GearItem {
	client := newProfileSampleClient(t, "/equipment", "character-equipment.json")
	items, err := client.FetchEquipment(t.Context(), retailTestAddress, game.LocaleEnglish)
	require.NoError(t, err)
	return items
}

// fetchGearItem maps one equipped item, given as JSON.
func fetchGearItem(t *testing.T, itemJSON string) characterdetail.GearItem {
	client := newFixedBodyClient(t, `{"equipped_items": [`+itemJSON+`]}`)
	items, err := client.FetchEquipment(t.Context(), retailTestAddress, game.LocaleEnglish)
	require.NoError(t, err)
	return items[0]
}

func findGearSlot(items []characterdetail.GearItem, slot string) characterdetail.GearItem {
	return items[slices.IndexFunc(items, func(item characterdetail.GearItem) bool { return item.Slot == slot })]
}

func TestFetchEquipment_MapsARecordedItem(t *testing.T) {
	actual := findGearSlot(fetchRecordedRetailGear(t), "HEAD")

	require.Equal(t, characterdetail.GearItem{
		Slot: "HEAD", SlotName: "Head", ItemID: 202602, Name: "Violent Gravemask", Quality: "EPIC", ItemLevel: new(528),
		Subtitle: "Awakened Mythic", TypeName: "Leather", Properties: []string{"1,520 Armor"}, Effects: []string{},
		Stats: []characterdetail.GearStat{
			{Type: "AGILITY", Value: 1349, Text: "+1,349 Agility", IsActive: true},
			{Type: "INTELLECT", Value: 1349, Text: "+1,349 Intellect", IsActive: false},
			{Type: "STAMINA", Value: 6822, Text: "+6,822 Stamina", IsActive: true},
			{Type: "VERSATILITY", Value: 396, Text: "+396 Versatility", IsActive: true},
			{Type: "MASTERY_RATING", Value: 835, Text: "+835 Mastery", IsActive: true},
		},
		Enchant: new("Incandescent Essence"),
		Sockets: []characterdetail.GearSocket{{
			Name: "Prismatic Socket",
			Gem: &characterdetail.GearGem{
				ItemID: 192958, Name: "Sensei's Neltharite", Effect: "+70 Mastery and +33 Critical Strike",
			},
		}},
	}, actual)
}

func TestFetchEquipment_MapsEveryRecordedEnchant(t *testing.T) {
	actual := map[string]string{}
	for _, item := range fetchRecordedRetailGear(t) {
		if item.Enchant != nil {
			actual[item.Slot] = *item.Enchant
		}
	}

	require.Equal(t, map[string]string{
		"HEAD": "Incandescent Essence", "CHEST": "Waking Stats", "WAIST": "Shadowed Belt Clasp",
		"LEGS": "+177 Agility/Strength & +131 Stamina", "FEET": "Watcher's Loam", "WRIST": "+200 Avoidance",
		"FINGER_1": "+82 Mastery", "FINGER_2": "+82 Versatility", "BACK": "Graceful Avoidance",
		"MAIN_HAND": "Sophic Devotion", "OFF_HAND": "Sophic Devotion",
	}, actual)
}

func TestFetchEquipment_MapsARecordedSet(t *testing.T) {
	actual := findGearSlot(fetchRecordedRetailGear(t), "CHEST").Set

	require.Equal(t, "Lurking Specter's Shadeweave", actual.Name)
	require.Equal(t, []int{4, 5}, []int{actual.EquippedCount, actual.ItemCount})
	require.Len(t, actual.Bonuses, 2)
	require.Equal(t, 4, actual.Bonuses[1].RequiredCount)
	require.True(t, actual.Bonuses[1].IsActive)
	require.True(t, strings.HasPrefix(actual.Bonuses[1].Text, "Your shadow clones"), actual.Bonuses[1].Text)
}

func TestFetchEquipment_MapsARecordedWeapon(t *testing.T) {
	actual := findGearSlot(fetchRecordedRetailGear(t), "OFF_HAND")

	require.True(t, actual.IsWeapon)
	require.Equal(t, []string{"1,034 - 1,726 Damage", "Speed 1.80", "(766.4 damage per second)"}, actual.Properties)
}

func TestFetchEquipment_ReturnsThePermanentEnchantWithoutLabelOrMarkup(t *testing.T) {
	const markup = " |A:Professions-ChatIcon-Quality-Tier3:20:20|a"
	for displayString, expected := range map[string]string{
		"Enchanted: Example" + markup:               "Example",
		"Verzaubert: Beispiel" + markup:             "Beispiel",
		"Enchanté\u00a0: Exemple" + markup:          "Exemple",
		"Encantado: Ejemplo" + markup:               "Ejemplo",
		"Incantato: Esempio" + markup:               "Esempio",
		"Encantado: Exemplo" + markup:               "Exemplo",
		"Наложены чары: Пример" + markup:            "Пример",
		"마법부여: 예시" + markup:                         "예시",
		"附魔：示例" + markup:                            "示例",
		"Enchanted: |cnITEM_EPIC_COLOR:Rune: Sun|r": "Rune: Sun",
		"Unlabelled" + markup:                       "Unlabelled",
	} {
		t.Run(expected, func(t *testing.T) {
			encoded, err := json.Marshal(displayString)
			require.NoError(t, err)

			actual := fetchGearItem(t, `{"enchantments": [
				{"display_string": "Oil", "enchantment_slot": {"type": "TEMPORARY"}},
				{"display_string": `+string(encoded)+`, "enchantment_slot": {"type": "PERMANENT"}}]}`)

			require.Equal(t, &expected, actual.Enchant)
		})
	}
}

func TestStripItemLabel_KeepsTheTextAfterAnyLabel(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		label := rapid.StringMatching(`[\p{L} ]{1,12}(: |\x{a0}: |：)`).Draw(t, "label")
		expected := rapid.StringMatching(`[\p{L}+]([\p{L}0-9 :]{0,20}\p{L})?`).Draw(t, "text")

		require.Equal(t, expected, stripItemLabel(label+expected+" |A:Icon:20:20|a"))
	})
}

func TestFetchEquipment_ATemporaryEnchantAloneIsNoEnchant(t *testing.T) {
	actual := fetchGearItem(t, `{"enchantments": [{"display_string": "Oil", "enchantment_slot": {"type": "TEMPORARY"}}]}`)

	require.Nil(t, actual.Enchant)
}

func TestFetchEquipment_NamesAnEnchantWithoutTextAfterItsSourceItem(t *testing.T) {
	actual := fetchGearItem(t, `{"enchantments": [{"source_item": {"name": "Kit"}, "enchantment_slot": {"type": "PERMANENT"}}]}`)

	require.Equal(t, new("Kit"), actual.Enchant)
}

func TestFetchEquipment_ASocketWithoutAnItemIsEmpty(t *testing.T) {
	actual := fetchGearItem(t, `{"sockets": [{"socket_type": {"name": "Prismatic Socket"}}]}`)

	require.Equal(t, []characterdetail.GearSocket{{Name: "Prismatic Socket"}}, actual.Sockets)
}

func TestFetchEquipment_AnOmittedListIsNoItems(t *testing.T) {
	actual, err := newFixedBodyClient(t, `{"character": {}}`).FetchEquipment(t.Context(), retailTestAddress, "en_US")

	require.NoError(t, err)
	require.Equal(t, []characterdetail.GearItem{}, actual)
}
