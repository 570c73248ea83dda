package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/textinput"
)

// Update edits a draft or a live offer. A request that changes nothing has no effect.
func (s *Service) Update(ctx context.Context, actor model.Actor, offerID uuid.UUID, request api.UpdateOfferRequest) (api.Offer, error) {
	return s.changeOffer(ctx, actor, offerID, func(tx managedTransaction, previous *offerRow) error {
		isDraft := previous.Status == api.OfferStatusDraft
		if !isDraft {
			if err := checkOfferLive(previous, tx.now); err != nil {
				return err
			}
		}
		offer, err := tx.mergeRequest(*previous, request)
		if err != nil {
			return err
		}
		if hasSameTerms(previous, offer) && hasSameOptions(previous, offer) {
			return nil
		}
		if err := tx.checkTermsEditable(previous, offer); err != nil {
			return err
		}
		if err := validateOffer(offer.Offer); err != nil {
			return err
		}
		if err := tx.saveEdit(previous, offer); err != nil {
			return err
		}
		if isDraft {
			return nil
		}
		return tx.propagateEdit(actor, previous, offer)
	})
}

func (tx managedTransaction) mergeRequest(offer offerRow, request api.UpdateOfferRequest) (*offerRow, error) {
	currentTimes := getWallClockTimes(offer.getShift(), tx.location)
	times := wallClockTimes{
		date:      getValueOr(request.Date, currentTimes.date),
		startTime: getValueOr(request.StartTime, currentTimes.startTime),
		endTime:   getValueOr(request.EndTime, currentTimes.endTime),
	}
	if times != currentTimes {
		shift, err := resolveShift(times, tx.location, tx.now)
		if err != nil {
			return nil, err
		}
		offer.StartsAt, offer.EndsAt = shift.Start, shift.End
	}
	offer.Department = textinput.NormalizeLine(getValueOr(request.Department, offer.Department))
	offer.Type = getValueOr(request.Type, offer.Type)
	offer.Profession = getValueOr(request.Profession, offer.Profession)
	offer.Seats = getValueOr(request.Seats, offer.Seats)
	offer.InstantBooking = getValueOr(request.InstantBooking, offer.InstantBooking)
	offer.BreakMinutes = getValueOr(request.BreakMinutes, offer.BreakMinutes)
	if request.Notes != nil {
		offer.Notes = textinput.NormalizeOptional(request.Notes, textinput.NormalizeMultiline)
	}
	if request.HourlyRateCents != nil && *request.HourlyRateCents != getValueOr(offer.HourlyRateCents, 0) {
		offer.HourlyRateCents, offer.Currency = normalizeRate(request.HourlyRateCents), tx.institution.Currency
	}
	return &offer, nil
}

func hasSameTimes(a, b *offerRow) bool {
	return a.StartsAt.Equal(b.StartsAt) && a.EndsAt.Equal(b.EndsAt)
}

// hasSameTerms compares the fields that an applicant has agreed to.
func hasSameTerms(a, b *offerRow) bool {
	return hasSameTimes(a, b) && a.Profession == b.Profession && a.Department == b.Department &&
		a.BreakMinutes == b.BreakMinutes && getValueOr(a.HourlyRateCents, 0) == getValueOr(b.HourlyRateCents, 0)
}

// hasSameOptions compares the fields that stay editable once the offer has applicants.
func hasSameOptions(a, b *offerRow) bool {
	return a.Type == b.Type && a.Seats == b.Seats && a.InstantBooking == b.InstantBooking &&
		getValueOr(a.Notes, "") == getValueOr(b.Notes, "")
}

func (tx transaction) checkTermsEditable(previous, offer *offerRow) error {
	if hasSameTerms(previous, offer) {
		return nil
	}
	hasApplicants, err := hasApplication(tx.db, `a.offer_id = ? AND a.status IN ('applied', 'selected')`, offer.ID)
	if err != nil {
		return err
	}
	if hasApplicants {
		return apperror.Conflict(api.ErrorCodeOfferHasApplicants)
	}
	return nil
}

func (tx transaction) saveEdit(previous, offer *offerRow) error {
	fields := []string{"Department", "Type", "Profession", "Seats", "Notes", "InstantBooking", "BreakMinutes", "HourlyRateCents", "Currency"}
	if !hasSameTimes(previous, offer) {
		offer.UnfilledAlertSent = isTooLateForUnfilledAlert(offer.StartsAt, tx.now)
		fields = append(fields, "StartsAt", "EndsAt", "UnfilledAlertSent")
		err := tx.db.Exec(`UPDATE applications SET starts_at = ?, ends_at = ? WHERE offer_id = ?`, offer.StartsAt, offer.EndsAt, offer.ID).Error
		if err != nil {
			return fmt.Errorf("copy times of offer %s to its applications: %w", offer.ID, err)
		}
	}
	if err := tx.db.Select(fields).Updates(&offer.Offer).Error; err != nil {
		return fmt.Errorf("update offer %s: %w", offer.ID, err)
	}
	tx.announceOffer(previous)
	return nil
}

// propagateEdit makes the status of a live offer follow its seats, and notifies those concerned.
func (tx transaction) propagateEdit(actor model.Actor, previous, offer *offerRow) error {
	if err := tx.saveSeats(offer, uuid.Nil, tx.buildHistoryInsert(offer.ID, api.OfferActionEdited, &actor.UserID, nil)); err != nil {
		return err
	}
	if offer.Profession != previous.Profession {
		return tx.notifyPublished(offer)
	}
	applicantIDs, err := listApplicantIDs(tx.db, offer.ID, api.ApplicationStatusApplied, api.ApplicationStatusSelected)
	if err != nil {
		return err
	}
	return tx.batch.NotifyUsers(offer.newContent(api.NotificationTypeOfferUpdated), applicantIDs...)
}
