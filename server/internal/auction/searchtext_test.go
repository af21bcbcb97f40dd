package auction

import (
	"slices"
	"testing"

	"pgregory.net/rapid"

	"ninefold/server/internal/game"
)

func TestNewSearchText(t *testing.T) {
	cases := []struct {
		name, input string
		expected    SearchText
	}{
		{"case and outer spaces", " ORE ", "ore"},
		{"repeated and no-break spaces", "iron \u00a0 ore", "iron ore"},
		{"accents", "Épée bénie", "epee benie"},
		{"sharp s", "Großer Weißdorn", "grosser weissdorn"},
		{"ligature", "Cœur", "coeur"},
		{"Cyrillic", "Тёмная РУДА", "темная руда"},
		{"Hangul", "광석", "광석"},
		{"decomposed Hangul", "\u1100\u116a\u11bc\u1109\u1165\u11a8", "광석"},
		{"full-width letters", "ＯＲＥ", "ore"},
		{"a phone keyboard's apostrophe", "O’r", "o'r"},
		{"pattern characters", `50%_\`, `50%_\`},
		{"a NUL, which PostgreSQL refuses", "iron\x00ore", "iron ore"},
		{"invalid UTF-8", "ore\xff", "ore\ufffd"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			if actual := NewSearchText(testCase.input); actual != testCase.expected {
				t.Errorf("expected %q, actual %q", testCase.expected, actual)
			}
		})
	}
}

func TestSearchText_CountsASyllableAsTwoCharacters(t *testing.T) {
	expectedByQuery := map[string]bool{
		"ore": true, "or": false, "광석": true, "광": false, "矿石": true, "矿": false, "광a": true, "ㄱㅅ": false,
	}
	for query, expected := range expectedByQuery {
		if actual := NewSearchText(query).isLongEnough(); actual != expected {
			t.Errorf("%q: expected %t, actual %t", query, expected, actual)
		}
	}
}

func TestSearchText_NameHasEveryNgramOfItsSubstrings(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		name := rapid.SliceOfN(rapid.SampledFrom([]rune("ore '광석矿руда")), 1, 20).Draw(t, "name")
		start := rapid.IntRange(0, len(name)-1).Draw(t, "start")
		query := name[start:rapid.IntRange(start+1, len(name)).Draw(t, "end")]

		nameHashes := SearchText(name).HashNgrams(game.LineRetail, "ko_KR")

		for _, hash := range SearchText(query).HashNgrams(game.LineRetail, "ko_KR") {
			if !slices.Contains(nameHashes, hash) {
				t.Fatalf("name %q lacks an n-gram of query %q", string(name), string(query))
			}
		}
	})
}
