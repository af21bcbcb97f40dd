package season

import (
	"fmt"
	"slices"
)

// Vault holds the Great Vault's rules for one season.
type Vault struct {
	SeasonID           int          `yaml:"seasonId"`
	Raids              []Raid       `yaml:"raids"`
	DungeonInstanceIDs []int        `yaml:"dungeonInstanceIds"`
	Delves             Delves       `yaml:"delves"`
	PreyHunts          []QuestGroup `yaml:"preyHunts"`
	WeeklyQuests       []QuestGroup `yaml:"weeklyQuests"`
	RaidRow            VaultRow     `yaml:"raidRow"`
	DungeonRow         VaultRow     `yaml:"dungeonRow"`
	WorldRow           VaultRow     `yaml:"worldRow"`
}

// Raid is a journal instance and its journal encounters.
type Raid struct {
	ID      int   `yaml:"id"`
	BossIDs []int `yaml:"bossIds"`
}

// Delves lists the achievement statistics that count delves. TierStatisticIDs[0] holds those of tier 1.
type Delves struct {
	TotalStatisticID int     `yaml:"totalStatisticId"`
	TierStatisticIDs [][]int `yaml:"tierStatisticIds"`
	MaxLevelingTier  int     `yaml:"maxLevelingTier"`
}

// QuestGroup is a set of quests that count as world activities of one tier.
type QuestGroup struct {
	Tier     int   `yaml:"tier"`
	QuestIDs []int `yaml:"questIds"`
}

// VaultRow holds one row's slot thresholds and its rewards, both in ascending order.
type VaultRow struct {
	Thresholds [3]int   `yaml:"thresholds"`
	Rewards    []Reward `yaml:"rewards"`
}

// Reward is the item level for activities from this difficulty and level up to the next Reward.
type Reward struct {
	Difficulty string `yaml:"difficulty"`
	Level      int    `yaml:"level"`
	ItemLevel  int    `yaml:"itemLevel"`
}

// GetRaidIDs returns the journal instance ids of the season's raids.
func (v Vault) GetRaidIDs() []int {
	ids := make([]int, len(v.Raids))
	for index, raid := range v.Raids {
		ids[index] = raid.ID
	}
	return ids
}

// Validate returns an error when a row's thresholds or rewards are not in ascending order.
func (v Vault) Validate() error {
	for key, row := range map[string]VaultRow{"raidRow": v.RaidRow, "dungeonRow": v.DungeonRow, "worldRow": v.WorldRow} {
		if row.Thresholds[0] < 1 || !slices.IsSorted(row.Thresholds[:]) {
			return fmt.Errorf("vault.%s.thresholds must be positive and ascending, got %v", key, row.Thresholds)
		}
		if !slices.IsSortedFunc(row.Rewards, func(a, b Reward) int { return a.ItemLevel - b.ItemLevel }) {
			return fmt.Errorf("vault.%s.rewards must be in ascending order of itemLevel", key)
		}
	}
	return nil
}
