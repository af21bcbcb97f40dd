package standin

import (
	"time"

	"ninefold/server/internal/game"
)

const (
	// DefaultSeasonID is the season of the embedded season data.
	DefaultSeasonID = 18
	// defaultSeasonWeekCount is how many weeks before the current one the default season began.
	defaultSeasonWeekCount = 20
	// leaderboardRealmID is the one connected realm in the index.
	leaderboardRealmID = 1403
	firstPeriodID      = 641
)

// firstPeriodStart precedes the start of period firstPeriodID in every region by less than a week.
var firstPeriodStart = time.Date(2018, time.April, 10, 0, 0, 0, 0, time.UTC)

type gameDataState struct {
	build         string
	seasonID      int
	seasonStart   time.Time
	resetByRegion map[game.Region]time.Time
}

// SetBuild changes the game build, as a patch does.
func (s *Server) SetBuild(build string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.gameData.build = build
}

// SetSeason makes id the current keystone season, from start.
func (s *Server) SetSeason(id int, start time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.gameData.seasonID, s.gameData.seasonStart = id, start
}

// SetReset replaces the default schedule of region with the weekly one that includes reset.
func (s *Server) SetReset(region game.Region, reset time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.gameData.resetByRegion[region] = reset
}

// getWeek returns the week that contains instant. The caller holds the mutex.
func (s *Server) getWeek(region game.Region, instant time.Time) game.Week {
	if reset, isSet := s.gameData.resetByRegion[region]; isSet {
		return game.GetWeek(reset, instant)
	}
	return game.GetDefaultWeek(region, instant)
}

// getPeriodID returns the period that contains instant. The caller holds the mutex.
func (s *Server) getPeriodID(region game.Region, instant time.Time) int {
	return firstPeriodID + int(s.getWeek(region, instant).Start.Sub(firstPeriodStart)/game.WeekDuration)
}

// getSeasonStart returns the start of the current season. The caller holds the mutex.
func (s *Server) getSeasonStart(region game.Region) time.Time {
	if !s.gameData.seasonStart.IsZero() {
		return s.gameData.seasonStart
	}
	return s.getWeek(region, s.Clock.Now()).Start.Add(-defaultSeasonWeekCount * game.WeekDuration)
}

func (s *Server) registerGameDataRoutes() {
	s.gameData = gameDataState{build: "12.1.7_71067", seasonID: DefaultSeasonID, resetByRegion: map[game.Region]time.Time{}}
	s.handle(namespaceDynamic, "/data/wow/mythic-keystone/period/index", s.servePeriodIndex)
	s.handle(namespaceDynamic, "/data/wow/mythic-keystone/period/{id}", s.servePeriod)
	s.handle(namespaceDynamic, "/data/wow/mythic-keystone/season/index", s.serveSeasonIndex)
	s.handle(namespaceDynamic, "/data/wow/mythic-keystone/season/{id}", s.serveSeason)
	s.handle(namespaceDynamic, "/data/wow/mythic-keystone/dungeon/{id}", serveKeystoneDungeon)
	s.handle(namespaceDynamic, "/data/wow/connected-realm/index", serveConnectedRealmIndex)
	s.handle(namespaceDynamic, "/data/wow/connected-realm/{id}/mythic-leaderboard/index", s.serveLeaderboardIndex)
	s.handle(namespaceDynamic, "/data/wow/connected-realm/{id}/mythic-leaderboard/{dungeon}/period/{period}", serveLeaderboard)
	s.handle(namespaceStatic, "/data/wow/keystone-affix/{id}", serveAffix)
	s.handle(namespaceStatic, "/data/wow/journal-instance/{id}", serveJournalInstance)
	s.handle(namespaceStatic, "/data/wow/playable-class/index", serveClassIndex)
	s.handle(namespaceForeverStatic, "/data/wow/playable-class/index", serveClassIndex)
	s.handle(namespaceStatic, "/data/wow/playable-class/{id}", serveClass)
	s.addGlyphChooser(func(_ *apiRequest, resource string, id int) string {
		if affix, isFound := findFixture(affixFixtures, id); isFound && resource == "keystone-affix" {
			return affix.glyph
		}
		return ""
	})
	HandleControl(s, "/build", func(input struct{ Build string }) (any, error) {
		s.SetBuild(input.Build)
		return nil, nil
	})
	HandleControl(s, "/season", func(input struct {
		ID    int
		Start int64
	}) (any, error) {
		s.SetSeason(input.ID, time.UnixMilli(input.Start))
		return nil, nil
	})
}

func (s *Server) servePeriodIndex(r *apiRequest) any {
	id := s.getPeriodID(r.region, s.Clock.Now())
	current := object{"key": r.buildLink(namespaceDynamic, "/data/wow/mythic-keystone/period/%d", id), "id": id}
	return object{"periods": []object{current}, "current_period": current}
}

func (s *Server) servePeriod(r *apiRequest) any {
	id, now := r.getIntParameter("id"), s.Clock.Now()
	week := s.getWeek(r.region, now.Add(time.Duration(id-s.getPeriodID(r.region, now))*game.WeekDuration))
	return object{"id": id, "start_timestamp": week.Start.UnixMilli(), "end_timestamp": week.End.Add(-time.Second).UnixMilli()}
}

