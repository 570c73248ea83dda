package gazetteer

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers the letters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "ß", "ss", "ø", "o", "ł", "l", "đ", "d", "ı", "i")

var abbreviations = map[string]string{"st": "saint", "ste": "sainte", "mt": "mont"}

// splitWords returns the words of text in lower case, without accents or abbreviations.
func splitWords(text string) []string {
	decomposed := strings.ToLower(norm.NFKD.String(text))
	folded := letterReplacer.Replace(strings.Map(dropCombiningMark, decomposed))
	words := strings.FieldsFunc(folded, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
	for index, word := range words {
		if expansion, isAbbreviation := abbreviations[word]; isAbbreviation {
			words[index] = expansion
		}
	}
	return words
}

func dropCombiningMark(r rune) rune {
	if unicode.Is(unicode.Mn, r) {
		return -1
	}
	return r
}

func normalizeName(name string) string {
	return strings.Join(splitWords(name), " ")
}
