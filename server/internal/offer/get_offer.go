package offer

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// isEligibleCondition holds if the user, its one argument, is an accepted member with the profession of offer o.
const isEligibleCondition = `EXISTS (
	SELECT FROM memberships m JOIN profiles p ON p.user_id = m.user_id
	WHERE m.user_id = ? AND m.institution_id = o.institution_id AND m.status = 'accepted' AND p.profession = o.profession)`

// isPublishedCondition holds if offer o has been published. A cancelled offer may have been a draft.
const isPublishedCondition = `o.status <> 'draft' AND (o.status <> 'cancelled' OR EXISTS (
	SELECT FROM offer_history_entries h WHERE h.offer_id = o.id AND h.action = 'published'))`

const detailStatement = `
	SELECT ` + offerColumns + `, a.status, coalesce(a.released, false), t.id
	FROM ` + offerTables + `
	LEFT JOIN applications a ON a.offer_id = o.id AND a.user_id = ?
	LEFT JOIN timesheets t ON t.offer_id = o.id AND t.user_id = a.user_id
	WHERE o.id = ? AND (a.id IS NOT NULL OR ` + isPublishedCondition + ` AND ` + isEligibleCondition + `)`

type detailRow struct {
	offerRow
	applicationStatus *api.ApplicationStatus
	released          bool
	timesheetID       *uuid.UUID
}

func (r *detailRow) GetScanTargets() []any {
	return append(r.offerRow.GetScanTargets(), &r.applicationStatus, &r.released, &r.timesheetID)
}

// Get returns a published offer to an eligible member, or to anyone who has applied to it.
func (s *Service) Get(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Offer, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	row, err := queryRow[detailRow](db, detailStatement, actor.UserID, offerID, actor.UserID)
	if err != nil {
		return api.Offer{}, err
	}
	offer := row.toAPI()
	offer.ApplicationStatus = row.applicationStatus
	offer.TimesheetID = row.timesheetID
	offer.HasShiftOverlap, offer.ConfirmsInstantly, offer.Warnings = new(false), new(false), &[]api.Warning{}

	if row.applicationStatus != nil && *row.applicationStatus == api.ApplicationStatusSelected {
		offer.CancellationDeadline = new(row.getCancellationDeadline())
		return offer, nil
	}
	if !row.isOpen(now) {
		return offer, nil
	}
	assessment, err := s.assessProfessional(db, now, &row.offerRow, actor.UserID)
	if err != nil {
		return api.Offer{}, err
	}
	isPending := row.applicationStatus != nil && *row.applicationStatus == api.ApplicationStatusApplied
	offer.HasShiftOverlap = &assessment.hasShiftOverlap
	offer.Warnings = new(assessment.listWarnings())
	offer.RestDetails = assessment.describeRest(s.RestLimits, row.getLocation())
	offer.ConfirmsInstantly = new(!isPending && canBookInstantly(&row.offerRow, row.released, assessment))
	return offer, nil
}
