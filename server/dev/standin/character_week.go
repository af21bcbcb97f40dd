package standin

import (
	"slices"

	"ninefold/server/internal/game"
)

// listedAccountRegions are the regions in which the spec account and the rich account have characters.
var listedAccountRegions = []game.Region{game.RegionUS, game.RegionEU}

// PlayCurrentWeek gives this week's activity to each character of the listed accounts that has not logged out since
// the reset. Moving the Clock does not call it, so that a test can show a week without activity.
func (s *Server) PlayCurrentWeek() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state := s.getCharacters()
	for _, region := range listedAccountRegions {
		builder := s.newRosterBuilder(region)
		isPast := func(character *Character) bool { return character.LastLogoutAt.Before(builder.weekStart) }
		for _, planned := range slices.Concat(builder.buildSpecRoster(), builder.buildRichRoster()) {
			if character := state.byID[planned.FormatID()]; character != nil && isPast(character) && !isPast(&planned) {
				character.play(builder.getWeekSession(planned), builder.now)
			}
		}
	}
}

// getWeekSession returns what character has played since the reset.
func (b rosterBuilder) getWeekSession(character Character) Session {
	return Session{
		Kills:  slices.DeleteFunc(character.Kills, func(kill Kill) bool { return kill.At.Before(b.weekStart) }),
		Runs:   slices.DeleteFunc(character.Runs, func(run Run) bool { return run.At.Before(b.weekStart) }),
		Delves: slices.DeleteFunc(character.Delves, func(delve Delve) bool { return delve.At.Before(b.weekStart) }),
		Quests: character.Quests,
	}
}
