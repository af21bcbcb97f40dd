package standin

import "ninefold/server/internal/game"

// Text is a localized fixture string. A language without a translation gets English with a tag, such as "Ore (fr)",
// so that tests can tell every language apart.
type Text struct {
	English string
	German  string
	Korean  string
	// IsUntranslated makes the text null in every language but English.
	IsUntranslated bool
}

func newText(english, german, korean string) Text {
	return Text{English: english, German: german, Korean: korean}
}

// Translate returns the text in locale, or "" where the publisher would send null.
func (t Text) Translate(locale game.Locale) string {
	switch {
	case locale == game.LocaleEnglish || locale == "en_GB":
		return t.English
	case t.IsUntranslated:
		return ""
	case locale == "de_DE" && t.German != "":
		return t.German
	case locale == "ko_KR" && t.Korean != "":
		return t.Korean
	default:
		return t.English + " (" + string(locale[:min(len(locale), 2)]) + ")"
	}
}

// localize returns a string for the request's locale, or all translations when the request has none.
func (r *apiRequest) localize(text Text) any {
	if r.locale == "" {
		return text.buildTranslations()
	}
	return text.translateToJSON(r.locale)
}

func (t Text) buildTranslations() object {
	translations := object{"es_MX": t.translateToJSON("es_MX")}
	for _, locale := range game.Locales {
		translations[string(locale)] = t.translateToJSON(locale)
	}
	return translations
}

func (t Text) translateToJSON(locale game.Locale) any {
	if translation := t.Translate(locale); translation != "" {
		return translation
	}
	return nil
}
