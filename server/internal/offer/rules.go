package offer

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
)

// overlapsConfirmedShift is the SQL test for a confirmed shift that overlaps the pending application a.
// No shift exceeds maximumDuration, which bounds the index range.
const overlapsConfirmedShift = `(a.status = 'applied' AND EXISTS (
	SELECT FROM applications confirmed WHERE confirmed.user_id = a.user_id AND confirmed.status = 'selected'
		AND confirmed.starts_at > a.starts_at - interval '24 hours'
		AND confirmed.starts_at < a.ends_at AND confirmed.ends_at > a.starts_at))`

func checkOfferLive(offer *offerRow, now time.Time) error {
	if !offer.isLive(now) {
		return apperror.Conflict(api.ErrorCodeOfferClosed)
	}
	return nil
}

func checkOfferOpen(offer *offerRow, now time.Time) error {
	if err := checkOfferLive(offer, now); err != nil {
		return err
	}
	if offer.Status == api.OfferStatusFilled {
		return apperror.Conflict(api.ErrorCodeOfferFull)
	}
	return nil
}

func checkNoOverlap(hasShiftOverlap bool) error {
	if hasShiftOverlap {
		return apperror.Conflict(api.ErrorCodeShiftOverlap)
	}
	return nil
}

// translateOverlap refuses a confirmation that overlaps one which committed while the user's lock was awaited.
func translateOverlap(err error) error {
	if database.ViolatesConstraint(err, "applications_no_overlap") {
		return apperror.Conflict(api.ErrorCodeShiftOverlap)
	}
	return err
}

func checkCancellationDeadline(offer *offerRow, now time.Time) error {
	if now.After(offer.getCancellationDeadline()) {
		return apperror.Conflict(api.ErrorCodeCancellationDeadlinePassed)
	}
	return nil
}

func canBookInstantly(offer *offerRow, wasReleased bool, result assessment) bool {
	return offer.InstantBooking && !wasReleased && !result.hasShiftOverlap && len(result.listWarnings()) == 0
}

// HasUpcomingShifts reports whether the user has a confirmed shift at the institution that has not ended.
func HasUpcomingShifts(db *gorm.DB, now time.Time, userID, institutionID uuid.UUID) (bool, error) {
	return hasApplication(db, `a.user_id = ? AND a.status = 'selected' AND a.starts_at > ? AND a.ends_at > ?
		AND EXISTS (SELECT FROM offers o WHERE o.id = a.offer_id AND o.institution_id = ?)`,
		userID, getEarliestRunningStart(now), now, institutionID)
}

// HasActiveApplications reports whether the user has a pending or confirmed application to a future offer.
func HasActiveApplications(db *gorm.DB, now time.Time, userID uuid.UUID) (bool, error) {
	return hasApplication(db, `a.user_id = ? AND a.status IN ('applied', 'selected') AND a.starts_at > ?`, userID, now)
}

func hasApplication(db *gorm.DB, condition string, arguments ...any) (bool, error) {
	var exists bool
	err := db.Raw(`SELECT EXISTS (SELECT FROM applications a WHERE `+condition+`)`, arguments...).Row().Scan(&exists)
	return exists, err
}
