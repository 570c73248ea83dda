package offer

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/rest"
)

// assessment holds the overlap, rest and document checks of one professional for one offer.
type assessment struct {
	hasShiftOverlap bool
	violations      rest.Violations
	documents       documentSummary
	// weekWork is the confirmed time at the offer's institution in the offer's calendar week.
	weekWork time.Duration
}

type confirmedShift struct {
	rest.Shift
	userID        uuid.UUID
	offerID       uuid.UUID
	institutionID uuid.UUID
}

func (c *confirmedShift) GetScanTargets() []any {
	return []any{&c.userID, &c.offerID, &c.institutionID, &c.Start, &c.End}
}

type documentSummary struct {
	count        int
	expiredTypes []api.DocumentType
}

type documentRow struct {
	userID       uuid.UUID
	documentType api.DocumentType
	expired      bool
}

func (d *documentRow) GetScanTargets() []any {
	return []any{&d.userID, &d.documentType, &d.expired}
}

func (s *Service) assessProfessional(db *gorm.DB, now time.Time, offer *offerRow, userID uuid.UUID) (assessment, error) {
	assessments, err := s.assessProfessionals(db, now, offer, []uuid.UUID{userID})
	return assessments[userID], err
}

// assessProfessionals runs two statements, whatever the number of userIDs.
func (s *Service) assessProfessionals(db *gorm.DB, now time.Time, offer *offerRow, userIDs []uuid.UUID) (map[uuid.UUID]assessment, error) {
	shifts, err := readConfirmedShifts(db, offer, userIDs, max(rest.Week, s.RestLimits.MinimumRest))
	if err != nil {
		return nil, err
	}
	documents, err := readDocumentSummaries(db, now, userIDs)
	if err != nil {
		return nil, err
	}
	assessments := make(map[uuid.UUID]assessment, len(userIDs))
	for _, userID := range userIDs {
		result := assessShifts(s.RestLimits, offer, shifts[userID])
		result.documents = documents[userID]
		assessments[userID] = result
	}
	return assessments, nil
}

// readConfirmedShifts returns each user's confirmed shifts, at any institution, within margin of the offer.
func readConfirmedShifts(db *gorm.DB, offer *offerRow, userIDs []uuid.UUID, margin time.Duration) (map[uuid.UUID][]confirmedShift, error) {
	rows, err := queryRows[confirmedShift](db, `
		SELECT a.user_id, a.offer_id, o.institution_id, a.starts_at, a.ends_at
		FROM applications a JOIN offers o ON o.id = a.offer_id
		WHERE a.user_id IN ? AND a.status = 'selected' AND a.starts_at > ? AND a.starts_at < ?`,
		userIDs, getEarliestRunningStart(offer.StartsAt.Add(-margin)), offer.EndsAt.Add(margin))
	if err != nil {
		return nil, fmt.Errorf("read confirmed shifts around offer %s: %w", offer.ID, err)
	}
	shifts := make(map[uuid.UUID][]confirmedShift, len(userIDs))
	for _, row := range rows {
		shifts[row.userID] = append(shifts[row.userID], row)
	}
	return shifts, nil
}

func readDocumentSummaries(db *gorm.DB, now time.Time, userIDs []uuid.UUID) (map[uuid.UUID]documentSummary, error) {
	rows, err := queryRows[documentRow](db, `
		SELECT d.user_id, d.type, get_document_validity(d.expires_on, u.time_zone, ?) = 'expired'
		FROM documents d JOIN users u ON u.id = d.user_id
		WHERE d.user_id IN ? AND d.status = 'uploaded' ORDER BY d.type`, now, userIDs)
	if err != nil {
		return nil, err
	}
	summaries := make(map[uuid.UUID]documentSummary, len(userIDs))
	for _, row := range rows {
		summary := summaries[row.userID]
		summary.count++
		if row.expired && !slices.Contains(summary.expiredTypes, row.documentType) {
			summary.expiredTypes = append(summary.expiredTypes, row.documentType)
		}
		summaries[row.userID] = summary
	}
	return summaries, nil
}

func assessShifts(limits rest.Limits, offer *offerRow, confirmed []confirmedShift) assessment {
	var otherShifts, institutionShifts []rest.Shift
	for _, shift := range confirmed {
		if shift.offerID != offer.ID {
			otherShifts = append(otherShifts, shift.Shift)
		}
		if shift.institutionID == offer.InstitutionID {
			institutionShifts = append(institutionShifts, shift.Shift)
		}
	}
	weekStart, weekEnd := offer.getWeekRange()
	result := assessment{
		hasShiftOverlap: slices.ContainsFunc(otherShifts, offer.getShift().Overlaps),
		weekWork:        rest.SumWork(institutionShifts, weekStart, weekEnd),
	}
	if !result.hasShiftOverlap {
		result.violations = rest.FindViolations(limits, offer.getShift(), otherShifts)
	}
	return result
}

func (a assessment) listWarnings() []api.Warning {
	warnings := []api.Warning{}
	if a.violations.RestBefore != nil || a.violations.RestAfter != nil {
		warnings = append(warnings, api.WarningRestPeriodBelowMinimum)
	}
	if a.violations.WeeklyWork != nil {
		warnings = append(warnings, api.WarningWeeklyHoursExceeded)
	}
	if len(a.documents.expiredTypes) > 0 {
		warnings = append(warnings, api.WarningDocumentExpired)
	}
	return warnings
}

// describeRest returns the cause of the rest warnings, or nil. It holds other employers' times, so
// only the professional may receive it.
func (a assessment) describeRest(limits rest.Limits, location *time.Location) *api.RestDetails {
	if a.violations == (rest.Violations{}) {
		return nil
	}
	details := api.RestDetails{
		MinimumRestMinutes:   toMinutes(limits.MinimumRest),
		MaximumWeeklyMinutes: toMinutes(limits.MaximumWeeklyWork),
		RestBefore:           describeGap(a.violations.RestBefore, location),
		RestAfter:            describeGap(a.violations.RestAfter, location),
	}
	if a.violations.WeeklyWork != nil {
		details.WeeklyMinutes = new(toMinutes(*a.violations.WeeklyWork))
	}
	return &details
}

func describeGap(gap *rest.Gap, location *time.Location) *api.RestGap {
	if gap == nil {
		return nil
	}
	return &api.RestGap{RestMinutes: toMinutes(gap.Duration), AdjacentShiftAt: gap.AdjacentShiftAt.In(location)}
}
