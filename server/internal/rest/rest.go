// Package rest evaluates a shift against the minimum rest period and the maximum weekly work.
package rest

import "time"

// Week is the length of the rolling window, in elapsed time.
const Week = 7 * 24 * time.Hour

// Limits holds the thresholds of the two warnings.
type Limits struct {
	MinimumRest       time.Duration
	MaximumWeeklyWork time.Duration
}

// Shift is the half-open interval [Start, End). Its breaks count as work.
type Shift struct {
	Start time.Time
	End   time.Time
}

// Overlaps reports whether the two shifts share an instant.
func (s Shift) Overlaps(other Shift) bool {
	return s.Start.Before(other.End) && other.Start.Before(s.End)
}

// Gap is the rest between the evaluated shift and an adjacent one.
type Gap struct {
	Duration time.Duration
	// AdjacentShiftAt is the end of the previous shift or the start of the next.
	AdjacentShiftAt time.Time
}

// Violations holds the limits that a shift breaks. A nil field means that its limit is respected.
type Violations struct {
	RestBefore *Gap
	RestAfter  *Gap
	WeeklyWork *time.Duration
}

// FindViolations evaluates candidate against confirmed shifts, which overlap neither each other nor candidate.
func FindViolations(limits Limits, candidate Shift, confirmed []Shift) Violations {
	var violations Violations
	for _, shift := range confirmed {
		if shift.Start.Before(candidate.Start) {
			gap := Gap{Duration: candidate.Start.Sub(shift.End), AdjacentShiftAt: shift.End}
			violations.RestBefore = selectShorterGap(limits, violations.RestBefore, gap)
		} else {
			gap := Gap{Duration: shift.Start.Sub(candidate.End), AdjacentShiftAt: shift.Start}
			violations.RestAfter = selectShorterGap(limits, violations.RestAfter, gap)
		}
	}
	if work := computePeakWeeklyWork(candidate, confirmed); work > limits.MaximumWeeklyWork {
		violations.WeeklyWork = &work
	}
	return violations
}

func selectShorterGap(limits Limits, shortest *Gap, gap Gap) *Gap {
	if gap.Duration >= limits.MinimumRest || (shortest != nil && shortest.Duration <= gap.Duration) {
		return shortest
	}
	return &gap
}

// computePeakWeeklyWork returns the most work in any window of one Week that intersects candidate.
// Sliding a window to contain all of candidate, and then to begin with a shift, never lowers its
// total, so only those windows are summed.
func computePeakWeeklyWork(candidate Shift, confirmed []Shift) time.Duration {
	shifts := append([]Shift{candidate}, confirmed...)
	earliestStart := candidate.End.Add(-Week)
	var peak time.Duration
	for _, first := range shifts {
		start := selectEarlier(selectLater(first.Start, earliestStart), candidate.Start)
		peak = max(peak, SumWork(shifts, start, start.Add(Week)))
	}
	return peak
}

// SumWork returns the part of shifts that lies in [start, end).
func SumWork(shifts []Shift, start, end time.Time) time.Duration {
	var total time.Duration
	for _, shift := range shifts {
		total += max(0, selectEarlier(shift.End, end).Sub(selectLater(shift.Start, start)))
	}
	return total
}

func selectEarlier(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}

func selectLater(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
