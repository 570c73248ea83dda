package institution

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const invitationLifetime = 7 * 24 * time.Hour

type invitation struct {
	CodeHash      []byte
	InstitutionID uuid.UUID
	CreatedBy     uuid.UUID
	ExpiresAt     time.Time
}

// CreateInvitation returns a single-use code that makes another manager a co-manager.
// Only its hash is stored.
func (s *Service) CreateInvitation(ctx context.Context, actor model.Actor, institutionID uuid.UUID) (api.Invitation, error) {
	code, err := generateCode(rand.Reader, invitationCodeLength)
	if err != nil {
		return api.Invitation{}, err
	}
	now := s.Clock.Now()
	created := invitation{
		CodeHash:      hashInvitationCode(code),
		InstitutionID: institutionID,
		CreatedBy:     actor.UserID,
		ExpiresAt:     now.Add(invitationLifetime),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockManagedInstitution(tx, actor, institutionID); err != nil {
			return err
		}
		if err := tx.Where("created_by = ? AND expires_at <= ?", actor.UserID, now).Delete(&invitation{}).Error; err != nil {
			return fmt.Errorf("delete expired invitations of manager %s: %w", actor.UserID, err)
		}
		if err := tx.Create(&created).Error; err != nil {
			return fmt.Errorf("insert invitation to institution %s: %w", institutionID, err)
		}
		return nil
	})
	return api.Invitation{Code: code, ExpiresAt: created.ExpiresAt}, err
}

// AcceptInvitation makes a manager without an institution a co-manager, and consumes the invitation.
func (s *Service) AcceptInvitation(ctx context.Context, actor model.Actor, code string) (view api.Institution, err error) {
	if actor.InstitutionID != nil {
		return view, apperror.Conflict(api.ErrorCodeInstitutionExists)
	}
	now, codeHash := s.Clock.Now(), hashInvitationCode(code)
	condition := gorm.Expr("id = (SELECT institution_id FROM invitations WHERE code_hash = ? AND expires_at > ?)", codeHash, now)
	inviting, err := s.findByCode(ctx, actor, unknownInvitationRule, condition, api.ErrorCodeUnknownInvitationCode)
	if err != nil {
		return view, err
	}

	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		locked, err := database.LockInstitution(tx, inviting.ID)
		if err != nil {
			return err
		}
		manager, err := database.LockAndGetActor(tx, actor)
		if err != nil {
			return err
		}
		if manager.InstitutionID != nil {
			return apperror.Conflict(api.ErrorCodeInstitutionExists)
		}
		if err := consumeInvitation(tx, locked, codeHash); err != nil {
			return err
		}
		if err := attachManager(tx, batch, locked.ID, manager.ID); err != nil {
			return err
		}
		view, err = buildManagerView(tx, locked, now)
		return err
	})
	return view, err
}

func consumeInvitation(tx *gorm.DB, locked model.Institution, codeHash []byte) error {
	result := tx.Exec("DELETE FROM invitations WHERE code_hash = ?", codeHash)
	if result.Error != nil {
		return fmt.Errorf("consume invitation to institution %s: %w", locked.ID, result.Error)
	}
	if result.RowsAffected == 0 || !IsListed(locked) {
		return apperror.New(http.StatusNotFound, api.ErrorCodeUnknownInvitationCode)
	}
	return nil
}
