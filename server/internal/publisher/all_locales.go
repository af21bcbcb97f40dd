package publisher

import (
	"bytes"
	"cmp"
	"encoding/json"

	"ninefold/server/internal/game"
)

// translations is a localized field of a response to a request without a locale.
type translations map[game.Locale]string

// UnmarshalJSON also accepts a plain string, as English: the publisher does not localize every resource.
func (t *translations) UnmarshalJSON(data []byte) error {
	if !bytes.HasPrefix(data, []byte(`"`)) {
		return json.Unmarshal(data, (*map[game.Locale]string)(t))
	}
	var text string
	err := json.Unmarshal(data, &text)
	*t = translations{game.LocaleEnglish: text}
	return err
}

// get returns the text in locale, or in English when that translation is missing.
func (t translations) get(locale game.Locale) string {
	return cmp.Or(t[locale], t[game.LocaleEnglish])
}
