// Package game defines the vocabulary that every feature shares: regions, locales, game lines and weeks.
package game

// Region is one of the publisher's API regions.
type Region string

// The regions that the publisher serves.
const (
	RegionUS Region = "us"
	RegionEU Region = "eu"
	RegionKR Region = "kr"
	RegionTW Region = "tw"
)

// Regions lists every region.
var Regions = []Region{RegionUS, RegionEU, RegionKR, RegionTW}

// Locale is a publisher locale, which selects the language of game names.
type Locale string

// LocaleEnglish is the default locale and the fallback for missing translations.
const LocaleEnglish Locale = "en_US"

// Locales lists every supported locale.
var Locales = []Locale{
	LocaleEnglish, "en_GB", "de_DE", "fr_FR", "es_ES", "it_IT", "pt_BR", "ru_RU", "ko_KR", "zh_CN", "zh_TW",
}

// Line is a game line.
type Line string

// The game lines.
const (
	LineRetail  Line = "retail"
	LineForever Line = "forever"
)
