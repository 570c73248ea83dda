package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// EndAll ends the active memberships of a professional whose account is being deleted. The caller
// holds the user lock and has vacated the seats already: closing an institution also writes offers
// before memberships, and the opposite order could deadlock with it.
func EndAll(tx *gorm.DB, batch *notification.Batch, userID uuid.UUID, now time.Time) error {
	var ended []model.Membership
	err := tx.Raw(`
		UPDATE memberships SET status = 'left', decided_at = ?
		WHERE id IN (
			SELECT id FROM memberships WHERE user_id = ? AND status IN ('pending', 'accepted') ORDER BY id FOR NO KEY UPDATE
		)
		RETURNING *`, now, userID).Scan(&ended).Error
	if err != nil {
		return fmt.Errorf("end memberships of user %s: %w", userID, err)
	}
	for _, stored := range ended {
		batch.AddChange(api.ResourceMembership, stored.ID, notification.ToManagers(stored.InstitutionID))
	}
	return nil
}
