package standin

import "time"

// Named is a fixture with an id and a name.
type Named struct {
	ID   int
	Name Text
}

// Class is a playable class of the current game.
type Class struct {
	Named
	Specs []Named
}

// Raid is a journal instance of the season.
type Raid struct {
	Named
	Bosses []Named
}

// Dungeon is a keystone dungeon of the season. LastBoss is the encounter that the profile counts.
type Dungeon struct {
	Named
	InstanceID int
	LastBoss   Named
	TimeLimit  time.Duration
}

type affixFixture struct {
	Named
	description             Text
	startingLevel, maxLevel int
	glyph                   string
}

func newNamed(id int, english, german, korean string) Named {
	return Named{ID: id, Name: newText(english, german, korean)}
}

// Classes are the current game's 13 classes and 40 specializations.
var Classes = []Class{
	{newNamed(1, "Warrior", "Krieger", "전사"), []Named{
		newNamed(71, "Arms", "Waffen", "무기"), newNamed(72, "Fury", "Furor", "분노"),
		newNamed(73, "Protection", "Schutz", "방어")}},
	{newNamed(2, "Paladin", "Paladin", "성기사"), []Named{
		newNamed(65, "Holy", "Heilig", "신성"), newNamed(66, "Protection", "Schutz", "보호"),
		newNamed(70, "Retribution", "Vergeltung", "징벌")}},
	{newNamed(3, "Hunter", "Jäger", "사냥꾼"), []Named{
		newNamed(253, "Beast Mastery", "Tierherrschaft", "야수"), newNamed(254, "Marksmanship", "Treffsicherheit", "사격"),
		newNamed(255, "Survival", "Überleben", "생존")}},
	{newNamed(4, "Rogue", "Schurke", "도적"), []Named{
		newNamed(259, "Assassination", "Meucheln", "암살"), newNamed(260, "Outlaw", "Gesetzlosigkeit", "무법"),
		newNamed(261, "Subtlety", "Täuschung", "잠행")}},
	{newNamed(5, "Priest", "Priester", "사제"), []Named{
		newNamed(256, "Discipline", "Disziplin", "수양"), newNamed(257, "Holy", "Heilig", "신성"),
		newNamed(258, "Shadow", "Schatten", "암흑")}},
	{newNamed(6, "Death Knight", "Todesritter", "죽음의 기사"), []Named{
		newNamed(250, "Blood", "Blut", "혈기"), newNamed(251, "Frost", "Frost", "냉기"),
		newNamed(252, "Unholy", "Unheilig", "부정")}},
	{newNamed(7, "Shaman", "Schamane", "주술사"), []Named{
		newNamed(262, "Elemental", "Elementar", "정기"), newNamed(263, "Enhancement", "Verstärkung", "고양"),
		newNamed(264, "Restoration", "Wiederherstellung", "복원")}},
	{newNamed(8, "Mage", "Magier", "마법사"), []Named{
		newNamed(62, "Arcane", "Arkan", "비전"), newNamed(63, "Fire", "Feuer", "화염"),
		newNamed(64, "Frost", "Frost", "냉기")}},
	{newNamed(9, "Warlock", "Hexenmeister", "흑마법사"), []Named{
		newNamed(265, "Affliction", "Gebrechen", "고통"), newNamed(266, "Demonology", "Dämonologie", "악마"),
		newNamed(267, "Destruction", "Zerstörung", "파괴")}},
	{newNamed(10, "Monk", "Mönch", "수도사"), []Named{
		newNamed(268, "Brewmaster", "Braumeister", "양조"), newNamed(269, "Windwalker", "Windläufer", "풍운"),
		newNamed(270, "Mistweaver", "Nebelwirker", "운무")}},
	{newNamed(11, "Druid", "Druide", "드루이드"), []Named{
		newNamed(102, "Balance", "Gleichgewicht", "조화"), newNamed(103, "Feral", "Wildheit", "야성"),
		newNamed(104, "Guardian", "Wächter", "수호"), newNamed(105, "Restoration", "Wiederherstellung", "회복")}},
	{newNamed(12, "Demon Hunter", "Dämonenjäger", "악마사냥꾼"), []Named{
		newNamed(577, "Havoc", "Verwüstung", "파멸"), newNamed(581, "Vengeance", "Rachsucht", "복수"),
		newNamed(1480, "Devourer", "Verschlinger", "포식")}},
	{newNamed(13, "Evoker", "Rufer", "기원사"), []Named{
		newNamed(1467, "Devastation", "Verheerung", "황폐"), newNamed(1468, "Preservation", "Bewahrung", "보존"),
		newNamed(1473, "Augmentation", "Augmentation", "증강")}},
}

