package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
	"wardline/server/internal/textinput"
)

// Update accepts, refuses or ends a membership. Repeating it returns the current state.
func (s *Service) Update(ctx context.Context, actor model.Actor, membershipID uuid.UUID, request api.UpdateMembershipRequest) (view api.Membership, err error) {
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		stored, locked, err := lockMembership(tx, actor, membershipID)
		if err != nil {
			return err
		}
		if err := checkRequestedStatus(actor, request.Status); err != nil {
			return err
		}
		if stored.Status != request.Status {
			if err := prepareTransition(tx, batch, stored, request.Status, now); err != nil {
				return err
			}
			if err := writeStatus(tx, &stored, request, now); err != nil {
				return err
			}
			announceChange(batch, stored)
			if err := notifyProfessional(batch, actor, stored, locked); err != nil {
				return err
			}
		}
		view, err = buildDetail(tx, actor, stored, now)
		return err
	})
	return view, err
}

// lockMembership locks the institution and then the professional, and reads the membership under both.
func lockMembership(tx *gorm.DB, actor model.Actor, membershipID uuid.UUID) (stored model.Membership, locked model.Institution, err error) {
	if stored, err = findVisible(tx, actor, membershipID); err != nil {
		return stored, locked, err
	}
	if locked, err = database.LockInstitutionForShare(tx, stored.InstitutionID); err != nil {
		return stored, locked, err
	}
	if actor.Role == api.RoleManager {
		if err := database.CheckManager(tx, actor, locked); err != nil {
			return stored, locked, err
		}
	}
	if _, err := database.LockUser(tx, stored.UserID); err != nil {
		return stored, locked, err
	}
	stored, err = findVisible(tx, actor, membershipID)
	return stored, locked, err
}

func checkRequestedStatus(actor model.Actor, status api.MembershipStatus) error {
	if status == api.MembershipStatusPending {
		return apperror.InvalidField("status", api.FieldErrorCodeInvalid)
	}
	if status != api.MembershipStatusLeft && actor.Role != api.RoleManager {
		return apperror.WrongRole()
	}
	return nil
}

// prepareTransition refuses a status that stored cannot take. Before a member leaves, it withdraws
// their pending applications at the institution.
func prepareTransition(tx *gorm.DB, batch *notification.Batch, stored model.Membership, status api.MembershipStatus, now time.Time) error {
	if stored.Status == api.MembershipStatusPending {
		return nil
	}
	if stored.Status != api.MembershipStatusAccepted || status != api.MembershipStatusLeft {
		return apperror.Conflict(api.ErrorCodeMembershipAlreadyDecided)
	}
	hasShifts, err := offer.HasUpcomingShifts(tx, now, stored.UserID, stored.InstitutionID)
	if err != nil {
		return err
	}
	if hasShifts {
		return apperror.Conflict(api.ErrorCodeHasUpcomingShifts)
	}
	return offer.WithdrawPendingApplications(tx, batch, now, stored.UserID, stored.InstitutionID)
}

func writeStatus(tx *gorm.DB, stored *model.Membership, request api.UpdateMembershipRequest, now time.Time) error {
	stored.Status, stored.DecidedAt = request.Status, &now
	if request.Status == api.MembershipStatusRefused {
		stored.RefusalReason = textinput.NormalizeOptional(request.RefusalReason, textinput.NormalizeMultiline)
	}
	if err := tx.Select("status", "decided_at", "refusal_reason").Where("id = ?", stored.ID).Updates(stored).Error; err != nil {
		return fmt.Errorf("update membership %s: %w", stored.ID, err)
	}
	return nil
}

func notifyProfessional(batch *notification.Batch, actor model.Actor, updated model.Membership, locked model.Institution) error {
	if actor.Role != api.RoleManager {
		return nil
	}
	notificationType := api.NotificationTypeMembershipDecided
	if updated.Status == api.MembershipStatusLeft {
		notificationType = api.NotificationTypeMembershipRemoved
	}
	return batch.NotifyUsers(notification.NewMembershipContent(notificationType, updated, locked), updated.UserID)
}
