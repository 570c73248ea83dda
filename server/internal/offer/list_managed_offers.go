package offer

import (
	"context"
	"fmt"
	"slices"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

const managedColumns = offerColumns + `,
	(SELECT count(*) FROM applications a WHERE a.offer_id = o.id AND a.status = 'applied')`

// managedListStatement takes one page for each status, which the index orders, then the first rows overall.
const managedListStatement = `
	SELECT ` + managedColumns + ` FROM institutions i CROSS JOIN LATERAL (
		SELECT o.* FROM unnest(%[1]s) AS listed (status) CROSS JOIN LATERAL (
			SELECT * FROM offers o WHERE o.institution_id = i.id AND o.status = listed.status%[2]s
			ORDER BY o.starts_at %[3]s, o.id %[3]s LIMIT %[4]d
		) o ORDER BY o.starts_at %[3]s, o.id %[3]s LIMIT %[4]d
	) o WHERE i.id = ?
	ORDER BY o.starts_at %[3]s, o.id %[3]s`

// managedRow is an offer as its managers see it.
type managedRow struct {
	offerRow
	waitingCount int
}

func (r *managedRow) GetScanTargets() []any {
	return append(r.offerRow.GetScanTargets(), &r.waitingCount)
}

func (r *managedRow) toAPI() api.Offer {
	offer := r.offerRow.toAPI()
	offer.WaitingCount = &r.waitingCount
	return offer
}

// ListManaged returns the offers of the manager's institution.
func (s *Service) ListManaged(ctx context.Context, actor model.Actor, params api.ListOffersParams) (api.OfferList, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.OfferList{}, err
	}
	page, err := paging.Parse[startKey](params.Cursor, params.Limit)
	if err != nil {
		return api.OfferList{}, err
	}
	filter, err := parseFilter(params.Type, params.From, params.To)
	if err != nil {
		return api.OfferList{}, err
	}
	if params.InstitutionID != nil {
		filter.add(`o.institution_id = ?`, *params.InstitutionID)
	}

	statuses, statusArguments := `ARRAY['draft', 'open', 'filled', 'cancelled', 'past']`, []any{}
	order := earliestFirst
	if params.Status != nil {
		statuses, statusArguments = `ARRAY[?::text]`, []any{*params.Status}
		if *params.Status == api.OfferStatusPast || *params.Status == api.OfferStatusCancelled {
			order = latestFirst
		}
	}
	if page.After != nil {
		filter.add(`(o.starts_at, o.id) `+order.comparison+` (?, ?)`, page.After.StartsAt, page.After.ID)
	}

	rows, err := queryRows[managedRow](s.DB.WithContext(ctx),
		fmt.Sprintf(managedListStatement, statuses, filter.sql, order.direction, page.QueryLimit()),
		slices.Concat(statusArguments, filter.arguments, []any{institutionID})...)
	if err != nil {
		return api.OfferList{}, err
	}
	items, nextCursor := paging.Trim(page, mapRows(rows, (*managedRow).toAPI), getStartKey)
	return api.OfferList{Items: items, NextCursor: nextCursor}, nil
}
