package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// Apply creates or renews the professional's application. With instant booking it may confirm it.
func (s *Service) Apply(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Application, error) {
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		if _, err := database.LockActor(tx.db, actor); err != nil {
			return api.Application{}, err
		}
		offer, err := lockOffer(tx.db, `o.id = ? AND `+isPublishedCondition+` AND `+isEligibleCondition, offerID, actor.UserID)
		if err != nil {
			return api.Application{}, err
		}
		application, err := readApplication(tx.db, offerID, actor.UserID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			application = &applicationRow{model.Application{ID: model.NewID(), OfferID: offerID, UserID: actor.UserID}}
		} else if err != nil {
			return api.Application{}, err
		}
		if application.isActive() {
			return application.toAPI(), nil
		}
		if err := checkOfferOpen(offer, tx.now); err != nil {
			return api.Application{}, err
		}
		if err := checkNoOverlap(tx.db, offer, actor.UserID); err != nil {
			return api.Application{}, err
		}
		err = s.submitApplication(tx, offer, application)
		return application.toAPI(), err
	})
}

func (s *Service) submitApplication(tx transaction, offer *offerRow, application *applicationRow) error {
	if err := tx.savePendingApplication(offer, application); err != nil {
		return err
	}
	notificationType := api.NotificationTypeApplicationReceived
	if offer.InstantBooking {
		result, err := s.assessProfessional(tx.db, tx.now, offer, application.UserID)
		if err != nil {
			return err
		}
		if canBookInstantly(offer, application.Released, result) {
			notificationType = api.NotificationTypeSeatBooked
			if err := tx.confirmApplication(offer, application, api.OfferActionInstantlyBooked, nil); err != nil {
				return err
			}
		}
	}
	tx.announceApplication(offer, application.UserID)
	return tx.batch.NotifyManagers(offer.InstitutionID, offer.newContent(notificationType).WithSubject(application.UserID))
}

// savePendingApplication resets created_at, so a renewed application goes to the end of the order.
func (tx transaction) savePendingApplication(offer *offerRow, application *applicationRow) error {
	application.Status, application.CreatedAt, application.DecidedAt = api.ApplicationStatusApplied, tx.now, nil
	err := tx.db.Exec(`
		INSERT INTO applications (id, offer_id, user_id, status, starts_at, ends_at, created_at)
		VALUES (?, ?, ?, 'applied', ?, ?, ?)
		ON CONFLICT (offer_id, user_id) DO UPDATE SET status = 'applied', created_at = excluded.created_at, decided_at = NULL`,
		application.ID, offer.ID, application.UserID, offer.StartsAt, offer.EndsAt, tx.now).Error
	if err != nil {
		return fmt.Errorf("save application to offer %s: %w", offer.ID, err)
	}
	return nil
}
