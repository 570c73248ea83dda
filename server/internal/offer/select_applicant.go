package offer

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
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
		if err := checkNoOverlap(application); err != nil {
			return err
		}
		return tx.confirmApplication(offer, application, api.OfferActionSelected, &actor.UserID)
	})
}

func (tx transaction) confirmApplication(offer *offerRow, application *applicationRow, action api.OfferAction, managerID *uuid.UUID) error {
	if err := tx.decideApplication(application, api.ApplicationStatusSelected); err != nil {
		return err
	}
	if err := tx.setFilled(offer, offer.Filled+1); err != nil {
		return err
	}
	if err := tx.recordHistory(offer.ID, action, managerID, &application.UserID); err != nil {
		return err
	}
	return tx.batch.NotifyUsers(offer.newContent(api.NotificationTypeApplicationSelected), application.UserID)
}
