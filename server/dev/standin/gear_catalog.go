package standin

import (
	"fmt"

	"ninefold/server/internal/game"
)

// gearSlot is the template of the items in one slot. weight scales their stats.
type gearSlot struct {
	slotType, glyph string
	name, noun      Text
	weight          float64
	hasArmor        bool
}

var gearSlots = []gearSlot{
	{"HEAD", "crown", newText("Head", "Kopf", "머리"), newText("Crown", "Krone", "왕관"), 1, true},
	{"NECK", "gem-pendant", newText("Neck", "Hals", "목"), newText("Amulet", "Amulett", "아뮬렛"), 0.56, false},
	{"SHOULDER", "spiked-shoulder-armor", newText("Shoulders", "Schultern", "어깨"), newText("Mantle", "Schulterstücke", "어깨덧옷"), 0.75, true},
	{"CHEST", "layered-armor", newText("Chest", "Brust", "가슴"), newText("Raiment", "Gewandung", "예복"), 1, true},
	{"WAIST", "belt-armor", newText("Waist", "Taille", "허리"), newText("Cord", "Kordel", "장식끈"), 0.75, true},
	{"LEGS", "armored-pants", newText("Legs", "Beine", "다리"), newText("Leggings", "Gamaschen", "다리보호구"), 1, true},
	{"FEET", "leather-boot", newText("Feet", "Füße", "발"), newText("Treads", "Treter", "발보호대"), 0.75, true},
	{"WRIST", "bracer", newText("Wrist", "Handgelenke", "손목"), newText("Cuffs", "Manschetten", "소매장식"), 0.56, true},
	{"HANDS", "gauntlet", newText("Hands", "Hände", "손"), newText("Grips", "Handschutz", "손장갑"), 0.75, true},
	{"FINGER_1", "diamond-ring", newText("Ring 1", "Ring 1", "반지 1"), newText("Band", "Band", "고리"), 0.56, false},
	{"FINGER_2", "skull-ring", newText("Ring 2", "Ring 2", "반지 2"), newText("Signet", "Siegelring", "인장"), 0.56, false},
	{"TRINKET_1", "lantern-flame", newText("Trinket 1", "Schmuck 1", "장신구 1"), newText("Lantern", "Laterne", "등불"), 0.95, false},
	{"TRINKET_2", "rune-stone", newText("Trinket 2", "Schmuck 2", "장신구 2"), newText("Idol", "Götze", "우상"), 0.95, false},
	{"BACK", "cloak", newText("Back", "Rücken", "등"), newText("Drape", "Tuch", "외투"), 0.56, true},
	{"MAIN_HAND", "crescent-staff", newText("Main Hand", "Waffenhand", "주장비"), newText("Spire", "Stab", "지팡이"), 2, false},
	{"RANGED", "high-shot", newText("Ranged", "Distanz", "원거리 장비"), newText("Longbow", "Langbogen", "장궁"), 0.4, false},
	{"AMMO", "arrow-cluster", newText("Ammo", "Munition", "탄약"), newText("Arrow", "Pfeil", "화살"), 0, false},
}

// gearThemes complete a slot's noun to an item name. The first one names the item set.
var gearThemes = []Text{
	newText("of Rising Embers", "der aufsteigenden Glut", "솟아오르는 잉걸불의"),
	newText("of the Dusk Choir", "des Dämmerungschors", "황혼 합창단의"),
	newText("of Quiet Stars", "der stillen Sterne", "고요한 별의"),
	newText("of the Last Dawn", "der letzten Morgendämmerung", "마지막 여명의"),
	newText("of Drowned Kings", "der ertrunkenen Könige", "가라앉은 왕의"),
	newText("of the Long Vigil", "der langen Nachtwache", "기나긴 불침번의"),
	newText("of Winter Thorns", "der Winterdornen", "겨울 가시의"),
}

var gearSetName = newText("Regalia of Rising Embers", "Ornat der aufsteigenden Glut", "솟아오르는 잉걸불의 의복")

