package game

import (
	"regexp"
	"strings"
)

// markupRules rewrite the game client's escape sequences. Each rule shortens its match.
var markupRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(` ?\|A:[^|]*\|a| ?\|T[^|]*\|t`), ""},                   // atlas icon, texture
	{regexp.MustCompile(`\|[cC]n[^:|]*:|\|[cC][0-9a-fA-F]{8}|\|[rR]`), ""},     // colour start and end
	{regexp.MustCompile(`\|H[^|]*\|h([^|]*)\|h`), "$1"},                        // hyperlink
	{regexp.MustCompile(`((?:^|[^\d.,])1 ?)\|4([^:;|]*):[^;|]*;`), "${1}${2}"}, // singular form after 1
	{regexp.MustCompile(`\|4(?:[^:;|]*:)+([^:;|]*);`), "$1"},                   // plural form
	{regexp.MustCompile(`\|n|\r\n`), "\n"},
}

// StripMarkup returns text without the game client's icon, colour, link and plural escape sequences.
func StripMarkup(text string) string {
	// Removing one sequence can expose another, as with a colour inside a link.
	for previous := ""; text != previous && strings.ContainsAny(text, "|\r"); {
		previous = text
		for _, rule := range markupRules {
			text = rule.pattern.ReplaceAllString(text, rule.replacement)
		}
	}
	return strings.TrimSpace(text)
}
