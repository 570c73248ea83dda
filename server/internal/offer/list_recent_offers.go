package offer

import (
	"context"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// recentStatement reads the latest 200 offers, so that a series of 60 cannot hide all others. It
// reads them from offers_recent_idx alone, and only the eight results from the table.
const recentStatement = `
	SELECT ` + offerColumns + ` FROM institutions i CROSS JOIN LATERAL (
		SELECT id FROM (
			SELECT DISTINCT ON (start_time, department COLLATE "C", profession COLLATE "C") id, created_at
			FROM (
				SELECT id, created_at, department, profession, (starts_at AT TIME ZONE i.time_zone)::time AS start_time
				FROM offers WHERE institution_id = i.id AND status <> 'draft' ORDER BY created_at DESC LIMIT 200
			) latest
			ORDER BY start_time, department COLLATE "C", profession COLLATE "C", created_at DESC, id DESC
		) distinct_offers ORDER BY created_at DESC, id DESC LIMIT 8
	) recent JOIN offers o ON o.id = recent.id
	WHERE i.id = ?
	ORDER BY o.created_at DESC, o.id DESC`

// ListRecent returns the latest published offer for each department, profession and start time.
func (s *Service) ListRecent(ctx context.Context, actor model.Actor) (api.OfferList, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.OfferList{}, err
	}
	rows, err := queryRows[offerRow](s.DB.WithContext(ctx), recentStatement, institutionID)
	return api.OfferList{Items: mapRows(rows, (*offerRow).toAPI)}, err
}
