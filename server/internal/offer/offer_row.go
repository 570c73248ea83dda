package offer

import (
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/rest"
	"wardline/server/internal/walltime"
)

// offerColumns selects an offerRow from offers o and institutions i, in the order of GetScanTargets.
const offerColumns = `o.id, o.institution_id, o.department, o.type, o.profession, o.starts_at, o.ends_at,
	o.seats, o.filled, o.notes, o.status, o.instant_booking, o.break_minutes, o.hourly_rate_cents, o.currency,
	o.created_at, i.name, i.address, i.phone, i.time_zone`

const offerTables = `offers o JOIN institutions i ON i.id = o.institution_id`

// offerRow is an offer with the institution's columns that responses and notifications show.
type offerRow struct {
	model.Offer
	institution institutionColumns
}

type institutionColumns struct {
	name     string
	address  string
	phone    *string
	timeZone walltime.Zone
}

func newOfferRow(offer model.Offer, institution model.Institution, location *time.Location) offerRow {
	return offerRow{Offer: offer, institution: institutionColumns{
		name:     institution.Name,
		address:  institution.Address,
		phone:    institution.Phone,
		timeZone: walltime.Zone{Location: location},
	}}
}

// GetScanTargets converts the enum pointers to *string, which database/sql assigns without reflection.
func (o *offerRow) GetScanTargets() []any {
	return []any{
		&o.ID, &o.InstitutionID, &o.Department, (*string)(&o.Type), (*string)(&o.Profession), &o.StartsAt, &o.EndsAt,
		&o.Seats, &o.Filled, &o.Notes, (*string)(&o.Status), &o.InstantBooking, &o.BreakMinutes, &o.HourlyRateCents, &o.Currency,
		&o.CreatedAt, &o.institution.name, &o.institution.address, &o.institution.phone, &o.institution.timeZone,
	}
}

func (o *offerRow) getLocation() *time.Location {
	return o.institution.timeZone.Location
}

func (o *offerRow) getShift() rest.Shift {
	return rest.Shift{Start: o.StartsAt, End: o.EndsAt}
}

// getWeekRange returns the week, from Monday to Sunday, in which the offer starts.
func (o *offerRow) getWeekRange() (start, end time.Time) {
	monday := walltime.GetStartOfWeek(walltime.GetDate(o.StartsAt, o.getLocation()))
	return walltime.GetDateRange(monday, monday.AddDate(0, 0, 6), o.getLocation())
}

func (o *offerRow) getCancellationDeadline() time.Time {
	return o.StartsAt.Add(-cancellationNotice).In(o.getLocation())
}

// isLive reports whether the offer is published, not cancelled and not started. It does not wait
// for the job that marks offers past.
func (o *offerRow) isLive(now time.Time) bool {
	return (o.Status == api.OfferStatusOpen || o.Status == api.OfferStatusFilled) && o.StartsAt.After(now)
}

func (o *offerRow) isOpen(now time.Time) bool {
	return o.isLive(now) && o.Status == api.OfferStatusOpen
}

func (o *offerRow) newContent(notificationType api.NotificationType) notification.Content {
	institution := model.Institution{ID: o.InstitutionID, Name: o.institution.name, TimeZone: o.getLocation().String()}
	return notification.NewOfferContent(notificationType, o.Offer, institution)
}

func (o *offerRow) toAPI() api.Offer {
	return api.Offer{
		ID:                 o.ID,
		InstitutionID:      o.InstitutionID,
		InstitutionName:    o.institution.name,
		InstitutionAddress: o.institution.address,
		InstitutionPhone:   o.institution.phone,
		Department:         o.Department,
		Type:               o.Type,
		Profession:         o.Profession,
		Start:              o.StartsAt.In(o.getLocation()),
		End:                o.EndsAt.In(o.getLocation()),
		DurationMinutes:    toMinutes(o.EndsAt.Sub(o.StartsAt)),
		Seats:              o.Seats,
		Filled:             o.Filled,
		Notes:              o.Notes,
		Status:             o.Status,
		InstantBooking:     o.InstantBooking,
		BreakMinutes:       o.BreakMinutes,
		HourlyRateCents:    o.HourlyRateCents,
		Currency:           o.Currency,
		CreatedAt:          o.CreatedAt,
	}
}

func toMinutes(duration time.Duration) int {
	return int(duration / time.Minute)
}
