package standin

// foreverVeteranLevel separates the fixtures with a PvP record from those without.
const foreverVeteranLevel = 40

type professionFixture struct {
	Named
	// skillAtCap is the skill of a level 60 character.
	skillAtCap int
}

var (
	primaryProfessions = []professionFixture{
		{newNamed(165, "Leatherworking", "Lederverarbeitung", "가죽세공"), 287},
		{newNamed(393, "Skinning", "Kürschnerei", "무두질"), 300},
	}
	secondaryProfessions = []professionFixture{
		{newNamed(185, "Cooking", "Kochkunst", "요리"), 209},
		{newNamed(356, "Fishing", "Angeln", "낚시"), 43},
		{newNamed(129, "First Aid", "Erste Hilfe", "응급치료"), 260},
	}
)

// serveProfessions puts the skill of a secondary profession in its own fields, and that of a primary one in a tier.
func serveProfessions(r *apiRequest, character *Character) any {
	const skillPerTrainerRank = 75
	buildSkill := func(profession professionFixture) object {
		skill := max(1, profession.skillAtCap*character.Level/60)
		return object{
			"skill_points": skill, "max_skill_points": (skill + skillPerTrainerRank - 1) / skillPerTrainerRank * skillPerTrainerRank,
			"known_recipes": make([]struct{}, skill/(3+profession.ID/100*4)),
		}
	}
	var primaries, secondaries []object
	for _, profession := range primaryProfessions {
		primaries = append(primaries, object{
			"profession": r.buildReference(namespaceForeverStatic, "profession", profession.ID, profession.Name),
			"tiers":      []object{buildSkill(profession)},
		})
	}
	for _, profession := range secondaryProfessions {
		entry := buildSkill(profession)
		entry["profession"] = r.buildReference(namespaceForeverStatic, "profession", profession.ID, profession.Name)
		secondaries = append(secondaries, entry)
	}
	return object{"primaries": primaries, "secondaries": secondaries}
}

var battlegroundFixtures = []struct {
	Named
	won, lost int
}{
	{newNamed(489, "Warsong Gulch", "Kriegshymnenschlucht", "전쟁노래 협곡"), 41, 23},
	{newNamed(529, "Arathi Basin", "Arathibecken", "아라시 분지"), 18, 20},
	{newNamed(30, "Alterac Valley", "Alteractal", "알터랙 계곡"), 9, 3},
}

func servePvPSummary(r *apiRequest, character *Character) any {
	if character.Level < foreverVeteranLevel {
		return object{"honorable_kills": 0, "pvp_rank": 0}
	}
	var statistics []object
	for _, battleground := range battlegroundFixtures {
		statistics = append(statistics, object{
			"world_map": object{"id": battleground.ID, "name": r.localize(battleground.Name)},
			"match_statistics": object{
				"played": battleground.won + battleground.lost, "won": battleground.won, "lost": battleground.lost,
			},
		})
	}
	return object{"honorable_kills": 2318, "pvp_rank": 6, "pvp_map_statistics": statistics}
}

// standingFixtures is indexed by tier. Exalted has a max of 0, which the publisher may send.
var standingFixtures = []struct {
	name          Text
	start, length int
}{
	{newText("Hated", "Hasserfüllt", "매우 적대적"), -42000, 36000},
	{newText("Hostile", "Feindselig", "적대적"), -6000, 3000},
	{newText("Unfriendly", "Unfreundlich", "약간 적대적"), -3000, 3000},
	{newText("Neutral", "Neutral", "중립적"), 0, 3000},
	{newText("Friendly", "Freundlich", "약간 우호적"), 3000, 6000},
	{newText("Honored", "Wohlwollend", "우호적"), 9000, 12000},
	{newText("Revered", "Respektvoll", "매우 우호적"), 21000, 21000},
	{newText("Exalted", "Ehrfürchtig", "확고한 동맹"), 42000, 0},
}

var reputationFixtures = []struct {
	Named
	tier, value int
}{
	{newNamed(21, "Booty Bay", "Beutebucht", "무법항"), 3, 1210},
	{newNamed(529, "Argent Dawn", "Argentumdämmerung", "은빛 여명회"), 6, 14250},
	{newNamed(87, "Bloodsail Buccaneers", "Blutsegelbukaniere", "붉은해적단"), 0, 29500},
	{newNamed(609, "Cenarion Circle", "Zirkel des Cenarius", "세나리온 의회"), 5, 8420},
	{newNamed(577, "Everlook", "Ewige Warte", "눈망루 마을"), 7, 0},
	{newNamed(369, "Gadgetzan", "Gadgetzan", "가젯잔"), 6, 6100},
	{newNamed(749, "Hydraxian Waterlords", "Hydraxianer", "히드락시안 물의 군주"), 5, 2050},
	{newNamed(59, "Thorium Brotherhood", "Thoriumbruderschaft", "토륨 대장조합"), 4, 4400},
	{newNamed(576, "Timbermaw Hold", "Holzschlundfeste", "나무구렁 요새"), 2, 2300},
}

func serveReputations(r *apiRequest, _ *Character) any {
	var reputations []object
	for _, reputation := range reputationFixtures {
		standing := standingFixtures[reputation.tier]
		reputations = append(reputations, object{
			"faction": r.buildReference(namespaceForeverStatic, "reputation-faction", reputation.ID, reputation.Name),
			"standing": object{
				"name": r.localize(standing.name), "tier": reputation.tier,
				"value": reputation.value, "max": standing.length, "raw": standing.start + reputation.value,
			},
		})
	}
	return object{"reputations": reputations}
}
