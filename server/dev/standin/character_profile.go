package standin

import (
	"net/http"

	"ninefold/server/internal/game"
)

var portraitGlyphsByClass = map[int]string{
	1: "viking-head", 2: "visored-helm", 3: "woman-elf-face", 4: "hooded-assassin", 5: "cowled", 6: "overlord-helm",
	7: "orc-head", 8: "wizard-face", 9: "warlock-hood", 10: "monk-face", 11: "bear-face", 12: "daemon-skull",
	13: "dragon-head",
}

func (s *Server) serveRoster(r *apiRequest) any {
	if r.accountID == 0 {
		return errorStatus(http.StatusForbidden)
	}
	var entries []object
	for _, character := range s.getCharacters().byAccount[r.accountID] {
		if character.Region == r.region && character.getNamespace() == r.namespace {
			entry := buildCharacterIdentity(r, character, "playable_class", "playable_race")
			entry["character"] = r.buildLink(r.namespace, "%s", character.getPath())
			entries = append(entries, entry)
		}
	}
	if len(entries) == 0 {
		return nil
	}
	return object{"id": r.accountID, "wow_accounts": []object{{"id": r.accountID, "characters": entries}}}
}

func serveCharacterSummary(r *apiRequest, character *Character) any {
	summary := buildCharacterIdentity(r, character, "character_class", "race")
	summary["last_login_timestamp"] = character.LastLogoutAt.UnixMilli()
	if character.Guild != "" {
		summary["guild"] = object{"id": hashSeed(character.Guild), "name": character.Guild}
	}
	if character.Line == game.LineForever {
		ruleset, _ := findFixture(characterRulesets, character.RulesetID)
		summary["ruleset"] = r.buildReference(namespaceForeverDynamic, "ruleset", ruleset.ID, ruleset.Name)
		return summary
	}
	summary["average_item_level"], summary["equipped_item_level"] = character.ItemLevel+1, character.ItemLevel
	class, _ := findFixture(Classes, character.ClassID)
	if spec, hasSpec := findFixture(class.Specs, character.SpecID); hasSpec {
		summary["active_spec"] = r.buildReference(namespaceStatic, "playable-specialization", spec.ID, spec.Name)
	}
	return summary
}

func serveCharacterStatus(_ *apiRequest, character *Character) any {
	return object{"id": character.ID, "is_valid": !character.IsInvalid}
}

func (s *Server) serveCharacterMedia(_ *apiRequest, character *Character) any {
	url := s.buildPictureURL(portraitGlyphsByClass[character.ClassID], character.ID)
	return object{"assets": []object{{"key": "avatar", "value": url}, {"key": "main-raw", "value": url}}}
}

// buildCharacterIdentity returns the fields that a roster entry and a summary share, apart from two field names.
func buildCharacterIdentity(r *apiRequest, character *Character, classField, raceField string) object {
	class, _ := findFixture(Classes, character.ClassID)
	race, _ := findFixture(races, character.RaceID)
	identity := object{
		"id": character.ID, "name": character.Name, "level": character.Level,
		classField: r.buildReference(namespaceStatic, "playable-class", character.ClassID, class.Name),
		raceField:  r.buildReference(namespaceStatic, "playable-race", character.RaceID, race.Name),
		"faction":  r.buildEnum("ALLIANCE", newText("Alliance", "Allianz", "얼라이언스")),
	}
	if race.isHorde {
		identity["faction"] = r.buildEnum("HORDE", newText("Horde", "Horde", "호드"))
	}
	if character.Line == game.LineForever {
		identity["surname"] = character.Surname
		return identity
	}
	realm := character.getRealm()
	reference := r.buildReference(namespaceDynamic, "realm", realm.ID, realm.Name)
	reference["slug"] = realm.Slug
	identity["realm"] = reference
	return identity
}
