package timesheet_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/testsupport/propertytest"
	"wardline/server/internal/timesheet"
	"wardline/server/internal/walltime"
)

func TestComputeMinutesExamples(t *testing.T) {
	paris, err := walltime.LoadLocation("Europe/Paris")
	require.NoError(t, err)
	for name, example := range map[string]struct {
		start, end   string
		breakMinutes int
		expected     timesheet.Minutes
	}{
		"evening":                {"2027-01-12T14:00:00+01:00", "2027-01-12T22:00:00+01:00", 0, timesheet.Minutes{Worked: 480, Night: 60}},
		"break shared pro rata":  {"2027-01-12T14:00:00+01:00", "2027-01-12T22:00:00+01:00", 60, timesheet.Minutes{Worked: 420, Night: 53}},
		"Sunday into Monday":     {"2027-01-10T20:00:00+01:00", "2027-01-11T08:00:00+01:00", 0, timesheet.Minutes{Worked: 720, Night: 600, Sunday: 240}},
		"daylight saving starts": {"2027-03-27T21:00:00+01:00", "2027-03-28T07:00:00+02:00", 0, timesheet.Minutes{Worked: 540, Night: 540, Sunday: 360}},
		"daylight saving ends":   {"2027-10-30T21:00:00+02:00", "2027-10-31T07:00:00+01:00", 0, timesheet.Minutes{Worked: 660, Night: 660, Sunday: 480}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := timesheet.ComputeMinutes(parseTime(t, example.start), parseTime(t, example.end), example.breakMinutes, paris)

			assert.Equal(t, example.expected, actual)
		})
	}
}

// Santiago and Havana change their clocks around a Sunday's midnight, and Lord Howe by half an hour.
var zoneNames = []string{
	"Europe/Paris", "America/New_York", "America/Santiago", "America/Havana", "America/Nuuk",
	"Australia/Lord_Howe", "Asia/Kathmandu", "Pacific/Kiritimati",
}

func TestComputeMinutesMatchesMinuteByMinuteCount(t *testing.T) {
	for _, zoneName := range zoneNames {
		t.Run(zoneName, func(t *testing.T) {
			propertytest.Check(t, func(t *rapid.T) {
				location, err := walltime.LoadLocation(zoneName)
				require.NoError(t, err)
				start := drawStart(t, location)
				duration := rapid.IntRange(1, 25*60).Draw(t, "durationMinutes")
				breakMinutes := rapid.IntRange(0, duration-1).Draw(t, "breakMinutes")
				end := start.Add(time.Duration(duration) * time.Minute)

				assert.Equal(t, countMinutes(start, end, breakMinutes, location), timesheet.ComputeMinutes(start, end, breakMinutes, location))
			})
		})
	}
}

// drawStart draws from two years, half of the time within the day before a clock change.
func drawStart(t *rapid.T, location *time.Location) time.Time {
	start := time.Date(2027, time.January, 1+rapid.IntRange(0, 730).Draw(t, "dayOffset"), 0, 0, 0, 0, time.UTC)
	if _, transition := start.In(location).ZoneBounds(); transition.Year() == start.Year() && rapid.Bool().Draw(t, "isNearTransition") {
		start = transition
	}
	return start.Add(-time.Duration(rapid.IntRange(0, 24*60).Draw(t, "minutesEarlier")) * time.Minute)
}

func countMinutes(start, end time.Time, breakMinutes int, location *time.Location) timesheet.Minutes {
	var elapsed, night, sunday int
	for minute := start.In(location); minute.Before(end); minute = minute.Add(time.Minute) {
		elapsed++
		if minute.Hour() >= 21 || minute.Hour() < 7 {
			night++
		}
		if minute.Weekday() == time.Sunday {
			sunday++
		}
	}
	worked := elapsed - breakMinutes
	return timesheet.Minutes{
		Worked: worked,
		Night:  int(math.Round(float64(night*worked) / float64(elapsed))),
		Sunday: int(math.Round(float64(sunday*worked) / float64(elapsed))),
	}
}
