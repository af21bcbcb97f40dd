package characterdetail

// Totals holds a current-game character's stats, with enchants, gems and passive effects included.
type Totals struct {
	// PrimaryStat is "strength", "agility" or "intellect", whichever is highest.
	PrimaryStat string        `json:"primaryStat"`
	Strength    int           `json:"strength"`
	Agility     int           `json:"agility"`
	Intellect   int           `json:"intellect"`
	Stamina     int           `json:"stamina"`
	Crit        SecondaryStat `json:"crit"`
	Haste       SecondaryStat `json:"haste"`
	Mastery     SecondaryStat `json:"mastery"`
	Versatility SecondaryStat `json:"versatility"`
}

// SecondaryStat is a total percentage and the rating points that contribute to it.
type SecondaryStat struct {
	Percent float64 `json:"percent"`
	Rating  int     `json:"rating"`
}

// StatGroup is one panel of a Forever character's stats.
type StatGroup struct {
	ID    string `json:"id"`
	Stats []Stat `json:"stats"`
}

// StatFormat says how the value of a Stat is written.
type StatFormat string

// The values of StatFormat.
const (
	FormatInteger StatFormat = "integer"
	FormatDecimal StatFormat = "decimal"
	FormatPercent StatFormat = "percent"
	// FormatRange spans from Value to MaxValue.
	FormatRange StatFormat = "range"
)

// Stat is one figure of a StatGroup. Name is set only where the publisher names the stat, as it does for mana.
type Stat struct {
	ID       string     `json:"id"`
	Name     string     `json:"name,omitempty"`
	Format   StatFormat `json:"format"`
	Value    float64    `json:"value"`
	MaxValue float64    `json:"maxValue,omitempty"`
	// Bonus is the part of an attribute's Value that gear and effects add.
	Bonus float64 `json:"bonus,omitempty"`
}
