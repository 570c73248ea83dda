package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/calendar"
	"wardline/server/internal/database"
	"wardline/server/internal/institution"
	"wardline/server/internal/mail"
	"wardline/server/internal/membership"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
)

// DeleteMe ends the caller's sessions, memberships and seats at once. PurgeDeletedAccounts removes the data later.
func (s *Service) DeleteMe(ctx context.Context, actor model.Actor) (api.Deletion, error) {
	now := s.Clock.Now()
	var joinedInstitutionID *uuid.UUID
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		// The institution's lock precedes the user's.
		if actor.InstitutionID != nil {
			if _, err := database.LockInstitution(tx, *actor.InstitutionID); err != nil {
				return err
			}
		}
		user, err := database.LockAndGetActor(tx, actor)
		if err != nil {
			return err
		}
		if user.InstitutionID != nil && (actor.InstitutionID == nil || *actor.InstitutionID != *user.InstitutionID) {
			joinedInstitutionID = user.InstitutionID
			return nil
		}
		if err := tx.Model(&user).Update("deletion_requested_at", now).Error; err != nil {
			return fmt.Errorf("mark user %s as deleted: %w", user.ID, err)
		}
		if err := detachAccount(tx, batch, user, now); err != nil {
			return err
		}
		if err := mail.DiscardPending(tx, user.ID); err != nil {
			return err
		}
		return revokeCredentials(tx, batch, user.ID, nil)
	})
	if joinedInstitutionID != nil {
		// The manager joined it since authentication. Only a new transaction can lock it first.
		actor.InstitutionID = joinedInstitutionID
		return s.DeleteMe(ctx, actor)
	}
	return api.Deletion{DeletionRequestedAt: now}, err
}

func detachAccount(tx *gorm.DB, batch *notification.Batch, user model.User, now time.Time) error {
	switch {
	case user.Role == api.RoleProfessional:
		return detachProfessional(tx, batch, user.ID, now)
	case user.InstitutionID != nil:
		return institution.DetachManager(tx, batch, *user.InstitutionID, user.ID, now)
	default:
		return nil
	}
}

func detachProfessional(tx *gorm.DB, batch *notification.Batch, userID uuid.UUID, now time.Time) error {
	if err := offer.VacateFutureSeats(tx, batch, now, userID); err != nil {
		return err
	}
	if err := membership.EndAll(tx, batch, userID, now); err != nil {
		return err
	}
	return calendar.DeleteFeed(tx, userID)
}
