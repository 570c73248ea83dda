package offer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Cancel cancels an offer that has not started, with all its applications.
func (s *Service) Cancel(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Offer, error) {
	return s.changeOffer(ctx, actor, offerID, func(tx managedTransaction, offer *offerRow) error {
		if offer.Status == api.OfferStatusCancelled {
			return nil
		}
		if offer.Status == api.OfferStatusPast || !offer.StartsAt.After(tx.now) {
			return apperror.Conflict(api.ErrorCodeOfferClosed)
		}
		return tx.cancelOffer(offer, &actor.UserID)
	})
}

// CancelFutureOffers cancels the live offers of an institution that closes or is suspended. The
// caller holds the institution's lock.
func CancelFutureOffers(db *gorm.DB, batch *notification.Batch, now time.Time, institutionID uuid.UUID) error {
	tx := transaction{db: db, batch: batch, now: now}
	offers, err := lockOffers(db, `o.institution_id = ? AND o.status IN ('open', 'filled') AND o.starts_at > ?`, institutionID, now)
	if err != nil {
		return err
	}
	for index := range offers {
		if err := tx.cancelOffer(&offers[index], nil); err != nil {
			return err
		}
	}
	return nil
}

func (tx transaction) cancelOffer(offer *offerRow, managerID *uuid.UUID) error {
	applicantIDs, err := listApplicantIDs(tx.db, offer.ID, api.ApplicationStatusApplied, api.ApplicationStatusSelected)
	if err != nil {
		return err
	}
	offer.Status, offer.Filled = api.OfferStatusCancelled, 0
	err = tx.saveStatus(offer,
		gorm.Expr(`UPDATE applications SET status = 'cancelled', decided_at = ? WHERE offer_id = ? AND status <> 'cancelled'`, tx.now, offer.ID),
		tx.buildHistoryInsert(offer.ID, api.OfferActionCancelled, managerID, nil))
	if err != nil {
		return err
	}
	return tx.batch.NotifyUsers(offer.newContent(api.NotificationTypeOfferCancelled), applicantIDs...)
}
