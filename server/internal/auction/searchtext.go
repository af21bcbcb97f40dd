package auction

import (
	"hash/crc32"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"ninefold/server/internal/game"
)

// minQueryWeight is the length of the shortest query. A Hangul syllable or Han character weighs two.
const minQueryWeight = 3

// Letters that Unicode does not decompose, and the apostrophes that phone keyboards substitute.
var spellingReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "ø", "o", "’", "'", "‘", "'")

// SearchText is an item name or a query, without case, accents and redundant spaces.
type SearchText string

// NewSearchText folds text. Hangul syllables stay composed.
func NewSearchText(text string) SearchText {
	unaccented := strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Mn, unicode.Cf):
			return -1
		case unicode.IsControl(character):
			return ' '
		default:
			return character
		}
	}, cases.Fold().String(norm.NFKD.String(text)))
	folded := spellingReplacer.Replace(norm.NFC.String(unaccented))
	return SearchText(strings.Join(strings.Fields(folded), " "))
}

// FormatWords returns the words with a space around each and without punctuation. A query matches whole words
// of a name when the name's result contains the query's.
func (t SearchText) FormatWords() string {
	words := strings.FieldsFunc(string(t), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character)
	})
	return " " + strings.Join(words, " ") + " "
}

// HashNgrams returns the distinct index keys of the text. A name that contains a query has all of its keys.
// The keys include line and locale, so one index serves every catalog without mixing their entries.
func (t SearchText) HashNgrams(line game.Line, locale game.Locale) []int32 {
	scope := crc32.ChecksumIEEE([]byte(string(line) + " " + string(locale)))
	hashes := []int32{}
	for _, ngram := range t.listNgrams() {
		hashes = append(hashes, int32(crc32.Update(scope, crc32.IEEETable, []byte(ngram)))) //nolint:gosec // A hash may wrap.
	}
	slices.Sort(hashes)
	return slices.Compact(hashes)
}

func (t SearchText) isLongEnough() bool {
	return len(t.listNgrams()) > 0
}

// listNgrams returns the shortest valid query that starts at each character: three letters, or two syllables.
func (t SearchText) listNgrams() []string {
	characters := []rune(t)
	var ngrams []string
	for start := range characters {
		end, weight := start, 0
		for ; end < len(characters) && weight < minQueryWeight; end++ {
			weight += getCharacterWeight(characters[end])
		}
		if weight >= minQueryWeight {
			ngrams = append(ngrams, string(characters[start:end]))
		}
	}
	return ngrams
}

func getCharacterWeight(character rune) int {
	isHangulSyllable := character >= '가' && character <= '힣'
	if isHangulSyllable || unicode.Is(unicode.Han, character) {
		return 2
	}
	return 1
}
