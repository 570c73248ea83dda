package offer

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

const scheduleStatement = `
	SELECT ` + applicationColumns + `, ` + offerColumns + `
	FROM applications a JOIN (` + offerTables + `) ON o.id = a.offer_id
	WHERE a.user_id = ?`

type scheduleRow struct {
	application applicationRow
	offer       offerRow
}

func (r *scheduleRow) GetScanTargets() []any {
	return append(r.application.GetScanTargets(), r.offer.GetScanTargets()...)
}

func (r *scheduleRow) toAPI() api.Application {
	offer := r.offer.toAPI()
	offer.ApplicationStatus, offer.HasShiftOverlap = &r.application.Status, &r.application.hasShiftOverlap
	if r.application.Status == api.ApplicationStatusSelected {
		offer.CancellationDeadline = new(r.offer.getCancellationDeadline())
	}
	application := r.application.toAPI()
	application.Offer, application.HasShiftOverlap = &offer, &r.application.hasShiftOverlap
	return application
}

// ListSchedule returns the professional's applications with their offers. A running shift is upcoming.
func (s *Service) ListSchedule(ctx context.Context, actor model.Actor, params api.ListScheduleParams) (api.ApplicationList, error) {
	page, err := paging.Parse[startKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ApplicationList{}, err
	}
	now := s.Clock.Now()
	filter, order := conditions{arguments: []any{actor.UserID}}, earliestFirst
	if getValueOr(params.Period, api.SchedulePeriodUpcoming) == api.SchedulePeriodUpcoming {
		filter.add(`a.starts_at > ? AND a.ends_at > ?`, getEarliestRunningStart(now), now)
	} else {
		filter.add(`a.starts_at < ? AND a.ends_at <= ?`, now, now)
		order = latestFirst
	}
	if params.Status != nil {
		filter.add(`a.status = ?`, *params.Status)
	} else {
		filter.add(`a.status <> 'withdrawn'`)
	}
	if page.After != nil {
		filter.add(`(a.starts_at, a.id) `+order.comparison+` (?, ?)`, page.After.StartsAt, page.After.ID)
	}

	orderClause := fmt.Sprintf(` ORDER BY a.starts_at %[1]s, a.id %[1]s LIMIT %[2]d`, order.direction, page.QueryLimit())
	rows, err := queryRows[scheduleRow](s.DB.WithContext(ctx), scheduleStatement+filter.sql+orderClause, filter.arguments...)
	if err != nil {
		return api.ApplicationList{}, err
	}
	items, nextCursor := paging.Trim(page, mapRows(rows, (*scheduleRow).toAPI), func(application api.Application) startKey {
		return startKey{StartsAt: application.Offer.Start, ID: application.ID}
	})
	return api.ApplicationList{Items: items, NextCursor: nextCursor}, nil
}
