package characterdetail

import (
	"cmp"
	"slices"

	"ninefold/server/internal/character"
	"ninefold/server/internal/gamedata"
)

// Raid is a character's progress in one raid.
type Raid struct {
	RaidID          int            `json:"raidId"`
	Name            string         `json:"name"`
	ExpansionName   string         `json:"expansionName"`
	IsCurrentSeason bool           `json:"isCurrentSeason"`
	Progress        []RaidProgress `json:"progress"`
	// Bosses lists every boss of a raid of this season. Of an older raid, it lists those with a kill.
	Bosses []Boss `json:"bosses"`
}

// RaidProgress counts the bosses killed at least once on one difficulty.
type RaidProgress struct {
	Difficulty     character.Difficulty `json:"difficulty"`
	DifficultyName string               `json:"difficultyName"`
	Killed         int                  `json:"killed"`
	Total          int                  `json:"total"`
}

// Boss is a journal encounter, with one entry in Kills for each difficulty on which it was killed.
type Boss struct {
	ID    int        `json:"id"`
	Name  string     `json:"name"`
	Kills []BossKill `json:"kills"`
}

// BossKill is the kill record of a Boss on one difficulty.
type BossKill struct {
	Difficulty character.Difficulty `json:"difficulty"`
	KillCount  int                  `json:"killCount"`
	LastKillAt int64                `json:"lastKillAt"`
}

// currentDifficulties is in ascending order.
var currentDifficulties = []character.Difficulty{
	character.DifficultyLFR, character.DifficultyNormal, character.DifficultyHeroic, character.DifficultyMythic,
}

// NewSeasonRaid returns instance as a raid of this season without a kill, on those currentDifficulties that it has.
func NewSeasonRaid(instance gamedata.Instance) Raid {
	raid := Raid{
		RaidID: instance.ID, Name: instance.Name, IsCurrentSeason: true, Progress: []RaidProgress{}, Bosses: []Boss{},
	}
	for _, boss := range instance.Bosses {
		raid.Bosses = append(raid.Bosses, Boss{ID: boss.ID, Name: boss.Name, Kills: []BossKill{}})
	}
	for _, difficulty := range currentDifficulties {
		if slices.Contains(instance.Difficulties, string(difficulty)) {
			raid.Progress = append(raid.Progress, RaidProgress{Difficulty: difficulty, Total: len(instance.Bosses)})
		}
	}
	return raid
}

// BuildRaids adds the kills in instances to seasonRaids, and appends the other instances, newest first.
// An instance in seasonRaidIDs that seasonRaids lacks, because the journal was unavailable, is built from its kills.
func BuildRaids(seasonRaidIDs []int, seasonRaids []Raid, instances []character.Instance) []Raid {
	raids := []Raid{}
	for _, raidID := range seasonRaidIDs {
		raid := Raid{RaidID: raidID, IsCurrentSeason: true}
		if index := slices.IndexFunc(seasonRaids, func(other Raid) bool { return other.RaidID == raidID }); index >= 0 {
			raid = seasonRaids[index]
		}
		if index := slices.IndexFunc(instances, func(other character.Instance) bool { return other.ID == raidID }); index >= 0 {
			raid = addKills(raid, instances[index])
		}
		if raid.Name != "" {
			raids = append(raids, raid)
		}
	}

	newestFirst := slices.SortedFunc(slices.Values(instances), func(a, b character.Instance) int {
		return cmp.Or(cmp.Compare(b.ExpansionID, a.ExpansionID), cmp.Compare(b.ID, a.ID))
	})
	for _, instance := range newestFirst {
		if !slices.Contains(seasonRaidIDs, instance.ID) {
			raids = append(raids, addKills(Raid{RaidID: instance.ID}, instance))
		}
	}
	return raids
}

// addKills returns a copy of raid with the kills of instance, including difficulties and bosses that raid lacks.
func addKills(raid Raid, instance character.Instance) Raid {
	raid.Name = cmp.Or(raid.Name, instance.Name)
	raid.ExpansionName = instance.ExpansionName
	raid.Progress = append([]RaidProgress{}, raid.Progress...)
	raid.Bosses = append([]Boss{}, raid.Bosses...)

	for _, mode := range instance.Modes {
		raid.Progress = slices.DeleteFunc(raid.Progress, func(progress RaidProgress) bool {
			return progress.Difficulty == mode.Difficulty
		})
		raid.Progress = append(raid.Progress, RaidProgress{
			Difficulty:     mode.Difficulty,
			DifficultyName: mode.DifficultyName,
			Killed:         len(mode.Encounters),
			Total:          max(mode.BossCount, len(mode.Encounters)),
		})
		for _, encounter := range mode.Encounters {
			raid.Bosses = addBossKill(raid.Bosses, mode.Difficulty, encounter)
		}
	}
	slices.SortStableFunc(raid.Progress, func(a, b RaidProgress) int {
		return slices.Index(currentDifficulties, a.Difficulty) - slices.Index(currentDifficulties, b.Difficulty)
	})
	return raid
}

func addBossKill(bosses []Boss, difficulty character.Difficulty, encounter character.Encounter) []Boss {
	kill := BossKill{Difficulty: difficulty, KillCount: encounter.KillCount, LastKillAt: encounter.LastKillAt.UnixMilli()}
	index := slices.IndexFunc(bosses, func(boss Boss) bool { return boss.ID == encounter.ID })
	if index < 0 {
		return append(bosses, Boss{ID: encounter.ID, Name: encounter.Name, Kills: []BossKill{kill}})
	}
	bosses[index].Kills = append(bosses[index].Kills, kill)
	return bosses
}
