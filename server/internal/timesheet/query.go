package timesheet

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// detailedRow is a timesheet with its offer, its institution and the people it names.
type detailedRow struct {
	model.Timesheet
	Department                         string
	OfferType                          api.OfferType
	PlannedStartsAt, PlannedEndsAt     time.Time
	PlannedBreakMinutes                int
	InstitutionName, TimeZone          string
	FirstName, LastName, LicenceNumber *string
	DecidedByName                      *string
}

func (r *detailedRow) GetScanTargets() []any {
	return []any{
		&r.ID, &r.OfferID, &r.InstitutionID, &r.UserID, (*string)(&r.Status), &r.StartsAt, &r.EndsAt, &r.BreakMinutes,
		&r.CorrectedBy, &r.DecidedBy, &r.DecidedAt, &r.Version, &r.UpdatedAt,
		&r.Department, (*string)(&r.OfferType), &r.PlannedStartsAt, &r.PlannedEndsAt, &r.PlannedBreakMinutes,
		&r.InstitutionName, &r.TimeZone, &r.FirstName, &r.LastName, &r.LicenceNumber, &r.DecidedByName,
	}
}

// selectDetails makes a query of timesheets return detailedRow. A professional keeps their name
// until the account is purged, because payroll needs it.
func selectDetails(query *gorm.DB) *gorm.DB {
	return query.Select(`timesheets.id, timesheets.offer_id, timesheets.institution_id, timesheets.user_id, timesheets.status,
			timesheets.starts_at, timesheets.ends_at, timesheets.break_minutes,
			timesheets.corrected_by, timesheets.decided_by, timesheets.decided_at, timesheets.version, timesheets.updated_at,
			offers.department, offers.type, offers.starts_at, offers.ends_at, offers.break_minutes,
			institutions.name, institutions.time_zone,
			profiles.first_name, profiles.last_name, profiles.licence_number, deciders.display_name`).
		Joins("JOIN offers ON offers.id = timesheets.offer_id").
		Joins("LEFT JOIN profiles ON profiles.user_id = timesheets.user_id").
		Joins("LEFT JOIN users AS deciders ON deciders.id = timesheets.decided_by AND deciders.deletion_requested_at IS NULL")
}

// queryVisible returns a reusable query of the timesheets that actor may read, joined to their institutions.
func queryVisible(db *gorm.DB, actor model.Actor) (*gorm.DB, error) {
	query := db.Table("timesheets").Joins("JOIN institutions ON institutions.id = timesheets.institution_id")
	if actor.Role == api.RoleProfessional {
		return query.Where("timesheets.user_id = ?", actor.UserID).Session(&gorm.Session{}), nil
	}
	institutionID, err := actor.RequireInstitution()
	return query.Where("timesheets.institution_id = ?", institutionID).Session(&gorm.Session{}), err
}

// queryMonth is queryVisible for the timesheets that start in the month of firstDate, in their
// institution's zone. Go resolves the bounds, because PostgreSQL may lack a zone that Go accepted.
func queryMonth(db *gorm.DB, actor model.Actor, firstDate time.Time) (*gorm.DB, error) {
	query, err := queryVisible(db, actor)
	if err != nil {
		return nil, err
	}
	// Every zone is within a day of UTC, so these bounds only select the index range.
	query = query.Where("timesheets.starts_at BETWEEN ? AND ?", firstDate.AddDate(0, 0, -1), firstDate.AddDate(0, 1, 1)).Session(&gorm.Session{})

	zoneQuery := query
	if actor.Role == api.RoleManager {
		zoneQuery = db.Table("institutions").Where("id = ?", actor.InstitutionID)
	}
	var zoneNames []string
	if err := zoneQuery.Distinct().Pluck("institutions.time_zone", &zoneNames).Error; err != nil {
		return nil, fmt.Errorf("list timesheet time zones for user %s: %w", actor.UserID, err)
	}
	isInMonth := db.Where("false")
	for _, zoneName := range zoneNames {
		location, err := walltime.LoadLocation(zoneName)
		if err != nil {
			return nil, err
		}
		start, end := walltime.GetMonthRange(firstDate, location)
		isInMonth = isInMonth.Or("institutions.time_zone = ? AND timesheets.starts_at >= ? AND timesheets.starts_at < ?", zoneName, start, end)
	}
	return query.Where(isInMonth).Session(&gorm.Session{}), nil
}

var lockTimesheets = clause.Locking{Strength: database.ForNoKeyUpdate.Strength, Table: clause.Table{Name: "timesheets"}}

// findVisible returns a timesheet that actor may read, or a 404.
func findVisible(db *gorm.DB, actor model.Actor, id uuid.UUID, clauses ...clause.Expression) (detailedRow, error) {
	query, err := queryVisible(db, actor)
	if err != nil {
		return detailedRow{}, err
	}
	row, err := database.ScanRow[detailedRow](selectDetails(query).Clauses(clauses...).Where("timesheets.id = ?", id))
	if err != nil {
		return detailedRow{}, fmt.Errorf("find timesheet %s: %w", id, err)
	}
	return *row, nil
}

func parseMonth(month string) (time.Time, error) {
	firstDate, err := walltime.ParseMonth(month)
	if err != nil {
		return firstDate, apperror.InvalidField("month", api.FieldErrorCodeInvalid)
	}
	return firstDate, nil
}

// toAPI gives the times the institution's offset. A no-show has no minutes.
func (r detailedRow) toAPI() (api.Timesheet, error) {
	location, err := walltime.LoadLocation(r.TimeZone)
	if err != nil {
		return api.Timesheet{}, err
	}
	var minutes Minutes
	if r.Status != api.TimesheetStatusNoShow {
		minutes = ComputeMinutes(r.StartsAt, r.EndsAt, r.BreakMinutes, location)
	}
	return api.Timesheet{
		ID: r.ID, OfferID: r.OfferID, InstitutionID: r.InstitutionID, InstitutionName: r.InstitutionName,
		UserID: r.UserID, FirstName: r.FirstName, LastName: r.LastName,
		Department: r.Department, Type: r.OfferType, Status: r.Status, Version: r.Version,
		PlannedStart: r.PlannedStartsAt.In(location), PlannedEnd: r.PlannedEndsAt.In(location),
		PlannedBreakMinutes: r.PlannedBreakMinutes,
		PlannedMinutes:      toMinutes(r.PlannedEndsAt.Sub(r.PlannedStartsAt)) - r.PlannedBreakMinutes,
		Start:               r.StartsAt.In(location), End: r.EndsAt.In(location), BreakMinutes: r.BreakMinutes,
		WorkedMinutes: minutes.Worked, NightMinutes: minutes.Night, SundayMinutes: minutes.Sunday,
		CorrectedBy: r.CorrectedBy, DecidedAt: r.DecidedAt, DecidedByName: r.DecidedByName,
	}, nil
}
