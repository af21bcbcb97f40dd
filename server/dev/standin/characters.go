package standin

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"ninefold/server/internal/game"
)

// firstCharacterID is the publisher id of the first character that is added without one.
const firstCharacterID = 200_000_001

type characterState struct {
	// defaults creates the listed accounts on first use, so that a test can set the clock before.
	defaults   sync.Once
	addedCount int64
	byAccount  map[int64][]*Character
	// byID is keyed by Character.FormatID.
	byID map[string]*Character
}

// characterHandler returns the body of one resource of a character, or nil for 404.
type characterHandler func(r *apiRequest, character *Character) any

// AddCharacters adds characters to any account. Region defaults to US, Line to the current game, RealmSlug to the
// first realm, ClassID to Warrior, RaceID to Human, and LastLogoutAt to now.
func (s *Server) AddCharacters(accountID int64, characters ...Character) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.getCharacters().add(accountID, characters, s.Clock.Now())
}

// UpdateCharacter calls update with the character whose Character.FormatID is id, and panics if there is none.
// Setting Name renames the character. A change to its documents shows only with a new LastLogoutAt.
func (s *Server) UpdateCharacter(id string, update func(*Character)) {
	if err := s.updateCharacter(id, update); err != nil {
		panic(err)
	}
}

// LogOut publishes what the character has played.
func (s *Server) LogOut(id string) {
	s.UpdateCharacter(id, func(character *Character) { character.logOut(s.Clock.Now()) })
}

// Session is what a character plays between two logouts. An activity without a time happens now.
type Session struct {
	Kills  []Kill
	Runs   []Run
	Delves []Delve
	Quests []Quest
}

// Play adds the activities of session to the character, and logs it out.
func (s *Server) Play(id string, session Session) {
	s.UpdateCharacter(id, func(character *Character) { character.play(session, s.Clock.Now()) })
}

// TransferCharacter moves the character to another realm, where it has a new publisher id.
func (s *Server) TransferCharacter(id, realmSlug string) {
	s.UpdateCharacter(id, func(character *Character) {
		character.RealmSlug, character.ID = realmSlug, s.characters.allocateID()
	})
}

// RemoveCharacter deletes the character, also from its account's roster.
func (s *Server) RemoveCharacter(id string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state := s.getCharacters()
	for accountID, characters := range state.byAccount {
		state.byAccount[accountID] = slices.DeleteFunc(characters, func(c *Character) bool { return c.FormatID() == id })
	}
	delete(state.byID, id)
}

// handleCharacter registers the resource at suffix, such as "/equipment", for the characters of line. The handler is
// called only for a character that has this resource.
func (s *Server) handleCharacter(line game.Line, suffix string, handler characterHandler) {
	space, pattern := namespaceProfile, "/profile/wow/character/{realm}/{name}"
	if line == game.LineForever {
		space, pattern = namespaceForeverProfile, "/profile/wow/character/{name}"
	}
	s.handle(space, pattern+suffix, func(r *apiRequest) any {
		id := strings.Join([]string{string(r.region), cmp.Or(r.getParameter("realm"), "forever"), r.getParameter("name")}, "-")
		character := s.getCharacters().byID[id]
		if character == nil || !character.hasResource(suffix) {
			return nil
		}
		body := handler(r, character)
		if body == nil {
			return nil
		}
		if document, isObject := body.(object); isObject {
			document["_links"] = object{"self": r.buildLink(r.namespace, "%s", character.getPath()+suffix)}
		}
		return modifiedBody{lastModified: character.LastLogoutAt, body: body}
	})
}

