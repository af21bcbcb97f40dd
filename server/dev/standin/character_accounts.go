package standin

import (
	"strings"
	"time"

	"ninefold/server/internal/game"
)

const fixtureGuild = "Lantern and Key"

// endgamePlan describes a character at the level cap.
type endgamePlan struct {
	name, realmSlug                    string
	classID, specID, raceID, itemLevel int
	// seasonKeyLevel is the typical key level of earlier weeks, and seasonDungeonCount the dungeons played then.
	seasonKeyLevel, seasonDungeonCount int
	// seasonKills and weekKills have one difficulty initial per boss of the first raid: L, N, H or M.
	seasonKills, weekKills string
	// weekKeyLevels has one run in each dungeon in turn. A negative level is over time.
	weekKeyLevels  []int
	weekDelveTiers []int
	weekQuestIDs   []int
	// idleWeekCount is how many weeks ago a character that has not played this week last did.
	idleWeekCount int
}

var difficultiesByInitial = map[rune]string{'L': "LFR", 'N': "NORMAL", 'H': "HEROIC", 'M': "MYTHIC"}

// nightmarePreyQuestIDs are tier 8 activities of the embedded season data.
var nightmarePreyQuestIDs = []int{91211, 91213, 91215, 91217}

var richEndgamePlans = []endgamePlan{
	{name: "Emberlyn", realmSlug: "draenor", classID: 8, specID: 63, raceID: 10, itemLevel: 311,
		seasonKeyLevel: 12, seasonDungeonCount: 8, seasonKills: "MMMMHHHH", weekKills: "MMHHH",
		weekKeyLevels: []int{12, 11, 10, 10, 12, 10, -10, 10}},
	{name: "Thornhide", realmSlug: "silvermoon", classID: 11, specID: 104, raceID: 4, itemLevel: 307,
		seasonKeyLevel: 10, seasonDungeonCount: 7, seasonKills: "MMHHHHHH", weekKills: "MM",
		weekKeyLevels: []int{12, 11, 10, 10, 9, 8, 8}, weekDelveTiers: []int{8, 9, 7, 6},
		weekQuestIDs: nightmarePreyQuestIDs},
	{name: "Solvéra", realmSlug: "draenor", classID: 2, specID: 65, raceID: 10, itemLevel: 302,
		seasonKeyLevel: 7, seasonDungeonCount: 7, seasonKills: "MMHHHHHN", weekKills: "MMHHHH",
		weekKeyLevels: []int{10, 7}, weekDelveTiers: []int{8, 9}},
	{name: "Nightjar", realmSlug: "tarren-mill", classID: 4, specID: 261, raceID: 5, itemLevel: 300,
		seasonKeyLevel: 9, seasonDungeonCount: 8, seasonKills: "HHHHNN", weekKeyLevels: []int{10}},
	{name: "Grimveil", realmSlug: "tarren-mill", classID: 6, specID: 250, raceID: 2, itemLevel: 298,
		seasonKeyLevel: 8, seasonDungeonCount: 6, seasonKills: "HHHNNNNN", weekKills: "HHNN",
		weekKeyLevels: []int{9, 8, -8, 7}, weekDelveTiers: []int{8, 7, 6}, weekQuestIDs: nightmarePreyQuestIDs[:1]},
	{name: "Ðarvo", realmSlug: "aggra-português", classID: 7, specID: 264, raceID: 3, itemLevel: 295,
		seasonKeyLevel: 6, seasonDungeonCount: 5, seasonKills: "NNNNNN", weekKills: "NNN",
		weekKeyLevels: []int{7, 6, 5}},
	{name: "Kestrelle", realmSlug: "silvermoon", classID: 3, specID: 253, raceID: 4, itemLevel: 293,
		seasonKeyLevel: 5, seasonDungeonCount: 4, seasonKills: "NNLLLLLL",
		weekDelveTiers: []int{11, 9, 8}, weekQuestIDs: nightmarePreyQuestIDs[:2]},
	{name: "Мирта", realmSlug: "azjolnerub", classID: 5, specID: 256, raceID: 1, itemLevel: 290,
		seasonKeyLevel: 4, seasonDungeonCount: 5, seasonKills: "NNNNLLLL", weekKills: "LLLLLL",
		weekKeyLevels: []int{4}},
	{name: "Hexworth", realmSlug: "draenor", classID: 9, specID: 267, raceID: 5, itemLevel: 287,
		seasonKeyLevel: 4, seasonDungeonCount: 3, seasonKills: "LLLL", weekKills: "L", weekDelveTiers: []int{6}},
	{name: "달빛검", realmSlug: "kelthuzad", classID: 12, specID: 577, raceID: 4, itemLevel: 284,
		seasonKeyLevel: 3, seasonDungeonCount: 2, weekKeyLevels: []int{3, 2}},
	{name: "Ironbrand", realmSlug: "argent-dawn", classID: 1, specID: 72, raceID: 3, itemLevel: 279,
		seasonKeyLevel: 3, seasonDungeonCount: 4, seasonKills: "NNN", idleWeekCount: 1},
	{name: "Azurathiel", realmSlug: "argent-dawn", classID: 13, specID: 1468, raceID: 52, itemLevel: 262,
		idleWeekCount: 3},
}

