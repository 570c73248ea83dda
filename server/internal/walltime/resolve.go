package walltime

import (
	"errors"
	"fmt"
	"time"
)

// ErrNonexistentTime reports a wall-clock time that a daylight-saving transition skips.
var ErrNonexistentTime = errors.New("wall-clock time does not exist in the time zone")

// ErrNonexistentStart and ErrNonexistentEnd identify the skipped bound of a range.
// Both match ErrNonexistentTime.
var (
	ErrNonexistentStart = fmt.Errorf("start: %w", ErrNonexistentTime)
	ErrNonexistentEnd   = fmt.Errorf("end: %w", ErrNonexistentTime)
)

const timeOfDayLayout = "15:04"

// TimeOfDay is a wall-clock time, in minutes after midnight.
type TimeOfDay int

// ParseTimeOfDay parses "HH:MM", from 00:00 to 23:59.
func ParseTimeOfDay(value string) (TimeOfDay, error) {
	parsed, err := time.Parse(timeOfDayLayout, value)
	if err != nil || len(value) != len(timeOfDayLayout) {
		return 0, fmt.Errorf("time of day %q is not HH:MM", value)
	}
	return GetTimeOfDay(parsed, time.UTC), nil
}

// GetTimeOfDay returns the wall-clock time of instant in location.
func GetTimeOfDay(instant time.Time, location *time.Location) TimeOfDay {
	hour, minute, _ := instant.In(location).Clock()
	return TimeOfDay(hour*60 + minute)
}

// String formats the time as "HH:MM".
func (t TimeOfDay) String() string {
	return fmt.Sprintf("%02d:%02d", t/60, t%60)
}

// Resolve returns the instant at which clocks in location show timeOfDay on date. A repeated time
// resolves to its first occurrence, and a skipped time returns ErrNonexistentTime.
func Resolve(date time.Time, timeOfDay TimeOfDay, location *time.Location) (time.Time, error) {
	instant, exists := findOccurrence(date, timeOfDay, location)
	if !exists {
		return time.Time{}, ErrNonexistentTime
	}
	return instant, nil
}

// ResolveBoundary is Resolve for the boundary of a period: a skipped time resolves to the instant
// of the transition that skips it.
func ResolveBoundary(date time.Time, timeOfDay TimeOfDay, location *time.Location) time.Time {
	instant, _ := findOccurrence(date, timeOfDay, location)
	return instant
}

// ResolveRange resolves a range that starts on date. An endTime at or before startTime is on the
// next day. The error is ErrNonexistentStart or ErrNonexistentEnd.
func ResolveRange(date time.Time, startTime, endTime TimeOfDay, location *time.Location) (start, end time.Time, err error) {
	endDate := date
	if endTime <= startTime {
		endDate = addDays(date, 1)
	}
	if start, err = Resolve(date, startTime, location); err != nil {
		return time.Time{}, time.Time{}, ErrNonexistentStart
	}
	if end, err = Resolve(endDate, endTime, location); err != nil {
		return time.Time{}, time.Time{}, ErrNonexistentEnd
	}
	return start, end, nil
}

// findOccurrence tries the UTC offsets before and after any nearby transition, because time.Date
// leaves the choice between them unspecified. For a skipped time it returns the transition and false.
func findOccurrence(date time.Time, timeOfDay TimeOfDay, location *time.Location) (time.Time, bool) {
	wallClock := addDays(date, 0).Add(time.Duration(timeOfDay) * time.Minute)
	earlierOffset := getOffset(wallClock.Add(-24*time.Hour), location)
	laterOffset := getOffset(wallClock.Add(24*time.Hour), location)
	for _, offset := range []time.Duration{earlierOffset, laterOffset} {
		if candidate := wallClock.Add(-offset); getOffset(candidate, location) == offset {
			return candidate.In(location), true
		}
	}
	transition, _ := wallClock.Add(-earlierOffset).In(location).ZoneBounds()
	return transition, false
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, seconds := instant.In(location).Zone()
	return time.Duration(seconds) * time.Second
}
