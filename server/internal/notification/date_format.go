package notification

import (
	"fmt"
	"strconv"
	"time"

	"wardline/server/internal/api"
)

// Package time formats in English only.
var (
	frenchWeekdays    = [...]string{"dim.", "lun.", "mar.", "mer.", "jeu.", "ven.", "sam."}
	frenchShortMonths = [...]string{"janv.", "févr.", "mars", "avr.", "mai", "juin", "juil.", "août", "sept.", "oct.", "nov.", "déc."}
	frenchMonths      = [...]string{"janvier", "février", "mars", "avril", "mai", "juin", "juillet", "août", "septembre", "octobre", "novembre", "décembre"}
)

// formatShortDate returns "Tue 12 Jan" or "mar. 12 janv.".
func formatShortDate(date time.Time, locale api.Locale) string {
	if locale == api.LocaleFr {
		return fmt.Sprintf("%s %s %s", frenchWeekdays[date.Weekday()], formatFrenchDay(date), frenchShortMonths[date.Month()-1])
	}
	return date.Format("Mon 2 Jan")
}

// formatLongDate returns "12 January 2027" or "12 janvier 2027".
func formatLongDate(date time.Time, locale api.Locale) string {
	if locale == api.LocaleFr {
		return formatFrenchDay(date) + " " + formatMonth(date, locale)
	}
	return date.Format("2 January 2006")
}

// formatMonth returns "January 2027" or "janvier 2027".
func formatMonth(date time.Time, locale api.Locale) string {
	if locale == api.LocaleFr {
		return fmt.Sprintf("%s %d", frenchMonths[date.Month()-1], date.Year())
	}
	return date.Format("January 2006")
}

func formatFrenchDay(date time.Time) string {
	if date.Day() == 1 {
		return "1er"
	}
	return strconv.Itoa(date.Day())
}
