package offer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// applicationColumns selects an applicationRow from applications a, in the order of getScanTargets.
const applicationColumns = `a.id, a.offer_id, a.user_id, a.status, a.released, a.created_at, a.decided_at, ` + overlapsConfirmedShift

type applicationRow struct {
	model.Application
	hasShiftOverlap bool
}

func (a *applicationRow) getScanTargets() []any {
	return []any{&a.ID, &a.OfferID, &a.UserID, (*string)(&a.Status), &a.Released, &a.CreatedAt, &a.DecidedAt, &a.hasShiftOverlap}
}

func (a *applicationRow) toAPI() api.Application {
	return api.Application{
		ID:        a.ID,
		OfferID:   a.OfferID,
		UserID:    a.UserID,
		Status:    a.Status,
		CreatedAt: a.CreatedAt,
		DecidedAt: a.DecidedAt,
	}
}

// readApplication returns the user's application to an offer. A missing one is a 404.
func readApplication(db *gorm.DB, offerID, userID uuid.UUID) (*applicationRow, error) {
	return queryRow[applicationRow](db,
		`SELECT `+applicationColumns+` FROM applications a WHERE a.offer_id = ? AND a.user_id = ?`, offerID, userID)
}

// lockApplicant locks the applicant and the offer for a manager's decision, then reads the application.
// It finds nothing for a manager who was removed since authentication.
func lockApplicant(db *gorm.DB, managerID, institutionID, offerID, applicationID uuid.UUID) (*offerRow, *applicationRow, error) {
	var applicant model.User
	err := db.Select("id").Clauses(database.ForNoKeyUpdate).
		Where(`id = (SELECT a.user_id FROM applications a JOIN offers o ON o.id = a.offer_id
			JOIN users manager ON manager.institution_id = o.institution_id
			WHERE a.id = ? AND o.id = ? AND manager.id = ?)`, applicationID, offerID, managerID).
		Take(&applicant).Error
	if err != nil {
		return nil, nil, database.TranslateNotFound(err)
	}
	offer, err := lockInstitutionOffer(db, institutionID, offerID)
	if err != nil {
		return nil, nil, err
	}
	application, err := readApplication(db, offerID, applicant.ID)
	return offer, application, err
}

// decideApplication stores a new status, with the application's Released field.
func (tx transaction) decideApplication(application *applicationRow, status api.ApplicationStatus) error {
	application.Status, application.DecidedAt = status, &tx.now
	err := tx.db.Exec(`UPDATE applications SET status = ?, decided_at = ?, released = ? WHERE id = ?`,
		status, tx.now, application.Released, application.ID).Error
	if err != nil {
		return fmt.Errorf("set application %s to %s: %w", application.ID, status, err)
	}
	return nil
}

// listApplicantIDs returns the users whose application to the offer has one of the statuses.
func listApplicantIDs(db *gorm.DB, offerID uuid.UUID, statuses ...api.ApplicationStatus) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Model(&model.Application{}).Where("offer_id = ? AND status IN ?", offerID, statuses).Pluck("user_id", &userIDs).Error
	return userIDs, err
}
