package talentfixture

import (
	"fmt"
	"strings"

	"ninefold/server/internal/game"
)

// vocabulary composes invented talent text in one language.
type vocabulary struct {
	// nameFormat takes a qualifier and a noun. Both lists are comma-separated and have wordCount entries.
	nameFormat, qualifiers, nouns string
	// apexFormat takes a name. The description formats take a name and two numbers.
	apexFormat, activeFormat, passiveFormat string
	passive, instant, cooldownFormat        string
}

const wordCount = 14

var vocabularies = map[string]vocabulary{
	"en": {
		"%[1]s %[2]s",
		"Searing,Falling,Ancient,Restless,Gilded,Silent,Surging,Unbroken,Twilight,Savage,Radiant,Hollow,Runic,Tempered",
		"Star,Ward,Fury,Echo,Oath,Strike,Spirit,Gale,Ember,Resolve,Brand,Veil,Tide,Focus",
		"Ascendant %s",
		"Unleashes %s, dealing %d damage split between enemies within %d yards.\r\n\r\nUsable while moving.",
		"Your critical strikes can trigger %s, dealing %d damage and increasing your Haste by %d%% for 8 sec.",
		"Passive", "Instant", "%d sec cooldown",
	},
	"de": {
		"%[2]s %[1]s",
		"der Glut,des Himmels,der Ahnen,der Rastlosigkeit,des Goldes,der Stille,der Brandung,der Unbeugsamkeit," +
			"des Zwielichts,der Wildnis,des Lichts,der Leere,der Runen,des Stahls",
		"Stern,Schutzzauber,Furor,Widerhall,Schwur,Schlag,Geist,Sturmbö,Funke,Entschlossenheit,Brandmal,Schleier,Flut,Fokus",
		"Vollendung: %s",
		"Entfesselt '%s' und verursacht %d Schaden, aufgeteilt auf alle Gegner innerhalb von %d Metern.\r\n\r\n" +
			"Kann in Bewegung eingesetzt werden.",
		"Eure kritischen Treffer können '%s' auslösen, was %d Schaden verursacht und Euer Tempo 8 Sek. lang um %d%% erhöht.",
		"Passiv", "Sofort", "%d Sek. Abklingzeit",
	},
	"fr": {
		"%[2]s %[1]s",
		"de braise,du ciel,des anciens,sans repos,d’or,du silence,des flots,d’airain,du crépuscule,des bois,de lumière," +
			"du vide,des runes,d’acier",
		"Étoile,Garde,Fureur,Écho,Serment,Frappe,Esprit,Rafale,Étincelle,Résolution,Marque,Voile,Marée,Focalisation",
		"Apogée : %s",
		"Libère %s et inflige %d points de dégâts répartis entre les ennemis à moins de %d mètres.",
		"Vos coups critiques peuvent déclencher %s, qui inflige %d points de dégâts et augmente votre hâte de %d %%.",
		"Passif", "Instantané", "%d s de recharge",
	},
	"es": {
		"%[2]s %[1]s",
		"de brasas,del cielo,ancestral,sin descanso,de oro,del silencio,de las olas,inquebrantable,crepuscular,salvaje," +
			"radiante,del vacío,de runas,de acero",
		"Estrella,Resguardo,Furia,Eco,Juramento,Golpe,Espíritu,Vendaval,Chispa,Resolución,Marca,Velo,Marea,Enfoque",
		"Apogeo: %s",
		"Desata %s e inflige %d p. de daño repartido entre los enemigos en un radio de %d m.",
		"Tus golpes críticos pueden activar %s, que inflige %d p. de daño y aumenta tu celeridad un %d%%.",
		"Pasivo", "Instantáneo", "%d s de reutilización",
	},
	"it": {
		"%[2]s %[1]s",
		"di Brace,del Cielo,Ancestrale,Senza Tregua,d'Oro,del Silenzio,delle Onde,Indomabile,del Crepuscolo,Feroce," +
			"Radiante,del Vuoto,delle Rune,d'Acciaio",
		"Stella,Sigillo,Furia,Eco,Giuramento,Assalto,Spirito,Burrasca,Scintilla,Fermezza,Marchio,Velo,Marea,Focus",
		"Apice: %s",
		"Scatena %s, infliggendo %d danni suddivisi tra i nemici entro %d m.",
		"I tuoi colpi critici possono attivare %s, che infligge %d danni e aumenta la Celerità del %d%%.",
		"Passivo", "Istantaneo", "%d s di recupero",
	},
	"pt": {
		"%[2]s %[1]s",
		"de Brasas,do Céu,Ancestral,Sem Descanso,de Ouro,do Silêncio,das Ondas,Inabalável,do Crepúsculo,Selvagem," +
			"Radiante,do Vazio,das Runas,de Aço",
		"Estrela,Proteção,Fúria,Eco,Juramento,Golpe,Espírito,Vendaval,Centelha,Determinação,Marca,Véu,Maré,Foco",
		"Ápice: %s",
		"Libera %s, causando %d de dano dividido entre os inimigos em um raio de %d m.",
		"Seus acertos críticos podem ativar %s, causando %d de dano e aumentando sua Aceleração em %d%%.",
		"Passivo", "Instantâneo", "%d s de recarga",
	},
	"ru": {
		"%[2]s %[1]s",
		"пламени,небес,предков,странника,золота,тишины,прибоя,стойкости,сумерек,чащи,света,пустоты,рун,стали",
		"Звезда,Оберег,Ярость,Эхо,Клятва,Удар,Дух,Вихрь,Искра,Решимость,Клеймо,Покров,Волна,Средоточие",
		"Апогей: %s",
		"Применяет «%s» и наносит %d ед. урона, который делится между противниками в радиусе %d м.",
		"Критические удары могут вызвать эффект «%s»: он наносит %d ед. урона и повышает скорость на %d%%.",
		"Пассивный", "Мгновенно", "Восстановление: %d сек.",
	},
	"ko": {
		"%[1]s %[2]s",
		"이글거리는,떨어지는,고대의,쉼 없는,황금빛,고요한,솟구치는,불굴의,황혼의,야만적인,찬란한,공허한,룬의,단련된",
		"별,수호,격노,메아리,맹세,일격,영혼,돌풍,불씨,결의,낙인,장막,해일,집중",
		"초월: %s",
		"%s의 힘을 방출하여 %d의 피해를 %d미터 내의 적에게 나누어 입힙니다.\r\n\r\n이동 중에도 사용할 수 있습니다.",
		"치명타 적중 시 일정 확률로 %s 효과가 발동하여 %d의 피해를 입히고 8초 동안 가속이 %d%%만큼 증가합니다.",
		"지속효과", "즉시", "재사용 대기시간 %d초",
	},
	"zh_CN": {
		"%[1]s%[2]s",
		"灼热,陨落,远古,不息,镀金,静默,奔涌,不屈,暮光,野蛮,光辉,虚空,符文,淬火",
		"之星,结界,之怒,回响,誓言,打击,之魂,狂风,余烬,决心,烙印,帷幕,潮汐,专注",
		"巅峰：%s",
		"释放%s，造成%d点伤害，由%d码内的敌人分摊。",
		"你的爆击有几率触发%s，造成%d点伤害并使急速提高%d%%。",
		"被动", "瞬发", "%d秒冷却时间",
	},
	"zh_TW": {
		"%[1]s%[2]s",
		"灼熱,隕落,遠古,不息,鍍金,靜默,奔湧,不屈,暮光,野蠻,光輝,虛空,符文,淬火",
		"之星,結界,之怒,迴響,誓言,打擊,之魂,狂風,餘燼,決心,烙印,帷幕,潮汐,專注",
		"巔峰：%s",
		"釋放%s，造成%d點傷害，由%d碼內的敵人分攤。",
		"你的致命一擊有機率觸發%s，造成%d點傷害並使加速提高%d%%。",
		"被動", "立即", "%d秒冷卻時間",
	},
}

