package offer

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// applicationColumns selects an applicationRow from applications a, in the order of GetScanTargets.
const applicationColumns = `a.id, a.offer_id, a.user_id, a.status, a.released, a.created_at, a.decided_at, ` + overlapsConfirmedShift

type applicationRow struct {
	model.Application
	hasShiftOverlap bool
}

func (a *applicationRow) GetScanTargets() []any {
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

// applicantLockStatement locks in the order of its OF list, and returns the latest version of those rows.
// Its overlap test does not see what commits while it waits.
const applicantLockStatement = `
	SELECT ` + offerColumns + `, ` + applicationColumns + `
	FROM ` + offerTables + ` JOIN applications a ON a.offer_id = o.id JOIN users u ON u.id = a.user_id
	WHERE a.id = ? AND o.id = ? AND o.institution_id = ?
		AND EXISTS (SELECT FROM users manager WHERE manager.id = ? AND manager.institution_id = o.institution_id)
	FOR NO KEY UPDATE OF u, o, a`

type decisionRow struct {
	offer       offerRow
	application applicationRow
}

func (r *decisionRow) GetScanTargets() []any {
	return append(r.offer.GetScanTargets(), r.application.GetScanTargets()...)
}

// lockApplicant locks the applicant, the offer and the application for a manager's decision.
// It finds nothing for a manager who was removed since authentication.
func lockApplicant(db *gorm.DB, managerID, institutionID, offerID, applicationID uuid.UUID) (*offerRow, *applicationRow, error) {
	row, err := queryRow[decisionRow](db, applicantLockStatement, applicationID, offerID, institutionID, managerID)
	if err != nil {
		return nil, nil, err
	}
	if row.application.hasShiftOverlap {
		// The overlapping shift may have been cancelled during the wait.
		application, err := readApplication(db, offerID, row.application.UserID)
		return &row.offer, application, err
	}
	return &row.offer, &row.application, nil
}

// prepareDecision changes the application's status, and returns the write that stores it with the Released field.
func (tx transaction) prepareDecision(application *applicationRow, status api.ApplicationStatus) clause.Expr {
	application.Status, application.DecidedAt = status, &tx.now
	return gorm.Expr(`UPDATE applications SET status = ?, decided_at = ?, released = ? WHERE id = ?`,
		string(status), tx.now, application.Released, application.ID)
}

// listApplicantIDs returns the users whose application to the offer has one of the statuses.
func listApplicantIDs(db *gorm.DB, offerID uuid.UUID, statuses ...api.ApplicationStatus) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Model(&model.Application{}).Where("offer_id = ? AND status IN ?", offerID, statuses).Pluck("user_id", &userIDs).Error
	return userIDs, err
}
