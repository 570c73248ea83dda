package institution

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Update edits the caller's institution. A new name or address clears the operator's verification.
func (s *Service) Update(ctx context.Context, actor model.Actor, institutionID uuid.UUID, request api.UpdateInstitutionRequest) (view api.Institution, err error) {
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		locked, err := lockManagedInstitution(tx, actor, institutionID)
		if err != nil {
			return err
		}
		updated := locked
		if err := applyFields(&updated, request); err != nil {
			return err
		}
		if err := checkTimeZoneChange(tx, locked, updated.TimeZone, now); err != nil {
			return err
		}
		if updated.Name != locked.Name || updated.Address != locked.Address {
			updated.VerifiedAt = nil
		}
		err = tx.Select("name", "kind", "sector", "address", "lat", "lon", "geohash", "time_zone", "phone", "currency", "verified_at").
			Updates(&updated).Error
		if err != nil {
			return fmt.Errorf("update institution %s: %w", institutionID, err)
		}
		announceChange(batch, institutionID)
		view, err = buildManagerView(tx, updated, now)
		return err
	})
	return view, err
}
