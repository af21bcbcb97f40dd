package publisher

import (
	"context"

	"ninefold/server/internal/character"
	"ninefold/server/internal/characterdetail"
	"ninefold/server/internal/game"
)

const manaPowerTypeID = 0

// foreverStatsJSON has a pointer for each stat, because the publisher omits some and an omitted stat is not 0.
type foreverStatsJSON struct {
	Health    *float64       `json:"health"`
	Power     *float64       `json:"power"`
	PowerType namedReference `json:"power_type"`

	Strength  *attributeJSON `json:"strength"`
	Agility   *attributeJSON `json:"agility"`
	Stamina   *attributeJSON `json:"stamina"`
	Intellect *attributeJSON `json:"intellect"`
	Spirit    *attributeJSON `json:"spirit"`

	MainHandDamageMin float64        `json:"main_hand_damage_min"`
	MainHandDamageMax float64        `json:"main_hand_damage_max"`
	MainHandSpeed     *float64       `json:"main_hand_speed"`
	AttackPower       *float64       `json:"attack_power"`
	MeleeCrit         *ratedStatJSON `json:"melee_crit"`
	MeleeHit          *ratedStatJSON `json:"melee_hit"`
	MeleeHaste        *ratedStatJSON `json:"melee_haste"`

	RangedDamageMin   float64        `json:"ranged_damage_min"`
	RangedDamageMax   float64        `json:"ranged_damage_max"`
	RangedAttackPower *float64       `json:"ranged_attack_power"`
	RangedCrit        *ratedStatJSON `json:"ranged_crit"`
	RangedHit         *ratedStatJSON `json:"ranged_hit"`
	RangedHaste       *ratedStatJSON `json:"ranged_haste"`

	SpellPower   *float64       `json:"spell_power"`
	SpellHealing *float64       `json:"spell_healing"`
	SpellCrit    *ratedStatJSON `json:"spell_crit"`
	SpellHit     *ratedStatJSON `json:"spell_hit"`
	SpellHaste   *ratedStatJSON `json:"spell_haste"`
	ManaRegen    *float64       `json:"mana_regen"`

	Armor   *attributeJSON `json:"armor"`
	Defense *attributeJSON `json:"defense"`
	Dodge   *ratedStatJSON `json:"dodge"`
	Parry   *ratedStatJSON `json:"parry"`
	Block   *ratedStatJSON `json:"block"`

	ArcaneResistance *attributeJSON `json:"arcane_resistance"`
	FireResistance   *attributeJSON `json:"fire_resistance"`
	FrostResistance  *attributeJSON `json:"frost_resistance"`
	NatureResistance *attributeJSON `json:"nature_resistance"`
	ShadowResistance *attributeJSON `json:"shadow_resistance"`
}

