package offer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// GetManaged returns an offer of the manager's institution.
func (s *Service) GetManaged(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Offer, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.Offer{}, err
	}
	return readManagedOffer(s.DB.WithContext(ctx), institutionID, offerID)
}

func readManagedOffer(db *gorm.DB, institutionID, offerID uuid.UUID) (api.Offer, error) {
	row, err := queryRow[managedRow](db,
		`SELECT `+managedColumns+` FROM `+offerTables+` WHERE o.id = ? AND o.institution_id = ?`, offerID, institutionID)
	if err != nil {
		return api.Offer{}, err
	}
	return row.toAPI(), nil
}
