package offer

import (
	"errors"
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/rest"
	"wardline/server/internal/textinput"
	"wardline/server/internal/walltime"
)

const maximumYearsAhead = 2

// wallClockTimes is a shift as the app sends it.
type wallClockTimes struct {
	date      api.LocalDate
	startTime api.LocalTime
	endTime   api.LocalTime
}

func getWallClockTimes(shift rest.Shift, location *time.Location) wallClockTimes {
	return wallClockTimes{
		date:      shift.Start.In(location).Format(time.DateOnly),
		startTime: walltime.GetTimeOfDay(shift.Start, location).String(),
		endTime:   walltime.GetTimeOfDay(shift.End, location).String(),
	}
}

// resolveShift returns the instants of a valid future shift.
func resolveShift(times wallClockTimes, location *time.Location, now time.Time) (rest.Shift, error) {
	date, err := parseDateField("date", times.date)
	if err != nil {
		return rest.Shift{}, err
	}
	startTime, startErr := walltime.ParseTimeOfDay(times.startTime)
	endTime, endErr := walltime.ParseTimeOfDay(times.endTime)
	if err := errors.Join(startErr, endErr); err != nil {
		return rest.Shift{}, err
	}
	start, end, err := walltime.ResolveRange(date, startTime, endTime, location)
	if errors.Is(err, walltime.ErrNonexistentStart) {
		return rest.Shift{}, apperror.InvalidField("startTime", api.FieldErrorCodeNonexistentTime)
	}
	if err != nil {
		return rest.Shift{}, apperror.InvalidField("endTime", api.FieldErrorCodeNonexistentTime)
	}
	if duration := end.Sub(start); duration < minimumDuration || duration > maximumDuration {
		return rest.Shift{}, apperror.InvalidField("endTime", api.FieldErrorCodeDurationOutOfRange)
	}
	return rest.Shift{Start: start, End: end}, checkStart(start, location, now)
}

func checkStart(start time.Time, location *time.Location, now time.Time) error {
	switch {
	case start.After(now.AddDate(maximumYearsAhead, 0, 0)):
		return apperror.InvalidField("date", api.FieldErrorCodeStartTooFar)
	case start.After(now):
		return nil
	case walltime.GetDate(start, location).Equal(walltime.GetDate(now, location)):
		return apperror.InvalidField("startTime", api.FieldErrorCodeStartInPast)
	default:
		return apperror.InvalidField("date", api.FieldErrorCodeStartInPast)
	}
}

// validateOffer checks the rules that relate an offer's fields to each other.
func validateOffer(offer model.Offer) error {
	fieldErrors := apperror.FieldErrors{}
	if offer.Department == "" {
		fieldErrors.Add("department", api.FieldErrorCodeRequired)
	}
	if offer.Seats < offer.Filled {
		fieldErrors.Add("seats", api.FieldErrorCodeSeatsBelowFilled)
	}
	if offer.BreakMinutes >= toMinutes(offer.EndsAt.Sub(offer.StartsAt)) {
		fieldErrors.Add("breakMinutes", api.FieldErrorCodeBreakTooLong)
	}
	// "other" covers unrelated professions, so a manager must check each applicant's.
	if offer.InstantBooking && offer.Profession == api.ProfessionOther {
		fieldErrors.Add("instantBooking", api.FieldErrorCodeInstantBookingUnavailable)
	}
	return fieldErrors.Err()
}

// buildDraft returns a validated draft for shift. The request's id, date and times are not read.
func buildDraft(request api.CreateOfferRequest, shift rest.Shift, institution model.Institution, now time.Time) (model.Offer, error) {
	offer := model.Offer{
		ID:              model.NewID(),
		InstitutionID:   institution.ID,
		Department:      textinput.NormalizeLine(request.Department),
		Type:            request.Type,
		Profession:      request.Profession,
		StartsAt:        shift.Start,
		EndsAt:          shift.End,
		Seats:           request.Seats,
		Notes:           textinput.NormalizeOptional(request.Notes, textinput.NormalizeMultiline),
		Status:          api.OfferStatusDraft,
		InstantBooking:  getValueOr(request.InstantBooking, false),
		BreakMinutes:    getValueOr(request.BreakMinutes, 0),
		HourlyRateCents: normalizeRate(request.HourlyRateCents),
		Currency:        institution.Currency,
		CreatedAt:       now,
	}
	return offer, validateOffer(offer)
}

func normalizeRate(cents *int) *int {
	if getValueOr(cents, 0) == 0 {
		return nil
	}
	return cents
}

func getValueOr[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
