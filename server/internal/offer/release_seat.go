package offer

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// ReleaseSeat cancels a confirmed application at any time before the start.
func (s *Service) ReleaseSeat(ctx context.Context, actor model.Actor, offerID, applicationID uuid.UUID) (api.Application, error) {
	return s.changeApplication(ctx, actor, offerID, applicationID, func(tx transaction, offer *offerRow, application *applicationRow) error {
		if application.Status == api.ApplicationStatusCancelled {
			return nil
		}
		if err := checkOfferLive(offer, tx.now); err != nil {
			return err
		}
		if application.Status != api.ApplicationStatusSelected {
			return apperror.Conflict(api.ErrorCodeApplicationNotSelected)
		}
		application.Released = true
		offer.Filled--
		return tx.saveSeats(offer, application.UserID,
			tx.prepareDecision(application, api.ApplicationStatusCancelled),
			tx.buildHistoryInsert(offer.ID, api.OfferActionReleased, &actor.UserID, &application.UserID),
			tx.batch.PrepareInsert(offer.newContent(api.NotificationTypeSeatReleased), notification.MatchUser(application.UserID)))
	})
}
