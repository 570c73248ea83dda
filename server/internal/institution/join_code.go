package institution

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/textinput"
)

// ResolveJoinCode returns the listed institution with the typed code. Call it outside any transaction.
func (s *Service) ResolveJoinCode(ctx context.Context, actor model.Actor, code string) (model.Institution, error) {
	condition := gorm.Expr("join_code = ?", textinput.NormalizeCode(code))
	return s.findByCode(ctx, actor, unknownJoinCodeRule, condition, api.ErrorCodeUnknownJoinCode)
}

// GetByJoinCode returns the institution that a professional confirms before asking to join.
func (s *Service) GetByJoinCode(ctx context.Context, actor model.Actor, code string) (api.Institution, error) {
	stored, err := s.ResolveJoinCode(ctx, actor, code)
	if err != nil {
		return api.Institution{}, err
	}
	return buildProfessionalView(s.DB.WithContext(ctx), actor.UserID, stored, s.Clock.Now())
}

// RegenerateJoinCode replaces the join code. Existing memberships are unaffected.
func (s *Service) RegenerateJoinCode(ctx context.Context, actor model.Actor, institutionID uuid.UUID) (view api.Institution, err error) {
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		locked, err := lockManagedInstitution(tx, actor, institutionID)
		if err != nil {
			return err
		}
		err = writeWithUniqueJoinCode(tx, rand.Reader, func(tx *gorm.DB, joinCode string) error {
			locked.JoinCode = joinCode
			return tx.Select("join_code").Updates(&locked).Error
		})
		if err != nil {
			return fmt.Errorf("replace join code of institution %s: %w", institutionID, err)
		}
		batch.AddChange(api.ResourceInstitution, institutionID, notification.ToManagers(institutionID))
		view, err = buildManagerView(tx, locked, now)
		return err
	})
	return view, err
}
