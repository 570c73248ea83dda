package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Create stores a draft. Repeating a request with the same id returns the stored offer.
func (s *Service) Create(ctx context.Context, actor model.Actor, request api.CreateOfferRequest) (api.Offer, error) {
	offerID := getValueOr(request.ID, model.NewID())
	return runManagedTransaction(ctx, s, actor, database.LockInstitutionForShare, func(tx managedTransaction) (api.Offer, error) {
		// A repeated request skips validation, because its start may have passed since the first.
		existing, err := readManagedOffer(tx.db, tx.institution.ID, offerID)
		if !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return existing, err
		}
		if err := tx.insertDraft(offerID, request); err != nil {
			return api.Offer{}, err
		}
		created, err := readManagedOffer(tx.db, tx.institution.ID, offerID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) {
			return api.Offer{}, apperror.Conflict(api.ErrorCodeIDConflict)
		}
		return created, err
	})
}

func (tx managedTransaction) insertDraft(offerID uuid.UUID, request api.CreateOfferRequest) error {
	shift, err := resolveShift(wallClockTimes{request.Date, request.StartTime, request.EndTime}, tx.location, tx.now)
	if err != nil {
		return err
	}
	draft, err := buildDraft(request, shift, tx.institution, tx.now)
	if err != nil {
		return err
	}
	draft.ID = offerID
	if err := tx.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&draft).Error; err != nil {
		return fmt.Errorf("insert offer %s: %w", offerID, err)
	}
	tx.batch.AddChange(api.ResourceOffer, offerID, notification.ToManagers(tx.institution.ID))
	return nil
}
