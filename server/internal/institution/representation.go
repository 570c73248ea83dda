package institution

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// ToAPI returns the fields of an institution that any professional may see.
func ToAPI(stored model.Institution, now time.Time) (api.Institution, error) {
	location, err := walltime.LoadLocation(stored.TimeZone)
	if err != nil {
		return api.Institution{}, fmt.Errorf("institution %s: %w", stored.ID, err)
	}
	_, offsetSeconds := now.In(location).Zone()
	return api.Institution{
		ID:               stored.ID,
		Name:             stored.Name,
		Kind:             stored.Kind,
		Sector:           stored.Sector,
		Address:          stored.Address,
		Lat:              stored.Lat,
		Lon:              stored.Lon,
		Geohash:          stored.Geohash,
		TimeZone:         stored.TimeZone,
		UtcOffsetMinutes: offsetSeconds / 60,
		Phone:            stored.Phone,
		Currency:         stored.Currency,
		Verified:         stored.VerifiedAt != nil,
		Suspended:        stored.SuspendedAt != nil,
		CreatedAt:        stored.CreatedAt,
	}, nil
}

// buildManagerView adds the fields that only the institution's managers see.
func buildManagerView(db *gorm.DB, stored model.Institution, now time.Time) (api.Institution, error) {
	view, err := ToAPI(stored, now)
	if err != nil {
		return view, err
	}
	managerIDs, err := listManagerIDs(db, stored.ID)
	view.JoinCode, view.ManagerIds = &stored.JoinCode, &managerIDs
	return view, err
}

// buildProfessionalViews adds the professional's current membership to each institution.
func buildProfessionalViews(db *gorm.DB, userID uuid.UUID, institutions []model.Institution, now time.Time) ([]api.Institution, error) {
	var memberships []model.Membership
	if err := db.Where("user_id = ?", userID).Order("request_number").Find(&memberships).Error; err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	currentByInstitution := make(map[uuid.UUID]model.Membership, len(memberships))
	for _, current := range memberships {
		currentByInstitution[current.InstitutionID] = current
	}

	views := make([]api.Institution, len(institutions))
	for index, stored := range institutions {
		view, err := ToAPI(stored, now)
		if err != nil {
			return nil, err
		}
		if current, exists := currentByInstitution[stored.ID]; exists {
			view.MembershipStatus, view.CanRequestAgainAt = &current.Status, current.GetCooldownEnd(now)
		}
		views[index] = view
	}
	return views, nil
}

func buildProfessionalView(db *gorm.DB, userID uuid.UUID, stored model.Institution, now time.Time) (api.Institution, error) {
	views, err := buildProfessionalViews(db, userID, []model.Institution{stored}, now)
	if err != nil {
		return api.Institution{}, err
	}
	return views[0], nil
}
