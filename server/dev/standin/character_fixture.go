package standin

import (
	"net/url"
	"slices"
	"strings"
	"time"

	"ninefold/server/internal/game"
)

// MaxLevel is the current game's level cap in the embedded season data.
const MaxLevel = 90

// Realm is a realm of the current game. Every region has the same ones.
type Realm struct {
	Named
	Slug string
}

// Character is a character at the publisher. Its documents show only what happened up to LastLogoutAt.
type Character struct {
	// ID is the publisher's id. AddCharacters assigns one when it is 0.
	ID     int64
	Region game.Region
	Line   game.Line
	Name   string
	// Surname and RulesetID apply to Forever, and RealmSlug to the current game.
	Surname   string
	RulesetID int
	RealmSlug string
	Level     int
	ClassID   int
	// SpecID is a specialization of the current game, or 0 for none.
	SpecID int
	RaceID int
	Guild  string
	// ItemLevel is the average of the equipped items. A Forever summary omits it.
	ItemLevel    int
	LastLogoutAt time.Time

	Kills  []Kill
	Runs   []Run
	Delves []Delve
	Quests []Quest
	// Rating replaces the sum of the best runs' scores unless it is 0.
	Rating float64

	// IsMissing makes every resource answer 404 while the account's roster still lists the character.
	IsMissing bool
	// MissingResources lists the resources that answer 404, such as "/equipment".
	MissingResources []string
	// IsInvalid makes /status answer is_valid: false.
	IsInvalid bool
}

// Kill is a raid boss kill. Its raid and boss need not be in Raids.
type Kill struct {
	RaidID     int
	BossID     int
	Difficulty string
	At         time.Time
}

// Run is a completed dungeon of Dungeons.
type Run struct {
	DungeonID int
	// KeyLevel is 0 for a run without a keystone, which is Mythic unless IsHeroic.
	KeyLevel   int
	IsHeroic   bool
	IsOverTime bool
	At         time.Time
}

// Delve is a completed delve of a tier from 1 to 11.
type Delve struct {
	Tier int
	At   time.Time
}

// Quest is a completed weekly quest. The reset clears it.
type Quest struct {
	ID int
	At time.Time
}

type race struct {
	Named
	isHorde bool
}

// Realms include names whose slugs cannot be derived from them.
var Realms = []Realm{
	{newNamed(1403, "Draenor", "Draenor", "드레노어"), "draenor"},
	{newNamed(3391, "Silvermoon", "Silbermond", "실버문"), "silvermoon"},
	{newNamed(3702, "Argent Dawn", "Argentumdämmerung", "은빛 여명회"), "argent-dawn"},
	{newNamed(1084, "Tarren Mill", "Tarrens Mühle", "타렌 밀농장"), "tarren-mill"},
	{newNamed(1303, "Aggra (Português)", "Aggra (Português)", "아그라"), "aggra-português"},
	{newNamed(1396, "Azjol-Nerub", "Azjol-Nerub", "아졸네룹"), "azjolnerub"},
	{newNamed(3693, "Kel'Thuzad", "Kel'Thuzad", "켈투자드"), "kelthuzad"},
}

var races = []race{
	{newNamed(1, "Human", "Mensch", "인간"), false},
	{newNamed(2, "Orc", "Orc", "오크"), true},
	{newNamed(3, "Dwarf", "Zwerg", "드워프"), false},
	{newNamed(4, "Night Elf", "Nachtelf", "나이트 엘프"), false},
	{newNamed(5, "Undead", "Untoter", "언데드"), true},
	{newNamed(6, "Tauren", "Tauren", "타우렌"), true},
	{newNamed(8, "Troll", "Troll", "트롤"), true},
	{newNamed(10, "Blood Elf", "Blutelf", "블러드 엘프"), true},
	{newNamed(52, "Dracthyr", "Dracthyr", "드랙티르"), false},
}

var characterRulesets = []Named{
	newNamed(1, "PvP", "PvP", "전쟁"), newNamed(2, "Normal", "Normal", "일반"),
	newNamed(3, "Roleplay", "Rollenspiel", "롤플레잉"),
}

// FormatID returns the id under which our server lists the character.
func (c *Character) FormatID() string {
	if c.Line == game.LineForever {
		return string(c.Region) + "-forever-" + c.getNameSlug()
	}
	return string(c.Region) + "-" + c.RealmSlug + "-" + c.getNameSlug()
}

func (c *Character) getNameSlug() string {
	if c.Line == game.LineForever {
		return strings.ToLower(c.Name + "-" + c.Surname)
	}
	return strings.ToLower(c.Name)
}

// getPath returns the percent-encoded path of the summary.
func (c *Character) getPath() string {
	path := "/profile/wow/character/"
	if c.Line == game.LineRetail {
		path += url.PathEscape(c.RealmSlug) + "/"
	}
	return path + url.PathEscape(c.getNameSlug())
}

func (c *Character) getNamespace() namespace {
	if c.Line == game.LineForever {
		return namespaceForeverProfile
	}
	return namespaceProfile
}

// getRealm invents a realm for a slug that is not in Realms.
func (c *Character) getRealm() Realm {
	if index := slices.IndexFunc(Realms, func(realm Realm) bool { return realm.Slug == c.RealmSlug }); index >= 0 {
		return Realms[index]
	}
	return Realm{Named{ID: hashSeed(c.RealmSlug) % 10000, Name: Text{English: c.RealmSlug}}, c.RealmSlug}
}

// hasResource reports whether the resource at suffix exists. The publisher creates a profile at level 10.
func (c *Character) hasResource(suffix string) bool {
	return c.Level >= 10 && !c.IsMissing && !slices.Contains(c.MissingResources, suffix)
}

// isPublished reports whether a logout has followed instant.
func (c *Character) isPublished(instant time.Time) bool {
	return !instant.After(c.LastLogoutAt)
}
