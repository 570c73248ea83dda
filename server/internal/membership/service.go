// Package membership manages professionals' requests to join institutions' networks.
//
// Each request is a row. The latest row of a professional and an institution is their current
// membership, and every write to it holds the professional's user lock.
package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// isCurrentSQL is the condition for the latest membership of its pair. An active one always is.
const isCurrentSQL = `(memberships.status IN ('pending', 'accepted') OR NOT EXISTS (
	SELECT FROM memberships AS later
	WHERE later.user_id = memberships.user_id AND later.institution_id = memberships.institution_id
		AND later.request_number > memberships.request_number))`

// Service holds the dependencies of the membership operations.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Notifier     notification.Notifier
	Institutions *institution.Service
}

// selectVisible restricts a query to the caller's memberships, or to those of the caller's
// institution whose professional is not deleting their account.
func selectVisible(db *gorm.DB, actor model.Actor) (*gorm.DB, error) {
	query := db.Table("memberships").Select("memberships.*")
	if actor.Role == api.RoleProfessional {
		return query.Where("memberships.user_id = ?", actor.UserID), nil
	}
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return nil, err
	}
	return query.Joins("JOIN users ON users.id = memberships.user_id AND users.deletion_requested_at IS NULL").
		Where("memberships.institution_id = ?", institutionID), nil
}

func findVisible(db *gorm.DB, actor model.Actor, membershipID uuid.UUID) (model.Membership, error) {
	var stored model.Membership
	query, err := selectVisible(db, actor)
	if err != nil {
		return stored, err
	}
	if err := query.Where("memberships.id = ?", membershipID).Take(&stored).Error; err != nil {
		return stored, fmt.Errorf("get membership %s: %w", membershipID, database.TranslateNotFound(err))
	}
	return stored, nil
}

// announceChange refreshes both sides' lists, and the professional's onboarding steps and feed.
func announceChange(batch *notification.Batch, changed model.Membership) {
	professional := notification.ToUsers(changed.UserID)
	batch.AddChange(api.ResourceMembership, changed.ID, notification.ToManagers(changed.InstitutionID))
	batch.AddChange(api.ResourceMembership, changed.ID, professional)
	batch.AddChange(api.ResourceAccount, changed.UserID, professional)
	if changed.Status == api.MembershipStatusAccepted || changed.Status == api.MembershipStatusLeft {
		batch.AddChange(api.ResourceOffer, uuid.Nil, professional)
	}
}
