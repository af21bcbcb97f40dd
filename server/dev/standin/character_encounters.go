package standin

import (
	"fmt"
	"maps"
	"slices"
	"time"
)

// The statistic ids of the embedded season data. The counter of tier n is firstDelveTierStatisticID + n - 1.
const (
	delveTotalStatisticID     = 40734
	firstDelveTierStatisticID = 40766
)

var (
	expansionTier     = newNamed(516, "Midnight", "Midnight", "한밤")
	currentSeasonTier = newNamed(505, "Current Season", "Aktuelle Saison", "현재 시즌")

	// PreviousRaid belongs to the season before, so its kills do not count for the vault.
	PreviousRaid = Raid{newNamed(1307, "The Voidspire", "Die Leerenspitze", "공허첨탑"), []Named{
		newNamed(2701, "Gatekeeper Oruun", "Torwächter Oruun", "문지기 오룬"),
		newNamed(2702, "The Starless Choir", "Der Sternenlose Chor", "별 없는 합창단"),
		newNamed(2703, "Devourer Kael'zor", "Verschlinger Kael'zor", "포식자 캘조르"),
		newNamed(2704, "Regent of the Spire", "Regent der Spitze", "첨탑의 섭정")}}

	encounterDifficultyNames = map[string]Text{
		"LFR":    newText("Raid Finder", "Schlachtzugsbrowser", "공격대 찾기"),
		"NORMAL": newText("Normal", "Normal", "일반"),
		"HEROIC": newText("Heroic", "Heroisch", "영웅"),
		"MYTHIC": newText("Mythic", "Mythisch", "신화"),
	}
)

// lifetimeCounter is how often something happened, and when it last did.
type lifetimeCounter struct {
	count  int
	lastAt time.Time
}

func (c lifetimeCounter) add(instant time.Time) lifetimeCounter {
	if instant.After(c.lastAt) {
		c.lastAt = instant
	}
	c.count++
	return c
}

func serveRaidEncounters(r *apiRequest, character *Character) any {
	return buildEncounters(r, character, character.Kills, Raids)
}

// serveDungeonEncounters counts a keystone run as a Mythic kill of the last boss, as the publisher does.
func serveDungeonEncounters(r *apiRequest, character *Character) any {
	var instances []Raid
	for _, dungeon := range Dungeons {
		instances = append(instances, Raid{Named{dungeon.InstanceID, dungeon.Name}, []Named{dungeon.LastBoss}})
	}
	var kills []Kill
	for _, run := range character.Runs {
		dungeon, _ := findFixture(Dungeons, run.DungeonID)
		kill := Kill{RaidID: dungeon.InstanceID, BossID: dungeon.LastBoss.ID, Difficulty: "MYTHIC", At: run.At}
		if run.IsHeroic {
			kill.Difficulty = "HEROIC"
		}
		kills = append(kills, kill)
	}
	return buildEncounters(r, character, kills, instances)
}

// buildEncounters lists each instance with a kill under its expansion, and again under the season if it is in
// seasonInstances.
func buildEncounters(r *apiRequest, character *Character, kills []Kill, seasonInstances []Raid) object {
	killsByInstance := map[int][]Kill{}
	for _, kill := range kills {
		if character.isPublished(kill.At) {
			killsByInstance[kill.RaidID] = append(killsByInstance[kill.RaidID], kill)
		}
	}
	var all, current []object
	for _, id := range slices.Sorted(maps.Keys(killsByInstance)) {
		instance, isCurrent := findFixture(seasonInstances, id)
		if !isCurrent {
			instance = findOrInventRaid(id)
		}
		listed := buildInstanceProgress(r, instance, killsByInstance[id])
		all = append(all, listed)
		if isCurrent {
			current = append(current, listed)
		}
	}
	if len(all) == 0 {
		return object{}
	}
	tiers := []object{buildJournalTier(r, expansionTier, all)}
	if len(current) > 0 {
		tiers = append(tiers, buildJournalTier(r, currentSeasonTier, current))
	}
	return object{"expansions": tiers}
}