func (s *Server) serveSeasonIndex(r *apiRequest) any {
	id := s.gameData.seasonID
	current := object{"key": r.buildLink(namespaceDynamic, "/data/wow/mythic-keystone/season/%d", id), "id": id}
	return object{"seasons": []object{current}, "current_season": current}
}

func (s *Server) serveSeason(r *apiRequest) any {
	if r.getIntParameter("id") != s.gameData.seasonID {
		return nil
	}
	return object{"id": s.gameData.seasonID, "start_timestamp": s.getSeasonStart(r.region).UnixMilli(), "season_name": nil}
}

func serveKeystoneDungeon(r *apiRequest) any {
	dungeon, isFound := findFixture(Dungeons, r.getIntParameter("id"))
	if !isFound {
		return nil
	}
	limit := dungeon.TimeLimit.Milliseconds()
	return object{
		"id": dungeon.ID, "name": r.localize(dungeon.Name),
		"dungeon": r.buildReference(namespaceStatic, "journal-instance", dungeon.InstanceID, dungeon.Name),
		"keystone_upgrades": []object{
			{"upgrade_level": 1, "qualifying_duration": limit},
			{"upgrade_level": 2, "qualifying_duration": limit * 8 / 10},
			{"upgrade_level": 3, "qualifying_duration": limit * 6 / 10},
		},
	}
}

func serveConnectedRealmIndex(r *apiRequest) any {
	return object{"connected_realms": []object{r.buildLink(namespaceDynamic, "/data/wow/connected-realm/%d", leaderboardRealmID)}}
}

func (s *Server) serveLeaderboardIndex(r *apiRequest) any {
	var leaderboards []object
	for _, dungeon := range Dungeons {
		key := r.buildLink(namespaceDynamic, "/data/wow/connected-realm/%d/mythic-leaderboard/%d/period/%d",
			r.getIntParameter("id"), dungeon.ID, s.getPeriodID(r.region, s.Clock.Now()))
		leaderboards = append(leaderboards, object{"key": key, "name": r.localize(dungeon.Name), "id": dungeon.ID})
	}
	return object{"current_leaderboards": leaderboards}
}

func serveLeaderboard(r *apiRequest) any {
	var entries []object
	for _, affix := range affixFixtures {
		entry := object{
			"keystone_affix": r.buildReference(namespaceStatic, "keystone-affix", affix.ID, affix.Name),
			"starting_level": affix.startingLevel,
		}
		if affix.maxLevel != 0 {
			entry["max_level"] = affix.maxLevel
		}
		entries = append(entries, entry)
	}
	return object{"period": r.getIntParameter("period"), "keystone_affixes": entries}
}

func serveAffix(r *apiRequest) any {
	affix, isFound := findFixture(affixFixtures, r.getIntParameter("id"))
	if !isFound {
		return nil
	}
	return object{"id": affix.ID, "name": r.localize(affix.Name), "description": r.localize(affix.description)}
}

func serveJournalInstance(r *apiRequest) any {
	id := r.getIntParameter("id")
	if raid, isFound := findFixture(Raids, id); isFound {
		return buildJournalInstance(r, raid.Named, "RAID", raid.Bosses, "LFR", "NORMAL", "HEROIC", "MYTHIC")
	}
	for _, dungeon := range Dungeons {
		if dungeon.InstanceID == id {
			return buildJournalInstance(r, Named{id, dungeon.Name}, "DUNGEON", []Named{dungeon.LastBoss},
				"NORMAL", "HEROIC", "MYTHIC", "MYTHIC_KEYSTONE")
		}
	}
	return nil
}

func buildJournalInstance(r *apiRequest, instance Named, category string, bosses []Named, difficulties ...string) object {
	var modes []object
	for _, difficulty := range difficulties {
		modes = append(modes, object{"mode": r.buildEnum(difficulty, Text{English: difficulty}), "is_tracked": true})
	}
	return object{
		"id": instance.ID, "name": r.localize(instance.Name), "category": object{"type": category},
		"encounters": r.buildStaticReferences("journal-encounter", bosses), "modes": modes,
	}
}

func serveClassIndex(r *apiRequest) any {
	var classes []Named
	for _, class := range Classes {
		classes = append(classes, class.Named)
	}
	return object{
		"_links":  object{"self": r.buildLink(r.namespace, "/data/wow/playable-class/")},
		"classes": r.buildStaticReferences("playable-class", classes),
	}
}

func serveClass(r *apiRequest) any {
	class, isFound := findFixture(Classes, r.getIntParameter("id"))
	if !isFound {
		return nil
	}
	return object{
		"id": class.ID, "name": r.localize(class.Name),
		"specializations": r.buildStaticReferences("playable-specialization", class.Specs),
	}
}

func (r *apiRequest) buildStaticReferences(resource string, fixtures []Named) []object {
	references := make([]object, len(fixtures))
	for index, fixture := range fixtures {
		references[index] = r.buildReference(namespaceStatic, resource, fixture.ID, fixture.Name)
	}
	return references
}
