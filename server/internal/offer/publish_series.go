package offer

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/rest"
)

const maximumSeriesLength = 60

// PublishSeries publishes one offer on each chosen weekday, or none. Repeating a request with the
// same id returns the stored series; the institution's exclusive lock serializes repetitions.
func (s *Service) PublishSeries(ctx context.Context, actor model.Actor, request api.OfferSeriesRequest) (api.OfferSeries, error) {
	seriesID := getValueOr(request.ID, model.NewID())
	return runManagedTransaction(ctx, s, actor, database.LockInstitution, func(tx managedTransaction) (api.OfferSeries, error) {
		rows, err := queryRows[offerRow](tx.db, `SELECT `+offerColumns+` FROM `+offerTables+`
			WHERE o.series_id = ? AND o.institution_id = ? ORDER BY o.starts_at`, seriesID, tx.institution.ID)
		if err != nil {
			return api.OfferSeries{}, err
		}
		if len(rows) == 0 {
			offers, err := tx.buildSeries(seriesID, request)
			if err != nil {
				return api.OfferSeries{}, nestOfferFieldErrors(err)
			}
			if err := tx.insertSeries(actor, offers); err != nil {
				return api.OfferSeries{}, err
			}
			rows = mapRows(offers, func(offer *model.Offer) offerRow { return newOfferRow(*offer, tx.institution, tx.location) })
		}
		return api.OfferSeries{ID: seriesID, Items: mapRows(rows, (*offerRow).toAPI)}, nil
	})
}

func (tx managedTransaction) buildSeries(seriesID uuid.UUID, request api.OfferSeriesRequest) ([]model.Offer, error) {
	times := wallClockTimes{request.Offer.Date, request.Offer.StartTime, request.Offer.EndTime}
	shifts, err := resolveSeries(times, request.Weekdays, request.Until, tx.location, tx.now)
	if err != nil {
		return nil, err
	}
	offers := make([]model.Offer, len(shifts))
	for index, shift := range shifts {
		offer, err := buildDraft(request.Offer, shift, tx.institution, tx.now)
		if err != nil {
			return nil, err
		}
		offer.SeriesID, offer.Status = &seriesID, api.OfferStatusOpen
		offer.UnfilledAlertSent = isTooLateForUnfilledAlert(shift.Start, tx.now)
		offers[index] = offer
	}
	return offers, nil
}

func (tx managedTransaction) insertSeries(actor model.Actor, offers []model.Offer) error {
	if err := tx.db.Create(&offers).Error; err != nil {
		return fmt.Errorf("insert series of %d offers: %w", len(offers), err)
	}
	entries := mapRows(offers, func(offer *model.Offer) model.OfferHistoryEntry {
		return model.OfferHistoryEntry{
			ID: model.NewID(), OfferID: offer.ID, Action: api.OfferActionPublished, ManagerID: &actor.UserID, CreatedAt: tx.now,
		}
	})
	if err := tx.db.Create(&entries).Error; err != nil {
		return fmt.Errorf("insert history of %d offers: %w", len(offers), err)
	}
	tx.batch.AddChange(api.ResourceOffer, uuid.Nil, notification.ToManagers(tx.institution.ID))
	tx.batch.AddChange(api.ResourceOffer, uuid.Nil, notification.ToMembers(tx.institution.ID, offers[0].Profession))
	return tx.batch.NotifyEligibleMembers(offers, notification.NewSeriesContent(offers, tx.institution))
}

// resolveSeries resolves each date separately, which keeps the wall-clock times across a daylight-saving change.
func resolveSeries(times wallClockTimes, weekdays api.Weekdays, until api.LocalDate, location *time.Location, now time.Time) ([]rest.Shift, error) {
	dates, err := listSeriesDates(times.date, until, weekdays)
	if err != nil {
		return nil, err
	}
	shifts := make([]rest.Shift, len(dates))
	for index, date := range dates {
		times.date = date.Format(time.DateOnly)
		if shifts[index], err = resolveShift(times, location, now); err != nil {
			return nil, err
		}
	}
	return shifts, nil
}

func listSeriesDates(from, until api.LocalDate, weekdays api.Weekdays) ([]time.Time, error) {
	firstDate, err := parseDateField("date", from)
	if err != nil {
		return nil, err
	}
	lastDate, err := parseDateField("until", until)
	if err != nil {
		return nil, err
	}
	if lastDate.Before(firstDate) {
		return nil, apperror.InvalidField("until", api.FieldErrorCodeEndBeforeStart)
	}
	var dates []time.Time
	for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		isoWeekday := (int(date.Weekday())+6)%7 + 1
		if slices.Contains(weekdays, isoWeekday) {
			dates = append(dates, date)
		}
		if len(dates) > maximumSeriesLength {
			return nil, apperror.InvalidField("until", api.FieldErrorCodeSeriesTooLong)
		}
	}
	if len(dates) == 0 {
		return nil, apperror.InvalidField("weekdays", api.FieldErrorCodeSeriesEmpty)
	}
	return dates, nil
}

// nestOfferFieldErrors renames the errors of the offer's fields to their paths in OfferSeriesRequest.
func nestOfferFieldErrors(err error) error {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok || len(refusal.FieldErrors) == 0 {
		return err
	}
	nested := apperror.FieldErrors{}
	for name, code := range refusal.FieldErrors {
		if name != "until" && name != "weekdays" {
			name = "offer." + name
		}
		nested.Add(name, code)
	}
	return nested.Err()
}