func (s *Server) registerCharacterRoutes() {
	s.handle(namespaceProfile, "/profile/user/wow", s.serveRoster)
	s.handle(namespaceForeverProfile, "/profile/user/wow", s.serveRoster)
	for _, line := range []game.Line{game.LineRetail, game.LineForever} {
		s.handleCharacter(line, "", serveCharacterSummary)
		s.handleCharacter(line, "/status", serveCharacterStatus)
		s.handleCharacter(line, "/character-media", s.serveCharacterMedia)
	}
	s.handleCharacter(game.LineRetail, "/mythic-keystone-profile", s.serveKeystoneProfile)
	s.handleCharacter(game.LineRetail, "/mythic-keystone-profile/season/{season}", s.serveKeystoneSeason)
	s.handleCharacter(game.LineRetail, "/encounters/raids", serveRaidEncounters)
	s.handleCharacter(game.LineRetail, "/encounters/dungeons", serveDungeonEncounters)
	s.handleCharacter(game.LineRetail, "/achievements/statistics", serveAchievementStatistics)
	s.handleCharacter(game.LineRetail, "/quests/completed", s.serveCompletedQuests)
	s.registerCharacterControls()
}

func (s *Server) registerCharacterControls() {
	HandleControl(s, "/characters/add", func(input struct {
		AccountID  int64
		Characters []Character
	}) (any, error) {
		s.AddCharacters(input.AccountID, input.Characters...)
		return nil, nil
	})
	HandleControl(s, "/characters/play", func(input struct {
		ID string
		Session
	}) (any, error) {
		return nil, s.updateCharacter(input.ID, func(c *Character) { c.play(input.Session, s.Clock.Now()) })
	})
	HandleControl(s, "/characters/missing", func(input struct {
		ID        string
		Resources []string
	}) (any, error) {
		return nil, s.updateCharacter(input.ID, func(c *Character) {
			c.IsMissing, c.MissingResources = len(input.Resources) == 0, input.Resources
		})
	})
}

// getCharacters returns the character fixtures. The caller holds the mutex.
func (s *Server) getCharacters() *characterState {
	state := &s.characters
	state.defaults.Do(func() {
		state.byAccount, state.byID = map[int64][]*Character{}, map[string]*Character{}
		now := s.Clock.Now()
		for _, region := range listedAccountRegions {
			builder := s.newRosterBuilder(region)
			state.add(SpecAccountID, builder.buildSpecRoster(), now)
			state.add(RichAccountID, builder.buildRichRoster(), now)
		}
	})
	return state
}

func (s *Server) updateCharacter(id string, update func(*Character)) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state := s.getCharacters()
	character := state.byID[id]
	if character == nil {
		return fmt.Errorf("the stand-in has no character %q", id)
	}
	update(character)
	delete(state.byID, id)
	state.byID[character.FormatID()] = character
	return nil
}

func (state *characterState) add(accountID int64, characters []Character, now time.Time) {
	for _, character := range characters {
		character.ID = cmp.Or(character.ID, state.allocateID())
		character.Region = cmp.Or(character.Region, game.RegionUS)
		character.Line = cmp.Or(character.Line, game.LineRetail)
		character.ClassID = cmp.Or(character.ClassID, Classes[0].ID)
		character.RaceID = cmp.Or(character.RaceID, races[0].ID)
		character.LastLogoutAt = cmp.Or(character.LastLogoutAt, now)
		if character.Line == game.LineRetail {
			character.RealmSlug = cmp.Or(character.RealmSlug, Realms[0].Slug)
		}
		state.byAccount[accountID] = append(state.byAccount[accountID], &character)
		state.byID[character.FormatID()] = &character
	}
}

func (state *characterState) allocateID() int64 {
	state.addedCount++
	return firstCharacterID + state.addedCount - 1
}

func (c *Character) play(session Session, now time.Time) {
	for _, kill := range session.Kills {
		kill.At = cmp.Or(kill.At, now)
		c.Kills = append(c.Kills, kill)
	}
	for _, run := range session.Runs {
		run.At = cmp.Or(run.At, now)
		c.Runs = append(c.Runs, run)
	}
	for _, delve := range session.Delves {
		delve.At = cmp.Or(delve.At, now)
		c.Delves = append(c.Delves, delve)
	}
	for _, quest := range session.Quests {
		quest.At = cmp.Or(quest.At, now)
		c.Quests = append(c.Quests, quest)
	}
	c.logOut(now)
}

// logOut always changes the timestamp, also under a frozen clock.
func (c *Character) logOut(now time.Time) {
	if now.UnixMilli() == c.LastLogoutAt.UnixMilli() {
		now = now.Add(time.Millisecond)
	}
	c.LastLogoutAt = now
}
