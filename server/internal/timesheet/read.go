package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

const chronologicalOrder = "timesheets.starts_at, timesheets.id"

type listKey struct {
	StartsAt time.Time
	ID       uuid.UUID
}

// Get returns a timesheet to its professional or to its institution's managers.
func (s *Service) Get(ctx context.Context, actor model.Actor, id uuid.UUID) (api.Timesheet, error) {
	row, err := findVisible(s.DB.WithContext(ctx), actor, id)
	if err != nil {
		return api.Timesheet{}, err
	}
	return row.toAPI()
}

// List returns a page of the month's timesheets, earliest first.
func (s *Service) List(ctx context.Context, actor model.Actor, params api.ListTimesheetsParams) (api.TimesheetList, error) {
	page, err := paging.Parse[listKey](params.Cursor, params.Limit)
	if err != nil {
		return api.TimesheetList{}, err
	}
	firstDate, err := parseMonth(params.Month)
	if err != nil {
		return api.TimesheetList{}, err
	}
	query, err := queryMonth(s.DB.WithContext(ctx), actor, firstDate)
	if err != nil {
		return api.TimesheetList{}, err
	}
	if params.Status != nil {
		query = query.Where("timesheets.status = ?", *params.Status)
	}
	if page.After != nil {
		query = query.Where("(timesheets.starts_at, timesheets.id) > (?, ?)", page.After.StartsAt, page.After.ID)
	}
	rows, err := database.ScanRows[detailedRow](selectDetails(query).Order(chronologicalOrder).Limit(page.QueryLimit()))
	if err != nil {
		return api.TimesheetList{}, fmt.Errorf("list timesheets for user %s: %w", actor.UserID, err)
	}

	rows, nextCursor := paging.Trim(page, rows, func(row detailedRow) listKey { return listKey{row.StartsAt, row.ID} })
	items := make([]api.Timesheet, len(rows))
	for index, row := range rows {
		if items[index], err = row.toAPI(); err != nil {
			return api.TimesheetList{}, err
		}
	}
	return api.TimesheetList{Items: items, NextCursor: nextCursor}, nil
}
