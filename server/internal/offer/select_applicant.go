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
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.Application{}, err
	}
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		offer, application, err := lockApplicant(tx.db, actor.UserID, institutionID, offerID, applicationID)
		if err != nil {
			return api.Application{}, err
		}
		if application.Status == api.ApplicationStatusSelected {
			return application.toAPI(), nil
		}
		if err := checkOfferOpen(offer, tx.now); err != nil {
			return api.Application{}, err
		}
		if application.Status != api.ApplicationStatusApplied {
			return api.Application{}, apperror.Conflict(api.ErrorCodeApplicationNotPending)
		}
		if err := checkNoOverlap(tx.db, offer, application.UserID); err != nil {
			return api.Application{}, err
		}
		err = tx.confirmApplication(offer, application, api.OfferActionSelected, &actor.UserID)
		return application.toAPI(), err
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
