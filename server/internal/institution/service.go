// Package institution manages institutions, their join codes and their managers.
package institution

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
)

// listedSQL is the condition for an institution that professionals can find and join.
const listedSQL = "suspended_at IS NULL AND closed_at IS NULL"

// Service holds the dependencies of the institution operations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Notifier notification.Notifier
	Limiter  *ratelimit.Limiter
}

// IsListed reports whether professionals can find and join the institution.
func IsListed(stored model.Institution) bool {
	return stored.SuspendedAt == nil && stored.ClosedAt == nil
}

// checkManagedInstitution refuses any institution but the caller's.
func checkManagedInstitution(actor model.Actor, institutionID uuid.UUID) error {
	managedID, err := actor.RequireInstitution()
	if err == nil && managedID != institutionID {
		return apperror.NotFound()
	}
	return err
}

func lockManagedInstitution(tx *gorm.DB, actor model.Actor, institutionID uuid.UUID) (model.Institution, error) {
	if err := checkManagedInstitution(actor, institutionID); err != nil {
		return model.Institution{}, err
	}
	locked, err := database.LockInstitution(tx, institutionID)
	if err != nil {
		return locked, err
	}
	return locked, database.CheckManager(tx, actor, locked)
}

// announceChange refreshes the screens of the institution's managers and members.
func announceChange(batch *notification.Batch, institutionID uuid.UUID) {
	for _, audience := range []notification.Audience{notification.ToManagers(institutionID), notification.ToMembers(institutionID, "")} {
		batch.AddChange(api.ResourceInstitution, institutionID, audience)
	}
}

// announceManagerChange refreshes the managers' accounts, which show the institution's name and
// whether one is its last manager, and the account of the manager who joined or left.
func announceManagerChange(batch *notification.Batch, institutionID, managerID uuid.UUID) {
	batch.AddChange(api.ResourceInstitution, institutionID, notification.ToManagers(institutionID))
	batch.AddChange(api.ResourceAccount, uuid.Nil, notification.ToManagers(institutionID))
	batch.AddChange(api.ResourceAccount, managerID, notification.ToUsers(managerID))
}
