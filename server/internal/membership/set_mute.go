package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// SetMute suppresses, or restores, the new-offer alerts of one of the caller's institutions.
func (s *Service) SetMute(ctx context.Context, actor model.Actor, membershipID uuid.UUID, isMuted bool) (view api.Membership, err error) {
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		stored, _, err := lockMembership(tx, actor, membershipID)
		if err != nil {
			return err
		}
		if err := tx.Model(&stored).Where("id = ?", stored.ID).Update("muted", isMuted).Error; err != nil {
			return fmt.Errorf("mute membership %s: %w", membershipID, err)
		}
		batch.AddChange(api.ResourceMembership, membershipID, notification.ToUsers(actor.UserID))
		view, err = buildDetail(tx, actor, stored, now)
		return err
	})
	return view, err
}
