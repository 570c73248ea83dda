package gazetteer

import (
	"cmp"
	"slices"
	"strings"

	"wardline/server/internal/api"
)

const maxSuggestionCount = 5

// Evidence that a town is the one an address means. Each flag outweighs the sum of the later ones.
const (
	scoreInNamedCountry = 32 >> iota
	scoreFollowsPostcode
	scoreWholePhrase
	scoreMatchesPostcode
	scoreExactName
	scoreMatchesLanguage
)

type match struct {
	index int32 // in Gazetteer.records
	score int
}

// GeocodeAddress returns the towns that a free-form address may mean, best first.
func (g *Gazetteer) GeocodeAddress(text string) []api.Town {
	address := parseAddress(text)
	var matches []match
	for _, phrase := range address.phrases {
		matches = append(matches, g.matchPhrase(phrase, address)...)
	}
	for position, candidate := range matches {
		matches[position].score += scoreRegion(g.records[candidate.index], address)
	}
	// A lower index is a larger population.
	slices.SortFunc(matches, func(a, b match) int {
		return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.index, b.index))
	})

	towns := make([]api.Town, 0, maxSuggestionCount)
	for _, candidate := range matches {
		if len(towns) == maxSuggestionCount {
			break
		}
		if town := g.getTown(candidate.index); !slices.Contains(towns, town) {
			towns = append(towns, town)
		}
	}
	return towns
}

// matchPhrase reads the phrase as a whole name, or else looks for a name at one of its ends.
func (g *Gazetteer) matchPhrase(phrase phrase, address parsedAddress) []match {
	words := phrase.words
	postcodeScore := 0
	if phrase.followsPostcode {
		postcodeScore = scoreFollowsPostcode
	}

	// Some towns start like a street ("80120 Rue"), which only a postcode tells apart.
	if phrase.followsPostcode || !leadingStreetTypes[words[0]] {
		score := postcodeScore + scoreWholePhrase
		matches := append(g.matchName(words, score+scoreExactName), g.matchNamePrefix(words, score)...)
		if len(matches) > 0 {
			return matches
		}
	}
	if streetWordCount := countStreetWords(words); streetWordCount > 0 {
		// The end of a street's name is often a town elsewhere: "avenue Victor Hugo" is not in Oklahoma.
		return slices.DeleteFunc(g.matchLongestSuffix(words[streetWordCount:]), func(candidate match) bool {
			return address.hasFrenchTerms && scoreRegion(g.records[candidate.index], address) == 0
		})
	}
	return append(g.matchLongestSuffix(words), g.matchLongestPrefix(words, postcodeScore)...)
}

func (g *Gazetteer) matchLongestSuffix(words []string) []match {
	for start := range words {
		// A name at the end is likelier than one at the start: "Clinique Saint-Charles Lyon".
		if matches := g.matchName(words[start:], scoreExactName); len(matches) > 0 {
			return matches
		}
	}
	return nil
}

func (g *Gazetteer) matchLongestPrefix(words []string, score int) []match {
	for end := len(words); end > 0; end-- {
		if matches := g.matchName(words[:end], score); len(matches) > 0 {
			return matches
		}
	}
	return nil
}

// matchName returns the towns whose name or alias is exactly words.
func (g *Gazetteer) matchName(words []string, score int) []match {
	if !hasSignificantWord(words) {
		return nil
	}
	key := strings.Join(words, " ")
	// "\x00" sorts before every character of a longer name.
	matches := g.matchKeyRange(key, key+"\x00", score)
	if alias, hasAlias := townAliases[key]; hasAlias {
		matches = append(matches, g.matchKeyRange(alias, alias+"\x00", score)...)
	}
	return matches
}

// matchNamePrefix returns the towns whose name is words and further words: "Aix" for "Aix-en-Provence".
func (g *Gazetteer) matchNamePrefix(words []string, score int) []match {
	if !hasSignificantWord(words) {
		return nil
	}
	key := strings.Join(words, " ")
	// "!" is the character after the space.
	return g.matchKeyRange(key+" ", key+"!", score)
}

// matchKeyRange returns the towns whose normalized name is in [startKey, endKey).
func (g *Gazetteer) matchKeyRange(startKey, endKey string, score int) []match {
	compareName := func(index int32, key string) int { return strings.Compare(normalizeName(g.getName(index)), key) }
	start, _ := slices.BinarySearchFunc(g.nameIndex, startKey, compareName)
	end, _ := slices.BinarySearchFunc(g.nameIndex, endKey, compareName)

	matches := make([]match, 0, end-start)
	for _, index := range g.nameIndex[start:end] {
		matches = append(matches, match{index: index, score: score})
	}
	return matches
}

func hasSignificantWord(words []string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return !particles[word] })
}

func scoreRegion(town record, address parsedAddress) int {
	countryCode := string(town.countryCode[:])
	score := 0
	if countryCode == address.countryCode {
		score += scoreInNamedCountry
	}
	if town.postcodePrefix != [2]byte{} && town.postcodePrefix == address.postcodePrefix {
		score += scoreMatchesPostcode
	}
	if address.hasFrenchTerms && frenchAddressCountries[countryCode] {
		score += scoreMatchesLanguage
	}
	return score
}