func findOrInventRaid(id int) Raid {
	if id == PreviousRaid.ID {
		return PreviousRaid
	}
	return Raid{Named: Named{id, Text{English: fmt.Sprint("Raid ", id)}}}
}

func buildJournalTier(r *apiRequest, tier Named, instances []object) object {
	return object{
		"expansion": r.buildReference(namespaceStatic, "journal-expansion", tier.ID, tier.Name), "instances": instances,
	}
}

func buildInstanceProgress(r *apiRequest, instance Raid, kills []Kill) object {
	countersByDifficulty := map[string]map[int]lifetimeCounter{}
	for _, kill := range kills {
		if countersByDifficulty[kill.Difficulty] == nil {
			countersByDifficulty[kill.Difficulty] = map[int]lifetimeCounter{}
		}
		counters := countersByDifficulty[kill.Difficulty]
		counters[kill.BossID] = counters[kill.BossID].add(kill.At)
	}
	var modes []object
	for _, difficulty := range slices.Sorted(maps.Keys(countersByDifficulty)) {
		modes = append(modes, buildModeProgress(r, instance, difficulty, countersByDifficulty[difficulty]))
	}
	return object{
		"instance": r.buildReference(namespaceStatic, "journal-instance", instance.ID, instance.Name), "modes": modes,
	}
}

func buildModeProgress(r *apiRequest, instance Raid, difficulty string, countersByBoss map[int]lifetimeCounter) object {
	var encounters []object
	for _, bossID := range slices.Sorted(maps.Keys(countersByBoss)) {
		boss, isKnown := findFixture(instance.Bosses, bossID)
		if !isKnown {
			boss.Name = Text{English: fmt.Sprint("Boss ", bossID)}
		}
		encounters = append(encounters, object{
			"encounter":           r.buildReference(namespaceStatic, "journal-encounter", bossID, boss.Name),
			"completed_count":     countersByBoss[bossID].count,
			"last_kill_timestamp": countersByBoss[bossID].lastAt.UnixMilli(),
		})
	}
	name, isKnown := encounterDifficultyNames[difficulty]
	if !isKnown {
		name = Text{English: difficulty}
	}
	return object{
		"difficulty": r.buildEnum(difficulty, name),
		"progress": object{
			"completed_count": len(encounters), "total_count": max(len(instance.Bosses), len(encounters)),
			"encounters": encounters,
		},
	}
}

func serveAchievementStatistics(r *apiRequest, character *Character) any {
	counters := map[int]lifetimeCounter{}
	for _, delve := range character.Delves {
		if character.isPublished(delve.At) {
			for _, id := range []int{delveTotalStatisticID, firstDelveTierStatisticID + delve.Tier - 1} {
				counters[id] = counters[id].add(delve.At)
			}
		}
	}
	statistics := []object{}
	for _, id := range slices.Sorted(maps.Keys(counters)) {
		statistics = append(statistics, object{
			"id": id, "name": r.localize(Text{English: "Delves completed"}), "quantity": counters[id].count,
			"last_updated_timestamp": counters[id].lastAt.UnixMilli(),
		})
	}
	delves := object{"id": 15533, "name": r.localize(Text{English: "Delves"}), "statistics": statistics}
	return object{"categories": []object{
		{"id": 14807, "name": r.localize(Text{English: "Dungeons & Raids"}), "sub_categories": []object{delves}},
	}}
}

func (s *Server) serveCompletedQuests(r *apiRequest, character *Character) any {
	week := s.getWeek(r.region, character.LastLogoutAt)
	// Every character has completed quests that the vault does not track.
	quests := []object{{"id": 86733}, {"id": 86734}}
	for _, quest := range character.Quests {
		if character.isPublished(quest.At) && week.Contains(quest.At) {
			quests = append(quests, object{"id": quest.ID})
		}
	}
	return object{"quests": quests}
}
