package offer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

// applicantOrder puts confirmed applications first, then pending ones, then the others.
const applicantOrder = `a.status <> 'selected', a.status <> 'applied', a.created_at, a.id`

const applicantStatement = `
	SELECT ` + applicationColumns + `, p.first_name, p.last_name, p.phone, m.id,
		(SELECT count(*) FROM timesheets t WHERE t.user_id = a.user_id AND t.institution_id = o.institution_id AND t.status <> 'no_show')
	FROM applications a
	JOIN offers o ON o.id = a.offer_id
	JOIN users u ON u.id = a.user_id
	JOIN profiles p ON p.user_id = a.user_id
	LEFT JOIN memberships m ON m.user_id = a.user_id AND m.institution_id = o.institution_id AND m.status = 'accepted'
	WHERE u.deletion_requested_at IS NULL%s
	ORDER BY ` + applicantOrder + ` LIMIT %d`

type applicantKey struct {
	Selected  bool
	Pending   bool
	CreatedAt time.Time
	ID        uuid.UUID
}

type applicantRow struct {
	applicationRow
	firstName        string
	lastName         string
	phone            string
	membershipID     *uuid.UUID
	workedShiftCount int
}

func (r *applicantRow) GetScanTargets() []any {
	return append(r.applicationRow.GetScanTargets(), &r.firstName, &r.lastName, &r.phone, &r.membershipID, &r.workedShiftCount)
}

func getApplicantKey(row applicantRow) applicantKey {
	return applicantKey{
		Selected:  row.Status == api.ApplicationStatusSelected,
		Pending:   row.Status == api.ApplicationStatusApplied,
		CreatedAt: row.CreatedAt,
		ID:        row.ID,
	}
}

// ListApplicants returns an offer's applications with each applicant's hours, documents and warnings.
func (s *Service) ListApplicants(ctx context.Context, actor model.Actor, offerID uuid.UUID, params api.ListApplicationsParams) (api.ApplicationList, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.ApplicationList{}, err
	}
	page, err := paging.Parse[applicantKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ApplicationList{}, err
	}
	db := s.DB.WithContext(ctx)
	offer, err := readInstitutionOffer(db, institutionID, offerID)
	if err != nil {
		return api.ApplicationList{}, err
	}

	var filter conditions
	filter.add(`a.offer_id = ?`, offerID)
	if after := page.After; after != nil {
		filter.add(`(`+applicantOrder+`) > (?, ?, ?, ?)`, !after.Selected, !after.Pending, after.CreatedAt, after.ID)
	}
	rows, err := queryRows[applicantRow](db, fmt.Sprintf(applicantStatement, filter.sql, page.QueryLimit()), filter.arguments...)
	if err != nil {
		return api.ApplicationList{}, err
	}
	rows, nextCursor := paging.Trim(page, rows, getApplicantKey)
	if len(rows) == 0 {
		return api.ApplicationList{Items: []api.Application{}}, nil
	}

	userIDs := mapRows(rows, func(row *applicantRow) uuid.UUID { return row.UserID })
	assessments, err := s.assessProfessionals(db, s.Clock.Now(), offer, userIDs)
	if err != nil {
		return api.ApplicationList{}, err
	}
	items := mapRows(rows, func(row *applicantRow) api.Application {
		return describeApplicant(row, assessments[row.UserID], offer.getLocation())
	})
	return api.ApplicationList{Items: items, NextCursor: nextCursor}, nil
}

// describeApplicant shows documents for a current member only, and whatever depends on other
// employers only while there is a decision to make.
func describeApplicant(row *applicantRow, result assessment, location *time.Location) api.Application {
	applicant := api.Applicant{
		FirstName:            row.firstName,
		LastName:             row.lastName,
		MembershipID:         row.membershipID,
		WorkedShiftCount:     row.workedShiftCount,
		WeekMinutes:          toMinutes(result.weekWork),
		ExpiredDocumentTypes: []api.DocumentType{},
	}
	if row.membershipID != nil {
		applicant.DocumentCount = result.documents.count
		applicant.ExpiredDocumentTypes = append(applicant.ExpiredDocumentTypes, result.documents.expiredTypes...)
		if row.Status == api.ApplicationStatusSelected {
			applicant.Phone = &row.phone
		}
	}

	application := row.toAPI()
	application.Applicant = &applicant
	application.CreatedAt = row.CreatedAt.In(location)
	if row.DecidedAt != nil {
		application.DecidedAt = new(row.DecidedAt.In(location))
	}
	application.HasShiftOverlap, application.Warnings = new(false), &[]api.Warning{}
	if row.Status == api.ApplicationStatusApplied {
		application.HasShiftOverlap, application.Warnings = &row.hasShiftOverlap, new(result.listWarnings())
	}
	return application
}