var levelingNames = strings.Fields(`Brewlin Ashgrove Fennwick Marrowind Quillon Tidewyn Orlaith Duskmere Hollowpine
	Varrok Isolde Pyrelight Runehild Sablewing Torvald Wrenna Yarrowen Zephyrine Cindervale Dornath Elowyn Frostholm
	Garruk Hazelmoor Ilvane Jorunn Korrigan Lunareth Mossback Nyxara Oakenfist Pellinor Ravka Stormvig Tallowick
	Orebank Herbmule Bagholder`)

// levelingLevels has one level per name. The last three are below the level that has a profile.
var levelingLevels = []int{
	88, 86, 84, 83, 81, 80, 80, 80, 80, 80, 78, 74, 72, 70, 70, 70, 70, 66, 62, 60, 60, 60, 58, 52, 50, 45, 41, 37, 30,
	28, 24, 20, 16, 12, 10, 7, 3, 1,
}

// rosterBuilder dates fixtures relative to one moment of one region's week.
type rosterBuilder struct {
	region    game.Region
	weekStart time.Time
	now       time.Time
}

// BuildRichRoster returns the rich account's characters with suffix added to each name, for AddCharacters.
func (s *Server) BuildRichRoster(region game.Region, suffix string) []Character {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	characters := s.newRosterBuilder(region).buildRichRoster()
	for index := range characters {
		characters[index].Name += suffix
	}
	return characters
}

// newRosterBuilder returns a builder for the current time. The caller holds the mutex.
func (s *Server) newRosterBuilder(region game.Region) rosterBuilder {
	now := s.Clock.Now()
	return rosterBuilder{region: region, weekStart: s.getWeek(region, now).Start, now: now}
}

// buildSpecRoster gives Emberlyn 5 raid kills, 8 runs and no world activity, which unlock 5 of 9 slots.
func (b rosterBuilder) buildSpecRoster() []Character {
	emberlyn, thornhide := richEndgamePlans[0], richEndgamePlans[1]
	emberlyn.realmSlug, thornhide.realmSlug = "argent-dawn", "argent-dawn"
	thornhide.weekKeyLevels, thornhide.weekDelveTiers, thornhide.weekQuestIDs = []int{12, 10, 9}, nil, nil
	return []Character{
		b.buildEndgameCharacter(emberlyn, 0),
		b.buildEndgameCharacter(thornhide, 1),
		b.buildForeverCharacter(Character{
			Name: "Brann", Surname: "Stonebrow", RulesetID: 2, Level: 60, ClassID: 3, RaceID: 3, ItemLevel: 63,
		}),
	}
}

func (b rosterBuilder) buildRichRoster() []Character {
	var characters []Character
	for index, plan := range richEndgamePlans {
		characters = append(characters, b.buildEndgameCharacter(plan, index))
	}
	for index := range levelingNames {
		characters = append(characters, b.buildLevelingCharacter(index))
	}
	return append(characters,
		b.buildForeverCharacter(Character{
			Name: "Brann", Surname: "Oakmantle", RulesetID: 2, Level: 60, ClassID: 3, RaceID: 3, ItemLevel: 63,
		}),
		b.buildForeverCharacter(Character{
			Name: "Selka", Surname: "Dawnwhisper", RulesetID: 1, Level: 47, ClassID: 5, RaceID: 8, ItemLevel: 44,
		}),
		b.buildForeverCharacter(Character{
			Name: "Torga", Surname: "Redhoof", RulesetID: 3, Level: 23, ClassID: 1, RaceID: 6, ItemLevel: 20,
		}),
	)
}

