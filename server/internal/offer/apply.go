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
		// Saving comes first because its result spares two reads. A refusal rolls it back.
		application, err := tx.savePendingApplication(offer, actor.UserID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			return readActiveApplication(tx, offerID, actor.UserID)
		}
		if err != nil {
			return api.Application{}, fmt.Errorf("save application to offer %s: %w", offerID, err)
		}
		if err := checkOfferOpen(offer, tx.now); err != nil {
			return api.Application{}, err
		}
		if err := checkNoOverlap(application); err != nil {
			return api.Application{}, err
		}
		err = s.submitApplication(tx, offer, application)
		return application.toAPI(), err
	})
}

func (s *Service) submitApplication(tx transaction, offer *offerRow, application *applicationRow) error {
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
// It leaves a pending or confirmed application unchanged, and then returns a 404.
func (tx transaction) savePendingApplication(offer *offerRow, userID uuid.UUID) (*applicationRow, error) {
	return queryRow[applicationRow](tx.db, `
		INSERT INTO applications AS a (id, offer_id, user_id, status, starts_at, ends_at, created_at)
		VALUES (?, ?, ?, 'applied', ?, ?, ?)
		ON CONFLICT (offer_id, user_id) DO UPDATE SET status = 'applied', created_at = excluded.created_at, decided_at = NULL
			WHERE a.status NOT IN ('applied', 'selected')
		RETURNING `+applicationColumns,
		model.NewID(), offer.ID, userID, offer.StartsAt, offer.EndsAt, tx.now)
}

func readActiveApplication(tx transaction, offerID, userID uuid.UUID) (api.Application, error) {
	application, err := readApplication(tx.db, offerID, userID)
	if err != nil {
		return api.Application{}, err
	}
	return application.toAPI(), nil
}