// Raids have the ids of the embedded season data, and invented bosses.
var Raids = []Raid{
	{newNamed(1320, "The Venomous Abyss", "Der Giftige Abgrund", "맹독 심연"), []Named{
		newNamed(2888, "Warden Sessrik", "Aufseher Sessrik", "감시자 세스리크"),
		newNamed(2874, "The Coiled Twins", "Die Gewundenen Zwillinge", "똬리 쌍둥이"),
		newNamed(2894, "Broodmother Ixxa", "Brutmutter Ixxa", "여왕 익사"),
		newNamed(2882, "Blightmaw", "Seuchenschlund", "역병아귀"),
		newNamed(2871, "Council of Fangs", "Rat der Fangzähne", "송곳니 의회"),
		newNamed(2887, "The Drowned Colossus", "Der Ertrunkene Koloss", "가라앉은 거신"),
		newNamed(2883, "High Priestess Zhal", "Hohepriesterin Zhal", "대여사제 잘"),
		newNamed(2895, "Vashara, the Last Venom", "Vashara, das Letzte Gift", "최후의 맹독 바샤라")}},
	{newNamed(1317, "The Tidebound Grotto", "Die Gezeitengebundene Grotte", "조수결속 동굴"), []Named{
		newNamed(2849, "Tidecaller Nerissa", "Gezeitenruferin Nerissa", "파도소환사 네리사")}},
	{newNamed(1324, "The Unbinding of Kith'ix", "Die Entfesselung von Kith'ix", "키틱스의 해방"), []Named{
		newNamed(2896, "Kith'ix", "Kith'ix", "키틱스")}},
}

// Dungeons have the ids of the embedded season data, paired arbitrarily, and invented names.
var Dungeons = []Dungeon{
	{newNamed(249, "Gilded Tombs", "Die Vergoldeten Grabkammern", "황금 무덤"), 1041,
		newNamed(9001, "The First King", "Der Erste König", "최초의 왕"), 33 * time.Minute},
	{newNamed(250, "Serpent Temple", "Tempel der Schlange", "뱀의 사원"), 1030,
		newNamed(9002, "Storm Avatar", "Sturmavatar", "폭풍의 화신"), 32 * time.Minute},
	{newNamed(399, "Ember Pools", "Die Glutbecken", "잿불 웅덩이"), 1202,
		newNamed(9003, "Flamegullet", "Flammenrachen", "화염목청"), 28 * time.Minute},
	{newNamed(584, "Sunblind Vale", "Das Sonnenblinde Tal", "눈부신 골짜기"), 1309,
		newNamed(9004, "Elder Thornroot", "Ältester Dornwurzel", "장로 가시뿌리"), 31 * time.Minute},
	{newNamed(585, "Starscar Arena", "Sternennarbenarena", "별흉터 투기장"), 1313,
		newNamed(9005, "Champion Vorn", "Champion Vorn", "용사 보른"), 30 * time.Minute},
	{newNamed(586, "Den of the Great Bear", "Höhle des Großen Bären", "큰곰의 소굴"), 1311,
		newNamed(9006, "The Great Bear", "Der Große Bär", "큰곰"), 32 * time.Minute},
	{newNamed(587, "Cutthroat Alley", "Halsabschneidergasse", "칼잡이 골목"), 1304,
		newNamed(9007, "Madam Felwick", "Madame Teufelsdocht", "마담 지옥심지"), 34 * time.Minute},
	{newNamed(588, "Altar of Scales", "Altar der Schuppen", "비늘의 제단"), 1322,
		newNamed(9008, "Ritualist Zaan", "Ritualist Zaan", "의식술사 잔"), 30 * time.Minute},
}

var affixFixtures = []affixFixture{
	// The publisher's affix index has a null name for this id.
	{Named{165, Text{English: "Lindormi's Guidance", IsUntranslated: true}}, newText(
		"Some enemies are marked and weakened. Defeating them fills the enemy forces bar.",
		"Einige Gegner sind markiert und geschwächt. Sie zu besiegen füllt die Leiste der feindlichen Streitkräfte.",
		"일부 적이 표시되고 약해집니다. 이들을 처치하면 적 병력 수치가 채워집니다."), 2, 4, "compass"},
	{newNamed(158, "Voidbound", "Leerengebunden", "공허결속"), newText(
		"An emissary of the void appears in combat and strengthens nearby enemies until it is defeated.",
		"Im Kampf erscheint ein Gesandter der Leere und stärkt Gegner in der Nähe, bis er besiegt ist.",
		"전투 중 공허의 사절이 나타나 처치될 때까지 주위의 적을 강화합니다."), 5, 11, "octopus"},
	{newNamed(9, "Tyrannical", "Tyrannisch", "폭군"), newText(
		"Bosses are tougher and hit harder.", "Bosse sind zäher und schlagen härter zu.",
		"우두머리의 생명력과 공격력이 증가합니다."), 7, 0, "crowned-skull"},
	{newNamed(10, "Fortified", "Verstärkt", "경화"), newText(
		"Enemies other than bosses are tougher and hit harder.",
		"Gegner, die keine Bosse sind, sind zäher und schlagen härter zu.",
		"우두머리가 아닌 적의 생명력과 공격력이 증가합니다."), 10, 0, "castle"},
	{newNamed(147, "Guile", "List", "기만"), newText(
		"Each death takes 15 seconds off the timer.", "Jeder Tod zieht 15 Sekunden von der Zeit ab.",
		"죽을 때마다 남은 시간이 15초 줄어듭니다."), 12, 0, "hourglass"},
}

// findFixture returns the element of fixtures with id.
func findFixture[T interface{ getID() int }](fixtures []T, id int) (fixture T, isFound bool) {
	for _, candidate := range fixtures {
		if candidate.getID() == id {
			return candidate, true
		}
	}
	return fixture, false
}

func (n Named) getID() int {
	return n.ID
}