// getWeekTime returns the moment at share, from 0 to 1, of the part of this week that has passed.
func (b rosterBuilder) getWeekTime(share float64) time.Time {
	return b.weekStart.Add(time.Duration(float64(b.now.Sub(b.weekStart)) * share)).Truncate(time.Millisecond)
}

// getPastTime returns a moment of the week that began weekCount weeks before this one.
func (b rosterBuilder) getPastTime(weekCount, hour int) time.Time {
	return b.weekStart.Add(time.Duration(hour)*time.Hour - time.Duration(weekCount)*game.WeekDuration)
}

func (b rosterBuilder) buildEndgameCharacter(plan endgamePlan, rosterIndex int) Character {
	character := Character{
		Region: b.region, Name: plan.name, RealmSlug: plan.realmSlug, Level: MaxLevel, ClassID: plan.classID,
		SpecID: plan.specID, RaceID: plan.raceID, ItemLevel: plan.itemLevel, Guild: fixtureGuild,
		LastLogoutAt: b.getWeekTime(0.95 - 0.02*float64(rosterIndex)),
	}
	if plan.idleWeekCount > 0 {
		character.LastLogoutAt = b.getPastTime(plan.idleWeekCount, 100)
	}
	b.addEarlierWeeks(&character, plan)

	raid := Raids[0]
	for index, initial := range plan.weekKills {
		at := b.getWeekTime(0.05 + 0.004*float64(index))
		character.Kills = append(character.Kills, Kill{raid.ID, raid.Bosses[index].ID, difficultiesByInitial[initial], at})
	}
	for index, level := range plan.weekKeyLevels {
		character.Runs = append(character.Runs, Run{
			DungeonID: Dungeons[index].ID, KeyLevel: max(level, -level), IsOverTime: level < 0,
			At: b.getWeekTime(0.2 + 0.06*float64(index)),
		})
	}
	for index, tier := range plan.weekDelveTiers {
		character.Delves = append(character.Delves, Delve{tier, b.getWeekTime(0.1 + 0.02*float64(index))})
	}
	for _, id := range plan.weekQuestIDs {
		character.Quests = append(character.Quests, Quest{id, b.getWeekTime(0.18)})
	}
	return character
}

func (b rosterBuilder) addEarlierWeeks(character *Character, plan endgamePlan) {
	for index, dungeon := range Dungeons[:plan.seasonDungeonCount] {
		character.Runs = append(character.Runs, Run{
			DungeonID: dungeon.ID, KeyLevel: plan.seasonKeyLevel - index%2, IsOverTime: index == 5,
			At: b.getPastTime(2+index%3, 5+9*index),
		})
	}
	// Each boss was killed on every difficulty from Normal up to its highest, one a week.
	const initials = "LNHM"
	raid := Raids[0]
	for index, initial := range plan.seasonKills {
		highest := strings.IndexRune(initials, initial)
		for step, killed := range initials[min(highest, 1) : highest+1] {
			character.Kills = append(character.Kills,
				Kill{raid.ID, raid.Bosses[index].ID, difficultiesByInitial[killed], b.getPastTime(4-step, 28+index)})
		}
	}
	if strings.Contains(plan.seasonKills, "H") {
		character.Kills = append(character.Kills, Kill{Raids[1].ID, Raids[1].Bosses[0].ID, "HEROIC", b.getPastTime(2, 52)})
		for index, boss := range PreviousRaid.Bosses {
			character.Kills = append(character.Kills, Kill{PreviousRaid.ID, boss.ID, "HEROIC", b.getPastTime(24, 28+index)})
		}
	}
	character.Delves = append(character.Delves, Delve{Tier: 4, At: b.getPastTime(5, 30)})
}

func (b rosterBuilder) buildLevelingCharacter(index int) Character {
	class, level := Classes[(9+index*5)%len(Classes)], levelingLevels[index]
	return Character{
		Region: b.region, Name: levelingNames[index], RealmSlug: Realms[index%4].Slug, Level: level,
		ClassID: class.ID, SpecID: class.Specs[index%3].ID, RaceID: races[index%(len(races)-1)].ID,
		ItemLevel: level*level/34 + 5 + index%4, LastLogoutAt: b.getPastTime(1+index/3, 2*index),
	}
}

func (b rosterBuilder) buildForeverCharacter(character Character) Character {
	character.Region, character.Line, character.LastLogoutAt = b.region, game.LineForever, b.getWeekTime(0.6)
	return character
}
