package offer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// applyLockStatement locks an offer that the user may apply to. Its subqueries do not see what
// commits while it waits, but the user's lock keeps out new applications and confirmations.
const applyLockStatement = `
	SELECT ` + offerColumns + `, EXISTS (SELECT FROM applications WHERE offer_id = o.id AND user_id = a.user_id), ` + overlapsConfirmedShift + `
	FROM ` + offerTables + `, LATERAL (SELECT CAST(? AS uuid) AS user_id, 'applied' AS status, o.starts_at, o.ends_at) a
	WHERE o.id = ? AND ` + isPublishedCondition + ` AND ` + isEligibleCondition + ` FOR NO KEY UPDATE OF o`

type applyRow struct {
	offer            offerRow
	hasAppliedBefore bool
	hasShiftOverlap  bool
}

func (r *applyRow) GetScanTargets() []any {
	return append(r.offer.GetScanTargets(), &r.hasAppliedBefore, &r.hasShiftOverlap)
}

// Apply creates or renews the professional's application. With instant booking it may confirm it.
func (s *Service) Apply(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Application, error) {
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		if err := database.LockActor(tx.db, actor); err != nil {
			return api.Application{}, err
		}
		row, err := queryRow[applyRow](tx.db, applyLockStatement, actor.UserID, offerID, actor.UserID)
		if err != nil {
			return api.Application{}, err
		}
		application := &applicationRow{Application: model.Application{ID: model.NewID(), OfferID: offerID, UserID: actor.UserID}}
		if row.hasAppliedBefore {
			if application, err = readApplication(tx.db, offerID, actor.UserID); err != nil {
				return api.Application{}, err
			}
		}
		if application.Status == api.ApplicationStatusApplied || application.Status == api.ApplicationStatusSelected {
			return application.toAPI(), nil
		}
		if err := checkOfferOpen(&row.offer, tx.now); err != nil {
			return api.Application{}, err
		}
		if err := checkNoOverlap(row.hasShiftOverlap); err != nil {
			return api.Application{}, err
		}
		err = s.submitApplication(tx, row, application)
		return application.toAPI(), err
	})
}

func (s *Service) submitApplication(tx transaction, row *applyRow, application *applicationRow) error {
	offer := &row.offer
	tx.announceApplication(offer, application.UserID)
	pendingWrite := tx.preparePendingApplication(offer, application, row.hasAppliedBefore)
	if offer.InstantBooking {
		result, err := s.assessProfessional(tx.db, tx.now, offer, application.UserID)
		if err != nil {
			return err
		}
		if canBookInstantly(offer, application.Released, result) {
			return tx.bookInstantly(offer, application, pendingWrite)
		}
	}
	content := offer.newContent(api.NotificationTypeApplicationReceived).WithSubject(application.UserID)
	return tx.execWrites(offer, pendingWrite, tx.batch.PrepareInsert(content, notification.MatchManagers(offer.InstitutionID)))
}

// bookInstantly runs pendingWrite first, because the confirmation changes the same row.
func (tx transaction) bookInstantly(offer *offerRow, application *applicationRow, pendingWrite clause.Expr) error {
	if err := tx.execWrites(offer, pendingWrite); err != nil {
		return err
	}
	writes := tx.prepareConfirmation(offer, application, api.OfferActionInstantlyBooked, nil)
	content := offer.newContent(api.NotificationTypeSeatBooked).WithSubject(application.UserID)
	return tx.saveSeats(offer, application.UserID, append(writes, tx.batch.PrepareInsert(content, notification.MatchManagers(offer.InstitutionID)))...)
}

// preparePendingApplication makes the application pending, and returns the write that stores it.
// It resets CreatedAt, so a renewed application goes to the end of the order.
func (tx transaction) preparePendingApplication(offer *offerRow, application *applicationRow, isRenewal bool) clause.Expr {
	application.Status, application.CreatedAt, application.DecidedAt = api.ApplicationStatusApplied, tx.now, nil
	if isRenewal {
		return gorm.Expr(`UPDATE applications SET status = 'applied', created_at = ?, decided_at = NULL WHERE id = ?`, tx.now, application.ID)
	}
	return gorm.Expr(`INSERT INTO applications (id, offer_id, user_id, status, starts_at, ends_at, created_at)
		VALUES (?, ?, ?, 'applied', ?, ?, ?)`, application.ID, offer.ID, application.UserID, offer.StartsAt, offer.EndsAt, tx.now)
}
