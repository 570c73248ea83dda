package walltime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/testsupport/propertytest"
	"wardline/server/internal/walltime"
)

func loadLocation(t require.TestingT, name string) *time.Location {
	location, err := walltime.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func newDate(month time.Month, day int) time.Time {
	return time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)
}

func TestLoadLocationRefusesNamesOutsideIANA(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Europe//Paris", "Europe", "Europe/Lyon", "../UTC"} {
		_, err := walltime.LoadLocation(name)
		assert.ErrorIs(t, err, walltime.ErrUnknownTimeZone, name)
	}
}

func TestLoadLocationAcceptsEveryNameShape(t *testing.T) {
	for _, name := range []string{"UTC", "Etc/GMT+1", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		assert.Equal(t, name, loadLocation(t, name).String())
	}
}

func TestResolveRangeMeasuresElapsedTime(t *testing.T) {
	cases := map[string]struct {
		date            time.Time
		start, end      walltime.TimeOfDay
		expectedMinutes float64
	}{
		"overnight":         {newDate(time.January, 12), 19 * 60, 9 * 60, 840},
		"equal times":       {newDate(time.January, 12), 8 * 60, 8 * 60, 1440},
		"spring transition": {newDate(time.March, 27), 21 * 60, 7 * 60, 540},
		"autumn transition": {newDate(time.October, 30), 21 * 60, 7 * 60, 660},
	}
	for name, testCase := range cases {
		start, end, err := walltime.ResolveRange(testCase.date, testCase.start, testCase.end, loadLocation(t, "Europe/Paris"))
		require.NoError(t, err, name)
		assert.Equal(t, testCase.expectedMinutes, end.Sub(start).Minutes(), name)
	}
}

func TestResolveRangeNamesTheSkippedBound(t *testing.T) {
	paris := loadLocation(t, "Europe/Paris")

	_, _, startErr := walltime.ResolveRange(newDate(time.March, 28), 150, 600, paris)
	_, _, endErr := walltime.ResolveRange(newDate(time.March, 27), 1200, 150, paris)

	assert.ErrorIs(t, startErr, walltime.ErrNonexistentStart)
	assert.ErrorIs(t, endErr, walltime.ErrNonexistentEnd)
}

func TestResolveTakesFirstOccurrenceOfRepeatedTime(t *testing.T) {
	instant, err := walltime.Resolve(newDate(time.October, 31), 150, loadLocation(t, "Europe/Paris"))

	require.NoError(t, err)
	assert.Equal(t, "2027-10-31T02:30:00+02:00", instant.Format(time.RFC3339))
}

func TestGetStartOfDayHandlesSkippedMidnight(t *testing.T) {
	start := walltime.GetStartOfDay(newDate(time.March, 14), loadLocation(t, "America/Havana"))

	assert.Equal(t, "2027-03-14T01:00:00-04:00", start.Format(time.RFC3339))
}

func TestGetMonthRangeUsesEachBoundsOffset(t *testing.T) {
	start, end := walltime.GetMonthRange(newDate(time.March, 31), loadLocation(t, "Europe/Paris"))

	assert.Equal(t, "2027-03-01T00:00:00+01:00", start.Format(time.RFC3339))
	assert.Equal(t, "2027-04-01T00:00:00+02:00", end.Format(time.RFC3339))
}

func TestGetStartOfWeekPutsSundayLast(t *testing.T) {
	assert.Equal(t, newDate(time.January, 4), walltime.GetStartOfWeek(newDate(time.January, 10)))
}

func TestResolveMatchesLinearSearchAroundTransitions(t *testing.T) {
	zoneNames := []string{"Europe/Paris", "America/New_York", "America/Havana", "Australia/Lord_Howe", "Pacific/Chatham"}
	propertytest.Check(t, func(t *rapid.T) {
		location := loadLocation(t, rapid.SampledFrom(zoneNames).Draw(t, "zone"))
		_, transition := newDate(time.January, rapid.IntRange(1, 3650).Draw(t, "day")).In(location).ZoneBounds()
		date := walltime.GetDate(transition, location)
		timeOfDay := walltime.TimeOfDay(15 * rapid.IntRange(0, 20).Draw(t, "quarterHour"))
		var expected time.Time
		for candidate := date.AddDate(0, 0, 2); candidate.After(date.AddDate(0, 0, -1)); candidate = candidate.Add(-15 * time.Minute) {
			if walltime.GetDate(candidate, location).Equal(date) && walltime.GetTimeOfDay(candidate, location) == timeOfDay {
				expected = candidate
			}
		}

		actual, err := walltime.Resolve(date, timeOfDay, location)

		assert.Equal(t, expected.IsZero(), err != nil)
		assert.True(t, expected.Equal(actual), "expected %v, actual %v", expected, actual)
	})
}

func FuzzParseTimeOfDayRoundTrips(f *testing.F) {
	for _, seed := range []string{"00:00", "23:59", "24:00", "7:30", "07:3", "-1:00", "07:30\n"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, value string) {
		if timeOfDay, err := walltime.ParseTimeOfDay(value); err == nil {
			assert.Equal(t, value, timeOfDay.String())
		}
	})
}