var gearSetBonuses = []struct {
	requiredCount int
	text          Text
}{
	{2, newText(
		"Set: Your critical strikes have a chance to kindle an ember, increasing your Haste by 4% for 10 sec.",
		"Set: Eure kritischen Treffer können eine Glut entfachen, die Euer Tempo 10 Sek. lang um 4% erhöht.",
		"세트 효과: 치명타 적중 시 일정 확률로 잉걸불을 지펴 10초 동안 가속이 4%만큼 증가합니다.")},
	{4, newText(
		"Set: While an ember burns, your damage and healing are increased by 8%.",
		"Set: Während eine Glut brennt, sind Euer Schaden und Eure Heilung um 8% erhöht.",
		"세트 효과: 잉걸불이 타오르는 동안 공격력과 치유량이 8%만큼 증가합니다.")},
	{5, newText(
		"Set: Your embers last 5 sec longer.",
		"Set: Eure Glut hält 5 Sek. länger an.",
		"세트 효과: 잉걸불의 지속시간이 5초만큼 증가합니다.")},
}

var gearEnchantsBySlot = map[string]Text{
	"HEAD":      newText("Rune of Avoidance", "Rune der Vermeidung", "광역회피의 룬"),
	"SHOULDER":  newText("Grace of the Wind", "Anmut des Windes", "바람의 은총"),
	"CHEST":     newText("Mark of Insight", "Mal der Einsicht", "통찰의 징표"),
	"LEGS":      newText("Sunlit Thread", "Sonnenbeschienener Faden", "햇살 깃든 실타래"),
	"FEET":      newText("Wanderer's Stride", "Schritt des Wanderers", "방랑자의 발걸음"),
	"FINGER_1":  newText("Radiant Haste", "Strahlendes Tempo", "찬란한 가속"),
	"MAIN_HAND": newText("Arcane Acuity", "Arkaner Scharfsinn", "비전의 예리함"),
}

// gearEnchantFormats has the label that precedes an enchant in each locale. Their punctuation differs.
var gearEnchantFormats = map[game.Locale]string{
	"en_US": "Enchanted: %s", "en_GB": "Enchanted: %s", "de_DE": "Verzaubert: %s", "fr_FR": "Enchanté\u00a0: %s",
	"es_ES": "Encantado: %s", "it_IT": "Incantato: %s", "pt_BR": "Encantado: %s", "ru_RU": "Наложены чары: %s",
	"ko_KR": "마법부여: %s", "zh_CN": "附魔：%s", "zh_TW": "附魔：%s",
}

var gearStatNames = map[string]Text{
	"STRENGTH":       newText("Strength", "Stärke", "힘"),
	"AGILITY":        newText("Agility", "Beweglichkeit", "민첩성"),
	"INTELLECT":      newText("Intellect", "Intelligenz", "지능"),
	"STAMINA":        newText("Stamina", "Ausdauer", "체력"),
	"SPIRIT":         newText("Spirit", "Willenskraft", "정신력"),
	"CRIT_RATING":    newText("Critical Strike", "Kritischer Trefferwert", "치명타 및 극대화"),
	"HASTE_RATING":   newText("Haste", "Tempo", "가속"),
	"MASTERY_RATING": newText("Mastery", "Meisterschaft", "특화"),
	"VERSATILITY":    newText("Versatility", "Vielseitigkeit", "유연성"),
}

var gearTrinketEffect = newText(
	"Use: Gain 412 Mastery for 20 sec. (2 Min Cooldown)",
	"Benutzen: Gewährt 20 Sek. lang 412 Meisterschaft. (2 Min. Abklingzeit)",
	"사용 효과: 20초 동안 특화가 412만큼 증가합니다. (2분 후 재사용 가능)")

func buildGearName(slot gearSlot, theme Text) Text {
	return newText(slot.noun.English+" "+theme.English, slot.noun.German+" "+theme.German, theme.Korean+" "+slot.noun.Korean)
}

// formatText applies arguments to each translation of format.
func formatText(format Text, arguments ...any) Text {
	return newText(
		fmt.Sprintf(format.English, arguments...), fmt.Sprintf(format.German, arguments...),
		fmt.Sprintf(format.Korean, arguments...))
}
