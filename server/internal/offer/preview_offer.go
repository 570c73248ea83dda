package offer

import (
	"context"
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/rest"
	"wardline/server/internal/walltime"
)

// Preview validates and resolves the times of an offer or a series, and counts its recipients.
func (s *Service) Preview(ctx context.Context, actor model.Actor, params api.PreviewOfferParams) (api.OfferPreview, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.OfferPreview{}, err
	}
	db := s.DB.WithContext(ctx)
	var zone walltime.Zone
	if err := db.Raw(`SELECT time_zone FROM institutions WHERE id = ?`, institutionID).Row().Scan(&zone); err != nil {
		return api.OfferPreview{}, err
	}
	shifts, err := resolvePreviewShifts(params, zone.Location, s.Clock.Now())
	if err != nil {
		return api.OfferPreview{}, err
	}
	offers := mapRows(shifts, func(shift *rest.Shift) model.Offer {
		return model.Offer{InstitutionID: institutionID, Profession: params.Profession, StartsAt: shift.Start, EndsAt: shift.End}
	})
	recipientCount, err := notification.CountEligibleMembers(db, offers, zone.Location)
	if err != nil {
		return api.OfferPreview{}, err
	}
	first := shifts[0]
	return api.OfferPreview{
		Start:           first.Start.In(zone.Location),
		End:             first.End.In(zone.Location),
		DurationMinutes: toMinutes(first.End.Sub(first.Start)),
		OfferCount:      len(shifts),
		RecipientCount:  recipientCount,
	}, nil
}

func resolvePreviewShifts(params api.PreviewOfferParams, location *time.Location, now time.Time) ([]rest.Shift, error) {
	times := wallClockTimes{params.Date, params.StartTime, params.EndTime}
	switch {
	case params.Weekdays == nil && params.Until == nil:
		shift, err := resolveShift(times, location, now)
		return []rest.Shift{shift}, err
	case params.Weekdays == nil:
		return nil, apperror.InvalidField("weekdays", api.FieldErrorCodeRequired)
	case params.Until == nil:
		return nil, apperror.InvalidField("until", api.FieldErrorCodeRequired)
	default:
		return resolveSeries(times, *params.Weekdays, *params.Until, location, now)
	}
}
