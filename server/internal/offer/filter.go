package offer

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/walltime"
)

// startKey is the keyset position of a list ordered by start.
type startKey struct {
	StartsAt time.Time
	ID       uuid.UUID
}

func getStartKey(offer api.Offer) startKey {
	return startKey{StartsAt: offer.Start, ID: offer.ID}
}

// parseFilter returns the conditions on offers o and institutions i for a list's filter parameters.
func parseFilter(offerType *api.OfferType, from, to *api.LocalDate) (conditions, error) {
	var filter conditions
	if offerType != nil {
		filter.add(`o.type = ?`, *offerType)
	}
	if from != nil {
		date, err := parseDateField("from", *from)
		if err != nil {
			return filter, err
		}
		filter.add(`o.starts_at >= (?::date::timestamp AT TIME ZONE i.time_zone)`, date)
	}
	if to != nil {
		date, err := parseDateField("to", *to)
		if err != nil {
			return filter, err
		}
		filter.add(`o.starts_at < (?::date::timestamp AT TIME ZONE i.time_zone)`, date.AddDate(0, 0, 1))
	}
	return filter, nil
}

func parseDateField(name string, value api.LocalDate) (time.Time, error) {
	date, err := walltime.ParseDate(value)
	if err != nil {
		return date, apperror.InvalidField(name, api.FieldErrorCodeInvalid)
	}
	return date, nil
}

// sortOrder holds the SQL direction of a list and the operator that selects the rows after its cursor.
type sortOrder struct {
	direction  string
	comparison string
}

var (
	earliestFirst = sortOrder{direction: "ASC", comparison: ">"}
	latestFirst   = sortOrder{direction: "DESC", comparison: "<"}
)
