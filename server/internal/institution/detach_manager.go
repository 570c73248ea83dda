package institution

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
)

// DetachManager removes a manager whose account is being deleted, and closes the institution if
// they are its last. The caller takes the institution's lock before the user's.
func DetachManager(tx *gorm.DB, batch *notification.Batch, institutionID, managerID uuid.UUID, now time.Time) error {
	locked, err := database.LockInstitution(tx, institutionID)
	if err != nil {
		return err
	}
	managerIDs, err := listManagerIDs(tx, institutionID)
	if err != nil || !slices.Contains(managerIDs, managerID) {
		return err
	}
	// Closing comes first, because offers are locked before the manager's inbox.
	if len(managerIDs) == 1 {
		if err := closeInstitution(tx, batch, locked, now); err != nil {
			return err
		}
	}
	return revokeManager(tx, batch, institutionID, managerID)
}

func closeInstitution(tx *gorm.DB, batch *notification.Batch, locked model.Institution, now time.Time) error {
	if err := tx.Model(&locked).Update("closed_at", now).Error; err != nil {
		return fmt.Errorf("close institution %s: %w", locked.ID, err)
	}
	if err := offer.CancelFutureOffers(tx, batch, now, locked.ID); err != nil {
		return err
	}
	var memberIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE memberships SET status = 'left', decided_at = ?
		WHERE id IN (
			SELECT id FROM memberships WHERE institution_id = ? AND status IN ('pending', 'accepted') ORDER BY id FOR NO KEY UPDATE
		)
		RETURNING user_id`, now, locked.ID).Scan(&memberIDs).Error
	if err != nil {
		return fmt.Errorf("end memberships of institution %s: %w", locked.ID, err)
	}
	for _, resource := range []api.Resource{api.ResourceMembership, api.ResourceOffer, api.ResourceAccount} {
		batch.AddChange(resource, uuid.Nil, notification.ToUsers(memberIDs...))
	}
	return nil
}
