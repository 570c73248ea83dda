package offer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Withdraw withdraws a pending application, or cancels a confirmed one until its deadline.
func (s *Service) Withdraw(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Application, error) {
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		if err := database.LockActor(tx.db, actor); err != nil {
			return api.Application{}, err
		}
		offer, err := lockOffer(tx.db,
			`o.id = (SELECT offer_id FROM applications WHERE offer_id = ? AND user_id = ?)`, offerID, actor.UserID)
		if err != nil {
			return api.Application{}, err
		}
		application, err := readApplication(tx.db, offerID, actor.UserID)
		if err != nil {
			return api.Application{}, err
		}
		if application.Status == api.ApplicationStatusSelected {
			if err := checkCancellationDeadline(offer, tx.now); err != nil {
				return api.Application{}, err
			}
		}
		err = tx.endApplication(offer, application)
		return application.toAPI(), err
	})
}

// WithdrawPendingApplications withdraws the user's pending applications at an institution that they
// leave. The caller holds the user's lock.
func WithdrawPendingApplications(db *gorm.DB, batch *notification.Batch, now time.Time, userID, institutionID uuid.UUID) error {
	tx := transaction{db: db, batch: batch, now: now}
	return tx.endApplications(userID,
		`o.institution_id = ? AND o.id IN (SELECT offer_id FROM applications WHERE user_id = ? AND status = 'applied')`,
		institutionID, userID)
}

// VacateFutureSeats withdraws the user's pending applications and cancels their future shifts,
// whatever the deadline. The caller holds the user's lock.
func VacateFutureSeats(db *gorm.DB, batch *notification.Batch, now time.Time, userID uuid.UUID) error {
	tx := transaction{db: db, batch: batch, now: now}
	return tx.endApplications(userID, `o.id IN (SELECT offer_id FROM applications WHERE user_id = ?
		AND (status = 'applied' OR (status = 'selected' AND starts_at > ?)))`, userID, now)
}

func (tx transaction) endApplications(userID uuid.UUID, offerCondition string, arguments ...any) error {
	offers, err := lockOffers(tx.db, offerCondition, arguments...)
	if err != nil {
		return err
	}
	for index := range offers {
		application, err := readApplication(tx.db, offers[index].ID, userID)
		if err != nil {
			return err
		}
		if err := tx.endApplication(&offers[index], application); err != nil {
			return err
		}
	}
	return nil
}

func (tx transaction) endApplication(offer *offerRow, application *applicationRow) error {
	switch {
	case application.Status == api.ApplicationStatusApplied:
		tx.announceApplication(offer, application.UserID)
		return tx.execWrites(offer, tx.prepareDecision(application, api.ApplicationStatusWithdrawn))
	case application.Status == api.ApplicationStatusSelected && offer.isLive(tx.now):
		return tx.cancelOwnSeat(offer, application)
	default:
		return nil
	}
}
