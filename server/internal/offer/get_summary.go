package offer

import (
	"context"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

const summaryStatement = `
	SELECT upcoming.*,
		(SELECT count(*) FROM offers WHERE institution_id = i.id AND status = 'draft') AS draft_count,
		(SELECT round(100.0 * sum(filled) / sum(seats))::integer FROM offers
			WHERE institution_id = i.id AND status IN ('open', 'filled', 'past')
				AND starts_at >= date_trunc('month', local.now) AT TIME ZONE i.time_zone
				AND starts_at < (date_trunc('month', local.now) + interval '1 month') AT TIME ZONE i.time_zone
		) AS fill_rate_percent
	FROM institutions i
	CROSS JOIN LATERAL (SELECT CAST(@now AS timestamptz) AT TIME ZONE i.time_zone AS now) local
	CROSS JOIN LATERAL (
		SELECT count(*) AS open_count,
			coalesce(sum(o.seats - o.filled) FILTER (
				WHERE o.starts_at < (date_trunc('day', local.now) + interval '1 day') AT TIME ZONE i.time_zone
			), 0) AS seats_due_today,
			coalesce(sum((SELECT count(*) FROM applications a WHERE a.offer_id = o.id AND a.status = 'applied')), 0)::bigint AS waiting_count
		FROM offers o WHERE o.institution_id = i.id AND o.status = 'open' AND o.starts_at > @now
	) upcoming
	WHERE i.id = @institution`

// GetSummary returns the due seats, pending applications, offer counts and fill rate.
func (s *Service) GetSummary(ctx context.Context, actor model.Actor) (api.OfferSummary, error) {
	var summary api.OfferSummary
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return summary, err
	}
	err = s.DB.WithContext(ctx).
		Raw(summaryStatement, map[string]any{"now": s.Clock.Now(), "institution": institutionID}).
		Scan(&summary).Error
	return summary, err
}
