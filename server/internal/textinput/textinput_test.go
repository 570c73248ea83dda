package textinput_test

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/textinput"
)

func TestNormalizeLine(t *testing.T) {
	for input, expected := range map[string]string{
		"  Zoe\u0301 \t Martin\r\n":      "Zoé Martin",
		"\ufeffAnne\u00a0Marie\u202e":    "Anne Marie",
		"\u200b \x07":                    "",
		"李 明":                            "李 明",
		"\u0639\u0644\u06cc\u200c\u0631": "\u0639\u0644\u06cc\u200c\u0631",
	} {
		assert.Equal(t, expected, textinput.NormalizeLine(input))
	}
}

func TestNormalizeMultilineKeepsParagraphs(t *testing.T) {
	assert.Equal(t, "Door B\n\nAsk for Zoé", textinput.NormalizeMultiline("\n Door B \r\n\rAsk for Zoé\n"))
}

func TestNormalizeOptionalReturnsNilForBlankText(t *testing.T) {
	assert.Nil(t, textinput.NormalizeOptional(new("  "), textinput.NormalizeLine))
}

func TestNormalizeCodeIgnoresCaseAndSeparators(t *testing.T) {
	assert.Equal(t, "K7M2QX", textinput.NormalizeCode(" k7m\u202f-2qx\n"))
}

func TestNormalizePhoneAcceptsTypedFormats(t *testing.T) {
	for input, expected := range map[string]string{
		"06 12 34 56 78":                     "+33612345678",
		"06.12.34.56.78":                     "+33612345678",
		"06-12-34-56-78":                     "+33612345678",
		"+33 (0)6 12 34 56 78":               "+33612345678",
		"0033612345678":                      "+33612345678",
		"06\u202f12\u202f34\u202f56\u202f78": "+33612345678",
		"\u202a+33 6 12 34 56 78\u202c":      "+33612345678",
		"0690 12 34 56":                      "+590690123456",
		"+32 470 12 34 56":                   "+32470123456",
	} {
		actual, ok := textinput.NormalizePhone(input, nil)
		assert.True(t, ok, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestNormalizePhonePrefersGivenRegion(t *testing.T) {
	phone, _ := textinput.NormalizePhone("0470 12 34 56", new("be"))

	assert.Equal(t, "+32470123456", phone)
}

func TestNormalizePhoneRefusesImpossibleNumbers(t *testing.T) {
	for _, input := range []string{"", "12", "06 12 34", "06 12 34 56 78 90 12", "06 12 34 5A BC"} {
		_, ok := textinput.NormalizePhone(input, nil)
		assert.False(t, ok, input)
	}
}

func TestNormalizeEmailTrimsAndLowersCase(t *testing.T) {
	email, ok := textinput.NormalizeEmail("Zoe+Nuit@Example.org ")

	assert.True(t, ok)
	assert.Equal(t, "zoe+nuit@example.org", email)
}

func TestNormalizeEmailRefusesAnythingButBareAddress(t *testing.T) {
	for _, input := range []string{"", "zoe", "zoe@example", "Zoe <zoe@example.org>", "a@example.org\r\nBcc: b@example.org", "a@[127.0.0.1]"} {
		_, ok := textinput.NormalizeEmail(input)
		assert.False(t, ok, input)
	}
}

func FuzzNormalizeLineReturnsStablePrintableText(f *testing.F) {
	for _, seed := range []string{"e\u200b\u0301", "a\x00b", "\xff\xfe", " \u0085x\u2028y"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		line := textinput.NormalizeLine(input)

		assert.True(t, utf8.ValidString(line))
		assert.False(t, strings.ContainsFunc(line, unicode.IsControl))
		assert.Equal(t, line, textinput.NormalizeLine(line))
	})
}

func FuzzNormalizePhoneReturnsE164(f *testing.F) {
	for _, seed := range []string{"+33 (0)6 12 34 56 78", "0690123456", "++", ";+=1", "٠٦١٢٣٤٥٦٧٨"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if phone, ok := textinput.NormalizePhone(input, nil); ok {
			assert.Regexp(t, `^\+\d+$`, phone)
		}
	})
}
