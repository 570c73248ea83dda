// Package profile stores a professional's identity.
package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/clock"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Service holds the dependencies of the profile operations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Notifier notification.Notifier
}

// ToAPI returns the API representation of a stored profile, which is always complete.
func ToAPI(stored model.Profile) api.Profile {
	return api.Profile{
		UserID:          stored.UserID,
		FirstName:       stored.FirstName,
		LastName:        stored.LastName,
		Profession:      stored.Profession,
		ProfessionOther: stored.ProfessionOther,
		Phone:           stored.Phone,
		LicenceNumber:   stored.LicenceNumber,
		Complete:        true,
	}
}

// AnnounceChange refreshes the screens that show a professional's profile or documents: their own,
// and those of the managers who have access.
func AnnounceChange(tx *gorm.DB, batch *notification.Batch, userID uuid.UUID) error {
	var memberships []model.Membership
	if err := tx.Where("user_id = ? AND status IN ('pending', 'accepted')", userID).Find(&memberships).Error; err != nil {
		return fmt.Errorf("list active memberships of user %s: %w", userID, err)
	}
	batch.AddChange(api.ResourceAccount, userID, notification.ToUsers(userID))
	for _, active := range memberships {
		batch.AddChange(api.ResourceMembership, active.ID, notification.ToManagers(active.InstitutionID))
	}
	return nil
}
