package offer

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// DeleteDraft removes an offer that was never published.
func (s *Service) DeleteDraft(ctx context.Context, actor model.Actor, offerID uuid.UUID) error {
	_, err := runManagedTransaction(ctx, s, actor, database.LockInstitutionForShare, func(tx managedTransaction) (struct{}, error) {
		offer, err := lockInstitutionOffer(tx.db, tx.institution.ID, offerID)
		if err != nil {
			return struct{}{}, err
		}
		if offer.Status != api.OfferStatusDraft {
			return struct{}{}, apperror.Conflict(api.ErrorCodeOfferNotDraft)
		}
		tx.announceOffer(offer)
		return struct{}{}, tx.db.Delete(&model.Offer{ID: offerID}).Error
	})
	return err
}
