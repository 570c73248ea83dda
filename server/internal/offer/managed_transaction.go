package offer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// managedTransaction is a manager's transaction that holds the institution's lock, so the
// institution cannot close or be suspended while an offer opens.
type managedTransaction struct {
	transaction
	institution model.Institution
	location    *time.Location
}

type institutionLock func(*gorm.DB, uuid.UUID) (model.Institution, error)

func runManagedTransaction[Result any](
	ctx context.Context, s *Service, actor model.Actor, lock institutionLock, operation func(managedTransaction) (Result, error),
) (Result, error) {
	var zero Result
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return zero, err
	}
	return runTransaction(ctx, s, func(tx transaction) (Result, error) {
		institution, err := lock(tx.db, institutionID)
		if err != nil {
			return zero, err
		}
		if err := database.CheckManager(tx.db, actor, institution); err != nil {
			return zero, err
		}
		location, err := walltime.LoadLocation(institution.TimeZone)
		if err != nil {
			return zero, err
		}
		return operation(managedTransaction{transaction: tx, institution: institution, location: location})
	})
}

// changeOffer runs change on a locked offer of the manager's institution, and returns the offer as stored.
func (s *Service) changeOffer(
	ctx context.Context, actor model.Actor, offerID uuid.UUID, change func(managedTransaction, *offerRow) error,
) (api.Offer, error) {
	return runManagedTransaction(ctx, s, actor, database.LockInstitutionForShare, func(tx managedTransaction) (api.Offer, error) {
		offer, err := lockInstitutionOffer(tx.db, tx.institution.ID, offerID)
		if err != nil {
			return api.Offer{}, err
		}
		if err := change(tx, offer); err != nil {
			return api.Offer{}, err
		}
		return readManagedOffer(tx.db, tx.institution.ID, offerID)
	})
}

// changeApplication runs change on a locked application to an offer of the manager's institution.
func (s *Service) changeApplication(
	ctx context.Context, actor model.Actor, offerID, applicationID uuid.UUID, change func(transaction, *offerRow, *applicationRow) error,
) (api.Application, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.Application{}, err
	}
	return runTransaction(ctx, s, func(tx transaction) (api.Application, error) {
		offer, application, err := lockApplicant(tx.db, actor.UserID, institutionID, offerID, applicationID)
		if err != nil {
			return api.Application{}, err
		}
		err = change(tx, offer, application)
		return application.toAPI(), err
	})
}