// findVocabulary returns the vocabulary of locale or of its language, and falls back to English.
func findVocabulary(locale game.Locale) vocabulary {
	language, _, _ := strings.Cut(string(locale), "_")
	for _, key := range []string{string(locale), language} {
		if words, found := vocabularies[key]; found {
			return words
		}
	}
	return vocabularies["en"]
}

// formatName returns a name that is unique among wordCount² consecutive values of nameIndex.
func (words vocabulary) formatName(nameIndex int) string {
	// The stride is coprime with wordCount², and keeps neighbouring nodes from sharing a word.
	const stride = 45
	combination := nameIndex * stride % (wordCount * wordCount)
	qualifier := strings.Split(words.qualifiers, ",")[combination/wordCount]
	noun := strings.Split(words.nouns, ",")[combination%wordCount]
	return fmt.Sprintf(words.nameFormat, qualifier, noun)
}

func (words vocabulary) formatApexName(nameIndex int) string {
	return fmt.Sprintf(words.apexFormat, words.formatName(nameIndex))
}

// FormatTalentName returns an invented talent name in locale.
func FormatTalentName(locale game.Locale, nameIndex int) string {
	return findVocabulary(locale).formatName(nameIndex)
}

// FormatTalentDescription returns the text of one rank of the talent that FormatTalentName names.
func FormatTalentDescription(locale game.Locale, isActive bool, nameIndex, rank int) string {
	words := findVocabulary(locale)
	format := words.passiveFormat
	if isActive {
		format = words.activeFormat
	}
	return fmt.Sprintf(format, words.formatName(nameIndex), (120+nameIndex%12*10)*rank, (2+nameIndex%7)*rank)
}
