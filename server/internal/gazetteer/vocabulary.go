package gazetteer

import "strings"

// Every word in this file is in the form that splitWords returns.

// leadingStreetTypes precede a street's name, as in French; trailingStreetTypes follow it.
var (
	leadingStreetTypes = newWordSet("rue r avenue av ave boulevard bd bvd blvd chemin ch route rte place pl " +
		"allee allees impasse quai cours montee square esplanade faubourg passage promenade chaussee voie rond traverse")
	trailingStreetTypes = newWordSet("street road rd lane drive way strasse straat laan")
)

// particles do not identify a street or a town by themselves.
var particles = newWordSet("de du des d la le les l a au aux en sur saint sainte")

// postalMarkers end a phrase without being part of the town's name.
var postalMarkers = newWordSet("cedex bp cs")

// frenchAddressCountries are the countries whose addresses use leadingStreetTypes.
var frenchAddressCountries = newWordSet("FR BE CH LU MC CA GP MQ GF RE YT NC PF")

var countryCodesByName = map[string]string{
	"france": "FR", "belgique": "BE", "belgium": "BE", "belgie": "BE", "suisse": "CH", "switzerland": "CH",
	"schweiz": "CH", "nederland": "NL", "netherlands": "NL", "allemagne": "DE", "germany": "DE",
	"deutschland": "DE", "espagne": "ES", "spain": "ES", "italie": "IT", "italy": "IT", "canada": "CA",
	"uk": "GB", "ireland": "IE", "usa": "US", "australia": "AU", "guadeloupe": "GP", "martinique": "MQ",
	"guyane": "GF", "reunion": "RE", "mayotte": "YT",
}

// townAliases maps a French, English or local name to the only one that the data holds.
var townAliases = map[string]string{
	"bruxelles": "brussels", "brussel": "brussels", "anvers": "antwerpen", "antwerp": "antwerpen",
	"gand": "gent", "ghent": "gent", "bruges": "brugge", "louvain": "leuven", "geneva": "geneve",
	"bale": "basel", "berne": "bern", "lucerne": "luzern", "dunkirk": "dunkerque", "londres": "london",
	"den haag": "the hague", "la haye": "the hague", "new york": "new york city",
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
