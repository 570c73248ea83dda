package rest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/rest"
	"wardline/server/internal/testsupport/propertytest"
)

var (
	monday        = time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)
	defaultLimits = rest.Limits{MinimumRest: 11 * time.Hour, MaximumWeeklyWork: 48 * time.Hour}
)

// newShift returns the shift between two hours counted from Monday 00:00.
func newShift(startHour, endHour int) rest.Shift {
	return rest.Shift{
		Start: monday.Add(time.Duration(startHour) * time.Hour),
		End:   monday.Add(time.Duration(endHour) * time.Hour),
	}
}

func newNight(day int) rest.Shift {
	return newShift(24*day+21, 24*day+31)
}

func TestRestEqualToMinimumIsAccepted(t *testing.T) {
	violations := rest.FindViolations(defaultLimits, newShift(18, 22), []rest.Shift{newShift(0, 7)})
	require.Zero(t, violations)
}

func TestRestBelowMinimumIsReported(t *testing.T) {
	limits := rest.Limits{MinimumRest: 12 * time.Hour, MaximumWeeklyWork: 48 * time.Hour}
	violations := rest.FindViolations(limits, newShift(18, 22), []rest.Shift{newShift(0, 7)})
	require.Equal(t, &rest.Gap{Duration: 11 * time.Hour, AdjacentShiftAt: monday.Add(7 * time.Hour)}, violations.RestBefore)
}

func TestFifthNightExceedsWeeklyWork(t *testing.T) {
	violations := rest.FindViolations(defaultLimits, newNight(4), []rest.Shift{newNight(0), newNight(1), newNight(2), newNight(3)})
	require.Equal(t, rest.Violations{WeeklyWork: new(50 * time.Hour)}, violations)
}

func TestWeeklyWorkEqualToMaximumIsAccepted(t *testing.T) {
	violations := rest.FindViolations(defaultLimits, newShift(48, 72), []rest.Shift{newShift(0, 24)})
	require.Zero(t, violations)
}

// roster holds random disjoint shifts, and the hours that they cover for the brute-force references.
type roster struct {
	limits                       rest.Limits
	candidateStart, candidateEnd int
	confirmed                    []rest.Shift
	workedHours                  map[int]bool
}

func drawRoster(t *rapid.T) roster {
	result := roster{workedHours: map[int]bool{}, limits: rest.Limits{
		MinimumRest:       time.Duration(rapid.IntRange(1, 24).Draw(t, "minimumRestHours")) * time.Hour,
		MaximumWeeklyWork: time.Duration(rapid.IntRange(1, 80).Draw(t, "maximumWeeklyHours")) * time.Hour,
	}}
	shiftCount := rapid.IntRange(1, 16).Draw(t, "shiftCount")
	candidateIndex := rapid.IntRange(0, shiftCount-1).Draw(t, "candidateIndex")
	end := 0
	for index := range shiftCount {
		start := end + rapid.IntRange(0, 70).Draw(t, "gapHours")
		end = start + rapid.IntRange(1, 24).Draw(t, "durationHours")
		for hour := start; hour < end; hour++ {
			result.workedHours[hour] = true
		}
		if index == candidateIndex {
			result.candidateStart, result.candidateEnd = start, end
		} else {
			result.confirmed = append(result.confirmed, newShift(start, end))
		}
	}
	result.confirmed = rapid.Permutation(result.confirmed).Draw(t, "order")
	return result
}

func (r roster) findViolations() rest.Violations {
	return rest.FindViolations(r.limits, newShift(r.candidateStart, r.candidateEnd), r.confirmed)
}

// scanForWork steps one hour at a time and returns the rest before the first worked hour within the minimum.
func (r roster) scanForWork(firstHour, step int) *time.Duration {
	for offset := range int(r.limits.MinimumRest.Hours()) {
		if r.workedHours[firstHour+offset*step] {
			return new(time.Duration(offset) * time.Hour)
		}
	}
	return nil
}

func getGapDuration(gap *rest.Gap) *time.Duration {
	if gap == nil {
		return nil
	}
	return &gap.Duration
}

func TestRestGapsMatchHourlyScan(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		roster := drawRoster(t)
		violations := roster.findViolations()
		require.Equal(t, roster.scanForWork(roster.candidateStart-1, -1), getGapDuration(violations.RestBefore))
		require.Equal(t, roster.scanForWork(roster.candidateEnd, 1), getGapDuration(violations.RestAfter))
	})
}

func TestWeeklyWorkMatchesEveryWindow(t *testing.T) {
	const weekHours = 7 * 24
	propertytest.Check(t, func(t *rapid.T) {
		roster := drawRoster(t)
		var peak time.Duration
		for windowStart := roster.candidateStart - weekHours + 1; windowStart < roster.candidateEnd; windowStart++ {
			var work time.Duration
			for hour := windowStart; hour < windowStart+weekHours; hour++ {
				if roster.workedHours[hour] {
					work += time.Hour
				}
			}
			peak = max(peak, work)
		}
		var expected *time.Duration
		if peak > roster.limits.MaximumWeeklyWork {
			expected = &peak
		}
		require.Equal(t, expected, roster.findViolations().WeeklyWork)
	})
}
