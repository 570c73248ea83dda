// Package textinput normalizes typed and pasted text before it is validated and stored.
package textinput

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

// NormalizeLine returns value as one trimmed line in NFC: each run of white space becomes one space,
// and control characters and invisible formatting are removed.
func NormalizeLine(value string) string {
	return strings.Join(strings.Fields(removeInvisibleRunes(value)), " ")
}

// NormalizeMultiline is NormalizeLine applied to each line. Line breaks become "\n".
func NormalizeMultiline(value string) string {
	lines := strings.Split(lineBreakReplacer.Replace(value), "\n")
	for index, line := range lines {
		lines[index] = NormalizeLine(line)
	}
	return strings.Trim(strings.Join(lines, "\n"), "\n")
}

// NormalizeOptional applies normalize to an optional value and returns nil for an empty result.
func NormalizeOptional(value *string, normalize func(string) string) *string {
	if value == nil {
		return nil
	}
	normalized := normalize(*value)
	if normalized == "" {
		return nil
	}
	return &normalized
}

// NormalizeCode returns a join, invitation or reset code in upper case, without separators.
func NormalizeCode(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(removeInvisibleRunes(value)))
}

func removeInvisibleRunes(value string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		if isInvisible(character) {
			return -1
		}
		return character
	}, value))
}

// isInvisible excludes the zero-width joiner and non-joiner, which Persian, Indic scripts and emoji need.
func isInvisible(character rune) bool {
	switch character {
	case '\u00ad', '\u200b', '\u2060', '\ufeff':
		return true
	}
	return unicode.Is(unicode.Bidi_Control, character) || unicode.IsControl(character) && !unicode.IsSpace(character)
}
