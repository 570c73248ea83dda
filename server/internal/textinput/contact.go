package textinput

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"
)

const maxEmailBytes = 254

// Metropolitan France and the overseas departments share one national format but not one country code.
var frenchRegions = []string{"FR", "GP", "MQ", "GF", "RE", "YT"}

// NormalizePhone returns value in E.164 format, and false if it is not a possible phone number.
// A number without a country code is read in the ISO 3166 region, if given, and otherwise as French.
func NormalizePhone(value string, region *string) (string, bool) {
	value = norm.NFKC.String(NormalizeLine(value))
	// The library would convert letters to keypad digits, which turns a typo into another number.
	if strings.ContainsFunc(value, unicode.IsLetter) {
		return "", false
	}
	regions := frenchRegions
	if region != nil && phonenumbers.GetCountryCodeForRegion(strings.ToUpper(*region)) != 0 {
		regions = append([]string{strings.ToUpper(*region)}, frenchRegions...)
	}
	for _, candidate := range regions {
		if number, err := phonenumbers.Parse(value, candidate); err == nil && phonenumbers.IsValidNumber(number) {
			return phonenumbers.Format(number, phonenumbers.E164), true
		}
	}
	// Number ranges are assigned sooner than the library learns of them.
	number, err := phonenumbers.Parse(value, regions[0])
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

// NormalizeEmail returns value trimmed and in lower case, and whether it is a bare address with a
// fully qualified domain.
func NormalizeEmail(value string) (string, bool) {
	email := strings.ToLower(NormalizeLine(value))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return email, false
	}
	_, domain, _ := strings.Cut(email, "@")
	return email, strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
