package timesheet

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

const week = 7 * 24 * time.Hour

type summaryRow struct {
	Status           api.TimesheetStatus
	StartsAt, EndsAt time.Time
	BreakMinutes     int
	TimeZone         string
}

const summaryColumns = "timesheets.status, timesheets.starts_at, timesheets.ends_at, timesheets.break_minutes, institutions.time_zone"

// GetSummary returns the month's totals. Minutes count approved timesheets, each in the week of its start.
func (s *Service) GetSummary(ctx context.Context, actor model.Actor, month string) (api.TimesheetSummary, error) {
	firstDate, err := parseMonth(month)
	if err != nil {
		return api.TimesheetSummary{}, err
	}
	summary := api.TimesheetSummary{Month: month, Weeks: listWeeks(firstDate), GeneratedAt: s.Clock.Now()}
	db := s.DB.WithContext(ctx)
	query, err := queryMonth(db, actor, firstDate)
	if err != nil {
		return summary, err
	}
	var rows []summaryRow
	if err := query.Select(summaryColumns).Find(&rows).Error; err != nil {
		return summary, fmt.Errorf("summarize timesheets for user %s: %w", actor.UserID, err)
	}
	for _, row := range rows {
		switch row.Status {
		case api.TimesheetStatusPending:
			summary.PendingCount++
		case api.TimesheetStatusApproved:
			if err := addApprovedRow(&summary, row, firstDate); err != nil {
				return summary, err
			}
		}
	}
	summary.EarliestPendingMonth, err = findEarliestPendingMonth(db, actor)
	return summary, err
}

// listWeeks returns the Monday-to-Sunday weeks of the month of firstDate, clipped to the month.
func listWeeks(firstDate time.Time) []api.TimesheetWeek {
	var weeks []api.TimesheetWeek
	for date := firstDate; date.Month() == firstDate.Month(); date = date.AddDate(0, 0, 1) {
		if len(weeks) == 0 || date.Weekday() == time.Monday {
			weeks = append(weeks, api.TimesheetWeek{From: date.Format(time.DateOnly)})
		}
		weeks[len(weeks)-1].To = date.Format(time.DateOnly)
	}
	return weeks
}

func addApprovedRow(summary *api.TimesheetSummary, row summaryRow, firstDate time.Time) error {
	location, err := walltime.LoadLocation(row.TimeZone)
	if err != nil {
		return err
	}
	minutes := ComputeMinutes(row.StartsAt, row.EndsAt, row.BreakMinutes, location)
	summary.ApprovedCount++
	summary.WorkedMinutes += minutes.Worked
	summary.NightMinutes += minutes.Night
	summary.SundayMinutes += minutes.Sunday

	weekIndex := walltime.GetDate(row.StartsAt, location).Sub(walltime.GetStartOfWeek(firstDate)) / week
	summary.Weeks[weekIndex].WorkedMinutes += minutes.Worked
	summary.Weeks[weekIndex].NightMinutes += minutes.Night
	return nil
}

func findEarliestPendingMonth(db *gorm.DB, actor model.Actor) (*api.LocalMonth, error) {
	query, err := queryVisible(db, actor)
	if err != nil {
		return nil, err
	}
	var rows []summaryRow
	err = query.Select(summaryColumns).Where("timesheets.status = 'pending'").Order("timesheets.starts_at").Limit(1).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find earliest pending timesheet for user %s: %w", actor.UserID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	location, err := walltime.LoadLocation(rows[0].TimeZone)
	if err != nil {
		return nil, err
	}
	return new(rows[0].StartsAt.In(location).Format("2006-01")), nil
}
