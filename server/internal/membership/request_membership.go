package membership

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Request creates a pending membership and notifies the institution's managers.
func (s *Service) Request(ctx context.Context, actor model.Actor, request api.MembershipRequest) (view api.Membership, err error) {
	if err := s.checkJoinCode(ctx, actor, request); err != nil {
		return view, err
	}
	now := s.Clock.Now()
	requested := model.Membership{
		ID:            *cmp.Or(request.ID, new(model.NewID())),
		InstitutionID: request.InstitutionID,
		UserID:        actor.UserID,
		Status:        api.MembershipStatusPending,
		Via:           request.Via,
		CreatedAt:     now,
	}
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		locked, err := database.LockInstitutionForShare(tx, request.InstitutionID)
		if err != nil {
			return err
		}
		if err := database.LockActor(tx, actor); err != nil {
			return err
		}
		// A repeated request returns the first result.
		stored, err := findVisible(tx, actor, requested.ID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			stored, err = requested, insertRequest(tx, batch, requested, locked)
		}
		if err != nil {
			return err
		}
		if stored.InstitutionID != request.InstitutionID {
			return apperror.Conflict(api.ErrorCodeIDConflict)
		}
		view, err = buildDetail(tx, actor, stored, now)
		return err
	})
	return view, err
}

// checkJoinCode makes "via code" mean that the professional knew the institution's code.
func (s *Service) checkJoinCode(ctx context.Context, actor model.Actor, request api.MembershipRequest) error {
	if request.Via != api.MembershipViaCode {
		return nil
	}
	if request.JoinCode == nil {
		return apperror.InvalidField("joinCode", api.FieldErrorCodeRequired)
	}
	resolved, err := s.Institutions.ResolveJoinCode(ctx, actor, *request.JoinCode)
	if err == nil && resolved.ID != request.InstitutionID {
		return apperror.New(http.StatusNotFound, api.ErrorCodeUnknownJoinCode)
	}
	return err
}

func insertRequest(tx *gorm.DB, batch *notification.Batch, requested model.Membership, locked model.Institution) error {
	if !institution.IsListed(locked) {
		return apperror.NotFound()
	}
	if err := checkNoBlockingMembership(tx, requested); err != nil {
		return err
	}
	if err := checkProfileAndDocument(tx, requested.UserID); err != nil {
		return err
	}
	err := tx.Create(&requested).Error
	if database.ViolatesConstraint(err, "memberships_pkey") {
		return apperror.Conflict(api.ErrorCodeIDConflict)
	}
	if err != nil {
		return fmt.Errorf("insert membership %s: %w", requested.ID, err)
	}
	announceChange(batch, requested)
	return batch.NotifyManagers(locked.ID, notification.NewMembershipContent(api.NotificationTypeMembershipRequested, requested, locked))
}

func checkNoBlockingMembership(tx *gorm.DB, requested model.Membership) error {
	var current model.Membership
	err := tx.Where("user_id = ? AND institution_id = ?", requested.UserID, requested.InstitutionID).
		Order("request_number DESC").Limit(1).Find(&current).Error
	switch {
	case err != nil:
		return fmt.Errorf("get current membership of user %s: %w", requested.UserID, err)
	case current.IsActive():
		return apperror.Conflict(api.ErrorCodeMembershipExists)
	case current.GetCooldownEnd(requested.CreatedAt) != nil:
		return apperror.Conflict(api.ErrorCodeMembershipCooldownActive)
	}
	return nil
}

func checkProfileAndDocument(tx *gorm.DB, userID uuid.UUID) error {
	var progress struct{ HasProfile, HasDocument bool }
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM profiles WHERE user_id = ?) AS has_profile,
			EXISTS (SELECT FROM documents WHERE user_id = ? AND status = 'uploaded') AS has_document`, userID, userID).
		Scan(&progress).Error
	switch {
	case err != nil:
		return fmt.Errorf("check profile and documents of user %s: %w", userID, err)
	case !progress.HasProfile:
		return apperror.Conflict(api.ErrorCodeProfileIncomplete)
	case !progress.HasDocument:
		return apperror.Conflict(api.ErrorCodeDocumentRequired)
	}
	return nil
}
