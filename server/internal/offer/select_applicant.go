package offer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// SelectApplicant confirms a pending application.
func (s *Service) SelectApplicant(ctx context.Context, actor model.Actor, offerID, applicationID uuid.UUID) (api.Application, error) {
	return s.changeApplication(ctx, actor, offerID, applicationID, func(tx transaction, offer *offerRow, application *applicationRow) error {
		if application.Status == api.ApplicationStatusSelected {
			return nil
		}
		if err := checkOfferOpen(offer, tx.now); err != nil {
			return err
		}
		if application.Status != api.ApplicationStatusApplied {
			return apperror.Conflict(api.ErrorCodeApplicationNotPending)
		}
		if err := checkNoOverlap(application.hasShiftOverlap); err != nil {
			return err
		}
		writes := tx.prepareConfirmation(offer, application, api.OfferActionSelected, &actor.UserID)
		return translateOverlap(tx.saveSeats(offer, application.UserID, writes...))
	})
}

// prepareConfirmation gives the application a seat of offer, and returns the writes to pass to saveSeats.
func (tx transaction) prepareConfirmation(offer *offerRow, application *applicationRow, action api.OfferAction, managerID *uuid.UUID) []clause.Expr {
	offer.Filled++
	return []clause.Expr{
		tx.prepareDecision(application, api.ApplicationStatusSelected),
		tx.buildHistoryInsert(offer.ID, action, managerID, &application.UserID),
		tx.batch.PrepareInsert(offer.newContent(api.NotificationTypeApplicationSelected), notification.MatchUser(application.UserID)),
	}
}
