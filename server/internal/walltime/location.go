// Package walltime converts between wall-clock times in an IANA time zone and instants.
//
// A calendar date is a time.Time of which only the year, month and day are read. Dates returned by
// this package are at midnight UTC, like those of the API and of PostgreSQL's date type.
package walltime

import (
	"errors"
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The static binary may run on a host without a time zone database.
)

// ErrUnknownTimeZone reports a name that is not an IANA time zone.
var ErrUnknownTimeZone = errors.New("unknown IANA time zone")

// time.LoadLocation treats the name as a file path, so it also accepts "Europe//Paris" and "localtime".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*){0,2}$`)

var locationsByName sync.Map

// LoadLocation returns the IANA time zone called name. Each zone is parsed once.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "Local" || name == "Factory" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("load location %q: %w", name, ErrUnknownTimeZone)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load location %q: %w", name, ErrUnknownTimeZone)
	}
	locationsByName.Store(name, location)
	return location, nil
}
