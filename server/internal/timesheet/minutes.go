package timesheet

import (
	"time"

	"wardline/server/internal/walltime"
)

const (
	nightStart walltime.TimeOfDay = 21 * 60
	nightEnd   walltime.TimeOfDay = 7 * 60
)

// Minutes are elapsed minutes. Night and Sunday are parts of Worked, and may overlap each other.
type Minutes struct {
	Worked, Night, Sunday int
}

// ComputeMinutes splits [start, end) by the wall clock of location. The break has no recorded time,
// so night and Sunday minutes each lose a pro-rata share of it, and are rounded half up.
func ComputeMinutes(start, end time.Time, breakMinutes int, location *time.Location) Minutes {
	var night, sunday time.Duration
	lastDate := walltime.GetDate(end, location)
	// The night of the previous date covers the first morning.
	for date := walltime.GetDate(start, location).AddDate(0, 0, -1); !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		night += measureOverlap(start, end,
			walltime.ResolveBoundary(date, nightStart, location), walltime.ResolveBoundary(date.AddDate(0, 0, 1), nightEnd, location))
		if date.Weekday() == time.Sunday {
			dayStart, dayEnd := walltime.GetDateRange(date, date, location)
			sunday += measureOverlap(start, end, dayStart, dayEnd)
		}
	}

	elapsed := toMinutes(end.Sub(start))
	worked := elapsed - breakMinutes
	prorate := func(part time.Duration) int { return (2*toMinutes(part)*worked + elapsed) / (2 * elapsed) }
	return Minutes{Worked: worked, Night: prorate(night), Sunday: prorate(sunday)}
}

func measureOverlap(start, end, otherStart, otherEnd time.Time) time.Duration {
	if otherStart.After(start) {
		start = otherStart
	}
	if otherEnd.Before(end) {
		end = otherEnd
	}
	return max(end.Sub(start), 0)
}

func toMinutes(duration time.Duration) int {
	return int(duration / time.Minute)
}
