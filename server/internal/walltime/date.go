package walltime

import (
	"fmt"
	"time"
)

// ParseDate parses "YYYY-MM-DD". The contract's pattern accepts dates such as 31 February; this does not.
func ParseDate(value string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		return time.Time{}, fmt.Errorf("date %q is not a valid YYYY-MM-DD", value)
	}
	return date, nil
}

// GetDate returns the calendar date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	return addDays(instant.In(location), 0)
}

// GetStartOfDay returns the first instant of date in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	return ResolveBoundary(date, 0, location)
}

// GetDateRange returns the half-open interval [start, end) from firstDate through lastDate in location.
func GetDateRange(firstDate, lastDate time.Time, location *time.Location) (start, end time.Time) {
	return GetStartOfDay(firstDate, location), GetStartOfDay(addDays(lastDate, 1), location)
}

// ParseMonth parses "YYYY-MM" and returns the month's first date.
func ParseMonth(value string) (time.Time, error) {
	firstDate, err := time.Parse("2006-01", value)
	if err != nil {
		return time.Time{}, fmt.Errorf("month %q is not YYYY-MM", value)
	}
	return firstDate, nil
}

// GetMonthRange returns the half-open interval [start, end) of the month that contains date, in location.
func GetMonthRange(date time.Time, location *time.Location) (start, end time.Time) {
	firstDate := addDays(date, 1-date.Day())
	return GetDateRange(firstDate, firstDate.AddDate(0, 1, -1), location)
}

// GetStartOfWeek returns the date of the Monday on or before date.
func GetStartOfWeek(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return addDays(date, -daysSinceMonday)
}

func addDays(date time.Time, dayCount int) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day+dayCount, 0, 0, 0, 0, time.UTC)
}
