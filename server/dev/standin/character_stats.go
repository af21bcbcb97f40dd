package standin

import "strings"

const (
	warriorClassID = 1
	hunterClassID  = 3
	rogueClassID   = 4
)

func buildAttribute(base, bonus int) object {
	return object{"base": base, "effective": base + bonus}
}

func buildRatedStat(percent float64) object {
	return object{"value": percent, "rating_bonus": percent * 0.7, "rating_normalized": int(percent * 32)}
}

func serveRetailStatistics(_ *apiRequest, character *Character) any {
	scale := float64(character.ItemLevel) / 311
	shift := float64(character.ClassID - 8)
	crit, haste := buildRatedStat((18.2+shift)*scale), buildRatedStat((27.9-shift*shift/4)*scale)
	versatility := (6.1 + shift*shift/5) * scale
	body := object{
		"strength": buildAttribute(276, 0), "agility": buildAttribute(382, 0), "intellect": buildAttribute(310, 0),
		"stamina":    buildAttribute(4600, int(17330*scale)),
		"melee_crit": crit, "ranged_crit": crit, "spell_crit": crit,
		"melee_haste": haste, "ranged_haste": haste, "spell_haste": haste,
		"mastery":     buildRatedStat((21.4 - shift) * scale),
		"versatility": int(versatility * 54), "versatility_damage_done_bonus": versatility,
	}
	primaryStat, _ := getPrimaryStats(character.ClassID)
	body[strings.ToLower(primaryStat)] = buildAttribute(620, int(1798*scale))
	return body
}

func serveForeverStatistics(r *apiRequest, character *Character) any {
	level := character.Level
	body := object{
		"health": level * 62, "power": level * 48,
		"power_type": r.buildReference(namespaceForeverStatic, "power-type", 0, newText("Mana", "Mana", "마나")),
		"strength":   buildAttribute(level, 12), "agility": buildAttribute(level, 9), "intellect": buildAttribute(level+4, 21),
		"stamina": buildAttribute(level*3/2, level*2), "spirit": buildAttribute(level+9, 0),
		"main_hand_damage_min": float64(level) * 3.4, "main_hand_damage_max": float64(level) * 4.6, "main_hand_speed": 3.0,
		"attack_power": level * 11, "melee_crit": buildRatedStat(11.42), "melee_hit": buildRatedStat(4),
		"melee_haste": buildRatedStat(0), "spell_power": level / 2, "spell_healing": level / 2,
		"spell_crit": buildRatedStat(5.01), "spell_hit": buildRatedStat(0), "spell_haste": buildRatedStat(0),
		"mana_regen": level * 3 / 2, "armor": buildAttribute(0, level*44), "defense": buildAttribute(level*5, 0),
		"dodge": buildRatedStat(13.6), "parry": buildRatedStat(5), "block": buildRatedStat(0),
		"arcane_resistance": buildAttribute(0, 0), "fire_resistance": buildAttribute(0, level/2),
		"frost_resistance": buildAttribute(10, 0), "nature_resistance": buildAttribute(0, level/4),
		"shadow_resistance": buildAttribute(0, 0),
		"mastery":           buildRatedStat(0), "versatility": 0,
	}
	primaryStat, _ := getPrimaryStats(character.ClassID)
	body[strings.ToLower(primaryStat)] = buildAttribute(level*2, level*4)

	switch character.ClassID {
	case warriorClassID:
		body["power"] = 100
		body["power_type"] = r.buildReference(namespaceForeverStatic, "power-type", 1, newText("Rage", "Wut", "분노"))
	case rogueClassID:
		body["power"] = 100
		body["power_type"] = r.buildReference(namespaceForeverStatic, "power-type", 3, newText("Energy", "Energie", "기력"))
	case hunterClassID:
		body["ranged_damage_min"], body["ranged_damage_max"] = float64(level)*5.9, float64(level)*7.1
		body["ranged_attack_power"] = level * 19
		body["ranged_crit"], body["ranged_hit"] = buildRatedStat(16.84), buildRatedStat(6)
		body["ranged_haste"] = buildRatedStat(15)
	}
	return body
}
