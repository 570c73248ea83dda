package gazetteer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	separatorPattern = regexp.MustCompile(`[,;()\n]| [-–] `)
	// postcodePattern also matches the "69 003" spelling and a postcode typed against the town.
	postcodePattern = regexp.MustCompile(`\b(\d{2}) ?(\d{2,3})([^\d]|$)`)
)

// phrase is a run of words between separators or numbers.
type phrase struct {
	words           []string
	followsPostcode bool
}

type parsedAddress struct {
	phrases        []phrase
	postcodePrefix [2]byte // of the last five-digit number; zero if there is none
	countryCode    string  // empty unless the address names a country
	hasFrenchTerms bool
}

func parseAddress(text string) parsedAddress {
	var address parsedAddress
	for _, part := range separatorPattern.Split(postcodePattern.ReplaceAllString(text, "$1$2 $3"), -1) {
		var current phrase
		for _, word := range splitWords(part) {
			address.hasFrenchTerms = address.hasFrenchTerms || leadingStreetTypes[word] || postalMarkers[word]
			if !postalMarkers[word] && !strings.ContainsFunc(word, unicode.IsDigit) {
				current.words = append(current.words, word)
				continue
			}
			address.addPhrase(current)
			current = phrase{followsPostcode: isPostcode(word)}
			if current.followsPostcode && len(word) == 5 {
				copy(address.postcodePrefix[:], word)
			}
		}
		address.addPhrase(current)
	}
	address.extractCountry()
	return address
}

func (a *parsedAddress) addPhrase(candidate phrase) {
	if len(candidate.words) > 0 {
		a.phrases = append(a.phrases, candidate)
	}
}

// extractCountry removes a final country name, unless it ends a name such as "Fort-de-France".
func (a *parsedAddress) extractCountry() {
	if len(a.phrases) == 0 {
		return
	}
	last := a.phrases[len(a.phrases)-1]
	lastIndex := len(last.words) - 1
	countryCode, isCountry := countryCodesByName[last.words[lastIndex]]
	if !isCountry || (lastIndex > 0 && slices.Contains([]string{"de", "en"}, last.words[lastIndex-1])) {
		return
	}
	a.countryCode = countryCode
	a.phrases = a.phrases[:len(a.phrases)-1]
	a.addPhrase(phrase{words: last.words[:lastIndex], followsPostcode: last.followsPostcode})
}

func isPostcode(word string) bool {
	return (len(word) == 4 || len(word) == 5) && strings.Trim(word, "0123456789") == ""
}

// countStreetWords returns how many initial words certainly belong to a street: through its type
// and, in French, through the first word of its name. It returns 0 if words name no street.
func countStreetWords(words []string) int {
	for index, word := range words {
		if trailingStreetTypes[word] {
			return index + 1
		}
		if leadingStreetTypes[word] {
			nameIndex := index + 1
			for nameIndex < len(words) && particles[words[nameIndex]] {
				nameIndex++
			}
			return min(nameIndex+1, len(words))
		}
	}
	return 0
}
