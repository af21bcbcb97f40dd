package game

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var strippedByMarkup = map[string]string{
	"Example |A:Professions-ChatIcon-Quality-Tier3:20:20|a": "Example",
	"Example|A:Quality-12-Tier2:20:20|a":                    "Example",
	"|TInterface\\Icons\\Gem:0|t Socket":                    "Socket",
	"|cnITEM_EPIC_COLOR:Epic|r text":                        "Epic text",
	"|cFF1EFF00Green|r text":                                "Green text",
	"|Hitem:1|h|cFF1EFF00[Ore]|r|h":                         "[Ore]",
	"1 |4Charge:Charges;":                                   "1 Charge",
	"21 |4Charge:Charges;":                                  "21 Charges",
	"5 |4заряд:заряда:зарядов;":                             "5 зарядов",
	"First\r\nSecond|nThird":                                "First\nSecond\nThird",
	"마법부여: 예시 | 5%":                                         "마법부여: 예시 | 5%",
}

func TestStripMarkup(t *testing.T) {
	for markup, expected := range strippedByMarkup {
		require.Equal(t, expected, StripMarkup(markup))
	}
}

func FuzzStripMarkup(f *testing.F) {
	for markup := range strippedByMarkup {
		f.Add(markup)
	}
	f.Fuzz(func(t *testing.T, text string) {
		stripped := StripMarkup(text)

		require.LessOrEqual(t, len(stripped), len(text))
		require.Equal(t, stripped, StripMarkup(stripped), "stripping is idempotent")
		if !strings.ContainsAny(text, "|\r") {
			require.Equal(t, strings.TrimSpace(text), stripped, "plain text is unchanged")
		}
	})
}
