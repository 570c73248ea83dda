// Package clock abstracts the current time, so that every rule can be tested at a chosen instant.
package clock

import "time"

// Clock is the only source of the current time for business rules.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the current UTC time at PostgreSQL's precision, so a stored value equals the value read back.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
