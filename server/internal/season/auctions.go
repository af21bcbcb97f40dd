package season

import "ninefold/server/internal/game"

// Auctions holds the table of Forever's auction houses.
type Auctions struct {
	Rulesets []Ruleset `yaml:"rulesets"`
}

// Ruleset is a Forever ruleset with the publisher's house id for each faction.
type Ruleset struct {
	Key     string         `yaml:"key"`
	Name    string         `yaml:"name"`
	ID      int            `yaml:"id"`
	Regions []game.Region  `yaml:"regions"`
	Houses  map[string]int `yaml:"houses"`
}
