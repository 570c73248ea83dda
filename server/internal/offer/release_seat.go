package offer

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

// ReleaseSeat cancels a confirmed application at any time before the start.
func (s *Service) ReleaseSeat(ctx context.Context, actor model.Actor, offerID, applicationID uuid.UUID) (api.Application, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.Application{}, err
	}
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		offer, application, err := lockApplicant(tx.db, actor.UserID, institutionID, offerID, applicationID)
		if err != nil {
			return api.Application{}, err
		}
		if application.Status == api.ApplicationStatusCancelled {
			return application.toAPI(), nil
		}
		if err := checkOfferLive(offer, tx.now); err != nil {
			return api.Application{}, err
		}
		if application.Status != api.ApplicationStatusSelected {
			return api.Application{}, apperror.Conflict(api.ErrorCodeApplicationNotSelected)
		}
		application.Released = true
		if err := tx.freeSeat(offer, application); err != nil {
			return api.Application{}, err
		}
		if err := tx.recordHistory(offer.ID, api.OfferActionReleased, &actor.UserID, &application.UserID); err != nil {
			return api.Application{}, err
		}
		return application.toAPI(), tx.batch.NotifyUsers(offer.newContent(api.NotificationTypeSeatReleased), application.UserID)
	})
}
