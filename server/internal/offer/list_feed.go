package offer

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

// networkTables joins a professional's memberships m to the profile p and the institutions i.
const networkTables = `memberships m
	JOIN profiles p ON p.user_id = m.user_id
	JOIN institutions i ON i.id = m.institution_id`

// feedOffers selects the open offers of one membership. The status is a literal so that a generic
// plan can use the partial index.
const feedOffers = `offers o WHERE o.institution_id = m.institution_id AND o.profession = p.profession AND o.status = 'open'`

// feedStatement takes one page for each membership, then the first rows overall. The limit is a
// literal because PostgreSQL otherwise plans the statement again at every execution.
const feedStatement = `
	WITH own AS MATERIALIZED (
		SELECT offer_id, status, starts_at, ends_at FROM applications WHERE user_id = ? AND starts_at > ?
	), page AS (
		SELECT ` + offerColumns + ` FROM ` + networkTables + `
		CROSS JOIN LATERAL (SELECT * FROM ` + feedOffers + `%[1]s ORDER BY o.starts_at, o.id LIMIT %[3]d) o
		WHERE m.status = 'accepted'%[2]s
		ORDER BY o.starts_at, o.id LIMIT %[3]d
	)
	SELECT page.*, (SELECT status FROM own WHERE offer_id = page.id), EXISTS (
		SELECT FROM own confirmed WHERE confirmed.status = 'selected' AND confirmed.offer_id <> page.id
			AND confirmed.starts_at < page.ends_at AND confirmed.ends_at > page.starts_at
	)
	FROM page ORDER BY page.starts_at, page.id`

type feedRow struct {
	offerRow
	applicationStatus *api.ApplicationStatus
	hasShiftOverlap   bool
}

func (r *feedRow) GetScanTargets() []any {
	return append(r.offerRow.GetScanTargets(), &r.applicationStatus, &r.hasShiftOverlap)
}

func (r *feedRow) toAPI() api.Offer {
	offer := r.offerRow.toAPI()
	offer.ApplicationStatus = r.applicationStatus
	offer.HasShiftOverlap = &r.hasShiftOverlap
	return offer
}

// ListFeed returns the open offers for the professional's profession in their accepted networks.
func (s *Service) ListFeed(ctx context.Context, actor model.Actor, params api.ListOffersParams) (api.OfferList, error) {
	page, err := paging.Parse[startKey](params.Cursor, params.Limit)
	if err != nil {
		return api.OfferList{}, err
	}
	offerFilter, err := parseFilter(params.Type, params.From, params.To)
	if err != nil {
		return api.OfferList{}, err
	}
	now := s.Clock.Now()
	offerFilter.add(`o.starts_at > ?`, now)
	if page.After != nil {
		offerFilter.add(`(o.starts_at, o.id) > (?, ?)`, page.After.StartsAt, page.After.ID)
	}
	networkFilter := buildNetworkFilter(actor, params.InstitutionID)

	rows, err := queryRows[feedRow](s.DB.WithContext(ctx),
		fmt.Sprintf(feedStatement, offerFilter.sql, networkFilter.sql, page.QueryLimit()),
		slices.Concat([]any{actor.UserID, getEarliestRunningStart(now)}, offerFilter.arguments, networkFilter.arguments)...)
	if err != nil {
		return api.OfferList{}, err
	}
	items, nextCursor := paging.Trim(page, mapRows(rows, (*feedRow).toAPI), getStartKey)
	return api.OfferList{Items: items, NextCursor: nextCursor}, nil
}

// CountFeed returns the number of offers on all pages of ListFeed.
func (s *Service) CountFeed(ctx context.Context, actor model.Actor, params api.CountFeedOffersParams) (api.OfferCount, error) {
	offerFilter, err := parseFilter(params.Type, params.From, params.To)
	if err != nil {
		return api.OfferCount{}, err
	}
	offerFilter.add(`o.starts_at > ?`, s.Clock.Now())
	networkFilter := buildNetworkFilter(actor, params.InstitutionID)

	var result api.OfferCount
	err = s.DB.WithContext(ctx).Raw(
		`SELECT coalesce(sum((SELECT count(*) FROM `+feedOffers+offerFilter.sql+`)), 0)::bigint
		FROM `+networkTables+` WHERE m.status = 'accepted'`+networkFilter.sql,
		slices.Concat(offerFilter.arguments, networkFilter.arguments)...).Scan(&result.Count).Error
	return result, err
}

func buildNetworkFilter(actor model.Actor, institutionID *uuid.UUID) conditions {
	var filter conditions
	filter.add(`m.user_id = ?`, actor.UserID)
	if institutionID != nil {
		filter.add(`m.institution_id = ?`, *institutionID)
	}
	return filter
}

// getEarliestRunningStart bounds the start of any shift that ends after instant, so that a query
// on ends can use an index on starts.
func getEarliestRunningStart(instant time.Time) time.Time {
	return instant.Add(-maximumDuration)
}