// FetchForeverStats returns the stats of a Forever character in groups. It leaves out mastery and versatility, which
// the line lacks, the ranged group without a ranged weapon, and the spell group without mana.
func (c *Client) FetchForeverStats(
	ctx context.Context, address character.Address, locale game.Locale,
) ([]characterdetail.StatGroup, error) {
	var body foreverStatsJSON
	if err := c.getCharacterResource(ctx, address, "/statistics", locale, &body); err != nil {
		return nil, err
	}

	power := mapNumberStat("power", characterdetail.FormatInteger, body.Power)
	if power != nil {
		power.Name = body.PowerType.Name
	}
	groups := appendStatGroup([]characterdetail.StatGroup{}, "general",
		mapNumberStat("health", characterdetail.FormatInteger, body.Health), power)
	groups = appendStatGroup(groups, "attributes",
		mapAttributeStat("strength", body.Strength),
		mapAttributeStat("agility", body.Agility),
		mapAttributeStat("stamina", body.Stamina),
		mapAttributeStat("intellect", body.Intellect),
		mapAttributeStat("spirit", body.Spirit))
	groups = appendStatGroup(groups, "melee",
		mapDamageStat(body.MainHandDamageMin, body.MainHandDamageMax),
		mapNumberStat("attackSpeed", characterdetail.FormatDecimal, body.MainHandSpeed),
		mapNumberStat("attackPower", characterdetail.FormatInteger, body.AttackPower),
		mapPercentStat("crit", body.MeleeCrit),
		mapPercentStat("hit", body.MeleeHit),
		mapPercentStat("haste", body.MeleeHaste))
	if body.RangedDamageMax > 0 {
		groups = appendStatGroup(groups, "ranged",
			mapDamageStat(body.RangedDamageMin, body.RangedDamageMax),
			mapNumberStat("attackPower", characterdetail.FormatInteger, body.RangedAttackPower),
			mapPercentStat("crit", body.RangedCrit),
			mapPercentStat("hit", body.RangedHit),
			mapPercentStat("haste", body.RangedHaste))
	}
	if body.PowerType.ID == manaPowerTypeID {
		groups = appendStatGroup(groups, "spell",
			mapNumberStat("spellPower", characterdetail.FormatInteger, body.SpellPower),
			mapNumberStat("healing", characterdetail.FormatInteger, body.SpellHealing),
			mapPercentStat("crit", body.SpellCrit),
			mapPercentStat("hit", body.SpellHit),
			mapPercentStat("haste", body.SpellHaste),
			mapNumberStat("manaRegen", characterdetail.FormatInteger, body.ManaRegen))
	}
	groups = appendStatGroup(groups, "defense",
		mapEffectiveStat("armor", body.Armor),
		mapEffectiveStat("defense", body.Defense),
		mapPercentStat("dodge", body.Dodge),
		mapPercentStat("parry", body.Parry),
		mapPercentStat("block", body.Block))
	return appendStatGroup(groups, "resistances",
		mapEffectiveStat("arcane", body.ArcaneResistance),
		mapEffectiveStat("fire", body.FireResistance),
		mapEffectiveStat("frost", body.FrostResistance),
		mapEffectiveStat("nature", body.NatureResistance),
		mapEffectiveStat("shadow", body.ShadowResistance)), nil
}

// appendStatGroup appends a group of the stats that are not nil, unless there is none.
func appendStatGroup(
	groups []characterdetail.StatGroup, id string, stats ...*characterdetail.Stat,
) []characterdetail.StatGroup {
	group := characterdetail.StatGroup{ID: id}
	for _, stat := range stats {
		if stat != nil {
			group.Stats = append(group.Stats, *stat)
		}
	}
	if len(group.Stats) == 0 {
		return groups
	}
	return append(groups, group)
}

func mapNumberStat(id string, format characterdetail.StatFormat, value *float64) *characterdetail.Stat {
	if value == nil {
		return nil
	}
	return &characterdetail.Stat{ID: id, Format: format, Value: roundToHundredths(*value)}
}

func mapPercentStat(id string, stat *ratedStatJSON) *characterdetail.Stat {
	if stat == nil {
		return nil
	}
	return mapNumberStat(id, characterdetail.FormatPercent, &stat.Value)
}

func mapEffectiveStat(id string, attribute *attributeJSON) *characterdetail.Stat {
	if attribute == nil {
		return nil
	}
	return mapNumberStat(id, characterdetail.FormatInteger, &attribute.Effective)
}

func mapAttributeStat(id string, attribute *attributeJSON) *characterdetail.Stat {
	stat := mapEffectiveStat(id, attribute)
	if stat != nil {
		stat.Bonus = attribute.Effective - attribute.Base
	}
	return stat
}

func mapDamageStat(minDamage, maxDamage float64) *characterdetail.Stat {
	if maxDamage == 0 {
		return nil
	}
	stat := mapNumberStat("damage", characterdetail.FormatRange, &minDamage)
	stat.MaxValue = roundToHundredths(maxDamage)
	return stat
}
